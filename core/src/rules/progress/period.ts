import { DateTime, type DurationLike } from "luxon";
import type { Child } from "../../validators/children";
import type { Period, ProgressWindow } from "../../validators/progress";
import { computeMonthRange, getMonthInZone } from "../orgs";
import type { Span } from "./countBasis";

const WINDOW_DURATIONS = { "4w": { weeks: 4 }, "3m": { months: 3 } } as const;

/** The period of length `duration` whose last day is the date of `now` in `timeZone`. */
export function getTrailingPeriod(
  duration: DurationLike,
  timeZone: string,
  now: Date,
): { from: string; to: string } {
  const today = DateTime.fromJSDate(now, { zone: timeZone }) as DateTime<true>;
  return { from: today.minus(duration).plus({ days: 1 }).toISODate(), to: today.toISODate() };
}

export function getWindowPeriod(window: ProgressWindow, timeZone: string, now: Date): Period {
  if (window !== "all") return getTrailingPeriod(WINDOW_DURATIONS[window], timeZone, now);
  return { from: null, to: (DateTime.fromJSDate(now, { zone: timeZone }) as DateTime<true>).toISODate() };
}

export function getStartOfDate(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, { zone: timeZone }).toJSDate();
}

/** The exclusive end of `date`: the first instant of the next day. */
export function getEndOfDate(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, { zone: timeZone }).plus({ days: 1 }).startOf("day").toJSDate();
}

/** The week that contains `now`, with an exclusive end. `weekStartDay` is 1 for Monday and 7 for Sunday. */
export function getWeekBounds(
  { timeZone, weekStartDay }: Pick<Child, "timeZone" | "weekStartDay">,
  now: Date,
): { from: Date; to: Date } {
  const today = DateTime.fromJSDate(now, { zone: timeZone });
  const firstDay = today.minus({ days: (today.weekday - weekStartDay + 7) % 7 });
  return {
    from: firstDay.startOf("day").toJSDate(),
    to: firstDay.plus({ weeks: 1 }).startOf("day").toJSDate(),
  };
}

/** The child's week or month that contains `now`, with an exclusive end. */
export function getCurrentSpan(
  span: Span,
  child: Pick<Child, "timeZone" | "weekStartDay">,
  now: Date,
): { from: Date; to: Date } {
  const { timeZone } = child;
  return span === "week"
    ? getWeekBounds(child, now)
    : computeMonthRange(getMonthInZone(now, timeZone), timeZone);
}
