import type { SessionAuthor } from "@inchstones/core";
import type { QueryConfig } from "pg";
import {
  buildBoundedPageSql,
  readBoundedPage,
  type BoundedPage,
  type BoundedRow,
  type PageBounds,
} from "./boundedPage";
import type { Database } from "./database";
import { createSessionAggregateModel, type SessionAggregateModel } from "./sessionAggregateModel";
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
import { createSessionVersionModel, type SessionVersionModel } from "./sessionVersionModel";
import type { SessionRecord } from "./tables/sessions";

export type VersionedSession = StoredSession & Pick<SessionRecord, "revisionHashes">;

export interface SessionPageRequest extends PageBounds {
  authorId?: string;
  /** The last session of the previous page. */
  before?: Pick<StoredSession, "startedAt" | "id">;
  /** Set if the caller will load the addenda, which then count toward `maxBytes`. */
  countsAddenda?: boolean;
}

export interface SessionModel extends SessionAggregateModel, SessionVersionModel {
  findSession(id: string): Promise<VersionedSession | undefined>;
  /** Newest first, voided sessions included. */
  listSessions(selection: SessionSelection, page: SessionPageRequest): Promise<BoundedPage<StoredSession>>;
  /** The authors of the selected sessions, except purged ones, in no particular order. */
  listAuthors(selection: SessionSelection): Promise<SessionAuthor[]>;
  /** Replaces `userId` with `formerAuthorKey` in all of that user's sessions and their entries. */
  anonymizeAuthor(userId: string, formerAuthorKey: string): Promise<void>;
}

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

const FIND_SESSION_SQL = `
  select ${SESSION_COLUMNS}, s.revision_hashes as "revisionHashes" from sessions s where s.id = $1`;

const DATE_SCAN_SQL = "order by started_at desc";
const PAGE_ORDER_SQL = "order by started_at desc, id desc";

const CANDIDATE_COLUMNS = `
  *, octet_length(ciphertext) + coalesce(
    (select sum(octet_length(ciphertext)) from addenda where $3 and session_id = sessions.id), 0
  ) as byte_count`;

function buildPageSql(candidatesSql: string): string {
  return `
    select ${SESSION_COLUMNS}, "hasNext"
    from ${buildBoundedPageSql(candidatesSql, PAGE_ORDER_SQL)} as s ${PAGE_ORDER_SQL}`;
}

function buildChildPageSql(scanSql: string): string {
  return buildPageSql(`
    select ${CANDIDATE_COLUMNS} from sessions
    where child_id = $4 and (started_at, id) < ($5, $6) ${scanSql}, id desc limit $1::int + 1`);
}

/** Merges one page from the index of each goal, so the cost does not depend on how rare the matches are. */
function buildGoalPageSql(scanSql: string): string {
  return buildPageSql(`
    with page as (
      select entry.* from unnest($7::uuid[]) as goal(id), lateral (
        select started_at, session_id from goal_entries
        where goal_id = goal.id and (started_at, session_id) < ($5, $6)
          ${scanSql}, session_id desc limit $1::int + 1
      ) as entry
      union (
        select started_at, id from sessions
        where child_id = $4 and (started_at, id) < ($5, $6)
          ${buildAuthorScanSql("$8")}, id desc limit $1::int + 1
      )
      order by started_at desc, session_id desc limit $1::int + 1
    )
    select ${CANDIDATE_COLUMNS} from sessions where id = any(array(select session_id from page))`);
}

const CHILD_PAGE_SQL = buildChildPageSql(DATE_SCAN_SQL);
const AUTHOR_PAGE_SQL = buildChildPageSql(buildAuthorScanSql("$7"));
const GOAL_PAGE_SQL = buildGoalPageSql(DATE_SCAN_SQL);
const AUTHOR_GOAL_PAGE_SQL = buildGoalPageSql(buildAuthorScanSql("$9"));

// Every author has a membership row, which outlasts their removal.
const LIST_AUTHORS_SQL = `
  select ${AUTHOR_COLUMNS} from (
    select user_id as author_id from memberships m
    where child_id = $1 and case when $2::uuid[] is null or user_id = $3
      then (select true from sessions where child_id = $1 ${buildAuthorScanSql("m.user_id")} limit 1)
      else (select bool_or((select true from goal_entries where goal_id = goal.id ${buildAuthorScanSql("m.user_id")} limit 1))
        from unnest($2) as goal(id))
      end
  ) as s`;

const ANONYMIZE_AUTHOR_SQL =
  "update sessions set author_id = null, former_author_key = $2 where author_id = $1";

/** Each combination of filters is its own statement, because each reads a different index. */
function buildPageQuery(
  { childId, goalIds, exemptAuthorId }: SessionSelection,
  { authorId, before, limit, maxBytes, countsAddenda = false }: SessionPageRequest,
): QueryConfig {
  const values = [
    limit,
    maxBytes,
    countsAddenda,
    childId,
    before?.startedAt ?? "infinity",
    before?.id ?? MAX_UUID,
  ];
  if (goalIds && authorId) {
    const matchingExemptId = exemptAuthorId === authorId ? authorId : null;
    return {
      name: "listAuthorGoalSessions",
      text: AUTHOR_GOAL_PAGE_SQL,
      values: [...values, goalIds, matchingExemptId, authorId],
    };
  }
  if (goalIds)
    return { name: "listGoalSessions", text: GOAL_PAGE_SQL, values: [...values, goalIds, exemptAuthorId] };
  if (authorId) return { name: "listAuthorSessions", text: AUTHOR_PAGE_SQL, values: [...values, authorId] };
  return { name: "listChildSessions", text: CHILD_PAGE_SQL, values };
}

export function createSessionModel(database: Database): SessionModel {
  const { client, cipher } = database;
  return {
    ...createSessionAggregateModel(database),
    ...createSessionVersionModel(database),

    async findSession(id) {
      const { rows } = await client.query<SessionRow & Pick<SessionRecord, "revisionHashes">>({
        name: "findSession",
        text: FIND_SESSION_SQL,
        values: [id],
      });
      const [row] = rows;
      const readSessionRow = createSessionRowReader(cipher);
      return row && { ...readSessionRow(row), revisionHashes: row.revisionHashes };
    },

    async listSessions(selection, page) {
      const { rows } = await client.query<SessionRow & BoundedRow>(buildPageQuery(selection, page));
      return readBoundedPage(rows, createSessionRowReader(cipher));
    },

    async listAuthors({ childId, goalIds, exemptAuthorId }) {
      const { rows } = await client.query<AuthorColumns & { authorId: string }>({
        name: "listSessionAuthors",
        text: LIST_AUTHORS_SQL,
        values: [childId, goalIds, exemptAuthorId],
      });
      const readAuthorName = createAuthorNameReader(cipher);
      return rows.map((row) => ({ id: row.authorId, displayName: readAuthorName(row) }));
    },

    async anonymizeAuthor(userId, formerAuthorKey) {
      await client.query(ANONYMIZE_AUTHOR_SQL, [userId, formerAuthorKey]);
    },
  };
}
