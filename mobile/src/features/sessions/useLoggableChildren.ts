import type { Child } from "@inchstones/core";
import { useChildren } from "../../hooks/useChildren";
import { filterLoggableChildren } from "../../notifications/useReminderTaps";

/** The children for whom the user may log a session now. */
export function useLoggableChildren(): Child[] {
  return filterLoggableChildren(useChildren().data?.children);
}
