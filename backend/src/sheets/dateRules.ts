import { countDaysApart, shiftDate } from "@inchstones/core";
import { sumBy, uniq } from "es-toolkit";
import { DATE_ORDERS, formatIsoDate, type CellDate, type DateOrder, type DateParts } from "./cellDates";

/** A row that is out of order by less than this is a late addition, and not the start of another year. */
const MAX_DISORDER_DAYS = 45;
const DAYS_PER_MONTH = 31;
const DAYS_PER_YEAR = 12 * DAYS_PER_MONTH;

/** Nearly any "03/04/26" is also a date in 2003. That counts only if it puts the sheet into fewer years. */
function isYearFirstPlausible(dates: CellDate[]): boolean {
  if (!dates.every(({ readings }) => readings.ymd)) return false;
  const yearsIfFirst = uniq(dates.map(({ readings }) => readings.ymd?.year));
  const yearsIfLast = uniq(dates.map(({ readings }) => (readings.dmy ?? readings.mdy)?.year));
  return yearsIfLast.includes(undefined) || yearsIfFirst.length < yearsIfLast.length;
}

/** The orders that `dates` can be in, without those that change nothing. More than one means that it is ambiguous. */
export function listPossibleOrders(dates: CellDate[]): DateOrder[] {
  const orders = DATE_ORDERS.filter((order) => order !== "ymd" || isYearFirstPlausible(dates));
  const [first, ...others] = orders.filter((order) => dates.every(({ readings }) => readings[order]));
  // The sheet contradicts itself.
  if (!first) return orders;
  const differsFromFirst = (order: DateOrder): boolean =>
    dates.some(({ readings }) => formatIsoDate(readings[order]!) !== formatIsoDate(readings[first]!));
  return [first, ...others.filter(differsFromFirst)];
}

function countDaysBetween(from: DateParts, to: DateParts): number {
  return (to.month - from.month) * DAYS_PER_MONTH + to.day - from.day;
}

/** 1 if most steps go forward in time, and otherwise -1. December to January is a step forward. */
function findDirection(sequences: DateParts[][]): number {
  const steps = sequences.flatMap((dates) =>
    dates.slice(1).map((date, index) => countDaysBetween(dates[index]!, date)),
  );
  return sumBy(steps, (days) => Math.sign(Math.abs(days) > DAYS_PER_YEAR / 2 ? -days : days)) < 0 ? -1 : 1;
}

/** For dates without a year, how many years each is from the very first. Each of `sequences` is in the sheet's order. */
export function listYearOffsets(sequences: DateParts[][]): number[][] {
  const direction = findDirection(sequences);
  return sequences.map((dates) => {
    let previous = sequences[0]![0]!;
    let offset = 0;
    return dates.map((date) => {
      if (countDaysBetween(previous, date) * direction < -MAX_DISORDER_DAYS) offset += direction;
      previous = date;
      return offset;
    });
  });
}

/** The date that is `share` of the way from `firstDate` to `lastDate`. */
export function interpolateDate(firstDate: string, lastDate: string, share: number): string {
  return shiftDate(firstDate, Math.round(countDaysApart(firstDate, lastDate) * share));
}
