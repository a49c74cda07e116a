import { isUtf8 } from "node:buffer";
import { detect } from "chardet";
import { maxBy, range, sumBy } from "es-toolkit";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { ServiceError } from "../services/serviceError";
import { parseCellDate } from "./cellDates";
import {
  createGrid,
  createGridSizeError,
  normalizeCellText,
  requireGridSize,
  type Cell,
  type Grid,
} from "./grid";

/** A tie goes to the earlier one, because commas also occur inside numbers and titles. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_LENGTH = 50_000;
/** With more, the file is binary. */
const MAX_STRAY_NULS = 4;
/** Papa Parse holds a whole row in memory before its cells can be counted. */
const OVERLONG_LINE = /^.{1000000}/m;
const THREE_DECIMALS = /^\d{1,3}\.\d{3}$/;

/** Papa Parse's own guess expects rows of equal length, which a title or short rows defeat. */
function chooseDelimiter(text: string): string {
  const scoreRow = (cells: string[]): number =>
    cells.length < 2 ? 0 : 1 + Number(cells.some((cell) => parseCellDate(cell)?.hasYear));
  return maxBy(DELIMITERS, (delimiter) =>
    sumBy(Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: "\n" }).data, scoreRow),
  )!;
}

/** Copied cells do not escape a note such as `"more" twice`. A leading space keeps it from opening a quoted cell. */
function indentUnescapedQuotes(text: string, delimiter: string): string {
  const separators = `${delimiter}\\n`;
  return text.replace(
    new RegExp(`(?<=^|[${separators}])"(?=[^"${separators}]*" *[^"\\s${separators}])`, "g"),
    ' "',
  );
}

export function readCsvGrid(bytes: Uint8Array): Grid {
  const encoding = isUtf8(bytes)
    ? "utf8"
    : detect(bytes.subarray(0, SAMPLE_LENGTH))!.replace("ASCII", "windows-1252");
  // The CR of a CRLF is trimmed with its cell. Replacing a million of them would fill the heap.
  const text = iconv.decode(bytes, encoding).replace(/\r(?!\n)/g, "\n");
  if (text.slice(0, SAMPLE_LENGTH).split("\0").length > MAX_STRAY_NULS)
    throw new ServiceError("invalid-input", "imports.errors.notSpreadsheet");
  if (OVERLONG_LINE.test(text)) throw createGridSizeError();

  const delimiter = chooseDelimiter(text);
  // Where commas separate cells, a point is the decimal mark.
  const convertCell = (cell: string): Cell =>
    delimiter === "," && THREE_DECIMALS.test(cell) ? Number(cell) : cell;
  const rows: Cell[][] = [];
  const rowIndexes: number[] = [];
  let rowIndex = 0;
  let columnCount = 0;
  Papa.parse<string[]>(indentUnescapedQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data, errors }) {
      // A stray quotation mark makes one cell of the rows that follow it.
      if (errors.length > 0 && data.some((cell) => cell.trim().includes("\n")))
        throw new ServiceError("invalid-input", "imports.errors.openQuote", { row: rowIndex + 1 });
      const width = data.findLastIndex((cell) => cell.trim() !== "") + 1;
      if (width > 0) {
        columnCount = Math.max(columnCount, width);
        requireGridSize(rows.length + 1, columnCount);
        rows.push(data.slice(0, width).map((cell) => convertCell(normalizeCellText(cell))));
        rowIndexes.push(rowIndex);
      }
      rowIndex += 1;
    },
  });

  const columnIndexes = range(columnCount);
  // Padded in place, so that the largest sheet is never in memory twice.
  for (const [index, row] of rows.entries()) rows[index] = columnIndexes.map((column) => row[column] ?? "");
  return createGrid("", rows, rowIndexes, columnIndexes);
}
