import { sumBy } from "es-toolkit";
import { getWeekNumber, listResults, type Calendar, type Result } from "./countBasis";
import type { StoredEntries } from "./entryData";
import { listSeriesEntries, type EntrySeries } from "./entrySeries";
import type { MeasuredGoal } from "./goalProgress";
import { MAX_SAMPLE_ENTRIES } from "./sample";
import type { TrendDependencies } from "./trend";

/** The bounds within which entries were read. A week that they cut through is no result. */
export interface WeekBounds {
  weekStartDay: number | undefined;
  /** Inclusive start of the period. Undefined means all time. */
  from: Date | undefined;
  /** Exclusive end of the period. */
  to: Date;
  /** Exclusive end of the latest entries. */
  latestBefore: Date;
}

function convertSeries(goal: MeasuredGoal, series: EntrySeries, total: number, calendar: Calendar): Result[] {
  const entries = listSeriesEntries(series);
  const initialTotal = goal.baseline + total - sumBy(entries, ({ value }) => value);
  return listResults(entries, goal.countBasis, { ...calendar, initialTotal });
}

export function listPeriodResults(
  goal: MeasuredGoal,
  { series, total, weekBounds }: StoredEntries,
  { getDayNumber }: TrendDependencies,
): Result[] {
  const calendar = { getDayNumber, weekStartDay: weekBounds?.weekStartDay };
  const results = convertSeries(goal, series, total, calendar);
  if (!weekBounds) return results;

  const weekBefore = weekBounds.from ? getWeekNumber(weekBounds.from.getTime() - 1, calendar) : -Infinity;
  const weekAfter = getWeekNumber(weekBounds.to.getTime(), calendar);
  return results.filter(({ time }) => {
    const week = getWeekNumber(time, calendar);
    return week > weekBefore && week < weekAfter;
  });
}

export function listLatestResults(
  goal: MeasuredGoal,
  { latestSeries, latestTotal, weekBounds }: StoredEntries,
  { getDayNumber, today }: TrendDependencies,
): Result[] {
  const calendar = { getDayNumber, weekStartDay: weekBounds?.weekStartDay };
  const results = convertSeries(goal, latestSeries, latestTotal, calendar);
  if (goal.countBasis !== "day" && goal.countBasis !== "week") return results;

  // The first sum may lack entries that are older than `latestSeries`.
  if (latestSeries.entryCount === MAX_SAMPLE_ENTRIES && results.length > 1) results.shift();

  const isOpen = ({ time }: Result): boolean =>
    weekBounds
      ? getWeekNumber(time, calendar) >= getWeekNumber(weekBounds.latestBefore.getTime(), calendar)
      : getDayNumber(time) >= today;
  return results.map((result) => ({ ...result, isOpen: isOpen(result) }));
}
