import { getEntryTrials, type CompactSession } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import { mapValues } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { BoundedPage } from "./boundedPage";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import { readSessionRow, SESSION_COLUMNS, type SessionRow, type StoredSession } from "./sessionRows";
import { readDisplayName } from "./userNames";

/** In UTF-16 code units. A row shows two lines, which hold fewer. */
const MAX_PREVIEW_LENGTH = 160;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

const MAX_CACHE_BYTES = 20_000_000;
const ESTIMATED_SESSION_BYTES = 700;
const ESTIMATED_ENTRY_BYTES = 130;

/** The part of a StoredSession that a row of the list needs, with only the start of `whatHappened`. */
export interface StoredCompactSession
  extends
    Pick<StoredSession, "whatHappened">,
    Omit<CompactSession, "whatHappened" | "authorName" | "entryCount"> {}

export interface CompactPage extends BoundedPage<StoredCompactSession> {
  /** Has no purged author. */
  authorNamesById: Record<string, string>;
}

interface PageRow {
  versions: [id: string, version: string][];
  authorCiphertextsHex: Record<string, string>;
  hasMore: boolean;
}

/**
 * Changes whenever the StoredCompactSession of the relation `s` does. An edit replaces the ciphertext's
 * authentication tag. A purged author leaves it as it is, and so does an addendum, which can void entries.
 */
const VERSION_SQL = sql.raw(`concat(
  encode(substr(s.ciphertext, length(s.ciphertext) - 15), 'base64'), s.author_id is null, s.voided,
  (select count(*) from addenda where session_id = s.id))`);

/** Decryption and the entries are most of a page's cost, and a new session leaves its other rows as they were. */
const sessionsByVersion = new LRUCache<string, StoredCompactSession>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: ({ entries }) => ESTIMATED_SESSION_BYTES + entries.length * ESTIMATED_ENTRY_BYTES,
});

function buildPreviewText(text: string): string {
  if (text.length <= MAX_PREVIEW_LENGTH) return text;
  // Unlike concatenation, `join` copies the slice, so the cache does not keep the whole text in memory.
  return [text.slice(0, MAX_PREVIEW_LENGTH).replace(TRAILING_HIGH_SURROGATE, ""), "..."].join("");
}

export function buildCompactSession(session: StoredSession): StoredCompactSession {
  return {
    id: session.id,
    authorId: session.authorId,
    startedAt: session.startedAt,
    durationMin: session.durationMin,
    locationType: session.locationType,
    voided: session.voided,
    unreadable: session.unreadable,
    whatHappened: buildPreviewText(session.whatHappened),
    entries: session.entries.map((entry) => ({
      goalId: entry.goalId,
      value: entry.value,
      trials: getEntryTrials(entry),
      voided: entry.voided,
    })),
  };
}

// One JSON value, which pg parses faster than rows and columns.
async function queryPage(database: Database, pageSql: SQL): Promise<PageRow> {
  const [row] = await runPreparedQuery<PageRow>(
    database,
    sql`with s as (select id, author_id, row_number, "hasNext", ${VERSION_SQL} as version from ${pageSql} as s)
    select coalesce(json_agg(array[id::text, version] order by row_number), '[]') as versions,
      (select coalesce(json_object_agg(id, encode(ciphertext, 'hex')), '{}') from users
        where id = any(array(select distinct author_id from s))) as "authorCiphertextsHex",
      coalesce(bool_and("hasNext"), false) as "hasMore"
    from s`,
  );
  return row!;
}

/** Reads the version again, because the session may have changed since its page was read. */
async function loadAndCacheSessions(database: Database, ids: string[]): Promise<StoredCompactSession[]> {
  if (ids.length === 0) return [];
  const rows = await runPreparedQuery<SessionRow & { version: string }>(
    database,
    sql`select ${SESSION_COLUMNS}, ${VERSION_SQL} as version from sessions s
      where s.id = any((select ${sql.param(ids)}::uuid[])::uuid[])`,
  );
  return rows.map((row) => {
    const session = buildCompactSession(readSessionRow(database.cipher, row));
    if (!session.unreadable) sessionsByVersion.set(row.version, session);
    return session;
  });
}

/** `pageSql` is a bounded page of sessions. */
export async function loadCompactPage(database: Database, pageSql: SQL): Promise<CompactPage> {
  const { versions, authorCiphertextsHex, hasMore } = await queryPage(database, pageSql);
  const cachedSessions = versions.map(([id, version]) => {
    const session = sessionsByVersion.get(version);
    // A ciphertext that was copied to another row has the same tag.
    return session?.id === id ? session : undefined;
  });
  const missingIds = versions.filter((_version, index) => !cachedSessions[index]).map(([id]) => id);
  const loadedSessions = await loadAndCacheSessions(database, missingIds);
  // A session was deleted meanwhile.
  if (loadedSessions.length < missingIds.length) return loadCompactPage(database, pageSql);

  return {
    items: versions.map(
      ([id], index) => cachedSessions[index] ?? loadedSessions.find((session) => session.id === id)!,
    ),
    hasMore,
    authorNamesById: mapValues(authorCiphertextsHex, (hex, authorId) =>
      readDisplayName(database.cipher, authorId, hex),
    ),
  };
}
