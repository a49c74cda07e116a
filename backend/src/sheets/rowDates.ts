import { findImportDateError, type Language, type Message } from "@inchstones/core";
import { groupBy, maxBy, memoize, minBy, partition, range, uniq } from "es-toolkit";
import { DateTime } from "luxon";
import {
  formatIsoDate,
  parseCellDate,
  parseCellMonth,
  parseSessionNumber,
  type CellDate,
  type DateOrder,
  type DateParts,
} from "./cellDates";
import { interpolateDate, listPossibleOrders, listYearOffsets } from "./dateRules";
import type { Cell } from "./grid";
import { listMonthCells } from "./monthCells";
import { truncateText, type Report } from "./report";
import { getLocation, getPartName, type DataRow } from "./rows";

interface DatedRow {
  row: DataRow;
  date: string;
}

export interface DateContext {
  today: string;
  language: Language;
  /** The caller's answer, which also holds for a sheet that raises no question. */
  dateOrder: DateOrder | undefined;
}

interface RowParts {
  row: DataRow;
  parts: DateParts;
}

const OFFERED_YEAR_COUNT = 8;

function isNumbered({ layout }: DataRow): boolean {
  return layout.table.axisKind === "session";
}

function addRowProblem({ layout: { table }, rowIndex }: DataRow, message: Message, report: Report): [] {
  report.addProblem(getLocation(table, rowIndex, table.axisColumn, report), message);
  return [];
}

function addUnreadableDate(row: DataRow, report: Report): [] {
  const key = isNumbered(row) ? "imports.problems.session" : "imports.problems.date";
  return addRowProblem(row, { key, params: { text: truncateText(row.axisCell) } }, report);
}

function chooseOrder(
  items: { row: DataRow; date: CellDate }[],
  context: DateContext,
  report: Report,
): DateOrder | undefined {
  const orders = listPossibleOrders(uniq(items.map(({ date }) => date)));
  if (orders.length === 1) return context.dateOrder ?? orders[0];

  return report.askQuestion("dateOrder", () => {
    const listReadings = ({ readings }: CellDate): (string | undefined)[] =>
      orders.map((order) => readings[order] && formatIsoDate(readings[order]));
    const { row, date } = maxBy(items, (item) => uniq(listReadings(item.date).filter(Boolean)).length)!;
    const format = { day: "numeric", month: "long", year: date.hasYear ? "numeric" : undefined } as const;
    const isoDates = listReadings(date);
    const showsDifference = uniq(isoDates.filter(Boolean)).length === orders.length;
    return {
      message: report.t("imports.questions.dateOrder", { text: row.axisCell }),
      options: orders.map((order, index) => ({
        value: order,
        label: showsDifference
          ? DateTime.fromISO(isoDates[index]!, { locale: context.language }).toLocaleString(format)
          : report.t(`imports.options.${order}`),
      })),
    };
  });
}

function addYears(items: RowParts[], today: string, report: Report): RowParts[] {
  if (items.length === 0) return [];
  const firstYear = report.askQuestion("year", () => ({
    message: report.t("imports.questions.year", { text: items[0]!.row.axisCell }),
    options: range(OFFERED_YEAR_COUNT)
      .map((age) => String(parseInt(today, 10) - age))
      .map((year) => ({ value: year, label: year })),
  }));
  if (!firstYear) return [];

  // Dates start again for each tab, child or goal.
  const sequences = Object.values(
    groupBy(items, ({ row }) =>
      JSON.stringify([getPartName(row.layout.table), row.layout.table.axisColumn.index, row.child, row.goal]),
    ),
  );
  const offsets = listYearOffsets(sequences.map((sequence) => sequence.map(({ parts }) => parts)));
  return sequences.flatMap((sequence, sequenceIndex) =>
    sequence.map(({ row, parts }, index) => {
      const tabYear = /^20\d\d$/.exec(row.layout.table.grid.name)?.[0];
      const year = tabYear ? Number(tabYear) : Number(firstYear) + offsets[sequenceIndex]![index]!;
      return { row, parts: { ...parts, year } };
    }),
  );
}

function resolveDays(rows: DataRow[], context: DateContext, report: Report): DatedRow[] {
  const parseDate = memoize((cell: Cell) => parseCellDate(cell, true));
  const items = rows.flatMap((row) => {
    const date = parseDate(row.axisCell);
    return date ? { row, date } : addUnreadableDate(row, report);
  });
  const order = chooseOrder(items, context, report);
  if (!order) return [];

  const orderedItems = items.flatMap(({ row, date }) => {
    const parts = date.readings[order];
    return parts ? { row, parts } : addUnreadableDate(row, report);
  });
  const [withYear, withoutYear] = partition(orderedItems, ({ parts }) => parts.year !== undefined);
  return [...withYear, ...addYears(withoutYear, context.today, report)].flatMap(({ row, parts }) => {
    const date = formatIsoDate(parts);
    return date ? { row, date } : addUnreadableDate(row, report);
  });
}

function resolveMonths(rows: DataRow[], report: Report): DatedRow[] {
  if (rows.length === 0) return [];
  const { t } = report;
  const answer = report.askQuestion("months", () => ({
    message: t("imports.questions.months", { text: rows[0]!.axisCell }),
    options: [
      { value: "first-day", label: t("imports.options.firstDay") },
      { value: "skip", label: t("imports.options.skip") },
    ],
  }));
  return rows.flatMap((row) =>
    answer === "first-day"
      ? { row, date: parseCellMonth(row.axisCell)! }
      : addRowProblem(row, { key: "imports.problems.month", params: { text: row.axisCell } }, report),
  );
}

function resolveWrittenDates(rows: DataRow[], context: DateContext, report: Report): DatedRow[] {
  const monthCells = listMonthCells(uniq(rows.map(({ axisCell }) => axisCell)), context, report);
  if (!monthCells) return [];
  const monthCellSet = new Set(monthCells);
  const [monthRows, dayRows] = partition(rows, ({ axisCell }) => monthCellSet.has(axisCell));
  return [...resolveDays(dayRows, context, report), ...resolveMonths(monthRows, report)];
}

/** Spreads numbered sessions evenly between two dates that the user gives. */
function resolveSessionNumbers(rows: DataRow[], report: Report): DatedRow[] {
  const items = rows.flatMap((row) => {
    const number = parseSessionNumber(row.axisCell);
    return number === undefined ? addUnreadableDate(row, report) : { row, number };
  });
  const first = minBy(items, ({ number }) => number);
  const last = maxBy(items, ({ number }) => number);
  if (!first || !last) return [];

  const askForDate = (code: "firstDate" | "lastDate", number: number): string | undefined =>
    report.askQuestion(code, () => ({
      message: report.t(`imports.questions.${code}`, { number }),
      options: [],
    }));
  const span = last.number - first.number;
  const firstDate = askForDate("firstDate", first.number);
  const lastDate = span === 0 ? firstDate : askForDate("lastDate", last.number);
  if (!firstDate || !lastDate) return [];
  if (lastDate < firstDate) return addRowProblem(last.row, { key: "validation.endBeforeStart" }, report);
  return items.map(({ row, number }) => ({
    row,
    date: interpolateDate(firstDate, lastDate, (number - first.number) / (span || 1)),
  }));
}

/** The date of each row. A row without one is a problem, or waits for the answer to a question. */
export function resolveRowDates(rows: DataRow[], context: DateContext, report: Report): Map<DataRow, string> {
  const [numberedRows, writtenRows] = partition(rows, isNumbered);
  const datedRows = [
    ...resolveWrittenDates(writtenRows, context, report),
    ...resolveSessionNumbers(numberedRows, report),
  ];
  const dates = new Map<DataRow, string>();
  for (const { row, date } of datedRows) {
    const error = findImportDateError(date, context);
    if (error) addRowProblem(row, error, report);
    else dates.set(row, date);
  }
  return dates;
}
