import { locationTypeSchema, type EntrySeries } from "@inchstones/core";

/** One goal's entries, with each column packed into one value in PostgreSQL's binary format. */
export interface PackedSeries {
  times: Buffer;
  values: Buffer;
  locationIndexes: Buffer;
  sessionIdsHex: string;
}

const LOCATION_INDEX_SQL = `case location_type ${locationTypeSchema.options
  .map((locationType, index) => `when '${locationType}' then '\\x0${index}'::bytea`)
  .join(" ")} end`;

/** Aggregates ordered rows of `goal_entries` into a PackedSeries. */
export const PACKED_SERIES_COLUMNS = `
  coalesce(string_agg(timestamptz_send(started_at), null), '') as times,
  coalesce(string_agg(float8send(value), null), '') as values,
  coalesce(string_agg(${LOCATION_INDEX_SQL}, null), '') as "locationIndexes",
  coalesce(encode(string_agg(uuid_send(session_id), null), 'hex'), '') as "sessionIdsHex"`;

/** Sums a 64-bit hash of every packed column of every row. Each hash is the seed of the next. */
export const SERIES_CHECKSUM_SQL = `
  coalesce(sum(
    hashenumextended(location_type, hashfloat8extended(value,
      hashfloat8extended(date_part('epoch', started_at), uuid_hash_extended(session_id, 0))))
  ), 0)::text`;

const BYTES_PER_NUMBER = 8;
const UUID_HEX_LENGTH = 32;
/** A binary timestamptz is a big-endian int64 of microseconds since this instant. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

function createDataView(buffer: Buffer): DataView {
  return new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
}

export function unpackSeries(packed: PackedSeries): EntrySeries {
  const entryCount = packed.locationIndexes.length;
  const timeView = createDataView(packed.times);
  const valueView = createDataView(packed.values);
  const times = new Float64Array(entryCount);
  const values = new Float64Array(entryCount);
  for (let index = 0; index < entryCount; index++) {
    const offset = index * BYTES_PER_NUMBER;
    const microseconds = timeView.getInt32(offset) * 2 ** 32 + timeView.getUint32(offset + 4);
    times[index] = POSTGRES_EPOCH_MS + microseconds / 1000;
    values[index] = valueView.getFloat64(offset);
  }

  const { sessionIdsHex } = packed;
  function getSessionId(index: number): string {
    const hex = sessionIdsHex.slice(index * UUID_HEX_LENGTH, (index + 1) * UUID_HEX_LENGTH);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  // Copied, because a small Buffer keeps the whole of Node's shared allocation pool alive.
  return { times, values, locationIndexes: new Uint8Array(packed.locationIndexes), getSessionId };
}
