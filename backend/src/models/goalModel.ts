import type { Goal, Membership } from "@inchstones/core";
import { eq, sql, type SQL } from "drizzle-orm";
import { batchConcurrentCalls } from "./batching";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { runPreparedQuery } from "./preparedQuery";
import { IMPORTED_ENTRIES, LOGGED_ENTRIES } from "./progressModel";
import { goals, goalTombstones, type GoalRecord, type GoalTombstoneRecord } from "./tables/goals";

/** `hasEntries` counts voided entries too; `latestEntry` skips them. */
export interface GoalUsage extends Pick<Goal, "hasEntries" | "latestEntry"> {
  goalId: string;
}

type GoalArea = Pick<GoalRecord, "id" | "areaKey">;

export interface GoalModel {
  findGoal(id: string): Promise<GoalRecord | undefined>;
  /** Oldest first. */
  listGoals(childId: string): Promise<GoalRecord[]>;
  /** What `createSessionReader` needs of the child's goals. Concurrent calls share one statement. */
  listGoalAreas(childId: string): Promise<GoalArea[]>;
  /** Reads the goal, and blocks changes to it and new entries for it until the transaction ends. */
  lockGoal(id: string): Promise<GoalRecord | undefined>;
  /** Resolves to false, and changes nothing, if a goal with that id exists. */
  insertGoal(goal: GoalRecord): Promise<boolean>;
  /** Inserts or replaces the goal. */
  saveGoal(goal: GoalRecord): Promise<void>;
  /** `latestEntry` is the last one that starts before `latestBefore`. */
  listGoalUsage(goalIds: string[], latestBefore: Date): Promise<GoalUsage[]>;
  /** Those of `goalIds` that have a practice, check-in or review comment by anyone but `member`. */
  listGoalIdsWithOthersRecords(
    member: Pick<Membership, "childId" | "userId">,
    goalIds: string[],
  ): Promise<string[]>;
  countGoals(childId: string): Promise<number>;
  findTombstone(id: string): Promise<GoalTombstoneRecord | undefined>;
  /** Call it in a transaction. It also deletes the goal's entries. */
  replaceWithTombstone(goal: GoalRecord): Promise<void>;
}

interface GoalUsageRow {
  goalId: string;
  hasEntries: boolean;
  sessionId: string | null;
  startedAt: Date;
  value: number;
}

function buildGoalUsageSql(goalIds: string[], latestBefore: Date): SQL {
  const latestOnlySql = sql`order by "startedAt" desc, "sessionId" desc limit 1`;
  return sql`
    select goal.id as "goalId", latest.*,
      exists(select from goal_entries where goal_id = goal.id) or exists(select from ${IMPORTED_ENTRIES}) as "hasEntries"
    from unnest(${sql.param(goalIds)}::uuid[]) as goal(id)
    left join lateral (
      (select session_id as "sessionId", started_at as "startedAt", value from ${LOGGED_ENTRIES}
        and started_at < ${latestBefore} ${latestOnlySql})
      union all
      (select id as "sessionId", started_at as "startedAt", value from ${IMPORTED_ENTRIES}
        and started_at < ${latestBefore} ${latestOnlySql})
      ${latestOnlySql}
    ) as latest on true`;
}

/** A ciphertext that 1.0.2 wrote lacks these fields. */
function addContentDefaults(goal: GoalRecord): GoalRecord {
  const { allowedHelp = "", steps = [] } = goal;
  return { ...goal, allowedHelp, steps };
}

export function createGoalModel(database: Database): GoalModel {
  const { orm } = database;
  const table = createEncryptedTable<GoalRecord>(database, goals);
  return {
    async findGoal(id) {
      const goal = await table.findRecord(eq(goals.id, id));
      return goal && addContentDefaults(goal);
    },
    async listGoals(childId) {
      const orderBy = [goals.createdAt, goals.id];
      return (await table.listRecords(eq(goals.childId, childId), { orderBy })).map(addContentDefaults);
    },
    listGoalAreas: batchConcurrentCalls(async (childIds: readonly string[]) => {
      const rows = await runPreparedQuery<GoalArea & { childId: string }>(
        database,
        sql`select id, child_id as "childId", area_key as "areaKey" from goals
          where child_id = any((select ${sql.param(childIds)}::uuid[])::uuid[])`,
      );
      return childIds.map((childId) => rows.filter((row) => row.childId === childId));
    }),
    async lockGoal(id) {
      const goal = await table.lockRecord(eq(goals.id, id), "update");
      return goal && addContentDefaults(goal);
    },
    insertGoal: table.insertRecord,
    saveGoal: table.saveRecord,
    countGoals: async (childId) => orm.$count(goals, eq(goals.childId, childId)),
    findTombstone: async (id) =>
      (await orm.select().from(goalTombstones).where(eq(goalTombstones.id, id)))[0],

    async replaceWithTombstone({ id, childId, areaKey }) {
      await orm.delete(goals).where(eq(goals.id, id));
      await orm.insert(goalTombstones).values({ id, childId, areaKey });
    },

    async listGoalIdsWithOthersRecords({ childId, userId }, goalIds) {
      const byOthersSql = sql`child_id = ${childId} and goal_id = goal.id and author_id is distinct from ${userId}`;
      const rows = await runPreparedQuery<{ id: string }>(
        database,
        sql`
          select goal.id from unnest(${sql.param(goalIds)}::uuid[]) as goal(id)
          where exists(select from practices where ${byOthersSql} and deleted_at is null)
            or exists(select from check_ins where ${byOthersSql} and deleted_at is null)
            or exists(select from review_comments where ${byOthersSql})`,
      );
      return rows.map(({ id }) => id);
    },

    async listGoalUsage(goalIds, latestBefore) {
      const rows = await runPreparedQuery<GoalUsageRow>(database, buildGoalUsageSql(goalIds, latestBefore));
      return rows.map(({ goalId, hasEntries, sessionId, startedAt, value }) => ({
        goalId,
        hasEntries,
        latestEntry: sessionId ? { sessionId, startedAt: startedAt.toISOString(), value } : null,
      }));
    },
  };
}
