import { DAY_MS } from "@inchstones/core";
import { DateTime } from "luxon";

// `zone` is the child's or organisation's IANA zone, so that everyone sees an event on the same day.
// A plain date (YYYY-MM-DD) is read in that zone too, and so never shifts.

export function formatDate(iso: string, zone?: string): string {
  return DateTime.fromISO(iso, { zone }).toLocaleString(DateTime.DATE_MED);
}

/** Accepts an instant or HH:mm. */
export function formatTime(iso: string, zone?: string): string {
  return DateTime.fromISO(iso, { zone }).toLocaleString(DateTime.TIME_SIMPLE);
}

/** Unlike luxon's date arithmetic, this makes no Intl call. */
function getEpochDay({ year, month, day }: DateTime): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** "Today", "Yesterday", or the date, with its weekday in the current year and its year otherwise. */
export function formatDay(iso: string, zone?: string): string {
  const time = DateTime.fromISO(iso, { zone });
  const now = DateTime.local({ zone });
  const daysAgo = getEpochDay(now) - getEpochDay(time);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return time.toLocaleString(
    time.year === now.year ? { weekday: "short", day: "numeric", month: "short" } : DateTime.DATE_MED,
  );
}

export function formatDayAndTime(iso: string, zone?: string): string {
  return `${formatDay(iso, zone)}, ${formatTime(iso, zone)}`;
}

export function getDeviceTimeZone(): string {
  return DateTime.local().zoneName;
}
