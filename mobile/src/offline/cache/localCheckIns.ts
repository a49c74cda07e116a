import type { CheckIn, Practice } from "@inchstones/core";
import { sortBy } from "es-toolkit";

export interface CheckInRevision {
  childId: string;
  practiceId: string;
  checkIn: CheckIn;
  isDeleted: boolean;
  /** Set if the server may not have the check-in yet. */
  isNew?: boolean;
  /** Set if the comment is empty because the user has erased it. */
  clearsComment?: boolean;
}

export function applyCheckIn(
  practices: Practice[],
  { practiceId, checkIn, isDeleted }: CheckInRevision,
): Practice[] {
  return practices.map((practice) => {
    if (practice.id !== practiceId) return practice;
    const others = practice.checkIns.filter(({ id }) => id !== checkIn.id);
    return { ...practice, checkIns: isDeleted ? others : sortBy([...others, checkIn], ["occurredAt"]) };
  });
}
