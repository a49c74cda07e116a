import { locationTypeSchema, type EntrySeries } from "@inchstones/core";
import { formatUuid } from "./formatUuid";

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
const AUTHOR_OFFSET = 33;
const ENTRY_BYTES = 51;
/** A binary timestamptz is a big-endian int64 of microseconds since this instant. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

/** Reads concatenated packed entries where they are, because copying each field to an array costs more. */
export class PackedSeries implements EntrySeries {
  readonly entryCount: number;
  readonly authorKeys: string[];
  private readonly authorIndexes: number[];
  private readonly view: DataView;

  constructor(packedEntries: string) {
    const bytes = Buffer.from(packedEntries, "base64");
    this.entryCount = bytes.length / ENTRY_BYTES;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const keys = Array.from({ length: this.entryCount }, (_item, index) =>
      formatUuid(this.view, index * ENTRY_BYTES + AUTHOR_OFFSET),
    );
    this.authorKeys = [...new Set(keys)];
    this.authorIndexes = keys.map((key) => this.authorKeys.indexOf(key));
  }

  getAuthorIndex(index: number): number {
    return this.authorIndexes[index]!;
  }

  getTime(index: number): number {
    const offset = index * ENTRY_BYTES + TIME_OFFSET;
    const microseconds = this.view.getInt32(offset) * 2 ** 32 + this.view.getUint32(offset + 4);
    return POSTGRES_EPOCH_MS + microseconds / 1000;
  }

  getValue(index: number): number {
    return this.view.getFloat64(index * ENTRY_BYTES + VALUE_OFFSET);
  }

  getLocationIndex(index: number): number {
    return this.view.getUint8(index * ENTRY_BYTES + LOCATION_OFFSET);
  }

  getSessionId(index: number): string {
    return formatUuid(this.view, index * ENTRY_BYTES + SESSION_ID_OFFSET);
  }
}
