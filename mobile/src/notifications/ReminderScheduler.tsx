import type { ReactNode } from "react";

export function ReminderScheduler(): ReactNode {
  return null;
}
