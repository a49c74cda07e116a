import {
  createEntrySeries,
  DAY_MS,
  isDistinctTotal,
  isSpan,
  LIMITS,
  listSeriesEntries,
  MAX_SAMPLE_ENTRIES,
  SUCCESS_RULE_LIMITS,
  type EntrySeries,
  type MeasuredGoal,
  type StoredEntries,
} from "@inchstones/core";
import { sumBy } from "es-toolkit";
import type { EntryQuery } from "../../models/progressModel";
import type { ServiceContext } from "../context";
import { getDayNumberLookup } from "../dayNumbers";
import { loadItemTally } from "./itemTallies";

const MAX_LISTED_ITEMS = 500;
/** Twelve whole months, and an incomplete one at each end. */
const SPAN_HISTORY_DAYS = 14 * 31;

interface GoalContext {
  childId: string;
  childTimeZone: string;
  goal: MeasuredGoal;
  /** All the goals that are being read. */
  goals: MeasuredGoal[];
}

/** Counts only the new items of each logged entry. The totals of `stored` are those of the imported entries. */
async function countNewItems(
  context: ServiceContext,
  goalId: string,
  stored: StoredEntries,
  { to, latestBefore }: EntryQuery,
): Promise<StoredEntries> {
  const { itemsByKey, entries } = await loadItemTally(context, goalId);
  const sumNewCounts = (endMs: number): number =>
    sumBy(entries, ({ time, newCount }) => (time < endMs ? newCount : 0));

  function convertSeries(series: EntrySeries): EntrySeries {
    if (series.entryCount === 0) return series;
    const startIndex = entries.findLastIndex(({ time }) => time < series.getTime(0)) + 1;
    const newCounts = new Map(
      entries.slice(startIndex).map(({ sessionId, newCount }) => [sessionId, newCount]),
    );
    return createEntrySeries(
      listSeriesEntries(series).map((entry) => ({
        ...entry,
        value: newCounts.get(entry.sessionId) ?? entry.value,
      })),
    );
  }

  return {
    ...stored,
    series: convertSeries(stored.series),
    latestSeries: convertSeries(stored.latestSeries),
    total: stored.total + sumNewCounts(to.getTime()),
    latestTotal: stored.latestTotal + sumNewCounts(latestBefore.getTime()),
    countedItems: [...itemsByKey.values()]
      .filter((item) => item.length <= LIMITS.name)
      .slice(-MAX_LISTED_ITEMS),
  };
}

/** How many days of entries `goal`'s rule and reading need, however many entries that is. */
function getHistoryDays({ countBasis, successRule: rule }: MeasuredGoal): number {
  if (isSpan(countBasis)) return SPAN_HISTORY_DAYS;
  const countsDays = rule && (countBasis === "day" || rule.weeks || rule.withinDays);
  return countsDays ? SUCCESS_RULE_LIMITS.withinDays + 7 * (rule.weeks ?? 0) : 0;
}

/** The latest entries of a goal that is logged often can cover too few days for the rules of `goals` that read it. */
async function extendLatestSeries(
  { store }: ServiceContext,
  { goal, goals, childTimeZone }: GoalContext,
  latestSeries: EntrySeries,
  latestBefore: Date,
): Promise<EntrySeries> {
  const dependentGoals = goals.filter(({ successRule }) => successRule?.pairedGoalId === goal.id);
  const dayCount = Math.max(...[goal, ...dependentGoals].map(getHistoryDays));
  // Independent of the time of day, because progress is reused within a day. The extra day covers any UTC offset.
  const lastDay = getDayNumberLookup(childTimeZone)(latestBefore.getTime());
  const from = new Date((lastDay - dayCount - 1) * DAY_MS);
  if (
    dayCount === 0 ||
    latestSeries.entryCount < MAX_SAMPLE_ENTRIES ||
    latestSeries.getTime(0) <= from.getTime()
  )
    return latestSeries;
  const query = { from, to: latestBefore, latestBefore, latestCount: 0 };
  return (await store.progress.listEntries([goal.id], query))[0]!.series;
}

/** Adds what the goal's basis and rule need beyond `stored`. Most goals cost no query. */
export async function loadBasisInputs(
  context: ServiceContext,
  goalContext: GoalContext,
  stored: StoredEntries,
  query: EntryQuery,
): Promise<StoredEntries> {
  const { childId, goal } = goalContext;
  if (isDistinctTotal(goal)) return countNewItems(context, goal.id, stored, query);
  const { from, to, latestBefore } = query;
  const latestSeries = await extendLatestSeries(context, goalContext, stored.latestSeries, latestBefore);
  if (!isSpan(goal.countBasis)) return { ...stored, latestSeries };
  const weekStartDay = await context.store.children.findWeekStartDay(childId);
  return { ...stored, latestSeries, spanBounds: { weekStartDay, from, to, latestBefore } };
}
