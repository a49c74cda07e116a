import { sumBy } from "es-toolkit";
import type { ProgressPoint } from "../../validators/progress";
import { readPoint } from "./chartPoints";
import { getWeekNumber, listResults, type Calendar, type Result } from "./countBasis";
import type { StoredEntries } from "./entryData";
import { createEntrySeries, listSeriesEntries, type EntrySeries } from "./entrySeries";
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
  { getDayNumber }: TrendDependencies,
): { results: Result[]; openWeek?: ProgressPoint } {
  const calendar = { getDayNumber, weekStartDay: weekBounds?.weekStartDay };
  const results = convertSeries(goal, latestSeries, latestTotal, calendar);
  const isSummed = goal.countBasis === "day" || goal.countBasis === "week";
  // The first sum may lack entries that are older than `latestSeries`.
  if (isSummed && latestSeries.entryCount === MAX_SAMPLE_ENTRIES && results.length > 1) results.shift();

  const last = results.at(-1);
  if (!weekBounds || !last) return { results };
  if (getWeekNumber(last.time, calendar) < getWeekNumber(weekBounds.latestBefore.getTime(), calendar))
    return { results };
  return { results: results.slice(0, -1), openWeek: readPoint(createEntrySeries([last]), 0) };
}

export function markOpenDay(
  { countBasis }: MeasuredGoal,
  points: ProgressPoint[],
  { getDayNumber, today }: TrendDependencies,
): ProgressPoint[] {
  if (countBasis !== "day") return points;
  return points.map((point) =>
    getDayNumber(Date.parse(point.startedAt)) >= today ? { ...point, isOpen: true } : point,
  );
}
