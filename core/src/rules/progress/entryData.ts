import { range, sumBy } from "es-toolkit";
import type { ProgressPoint } from "../../validators/progress";
import { readPoint } from "./chartPoints";
import { listResults, type Result } from "./countBasis";
import { createEntrySeries, listSeriesEntries, type EntrySeries } from "./entrySeries";
import { RECENT_ENTRY_COUNT, type GoalEntryData, type MeasuredGoal } from "./goalProgress";
import { selectOverallEntries } from "./overallReading";
import { MAX_SAMPLE_ENTRIES } from "./sample";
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
): GoalEntryData {
  const { countBasis, successRule } = goal;

  function convertSeries(series: EntrySeries, total: number): Result[] {
    const entries = listSeriesEntries(series);
    const initialTotal = goal.baseline + total - sumBy(entries, ({ value }) => value);
    return listResults(entries, countBasis, { getDayNumber: dependencies.getDayNumber, initialTotal });
  }

  function convertLatestSeries(): Result[] {
    const results = convertSeries(stored.latestSeries, stored.latestTotal);
    const mayStartMidDay = countBasis === "day" && stored.latestSeries.entryCount === MAX_SAMPLE_ENTRIES;
    return mayStartMidDay && results.length > 1 ? results.slice(1) : results;
  }

  const isPerSession = countBasis === "session";
  const latestResults = isPerSession && !successRule ? [] : convertLatestSeries();
  const latestSeries = isPerSession ? stored.latestSeries : createEntrySeries(latestResults);
  return {
    series: isPerSession ? stored.series : createEntrySeries(convertSeries(stored.series, stored.total)),
    overallSeries: selectOverallEntries(latestSeries, dependencies),
    recentPoints: listRecentPoints(latestSeries),
    success: successRule && evaluateSuccessRule(goal, successRule, latestResults),
    firstEntryAt: stored.firstEntryAt,
  };
}
