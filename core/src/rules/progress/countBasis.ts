import { groupBy, round, sumBy } from "es-toolkit";
import { DAY_MS } from "../../durations";
import type { CountBasis } from "../../validators/goals";
import type { DayNumberLookup } from "./calendarDays";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX, type SeriesEntry } from "./entrySeries";

/** Hides the floating-point error of a sum, so that 0.1 and 0.7 reach a target of 0.8. */
export const SUM_DECIMALS = 6;

/** A basis whose sum is a result only if it covers the whole week or month. */
export type Span = Extract<CountBasis, "week" | "month">;

/** A value in its goal's basis, with the entries of its session, day or span. */
export interface Result extends SeriesEntry {
  entries: SeriesEntry[];
  /** True for the sum of a day or span that has not ended. */
  isOpen?: boolean;
  /** True for the sum of a span that began before logging did. */
  lacksStart?: boolean;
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

export function isSpan(basis: CountBasis | undefined): basis is Span {
  return basis === "week" || basis === "month";
}

/** The day number on which the week or month that contains `epochMs` starts. */
export function getSpanStartDay(
  span: Span,
  epochMs: number,
  { getDayNumber, weekStartDay = 1 }: Calendar,
): number {
  const day = getDayNumber(epochMs);
  const date = new Date(day * DAY_MS);
  return day - (span === "month" ? date.getUTCDate() - 1 : (date.getUTCDay() - weekStartDay + 7) % 7);
}

/** Identifies the day, week or month of `entry`, if `basis` is one of those, and otherwise its session. */
export function getPeriodKey(basis: CountBasis, entry: SeriesEntry, calendar: Calendar): number | string {
  if (isSpan(basis)) return getSpanStartDay(basis, entry.time, calendar);
  return basis === "day" ? calendar.getDayNumber(entry.time) : entry.sessionId;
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
    case "week":
    case "month":
      return Object.values(groupBy(entries, (entry) => getPeriodKey(basis, entry, options))).map(sumEntries);
    case "total":
      return entries.map((entry) => {
        const previousTotal = round(total, SUM_DECIMALS);
        total += entry.value;
        return { ...createResult(entry, round(total, SUM_DECIMALS)), previousTotal };
      });
  }
}
