import {
  convertRatioToPercent,
  parseTypedNumber,
  parseUnit,
  SECONDS_PER_UNIT,
  type SheetAnswers,
  type SheetEntry,
  type TimeUnit,
} from "@inchstones/core";
import { round } from "es-toolkit";
import { foldCellText } from "./cellText";
import type { Cell } from "./grid";

export type Result =
  /** `word` follows the number, as in "12 words". */
  | { kind: "number"; value: number; word?: string }
  | { kind: "percent"; value: number; ratio?: SheetEntry["ratio"] }
  /** `value` is in seconds. `writtenUnit` is set if the cell has only one. */
  | { kind: "time"; value: number; writtenUnit?: TimeUnit };

export type CellValue =
  Result | { kind: "none" } | { kind: "unreadable" } | { kind: "ambiguous"; question: keyof Notation };

export type Notation = Pick<SheetAnswers, "decimalMark" | "clock">;

const UNREADABLE: CellValue = { kind: "unreadable" };
const NO_RESULT = /^(-*|#?n\/?a|n\.a\.?|n\/d|abs(ent)?\.?|ausente|no data|sin datos|no aplica|null|nan)$/;
const RATIO = /^(\d+) ?(?:\/|out of|of|de) ?(\d+)(?: (?:trials|tries|intentos)| ?[(=] ?[\d.,]+ ?%\)?)?$/;
const CLOCK = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const QUANTITY = /([\d.,]+) ?([a-z]+)\.? ?/g;
const NUMBER_WITH_WORD = /^([\d.,]+)(?: ([a-z]{2,})| ?([xm]))$/;
const GROUPED_DECIMAL = /^(\d{1,3}(?:([ ,.'])\d{3})+)(?!\2)[.,](\d+)$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]\d\d?$/;

function parseNumber(text: string, decimalMark: Notation["decimalMark"]): CellValue {
  if (SCIENTIFIC.test(text)) return { kind: "number", value: Number(text.replace(",", ".")) };
  const grouped = GROUPED_DECIMAL.exec(text);
  if (grouped) return { kind: "number", value: Number(`${grouped[1]!.replace(/\D/g, "")}.${grouped[3]}`) };

  const parsed = parseTypedNumber(text);
  if (parsed.status === "ok") return { kind: "number", value: parsed.value };
  if (parsed.status !== "ambiguous") return UNREADABLE;
  if (!decimalMark) return { kind: "ambiguous", question: "decimalMark" };
  return { kind: "number", value: getMark(text) === decimalMark ? parsed.asDecimal : parsed.asInteger };
}

function getMark(text: string): Notation["decimalMark"] {
  return text.includes(",") ? "comma" : "point";
}

/** The decimal mark that `cell` proves, as "0,5" does and "1,200" does not. */
export function findDecimalMark(cell: Cell): Notation["decimalMark"] {
  return typeof cell === "string" && /^(\d{0,9}[.,](\d\d?|\d{4,20})|0[.,]\d{3}) ?%?$/.test(cell)
    ? getMark(cell)
    : undefined;
}

function parsePercent(text: string): CellValue | undefined {
  const number = /^(.+?) ?(%|percent|por ciento)$/.exec(text)?.[1] ?? /^% ?(.+)$/.exec(text)?.[1];
  if (number === undefined) return undefined;
  // No percent runs to thousands.
  const parsed = parseNumber(number, getMark(number));
  return parsed.kind === "number" ? { kind: "percent", value: parsed.value } : UNREADABLE;
}

function parseRatio(text: string): CellValue | undefined {
  const match = RATIO.exec(text);
  if (!match) return undefined;
  const ratio = { count: Number(match[1]), outOf: Number(match[2]) };
  if (ratio.outOf === 0 || ratio.count > ratio.outOf) return UNREADABLE;
  return { kind: "percent", value: convertRatioToPercent(ratio), ratio };
}

function parseClock(text: string, clock: Notation["clock"]): CellValue | undefined {
  const [, first, second, third] = CLOCK.exec(text) ?? [];
  if (!first) return undefined;
  const firstUnit = third ? "hours" : clock;
  if (!firstUnit) return { kind: "ambiguous", question: "clock" };
  const value =
    (Number(first) * 60 + Number(second)) * (SECONDS_PER_UNIT[firstUnit] / 60) + Number(third ?? 0);
  return { kind: "time", value };
}

/** "5 min" or "1m 30s". On its own, "5m" may be metres. */
function parseTime(text: string, decimalMark: Notation["decimalMark"]): CellValue | undefined {
  const quantities = [...text.matchAll(QUANTITY)];
  if (quantities.map(([match]) => match).join("") !== text) return undefined;

  const units: TimeUnit[] = [];
  let seconds = 0;
  for (const [, number, word] of quantities) {
    const unit = word === "m" && quantities.length > 1 ? "minutes" : parseUnit(word!);
    if (!unit || unit === "percent" || units.includes(unit)) return undefined;
    const parsed = parseNumber(number!, decimalMark);
    if (parsed.kind !== "number") return parsed;
    units.push(unit);
    seconds += parsed.value * SECONDS_PER_UNIT[unit];
  }
  return { kind: "time", value: round(seconds, 3), writtenUnit: units.length === 1 ? units[0] : undefined };
}

function parseCount(text: string, decimalMark: Notation["decimalMark"]): CellValue {
  const [, number = text, word, letter] = NUMBER_WITH_WORD.exec(text) ?? [];
  const parsed = parseNumber(number, decimalMark);
  return parsed.kind === "number" ? { ...parsed, word: word ?? letter } : parsed;
}

export function parseCellValue(cell: Cell, { decimalMark, clock }: Notation = {}): CellValue {
  if (typeof cell === "number") return { kind: "number", value: cell };
  if (cell === "") return { kind: "none" };
  const text = foldCellText(cell)?.replace("٪", "%");
  if (text === undefined) return UNREADABLE;
  if (NO_RESULT.test(text)) return { kind: "none" };
  if (!/\d/.test(text)) return UNREADABLE;
  return (
    parseRatio(text) ??
    parsePercent(text) ??
    parseClock(text, clock) ??
    parseTime(text, decimalMark) ??
    parseCount(text, decimalMark)
  );
}

export function isTextCell(cell: Cell): boolean {
  return parseCellValue(cell).kind === "unreadable";
}

export function isResultCell(cell: Cell): boolean {
  return !["none", "unreadable"].includes(parseCellValue(cell).kind);
}
