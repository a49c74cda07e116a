import { DAY_MS } from "@inchstones/core";
import { DateTime } from "luxon";

// `zone` is the child's or organisation's IANA zone, so that everyone sees an event on the same day.
// A plain date (YYYY-MM-DD) is read in that zone too, and so never shifts.

export function formatDate(iso: string, zone?: string): string {
  return DateTime.fromISO(iso, { zone }).toLocaleString(DateTime.DATE_MED);
}

/** "London time" for Europe/London. */
function describeTimeZone(zone: string): string {
  const [region, ...places] = zone.replaceAll("_", " ").split("/");
  // The sign in a name such as Etc/GMT+5 is the reverse of the usual one, so its last part would mislead.
  return places.length === 0 || region === "Etc" ? zone : `${places.at(-1)} time`;
}

/** Accepts an instant or HH:mm. Names `zone` if the phone's own clock reads differently. */
export function formatTime(iso: string, zone?: string): string {
  const time = DateTime.fromISO(iso, { zone });
  const text = time.toLocaleString(DateTime.TIME_SIMPLE);
  return zone && time.offset !== time.toLocal().offset ? `${text} ${describeTimeZone(zone)}` : text;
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
