import type { Database } from "./database";
import { buildAuthorScanSql } from "./sessionRows";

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

// Each subquery reads the end of one index, so the cost does not grow with the history.
const LAST_SESSION_TIMES_SQL = `
  select scope."childId", case when scope."areaScope" = '{}'
    then (select max(started_at) from sessions where child_id = scope."childId" and started_at < $3 and not voided)
    else greatest(
      (select started_at from sessions
        where child_id = scope."childId" and started_at < $3 and not voided ${buildAuthorScanSql("$1")} limit 1),
      (select max((select max(started_at) from goal_entries
          where goal_id = g.id and started_at < $3 and not session_voided))
        from goals g where g.child_id = scope."childId" and g.area_key = any(scope."areaScope")))
    end as "startedAt"
  from json_to_recordset($2) as scope("childId" uuid, "areaScope" text[])`;

export function createLastSessionModel({ client }: Database): LastSessionModel {
  return {
    async findLastSessionTimes(userId, scopes, before) {
      const { rows } = await client.query<{ childId: string; startedAt: Date | null }>({
        name: "findLastSessionTimes",
        text: LAST_SESSION_TIMES_SQL,
        values: [userId, JSON.stringify(scopes), before],
      });
      return new Map(rows.flatMap(({ childId, startedAt }) => (startedAt ? [[childId, startedAt]] : [])));
    },
  };
}
