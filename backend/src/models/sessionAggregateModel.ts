import type { LocationType } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import { omit } from "es-toolkit";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import {
  AUTHOR_COLUMNS,
  readAuthorName,
  readSessionRow,
  SESSION_COLUMNS,
  type AuthorColumns,
  type SessionRow,
  type StoredSession,
} from "./sessionRows";
import { buildSelectedSessionsSql, buildTextSharedSql, type SessionSelection } from "./sessionSelection";

/** Limits `startedAt`: `from` is inclusive and `to` is exclusive. */
export interface SessionPeriod {
  from?: Date;
  to?: Date;
}

export interface SessionTimeTotal {
  authorId: string | null;
  /** The author's id, or the key that replaced it at their purge. Empty if they were purged without one. */
  authorKey: string;
  authorName: string;
  locationType: LocationType;
  sessionCount: number;
  minutes: number;
}

export interface NextStepsSearch extends SessionPeriod {
  /** Absent means every author, purged ones included. */
  authorIds?: string[];
  /** If set, only this many of each author's latest sessions are searched. */
  searchLimit?: number;
}

/** Every query here skips voided sessions. */
export interface SessionAggregateModel {
  /** One total for each author and location, in no particular order. */
  sumSessionTime(selection: SessionSelection, period: SessionPeriod): Promise<SessionTimeTotal[]>;
  /**
   * Each author's latest selected session that has next steps, newest first. A session with an entry outside
   * `selection.goalIds` is skipped unless it is by `selection.exemptAuthorId`.
   */
  listLatestWithNextSteps(selection: SessionSelection, search: NextStepsSearch): Promise<StoredSession[]>;
  findLatestByAuthor(childId: string, authorId: string): Promise<StoredSession | undefined>;
}

function buildLatestNextStepsSql(selection: SessionSelection, search: NextStepsSearch): SQL {
  const { childId } = selection;
  const { from, to, authorIds, searchLimit } = search;
  const recentSessionsSql = buildSelectedSessionsSql(
    { childId },
    { authorId: sql`m.user_id`, from, to, limit: searchLimit },
  );
  const hasSharedNextStepsSql = sql`has_next_steps and not voided and ${buildTextSharedSql(selection)}`;
  // A purged author has no membership row, and is found by their key.
  const purgedAuthorsSql = sql`union all (
    select distinct on (former_author_key) * from sessions s
    where author_id is null and child_id = ${childId} and ${hasSharedNextStepsSql}
      and started_at >= ${from ?? "-infinity"} and started_at < ${to ?? "infinity"}
    order by former_author_key, started_at desc, id desc)`;
  return sql`
    select ${SESSION_COLUMNS} from (
      select latest.* from memberships m, lateral (
        select * from sessions s
        where id = any(array(select id from ${recentSessionsSql} as recent)) and ${hasSharedNextStepsSql}
        order by started_at desc, id desc limit 1
      ) as latest
      where m.child_id = ${childId} ${authorIds ? sql`and m.user_id = any(${sql.param(authorIds)})` : purgedAuthorsSql}
    ) as s
    order by s.started_at desc, s.id desc`;
}

export function createSessionAggregateModel(database: Database): SessionAggregateModel {
  async function querySessions(query: SQL): Promise<StoredSession[]> {
    return (await runPreparedQuery<SessionRow>(database, query)).map((row) =>
      readSessionRow(database.cipher, row),
    );
  }

  return {
    async sumSessionTime(selection, period) {
      const selectedSql = buildSelectedSessionsSql(selection, { ...period, skipsVoided: true });
      const rows = await runPreparedQuery<AuthorColumns & Omit<SessionTimeTotal, "authorName">>(
        database,
        sql`select ${AUTHOR_COLUMNS}, s.location_type as "locationType",
          coalesce(s.author_id::text, s.former_author_key::text, '') as "authorKey",
          count(*)::int as "sessionCount", sum(s.duration_min)::int as minutes
        from sessions s where s.id = any(array(select id from ${selectedSql} as selected))
        group by s.author_id, s.former_author_key, s.location_type`,
      );
      return rows.map((row) => ({
        ...omit(row, ["authorCiphertext"]),
        authorName: readAuthorName(database.cipher, row),
      }));
    },

    listLatestWithNextSteps: (selection, search) => querySessions(buildLatestNextStepsSql(selection, search)),

    async findLatestByAuthor(childId, authorId) {
      const latestSql = buildSelectedSessionsSql({ childId }, { authorId, skipsVoided: true, limit: 1 });
      const [session] = await querySessions(
        sql`select ${SESSION_COLUMNS} from sessions s where id = (select id from ${latestSql} as latest)`,
      );
      return session;
    },
  };
}
