import {
  RECENT_ENTRY_COUNT,
  type EntrySeries,
  type GoalEntryData,
  type MeasuredGoal,
  type ProgressPoint,
} from "@inchstones/core";
import { LRUCache } from "lru-cache";
import type { Database } from "./database";
import { PACKED_SERIES_COLUMNS, SERIES_CHECKSUM_SQL, unpackSeries, type PackedSeries } from "./packedSeries";
import { formatInstantSql } from "./sessionRows";

/** An omitted bound is unbounded. */
export interface EntryBounds {
  /** Inclusive start of the series. */
  from?: Date;
  /** Exclusive end of the series. */
  to?: Date;
  /** Exclusive end of the search for the recent points. */
  recentBefore?: Date;
}

export type MeasuredGoalRecord = MeasuredGoal & { createdAt: Date };

export interface ProgressModel {
  /** The child's goals, oldest first, without the columns that need decryption. */
  listMeasuredGoals(childId: string): Promise<MeasuredGoalRecord[]>;
  /** Returns one item for each of `goalIds`, in the same order. */
  listEntryData(goalIds: string[], bounds: EntryBounds): Promise<GoalEntryData[]>;
}

interface CachedSeries {
  checksum: string;
  series: EntrySeries;
}

interface EntryDataRow extends PackedSeries {
  checksum: string;
  recentPoints: ProgressPoint[];
  firstEntryAt: Date | null;
}

const MEASURED_GOALS_SQL = `
  select id, area_key as "areaKey", status, baseline, target, created_at as "createdAt"
  from goals where child_id = $1 order by created_at, id`;

const COUNTED_ENTRIES_SQL = "goal_entries where goal_id = goal.id and not voided and not session_voided";
const PERIOD_ENTRIES_SQL = `${COUNTED_ENTRIES_SQL} and started_at >= $3 and started_at < $4`;

// Every subquery is a range scan of the covering index. Transferring a long series costs more than scanning it,
// so it comes back empty when its checksum equals the cached one.
const ENTRY_DATA_SQL = `
  select stored.checksum, series.*, recent.*,
    (select min(started_at) from ${COUNTED_ENTRIES_SQL}) as "firstEntryAt"
  from unnest($1::uuid[], $2::text[]) with ordinality as goal(id, cached_checksum, position),
  lateral (select ${SERIES_CHECKSUM_SQL} as checksum from ${PERIOD_ENTRIES_SQL}) as stored,
  lateral (
    select ${PACKED_SERIES_COLUMNS}
    from (
      select started_at, value, location_type, session_id
      from ${PERIOD_ENTRIES_SQL} and stored.checksum is distinct from goal.cached_checksum
      order by started_at, session_id
    ) as entry
  ) as series,
  lateral (
    select coalesce(json_agg(entry order by "startedAt", "sessionId"), '[]') as "recentPoints"
    from (
      select session_id as "sessionId",
        ${formatInstantSql("started_at")} as "startedAt", value
      from ${COUNTED_ENTRIES_SQL} and started_at < $5
      order by started_at desc, session_id desc limit ${RECENT_ENTRY_COUNT}
    ) as entry
  ) as recent
  order by goal.position`;

/** An entry takes about 50 bytes, so a full cache holds about 15 MB. */
const MAX_CACHED_ENTRIES = 300_000;
/** The fixed memory cost of a series, in entries. */
const SERIES_OVERHEAD = 30;

export function createProgressModel({ client }: Database): ProgressModel {
  const seriesCache = new LRUCache<string, CachedSeries>({
    maxSize: MAX_CACHED_ENTRIES,
    sizeCalculation: ({ series }) => series.times.length + SERIES_OVERHEAD,
  });

  return {
    async listMeasuredGoals(childId) {
      const { rows } = await client.query<MeasuredGoalRecord>({
        name: "listMeasuredGoals",
        text: MEASURED_GOALS_SQL,
        values: [childId],
      });
      return rows;
    },

    async listEntryData(goalIds, { from, to, recentBefore }) {
      const cacheKeys = goalIds.map((goalId) => `${goalId}:${from?.getTime()}:${to?.getTime()}`);
      const cachedItems = cacheKeys.map((key) => seriesCache.get(key));
      const cachedChecksums = cachedItems.map((cached) => cached?.checksum ?? null);
      const { rows } = await client.query<EntryDataRow>({
        name: "listEntryData",
        text: ENTRY_DATA_SQL,
        values: [goalIds, cachedChecksums, from ?? "-infinity", to ?? "infinity", recentBefore ?? "infinity"],
      });

      return rows.map((row, index) => {
        const { checksum, recentPoints, firstEntryAt } = row;
        const cached = cachedItems[index];
        const series = cached?.checksum === checksum ? cached.series : unpackSeries(row);
        seriesCache.set(cacheKeys[index]!, { checksum, series });
        return { series, recentPoints, firstEntryAt };
      });
    },
  };
}
