import { convertRatioToPercent } from "@inchstones/core";
import ExcelJS from "exceljs";
import { Duration } from "luxon";
import { createGrid, normalizeCellText, requireGridSize, type Cell, type Grid } from "./grid";
import { extractCellParts } from "./xlsxArchive";

/** ExcelJS expands some of these cell by cell, and the others refer to parts that `extractCellParts` leaves out. */
const IGNORED_NODES = [
  "autoFilter",
  "cols",
  "conditionalFormatting",
  "dataValidations",
  "drawing",
  "extLst",
  "hyperlinks",
  "mergeCells",
  "picture",
  "rowBreaks",
  "tableParts",
];
const FORMAT_LITERALS = /"[^"]*"|\[(?![hms]+\])[^\]]*\]/gi;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const MAX_DURATION_DAYS = 366;

/** A number means what its format shows: 0.8 can be 80%, and 5 can be 5 min. */
function convertNumber(value: number, format: string): Cell {
  if (/%|\?\//.test(format.replace(FORMAT_LITERALS, "")))
    return `${convertRatioToPercent({ count: value, outOf: 1 })}%`;
  const unit = /[0#l] ?" ?([\p{L}%]+)"$/u.exec(format)?.[1];
  return unit ? `${value} ${unit}` : value;
}

/** A time or duration is stored as an instant just after the workbook's epoch. */
function convertDate(date: Date, format: string, epochMs: number): Cell {
  if (Number.isNaN(date.getTime())) return "#NUM!";
  const duration = Duration.fromMillis(date.getTime() - epochMs);
  if (duration.as("days") > MAX_DURATION_DAYS) return date.toISOString().slice(0, 10);
  const symbols = format.replace(FORMAT_LITERALS, "");
  // A small number that was typed into a cell with a date format.
  if (/[dy]/i.test(symbols)) return duration.as("days");
  return duration.toFormat(/s/i.test(symbols) ? "h:mm:ss" : "h:mm");
}

function convertCell(cell: ExcelJS.Cell): Cell {
  const value = cell.type === ExcelJS.ValueType.Formula ? (cell.result as ExcelJS.CellValue) : cell.value;
  // A formula has no stored result if it gives "", or if the program that wrote the file does not calculate.
  if (value === undefined && cell.formula && !cell.formula.includes('""')) return `=${cell.formula}`;
  const format = cell.numFmt ?? "";
  if (typeof value === "number" && Number.isFinite(value)) return convertNumber(value, format);
  if (value instanceof Date)
    return convertDate(value, format, cell.workbook.properties.date1904 ? EPOCH_1904_MS : EPOCH_1900_MS);
  if (value && typeof value === "object")
    return "error" in value ? value.error : normalizeCellText(cell.text);
  return normalizeCellText(String(value ?? ""));
}

/** Keeps only the rows and columns that hold a cell, so memory does not depend on how far apart they are. */
function convertSheet(sheet: ExcelJS.Worksheet): Grid {
  const usedColumns = new Set<number>();
  const rows = new Map<number, Record<number, Cell>>();
  sheet.eachRow((row, rowNumber) => {
    const cells: Record<number, Cell> = {};
    row.eachCell((source, columnNumber) => {
      const cell = convertCell(source);
      if (cell === "") return;
      cells[columnNumber - 1] = cell;
      usedColumns.add(columnNumber - 1);
      rows.set(rowNumber - 1, cells);
    });
  });
  requireGridSize(rows.size, usedColumns.size);

  const columnIndexes = [...usedColumns].sort((a, b) => a - b);
  const denseRows = [...rows.values()].map((cells) => columnIndexes.map((index) => cells[index] ?? ""));
  return createGrid(sheet.name, denseRows, [...rows.keys()], columnIndexes);
}

export async function readXlsxGrids(bytes: Uint8Array): Promise<Grid[]> {
  const workbook = await new ExcelJS.Workbook().xlsx.load(extractCellParts(bytes), {
    ignoreNodes: IGNORED_NODES,
  });
  return workbook.worksheets.map(convertSheet);
}
