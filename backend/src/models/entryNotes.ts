import { sql } from "drizzle-orm";
import { chunk } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import type { EncryptedRow } from "./recordCipher";
import { sessions, type GoalEntryRecord, type SessionContent } from "./tables/sessions";

export type EntryWithNote = Pick<GoalEntryRecord, "sessionId" | "startedAt" | "value"> & { note: string };

/** Bounds memory, since a note is decrypted with all the text of its session. */
const SESSIONS_PER_BATCH = 50;
const MAX_CACHE_BYTES = 10_000_000;
const ESTIMATED_KEY_BYTES = 200;

/** Changes with every edit of the session `s`. */
const REVISION_SQL = sql`s.revision_hashes[cardinality(s.revision_hashes)]`;

/** By goal id and session revision. */
const cachedNotes = new LRUCache<string, string>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: (note) => ESTIMATED_KEY_BYTES + 2 * note.length,
});

/** Decrypts a session only the first time that this process needs the goal's note from that revision of it. */
export async function listEntriesWithNotes(
  database: Database,
  goalId: string,
  before: Date,
): Promise<EntryWithNote[]> {
  const entries = await runPreparedQuery<Omit<EntryWithNote, "note"> & { revision: string }>(
    database,
    sql`select session_id as "sessionId", started_at as "startedAt", value,
        (select ${REVISION_SQL} from sessions s where s.id = session_id) as revision
      from goal_entries
      where goal_id = ${goalId} and not voided and not session_voided and started_at < ${before} and value > 0
      order by started_at, session_id`,
  );
  const notesBySessionId = new Map(
    entries.map(({ sessionId, revision }) => [sessionId, cachedNotes.get(`${goalId} ${revision}`)]),
  );
  const uncachedIds = [...notesBySessionId.keys()].filter((id) => notesBySessionId.get(id) === undefined);

  for (const ids of chunk(uncachedIds, SESSIONS_PER_BATCH)) {
    const rows = await runPreparedQuery<EncryptedRow & { revision: string }>(
      database,
      sql`select id, ciphertext, ${REVISION_SQL} as revision from sessions s where id = any(${sql.param(ids)})`,
    );
    for (const row of rows) {
      const { entryNotesByGoalId, unreadable } = database.cipher.decryptContent<SessionContent>(
        sessions,
        row,
      );
      const note = entryNotesByGoalId[goalId] ?? "";
      notesBySessionId.set(row.id, note);
      if (!unreadable) cachedNotes.set(`${goalId} ${row.revision}`, note);
    }
  }
  return entries.map(({ sessionId, startedAt, value }) => ({
    sessionId,
    startedAt,
    value,
    note: notesBySessionId.get(sessionId) ?? "",
  }));
}
