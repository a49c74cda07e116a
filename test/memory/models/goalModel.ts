import type { GoalModel } from "../../../backend/src/models/goalModel";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";
import { listCountedEntries } from "./progressModel";

export function createGoalModel({ tables }: MemoryDatabase): GoalModel {
  const findGoal: GoalModel["findGoal"] = async (id) => tables.goals.find((goal) => goal.id === id);

  return {
    findGoal,
    lockGoal: findGoal,
    listGoals: async (childId) => tables.goals.filter((goal) => goal.childId === childId),
    listGoalAreas: async (childId) => tables.goals.filter((goal) => goal.childId === childId),
    insertGoal: async (goal) => insertRow(tables.goals, goal),
    saveGoal: async (goal) => upsertRow(tables.goals, goal, ["id"]),
    countGoals: async (childId) => tables.goals.filter((goal) => goal.childId === childId).length,
    findTombstone: async (id) => tables.goalTombstones.find((tombstone) => tombstone.id === id),
    async replaceWithTombstone({ id, childId, areaKey }) {
      tables.goals = tables.goals.filter((goal) => goal.id !== id);
      tables.goalTombstones.push({ id, childId, areaKey, deletedAt: new Date() });
    },
    async listGoalIdsWithOthersRecords({ userId }, goalIds) {
      const records = [
        ...[...tables.practices, ...tables.checkIns].filter(({ deletedAt }) => !deletedAt),
        ...tables.reviewComments,
      ];
      return goalIds.filter((id) =>
        records.some(({ goalId, authorId }) => goalId === id && authorId !== userId),
      );
    },
    listGoalUsage: async (goalIds, latestBefore) =>
      goalIds.map((goalId) => {
        const hasEntries = [...tables.goalEntries, ...tables.importedEntries].some(
          (entry) => entry.goalId === goalId,
        );
        const latest = listCountedEntries(tables, goalId).findLast(
          ({ startedAt }) => startedAt < latestBefore,
        );
        const latestEntry = latest
          ? { sessionId: latest.sessionId, startedAt: latest.startedAt.toISOString(), value: latest.value }
          : null;
        return { goalId, hasEntries, latestEntry };
      }),
  };
}
