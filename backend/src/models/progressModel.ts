import type { AuthorLookup, EntrySeries, MeasuredGoal } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { PackedSeries } from "./packedSeries";
import { runPreparedQuery } from "./preparedQuery";
import { createAuthorNameReader, formatInstantSql, type AuthorColumns } from "./sessionRows";

export interface EntryQuery {
  /** Inclusive start of `series`. Omitted means all time. */
  from?: Date;
  /** Exclusive end of `series`. */
  to: Date;
  /** Exclusive end of `latestSeries`. */
  latestBefore: Date;
  /** The most entries in `latestSeries`. */
  latestCount: number;
}

/** One goal's entries, except those that are voided or in a voided session. */
export interface StoredEntries {
  series: EntrySeries;
  latestSeries: EntrySeries;
  firstEntryAt: Date | null;
}

export type MeasuredGoalRecord = MeasuredGoal & { createdAt: Date };

export interface ProgressModel {
  /** The child's goals, oldest first, without the columns that need decryption. */
  listMeasuredGoals(childId: string): Promise<MeasuredGoalRecord[]>;
  /** Returns one item for each of `goalIds`, in the same order. */
  listEntries(goalIds: string[], query: EntryQuery): Promise<StoredEntries[]>;
  /** Looks among the child's present and past members. A purged author's tag is their key. */
  loadAuthorLookup(childId: string): Promise<AuthorLookup>;
}

interface EntriesRow {
  entries: string | null;
  authorTags: string | null;
  latestEntries: string | null;
  latestAuthorTags: string | null;
  firstEntryAt: Date | null;
}

const COUNTED_ENTRIES = sql`goal_entries where goal_id = goal.id and not voided and not session_voided`;

/** Every scan is a range of the index `goal_entries_progress`. `(select value)` keeps one plan for all values. */
function buildEntriesQuery(goalIds: string[], { from, to, latestBefore, latestCount }: EntryQuery): SQL {
  return sql`
    select series.*, latest.*, (select min(started_at) from ${COUNTED_ENTRIES}) as "firstEntryAt"
    from unnest((select ${sql.param(goalIds)}::uuid[])) with ordinality as goal(id, position),
    lateral (
      select string_agg(packed_entry, null) as entries, string_agg(author_tag, null) as "authorTags"
      from (
        select packed_entry, author_tag from ${COUNTED_ENTRIES}
          and started_at >= ${from ?? "-infinity"} and started_at < ${to}
        order by started_at, session_id
      ) as entry
    ) as series,
    lateral (
      select string_agg(packed_entry, null) as "latestEntries", string_agg(author_tag, null) as "latestAuthorTags"
      from (
        select * from (
          select packed_entry, author_tag, started_at, session_id from ${COUNTED_ENTRIES}
            and started_at < ${latestBefore}
          order by started_at desc, session_id desc limit (select ${latestCount}::int)
        ) as newest_first
        order by started_at, session_id
      ) as entry
    ) as latest
    order by goal.position`;
}

export function createProgressModel(database: Database): ProgressModel {
  return {
    listMeasuredGoals: (childId) =>
      runPreparedQuery<MeasuredGoalRecord>(
        database,
        sql`
          select id, area_key as "areaKey", status, ${sql.raw(formatInstantSql("achieved_at"))} as "achievedAt",
            measure_type as "measureType", baseline, target, stays_at_or_below as "staysAtOrBelow",
            created_at as "createdAt"
          from goals where child_id = ${childId} order by created_at, id`,
      ),

    async listEntries(goalIds, query) {
      const rows = await runPreparedQuery<EntriesRow>(database, buildEntriesQuery(goalIds, query));
      // Empties `rows`, which under load can stay in V8's old generation and keep the large strings alive.
      return rows.splice(0).map((row) => ({
        series: PackedSeries.parse(row.entries, row.authorTags),
        latestSeries: PackedSeries.parse(row.latestEntries, row.latestAuthorTags),
        firstEntryAt: row.firstEntryAt,
      }));
    },

    async loadAuthorLookup(childId) {
      const members = await runPreparedQuery<AuthorColumns>(
        database,
        sql`
          select user_id as "authorId", (select ciphertext from users where id = user_id) as "authorCiphertext"
          from memberships where child_id = ${childId}`,
      );
      const readAuthorName = createAuthorNameReader(database.cipher);
      return (authorTag) => {
        const member = members.find(({ authorId }) => authorId?.startsWith(authorTag)) ?? {
          authorId: null,
          authorCiphertext: null,
        };
        return { authorKey: member.authorId ?? authorTag, authorName: readAuthorName(member) };
      };
    },
  };
}
