import type { EntrySummary, StepResult, Trials } from "@inchstones/core";
import { sql } from "drizzle-orm";
import type { RecordCipher } from "./recordCipher";
import {
  AUTHOR_COLUMNS,
  createAuthorNameReader,
  formatInstantSql,
  type AuthorColumns,
  type StoredSession,
} from "./sessionRows";
import { sessions, type SessionContent } from "./tables/sessions";

type PlainField = "id" | "authorId" | "startedAt" | "durationMin" | "locationType" | "voided";

/** The part of a StoredSession that a row of the list needs. */
export interface StoredCompactSession extends Pick<
  StoredSession,
  PlainField | "authorName" | "whatHappened" | "unreadable"
> {
  entries: Pick<EntrySummary, "goalId" | "value" | "trials" | "voided" | "stepResults">[];
}

export interface CompactSessionRow extends AuthorColumns, Pick<StoredSession, PlainField> {
  ciphertext: Buffer;
  entries: [
    goalId: string,
    value: number,
    trials: Trials | null,
    voided: boolean,
    stepResults: StepResult[] | null,
  ][];
}

/** The select list of a CompactSessionRow, for a relation named `s`. */
export const COMPACT_SESSION_COLUMNS = sql`
  s.id, ${sql.raw(formatInstantSql("s.started_at"))} as "startedAt", s.duration_min as "durationMin",
  s.location_type as "locationType", s.voided, s.ciphertext, ${AUTHOR_COLUMNS},
  to_json(array(
    select json_build_array(goal_id, value, trials, voided, step_results) from goal_entries
    where session_id = s.id order by position
  )) as entries`;

/** Returns a function that decrypts the rows of one result. */
export function createCompactRowReader(
  cipher: RecordCipher,
): (row: CompactSessionRow) => StoredCompactSession {
  const readAuthorName = createAuthorNameReader(cipher);
  return (row) => {
    const { whatHappened, unreadable } = cipher.decryptContent<SessionContent>(sessions, row);
    return {
      id: row.id,
      authorId: row.authorId,
      authorName: readAuthorName(row),
      startedAt: row.startedAt,
      durationMin: row.durationMin,
      locationType: row.locationType,
      voided: row.voided,
      whatHappened,
      unreadable,
      entries: row.entries.map(([goalId, value, trials, voided, stepResults]) => ({
        goalId,
        value,
        trials,
        voided,
        stepResults: stepResults ?? undefined,
      })),
    };
  };
}
