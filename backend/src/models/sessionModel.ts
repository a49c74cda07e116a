import type { SessionAuthor } from "@inchstones/core";
import type { QueryConfig } from "pg";
import type { Database } from "./database";
import { createSessionDigestModel, type SessionDigestModel } from "./sessionDigestModel";
import {
  createAuthorNameReader,
  createSessionRowReader,
  SESSION_COLUMNS,
  type AuthorColumns,
  type SessionRow,
  type SessionSelection,
  type StoredSession,
} from "./sessionRows";
import type { SessionRecord } from "./tables/sessions";

export type VersionedSession = StoredSession & Pick<SessionRecord, "revisionHashes">;

export interface SessionPageRequest {
  authorId?: string;
  /** The last session of the previous page. */
  before?: Pick<SessionRecord, "startedAt" | "id">;
  limit: number;
}

export interface SessionModel extends SessionDigestModel {
  findSession(id: string): Promise<VersionedSession | undefined>;
  /** Newest first, voided sessions included. */
  listSessions(selection: SessionSelection, page: SessionPageRequest): Promise<StoredSession[]>;
  /** The authors of the selected sessions, except purged ones, in no particular order. */
  listAuthors(selection: SessionSelection): Promise<SessionAuthor[]>;
}

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

const FIND_SESSION_SQL = `
  select ${SESSION_COLUMNS}, s.revision_hashes as "revisionHashes" from sessions s where s.id = $1`;

function buildChildPageSql(authorCondition: string): string {
  return `
    select ${SESSION_COLUMNS} from sessions s
    where s.child_id = $1 and (s.started_at, s.id) < ($2, $3) ${authorCondition}
    order by s.started_at desc, s.id desc limit $4`;
}

/** Merges one page from the index of each goal, so the cost does not depend on how rare the matches are. */
function buildGoalPageSql(authorCondition: string): string {
  return `
    select ${SESSION_COLUMNS} from (
      select entry.* from unnest($5::uuid[]) as goal(id), lateral (
        select started_at, session_id from goal_entries
        where goal_id = goal.id and (started_at, session_id) < ($2, $3) ${authorCondition}
        order by started_at desc, session_id desc limit $4
      ) as entry
      union (
        select started_at, id from sessions
        where child_id = $1 and author_id = $6 and (started_at, id) < ($2, $3) ${authorCondition}
        order by started_at desc, id desc limit $4
      )
      order by started_at desc, session_id desc limit $4
    ) as page join sessions s on s.id = page.session_id
    order by page.started_at desc, page.session_id desc`;
}

// Every author has a membership row, which outlasts their removal.
const LIST_AUTHORS_SQL = `
  select u.id as "authorId", u.ciphertext as "authorCiphertext"
  from memberships m join users u on u.id = m.user_id
  where m.child_id = $1 and case when $2::uuid[] is null or m.user_id = $3
    then (select max(started_at) from sessions where author_id = m.user_id and child_id = m.child_id)
    else (select max((select max(started_at) from goal_entries where author_id = m.user_id and goal_id = goal.id))
      from unnest($2) as goal(id))
    end is not null`;

/** Each combination of filters is its own statement, because each reads a different index. */
function buildPageQuery(
  { childId, goalIds, exemptAuthorId }: SessionSelection,
  { authorId, before, limit }: SessionPageRequest,
): QueryConfig {
  const values = [childId, before?.startedAt.toISOString() ?? "infinity", before?.id ?? MAX_UUID, limit];
  if (!goalIds) {
    return authorId
      ? {
          name: "listAuthorSessions",
          text: buildChildPageSql("and author_id = $5"),
          values: [...values, authorId],
        }
      : { name: "listChildSessions", text: buildChildPageSql(""), values };
  }
  const goalValues = [...values, goalIds, exemptAuthorId];
  return authorId
    ? {
        name: "listAuthorGoalSessions",
        text: buildGoalPageSql("and author_id = $7"),
        values: [...goalValues, authorId],
      }
    : { name: "listGoalSessions", text: buildGoalPageSql(""), values: goalValues };
}

export function createSessionModel(database: Database): SessionModel {
  const { client, cipher } = database;
  return {
    ...createSessionDigestModel(database),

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
      const { rows } = await client.query<SessionRow>(buildPageQuery(selection, page));
      return rows.map(createSessionRowReader(cipher));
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
  };
}
