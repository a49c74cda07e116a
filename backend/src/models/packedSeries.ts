import { locationTypeSchema, type EntrySeries } from "@inchstones/core";

const LOCATION_INDEX_SQL = `case location_type ${locationTypeSchema.options
  .map((locationType, index) => `when '${locationType}' then '\\x0${index}'::bytea`)
  .join(" ")} end`;

/**
 * The fields of a goal entry that progress needs, in PostgreSQL's binary format, as base64. The length is a
 * multiple of three bytes, so there is no padding and the entries of a series can be concatenated.
 */
export const PACKED_ENTRY_SQL = `encode(timestamptz_send(started_at) || float8send(value) || ${LOCATION_INDEX_SQL} || uuid_send(session_id), 'base64')`;

/** The first eight hex digits of the author's random id, which is enough to tell one child's authors apart. */
export const AUTHOR_TAG_SQL = "coalesce(left(author_id::text, 8), '00000000')";

const TIME_OFFSET = 0;
const VALUE_OFFSET = 8;
const LOCATION_OFFSET = 16;
const SESSION_ID_OFFSET = 17;
const ENTRY_BYTES = 33;
const AUTHOR_TAG_BYTES = 4;
/** A binary timestamptz is a big-endian int64 of microseconds since this instant. */
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);

/** Reads concatenated packed entries where they are, because copying each field to an array costs more. */
export class PackedSeries implements EntrySeries {
  readonly entryCount: number;
  readonly authorTags: string[] = [];
  private readonly authorIndexes: Uint16Array;
  private readonly view: DataView;

  /** Takes the two columns of a series, each concatenated, or null for no entries. */
  static parse(packedEntries: string | null, authorTags: string | null): PackedSeries {
    return new PackedSeries(Buffer.from(packedEntries ?? "", "base64"), Buffer.from(authorTags ?? "", "hex"));
  }

  private constructor(
    private readonly entryBytes: Buffer,
    private readonly tagBytes: Buffer,
  ) {
    this.entryCount = entryBytes.length / ENTRY_BYTES;
    this.view = new DataView(entryBytes.buffer, entryBytes.byteOffset, entryBytes.length);
    this.authorIndexes = new Uint16Array(this.entryCount);

    const tagView = new DataView(tagBytes.buffer, tagBytes.byteOffset, tagBytes.length);
    const tagNumbers: number[] = [];
    for (let index = 0; index < this.entryCount; index++) {
      const offset = index * AUTHOR_TAG_BYTES;
      const tagNumber = tagView.getInt32(offset);
      let authorIndex = tagNumbers.indexOf(tagNumber);
      if (authorIndex === -1) {
        authorIndex = tagNumbers.length;
        tagNumbers.push(tagNumber);
        this.authorTags.push(tagBytes.toString("hex", offset, offset + AUTHOR_TAG_BYTES));
      }
      this.authorIndexes[index] = authorIndex;
    }
  }

  slice(startIndex: number): PackedSeries {
    return new PackedSeries(
      this.entryBytes.subarray(startIndex * ENTRY_BYTES),
      this.tagBytes.subarray(startIndex * AUTHOR_TAG_BYTES),
    );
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
    const hex = this.entryBytes.toString("hex", offset + SESSION_ID_OFFSET, offset + ENTRY_BYTES);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }
}
