import { groupBy, round, sumBy } from "es-toolkit";
import type { CountBasis } from "../../validators/goals";
import type { DayNumberLookup } from "./calendarDays";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX, type SeriesEntry } from "./entrySeries";

/** Hides the floating-point error of a sum, so that 0.1 and 0.7 reach a target of 0.8. */
const SUM_DECIMALS = 6;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** A value in its goal's basis, with the entries of its session, day or week. */
export interface Result extends SeriesEntry {
  entries: SeriesEntry[];
  /** True for the sum of a day or week that has not ended. */
  isOpen?: boolean;
}

export interface Calendar {
  getDayNumber: DayNumberLookup;
  /** 1 for Monday and 7 for Sunday. */
  weekStartDay?: number;
}

export interface BasisOptions extends Calendar {
  /** A running total's amount before the first entry. */
  initialTotal: number;
}

export function calculateHourlyRate(count: number, minutes: number): number {
  return (count * 60) / minutes;
}

/** Consecutive weeks have consecutive numbers. */
export function getWeekNumber(epochMs: number, { getDayNumber, weekStartDay = 1 }: Calendar): number {
  return Math.floor((getDayNumber(epochMs) + EPOCH_WEEKDAY - weekStartDay) / 7);
}

function sumEntries(entries: SeriesEntry[]): Result {
  const last = entries.at(-1)!;
  return {
    entries,
    ...last,
    value: round(
      sumBy(entries, ({ value }) => value),
      SUM_DECIMALS,
    ),
    ...(entries.some(({ authorTag }) => authorTag !== last.authorTag) && { authorTag: NO_AUTHOR_TAG }),
    ...(entries.some(({ locationIndex }) => locationIndex !== last.locationIndex) && {
      locationIndex: NO_LOCATION_INDEX,
    }),
  };
}

/** Converts `entries`, oldest first, to `basis`. A count without minutes has no hourly rate. */
export function listResults(entries: SeriesEntry[], basis: CountBasis, options: BasisOptions): Result[] {
  const createResult = (entry: SeriesEntry, value: number): Result => ({ entries: [entry], ...entry, value });
  let total = options.initialTotal;
  switch (basis) {
    case "session":
      return entries.map((entry) => createResult(entry, entry.value));
    case "hour":
      return entries
        .filter(({ sampleSize }) => sampleSize > 0)
        .map((entry) => createResult(entry, calculateHourlyRate(entry.value, entry.sampleSize)));
    case "day":
      return Object.values(groupBy(entries, ({ time }) => options.getDayNumber(time))).map(sumEntries);
    case "week":
      return Object.values(groupBy(entries, ({ time }) => getWeekNumber(time, options))).map(sumEntries);
    case "total":
      return entries.map((entry) => {
        total += entry.value;
        return createResult(entry, round(total, SUM_DECIMALS));
      });
  }
}
