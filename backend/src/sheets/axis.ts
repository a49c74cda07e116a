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

type Candidate = Axis & { score: number };

const SAMPLE_ROW_COUNT = 200;
const SAMPLE_COLUMN_COUNT = 100;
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
  grids: Grid[],
  kind: Axis["kind"],
  scoreCells: (cells: Cell[]) => number,
): Candidate | undefined {
  const candidates = grids.flatMap((grid) => {
    const rows = grid.rows.slice(0, SAMPLE_ROW_COUNT);
    return range(Math.min(grid.columnCount, SAMPLE_COLUMN_COUNT)).map((columnIndex) => ({
      grid,
      columnIndex,
      kind,
      score: scoreCells(rows.map((row) => row[columnIndex]!)),
    }));
  });
  return maxBy(
    candidates.filter(({ score }) => score > 0),
    ({ score }) => score,
  );
}

export function findAxis(grid: Grid): Axis | undefined {
  const orientations = [grid, transposeGrid(grid)];
  const dateAxis = findBestCandidate(orientations, "date", scoreDates);
  // One date without a label may only be part of a title.
  if (dateAxis && dateAxis.score > 1) return dateAxis;
  return findBestCandidate(orientations, "session", scoreSessionNumbers) ?? dateAxis;
}
