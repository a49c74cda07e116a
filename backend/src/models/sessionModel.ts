import type { SessionAuthor } from "@inchstones/core";
import { eq, sql, type SQL } from "drizzle-orm";
import {
  buildBoundedPageSql,
  readBoundedPage,
  type BoundedPage,
  type BoundedRow,
  type PageBounds,
} from "./boundedPage";
import { loadCompactPage, type CompactPage } from "./compactSessionPage";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import { createSessionAggregateModel, type SessionAggregateModel } from "./sessionAggregateModel";
import {
  AUTHOR_COLUMNS,
  readAuthorName,
  readSessionRow,
  SESSION_COLUMNS,
  type AuthorColumns,
  type SessionRow,
  type StoredSession,
} from "./sessionRows";
import { buildSelectedSessionsSql, type SessionSelection } from "./sessionSelection";
import { createSessionVersionModel, type SessionVersionModel } from "./sessionVersionModel";
import { sessions, type SessionRecord } from "./tables/sessions";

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
  listCompactSessions(selection: SessionSelection, page: SessionPageRequest): Promise<CompactPage>;
  /** The authors of the selected sessions, except purged ones, in no particular order. */
  listAuthors(selection: SessionSelection): Promise<SessionAuthor[]>;
  /** Replaces `userId` with `formerAuthorKey` in all of that user's sessions and their entries. */
  anonymizeAuthor(userId: string, formerAuthorKey: string): Promise<void>;
}

const PAGE_ORDER_SQL = sql`order by started_at desc, id desc`;

function buildPageSql(selection: SessionSelection, page: SessionPageRequest): SQL {
  const { authorId, before, limit, countsAddenda } = page;
  const search = { authorId, to: before?.startedAt, beforeId: before?.id, limit: limit + 1 };
  const addendumBytesSql = sql`+ (select coalesce(sum(octet_length(ciphertext)), 0) from addenda where session_id = sessions.id)`;
  const candidatesSql = sql`
    select *, octet_length(ciphertext) ${addendumBytesSql.if(countsAddenda)} as byte_count from sessions
    where id = any(array(select id from ${buildSelectedSessionsSql(selection, search)} as selected))`;
  return buildBoundedPageSql(candidatesSql, PAGE_ORDER_SQL, page);
}

export function createSessionModel(database: Database): SessionModel {
  const { orm, cipher } = database;
  return {
    ...createSessionAggregateModel(database),
    ...createSessionVersionModel(database),

    async findSession(id) {
      const [row] = await runPreparedQuery<SessionRow & Pick<SessionRecord, "revisionHashes">>(
        database,
        sql`select ${SESSION_COLUMNS}, s.revision_hashes as "revisionHashes" from sessions s where s.id = ${id}`,
      );
      return row && { ...readSessionRow(cipher, row), revisionHashes: row.revisionHashes };
    },

    async listSessions(selection, page) {
      const query = sql`select ${SESSION_COLUMNS}, "hasNext" from ${buildPageSql(selection, page)} as s ${PAGE_ORDER_SQL}`;
      const rows = await runPreparedQuery<SessionRow & BoundedRow>(database, query);
      return readBoundedPage(rows, (row) => readSessionRow(cipher, row));
    },

    listCompactSessions: (selection, page) => loadCompactPage(database, buildPageSql(selection, page)),

    async listAuthors(selection) {
      const latestSessionSql = buildSelectedSessionsSql(selection, { authorId: sql`m.user_id`, limit: 1 });
      // Every author has a membership row, which outlasts their removal.
      const rows = await runPreparedQuery<AuthorColumns & { authorId: string }>(
        database,
        sql`select ${AUTHOR_COLUMNS} from (
          select m.user_id as author_id from memberships m, lateral ${latestSessionSql} as latest
          where m.child_id = ${selection.childId}
        ) as s`,
      );
      return rows.map((row) => ({ id: row.authorId, displayName: readAuthorName(cipher, row) }));
    },

    async anonymizeAuthor(userId, formerAuthorKey) {
      await orm
        .update(sessions)
        .set({ authorId: null, formerAuthorKey })
        .where(eq(sessions.authorId, userId));
    },
  };
}
