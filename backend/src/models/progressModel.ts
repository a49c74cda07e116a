import {
  locationTypeSchema,
  RECENT_ENTRY_COUNT,
  type EntrySeries,
  type GoalEntryData,
  type ProgressPoint,
} from "@inchstones/core";
import type { Database } from "./database";

/** An omitted bound is unbounded. */
export interface EntryBounds {
  /** Inclusive start of the series. */
  from?: Date;
  /** Exclusive end of the series. */
  to?: Date;
  /** Exclusive end of the search for the recent points. */
  recentBefore?: Date;
}

export interface ProgressModel {
  /** Returns one item for each of `goalIds`, in the same order. */
  listEntryData(goalIds: string[], bounds: EntryBounds): Promise<GoalEntryData[]>;
}

interface EntryDataRow {
  times: Buffer;
  values: Buffer;
  locationIndexes: Buffer;
  sessionIdsHex: string;
  recentPoints: ProgressPoint[];
  firstEntryAt: Date | null;
}

const COUNTED_ENTRIES_SQL = "goal_entries where goal_id = goal.id and not voided and not session_voided";

const LOCATION_INDEX_SQL = `case location_type ${locationTypeSchema.options
  .map((locationType, index) => `when '${locationType}' then '\\x0${index}'::bytea`)
  .join(" ")} end`;

// Every subquery is a range scan of the covering index. Each column of the series is packed into one value in
// PostgreSQL's binary format, which avoids formatting and parsing text for every entry.
const ENTRY_DATA_SQL = `
  select series.*, recent.*, (select min(started_at) from ${COUNTED_ENTRIES_SQL}) as "firstEntryAt"
  from unnest($1::uuid[]) with ordinality as goal(id, position),
  lateral (
    select coalesce(string_agg(timestamptz_send(started_at), null), '') as times,
      coalesce(string_agg(float8send(value), null), '') as values,
      coalesce(string_agg(${LOCATION_INDEX_SQL}, null), '') as "locationIndexes",
      coalesce(encode(string_agg(uuid_send(session_id), null), 'hex'), '') as "sessionIdsHex"
    from (
      select started_at, value, location_type, session_id from ${COUNTED_ENTRIES_SQL}
        and started_at >= $2 and started_at < $3
      order by started_at, session_id
    ) as entry
  ) as series,
  lateral (
    select coalesce(json_agg(entry order by "startedAt", "sessionId"), '[]') as "recentPoints"
    from (
      select session_id as "sessionId",
        to_char(started_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "startedAt", value
      from ${COUNTED_ENTRIES_SQL} and started_at < $4
      order by started_at desc, session_id desc limit ${RECENT_ENTRY_COUNT}
    ) as entry
  ) as recent
  order by goal.position`;

const BYTES_PER_NUMBER = 8;
const UUID_HEX_LENGTH = 32;
/** A binary timestamptz is a big-endian int64 of microseconds since this instant. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

function createDataView(buffer: Buffer): DataView {
  return new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
}

function decodeSeries(row: EntryDataRow): EntrySeries {
  const entryCount = row.locationIndexes.length;
  const timeView = createDataView(row.times);
  const valueView = createDataView(row.values);
  const times = new Float64Array(entryCount);
  const values = new Float64Array(entryCount);
  for (let index = 0; index < entryCount; index++) {
    const offset = index * BYTES_PER_NUMBER;
    const microseconds = timeView.getInt32(offset) * 2 ** 32 + timeView.getUint32(offset + 4);
    times[index] = POSTGRES_EPOCH_MS + microseconds / 1000;
    values[index] = valueView.getFloat64(offset);
  }

  function getSessionId(index: number): string {
    const hex = row.sessionIdsHex.slice(index * UUID_HEX_LENGTH, (index + 1) * UUID_HEX_LENGTH);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  return { times, values, locationIndexes: row.locationIndexes, getSessionId };
}

export function createProgressModel({ client }: Database): ProgressModel {
  return {
    async listEntryData(goalIds, { from, to, recentBefore }) {
      const { rows } = await client.query<EntryDataRow>({
        name: "listEntryData",
        text: ENTRY_DATA_SQL,
        values: [goalIds, from ?? "-infinity", to ?? "infinity", recentBefore ?? "infinity"],
      });
      return rows.map((row) => ({
        series: decodeSeries(row),
        recentPoints: row.recentPoints,
        firstEntryAt: row.firstEntryAt,
      }));
    },
  };
}
