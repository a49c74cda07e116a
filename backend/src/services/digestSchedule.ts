import { WEEKDAYS, type Reminder } from "@inchstones/core";
import { DateTime } from "luxon";

export type DigestSchedule = Pick<Reminder, "weekdays" | "time" | "timeZone">;

/** A time that daylight saving skips falls after the gap, and a repeated one at its first occurrence. */
function resolveWallClockTime(date: DateTime, { time, timeZone }: DigestSchedule): Date {
  const dateTime = DateTime.fromISO(`${date.toISODate()}T${time}`, { zone: timeZone });
  return new Date(Math.min(...dateTime.getPossibleOffsets().map((candidate) => candidate.toMillis())));
}

/** The first occurrence of `schedule` later than `after`. Empty `weekdays` means every day. */
export function computeNextDigestTime(schedule: DigestSchedule, after: Date): Date {
  const weekdays = schedule.weekdays.length > 0 ? schedule.weekdays : WEEKDAYS;
  const localToday = DateTime.fromJSDate(after, { zone: schedule.timeZone }).setZone("UTC", {
    keepLocalTime: true,
  });
  for (let dayOffset = 0; dayOffset <= WEEKDAYS.length; dayOffset += 1) {
    const date = localToday.plus({ days: dayOffset });
    if (!weekdays.includes(date.weekday)) continue;
    const occurrence = resolveWallClockTime(date, schedule);
    if (occurrence > after) return occurrence;
  }
  throw new Error(`Schedule ${JSON.stringify(schedule)} has no occurrence after ${after.toISOString()}`);
}
