import { range } from "es-toolkit";
import type { ProgressPoint } from "../../validators/progress";
import { listLatestResults, listPeriodResults, type SpanBounds } from "./basisConversion";
import { readPoint } from "./chartPoints";
import { isSpan } from "./countBasis";
import { createEntrySeries, type EntrySeries } from "./entrySeries";
import { RECENT_ENTRY_COUNT, type GoalEntryData, type MeasuredGoal } from "./goalProgress";
import { selectOverallEntries } from "./overallReading";
import { evaluateSuccessRule } from "./success";
import type { TrendDependencies } from "./trend";

/** One goal's entries as they were observed, except those that are voided or in a voided session. */
export interface StoredEntries {
  /** The entries of the period. */
  series: EntrySeries;
  /** The latest MAX_SAMPLE_ENTRIES entries. */
  latestSeries: EntrySeries;
  /** For a running total, the sum of every entry up to the end of each series. Otherwise 0. */
  total: number;
  latestTotal: number;
  firstEntryAt: Date | null;
  /** Only for a goal per week or month. */
  spanBounds?: SpanBounds;
  /** Only for a running total of different items, whose series and totals leave repeats out. */
  countedItems?: string[];
}

function listRecentPoints(series: EntrySeries): ProgressPoint[] {
  const startIndex = Math.max(0, series.entryCount - RECENT_ENTRY_COUNT);
  return range(startIndex, series.entryCount).map((index) => readPoint(series, index));
}

/** Converts `stored` to the goal's basis. A series that is per session already is not copied. */
export function buildEntryData(
  goal: MeasuredGoal,
  stored: StoredEntries,
  dependencies: TrendDependencies,
  paired?: { goal: MeasuredGoal; stored: StoredEntries },
): GoalEntryData {
  const { countBasis, successRule } = goal;
  const isPerSession = countBasis === "session";
  const results = isPerSession && !successRule ? [] : listLatestResults(goal, stored, dependencies);
  const pairedResults = paired && {
    goal: paired.goal,
    results: listLatestResults(paired.goal, paired.stored, dependencies),
  };
  const weekStartDay = (stored.spanBounds ?? paired?.stored.spanBounds)?.weekStartDay;
  const calendar = { getDayNumber: dependencies.getDayNumber, weekStartDay };
  const openResult = results.findLast(({ isOpen }) => isOpen);
  // Today's sum is a point, but a part of a span would read as a sudden change.
  const openSpan = isSpan(countBasis) ? openResult : undefined;
  const latestSeries = isPerSession
    ? stored.latestSeries
    : createEntrySeries(results.filter((result) => result !== openSpan && !result.lacksStart));
  return {
    series: isPerSession ? stored.series : createEntrySeries(listPeriodResults(goal, stored, dependencies)),
    overallSeries: selectOverallEntries(latestSeries, dependencies),
    recentPoints: listRecentPoints(latestSeries).map((point) =>
      point.sessionId === openResult?.sessionId ? { ...point, isOpen: true } : point,
    ),
    ruleResult: successRule && evaluateSuccessRule(successRule, { goal, results }, pairedResults, calendar),
    firstEntryAt: stored.firstEntryAt,
    openSpan: openSpan && readPoint(createEntrySeries([openSpan]), 0),
    countedItems: stored.countedItems,
  };
}
