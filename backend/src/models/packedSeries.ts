import { locationTypeSchema, NO_AUTHOR_TAG, NO_LOCATION_INDEX, type EntrySeries } from "@inchstones/core";
import { range } from "es-toolkit";

const LOCATION_INDEX_SQL = `case location_type ${locationTypeSchema.options
  .map((locationType, index) => `when '${locationType}' then '\\x0${index}'::bytea`)
  .join(" ")} end`;

/** The first four bytes of the author's random id, which are enough to tell one child's authors apart. */
const AUTHOR_TAG_SQL = "coalesce(substr(uuid_send(author_id), 1, 4), int4send(0))";

/**
 * The fields of a goal entry that progress needs, in PostgreSQL's binary format, as base64. The length is a
 * multiple of three bytes, so there is no padding and the entries of a series can be concatenated.
 */
export const PACKED_ENTRY_SQL = `encode(timestamptz_send(started_at) || float8send(value) || ${LOCATION_INDEX_SQL} || uuid_send(session_id) || ${AUTHOR_TAG_SQL} || int2send(sample_size), 'base64')`;

const IMPORTED_TAG_NUMBER = -1;

/** The same layout for an imported entry, with its own id for the session's. */
export const PACKED_IMPORTED_ENTRY_SQL = `encode(timestamptz_send(started_at) || float8send(value) || '\\x0${NO_LOCATION_INDEX}'::bytea || uuid_send(id) || int4send(${IMPORTED_TAG_NUMBER}) || int2send(coalesce(observed_minutes, 0)::smallint), 'base64')`;

const TIME_OFFSET = 0;
const VALUE_OFFSET = 8;
const LOCATION_OFFSET = 16;
const SESSION_ID_OFFSET = 17;
const AUTHOR_TAG_OFFSET = 33;
const SAMPLE_SIZE_OFFSET = 37;
const ENTRY_BYTES = 39;
/** A binary timestamptz is a big-endian int64 of microseconds since this instant. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

/** Reads concatenated packed entries where they are, because copying each field to an array costs more. */
export class PackedSeries implements EntrySeries {
  readonly entryCount: number;
  readonly authorTags: string[] = [];
  private readonly authorIndexes: Uint16Array;
  private readonly view: DataView;

  /** `packedEntries` is null for no entries. */
  static parse(packedEntries: string | null): PackedSeries {
    return new PackedSeries(Buffer.from(packedEntries ?? "", "base64"));
  }

  private constructor(private readonly entryBytes: Buffer) {
    this.entryCount = entryBytes.length / ENTRY_BYTES;
    this.view = new DataView(entryBytes.buffer, entryBytes.byteOffset, entryBytes.length);
    this.authorIndexes = new Uint16Array(this.entryCount);

    const tagNumbers: number[] = [];
    for (let index = 0; index < this.entryCount; index++) {
      const offset = index * ENTRY_BYTES;
      const tagNumber = this.view.getInt32(offset + AUTHOR_TAG_OFFSET);
      let authorIndex = tagNumbers.indexOf(tagNumber);
      if (authorIndex === -1) {
        authorIndex = tagNumbers.length;
        tagNumbers.push(tagNumber);
        const tag = entryBytes.toString("hex", offset + AUTHOR_TAG_OFFSET, offset + SAMPLE_SIZE_OFFSET);
        this.authorTags.push(tagNumber === IMPORTED_TAG_NUMBER ? NO_AUTHOR_TAG : tag);
      }
      this.authorIndexes[index] = authorIndex;
    }
  }

  /** Adds `packedEntries` in time order. Merging in SQL would slow down every goal, and few have any. */
  merge(packedEntries: string | null): PackedSeries {
    if (!packedEntries) return this;
    const joined = new PackedSeries(Buffer.concat([Buffer.from(packedEntries, "base64"), this.entryBytes]));
    const indexes = range(joined.entryCount).sort((a, b) => joined.getTime(a) - joined.getTime(b));
    return new PackedSeries(
      Buffer.concat(
        indexes.map((index) => joined.entryBytes.subarray(index * ENTRY_BYTES, (index + 1) * ENTRY_BYTES)),
      ),
    );
  }

  slice(startIndex: number): PackedSeries {
    return startIndex === 0 ? this : new PackedSeries(this.entryBytes.subarray(startIndex * ENTRY_BYTES));
  }

  getSampleSize(index: number): number {
    return this.view.getInt16(index * ENTRY_BYTES + SAMPLE_SIZE_OFFSET);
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
    const offset = index * ENTRY_BYTES;
    const hex = this.entryBytes.toString("hex", offset + SESSION_ID_OFFSET, offset + AUTHOR_TAG_OFFSET);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }
}
