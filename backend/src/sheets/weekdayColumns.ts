import { maxBy, range, takeWhile } from "es-toolkit";
import { DateTime } from "luxon";
import { WEEKDAY_NAMES } from "./cellDates";
import { foldCellText } from "./cellText";
import type { Table } from "./tables";

const DAYS_PER_WEEK = 7;
const FRIDAY = 5;
const MIN_COLUMN_COUNT = 3;
const WEEK_ENDING_LABEL = /\b(end(ing|ed|s)?|w\/e|termina|fin)\b/i;

/** The days after Monday that each column stands for, by column index, if headers such as Mon, Tue, Wed are adjacent. */
export function findWeekdayColumns({ columns }: Table): Map<number, number> {
  const headers = columns.map(({ header }) => foldCellText(header)?.replace(/\.$/, ""));
  const listRun = (names: string[], firstPosition: number, firstWeekday: number): [number, number][] =>
    takeWhile(range(DAYS_PER_WEEK), (offset) => {
      const header = headers[firstPosition + offset];
      return Boolean(header && names[(firstWeekday + offset) % DAYS_PER_WEEK]!.startsWith(header));
    }).map((offset) => [columns[firstPosition + offset]!.index, (firstWeekday + offset) % DAYS_PER_WEEK]);

  for (const position of columns.keys()) {
    const runs = WEEKDAY_NAMES.flatMap((names) =>
      names.map((_, weekday) => listRun(names, position, weekday)),
    );
    const longestRun = maxBy(runs, (run) => run.length)!;
    if (longestRun.length >= MIN_COLUMN_COUNT) return new Map(longestRun);
  }
  return new Map();
}

/** The date that is `weekday` days after Monday, in the week that `weekDate` names. */
export function getWeekdayDate({ axisColumn }: Table, weekDate: string, weekday: number): string {
  const date = DateTime.fromISO(weekDate, { zone: "utc" });
  // A weekend date starts its week. A working day is within a week that starts on Monday.
  let weekStart = date.weekday > FRIDAY ? date : date.startOf("week");
  if (WEEK_ENDING_LABEL.test(axisColumn.header)) weekStart = date.minus({ days: DAYS_PER_WEEK - 1 });
  const days = (weekday + 1 - weekStart.weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return weekStart.plus({ days }).toISODate()!;
}
