import type { Child } from "@inchstones/core";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { buildScopeKey } from "../api/queries";
import { useAccount } from "../auth/AccountProvider";
import { useDevice } from "../device/DeviceContext";
import { useIsOnline } from "./useIsOnline";

/** Gives the user's own children this phone's first day of the week, once for each in a launch. */
export function useWeekStartSync(children: Child[] | undefined): void {
  const { weekStartDay } = useDevice();
  const { client } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const syncedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isOnline || !children) return;
    const outdatedChildren = children.filter(
      (child) =>
        child.membership.role === "owner" &&
        child.weekStartDay !== weekStartDay &&
        !syncedIds.current.has(child.id),
    );
    for (const { id } of outdatedChildren) {
      syncedIds.current.add(id);
      client.callEndpoint("updateChild", { params: { id }, body: { weekStartDay } }).then(
        () => queryClient.invalidateQueries({ queryKey: buildScopeKey(id) }),
        () => syncedIds.current.delete(id),
      );
    }
  }, [children, client, isOnline, queryClient, weekStartDay]);
}
