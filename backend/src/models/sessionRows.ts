import {
  DEFAULT_LANGUAGE,
  getTranslator,
  type EntrySummary,
  type StepResult,
  type Trials,
} from "@inchstones/core";
import { sql } from "drizzle-orm";
import type { RecordCipher } from "./recordCipher";
import { sessions, type SessionContent, type SessionRecord } from "./tables/sessions";
import { readDisplayName } from "./userNames";

/** The name of an author whose account was purged. */
export const FORMER_MEMBER_NAME = getTranslator(DEFAULT_LANGUAGE)("labels.formerMember");

/** These stay ISO 8601 text, because converting them to Date and back is a tenth of the cost of a list. */
type InstantField = "startedAt" | "lockedAt" | "createdAt" | "updatedAt";

/** A session with its author's name and all of its entries, before any access rule is applied. */
export interface StoredSession
  extends
    Omit<SessionRecord, "revisionHashes" | "hasNextSteps" | "formerAuthorKey" | InstantField>,
    Record<InstantField, string> {
  authorName: string;
  editCount: number;
  entries: EntrySummary[];
  fileIds: string[];
}

export interface AuthorColumns {
  authorId: string | null;
  authorCiphertext: Buffer | null;
}

type EntryTuple = [
  id: string,
  goalId: string,
  value: number,
  trials: Trials | null,
  voided: boolean,
  stepResults: StepResult[] | null,
  observedMinutes: number | null,
];

export interface SessionRow
  extends AuthorColumns, Omit<StoredSession, keyof SessionContent | "authorName" | "entries"> {
  ciphertext: Buffer;
  entries: EntryTuple[];
}

export function formatInstantSql(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The select list of an AuthorColumns, for a relation named `s`. */
export const AUTHOR_COLUMNS = sql`
  s.author_id as "authorId", (select ciphertext from users where id = s.author_id) as "authorCiphertext"`;

const INSTANT_COLUMNS = sql.raw(`
  ${formatInstantSql("s.started_at")} as "startedAt", ${formatInstantSql("s.locked_at")} as "lockedAt",
  ${formatInstantSql("s.created_at")} as "createdAt", ${formatInstantSql("s.updated_at")} as "updatedAt"`);

/** The select list of a SessionRow, for a relation named `s`. */
export const SESSION_COLUMNS = sql`
  s.id, s.child_id as "childId", s.org_id as "orgId", s.ciphertext, cardinality(s.revision_hashes) - 1 as "editCount",
  s.group_id as "groupId",
  s.duration_min as "durationMin", s.location_type as "locationType", s.rating, s.voided, ${INSTANT_COLUMNS},
  to_json(array(
    select json_build_array(id, goal_id, value, trials, voided, step_results, observed_minutes) from goal_entries
    where session_id = s.id order by position
  )) as entries,
  array(select id from files where session_id = s.id and deleted_at is null order by position) as "fileIds",
  ${AUTHOR_COLUMNS}`;

export function readAuthorName(cipher: RecordCipher, { authorId, authorCiphertext }: AuthorColumns): string {
  if (!authorId || !authorCiphertext) return FORMER_MEMBER_NAME;
  return readDisplayName(cipher, authorId, authorCiphertext.toString("hex"));
}

export function readSessionRow(cipher: RecordCipher, row: SessionRow): StoredSession {
  const content = cipher.decryptContent<SessionContent>(sessions, row);
  return {
    id: row.id,
    childId: row.childId,
    authorId: row.authorId,
    authorName: readAuthorName(cipher, row),
    orgId: row.orgId,
    groupId: row.groupId,
    startedAt: row.startedAt,
    durationMin: row.durationMin,
    locationType: row.locationType,
    rating: row.rating,
    voided: row.voided,
    lockedAt: row.lockedAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    editCount: row.editCount,
    fileIds: row.fileIds,
    unreadable: content.unreadable,
    whatHappened: content.whatHappened,
    nextSteps: content.nextSteps,
    entryNotesByGoalId: content.entryNotesByGoalId,
    entries: row.entries.map(([id, goalId, value, trials, voided, stepResults, observedMinutes]) => ({
      id,
      sessionId: row.id,
      goalId,
      value,
      trials,
      stepResults: stepResults ?? undefined,
      observedMinutes: observedMinutes ?? undefined,
      voided,
    })),
  };
}
