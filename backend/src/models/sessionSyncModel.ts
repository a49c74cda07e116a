import type { EntryScale } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import { DatabaseError } from "pg";
import { batchConcurrentCalls } from "./batching";
import { buildCiphertextVersionSql } from "./ciphertextVersion";
import type { Database } from "./database";
import { isDatabaseUnavailable, isLockTimeout } from "./databaseErrors";
import { runPreparedQuery } from "./preparedQuery";
import type { EncryptedRow } from "./recordCipher";
import type { VersionedSession } from "./sessionModel";
import { buildWriteInputSql, type SessionWrite } from "./sessionWriteInput";
import { children, type ChildContent } from "./tables/children";
import type { GoalRecord } from "./tables/goals";
import { sessionVersions, type SessionTombstoneRecord, type SessionVersionRecord } from "./tables/sessions";

export type SyncGoal = Pick<GoalRecord, "id" | "areaKey"> & EntryScale;

/** What a session of one child is validated against. */
export interface SyncChild {
  goals: SyncGoal[];
  dob: string | null;
  /** Changes whenever `dob` does. SQL cannot compare the date itself, which is encrypted. */
  fingerprint: string;
}

export interface SyncState {
  child: SyncChild;
  /** These two describe the session id, whichever child it belongs to. */
  hasSession: boolean;
  tombstone: Pick<SessionTombstoneRecord, "childId" | "authorId"> | null;
}

/**
 * Each write is one atomic statement. It changes nothing and returns false if the session, the child's
 * fingerprint, or the child, area or scale of one of its goals, is not as the caller expects.
 */
export interface SessionSyncModel {
  /** Undefined if there is no such child. */
  readSyncState(childId: string, sessionId: string): Promise<SyncState | undefined>;
  /** Concurrent calls share one statement, but each succeeds or fails by itself. */
  insertSession(session: SessionWrite): Promise<boolean>;
  /** `session.revisionHashes` must be the stored hashes followed by one new hash. */
  updateSession(session: SessionWrite, replaced: SessionVersionRecord): Promise<boolean>;
  /** For an id that has no session. */
  insertTombstone(tombstone: SessionTombstoneRecord): Promise<boolean>;
  replaceWithTombstone(session: VersionedSession, deletedAt: Date): Promise<boolean>;
}

type SyncStateRow = Omit<SyncState, "child"> & Omit<SyncChild, "dob"> & { ciphertext: Buffer };

const FINGERPRINT_SQL = buildCiphertextVersionSql(children);

function buildSyncStateSql(childId: string, sessionId: string): SQL {
  return sql`
  select ciphertext, ${FINGERPRINT_SQL} as fingerprint,
    to_json(array(
      select json_build_object('id', id, 'areaKey', area_key, 'measureType', measure_type,
        'allowsHelp', allows_help, 'stepCount', step_count)
      from goals where child_id = ${childId}
    )) as goals,
    exists(select from sessions where id = ${sessionId}) as "hasSession",
    (select json_build_object('childId', child_id, 'authorId', author_id)
      from session_tombstones where id = ${sessionId}) as tombstone
  from children where id = ${childId}`;
}

/** Checks the child's fingerprint, and the child and area of each goal. The foreign key checks the goal's scale. */
const CHILD_CHECK_SQL = sql`
  (select ${FINGERPRINT_SQL} from children where id = sent."childId") = sent."childFingerprint"
  and not exists(select from entries e where e."sessionId" = sent.id and (
    select area_key <> e."areaKey" or child_id <> sent."childId" from goals where id = e."goalId"))`;

const INSERT_ENTRIES_SQL = sql`
  insert into goal_entries (id, session_id, goal_id, measure_type, value, position, voided, trials,
    allows_help, step_count, step_results, observed_minutes, sample_size,
    author_id, started_at, location_type, session_voided)
  select e.id, s.id, e."goalId", e."measureType", e.value, e.position, e.voided, e.trials,
    e."allowsHelp", e."stepCount", e."stepResults", e."observedMinutes", e."sampleSize",
    s.author_id, s.started_at, s.location_type, s.voided
  from written s join entries e on e."sessionId" = s.id`;

function buildInsertSql(inputSql: SQL): SQL {
  return sql`
  with ${inputSql}, written as (
    insert into sessions (id, child_id, author_id, org_id, started_at, duration_min, location_type, rating,
      has_next_steps, revision_hashes, locked_at, created_at, updated_at, group_id, ciphertext, voided)
    select id, "childId", "authorId", "orgId", "startedAt", "durationMin", "locationType", rating,
      "hasNextSteps", "revisionHashes", "lockedAt", "createdAt", "updatedAt", "groupId", ciphertext, false
    from sent where claim_session_id(id) and ${CHILD_CHECK_SQL}
    returning id, author_id, started_at, location_type, voided
  ), inserted_entries as (${INSERT_ENTRIES_SQL})
  select id from written`;
}

function buildUpdateSql(inputSql: SQL, replaced: EncryptedRow & { versionNumber: number }): SQL {
  return sql`
  with ${inputSql}, written as (
    update sessions set started_at = "startedAt", duration_min = "durationMin", location_type = "locationType",
      rating = sent.rating, has_next_steps = "hasNextSteps", revision_hashes = "revisionHashes",
      locked_at = "lockedAt", updated_at = "updatedAt", ciphertext = sent.ciphertext, org_id = "orgId",
      group_id = "groupId"
    from (select * from sent limit 1) as sent
    where sessions.id = sent.id and child_id = "childId"
      and cardinality(revision_hashes) = cardinality("revisionHashes") - 1 and ${CHILD_CHECK_SQL}
    returning sessions.id, author_id, started_at, location_type, voided
  ), replaced_version as (
    insert into session_versions (id, session_id, version_number, ciphertext)
    select ${replaced.id}, id, ${replaced.versionNumber}, ${replaced.ciphertext} from written
  ), deleted_entries as (
    delete from goal_entries
    where session_id = (select id from written) and goal_id not in (select "goalId" from entries)
  ), upserted_entries as (
    ${INSERT_ENTRIES_SQL}
    on conflict (session_id, goal_id) do update set id = excluded.id, value = excluded.value,
      position = excluded.position, trials = excluded.trials, started_at = excluded.started_at,
      location_type = excluded.location_type, step_results = excluded.step_results,
      observed_minutes = excluded.observed_minutes, sample_size = excluded.sample_size
  )
  select from written`;
}

export function createSessionSyncModel(database: Database): SessionSyncModel {
  const { cipher } = database;

  async function runWrite(query: SQL): Promise<boolean> {
    try {
      return (await runPreparedQuery(database, query)).length === 1;
    } catch (error) {
      if (error instanceof DatabaseError && error.constraint === "goal_entries_goal_fk") return false;
      throw error;
    }
  }

  function buildInsertQuery(writes: readonly SessionWrite[]): SQL {
    // Ids are locked in order, so that two statements with the same sessions cannot deadlock.
    const sortedWrites = writes.toSorted((a, b) => (a.id < b.id ? -1 : 1));
    return buildInsertSql(buildWriteInputSql(cipher, sortedWrites));
  }

  /** Resolves to null for each session that must be inserted alone. */
  async function insertSessions(writes: readonly SessionWrite[]): Promise<(boolean | null)[]> {
    const hasRepeatedId = new Set(writes.map((write) => write.id)).size < writes.length;
    if (writes.length === 1 || hasRepeatedId) return writes.map(() => null);
    try {
      const rows = await runPreparedQuery<{ id: string }>(database, buildInsertQuery(writes), {
        skipsLockRetry: true,
      });
      return writes.map((write) => rows.some((row) => row.id === write.id));
    } catch (error) {
      // PostgreSQL rolled the statement back, perhaps because of only one of the sessions.
      if (isLockTimeout(error) || (error instanceof DatabaseError && !isDatabaseUnavailable(error)))
        return writes.map(() => null);
      throw error;
    }
  }
  const insertInBatch = batchConcurrentCalls(insertSessions);

  return {
    async readSyncState(childId, sessionId) {
      const rows = await runPreparedQuery<SyncStateRow>(database, buildSyncStateSql(childId, sessionId));
      if (!rows[0]) return undefined;
      const { ciphertext, fingerprint, goals, hasSession, tombstone } = rows[0];
      const { dob } = cipher.decryptContent<ChildContent>(children, { id: childId, ciphertext });
      return { child: { goals, dob, fingerprint }, hasSession, tombstone };
    },

    // One family's locked row delays the others in its statement by a single lock timeout.
    insertSession: async (write) => (await insertInBatch(write)) ?? runWrite(buildInsertQuery([write])),

    updateSession(session, { id, sessionId, versionNumber, ...content }) {
      const ciphertext = cipher.encryptContent(sessionVersions, id, content);
      return runWrite(
        buildUpdateSql(buildWriteInputSql(cipher, [session]), { id, versionNumber, ciphertext }),
      );
    },

    insertTombstone: ({ id, childId, authorId, deletedAt }) =>
      runWrite(sql`
        insert into session_tombstones (id, child_id, author_id, deleted_at)
        select ${id}, ${childId}, ${authorId}, ${deletedAt} where claim_session_id(${id}) returning id`),

    replaceWithTombstone: ({ id, revisionHashes }, deletedAt) =>
      runWrite(sql`
        with deleted as (
          delete from sessions where id = ${id} and cardinality(revision_hashes) = ${revisionHashes.length}
          returning id, child_id, author_id
        )
        insert into session_tombstones (id, child_id, author_id, deleted_at)
        select id, child_id, author_id, ${deletedAt} from deleted returning id`),
  };
}
