import { maxBy, range, uniq } from "es-toolkit";
import { parseCellDate, parseSessionNumber } from "./cellDates";
import { transposeGrid, type Cell, type Grid } from "./grid";
import { findLabelRole } from "./labels";

/** The column that says when each row happened. If the sheet's dates run across, `grid` is transposed. */
export interface Axis {
  grid: Grid;
  columnIndex: number;
  kind: "date" | "session";
}

interface Candidate extends Omit<Axis, "grid"> {
  isTransposed: boolean;
  score: number;
}

const SAMPLE_CELL_COUNT = 200;
const MAX_CANDIDATE_COUNT = 100;
/** A label outweighs the gaps in its column, when another column has dates too. */
const LABEL_WEIGHT = 3;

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

export function findAxis(grid: Grid): Axis | undefined {
  let best = findBestCandidate(grid, "date", scoreDates);
  // One date without a label may only be part of a title.
  if (!best || best.score === 1) best = findBestCandidate(grid, "session", scoreSessionNumbers) ?? best;
  if (!best) return undefined;
  return { grid: best.isTransposed ? transposeGrid(grid) : grid, columnIndex: best.columnIndex, kind: best.kind };
}
