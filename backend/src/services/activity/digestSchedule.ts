import { getZonedDate, resolveSlotStart, shiftDate, WEEKDAYS, type Reminder } from "@inchstones/core";
import { DateTime } from "luxon";

export type DigestSchedule = Pick<Reminder, "weekdays" | "time" | "timeZone">;

/** The first occurrence of `schedule` later than `after`. Empty `weekdays` means every day. */
export function computeNextDigestTime(schedule: DigestSchedule, after: Date): Date {
  const weekdays = schedule.weekdays.length > 0 ? schedule.weekdays : WEEKDAYS;
  const today = getZonedDate(after, schedule.timeZone);
  for (let dayOffset = 0; dayOffset <= WEEKDAYS.length; dayOffset += 1) {
    const date = shiftDate(today, dayOffset);
    if (!weekdays.includes(DateTime.fromISO(date, { zone: "UTC" }).weekday)) continue;
    const occurrence = resolveSlotStart({ date, time: schedule.time }, schedule.timeZone);
    if (occurrence > after) return occurrence;
  }
  throw new Error(`Schedule ${JSON.stringify(schedule)} has no occurrence after ${after.toISOString()}`);
}
