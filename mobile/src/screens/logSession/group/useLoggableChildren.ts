import { hasPermission, type Child } from "@inchstones/core";
import { useMemo } from "react";
import { useChildren } from "../../../hooks/useChildren";

/** The children for whom the user may log a session now. */
export function useLoggableChildren(): Child[] {
  const children = useChildren().data?.children;
  return useMemo(
    () => children?.filter(({ membership }) => hasPermission(membership, "logSession")) ?? [],
    [children],
  );
}
