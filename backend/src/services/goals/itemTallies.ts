import { addItems, DAY_MS, EDIT_WINDOW_MS, getFutureThreshold } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { EntryWithNote } from "../../models/entryNotes";
import type { ServiceContext } from "../context";

interface TalliedEntry {
  sessionId: string;
  /** Its start, in epoch milliseconds. */
  time: number;
  /** Its value, less the items that an earlier entry lists. */
  newCount: number;
}

/** The state of a running total of different items. Both collections are oldest first. */
interface ItemTally {
  itemsByKey: ReadonlyMap<string, string>;
  entries: TalliedEntry[];
}

/** The tally of the entries that start before `before`, all of which are locked. */
interface LockedTally extends ItemTally {
  before: Date;
  checksum: string;
}

const EMPTY_TALLY: ItemTally = { itemsByKey: new Map(), entries: [] };
/** Allows for an edit in progress, and for another server's clock. */
const LOCK_MARGIN_MS = DAY_MS;
const MAX_CACHE_BYTES = 6_000_000;
const ESTIMATED_TALLY_BYTES = 600;
const ESTIMATED_RECORD_BYTES = 150;

const lockedTalliesByGoalId = new LRUCache<string, LockedTally>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: ({ itemsByKey, entries }) =>
    ESTIMATED_TALLY_BYTES +
    (itemsByKey.size + entries.length) * ESTIMATED_RECORD_BYTES +
    sumBy([...itemsByKey], ([key, item]) => 2 * (key.length + item.length)),
});

function extendTally(tally: ItemTally, laterEntries: EntryWithNote[]): ItemTally {
  const itemsByKey = new Map(tally.itemsByKey);
  const entries = laterEntries.map((entry) => ({
    sessionId: entry.sessionId,
    time: entry.startedAt.getTime(),
    newCount: entry.value - addItems(itemsByKey, entry),
  }));
  return { itemsByKey, entries: tally.entries.concat(entries) };
}

/** A locked entry's note never changes, so it is decrypted again only if an old session is logged or voided. */
async function loadLockedTally({ store, clock }: ServiceContext, goalId: string): Promise<LockedTally> {
  const lockedBeforeMs = clock.now().getTime() - EDIT_WINDOW_MS - LOCK_MARGIN_MS;
  const before = new Date(Math.floor(lockedBeforeMs / DAY_MS) * DAY_MS);
  // Read first, so that a concurrent write makes the next request start again.
  const checksum = await store.progress.readEntryChecksum(goalId, before);
  const cached = lockedTalliesByGoalId.get(goalId);
  if (cached?.before.getTime() === before.getTime() && cached.checksum === checksum) return cached;

  const isExtensible =
    cached &&
    cached.before < before &&
    cached.checksum === (await store.progress.readEntryChecksum(goalId, cached.before));
  const base = isExtensible ? cached : undefined;
  const entries = await store.progress.listEntriesWithNotes(goalId, { from: base?.before, to: before });
  const tally = { before, checksum, ...extendTally(base ?? EMPTY_TALLY, entries) };
  if (!entries.some(({ unreadable }) => unreadable)) lockedTalliesByGoalId.set(goalId, tally);
  return tally;
}

/** The tally of all the goal's sessions that have happened. */
export async function loadItemTally(context: ServiceContext, goalId: string): Promise<ItemTally> {
  const lockedTally = await loadLockedTally(context, goalId);
  const range = { from: lockedTally.before, to: getFutureThreshold(context.clock.now()) };
  return extendTally(lockedTally, await context.store.progress.listEntriesWithNotes(goalId, range));
}
