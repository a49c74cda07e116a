import {
  MAX_SAMPLE_ENTRIES,
  RECENT_ENTRY_COUNT,
  type GoalEntryData,
  type MeasuredGoal,
  type ProgressPoint,
} from "@inchstones/core";
import type { Database } from "./database";
import { PackedSeries } from "./packedSeries";
import { formatInstantSql } from "./sessionRows";

/** An omitted bound is unbounded. */
export interface EntryBounds {
  /** Inclusive start of the series. */
  from?: Date;
  /** Exclusive end of the series. */
  to?: Date;
  /** Inclusive start of the overall series. */
  overallFrom?: Date;
  /** Exclusive end of the overall series and of the search for the recent points. */
  recentBefore?: Date;
}

export type MeasuredGoalRecord = MeasuredGoal & { createdAt: Date };

export interface ProgressModel {
  /** The child's goals, oldest first, without the columns that need decryption. */
  listMeasuredGoals(childId: string): Promise<MeasuredGoalRecord[]>;
  /** Returns one item for each of `goalIds`, in the same order. */
  listEntryData(goalIds: string[], bounds: EntryBounds): Promise<GoalEntryData[]>;
}

interface EntryDataRow {
  packedEntries: string;
  overallEntries: string;
  recentPoints: ProgressPoint[];
  firstEntryAt: Date | null;
}

const MEASURED_GOALS_SQL = `
  select id, area_key as "areaKey", status, ${formatInstantSql("achieved_at")} as "achievedAt",
    measure_type as "measureType", baseline, target, stays_at_or_below as "staysAtOrBelow", created_at as "createdAt"
  from goals where child_id = $1 order by created_at, id`;

const COUNTED_ENTRIES_SQL = "goal_entries where goal_id = goal.id and not voided and not session_voided";

const ENTRY_SQL = `packed_entry || encode(uuid_send(coalesce(author_id, '00000000-0000-0000-0000-000000000000')) || '\\x0000'::bytea, 'base64') as packed_entry`;

// Every subquery is a range scan of the index `goal_entries_progress`.
const ENTRY_DATA_SQL = `
  select series.*, overall.*, recent.*, (select min(started_at) from ${COUNTED_ENTRIES_SQL}) as "firstEntryAt"
  from unnest((select $1::uuid[])) with ordinality as goal(id, position),
  lateral (
    select coalesce(string_agg(packed_entry, null), '') as "packedEntries"
    from (
      select ${ENTRY_SQL} from ${COUNTED_ENTRIES_SQL} and started_at >= $2 and started_at < $3
      order by started_at, session_id
    ) as entry
  ) as series,
  lateral (
    select coalesce(string_agg(packed_entry, null order by started_at, session_id), '') as "overallEntries"
    from (
      select ${ENTRY_SQL}, started_at, session_id from ${COUNTED_ENTRIES_SQL} and started_at >= $5 and started_at < $4
      order by started_at desc, session_id desc limit ${MAX_SAMPLE_ENTRIES}
    ) as entry
  ) as overall,
  lateral (
    select coalesce(json_agg(entry order by "startedAt", "sessionId"), '[]') as "recentPoints"
    from (
      select session_id as "sessionId",
        ${formatInstantSql("started_at")} as "startedAt", value
      from ${COUNTED_ENTRIES_SQL} and started_at < $4
      order by started_at desc, session_id desc limit ${RECENT_ENTRY_COUNT}
    ) as entry
  ) as recent
  order by goal.position`;

export function createProgressModel({ client }: Database): ProgressModel {
  return {
    async listMeasuredGoals(childId) {
      const { rows } = await client.query<MeasuredGoalRecord>({
        name: "listMeasuredGoals",
        text: MEASURED_GOALS_SQL,
        values: [childId],
      });
      return rows;
    },

    async listEntryData(goalIds, { from, to, overallFrom, recentBefore }) {
      const { rows } = await client.query<EntryDataRow>({
        name: "listEntryData",
        text: ENTRY_DATA_SQL,
        values: [
          goalIds,
          from ?? "-infinity",
          to ?? "infinity",
          recentBefore ?? "infinity",
          overallFrom ?? "-infinity",
        ],
      });

      // Empties `rows`, which under load can stay in V8's old generation and keep the large strings alive.
      return rows.splice(0).map(({ packedEntries, overallEntries, recentPoints, firstEntryAt }) => ({
        series: new PackedSeries(packedEntries),
        overallSeries: new PackedSeries(overallEntries),
        recentPoints,
        firstEntryAt,
      }));
    },
  };
}
