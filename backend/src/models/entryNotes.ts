import { sql } from "drizzle-orm";
import { chunk } from "es-toolkit";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import type { EncryptedRow } from "./recordCipher";
import { sessions, type GoalEntryRecord, type SessionContent } from "./tables/sessions";

type NoteFields = { note: string; unreadable?: true };
export type EntryWithNote = Pick<GoalEntryRecord, "sessionId" | "startedAt" | "value"> & NoteFields;

export interface EntryNoteModel {
  /** The goal's logged entries above 0, except voided ones, oldest first. `from` is inclusive and `to` exclusive. */
  listEntriesWithNotes(goalId: string, range: { from?: Date; to: Date }): Promise<EntryWithNote[]>;
  /** Changes when a logged entry of the goal that starts before `before` is added or voided. */
  readEntryChecksum(goalId: string, before: Date): Promise<string>;
}

/** Bounds memory, since a note is decrypted with all the text of its session. */
const SESSIONS_PER_BATCH = 50;

export function createEntryNoteModel(database: Database): EntryNoteModel {
  async function loadNotes(goalId: string, sessionIds: string[]): Promise<Map<string, NoteFields>> {
    const notesBySessionId = new Map<string, NoteFields>();
    for (const ids of chunk(sessionIds, SESSIONS_PER_BATCH)) {
      const query = sql`select id, ciphertext from sessions where id = any(${sql.param(ids)})`;
      for (const row of await runPreparedQuery<EncryptedRow>(database, query)) {
        const { entryNotesByGoalId, unreadable } = database.cipher.decryptContent<SessionContent>(
          sessions,
          row,
        );
        notesBySessionId.set(row.id, { note: entryNotesByGoalId[goalId] ?? "", unreadable });
      }
    }
    return notesBySessionId;
  }

  return {
    async listEntriesWithNotes(goalId, { from, to }) {
      const entries = await runPreparedQuery<Omit<EntryWithNote, keyof NoteFields>>(
        database,
        sql`select session_id as "sessionId", started_at as "startedAt", value from goal_entries
          where goal_id = ${goalId} and started_at >= ${from ?? "-infinity"} and started_at < ${to}
            and not voided and not session_voided and value > 0
          order by started_at, session_id`,
      );
      const notesBySessionId = await loadNotes(
        goalId,
        entries.map(({ sessionId }) => sessionId),
      );
      return entries.map((entry) => ({ note: "", ...entry, ...notesBySessionId.get(entry.sessionId) }));
    },

    async readEntryChecksum(goalId, before) {
      const [row] = await runPreparedQuery<{ checksum: string }>(
        database,
        sql`select (count(*), sum(uuid_hash(session_id)) filter (where not voided and not session_voided))::text as checksum
          from goal_entries where goal_id = (select ${goalId}::uuid) and started_at < ${before}`,
      );
      return row!.checksum;
    },
  };
}
