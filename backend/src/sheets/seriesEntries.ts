import {
  convertRatioToPercent,
  foldSearchText,
  LIMITS,
  parseUnit,
  SECONDS_PER_UNIT,
  type SheetEntry,
} from "@inchstones/core";
import { round, uniq } from "es-toolkit";
import { parseCellValue } from "./cellValues";
import { findHeaderTotal, findHeaderUnit } from "./labels";
import { formatCellName, truncateText, type Report } from "./report";
import { getCell, getLocation, type DataRow } from "./rows";
import type { Reading, Series } from "./series";
import type { Column } from "./tables";
import { getWeekdayDate } from "./weekdayColumns";

type Measurement = Pick<SheetEntry, "value" | "unit" | "ratio">;

/** What the rest of a series says about a number that has no unit of its own. */
interface SeriesContext {
  headerUnit: SheetEntry["unit"];
  hasTimes: boolean;
  /** The unit in which all of the series' times are written, if there is one. */
  writtenUnit: SheetEntry["unit"];
  /** The 10 of a header such as "Asks (out of 10)". */
  headerTotal: number | undefined;
  /** True for a number that is a share of 1, as 0.8 is of 80%. */
  isFraction(value: number): boolean;
  isCountedWord(word: string): boolean;
}

function readNumber(row: DataRow, column: Column | undefined): number | undefined {
  const value = parseCellValue(getCell(row, column));
  return value.kind === "number" ? value.value : undefined;
}

/** Asks whether 0.8 is 80%, if no number of the series is above 1 or it is known to hold percents. */
function askAboutFractions(
  { name, readings }: Series,
  headerUnit: SheetEntry["unit"],
  report: Report,
): SeriesContext["isFraction"] {
  const values = readings.flatMap(({ row, result }) =>
    result.kind === "number" && !result.word && getCell(row, row.layout.unitColumn) === ""
      ? result.value
      : [],
  );
  const areAllFractions = values.every((value) => value >= 0 && value <= 1);
  const holdsPercents =
    headerUnit === "percent" || readings.some(({ result }) => result.kind === "percent" && !result.ratio);
  const example =
    values.find((value) => value > 0 && value < 1) ??
    (holdsPercents && areAllFractions && values.find((value) => value === 1));
  if (!example || !(holdsPercents || (areAllFractions && !headerUnit))) return () => false;

  const { t } = report;
  const params = {
    column: name,
    value: example,
    percent: convertRatioToPercent({ count: example, outOf: 1 }),
  };
  const answer = report.askQuestion("fractions", () => ({
    message: t("imports.questions.fractions", params),
    options: [
      { value: "percent", label: t("imports.options.percent", params) },
      { value: "as-written", label: t("imports.options.asWritten", params) },
    ],
  }));
  return (value) => answer === "percent" && (areAllFractions || value < 1);
}

/** "12 words" is a count if the header or most of the series has that word. A lone "3 prompted" is not. */
function createWordCheck({ name, readings }: Series): SeriesContext["isCountedWord"] {
  const getStem = (word: string): string => word.replace(/e?s?$/, "");
  const stemCounts = new Map<string, number>();
  for (const { result } of readings) {
    if (result.kind === "number" && result.word)
      stemCounts.set(getStem(result.word), (stemCounts.get(getStem(result.word)) ?? 0) + 1);
  }
  const knownStems = new Set(
    [...foldSearchText(name).split(/[^a-z]+/), "x", "times", "veces", "vez"].map(getStem),
  );
  return (word) => knownStems.has(getStem(word)) || stemCounts.get(getStem(word))! > readings.length / 2;
}

function describeSeries(series: Series, report: Report): SeriesContext {
  const [{ row, column }] = series.readings as [Reading];
  const headerUnit =
    findHeaderUnit(`${column.header} (${column.subheader})`) ??
    (row.layout.unitColumn ? undefined : findHeaderUnit(row.goal));
  const writtenUnits = uniq(
    series.readings.flatMap(({ result }) => (result.kind === "time" ? [result.writtenUnit] : [])),
  );
  return {
    headerUnit,
    hasTimes: writtenUnits.length > 0,
    writtenUnit: writtenUnits.length === 1 ? writtenUnits[0] : undefined,
    headerTotal: findHeaderTotal(`${column.header} ${column.subheader}`),
    isFraction: askAboutFractions(series, headerUnit, report),
    isCountedWord: createWordCheck(series),
  };
}

/** For a "Correct" column, the number in the "Total" column beside it. */
function findRowTotal({ row, column }: Reading): number | undefined {
  if (column.role !== "correct") return undefined;
  const totalColumns = row.layout.resultColumns.filter(({ role }) => role === "total");
  const position = row.layout.resultColumns.filter(({ role }) => role === "correct").indexOf(column);
  return readNumber(row, totalColumns[position]);
}

/** Undefined if the unit of the reading is unclear. */
function measureReading(reading: Reading, context: SeriesContext): Measurement | undefined {
  const { row, result } = reading;
  const { value } = result;
  if (result.kind === "percent") return { value, unit: "percent", ratio: result.ratio };
  if (result.kind === "time") return { value, unit: "seconds" };
  if (result.word) return !context.hasTimes && context.isCountedWord(result.word) ? { value } : undefined;

  const unit = parseUnit(String(getCell(row, row.layout.unitColumn))) ?? context.headerUnit;
  if (context.hasTimes) {
    const timeUnit = unit ?? context.writtenUnit;
    if (!timeUnit || timeUnit === "percent") return undefined;
    return { value: round(value * SECONDS_PER_UNIT[timeUnit], 3), unit: "seconds" };
  }
  if (!context.isFraction(value)) {
    const outOf = unit ? undefined : (findRowTotal(reading) ?? context.headerTotal);
    return { value, unit, ratio: outOf ? { count: value, outOf } : undefined };
  }
  const ratio = { count: value, outOf: 1 };
  return { value: convertRatioToPercent(ratio), unit: "percent", ratio };
}

function readObservedMinutes(row: DataRow): number | undefined {
  const minutes = Math.round(readNumber(row, row.layout.minutesColumn) ?? 0);
  return minutes >= 1 && minutes <= LIMITS.durationMinutes ? minutes : undefined;
}

/** The entries of the rows that have a date in `dates`, in the order in which they happened. */
export function listSeriesEntries(series: Series, dates: Map<DataRow, string>, report: Report): SheetEntry[] {
  const context = describeSeries(series, report);
  const entries = series.readings.flatMap((reading) => {
    const { row, column } = reading;
    const location = getLocation(row.layout.table, row.rowIndex, column, report);
    const measurement = measureReading(reading, context);
    if (!measurement)
      report.addProblem(location, {
        key: "imports.problems.unit",
        params: { text: truncateText(getCell(row, column)) },
      });
    const date = dates.get(row);
    if (!measurement || !date) return [];
    const weekday = row.layout.weekdaysByColumnIndex.get(column.index);
    return {
      date: weekday === undefined ? date : getWeekdayDate(row.layout.table, date, weekday),
      column: series.name,
      ...measurement,
      cell: formatCellName(location),
      observedMinutes: readObservedMinutes(row),
    };
  });
  const isNewestFirst = entries.length > 0 && entries[0]!.date > entries.at(-1)!.date;
  return isNewestFirst ? entries.reverse() : entries;
}
