import { foldSearchText } from "@inchstones/core";
import { uniq, uniqBy } from "es-toolkit";
import { parseCellValue } from "./cellValues";
import type { Cell } from "./grid";
import type { Layout } from "./layout";
import { truncateText, type CellLocation, type Report } from "./report";
import type { Column, Table } from "./tables";

/** A row that has something in a column of results. */
export interface DataRow {
  layout: Layout;
  rowIndex: number;
  /** The date or session number, as written. */
  axisCell: Cell;
  child: string;
  goal: string;
}

const DITTO_MARKS = /^(|"|''|”|〃)$/;
const YES = /^(yes|s[ií]|true)$/i;
/** Our CSV export puts an apostrophe before text that would read as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+@-])/;
const MAX_OPTIONS = 200;

export function getLocation(
  { grid }: Table,
  rowIndex: number,
  { index, header }: Column,
  { t }: Report,
): CellLocation {
  const address = grid.getAddress(rowIndex, index);
  return {
    ...address,
    // A getter, because few locations are ever shown and translating is slow.
    get column() {
      return (
        header ||
        t(grid.isTransposed ? "imports.sheet.unnamedRow" : "imports.sheet.unnamedColumn", { ...address })
      );
    },
  };
}

export function getCell(
  { layout, rowIndex }: Pick<DataRow, "layout" | "rowIndex">,
  column: Column | undefined,
): Cell {
  return column ? layout.table.grid.rows[rowIndex]![column.index]! : "";
}

export function getPartName({ grid, title }: Table): string {
  return [grid.name, title].filter(Boolean).join(" · ");
}

/** If `items` have several names, asks which is this child's. Until that is answered, all are kept. */
export function selectByName<Item>(
  items: Item[],
  getName: (item: Item) => string,
  code: "part" | "child",
  report: Report,
): Item[] {
  const names = uniqBy(uniq(items.map(getName)), foldSearchText);
  if (names.length < 2) return items;

  const { t } = report;
  const answer = report.askQuestion(code, () => ({
    message: t(`imports.questions.${code}`),
    options: [
      ...names.slice(0, MAX_OPTIONS).map((name, index) => ({
        value: String(index),
        label: truncateText(name) || t("imports.options.untitled"),
      })),
      { value: "all", label: t("imports.options.all") },
    ],
  }));
  const name = names[Number(answer)];
  if (name === undefined) return items;
  report.addOmission({ key: "imports.omissions.onlyOne", params: { name: truncateText(name) } });
  const foldedName = foldSearchText(name);
  return items.filter((item) => foldSearchText(getName(item)) === foldedName);
}

function askAboutBlanks(location: CellLocation, report: Report): boolean {
  const { t } = report;
  const answer = report.askQuestion("blanks", () => ({
    message: t("imports.questions.blanks", { column: truncateText(location.column) }),
    options: [
      { value: "repeat", label: t("imports.options.repeat") },
      { value: "skip", label: t("imports.options.skip") },
    ],
  }));
  return answer === "repeat";
}

export function listDataRows(layout: Layout, report: Report): DataRow[] {
  const { table, childColumn, goalColumn, resultColumns, voidedColumn } = layout;
  const keyColumns = [table.axisColumn, childColumn, goalColumn].filter((column) => column !== undefined);
  const latestCells = new Map<Column | undefined, Cell>();
  let voidedCount = 0;

  const rows = table.rowIndexes.flatMap((rowIndex) => {
    const row = { layout, rowIndex };
    const blankColumns = keyColumns.filter((column) => DITTO_MARKS.test(String(getCell(row, column))));
    for (const column of keyColumns)
      if (!blankColumns.includes(column)) latestCells.set(column, getCell(row, column));

    if (resultColumns.every((column) => parseCellValue(getCell(row, column)).kind === "none")) return [];
    if (YES.test(String(getCell(row, voidedColumn)))) {
      voidedCount += 1;
      return [];
    }
    for (const column of blankColumns) {
      const location = getLocation(table, rowIndex, column, report);
      if (latestCells.has(column) && askAboutBlanks(location, report)) continue;
      report.addProblem(location, { key: "imports.problems.blank" });
      return [];
    }
    return {
      layout,
      rowIndex,
      axisCell: latestCells.get(table.axisColumn)!,
      child: String(latestCells.get(childColumn) ?? ""),
      goal: String(latestCells.get(goalColumn) ?? "").replace(FORMULA_ESCAPE, ""),
    };
  });
  if (voidedCount > 0)
    report.addOmission({ key: "imports.omissions.voided", params: { count: voidedCount } });
  return rows;
}
