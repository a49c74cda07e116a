import { hasPermission, type Child, type DeletedChild, type Permission } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext, useEffect } from "react";
import { useRequiredContext } from "../utils/useRequiredContext";
import { useEndpointQuery } from "./useEndpoint";

export function useChildren(): UseQueryResult<{ children: Child[] }> {
  return useEndpointQuery(null, "listChildren", {});
}

export function filterLoggableChildren(children: Child[] = []): Child[] {
  return children.filter((child) => hasPermission(child.membership, "logSession"));
}

/** Refetched whenever a child joins or leaves `useChildren`, because it may have moved between the two lists. */
export function useDeletedChildren(): UseQueryResult<{ children: DeletedChild[] }> {
  const childCount = useChildren().data?.children.length;
  const query = useEndpointQuery(null, "listDeletedChildren", {}, { enabled: childCount !== undefined });
  const { refetch } = query;
  useEffect(() => {
    if (childCount !== undefined) void refetch({ cancelRefetch: false });
  }, [childCount, refetch]);
  return query;
}

export const CurrentChildContext = createContext<Child | null>(null);

/** The child of the route's `childId` parameter. */
export function useCurrentChild(): Child {
  return useRequiredContext(CurrentChildContext, "ChildBoundary");
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentChild().membership, permission);
}
