import { MAX_SAMPLE_ENTRIES, RECENT_ENTRY_COUNT, type GoalEntryData } from "@inchstones/core";
import type { EntryBounds, ProgressModel } from "../../../backend/src/models/progressModel";
import { buildEntrySeries } from "../../support/entrySeries";
import type { MemoryDatabase } from "../database";

export function createProgressModel(database: MemoryDatabase): ProgressModel {
  function getEntryData(goalId: string, { from, to, overallFrom, recentBefore }: EntryBounds): GoalEntryData {
    const entries = database.tables.goalEntries
      .filter((entry) => entry.goalId === goalId && !entry.voided && !entry.sessionVoided)
      .sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime() || (a.sessionId < b.sessionId ? -1 : 1));
    const periodEntries = entries.filter(
      ({ startedAt }) => (!from || startedAt >= from) && (!to || startedAt < to),
    );
    const pastEntries = entries.filter(({ startedAt }) => !recentBefore || startedAt < recentBefore);

    return {
      series: buildEntrySeries(periodEntries),
      overallSeries: buildEntrySeries(
        pastEntries
          .filter(({ startedAt }) => !overallFrom || startedAt >= overallFrom)
          .slice(-MAX_SAMPLE_ENTRIES),
      ),
      recentPoints: pastEntries
        .slice(-RECENT_ENTRY_COUNT)
        .map(({ sessionId, startedAt, value }) => ({ sessionId, startedAt: startedAt.toISOString(), value })),
      firstEntryAt: entries[0]?.startedAt ?? null,
    };
  }

  return {
    listMeasuredGoals: async (childId) =>
      database.tables.goals
        .filter((goal) => goal.childId === childId)
        .map((goal) => ({ ...goal, achievedAt: goal.achievedAt?.toISOString() ?? null })),
    listEntryData: async (goalIds, bounds) => goalIds.map((goalId) => getEntryData(goalId, bounds)),
  };
}
