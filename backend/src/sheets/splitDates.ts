import { MONTH_NAMES } from "./cellDates";
import { foldCellText } from "./cellText";
import type { Cell, Grid } from "./grid";
import { findLabelRole } from "./labels";

const MAX_HEADER_INDEX = 20;
const PART_LABELS = [/^(day|dia)$/, /^(month|mes)$/, /^(year|ano)$/];

/** The indexes of the day, month and year labels in `row`, each -1 if absent. */
function findPartIndexes(row: Cell[]): [number, number, number] {
  const labels = row.map((cell) => foldCellText(String(cell)) ?? "");
  return PART_LABELS.map((pattern) => labels.findIndex((label) => pattern.test(label))) as [
    number,
    number,
    number,
  ];
}

function isSplitDateHeader(row: Cell[], nextRow: Cell[] = []): boolean {
  const [dayIndex, monthIndex] = findPartIndexes(row);
  return (
    monthIndex !== -1 && Number(nextRow[dayIndex]) > 0 && !row.some((cell) => findLabelRole(cell) === "date")
  );
}

/** Replaces Day, Month and Year columns with one column of dates, at the index of Day. */
export function joinSplitDates(grid: Grid): Grid {
  const { rows } = grid;
  const headerIndex = rows
    .slice(0, MAX_HEADER_INDEX)
    .findIndex((row, index) => isSplitDateHeader(row, rows[index + 1]));
  if (headerIndex === -1) return grid;

  const partIndexes = findPartIndexes(rows[headerIndex]!);
  function joinRow(row: Cell[], rowIndex: number): Cell[] {
    const [day, month, year = ""] = partIndexes.map((index) => row[index]);
    const date = `${day} ${MONTH_NAMES[0]![Number(month) - 1] ?? month} ${year}`.trim();
    return row
      .map((cell, index) => (partIndexes.includes(index) ? "" : cell))
      .with(partIndexes[0], rowIndex === headerIndex ? "Date" : date);
  }
  return { ...grid, rows: rows.map((row, index) => (index < headerIndex ? row : joinRow(row, index))) };
}
