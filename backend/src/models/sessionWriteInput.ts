import type { EntryScale, EntrySummary } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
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

function buildSentRow(cipher: RecordCipher, write: SessionWrite): object {
  const { id, whatHappened, nextSteps, entryNotesByGoalId } = write;
  const content: SessionContent = { whatHappened, nextSteps, entryNotesByGoalId };
  return {
    id,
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
    hasNextSteps: nextSteps !== "",
    ciphertextBase64: cipher.encryptContent(sessions, id, content).toString("base64"),
  };
}

/** Defines the relations `sent` and `entries`. */
export function buildWriteInputSql(cipher: RecordCipher, writes: readonly SessionWrite[]): SQL {
  const sentJson = JSON.stringify(writes.map((write) => buildSentRow(cipher, write)));
  const entriesJson = JSON.stringify(writes.flatMap((write) => write.entries));
  return sql`
  sent as (
    select *, decode("ciphertextBase64", 'base64') as ciphertext
    from json_to_recordset(${sentJson}) as (id uuid, "childId" uuid, "childFingerprint" text, "authorId" uuid,
      "orgId" uuid, "startedAt" timestamptz, "durationMin" smallint, "locationType" location_type,
      rating smallint, "hasNextSteps" boolean, "revisionHashes" text[], "lockedAt" timestamptz,
      "createdAt" timestamptz, "updatedAt" timestamptz, "groupId" uuid, "ciphertextBase64" text)
  ), entries as (
    select * from json_to_recordset(${entriesJson}) as (id uuid, "sessionId" uuid, "goalId" uuid, "areaKey" text,
      "measureType" measure_type, value float8, position smallint, voided boolean, trials jsonb,
      "allowsHelp" boolean, "stepCount" smallint, "stepResults" jsonb, "observedMinutes" smallint, "sampleSize" smallint)
  )`;
}
