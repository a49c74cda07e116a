import { randomUUID } from "node:crypto";
import { NO_AUTHOR_TAG, type StoredEntries } from "@inchstones/core";
import { sumBy, takeRight } from "es-toolkit";
import type { EntryQuery, ProgressModel } from "../../../backend/src/models/progressModel";
import { FORMER_MEMBER_NAME } from "../../../backend/src/models/sessionRows";
import { buildEntrySeries, type TestEntry } from "../../support/entrySeries";
import type { MemoryDatabase, MemoryTables } from "../database";

/** The goal's logged and imported entries that count, oldest first. */
export function listCountedEntries(
  tables: MemoryTables,
  goalId: string,
): (TestEntry & { startedAt: Date })[] {
  const logged = tables.goalEntries
    .filter((entry) => entry.goalId === goalId && !entry.voided && !entry.sessionVoided)
    .map((entry) => ({ ...entry, authorKey: entry.authorId ?? "00000000" }));
  const imported = tables.importedEntries
    .filter((entry) => entry.goalId === goalId)
    .map((entry) => ({
      ...entry,
      sessionId: entry.id,
      authorKey: NO_AUTHOR_TAG,
      locationType: null,
      sampleSize: entry.observedMinutes ?? 0,
    }));
  return [...logged, ...imported].sort(
    (a, b) => a.startedAt.getTime() - b.startedAt.getTime() || (a.sessionId < b.sessionId ? -1 : 1),
  );
}

export function createProgressModel(database: MemoryDatabase): ProgressModel {
  function getEntries(
    goalId: string,
    { from, to, latestBefore, latestCount, talliedGoalIds }: EntryQuery,
  ): StoredEntries {
    const entries = listCountedEntries(database.tables, goalId);
    const entriesUntilEnd = entries.filter(({ startedAt }) => startedAt < to);
    const entriesUntilLatest = entries.filter(({ startedAt }) => startedAt < latestBefore);
    const getSummedValue = ({ value, authorKey }: TestEntry): number =>
      talliedGoalIds?.includes(goalId) && authorKey !== NO_AUTHOR_TAG ? 0 : value;

    return {
      series: buildEntrySeries(entriesUntilEnd.filter(({ startedAt }) => !from || startedAt >= from)),
      latestSeries: buildEntrySeries(takeRight(entriesUntilLatest, latestCount)),
      total: sumBy(entriesUntilEnd, getSummedValue),
      latestTotal: sumBy(entriesUntilLatest, getSummedValue),
      firstEntryAt: entries[0]?.startedAt ?? null,
    };
  }

  return {
    listMeasuredGoals: async (childId) =>
      database.tables.goals
        .filter((goal) => goal.childId === childId)
        .map((goal) => ({ ...goal, achievedAt: goal.achievedAt?.toISOString() ?? null })),
    listEntries: async (goalIds, query) => goalIds.map((goalId) => getEntries(goalId, query)),
    listEntriesWithNotes: async (goalId, { from, to }) =>
      listCountedEntries(database.tables, goalId).flatMap(({ sessionId, startedAt, value }) => {
        const session = database.tables.sessions.find(({ id }) => id === sessionId);
        if (!session || (from && startedAt < from) || startedAt >= to || value <= 0) return [];
        return { sessionId: session.id, startedAt, value, note: session.entryNotesByGoalId[goalId] ?? "" };
      }),
    // With random checksums and versions nothing is reused, so this store gives the answers that the caches must equal.
    readEntryChecksum: async () => randomUUID(),
    readChildState: async (childId) => ({
      version: randomUUID(),
      hasChangeNotes: database.tables.notes.some(
        (note) => note.childId === childId && note.kind === "change",
      ),
    }),
    loadAuthorLookup: async () => (authorKey) => ({
      authorKey,
      authorName: database.tables.users.find(({ id }) => id === authorKey)?.displayName ?? FORMER_MEMBER_NAME,
    }),
  };
}
