import { getZonedDate } from "@inchstones/core";
import { DateTime } from "luxon";
import { createFieldError } from "../serviceError";
import type { LockedScheduleAccess } from "./scheduleAccess";

const ADMIN_BACKDATING_YEARS = 2;

/** An admin may not see the date of birth, which refusals would reveal, so their earliest date does not depend on it. */
export function validateVisitDate(
  { child, membership }: LockedScheduleAccess,
  date: string,
  now: Date,
): void {
  if (membership) {
    if (child.dob && date < child.dob) throw createFieldError("date", "validation.startBeforeBirth");
    return;
  }
  const earliestStart = DateTime.fromJSDate(now).minus({ years: ADMIN_BACKDATING_YEARS }).toJSDate();
  if (date < getZonedDate(earliestStart, child.timeZone))
    throw createFieldError("date", {
      key: "schedule.errors.tooLongAgo",
      params: { years: ADMIN_BACKDATING_YEARS },
    });
}
