import type { Language } from "@inchstones/core";
import { DateTime } from "luxon";
import { formatIsoDate, parseCellDate, parseCellMonth } from "./cellDates";
import type { Cell } from "./grid";
import type { Report } from "./report";

const STARTS_WITH_LETTER = /^\p{L}/u;

/** True for "Nov 4" or "Nov 28", whose number cannot be a year. */
function isMonthAndDay(cell: Cell, today: string): boolean {
  if (!STARTS_WITH_LETTER.test(String(cell)) || parseCellDate(cell)?.hasYear !== false) return false;
  const firstDay = parseCellMonth(cell);
  return !firstDay || parseInt(firstDay, 10) > parseInt(today, 10);
}

/**
 * Those of `cells` that name a month and no day. Asks about "Nov-25", unless another cell shows that it is a day, and
 * is undefined until that is answered.
 */
export function listMonthCells(
  cells: Cell[],
  { today, language }: { today: string; language: Language },
  report: Report,
): Cell[] | undefined {
  const candidates = cells.filter(parseCellMonth);
  const example = candidates.find((cell) => parseCellDate(cell));
  const certainCells = candidates.filter((cell) => !parseCellDate(cell));
  if (!example || cells.some((cell) => isMonthAndDay(cell, today))) return certainCells;

  const month = DateTime.fromISO(parseCellMonth(example)!, { locale: language });
  const day = DateTime.fromISO(formatIsoDate(parseCellDate(example)!.readings.mdy!)!, { locale: language });
  const answer = report.askQuestion("monthNumber", () => ({
    message: report.t("imports.questions.monthNumber", { text: example }),
    options: [
      { value: "day", label: day.toLocaleString({ month: "long", day: "numeric" }) },
      { value: "year", label: month.toLocaleString({ month: "long", year: "numeric" }) },
    ],
  }));
  if (!answer) return undefined;
  return answer === "day" ? certainCells : candidates;
}
