import { takeRight } from "es-toolkit";
import type { EntryQuery, ProgressModel, StoredEntries } from "../../../backend/src/models/progressModel";
import { FORMER_MEMBER_NAME } from "../../../backend/src/models/sessionRows";
import { buildEntrySeries } from "../../support/entrySeries";
import type { MemoryDatabase } from "../database";

export function createProgressModel(database: MemoryDatabase): ProgressModel {
  function getEntries(goalId: string, { from, to, latestBefore, latestCount }: EntryQuery): StoredEntries {
    const entries = database.tables.goalEntries
      .filter((entry) => entry.goalId === goalId && !entry.voided && !entry.sessionVoided)
      .sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime() || (a.sessionId < b.sessionId ? -1 : 1))
      .map((entry) => ({ ...entry, authorKey: entry.authorId ?? "" }));
    const earlierEntries = entries.filter(({ startedAt }) => startedAt < latestBefore);

    return {
      series: buildEntrySeries(
        entries.filter(({ startedAt }) => (!from || startedAt >= from) && startedAt < to),
      ),
      latestSeries: buildEntrySeries(takeRight(earlierEntries, latestCount)),
      firstEntryAt: entries[0]?.startedAt ?? null,
    };
  }

  return {
    listMeasuredGoals: async (childId) =>
      database.tables.goals
        .filter((goal) => goal.childId === childId)
        .map((goal) => ({ ...goal, achievedAt: goal.achievedAt?.toISOString() ?? null })),
    listEntries: async (goalIds, query) => goalIds.map((goalId) => getEntries(goalId, query)),
    loadAuthorLookup: async () => (authorKey) => ({
      authorKey,
      authorName: database.tables.users.find(({ id }) => id === authorKey)?.displayName ?? FORMER_MEMBER_NAME,
    }),
  };
}
