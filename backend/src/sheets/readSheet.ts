import { getTranslator, type SheetPreview } from "@inchstones/core";
import { sortBy, uniq } from "es-toolkit";
import type { SheetRequest } from "../ports/sheetReader";
import { ServiceError } from "../services/serviceError";
import { findAxis } from "./axis";
import { isTextCell } from "./cellValues";
import { readCsvGrid } from "./csvGrid";
import type { Grid } from "./grid";
import { describeLayout, type Layout } from "./layout";
import { createReport, truncateText, type Report } from "./report";
import { resolveRowDates } from "./rowDates";
import { getCell, getLocation, getPartName, listDataRows, selectByName } from "./rows";
import { listSeries } from "./series";
import { listSeriesEntries } from "./seriesEntries";
import { joinSplitDates } from "./splitDates";
import { listTables } from "./tables";
import { readXlsxGrids } from "./xlsxGrids";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_LIST_LENGTH = 600;

async function readGrids(bytes: Uint8Array): Promise<Grid[]> {
  try {
    const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
    return isZip ? await readXlsxGrids(bytes) : [readCsvGrid(bytes)];
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : new ServiceError("invalid-input", "imports.errors.notSpreadsheet");
  }
}

function listLayouts(grid: Grid, report: Report): Layout[] {
  const axis = findAxis(joinSplitDates(grid));
  const layouts = axis ? listTables(axis).map(describeLayout) : [];
  if (
    layouts.every(
      ({ resultColumns, unreadableColumns }) => resultColumns.length + unreadableColumns.length === 0,
    )
  ) {
    const address = grid.getAddress(0, 0);
    report.addProblem(
      { ...address, column: grid.name || report.t("imports.sheet.unnamedColumn", { ...address }) },
      { key: axis ? "imports.problems.noResults" : "imports.problems.noDates" },
    );
  }
  return layouts;
}

/** One problem for each column, at its first cell. */
function reportUnreadableColumns(layout: Layout, report: Report): void {
  for (const column of layout.unreadableColumns) {
    const rowIndex = layout.table.rowIndexes.find((index) =>
      isTextCell(getCell({ layout, rowIndex: index }, column)),
    )!;
    report.addProblem(getLocation(layout.table, rowIndex, column, report), {
      key: "imports.problems.column",
      params: { text: truncateText(getCell({ layout, rowIndex }, column)) },
    });
  }
}

function reportDetailColumns(layouts: Layout[], report: Report): void {
  const names = layouts.flatMap(({ table, detailColumns }) =>
    detailColumns.map((column) => getLocation(table, table.rowIndexes[0]!, column, report).column),
  );
  if (names.length > 0)
    report.addOmission({
      key: "imports.omissions.columns",
      params: { names: truncateText(uniq(names).join(", "), MAX_LIST_LENGTH) },
    });
}

/** Reads a file in stages: grids, tables and their layouts, rows, dates, series, entries. */
export async function readSheet({ bytes, answers, today, language }: SheetRequest): Promise<SheetPreview> {
  const grids = (await readGrids(bytes)).filter(({ rows }) => rows.length > 0);
  if (grids.length === 0) throw new ServiceError("invalid-input", "imports.upload.empty");

  const report = createReport(answers, getTranslator(language));
  const allLayouts = grids.flatMap((grid) => listLayouts(grid, report));
  for (const layout of allLayouts) reportUnreadableColumns(layout, report);
  const layoutsWithResults = allLayouts.filter(({ resultColumns }) => resultColumns.length > 0);
  const layouts = selectByName(layoutsWithResults, ({ table }) => getPartName(table), "part", report);
  reportDetailColumns(layouts, report);

  const allRows = layouts.flatMap((layout) => listDataRows(layout, report));
  const rows = selectByName(allRows, ({ child }) => child, "child", report);
  const allSeries = listSeries(rows, report);
  const dates = resolveRowDates(rows, { today, language, dateOrder: answers.dateOrder }, report);
  const entries = allSeries.flatMap((series) => listSeriesEntries(series, dates, report));

  const usedNames = new Set(entries.map(({ column }) => column));
  return {
    entries: sortBy(entries, ["date"]),
    columns: allSeries
      .filter(({ name }) => usedNames.has(name))
      .map(({ name, goalTitle, holdsTotals }) => ({ name, goalTitle, holdsTotals })),
    ...report.summarize(),
  };
}
