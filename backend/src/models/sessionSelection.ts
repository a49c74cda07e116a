// The SQL form of `getSessionVisibility` in core. Every query over a member's sessions is built from it.
import { sql, type SQL } from "drizzle-orm";

/** Selects among a child's sessions. */
export interface SessionSelection {
  childId: string;
  /** If set, only sessions with an entry for one of these goals, which must be the child's. */
  goalIds?: string[];
  /** An author whose sessions are selected whatever `goalIds` is. */
  exemptAuthorId?: string;
}

/** A selection whose values may come from an outer query. */
type SqlSelection = { [Field in keyof SessionSelection]: SessionSelection[Field] | SQL };

interface SessionSearch {
  authorId?: string | SQL;
  /** Inclusive. */
  from?: Date;
  /** Exclusive. `beforeId` breaks a tie, for a cursor. */
  to?: Date | string;
  beforeId?: string;
  skipsVoided?: boolean;
  limit?: number;
}

const NIL_UUID = "00000000-0000-0000-0000-000000000000";

/** Entries hold copies of their session's columns, two of them under other names. */
const SESSION_TABLE = { id: sql`id`, voided: sql`voided` };
const ENTRY_TABLE = { id: sql`session_id`, voided: sql`session_voided` };

/** With a plain parameter, PostgreSQL plans the statement again for each request. */
function buildLimitSql(limit: number | undefined): SQL {
  return sql`limit (select ${limit ?? null}::int)`;
}

/** The last conditions, the order and the limit of one index scan. */
function buildScanSql({ id, voided }: typeof SESSION_TABLE, search: SessionSearch): SQL {
  const { authorId, from = "-infinity", to = "infinity", beforeId = NIL_UUID, skipsVoided, limit } = search;
  // With a plain `=`, PostgreSQL may filter the whole history in date order. It does not treat `= any` as a
  // constant, so only an index that starts with the author can give this order.
  const authorOrderSql = authorId
    ? sql`and author_id = any(array[${authorId}::uuid]) order by author_id desc,`
    : sql`order by`;
  return sql`and started_at >= ${from} and (started_at, ${id}) < (${to}, ${beforeId})
    ${sql`and not ${voided}`.if(skipsVoided)} ${authorOrderSql} started_at desc, ${id} desc ${buildLimitSql(limit)}`;
}

function buildGoalIdsSql(goalIds: string[] | SQL): SQL {
  return Array.isArray(goalIds) ? sql`${sql.param(goalIds)}::uuid[]` : goalIds;
}

/**
 * A subquery of the `started_at` and `id` of the selected sessions that match `search`, newest first.
 * It merges one index scan per goal, so its cost does not depend on how rare the matches are.
 */
export function buildSelectedSessionsSql(
  { childId, goalIds, exemptAuthorId }: SqlSelection,
  search: SessionSearch,
): SQL {
  // The subquery hides the id from the planner, which scans the table for a child with a large share of its rows.
  const childSessionsSql = sql`select started_at, id from sessions where child_id = (select ${childId}::uuid)`;
  if (!goalIds) return sql`(${childSessionsSql} ${buildScanSql(SESSION_TABLE, search)})`;

  const exemptSessionsSql = sql`union (
    ${childSessionsSql} and ${search.authorId ?? exemptAuthorId}::uuid = ${exemptAuthorId}::uuid
    ${buildScanSql(SESSION_TABLE, { ...search, authorId: exemptAuthorId })})`;
  return sql`(
    select entry.* from unnest(${buildGoalIdsSql(goalIds)}) as goal(id), lateral (
      select started_at, session_id as id from goal_entries where goal_id = goal.id ${buildScanSql(ENTRY_TABLE, search)}
    ) as entry
    ${exemptSessionsSql.if(exemptAuthorId)}
    order by started_at desc, id desc ${buildLimitSql(search.limit)})`;
}

/** The condition that the text of the session in the relation `s` is shared with the selection's reader. */
export function buildTextSharedSql({ goalIds, exemptAuthorId }: SessionSelection): SQL {
  if (!goalIds) return sql`true`;
  return sql`(s.author_id = ${exemptAuthorId ?? null}
    or (select bool_and(goal_id = any(${buildGoalIdsSql(goalIds)})) from goal_entries where session_id = s.id))`;
}
