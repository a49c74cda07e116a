import {
  buildBoundedPageSql,
  readBoundedPage,
  type BoundedPage,
  type BoundedRow,
  type PageBounds,
} from "./boundedPage";
import type { Database } from "./database";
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

const ORDER_SQL = "order by version_number desc";

const CANDIDATES_SQL = `
  select *, octet_length(ciphertext) as byte_count from session_versions
  where session_id = $3 and ($4::int is null or version_number < $4) ${ORDER_SQL} limit $1::int + 1`;

const LIST_VERSIONS_SQL = `
  select id, version_number as "versionNumber", ciphertext, "hasNext"
  from ${buildBoundedPageSql(CANDIDATES_SQL, ORDER_SQL)} as page ${ORDER_SQL}`;

// The subquery looks up each version's session, because nearly all sessions are locked and few have versions.
const DELETE_LOCKED_VERSIONS_SQL = `
  delete from session_versions v where (select locked_at from sessions where id = v.session_id) <= $1`;

export function createSessionVersionModel({ client, cipher }: Database): SessionVersionModel {
  return {
    async listVersions(sessionId, { limit, maxBytes, before }) {
      const { rows } = await client.query<EncryptedRow & BoundedRow & { versionNumber: number }>(
        LIST_VERSIONS_SQL,
        [limit, maxBytes, sessionId, before],
      );
      return readBoundedPage(rows, (row) => ({
        ...cipher.decryptContent<SessionVersionContent>(sessionVersions, row),
        id: row.id,
        sessionId,
        versionNumber: row.versionNumber,
      }));
    },

    async deleteLockedVersions(now) {
      await client.query(DELETE_LOCKED_VERSIONS_SQL, [now]);
    },
  };
}
