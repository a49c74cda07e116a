import { maxBy, range, takeRightWhile } from "es-toolkit";
import { isAxisLabel, type Axis } from "./axis";
import { parseCellDate, parseCellMonth, parseSessionNumber } from "./cellDates";
import { isResultCell, isTextCell } from "./cellValues";
import { listFilledCells, type Cell, type Grid } from "./grid";

export interface Column {
  index: number;
  /** Empty for an unnamed column. */
  header: string;
  /** The cell of a second header row, which often gives the unit. */
  subheader: string;
  /** A heading above the header, which can span several columns. */
  group: string;
}

/** A header and the rows under it. One tab can hold several, stacked or side by side. */
export interface Table {
  grid: Grid;
  title: string;
  axisKind: Axis["kind"];
  axisColumn: Column;
  /** Without `axisColumn`. */
  columns: Column[];
  rowIndexes: number[];
}

const MAX_TITLE_ROWS = 3;

function isAxisValue({ kind }: Axis, cell: Cell): boolean {
  if (kind === "month") return parseCellMonth(cell) !== undefined;
  return (kind === "date" ? parseCellDate(cell, true) : parseSessionNumber(cell)) !== undefined;
}

/** The row with the most text above the first row of data, or -1. */
function findUnlabelledHeader(axis: Axis, firstDataIndex: number): number {
  const countText = (rowIndex: number): number =>
    axis.grid.rows[rowIndex]!.filter((cell, index) => index !== axis.columnIndex && isTextCell(cell)).length;
  return maxBy(range(firstDataIndex).reverse().filter(countText), countText) ?? -1;
}

/** Starts with -1 if the first rows have no header. */
function listHeaderIndexes(axis: Axis): number[] {
  const {
    grid: { rows },
    columnIndex,
  } = axis;
  const hasSeveralCells = (row: Cell[]): boolean => listFilledCells(row).length > 1;
  const isHeader = (row: Cell[]): boolean =>
    isAxisLabel(row[columnIndex]!) && hasSeveralCells(row) && !row.some((cell) => parseCellDate(cell));
  const labelledIndexes = range(rows.length).filter((index) => isHeader(rows[index]!));
  const firstDataIndex = rows.findIndex(
    (row) => isAxisValue(axis, row[columnIndex]!) && hasSeveralCells(row),
  );
  if (firstDataIndex === -1 || labelledIndexes[0]! < firstDataIndex) return labelledIndexes;
  return [findUnlabelledHeader(axis, firstDataIndex), ...labelledIndexes];
}

/** True for a title or a second header row: text, without a date or a result. */
function isHeadingRow(axis: Axis, row: Cell[]): boolean {
  return !isAxisValue(axis, row[axis.columnIndex]!) && !row.some(isResultCell) && row.some(isTextCell);
}

/** A merged cell has its text in its first column only. */
function fillRight(cells: Cell[]): string[] {
  let lastText = "";
  return cells.map((cell) => (lastText = String(cell) || lastText));
}

function buildColumns({ rows, columnCount }: Grid, headerIndex: number, hasSubheader: boolean): Column[] {
  const header = rows[headerIndex] ?? [];
  const subheaders = hasSubheader ? rows[headerIndex + 1]! : [];
  const filledHeader = fillRight(header);
  const groups = fillRight(rows[headerIndex - 1] ?? []);
  return range(columnCount).map((index) => {
    const subheader = String(subheaders[index] ?? "");
    const sharesHeader = [index, index + 1].some(
      (position) => header[position] === "" && subheaders[position],
    );
    return {
      index,
      subheader,
      header: sharesHeader ? `${filledHeader[index]} ${subheader}`.trim() : String(header[index] ?? ""),
      group: groups[index] ?? "",
    };
  });
}

/** Splits `columns` wherever the header of the axis is repeated. */
function splitSideBySide(columns: Column[], axisIndex: number): Pick<Table, "axisColumn" | "columns">[] {
  const { header } = columns[axisIndex]!;
  const axisColumns = isAxisLabel(header)
    ? columns.filter((column) => column.header === header)
    : [columns[axisIndex]!];
  const offset = axisColumns[0]!.index;
  return axisColumns.map((axisColumn, position) => ({
    axisColumn,
    columns: columns
      .slice(axisColumn.index - offset, (axisColumns[position + 1]?.index ?? Infinity) - offset)
      .filter((column) => column !== axisColumn),
  }));
}

export function listTables(axis: Axis): Table[] {
  const { grid, columnIndex, kind } = axis;
  const headerIndexes = listHeaderIndexes(axis);
  const titleRows = headerIndexes.map((headerIndex, position) => {
    const startIndex = Math.max((headerIndexes[position - 1] ?? -1) + 1, headerIndex - MAX_TITLE_ROWS);
    return takeRightWhile(grid.rows.slice(startIndex, Math.max(headerIndex, 0)), (row) =>
      isHeadingRow(axis, row),
    );
  });

  let title = "";
  return headerIndexes.flatMap((headerIndex, position) => {
    const endIndex =
      (headerIndexes[position + 1] ?? grid.rows.length) - (titleRows[position + 1]?.length ?? 0);
    const nextRow = grid.rows[headerIndex + 1];
    const hasSubheader = headerIndex >= 0 && nextRow?.[columnIndex] === "" && isHeadingRow(axis, nextRow);
    const rowIndexes = range(headerIndex + (hasSubheader ? 2 : 1), endIndex);
    if (rowIndexes.length === 0) return [];

    return splitSideBySide(buildColumns(grid, headerIndex, hasSubheader), columnIndex).map(
      ({ axisColumn, columns }) => {
        const titleCells = titleRows[position]!.flatMap((row) =>
          [axisColumn, ...columns].map(({ index }) => row[index]!),
        );
        // A header that is repeated without a title continues the table before it.
        title = listFilledCells(titleCells).join(" ") || title;
        return { grid, title, axisKind: kind, axisColumn, columns, rowIndexes };
      },
    );
  });
}

export function listColumnCells({ grid, rowIndexes }: Table, { index }: Column): Cell[] {
  return listFilledCells(rowIndexes.map((rowIndex) => grid.rows[rowIndex]![index]!));
}
