import type { AppointmentPattern, VisitMark, VisitSlot } from "../../validators/schedule";
import { countDaysApart, isInSpan, shiftDate, type DateSpan } from "./dates";

/** The first day of `pattern` on or after `from`, or null if it has none. */
export function findNextPatternDate(pattern: AppointmentPattern, from: string): string | null {
  const { date, repeatWeeks, lastDate } = pattern;
  const elapsedDays = Math.max(0, countDaysApart(date, from));
  if (!repeatWeeks && elapsedDays > 0) return null;
  const intervalDays = 7 * (repeatWeeks ?? 1);
  const nextDate = shiftDate(date, Math.ceil(elapsedDays / intervalDays) * intervalDays);
  return lastDate && nextDate > lastDate ? null : nextDate;
}

/** A pattern that an edit replaced. It still governs the days up to `throughDate`. */
export interface PastPattern extends AppointmentPattern {
  throughDate: string;
  /** The zone that the child had then. Set once it has changed. */
  timeZone?: string;
}

type GoverningPattern = Omit<PastPattern, "throughDate">;

export interface Series extends AppointmentPattern {
  /** Oldest first. */
  pastPatterns: PastPattern[];
}

/** What was done to the visit that a series has on `date`. */
export interface VisitOverride {
  date: string;
  status: VisitMark;
  movedDate: string | null;
  movedTime: string | null;
}

export interface Occurrence {
  date: string;
  slot: VisitSlot;
  pattern: GoverningPattern;
  status: VisitMark;
  isMoved: boolean;
}

function getGoverningPattern(series: Series, date: string): GoverningPattern {
  return series.pastPatterns.find(({ throughDate }) => date <= throughDate) ?? series;
}

export function isSeriesDate(series: Series, date: string): boolean {
  return findNextPatternDate(getGoverningPattern(series, date), date) === date;
}

function listSeriesDates(series: Series, span: DateSpan): string[] {
  const dates: string[] = [];
  for (const pattern of [...series.pastPatterns, series]) {
    const { repeatWeeks, lastDate } = pattern;
    let date = findNextPatternDate(pattern, span.from);
    while (date && date <= span.to && date <= (lastDate ?? date)) {
      if (getGoverningPattern(series, date) === pattern) dates.push(date);
      date = repeatWeeks ? shiftDate(date, 7 * repeatWeeks) : null;
    }
  }
  return dates;
}

export function buildOccurrence(series: Series, date: string, override?: VisitOverride): Occurrence {
  const slotDate = override?.movedDate ?? date;
  const pattern = getGoverningPattern(series, slotDate);
  return {
    date,
    slot: { date: slotDate, time: override?.movedTime ?? pattern.time },
    pattern,
    status: override?.status ?? "planned",
    isMoved: Boolean(override?.movedDate),
  };
}

/** The visits of `series` that take place within `span`, after any move. */
export function listOccurrences(series: Series, overrides: VisitOverride[], span: DateSpan): Occurrence[] {
  const overridesByDate = new Map(overrides.map((override) => [override.date, override]));
  return [...new Set([...listSeriesDates(series, span), ...overridesByDate.keys()])]
    .map((date) => buildOccurrence(series, date, overridesByDate.get(date)))
    .filter(({ slot }) => isInSpan(slot.date, span));
}

export function extractPattern(source: AppointmentPattern): AppointmentPattern {
  const { date, time, durationMin, locationType, repeatWeeks, lastDate } = source;
  return { date, time, durationMin, locationType, repeatWeeks, lastDate };
}

/** The first day on or after `from` on which the series' current pattern puts a visit. */
export function findNextSeriesDate(series: Series, from: string): string | null {
  const throughDate = series.pastPatterns.at(-1)?.throughDate;
  return findNextPatternDate(series, throughDate && throughDate >= from ? shiftDate(throughDate, 1) : from);
}

/** Applies `pattern` to the days after `throughDate`, and keeps every visit up to that day as it was. */
export function changeSeries(series: Series, pattern: AppointmentPattern, throughDate: string): Series {
  const isAlreadyKept = series.pastPatterns.some((past) => past.throughDate >= throughDate);
  const addedPatterns = isAlreadyKept ? [] : [{ ...extractPattern(series), throughDate }];
  return { ...pattern, pastPatterns: [...series.pastPatterns, ...addedPatterns] };
}

/** Keeps every visit up to `throughDate` at its instant in `timeZone`, which the child is about to leave. */
export function pinPastVisits(series: Series, timeZone: string, throughDate: string): PastPattern[] {
  return changeSeries(series, series, throughDate).pastPatterns.map((past) => ({ timeZone, ...past }));
}
