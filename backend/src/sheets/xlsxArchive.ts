import { PassThrough, Readable } from "node:stream";
import { escape } from "es-toolkit";
import { strToU8, Zip, ZipPassThrough } from "fflate";
import { createAddressWriter } from "./xlsxAddresses";
import { createEntryStream, type ZipEntry } from "./zipEntries";

/** Several times the longest cell that Excel allows. */
const MAX_FRAGMENT_LENGTH = 200_000;

/** Rewrites the valid XML that ExcelJS's streaming reader misreads. */
const XML_REWRITES: [RegExp, string][] = [
  // .NET programs write a byte order mark, and prefix each element. Excel's extensions, such as x15, stay distinct.
  [/^\ufeff/, ""],
  [/(<\/?)(?!x\d)\w+:/g, "$1"],
  // It would date a workbook from LibreOffice or SheetJS four years early.
  [/ date1904="true"/, ' date1904="1"'],
  // It takes the year of an ISO date for a number of days.
  [/(<c\s[^<>]*\bt=)"d"/g, '$1"str"'],
  // It takes a formula's date, error or boolean result for a number.
  [/<f\b[^<>]*(?:\/>|>[^<]*<\/f>)\s*(?=<v(?: [^<>/]*)?>[^<])/g, ""],
  // It keeps only the last <t> of a string, so phonetic hints are removed and rich text runs are joined.
  [/<\/?r>|<(?:t|rPr) ?\/>|<(rPh|rPr)\b(?:(?!<\/?rP)[^])*<\/\1>/g, ""],
  [/<\/t>\s*<t\b[^<>/]*>/g, ""],
  // It leaves tabs and line breaks escaped.
  [/_x000[9AD]_/gi, " "],
];
/** The reader ignores their text. */
const CDATA_SECTIONS = /<!\[CDATA\[((?:(?!<!\[)[^])*?)\]\]>/g;
const FORMAT_CODES = / formatCode="[^"]*"/g;

/** The reader takes the unit of a number format such as `0\m\i\n` for a time, unless it is quoted. */
function quoteEscapedLetters(formatCode: string): string {
  return formatCode.replace(/(\\[a-z%])+/gi, (letters) => `&quot;${letters.replaceAll("\\", "")}&quot;`);
}

/** After the last `</c>` or `</si>`. A long run without either, as of empty cells, is split before its last tag. */
function findSplitIndex(xml: string): number {
  if (xml.length > MAX_FRAGMENT_LENGTH) return xml.lastIndexOf("<") > 0 ? xml.lastIndexOf("<") : xml.length;
  const suffixIndex = Math.max(xml.lastIndexOf("c>"), xml.lastIndexOf("si>"));
  return suffixIndex < 0 ? 0 : xml.indexOf(">", suffixIndex) + 1;
}

/** Splits the text of `entry` between cells or shared strings, so that no rewrite spans two fragments. */
async function* generateXmlFragments(entry: ZipEntry): AsyncGenerator<string> {
  let xml = "";
  for await (const chunk of createEntryStream(entry).setEncoding("utf8") as AsyncIterable<string>) {
    xml += chunk;
    const splitIndex = findSplitIndex(xml);
    yield xml.slice(0, splitIndex);
    xml = xml.slice(splitIndex);
  }
  yield xml;
}

/** The result is ASCII, because the reader corrupts a character whose bytes are in two chunks. */
function normalizeXml(xml: string): string {
  const plainXml = xml
    .replace(CDATA_SECTIONS, (_, text: string) => escape(text))
    .replace(FORMAT_CODES, quoteEscapedLetters);
  return XML_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    plainXml,
  ).replace(/[^\t\n\r -~]/gu, (character) => `&#${character.codePointAt(0)};`);
}

async function* generateArchiveChunks(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  for (const entry of entries) {
    const file = new ZipPassThrough(entry.name);
    const addAddresses = createAddressWriter();
    archive.add(file);
    for await (const xml of generateXmlFragments(entry)) {
      file.push(strToU8(addAddresses(normalizeXml(xml))));
      yield* outputChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  yield* outputChunks;
}

/**
 * An uncompressed archive of `entries`, in the form that ExcelJS's streaming reader needs. The stream never ends,
 * because at its end the reader drops the sheets that it has not yet emitted.
 */
export function createArchiveStream(entries: ZipEntry[]): Readable {
  const chunks = Readable.from(generateArchiveChunks(entries), { objectMode: false });
  return chunks.pipe(new PassThrough(), { end: false });
}
