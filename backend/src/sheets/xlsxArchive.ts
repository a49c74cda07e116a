import { PassThrough, Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { strToU8, Zip, ZipPassThrough } from "fflate";
import { createEntryStream, type ZipEntry } from "./zipEntries";

const RELATIONSHIPS_PART = "xl/_rels/workbook.xml.rels";
/** The reader needs these before any sheet, and writes sheets to temporary files until it has them. */
const SHARED_PARTS = [RELATIONSHIPS_PART, "xl/workbook.xml", "xl/styles.xml", "xl/sharedStrings.xml"];
const SHEET_PART = /^xl\/worksheets\/sheet\d+\.xml$/;
/** Several times the longest cell that Excel allows. */
const MAX_FRAGMENT_LENGTH = 200_000;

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

export function listSheetPartNames(entries: ZipEntry[]): string[] {
  return entries
    .map(({ name }) => name)
    .filter((name) => SHEET_PART.test(name))
    .sort((a, b) => a.length - b.length || a.localeCompare(b));
}

export async function isWorkbook(entries: ZipEntry[]): Promise<boolean> {
  const relationships = entries.findLast(({ name }) => name === RELATIONSHIPS_PART);
  if (!relationships || listSheetPartNames(entries).length === 0) return false;
  return (await buffer(createEntryStream(relationships))).includes("<Relationships");
}

/** Splits the text of `entry` between cells or shared strings, so that no rewrite spans two fragments. */
async function* generateXmlFragments(entry: ZipEntry): AsyncGenerator<string> {
  let xml = "";
  for await (const chunk of createEntryStream(entry).setEncoding("utf8") as AsyncIterable<string>) {
    xml += chunk;
    const splitIndex =
      xml.length > MAX_FRAGMENT_LENGTH
        ? xml.length
        : Math.max(xml.lastIndexOf("c>"), xml.lastIndexOf("si>"), 0);
    yield xml.slice(0, splitIndex);
    xml = xml.slice(splitIndex);
  }
  yield xml;
}

/** The result is ASCII, because the reader corrupts a character whose bytes are in two chunks. */
function normalizeXml(xml: string): string {
  return XML_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    xml,
  ).replace(/[^\t\n\r -~]/gu, (character) => `&#${character.codePointAt(0)};`);
}

async function* generateArchiveChunks(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  for (const name of [...SHARED_PARTS, ...listSheetPartNames(entries)]) {
    const entry = entriesByName.get(name);
    const file = new ZipPassThrough(name);
    archive.add(file);
    for await (const xml of entry ? generateXmlFragments(entry) : []) {
      file.push(strToU8(normalizeXml(xml)));
      yield* outputChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  yield* outputChunks;
}

/**
 * An uncompressed archive of the `entries` that hold cells, in the order and form that ExcelJS's streaming reader
 * needs. The stream never ends, because at its end the reader drops the sheets that it has not yet emitted.
 */
export function createArchiveStream(entries: ZipEntry[]): Readable {
  const chunks = Readable.from(generateArchiveChunks(entries), { objectMode: false });
  return chunks.pipe(new PassThrough(), { end: false });
}
