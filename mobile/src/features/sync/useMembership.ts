import type { Membership } from "@inchstones/core";
import { useChildren } from "../../hooks/useChildren";

/** Undefined once the user has left the child's circle, which unsent work outlasts. */
export function useMembership(childId: string | undefined): Membership | undefined {
  return useChildren().data?.children.find(({ id }) => id === childId)?.membership;
}
