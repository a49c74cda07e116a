import { DAY_MS, type SheetAnswers } from "@inchstones/core";
import { range } from "es-toolkit";
import { foldCellText } from "./cellText";
import type { Cell } from "./grid";

export type DateOrder = NonNullable<SheetAnswers["dateOrder"]>;

export interface DateParts {
  year?: number;
  month: number;
  day: number;
}

/** What a cell means under each order in which it is a valid date. An unambiguous cell has the same under all. */
export interface CellDate {
  readings: Partial<Record<DateOrder, DateParts>>;
  hasYear: boolean;
}

export const DATE_ORDERS: DateOrder[] = ["dmy", "mdy", "ymd"];

const LOCALES = ["en", "es"];
export const MONTH_NAMES = LOCALES.map((locale) =>
  range(12).map((month) => new Date(2000, month).toLocaleString(locale, { month: "long" }).toLowerCase()),
);
/** For each locale, from Monday. */
export const WEEKDAY_NAMES = LOCALES.map((locale) =>
  range(7).map((day) =>
    foldCellText(new Date(2001, 0, 1 + day).toLocaleString(locale, { weekday: "long" }))!,
  ),
);
const FILLER_WORDS = /^(st|nd|rd|th|of|de|del|o)$/;
const TIME_OF_DAY = /(t|,? (at )?)\d{1,2}:\d\d.*$/;
/** The "9-13" of "March 9-13", whose second number is not a year. */
const DAY_RANGE = /(^| )\d\d?[a-z]{0,2} ?[/-] ?\d\d?[a-z]{0,2}( |$)/;
const MONTH_PATTERNS = [
  /^(?<month>[a-z]+)[ ,./'’-]*(?:del? )?(?<year>(?:19|20)?\d\d)$/,
  /^(?<month>\d\d?)[/-](?<year>20\d\d)$/,
  /^(?<year>20\d\d)[ /-](?<month>\d\d?|[a-z]+)$/,
];
const MIN_YEAR = 1950;
const LEAP_YEAR = 2000;
/** Excel counts days from here. The range covers 1982 to 2064. */
const SERIAL = { epochMs: Date.UTC(1899, 11, 30), min: 30_000, max: 60_000 };

/** Undefined if there is no such day. */
export function formatIsoDate({ year = LEAP_YEAR, month, day }: DateParts): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= MIN_YEAR && year <= 9999 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

function parseYear(text: string): number {
  if (text.length !== 2) return Number(text);
  return Number(text) + (Number(text) < 70 ? 2000 : 1900);
}

function buildParts(day: string, month: string | number, year: string | undefined): DateParts | undefined {
  const parts = {
    year: year === undefined ? undefined : parseYear(year),
    month: Number(month),
    day: Number(day),
  };
  return formatIsoDate(parts) ? parts : undefined;
}

function buildUnambiguousDate(parts: DateParts | undefined): CellDate | undefined {
  return parts && { readings: { dmy: parts, mdy: parts, ymd: parts }, hasYear: parts.year !== undefined };
}

function parseNumericDate([first, second, third, ...rest]: string[]): CellDate | undefined {
  if (!first || !second || rest.length > 0) return undefined;
  if (first.length === 4) return third ? buildUnambiguousDate(buildParts(third, second, first)) : undefined;
  const dmy = buildParts(first, second, third);
  const mdy = buildParts(second, first, third);
  const ymd = third ? buildParts(third, second, first) : undefined;
  return dmy || mdy || ymd ? { readings: { dmy, mdy, ymd }, hasYear: third !== undefined } : undefined;
}

/** From 1, or undefined if `word` names no month. */
function findMonth(word: string): number | undefined {
  const index = Math.max(...MONTH_NAMES.map((names) => names.findIndex((name) => name.startsWith(word))));
  return word.length < 3 || index === -1 ? undefined : index + 1;
}

function parseNamedDate(word: string, [first, second, ...rest]: string[]): CellDate | undefined {
  const month = findMonth(word);
  if (!month || !first || rest.length > 0) return undefined;
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  return day ? buildUnambiguousDate(buildParts(day, month, year)) : undefined;
}

/** A date that lost its format, such as 46085, or one without separators, such as 20260304. */
function parseDateNumber(value: number): CellDate | undefined {
  if (value >= SERIAL.min && value < SERIAL.max)
    return parseCellDate(new Date(SERIAL.epochMs + value * DAY_MS).toISOString());
  return parseNumericDate(/^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(String(value))?.slice(1) ?? []);
}

function isWeekday(word: string): boolean {
  return word.length >= 2 && WEEKDAY_NAMES.flat().some((name) => name.startsWith(word));
}

/** `isUnderDateLabel` also admits the forms that are otherwise results, such as "8/10" and 46085. */
export function parseCellDate(cell: Cell, isUnderDateLabel = false): CellDate | undefined {
  const text = foldCellText(String(cell))?.replace(TIME_OF_DAY, "");
  if (!text || /[^a-z\d ,./'()年月日-]/.test(text)) return undefined;
  if (/^\d{5,}([.,]\d+)?$/.test(text))
    return isUnderDateLabel ? parseDateNumber(parseInt(text, 10)) : undefined;

  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/[a-z]+/g) ?? []).filter((word) => !FILLER_WORDS.test(word));
  if (numbers.length === 3 ? words.every(isWeekday) : words.length === 0 && isUnderDateLabel)
    return parseNumericDate(numbers);
  if (DAY_RANGE.test(text)) return undefined;

  // "mar" is both March and the Spanish Tuesday, so a weekday is dropped only beside another word.
  const monthWords = words.length === 2 && isWeekday(words[0]!) ? words.slice(1) : words;
  return monthWords.length === 1 ? parseNamedDate(monthWords[0]!, numbers) : undefined;
}

/** The ISO date of the first day of "Jan 2026" or "2026-01". "Jan-26" is such a month, and also a `CellDate`. */
export function parseCellMonth(cell: Cell): string | undefined {
  const text = typeof cell === "string" ? (foldCellText(cell) ?? "") : "";
  const groups = MONTH_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!groups) return undefined;
  const month = findMonth(groups.month!) ?? Number(groups.month);
  return formatIsoDate({ year: parseYear(groups.year!), month, day: 1 });
}

/** The 3 of "3", "Session 3" or "#3". */
export function parseSessionNumber(cell: Cell): number | undefined {
  const match = /^(?:session|sesion|day|dia|week|semana|visita?|s)?[ #]*(\d{1,4})(?:\.0*)?$/.exec(
    foldCellText(String(cell)) ?? "",
  );
  return match ? Number(match[1]) : undefined;
}
