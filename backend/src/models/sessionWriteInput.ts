import type { EntrySummary } from "@inchstones/core";
import type { RecordCipher } from "./recordCipher";
import type { VersionedSession } from "./sessionModel";
import type { GoalRecord } from "./tables/goals";
import { sessions, type GoalEntryRecord, type SessionContent } from "./tables/sessions";

/** An entry with the area and measure type of its goal, as they were when it was validated. */
type EntryWrite = EntrySummary &
  Pick<GoalRecord, "areaKey" | "measureType"> &
  Pick<GoalEntryRecord, "position">;

export interface SessionWrite extends VersionedSession {
  entries: EntryWrite[];
}

/** Defines the relations `sent` and `entries` from the parameters that `buildWriteValues` returns. */
export const WRITE_INPUT_SQL = `
  sent as (
    select *, substr($3::bytea, "ciphertextOffset" + 1, "ciphertextLength") as ciphertext
    from json_to_recordset($1) as (id uuid, "childId" uuid, "authorId" uuid, "orgId" uuid,
      "startedAt" timestamptz, "durationMin" smallint, "locationType" location_type, rating smallint,
      "hasNextSteps" boolean, "revisionHashes" text[], "lockedAt" timestamptz, "createdAt" timestamptz,
      "updatedAt" timestamptz, "ciphertextOffset" int, "ciphertextLength" int)
  ), entries as (
    select * from json_to_recordset($2) as (id uuid, "sessionId" uuid, "goalId" uuid, "areaKey" text,
      "measureType" measure_type, value float8, position smallint, voided boolean, trials jsonb)
  )`;

function encryptSession(cipher: RecordCipher, session: SessionWrite): Buffer {
  const { id, whatHappened, nextSteps, entryNotesByGoalId } = session;
  const content: SessionContent = { whatHappened, nextSteps, entryNotesByGoalId };
  return cipher.encryptContent(sessions, id, content);
}

function buildSentRow(session: SessionWrite, ciphertextOffset: number, ciphertextLength: number): object {
  return {
    id: session.id,
    childId: session.childId,
    authorId: session.authorId,
    orgId: session.orgId,
    startedAt: session.startedAt,
    durationMin: session.durationMin,
    locationType: session.locationType,
    rating: session.rating,
    hasNextSteps: session.nextSteps !== "",
    revisionHashes: session.revisionHashes,
    lockedAt: session.lockedAt,
    createdAt: session.createdAt,
    updatedAt: session.updatedAt,
    ciphertextOffset,
    ciphertextLength,
  };
}

/** The ciphertexts are concatenated, because pg sends a Buffer as binary but an array of Buffers as hex text. */
export function buildWriteValues(
  cipher: RecordCipher,
  writes: readonly SessionWrite[],
): [string, string, Buffer] {
  const sentRows: object[] = [];
  const ciphertexts: Buffer[] = [];
  let ciphertextOffset = 0;
  for (const write of writes) {
    const ciphertext = encryptSession(cipher, write);
    sentRows.push(buildSentRow(write, ciphertextOffset, ciphertext.length));
    ciphertexts.push(ciphertext);
    ciphertextOffset += ciphertext.length;
  }
  const entries = writes.flatMap((write) => write.entries);
  return [JSON.stringify(sentRows), JSON.stringify(entries), Buffer.concat(ciphertexts)];
}
