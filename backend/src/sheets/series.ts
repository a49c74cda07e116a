import { foldSearchText, LIMITS, type SheetColumn } from "@inchstones/core";
import { memoize, uniq } from "es-toolkit";
import { ServiceError } from "../services/serviceError";
import { parseCellDate } from "./cellDates";
import { findDecimalMark, parseCellValue, type Notation, type Result } from "./cellValues";
import type { Cell } from "./grid";
import { findHeaderClock } from "./labels";
import type { ProfiledColumn } from "./layout";
import { truncateText, type Report } from "./report";
import { getCell, getLocation, getPartName, type DataRow } from "./rows";

export interface Reading {
  row: DataRow;
  column: ProfiledColumn;
  result: Result;
}

/** The results of one goal: a column, or the rows that name the same goal. */
export interface Series extends SheetColumn {
  readings: Reading[];
}

interface UnnamedSeries extends Series {
  /** What can tell it from another series of the same name, the most telling first. */
  qualifiers: string[];
}

const NOTATION_OPTIONS = { decimalMark: ["point", "comma"], clock: ["minutes", "hours"] } as const;

function inferDecimalMark(rows: DataRow[]): Notation["decimalMark"] {
  const marks = new Set<Notation["decimalMark"]>();
  for (const row of rows)
    for (const column of row.layout.resultColumns) marks.add(findDecimalMark(getCell(row, column)));
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : undefined;
}

function askForNotation(code: keyof Notation, cell: Cell, report: Report): Notation {
  const { t } = report;
  const answer = report.askQuestion(code, () => ({
    message: t(`imports.questions.${code}`, { text: cell }),
    options: NOTATION_OPTIONS[code].map((value) => ({ value, label: t(`imports.options.${value}`) })),
  }));
  return { [code]: answer };
}

function readResult(
  row: DataRow,
  column: ProfiledColumn,
  notation: Notation,
  report: Report,
): Result | undefined {
  const cell = getCell(row, column);
  let value = parseCellValue(cell, notation);
  if (value.kind === "ambiguous") value = parseCellValue(cell, askForNotation(value.question, cell, report));
  if (value.kind === "none" || value.kind === "ambiguous") return undefined;

  // "10 Aug" has the form of "10 words".
  const isDate =
    (value.kind === "unreadable" || (value.kind === "number" && value.word)) && parseCellDate(cell);
  if (value.kind !== "unreadable" && !isDate) return value;
  report.addProblem(getLocation(row.layout.table, row.rowIndex, column, report), {
    key: isDate ? "imports.problems.dateAsValue" : "imports.problems.value",
    params: { text: truncateText(cell) },
  });
  return undefined;
}

function listAreas(row: DataRow): string {
  return row.layout.areaColumns.map((column) => getCell(row, column)).join(" ");
}

function createSeries(row: DataRow, column: ProfiledColumn, report: Report): UnnamedSeries {
  const { table, resultColumns, weekdaysByColumnIndex } = row.layout;
  const { column: header } = getLocation(table, row.rowIndex, column, report);
  const { column: position } = getLocation(table, row.rowIndex, { ...column, header: "" }, report);
  const name = row.goal && resultColumns.length > 1 ? `${row.goal} · ${header}` : row.goal || header;
  // "Score", "Correct" and "Mon" name no goal, so what is written above them does.
  const isGeneric =
    column.role === "value" ||
    weekdaysByColumnIndex.has(column.index) ||
    (column.role === "correct" && Boolean(row.goal || column.group));
  return {
    name,
    goalTitle: (isGeneric && (row.goal || column.group || table.title || table.grid.name)) || name,
    ...(column.role === "total" &&
      resultColumns.some(({ role }) => role === "correct") && { holdsTotals: true }),
    qualifiers: [row.child, table.grid.name, table.title, listAreas(row), column.group, position],
    readings: [],
  };
}

/** Prefixes each name with as many of its qualifiers as it takes to make it unique. */
function assignUniqueNames(allSeries: UnnamedSeries[]): Series[] {
  let names = allSeries.map(({ name }) => truncateText(name, LIMITS.goalTitleMax));
  const qualifierLists = allSeries.map(({ qualifiers }, index) => [
    ...qualifiers.map((text) => truncateText(text)),
    `#${index + 1}`,
  ]);
  for (const level of qualifierLists[0]?.keys() ?? []) {
    const qualifiersByName = new Map(names.map((name) => [name, new Set<string>()]));
    names.forEach((name, index) => qualifiersByName.get(name)!.add(qualifierLists[index]![level]!));
    names = names.map((name, index) =>
      qualifiersByName.get(name)!.size > 1
        ? [qualifierLists[index]![level], name].filter(Boolean).join(" · ")
        : name,
    );
  }
  return allSeries.map(({ goalTitle, holdsTotals, readings }, index) => ({
    name: names[index]!,
    holdsTotals,
    goalTitle: truncateText(goalTitle, LIMITS.goalTitleMax),
    readings,
  }));
}

/** Identifies a column across repeated headers, which can list the goals in another order. */
function buildColumnKeys(rows: DataRow[]): Map<ProfiledColumn, string> {
  const keys = new Map<ProfiledColumn, string>();
  for (const { table, resultColumns } of uniq(rows.map(({ layout }) => layout))) {
    const seenHeaders = new Set([""]);
    for (const column of resultColumns) {
      const position = seenHeaders.has(column.header) ? column.index : null;
      seenHeaders.add(column.header);
      keys.set(column, JSON.stringify([getPartName(table), table.axisColumn.index, column.header, position]));
    }
  }
  return keys;
}

export function listSeries(rows: DataRow[], report: Report): Series[] {
  const decimalMark = inferDecimalMark(rows);
  const columnKeys = buildColumnKeys(rows);
  const getNotation = memoize(({ header, subheader }: ProfiledColumn) => ({
    decimalMark,
    clock: findHeaderClock(`${header} ${subheader}`),
  }));
  const foldKey = memoize(foldSearchText);
  const getColumnSeries = memoize((_columnKey: string) => new Map<string, UnnamedSeries>());
  const allSeries: UnnamedSeries[] = [];
  let readingCount = 0;

  for (const row of rows) {
    const rowKey = foldKey(JSON.stringify([row.child, row.goal, listAreas(row)]));
    for (const column of row.layout.resultColumns) {
      const result = readResult(row, column, getNotation(column), report);
      if (!result) continue;
      readingCount += 1;
      if (readingCount > LIMITS.entriesPerImport)
        throw new ServiceError("payload-too-large", "imports.errors.tooManyEntries", {
          max: LIMITS.entriesPerImport,
        });

      const seriesByRowKey = getColumnSeries(columnKeys.get(column)!);
      if (!seriesByRowKey.has(rowKey)) {
        allSeries.push(createSeries(row, column, report));
        seriesByRowKey.set(rowKey, allSeries.at(-1)!);
      }
      seriesByRowKey.get(rowKey)!.readings.push({ row, column, result });
    }
  }
  return assignUniqueNames(allSeries);
}
