import { sql } from "drizzle-orm";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import { buildSelectedSessionsSql } from "./sessionSelection";

export interface ChildScope {
  childId: string;
  /** Empty means all areas. */
  areaScope: string[];
}

export interface LastSessionModel {
  /**
   * Maps each child id to the start of its latest session before `before` that is not voided. With an `areaScope`,
   * only sessions by `userId` or with an entry in those areas count. Children with no such session are left out.
   */
  findLastSessionTimes(userId: string, scopes: ChildScope[], before: Date): Promise<Map<string, Date>>;
}

export function createLastSessionModel(database: Database): LastSessionModel {
  return {
    async findLastSessionTimes(userId, scopes, before) {
      const childId = sql`scope."childId"`;
      const goalIds = sql`array(select id from goals where child_id = ${childId} and area_key = any(scope."areaScope"))`;
      const search = { to: before, skipsVoided: true, limit: 1 };
      const latestSql = buildSelectedSessionsSql({ childId }, search);
      const latestInScopeSql = buildSelectedSessionsSql({ childId, goalIds, exemptAuthorId: userId }, search);
      const rows = await runPreparedQuery<{ childId: string; startedAt: Date | null }>(
        database,
        sql`select ${childId}, case when scope."areaScope" = '{}'
          then (select started_at from ${latestSql} as latest)
          else (select started_at from ${latestInScopeSql} as latest) end as "startedAt"
        from json_to_recordset(${JSON.stringify(scopes)}) as scope("childId" uuid, "areaScope" text[])`,
      );
      return new Map(rows.flatMap((row) => (row.startedAt ? [[row.childId, row.startedAt]] : [])));
    },
  };
}
