import { range } from "es-toolkit";
import type { ProgressPoint } from "../../validators/progress";
import { listLatestResults, listPeriodResults, markOpenDay, type WeekBounds } from "./basisConversion";
import { readPoint } from "./chartPoints";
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
  /** Only for a goal per week. */
  weekBounds?: WeekBounds;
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
): GoalEntryData {
  const { countBasis, successRule } = goal;
  const isPerSession = countBasis === "session";
  const latest =
    isPerSession && !successRule ? { results: [] } : listLatestResults(goal, stored, dependencies);
  const latestSeries = isPerSession ? stored.latestSeries : createEntrySeries(latest.results);
  return {
    series: isPerSession ? stored.series : createEntrySeries(listPeriodResults(goal, stored, dependencies)),
    overallSeries: selectOverallEntries(latestSeries, dependencies),
    recentPoints: markOpenDay(goal, listRecentPoints(latestSeries), dependencies),
    success: successRule && evaluateSuccessRule(goal, successRule, latest.results, dependencies),
    firstEntryAt: stored.firstEntryAt,
    openWeek: latest.openWeek,
    countedItems: stored.countedItems,
  };
}
