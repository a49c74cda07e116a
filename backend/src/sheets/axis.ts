import { compact, maxBy, range, uniq } from "es-toolkit";
import { parseCellDate, parseCellMonth, parseSessionNumber } from "./cellDates";
import { parseCellValue } from "./cellValues";
import { listFilledCells, transposeGrid, type Cell, type Grid } from "./grid";
import { findLabelRole } from "./labels";

/** The column that says when each row happened. If the sheet's dates run across, `grid` is transposed. */
export interface Axis {
  grid: Grid;
  columnIndex: number;
  kind: "date" | "month" | "session";
}

interface Candidate extends Omit<Axis, "grid"> {
  isTransposed: boolean;
  score: number;
}

const SAMPLE_CELL_COUNT = 200;
const MAX_CANDIDATE_COUNT = 100;
/** A label outweighs the gaps in its column, when another column has dates too. */
const LABEL_WEIGHT = 3;
const SHORT_DATE = /^\d\d?\/\d\d?$/;

export function isAxisLabel(cell: Cell): boolean {
  const role = findLabelRole(cell);
  return role === "date" || role === "session";
}

function scoreDates(cells: Cell[]): number {
  const labelIndex = cells.findIndex(isAxisLabel);
  const hasLabel = labelIndex !== -1;
  if (
    !hasLabel &&
    findLabelRole(cells[cells.findIndex((cell) => parseCellDate(cell)) - 1] ?? "") === "otherDate"
  )
    return 0;
  const dateCount = uniq(cells.slice(labelIndex + 1)).filter((cell) => parseCellDate(cell, hasLabel)).length;
  return hasLabel ? dateCount * LABEL_WEIGHT : dateCount;
}

/** A few months among other cells are titles. */
function scoreMonths(cells: Cell[]): number {
  const monthCount = cells.filter(parseCellMonth).length;
  const cellCount = listFilledCells(cells.slice(cells.findIndex(parseCellMonth))).length;
  return monthCount > cellCount / 2 && (monthCount > 1 || cells.some(isAxisLabel)) ? monthCount : 0;
}

/** Without a label, numbers must name themselves, as in "Session 3", or count up from 1. */
function scoreSessionNumbers(cells: Cell[]): number {
  const numberCells = cells.filter((cell) => parseSessionNumber(cell) !== undefined);
  if (cells.some(isAxisLabel)) return numberCells.length * LABEL_WEIGHT;
  const isSequence = numberCells.every(
    (cell, index) => Number.isNaN(Number(cell)) || Number(cell) === index + 1,
  );
  return isSequence && numberCells.length > 1 ? numberCells.length : 0;
}

function findBestCandidate(
  { rows, columnCount }: Grid,
  kind: Axis["kind"],
  scoreCells: (cells: Cell[]) => number,
): Candidate | undefined {
  const columnSamples = range(Math.min(columnCount, MAX_CANDIDATE_COUNT)).map((columnIndex) =>
    rows.slice(0, SAMPLE_CELL_COUNT).map((row) => row[columnIndex]!),
  );
  const rowSamples = rows.slice(0, MAX_CANDIDATE_COUNT).map((row) => row.slice(0, SAMPLE_CELL_COUNT));
  const listCandidates = (samples: Cell[][], isTransposed: boolean): Candidate[] =>
    samples.map((cells, columnIndex) => ({ columnIndex, kind, isTransposed, score: scoreCells(cells) }));
  const candidates = [...listCandidates(columnSamples, false), ...listCandidates(rowSamples, true)];
  return maxBy(
    candidates.filter(({ score }) => score > 0),
    ({ score }) => score,
  );
}

/** True for dates such as "9/1" and "9/8", but not for results such as "8/10" and "7/10". */
function hasShortDates(cells: Cell[]): boolean {
  const dates = cells
    .slice(0, SAMPLE_CELL_COUNT)
    .filter((cell) => SHORT_DATE.test(String(cell)) && parseCellDate(cell, true));
  const totals = dates.map((cell) => {
    const value = parseCellValue(cell);
    return value.kind === "percent" ? value.ratio?.outOf : undefined;
  });
  return dates.length > 1 && totals.some((total) => total === undefined || total !== totals[0]);
}

/** Without a label or a year, dates are known only in the first column, or above every result. */
function findShortDateCandidate({ rows }: Grid): Candidate | undefined {
  const candidate = { kind: "date", score: 1 } as const;
  if (hasShortDates(rows.map((row) => row[0]!))) return { ...candidate, columnIndex: 0, isTransposed: false };
  const rowIndex = rows.findIndex((row) => row.some((cell) => SHORT_DATE.test(String(cell))));
  return hasShortDates(rows[rowIndex] ?? [])
    ? { ...candidate, columnIndex: rowIndex, isTransposed: true }
    : undefined;
}

function findMonthOrSessionCandidate(grid: Grid): Candidate | undefined {
  const candidates = [
    findBestCandidate(grid, "month", scoreMonths),
    findBestCandidate(grid, "session", scoreSessionNumbers),
  ];
  return maxBy(compact(candidates), ({ score }) => score);
}

export function findAxis(grid: Grid): Axis | undefined {
  let best = findBestCandidate(grid, "date", scoreDates);
  // One date without a label may only be part of a title.
  if (!best || best.score === 1)
    best = findMonthOrSessionCandidate(grid) ?? findShortDateCandidate(grid) ?? best;
  if (!best) return undefined;
  return {
    grid: best.isTransposed ? transposeGrid(grid) : grid,
    columnIndex: best.columnIndex,
    kind: best.kind,
  };
}
