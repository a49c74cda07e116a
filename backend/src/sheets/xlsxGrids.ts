import { convertRatioToPercent } from "@inchstones/core";
import type ExcelJS from "exceljs";
import { Duration } from "luxon";
import { createGrid, normalizeCellText, requireGridSize, type Cell, type Grid } from "./grid";
import { createArchiveStream } from "./xlsxArchive";
import { findWorkbookParts } from "./xlsxParts";
import { listZipEntries, requireExpandedSize } from "./zipEntries";

/** ExcelJS's declarations leave out the name. */
type WorksheetReader = ExcelJS.stream.xlsx.WorksheetReader & { name: string };

const FORMAT_LITERALS = /"[^"]*"|\[(?![hms]+\])[^\]]*\]/gi;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const MAX_DURATION_DAYS = 366;
const MONTH_FORMAT = new Intl.DateTimeFormat("en", { month: "short", year: "numeric", timeZone: "UTC" });

/** A number means what its format shows: 0.8 can be 80%, and 5 can be 5 min. */
function convertNumber(value: number, format: string): Cell {
  if (/%|\?\//.test(format.replace(FORMAT_LITERALS, "")))
    return `${convertRatioToPercent({ count: value, outOf: 1 })}%`;
  const unit = /[0#l](?:\\? )?" ?([\p{L}%]+)"$/u.exec(format)?.[1];
  return unit ? `${value} ${unit}` : value;
}

/** A time or duration is stored as an instant just after the workbook's epoch. */
function convertDate(date: Date, format: string): Cell {
  if (Number.isNaN(date.getTime())) return "#NUM!";
  const epochMs = date.getTime() < EPOCH_1904_MS ? EPOCH_1900_MS : EPOCH_1904_MS;
  const duration = Duration.fromMillis(date.getTime() - epochMs);
  const symbols = format.replace(FORMAT_LITERALS, "");
  if (duration.as("days") > MAX_DURATION_DAYS) {
    // Excel stores a typed "Jan 2026" as the first of that month.
    const isMonth = date.getUTCDate() === 1 && /y/i.test(symbols) && !/d/i.test(symbols);
    return isMonth ? MONTH_FORMAT.format(date) : date.toISOString().slice(0, 10);
  }
  // A small number that was typed into a cell with a date format.
  if (/[dy]/i.test(symbols)) return duration.as("days");
  return duration.toFormat(/s/i.test(symbols) ? "h:mm:ss" : "h:mm");
}

function convertCell(cell: ExcelJS.Cell): Cell {
  const { value, numFmt: format = "" } = cell;
  if (typeof value === "number") return Number.isFinite(value) ? convertNumber(value, format) : "";
  if (value instanceof Date) return convertDate(value, format);
  if (!value || typeof value !== "object") return normalizeCellText(String(value ?? ""));
  if ("error" in value) return value.error;
  // A formula has no stored result if it gives "", or if the program that wrote the file does not calculate.
  if ("formula" in value) return value.formula && !value.formula.includes('""') ? `=${value.formula}` : "";
  return normalizeCellText(cell.text);
}

/** Keeps only the rows and columns that hold a cell, so memory does not depend on how far apart they are. */
async function readGrid(sheet: WorksheetReader): Promise<Grid> {
  const usedColumns = new Set<number>();
  const rows = new Map<number, Record<number, Cell>>();
  for await (const row of sheet) {
    const cells: Record<number, Cell> = {};
    row.eachCell((source, columnNumber) => {
      const cell = convertCell(source);
      if (cell === "") return;
      cells[columnNumber - 1] = cell;
      usedColumns.add(columnNumber - 1);
      rows.set(row.number - 1, cells);
    });
    requireGridSize(rows.size, usedColumns.size);
  }

  const columnIndexes = [...usedColumns].sort((a, b) => a - b);
  const denseRows = [...rows.values()].map((cells) => columnIndexes.map((index) => cells[index] ?? ""));
  return createGrid(sheet.name, denseRows, [...rows.keys()], columnIndexes);
}

/** Reads row by row, because ExcelJS's model of a whole workbook takes half a kilobyte for each cell. */
export async function readXlsxGrids(bytes: Uint8Array): Promise<Grid[]> {
  const entries = listZipEntries(bytes);
  await requireExpandedSize(entries);
  const { sharedParts, sheetParts } = await findWorkbookParts(entries);

  // Loading ExcelJS takes 25 MB and half a second, which a CSV file does not need.
  const { stream } = (await import("exceljs")).default;
  const archive = createArchiveStream([...sharedParts, ...sheetParts]);
  const workbook = new stream.xlsx.WorkbookReader(archive, { styles: "cache" });
  const grids: Grid[] = [];
  for await (const sheet of workbook) {
    grids.push(await readGrid(sheet as WorksheetReader));
    if (grids.length === sheetParts.length) break;
  }
  return grids;
}
