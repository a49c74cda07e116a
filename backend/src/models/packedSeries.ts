import { locationTypeSchema, type EntrySeries } from "@inchstones/core";

const LOCATION_INDEX_SQL = `case location_type ${locationTypeSchema.options
  .map((locationType, index) => `when '${locationType}' then '\\x0${index}'::bytea`)
  .join(" ")} end`;

/**
 * The fields of a goal entry that progress needs, in PostgreSQL's binary format, as base64. The length is a
 * multiple of three bytes, so there is no padding and the entries of a series can be concatenated.
 */
export const PACKED_ENTRY_SQL = `encode(timestamptz_send(started_at) || float8send(value) || ${LOCATION_INDEX_SQL} || uuid_send(session_id), 'base64')`;

const TIME_OFFSET = 0;
const VALUE_OFFSET = 8;
const LOCATION_OFFSET = 16;
const SESSION_ID_OFFSET = 17;
const ENTRY_BYTES = 33;
/** A binary timestamptz is a big-endian int64 of microseconds since this instant. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

export function unpackSeries(packedEntries: string): EntrySeries {
  const bytes = Buffer.from(packedEntries, "base64");
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const entryCount = bytes.length / ENTRY_BYTES;
  const times = new Float64Array(entryCount);
  const values = new Float64Array(entryCount);
  const locationIndexes = new Uint8Array(entryCount);
  for (let index = 0; index < entryCount; index++) {
    const offset = index * ENTRY_BYTES;
    const microseconds =
      view.getInt32(offset + TIME_OFFSET) * 2 ** 32 + view.getUint32(offset + TIME_OFFSET + 4);
    times[index] = POSTGRES_EPOCH_MS + microseconds / 1000;
    values[index] = view.getFloat64(offset + VALUE_OFFSET);
    locationIndexes[index] = view.getUint8(offset + LOCATION_OFFSET);
  }

  function getSessionId(index: number): string {
    const offset = index * ENTRY_BYTES;
    const hex = bytes.toString("hex", offset + SESSION_ID_OFFSET, offset + ENTRY_BYTES);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  return { times, values, locationIndexes, getSessionId };
}
