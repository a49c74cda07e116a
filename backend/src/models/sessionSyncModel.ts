import type { EntrySummary } from "@inchstones/core";
import { DatabaseError, type QueryConfig } from "pg";
import type { Database } from "./database";
import type { VersionedSession } from "./sessionModel";
import type { GoalRecord } from "./tables/goals";
import { sessions, type SessionContent, type SessionTombstoneRecord } from "./tables/sessions";

export type SyncGoal = Pick<GoalRecord, "id" | "areaKey" | "measureType">;

export interface SyncState {
  /** Every goal of the child. */
  goals: SyncGoal[];
  /** These two describe the session id, whichever child it belongs to. */
  hasSession: boolean;
  tombstone: Pick<SessionTombstoneRecord, "childId" | "authorId"> | null;
}

/** An entry with the area and measure type of its goal, as they were when it was validated. */
export type EntryWrite = EntrySummary & Omit<SyncGoal, "id">;

export interface SessionWrite extends VersionedSession {
  entries: EntryWrite[];
}

/**
 * Each write is one atomic statement. It changes nothing and returns false if the session, or the child, area
 * or measure type of one of its goals, is not as the caller expects.
 */
export interface SessionSyncModel {
  readSyncState(childId: string, sessionId: string): Promise<SyncState>;
  insertSession(session: SessionWrite): Promise<boolean>;
  /** `session.revisionHashes` must be the stored hashes followed by one new hash. */
  updateSession(session: SessionWrite): Promise<boolean>;
  /** For an id that has no session. */
  insertTombstone(tombstone: SessionTombstoneRecord): Promise<boolean>;
  replaceWithTombstone(session: VersionedSession, deletedAt: Date): Promise<boolean>;
}

const SYNC_STATE_SQL = `
  select
    to_json(array(
      select json_build_object('id', id, 'areaKey', area_key, 'measureType', measure_type)
      from goals where child_id = $1
    )) as goals,
    exists(select from sessions where id = $2) as "hasSession",
    (select json_build_object('childId', child_id, 'authorId', author_id)
      from session_tombstones where id = $2) as tombstone`;

const ENTRIES_SQL = `
  select * from rows from (json_to_recordset($11) as (
    id uuid, "goalId" uuid, "areaKey" text, "measureType" measure_type, value float8, voided boolean, trials jsonb
  )) with ordinality`;

/** Checks the child and the area of each entry's goal. The foreign key checks the measure type. */
function buildGoalCheckSql(childIdSql: string): string {
  return `
    not exists(select from entries e where (
      select area_key <> e."areaKey" or child_id <> ${childIdSql} from goals where id = e."goalId"))`;
}

const INSERT_ENTRIES_SQL = `
  insert into goal_entries (id, session_id, goal_id, measure_type, value, position, voided, trials,
    author_id, started_at, location_type, session_voided)
  select e.id, s.id, e."goalId", e."measureType", e.value, e.ordinality, e.voided, e.trials,
    s.author_id, s.started_at, s.location_type, s.voided
  from written s, entries e`;

const INSERT_SESSION_SQL = `
  with entries as (${ENTRIES_SQL}), written as (
    insert into sessions (id, started_at, duration_min, location_type, rating, has_next_steps, revision_hashes,
      locked_at, updated_at, ciphertext, child_id, author_id, org_id, created_at, voided)
    select $1::uuid, $2, $3, $4, $5, $6, $7, $8, $9, $10, $12, $13, $14, $15, false
    where claim_session_id($1) and ${buildGoalCheckSql("$12")}
    returning id, author_id, started_at, location_type, voided
  ), inserted_entries as (${INSERT_ENTRIES_SQL})
  select from written`;

const UPDATE_SESSION_SQL = `
  with entries as (${ENTRIES_SQL}), written as (
    update sessions set started_at = $2, duration_min = $3, location_type = $4, rating = $5,
      has_next_steps = $6, revision_hashes = $7, locked_at = $8, updated_at = $9, ciphertext = $10
    where id = $1 and cardinality(revision_hashes) = cardinality($7::text[]) - 1
      and ${buildGoalCheckSql("sessions.child_id")}
    returning id, author_id, started_at, location_type, voided
  ), deleted_entries as (
    delete from goal_entries
    where session_id = (select id from written) and goal_id not in (select "goalId" from entries)
  ), upserted_entries as (
    ${INSERT_ENTRIES_SQL}
    on conflict (session_id, goal_id) do update set id = excluded.id, value = excluded.value,
      position = excluded.position, trials = excluded.trials, started_at = excluded.started_at,
      location_type = excluded.location_type
  )
  select from written`;

const INSERT_TOMBSTONE_SQL = `
  insert into session_tombstones (id, child_id, author_id, deleted_at)
  select $1::uuid, $2, $3, $4 where claim_session_id($1)`;

const REPLACE_WITH_TOMBSTONE_SQL = `
  with deleted as (
    delete from sessions where id = $1 and cardinality(revision_hashes) = $2 returning id, child_id, author_id
  )
  insert into session_tombstones (id, child_id, author_id, deleted_at)
  select id, child_id, author_id, $3 from deleted`;

export function createSessionSyncModel({ client, cipher }: Database): SessionSyncModel {
  async function runWrite(query: QueryConfig): Promise<boolean> {
    try {
      return (await client.query(query)).rowCount === 1;
    } catch (error) {
      if (error instanceof DatabaseError && error.constraint === "goal_entries_goal_fk") return false;
      throw error;
    }
  }

  /** Parameters $1 to $11 of the insert and the update. */
  function buildSessionValues(session: SessionWrite): unknown[] {
    const { whatHappened, nextSteps, entryNotesByGoalId } = session;
    const content: SessionContent = { whatHappened, nextSteps, entryNotesByGoalId };
    return [
      session.id,
      session.startedAt,
      session.durationMin,
      session.locationType,
      session.rating,
      nextSteps !== "",
      session.revisionHashes,
      session.lockedAt,
      session.updatedAt,
      cipher.encryptContent(sessions, session.id, content),
      JSON.stringify(session.entries),
    ];
  }

  return {
    async readSyncState(childId, sessionId) {
      const { rows } = await client.query({
        name: "readSyncState",
        text: SYNC_STATE_SQL,
        values: [childId, sessionId],
      });
      return rows[0] as SyncState;
    },

    insertSession: (session) =>
      runWrite({
        name: "insertSession",
        text: INSERT_SESSION_SQL,
        values: [
          ...buildSessionValues(session),
          session.childId,
          session.authorId,
          session.orgId,
          session.createdAt,
        ],
      }),

    updateSession: (session) =>
      runWrite({
        name: "updateSession",
        text: UPDATE_SESSION_SQL,
        values: buildSessionValues(session),
      }),

    insertTombstone: ({ id, childId, authorId, deletedAt }) =>
      runWrite({ text: INSERT_TOMBSTONE_SQL, values: [id, childId, authorId, deletedAt] }),

    replaceWithTombstone: ({ id, revisionHashes }, deletedAt) =>
      runWrite({ text: REPLACE_WITH_TOMBSTONE_SQL, values: [id, revisionHashes.length, deletedAt] }),
  };
}
