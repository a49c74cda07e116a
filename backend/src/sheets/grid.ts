import { LIMITS } from "@inchstones/core";
import { range } from "es-toolkit";
import { ServiceError } from "../services/serviceError";

/** Trimmed text, or a number that the file stores as one. An empty cell is "". */
export type Cell = string | number;

export interface Address {
  /** From 1, as the spreadsheet shows it. */
  row: number;
  columnLetter: string;
}

/** The non-empty rows of one tab, each of `columnCount` cells. */
export interface Grid {
  name: string;
  rows: Cell[][];
  columnCount: number;
  isTransposed: boolean;
  getAddress(rowIndex: number, columnIndex: number): Address;
}

/** An array costs about as much memory as this many cells. */
const MIN_ROW_WIDTH = 20;
/** Excel's own limit. */
const MAX_COLUMN_COUNT = 16_384;

export function normalizeCellText(text: string): string {
  return text
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

export function createGridSizeError(): ServiceError {
  return new ServiceError("payload-too-large", "imports.errors.tooManyCells", {
    maxRows: LIMITS.importCells / MIN_ROW_WIDTH,
    maxColumns: MAX_COLUMN_COUNT,
    maxCells: LIMITS.importCells,
    maxEntries: LIMITS.entriesPerImport,
  });
}

export function requireGridSize(rowCount: number, columnCount: number): void {
  const cellCount = rowCount * Math.max(columnCount, MIN_ROW_WIDTH);
  if (cellCount > LIMITS.importCells || columnCount > MAX_COLUMN_COUNT) throw createGridSizeError();
}

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

export function formatColumnLetter(index: number): string {
  const prefix = index < ALPHABET.length ? "" : formatColumnLetter(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

export function parseColumnLetter(letter: string): number {
  return [...letter].reduce(
    (index, character) => (index + 1) * ALPHABET.length + ALPHABET.indexOf(character),
    -1,
  );
}

/** `rowIndexes` and `columnIndexes` give the position in the sheet, from 0, of each row and column of `rows`. */
export function createGrid(
  name: string,
  rows: Cell[][],
  rowIndexes: number[],
  columnIndexes: number[],
): Grid {
  return {
    name,
    rows,
    columnCount: columnIndexes.length,
    isTransposed: false,
    getAddress: (rowIndex, columnIndex) => ({
      row: rowIndexes[rowIndex]! + 1,
      columnLetter: formatColumnLetter(columnIndexes[columnIndex]!),
    }),
  };
}

export function transposeGrid({ name, rows, columnCount, isTransposed, getAddress }: Grid): Grid {
  return {
    name,
    rows: range(columnCount).map((columnIndex) => rows.map((row) => row[columnIndex]!)),
    columnCount: rows.length,
    isTransposed: !isTransposed,
    getAddress: (rowIndex, columnIndex) => getAddress(columnIndex, rowIndex),
  };
}

export function listFilledCells(cells: Cell[]): Cell[] {
  return cells.filter((cell) => cell !== "");
}
