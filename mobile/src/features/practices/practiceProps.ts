import type { Child, Practice, PracticeCalendar } from "@inchstones/core";

/** Today shows several children at once, so these components cannot use the current child. */
export interface PracticeProps {
  child: Child;
  practice: Practice;
  calendar: PracticeCalendar;
}
