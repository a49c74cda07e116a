import type { LocationType } from "@inchstones/core";
import type { Database } from "./database";
import {
  AUTHOR_COLUMNS,
  buildAuthorScanSql,
  createAuthorNameReader,
  createSessionRowReader,
  SESSION_COLUMNS,
  type AuthorColumns,
  type SessionRow,
  type SessionSelection,
  type StoredSession,
} from "./sessionRows";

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

// The subquery hides the id from the planner, which scans the table for a child with a large share of its rows.
const SUM_SESSION_TIME_SQL = `
  select ${AUTHOR_COLUMNS}, s.location_type as "locationType",
    coalesce(s.author_id::text, s.former_author_key::text, '') as "authorKey",
    count(*)::int as "sessionCount", sum(s.duration_min)::int as minutes
  from sessions s
  where s.child_id = (select $1::uuid) and s.started_at >= $4 and s.started_at < $5 and not s.voided
    and ($2::uuid[] is null or s.author_id = $3
      or (select bool_or(goal_id = any($2)) from goal_entries where session_id = s.id))
  group by s.author_id, s.former_author_key, s.location_type`;

const HAS_SELECTED_NEXT_STEPS_SQL = `
  has_next_steps and not voided and ($2::uuid[] is null or author_id = $3
    or (select bool_and(goal_id = any($2)) from goal_entries where session_id = candidate.id))`;

// A purged author has no membership row, so the second branch finds them by their key.
const LATEST_WITH_NEXT_STEPS_SQL = `
  select ${SESSION_COLUMNS} from (
    select latest.* from memberships m, lateral (
      select * from (
        select * from sessions
        where child_id = $1 and started_at >= $4 and started_at < $5
          ${buildAuthorScanSql("m.user_id")}, id desc limit $7
      ) as candidate
      where ${HAS_SELECTED_NEXT_STEPS_SQL}
      order by author_id desc, started_at desc, id desc limit 1
    ) as latest
    where m.child_id = $1 and ($6::uuid[] is null or m.user_id = any($6))
    union all (
      select distinct on (former_author_key) * from sessions candidate
      where $6 is null and author_id is null and child_id = $1 and started_at >= $4 and started_at < $5
        and ${HAS_SELECTED_NEXT_STEPS_SQL}
      order by former_author_key, started_at desc, id desc
    )
  ) as s
  order by s.started_at desc, s.id desc`;

const LATEST_BY_AUTHOR_SQL = `
  select ${SESSION_COLUMNS} from sessions s
  where child_id = $1 and not voided ${buildAuthorScanSql("$2")}, id desc limit 1`;

/** Parameters $1 to $5 of the two queries over a period. */
function buildPeriodValues(selection: SessionSelection, { from, to }: SessionPeriod): unknown[] {
  return [
    selection.childId,
    selection.goalIds,
    selection.exemptAuthorId,
    from ?? "-infinity",
    to ?? "infinity",
  ];
}

export function createSessionAggregateModel({ client, cipher }: Database): SessionAggregateModel {
  return {
    async sumSessionTime(selection, period) {
      const { rows } = await client.query<AuthorColumns & Omit<SessionTimeTotal, "authorName">>({
        name: "sumSessionTime",
        text: SUM_SESSION_TIME_SQL,
        values: buildPeriodValues(selection, period),
      });
      const readAuthorName = createAuthorNameReader(cipher);
      return rows.map((row) => ({
        authorId: row.authorId,
        authorKey: row.authorKey,
        authorName: readAuthorName(row),
        locationType: row.locationType,
        sessionCount: row.sessionCount,
        minutes: row.minutes,
      }));
    },

    async listLatestWithNextSteps(selection, search) {
      const { rows } = await client.query<SessionRow>({
        name: "listLatestWithNextSteps",
        text: LATEST_WITH_NEXT_STEPS_SQL,
        values: [...buildPeriodValues(selection, search), search.authorIds, search.searchLimit],
      });
      return rows.map(createSessionRowReader(cipher));
    },

    async findLatestByAuthor(childId, authorId) {
      const { rows } = await client.query<SessionRow>({
        name: "findLatestByAuthor",
        text: LATEST_BY_AUTHOR_SQL,
        values: [childId, authorId],
      });
      return rows.map(createSessionRowReader(cipher))[0];
    },
  };
}
