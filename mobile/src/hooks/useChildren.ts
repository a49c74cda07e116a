import { hasPermission, type Child, type Permission } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext } from "react";
import { useRequiredContext } from "../useRequiredContext";
import { useEndpointQuery } from "./useEndpoint";

export function useChildren(): UseQueryResult<{ children: Child[] }> {
  return useEndpointQuery(null, "listChildren", {});
}

export const CurrentChildContext = createContext<Child | null>(null);

/** The child of the route's `childId` parameter. */
export function useCurrentChild(): Child {
  return useRequiredContext(CurrentChildContext, "ChildBoundary");
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentChild().membership, permission);
}
