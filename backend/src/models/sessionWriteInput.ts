import type { EntryScale, EntrySummary } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import { sum } from "es-toolkit";
import type { RecordCipher } from "./recordCipher";
import type { VersionedSession } from "./sessionModel";
import type { GoalRecord } from "./tables/goals";
import { sessions, type GoalEntryRecord, type SessionContent } from "./tables/sessions";

/** An entry with the area and scale of its goal, as they were when it was validated. */
type EntryWrite = EntrySummary &
  EntryScale &
  Pick<GoalRecord, "areaKey"> &
  Pick<GoalEntryRecord, "position" | "sampleSize">;

export interface SessionWrite extends VersionedSession {
  entries: EntryWrite[];
  /** The `SyncChild.fingerprint` of the birth date that the start was validated against. */
  childFingerprint: string;
}

function encryptText(
  cipher: RecordCipher,
  { id, whatHappened, nextSteps, entryNotesByGoalId }: SessionWrite,
): Buffer {
  const content: SessionContent = { whatHappened, nextSteps, entryNotesByGoalId };
  return cipher.encryptContent(sessions, id, content);
}

function buildSentRow(write: SessionWrite, byteOffset: number, byteCount: number): object {
  return {
    id: write.id,
    childId: write.childId,
    childFingerprint: write.childFingerprint,
    authorId: write.authorId,
    orgId: write.orgId,
    groupId: write.groupId,
    startedAt: write.startedAt,
    durationMin: write.durationMin,
    locationType: write.locationType,
    rating: write.rating,
    revisionHashes: write.revisionHashes,
    lockedAt: write.lockedAt,
    createdAt: write.createdAt,
    updatedAt: write.updatedAt,
    hasNextSteps: write.nextSteps !== "",
    byteOffset,
    byteCount,
  };
}

/** Defines the relations `sent` and `entries`. The ciphertexts are one binary parameter, which needs no parsing. */
export function buildWriteInputSql(cipher: RecordCipher, writes: readonly SessionWrite[]): SQL {
  const ciphertexts = writes.map((write) => encryptText(cipher, write));
  const byteCounts = ciphertexts.map(({ length }) => length);
  const sentJson = JSON.stringify(
    writes.map((write, index) => buildSentRow(write, sum(byteCounts.slice(0, index)), byteCounts[index]!)),
  );
  const entriesJson = JSON.stringify(writes.flatMap((write) => write.entries));
  return sql`
  sent as (
    select *, substr(${Buffer.concat(ciphertexts)}::bytea, "byteOffset" + 1, "byteCount") as ciphertext
    from json_to_recordset(${sentJson}) as (id uuid, "childId" uuid, "childFingerprint" text, "authorId" uuid,
      "orgId" uuid, "startedAt" timestamptz, "durationMin" smallint, "locationType" location_type,
      rating smallint, "hasNextSteps" boolean, "revisionHashes" text[], "lockedAt" timestamptz,
      "createdAt" timestamptz, "updatedAt" timestamptz, "groupId" uuid, "byteOffset" int, "byteCount" int)
  ), entries as (
    select * from json_to_recordset(${entriesJson}) as (id uuid, "sessionId" uuid, "goalId" uuid, "areaKey" text,
      "measureType" measure_type, value float8, position smallint, voided boolean, trials jsonb,
      "allowsHelp" boolean, "stepCount" smallint, "stepResults" jsonb, "observedMinutes" smallint, "sampleSize" smallint)
  )`;
}
