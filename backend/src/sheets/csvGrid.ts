import { isUtf8 } from "node:buffer";
import { detect } from "chardet";
import { maxBy, range, sumBy } from "es-toolkit";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { ServiceError } from "../services/serviceError";
import { parseCellDate } from "./cellDates";
import { createGrid, normalizeCellText, requireGridSize, type Cell, type Grid } from "./grid";

/** A tie goes to the earlier one, because commas also occur inside numbers and titles. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_LENGTH = 50_000;
/** With more, the file is binary. */
const MAX_STRAY_NULS = 4;
const THREE_DECIMALS = /^\d{1,3}\.\d{3}$/;

/** Papa Parse's own guess expects rows of equal length, which a title or short rows defeat. */
function chooseDelimiter(text: string): string {
  const scoreRow = (cells: string[]): number =>
    cells.length < 2 ? 0 : 1 + Number(cells.some((cell) => parseCellDate(cell)?.hasYear));
  return maxBy(DELIMITERS, (delimiter) =>
    sumBy(Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter }).data, scoreRow),
  )!;
}

export function readCsvGrid(bytes: Uint8Array): Grid {
  const encoding = isUtf8(bytes)
    ? "utf8"
    : detect(bytes.subarray(0, SAMPLE_LENGTH))!.replace("ASCII", "windows-1252");
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/\r\n?/g, "\n");
  if (text.slice(0, SAMPLE_LENGTH).split("\0").length > MAX_STRAY_NULS)
    throw new ServiceError("invalid-input", "imports.errors.notSpreadsheet");

  const delimiter = chooseDelimiter(text);
  // Where commas separate cells, a point is the decimal mark.
  const convertCell = (cell: string): Cell =>
    delimiter === "," && THREE_DECIMALS.test(cell) ? Number(cell) : cell;
  const rows: Cell[][] = [];
  const rowIndexes: number[] = [];
  let rowIndex = 0;
  let columnCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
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
  const paddedRows = rows.map((row) => columnIndexes.map((index) => row[index] ?? ""));
  return createGrid("", paddedRows, rowIndexes, columnIndexes);
}
