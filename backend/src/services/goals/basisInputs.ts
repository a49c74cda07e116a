import {
  countRepeatedItems,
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
import { sum } from "es-toolkit";
import type { EntryQuery } from "../../models/progressModel";
import type { ServiceContext } from "../context";

const MAX_LISTED_ITEMS = 500;
/** Twelve whole months, and an incomplete one at each end. */
const SPAN_HISTORY_MS = 14 * 31 * DAY_MS;

type Store = ServiceContext["store"];

/** Subtracts from each entry the items that an earlier entry lists. */
async function subtractRepeatedItems(
  store: Store,
  goalId: string,
  stored: StoredEntries,
  { to, latestBefore }: EntryQuery,
): Promise<StoredEntries> {
  const records = await store.progress.listEntriesWithNotes(goalId, latestBefore);
  const { repeatCounts, items } = countRepeatedItems(records);
  const repeatCountsBySessionId = new Map(
    records.map(({ sessionId }, index) => [sessionId, repeatCounts[index]]),
  );
  const subtractFromSeries = (series: EntrySeries): EntrySeries =>
    createEntrySeries(
      listSeriesEntries(series).map((entry) => ({
        ...entry,
        value: entry.value - (repeatCountsBySessionId.get(entry.sessionId) ?? 0),
      })),
    );
  return {
    ...stored,
    series: subtractFromSeries(stored.series),
    latestSeries: subtractFromSeries(stored.latestSeries),
    total: stored.total - sum(repeatCounts.filter((_count, index) => records[index]!.startedAt < to)),
    latestTotal: stored.latestTotal - sum(repeatCounts),
    countedItems: items.filter((item) => item.length <= LIMITS.name).slice(-MAX_LISTED_ITEMS),
  };
}

/** The latest entries of a goal that is logged often cover too few weeks or months for its rule and reading. */
async function extendLatestSeries(
  store: Store,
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
  store: Store,
  childId: string,
  goal: MeasuredGoal,
  stored: StoredEntries,
  query: EntryQuery,
): Promise<StoredEntries> {
  if (isDistinctTotal(goal)) return subtractRepeatedItems(store, goal.id, stored, query);
  if (!isSpan(goal.countBasis)) return stored;
  const { from, to, latestBefore } = query;
  const weekStartDay = await store.children.findWeekStartDay(childId);
  const latestSeries = await extendLatestSeries(store, goal.id, stored.latestSeries, latestBefore);
  return { ...stored, latestSeries, spanBounds: { weekStartDay, from, to, latestBefore } };
}
