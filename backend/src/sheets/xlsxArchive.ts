import { PassThrough, Readable } from "node:stream";
import { convertToMegabytes, LIMITS } from "@inchstones/core";
import { strToU8, Unzip, UnzipInflate, Zip, ZipPassThrough } from "fflate";
import { ServiceError } from "../services/serviceError";

/** The inflated chunks of each part of a workbook, by the part's name. */
export type WorkbookParts = Map<string, Uint8Array[]>;

/** Deflate expands at most about a thousandfold, so one chunk overshoots the limit by a few megabytes. */
const CHUNK_BYTES = 4096;
const RELATIONSHIPS_PART = "xl/_rels/workbook.xml.rels";
/** The reader needs these before any sheet, and writes sheets to temporary files until it has them. */
const SHARED_PARTS = [
  RELATIONSHIPS_PART,
  "xl/workbook.xml",
  "xl/styles.xml",
  "xl/sharedStrings.xml",
];
const SHEET_PART = /^xl\/worksheets\/sheet\d+\.xml$/;

/** Rewrites the valid XML that ExcelJS's streaming reader misreads. */
const XML_REWRITES: [RegExp, string][] = [
  // It knows elements only without the prefix that .NET programs write.
  [/(<\/?)x:/g, "$1"],
  // It finds a sheet's name only through a relative path.
  [/Target="\/xl\//g, 'Target="'],
  // It takes a formula's date, error or boolean result for a number.
  [/<f\b[^<>]*(?:\/>|>[^<]*<\/f>)\s*(?=<v>[^<])/g, ""],
  // It keeps only the last <t> of a string, so phonetic hints are removed and rich text runs are joined.
  [/<rPh [^<>]*><t\b[^<]*<\/t><\/rPh>/g, ""],
  [/<\/t>\s*<\/r>\s*<r>(?:\s*<(?!\/?t\b)[^<>]*>)*\s*<t\b[^<>/]*>/g, ""],
];

/** Only the parts that hold cells. Bytes are counted, because declared sizes can be false. */
export function extractCellParts(bytes: Uint8Array): WorkbookParts {
  const parts: WorkbookParts = new Map();
  let expandedBytes = 0;
  const archive = new Unzip((file) => {
    const name = file.name.replace(/^\//, "");
    if (SHARED_PARTS.includes(name) || SHEET_PART.test(name)) parts.set(name, []);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      expandedBytes += chunk.length;
      parts.get(name)?.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, end), end >= bytes.length);
    if (expandedBytes > LIMITS.importExpandedBytes)
      throw new ServiceError("payload-too-large", "imports.errors.expandsTooFar", {
        max: convertToMegabytes(LIMITS.importExpandedBytes),
      });
  }
  const hasRelationships = Buffer.concat(parts.get(RELATIONSHIPS_PART) ?? []).includes("<Relationships");
  if (!hasRelationships || listSheetPartNames(parts).length === 0)
    throw new Error(`The archive lacks ${RELATIONSHIPS_PART} or a worksheet`);
  return parts;
}

export function listSheetPartNames(parts: WorkbookParts): string[] {
  return [...parts.keys()]
    .filter((name) => SHEET_PART.test(name))
    .sort((a, b) => a.localeCompare(b, "en", { numeric: true }));
}

/** Consumes `chunks`, and splits their text only between rows or shared strings. */
function* generateXmlFragments(chunks: Uint8Array[]): Generator<string> {
  const decoder = new TextDecoder();
  let pendingXml = "";
  while (chunks.length > 0) {
    const xml = decoder.decode(chunks.shift(), { stream: true });
    const splitIndex = Math.max(xml.lastIndexOf("row>"), xml.lastIndexOf("si>"));
    if (splitIndex === -1) {
      pendingXml += xml;
    } else {
      yield pendingXml + xml.slice(0, splitIndex);
      pendingXml = xml.slice(splitIndex);
    }
  }
  yield pendingXml;
}

/** The result is ASCII, because the reader corrupts a character whose bytes are in two chunks. */
function normalizeXml(xml: string): string {
  return XML_REWRITES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), xml).replace(
    /[^\t\n\r -~]/gu,
    (character) => `&#${character.codePointAt(0)};`,
  );
}

function* generateArchiveChunks(parts: WorkbookParts): Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  for (const name of [...SHARED_PARTS, ...listSheetPartNames(parts)]) {
    const file = new ZipPassThrough(name);
    archive.add(file);
    for (const xml of generateXmlFragments(parts.get(name) ?? [])) {
      file.push(strToU8(normalizeXml(xml)));
      yield* outputChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  yield* outputChunks;
}

/**
 * An uncompressed archive of `parts`, in the order and form that ExcelJS's streaming reader needs.
 * The stream never ends, because at its end the reader drops the sheets that it has not yet emitted.
 */
export function createArchiveStream(parts: WorkbookParts): Readable {
  return Readable.from(generateArchiveChunks(parts), { objectMode: false }).pipe(new PassThrough(), { end: false });
}
