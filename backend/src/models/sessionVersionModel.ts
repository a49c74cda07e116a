import { sql } from "drizzle-orm";
import {
  buildBoundedPageSql,
  readBoundedPage,
  type BoundedPage,
  type BoundedRow,
  type PageBounds,
} from "./boundedPage";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import type { EncryptedRow } from "./recordCipher";
import { sessionVersions, type SessionVersionContent, type SessionVersionRecord } from "./tables/sessions";

export interface VersionPageRequest extends PageBounds {
  /** The last version number of the previous page. */
  before?: number;
}

/** `SessionSyncModel.updateSession` writes the versions. */
export interface SessionVersionModel {
  /** Newest first. */
  listVersions(sessionId: string, page: VersionPageRequest): Promise<BoundedPage<SessionVersionRecord>>;
  /** Deletes the versions of every session that is locked at `now`. */
  deleteLockedVersions(now: Date): Promise<void>;
}

const ORDER_SQL = sql`order by version_number desc`;

export function createSessionVersionModel(database: Database): SessionVersionModel {
  const { orm, cipher } = database;
  return {
    async listVersions(sessionId, page) {
      const candidatesSql = sql`
        select *, octet_length(ciphertext) as byte_count from session_versions
        where session_id = ${sessionId} ${sql`and version_number < ${page.before}`.if(page.before !== undefined)}
        ${ORDER_SQL} limit ${page.limit + 1}`;
      const rows = await runPreparedQuery<EncryptedRow & BoundedRow & { versionNumber: number }>(
        database,
        sql`select id, version_number as "versionNumber", ciphertext, "hasNext"
        from ${buildBoundedPageSql(candidatesSql, ORDER_SQL, page)} as page ${ORDER_SQL}`,
      );
      return readBoundedPage(rows, (row) => ({
        ...cipher.decryptContent<SessionVersionContent>(sessionVersions, row),
        id: row.id,
        sessionId,
        versionNumber: row.versionNumber,
      }));
    },

    async deleteLockedVersions(now) {
      // The subquery looks up each version's session, because nearly all sessions are locked and few have versions.
      await orm.execute(
        sql`delete from session_versions v where (select locked_at from sessions where id = v.session_id) <= ${now}`,
      );
    },
  };
}
