import { DateTime } from "luxon";
import { DAY_MS } from "../../durations";
import type { VisitSlot } from "../../validators/schedule";

/** Plain dates, both inclusive. */
export interface DateSpan {
  from: string;
  to: string;
}

/** `dayNumber` counts calendar days since 1970-01-01. */
export function formatDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, "YYYY-MM-DD".length);
}

export function shiftDate(date: string, dayCount: number): string {
  return formatDayNumber(Date.parse(date) / DAY_MS + dayCount);
}

/** Negative if `to` is before `from`. */
export function countDaysApart(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isInSpan(date: string, { from, to }: DateSpan): boolean {
  return date >= from && date <= to;
}

export function areSpansOverlapping(first: DateSpan, second: DateSpan): boolean {
  return first.from <= second.to && second.from <= first.to;
}

export function getZonedDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate()!;
}

/** A time that daylight saving skips moves forward by the gap, and one that it repeats is the first of the two. */
export function resolveSlotStart({ date, time }: VisitSlot, timeZone: string): Date {
  const candidates = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
  return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis())));
}
