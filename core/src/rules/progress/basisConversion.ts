import { sumBy } from "es-toolkit";
import { getSpanStartDay, isSpan, listResults, type Calendar, type Result } from "./countBasis";
import type { StoredEntries } from "./entryData";
import { listSeriesEntries } from "./entrySeries";
import type { MeasuredGoal } from "./goalProgress";
import type { TrendDependencies } from "./trend";

/** The bounds within which entries were read. A span that they cut through is no result. */
export interface SpanBounds {
  weekStartDay: number | undefined;
  /** Inclusive start of the period. Undefined means all time. */
  from: Date | undefined;
  /** Exclusive end of the period. */
  to: Date;
  /** Exclusive end of the latest entries. */
  latestBefore: Date;
}

function convertSeries(
  { baseline, countBasis }: MeasuredGoal,
  { series, total, firstEntryAt }: Pick<StoredEntries, "series" | "total" | "firstEntryAt">,
  calendar: Calendar,
): Result[] {
  const entries = listSeriesEntries(series);
  const initialTotal = baseline + total - sumBy(entries, ({ value }) => value);
  const results = listResults(entries, countBasis, { ...calendar, initialTotal });
  if (!isSpan(countBasis) || !firstEntryAt) return results;

  const firstLoggedDay = calendar.getDayNumber(firstEntryAt.getTime());
  return results.map((result) => ({
    ...result,
    lacksStart: getSpanStartDay(countBasis, result.time, calendar) < firstLoggedDay,
  }));
}

export function listPeriodResults(
  goal: MeasuredGoal,
  stored: StoredEntries,
  { getDayNumber }: TrendDependencies,
): Result[] {
  const { countBasis } = goal;
  const { spanBounds } = stored;
  const calendar = { getDayNumber, weekStartDay: spanBounds?.weekStartDay };
  const results = convertSeries(goal, stored, calendar);
  if (!isSpan(countBasis) || !spanBounds) return results;

  const getStartDay = (epochMs: number): number => getSpanStartDay(countBasis, epochMs, calendar);
  const startBefore = spanBounds.from ? getStartDay(spanBounds.from.getTime() - 1) : -Infinity;
  const startAfter = getStartDay(spanBounds.to.getTime());
  return results.filter(
    ({ time, lacksStart }) =>
      !lacksStart && getStartDay(time) > startBefore && getStartDay(time) < startAfter,
  );
}

export function listLatestResults(
  goal: MeasuredGoal,
  { latestSeries: series, latestTotal: total, firstEntryAt, spanBounds }: StoredEntries,
  { getDayNumber, today }: TrendDependencies,
): Result[] {
  const { countBasis } = goal;
  const calendar = { getDayNumber, weekStartDay: spanBounds?.weekStartDay };
  const results = convertSeries(goal, { series, total, firstEntryAt }, calendar);
  if (countBasis !== "day" && !isSpan(countBasis)) return results;

  // The first sum may lack entries that are older than `series`.
  if (results.length > 1 && firstEntryAt && firstEntryAt.getTime() < series.getTime(0)) results.shift();

  const firstOpenDay =
    isSpan(countBasis) && spanBounds
      ? getSpanStartDay(countBasis, spanBounds.latestBefore.getTime(), calendar)
      : today;
  return results.map((result) => ({ ...result, isOpen: getDayNumber(result.time) >= firstOpenDay }));
}
