import type { AuthorLookup, MeasuredGoal, StoredEntries } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import { difference } from "es-toolkit";
import type { Database } from "./database";
import { createEntryNoteModel, type EntryNoteModel } from "./entryNotes";
import { PACKED_IMPORTED_ENTRY_SQL, PackedSeries } from "./packedSeries";
import { runPreparedQuery } from "./preparedQuery";
import { buildCountersSql } from "./revisionModel";
import { readAuthorName, formatInstantSql, type AuthorColumns } from "./sessionRows";

export interface EntryQuery {
  /** Inclusive start of `series`. Omitted means all time. */
  from?: Date;
  /** Exclusive end of `series`. */
  to: Date;
  /** Exclusive end of `latestSeries`, at or after `to`. */
  latestBefore: Date;
  /** The most entries in `latestSeries`. */
  latestCount: number;
  /** The goals that need `total` and `latestTotal`. */
  summedGoalIds?: string[];
  /** Those of them whose logged entries the caller adds up itself. */
  talliedGoalIds?: string[];
}

export type MeasuredGoalRecord = MeasuredGoal & { createdAt: Date };

export interface ChildState {
  /** Changes with the revision of any member, and when a future entry starts. It must not reach a member. */
  version: string;
  /** Whatever their audience. It costs far less than building the query of those that a member may read. */
  hasChangeNotes: boolean;
}

export interface ProgressModel extends EntryNoteModel {
  /** The child's goals, oldest first, without the columns that need decryption. */
  listMeasuredGoals(childId: string): Promise<MeasuredGoalRecord[]>;
  /** Returns one item for each of `goalIds`, in the same order. */
  listEntries(goalIds: string[], query: EntryQuery): Promise<StoredEntries[]>;
  /** Looks among the child's present and past members. A purged author's tag is their key. */
  loadAuthorLookup(childId: string): Promise<AuthorLookup>;
  /** Entries that start at or after `threshold` have not happened yet. */
  readChildState(childId: string, threshold: Date): Promise<ChildState>;
}

type SeriesColumn = `${"logged" | "imported"}${"Entries" | "LatestEntries"}`;

interface EntriesRow
  extends Record<SeriesColumn, string | null>, Pick<StoredEntries, "total" | "firstEntryAt"> {
  /** Null if it is the same sum as `total`. */
  latestTotal: number | null;
}

/** The entries of the relation `goal` that count, for a `from` clause. */
export const LOGGED_ENTRIES = sql`goal_entries where goal_id = goal.id and not voided and not session_voided`;
export const IMPORTED_ENTRIES = sql`imported_entries where goal_id = goal.id`;

const PACKED_ROWS = {
  logged: sql`select packed_entry, started_at, session_id from ${LOGGED_ENTRIES}`,
  imported: sql`select ${sql.raw(PACKED_IMPORTED_ENTRY_SQL)} as packed_entry, started_at, id as session_id from ${IMPORTED_ENTRIES}`,
};

function buildSeriesColumns(
  source: keyof typeof PACKED_ROWS,
  { from, to, latestBefore, latestCount }: EntryQuery,
): SQL {
  const periodSql = sql`select string_agg(packed_entry, null) from (
    ${PACKED_ROWS[source]} and started_at >= ${from ?? "-infinity"} and started_at < ${to}
    order by started_at, session_id
  ) as entry`;
  const latestSql = sql`select string_agg(packed_entry, null) from (
    select * from (
      ${PACKED_ROWS[source]} and started_at < ${latestBefore}
      order by started_at desc, session_id desc limit (select ${latestCount}::int)
    ) as newest_first
    order by started_at, session_id
  ) as entry`;
  return sql`(${periodSql}) as ${sql.identifier(`${source}Entries`)},
    (${latestCount > 0 ? latestSql : sql`null`}) as ${sql.identifier(`${source}LatestEntries`)}`;
}

function buildTotalSql({ summedGoalIds = [], talliedGoalIds = [] }: EntryQuery, before: Date): SQL {
  if (summedGoalIds.length === 0) return sql`0`;
  const buildSumSql = (entries: SQL, goalIds: string[]): SQL => sql`
    case when goal.id = any(${sql.param(goalIds)}::uuid[])
      then (select coalesce(sum(value), 0) from ${entries} and started_at < ${before}) else 0 end`;
  return sql`${buildSumSql(LOGGED_ENTRIES, difference(summedGoalIds, talliedGoalIds))}
    + ${buildSumSql(IMPORTED_ENTRIES, summedGoalIds)}`;
}

/** Every scan is a range of its table's `progress` index. `(select value)` keeps one plan for all values. */
function buildEntriesQuery(goalIds: string[], query: EntryQuery): SQL {
  const { to, latestBefore } = query;
  const latestTotalSql = latestBefore > to ? buildTotalSql(query, latestBefore) : sql`null`;
  return sql`
    select ${buildSeriesColumns("logged", query)}, ${buildSeriesColumns("imported", query)},
      ${buildTotalSql(query, to)} as total, ${latestTotalSql} as "latestTotal",
      least((select min(started_at) from ${LOGGED_ENTRIES}), (select min(started_at) from ${IMPORTED_ENTRIES}))
        as "firstEntryAt"
    from unnest((select ${sql.param(goalIds)}::uuid[])) with ordinality as goal(id, position)
    order by goal.position`;
}

/** Each source has up to `latestCount` entries. Before the latest `latestCount` of both, one source can have a gap. */
function readLatestSeries(row: EntriesRow, latestCount: number): PackedSeries {
  const series = PackedSeries.parse(row.loggedLatestEntries).merge(row.importedLatestEntries);
  return series.slice(Math.max(0, series.entryCount - latestCount));
}

function buildChildStateSql(childId: string, threshold: Date): SQL {
  const [nextSessionStart, nextImportedStart] = [sql`sessions`, sql`imported_entries`].map(
    (table) =>
      sql`(select min(started_at) from ${table} where child_id = child.id and started_at >= threshold)`,
  );
  // `offset 0` hides the values from the planner, which then keeps one plan.
  return sql`
    select (${buildCountersSql(sql`child_id = child.id`)}, ${nextSessionStart}, ${nextImportedStart})::text as version,
      (select min(occurred_at) from notes where child_id = child.id and kind = 'change') is not null as "hasChangeNotes"
    from (select ${childId}::uuid as id, ${threshold}::timestamptz as threshold offset 0) as child`;
}

export function createProgressModel(database: Database): ProgressModel {
  return {
    ...createEntryNoteModel(database),

    listMeasuredGoals: (childId) =>
      runPreparedQuery<MeasuredGoalRecord>(
        database,
        sql`
          select id, area_key as "areaKey", status, ${sql.raw(formatInstantSql("achieved_at"))} as "achievedAt",
            measure_type as "measureType", baseline, target, stays_at_or_below as "staysAtOrBelow",
            count_basis as "countBasis", counts_distinct as "countsDistinct", episode_summary as "episodeSummary",
            success_rule as "successRule", created_at as "createdAt"
          from goals where child_id = ${childId} order by created_at, id`,
      ),

    async listEntries(goalIds, query) {
      const rows = await runPreparedQuery<EntriesRow>(database, buildEntriesQuery(goalIds, query));
      return rows.map((row) => ({
        series: PackedSeries.parse(row.loggedEntries).merge(row.importedEntries),
        latestSeries: readLatestSeries(row, query.latestCount),
        total: row.total,
        latestTotal: row.latestTotal ?? row.total,
        firstEntryAt: row.firstEntryAt,
      }));
    },

    readChildState: async (childId, threshold) =>
      (await runPreparedQuery<ChildState>(database, buildChildStateSql(childId, threshold)))[0]!,

    async loadAuthorLookup(childId) {
      const members = await runPreparedQuery<AuthorColumns>(
        database,
        sql`
          select user_id as "authorId", (select ciphertext from users where id = user_id) as "authorCiphertext"
          from memberships where child_id = ${childId}`,
      );
      return (authorTag) => {
        const member = members.find(({ authorId }) => authorId?.startsWith(authorTag)) ?? {
          authorId: null,
          authorCiphertext: null,
        };
        return {
          authorKey: member.authorId ?? authorTag,
          authorName: readAuthorName(database.cipher, member),
        };
      };
    },
  };
}
