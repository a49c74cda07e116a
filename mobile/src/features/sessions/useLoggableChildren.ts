import type { Child } from "@inchstones/core";
import { filterLoggableChildren, useChildren } from "../../hooks/useChildren";

/** The children for whom the user may log a session now. */
export function useLoggableChildren(): Child[] {
  return filterLoggableChildren(useChildren().data?.children);
}
