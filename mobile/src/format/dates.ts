import { DAY_MS } from "@inchstones/core";
import { DateTime, type DurationUnit } from "luxon";
import { t } from "../i18n";
import { formatZoneName } from "./timeZones";

// `zone` is the child's or organisation's IANA zone, so that everyone sees an event on the same day.
// A plain date (YYYY-MM-DD) is read in that zone too, and so never shifts.

export function formatDate(iso: string, zone?: string): string {
  return DateTime.fromISO(iso, { zone }).toLocaleString(DateTime.DATE_MED);
}

export function formatDayAndMonth(iso: string, zone?: string): string {
  return DateTime.fromISO(iso, { zone }).toLocaleString({ day: "numeric", month: "long" });
}

export function isInCurrentMonth(iso: string, zone?: string): boolean {
  return DateTime.fromISO(iso, { zone }).hasSame(DateTime.local({ zone }), "month");
}

/** The month's name, with its year once the name alone could mean two months. */
export function formatPastMonth(iso: string, zone?: string): string {
  const time = DateTime.fromISO(iso, { zone });
  const isAmbiguous = time.startOf("month").plus({ years: 1 }) <= DateTime.now();
  return time.toLocaleString({ month: "long", year: isAmbiguous ? "numeric" : undefined });
}

/** In the largest unit of which there are at least two, as in "18 months old". */
export function formatAge(dob: string, zone: string): string {
  const birth = DateTime.fromISO(dob, { zone });
  const today = DateTime.local({ zone }).startOf("day");
  const countUnits = (unit: DurationUnit): number =>
    Math.max(0, Math.floor(today.diff(birth, unit).get(unit)));
  const unit = (["years", "months"] as const).find((candidate) => countUnits(candidate) >= 2) ?? "weeks";
  return t(`measures.age.${unit}`, { count: countUnits(unit) });
}

/** Accepts an instant or HH:mm. Names `zone` ("London time") if the phone's own clock reads differently. */
export function formatTime(iso: string, zone?: string): string {
  const dateTime = DateTime.fromISO(iso, { zone });
  const time = dateTime.toLocaleString(DateTime.TIME_SIMPLE);
  if (!zone || dateTime.offset === dateTime.toLocal().offset) return time;

  const [region, ...locations] = formatZoneName(zone).split("/");
  const city = locations.at(-1);
  // The sign in a name such as Etc/GMT+5 is the reverse of the usual one, so its last part would mislead.
  return city && region !== "Etc"
    ? t("measures.date.timeInCity", { time, city })
    : t("measures.date.timeInZone", { time, zone });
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
  if (daysAgo === 0) return t("measures.date.today");
  if (daysAgo === 1) return t("measures.date.yesterday");
  return time.toLocaleString(
    time.year === now.year ? { weekday: "short", day: "numeric", month: "short" } : DateTime.DATE_MED,
  );
}

export function formatDayAndTime(iso: string, zone?: string): string {
  return t("measures.date.dayAndTime", { day: formatDay(iso, zone), time: formatTime(iso, zone) });
}

export function getDeviceTimeZone(): string {
  return DateTime.local().zoneName;
}
