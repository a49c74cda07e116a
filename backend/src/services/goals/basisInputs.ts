import {
  createEntrySeries,
  DAY_MS,
  isDistinctTotal,
  isSpan,
  LIMITS,
  listSeriesEntries,
  MAX_SAMPLE_ENTRIES,
  type EntrySeries,
  type MeasuredGoal,
  type StoredEntries,
} from "@inchstones/core";
import { sumBy } from "es-toolkit";
import type { EntryQuery } from "../../models/progressModel";
import type { ServiceContext } from "../context";
import { loadItemTally } from "./itemTallies";

const MAX_LISTED_ITEMS = 500;
/** Twelve whole months, and an incomplete one at each end. */
const SPAN_HISTORY_MS = 14 * 31 * DAY_MS;

/** Subtracts from each entry the items that an earlier entry lists. */
async function subtractRepeatedItems(
  context: ServiceContext,
  goalId: string,
  stored: StoredEntries,
  { to, latestBefore }: EntryQuery,
): Promise<StoredEntries> {
  const { itemsByKey, repeats } = await loadItemTally(context, goalId);
  const countRepeats = (endMs: number): number =>
    sumBy(repeats, ({ time, count }) => (time < endMs ? count : 0));

  function subtractFromSeries(series: EntrySeries): EntrySeries {
    const entries = listSeriesEntries(series);
    const startMs = entries[0]?.time ?? Infinity;
    const countsBySessionId = new Map(
      repeats.filter(({ time }) => time >= startMs).map(({ sessionId, count }) => [sessionId, count]),
    );
    return createEntrySeries(
      entries.map((entry) => ({
        ...entry,
        value: entry.value - (countsBySessionId.get(entry.sessionId) ?? 0),
      })),
    );
  }

  return {
    ...stored,
    series: subtractFromSeries(stored.series),
    latestSeries: subtractFromSeries(stored.latestSeries),
    total: stored.total - countRepeats(to.getTime()),
    latestTotal: stored.latestTotal - countRepeats(latestBefore.getTime()),
    countedItems: [...itemsByKey.values()]
      .filter((item) => item.length <= LIMITS.name)
      .slice(-MAX_LISTED_ITEMS),
  };
}

/** The latest entries of a goal that is logged often cover too few weeks or months for its rule and reading. */
async function extendLatestSeries(
  { store }: ServiceContext,
  goalId: string,
  latestSeries: EntrySeries,
  latestBefore: Date,
): Promise<EntrySeries> {
  const from = new Date(latestBefore.getTime() - SPAN_HISTORY_MS);
  if (latestSeries.entryCount < MAX_SAMPLE_ENTRIES || latestSeries.getTime(0) <= from.getTime())
    return latestSeries;
  const query = { from, to: latestBefore, latestBefore, latestCount: 0 };
  return (await store.progress.listEntries([goalId], query))[0]!.series;
}

/** Adds what a goal per week or month, or a running total of different items needs. Any other goal costs no query. */
export async function loadBasisInputs(
  context: ServiceContext,
  childId: string,
  goal: MeasuredGoal,
  stored: StoredEntries,
  query: EntryQuery,
): Promise<StoredEntries> {
  if (isDistinctTotal(goal)) return subtractRepeatedItems(context, goal.id, stored, query);
  if (!isSpan(goal.countBasis)) return stored;
  const { from, to, latestBefore } = query;
  const weekStartDay = await context.store.children.findWeekStartDay(childId);
  const latestSeries = await extendLatestSeries(context, goal.id, stored.latestSeries, latestBefore);
  return { ...stored, latestSeries, spanBounds: { weekStartDay, from, to, latestBefore } };
}
