import {
  convertSheetValue,
  findGoalByTitle,
  findImportDateError,
  findMeasureRangeError,
  type Goal,
  type ImportEntry,
  type MeasureType,
  type Message,
  type SheetColumn,
  type SheetEntry,
  type SheetPreview,
  type TimeUnit,
} from "@inchstones/core";
import { median, round } from "es-toolkit";

/** What the user has decided about a column. */
export interface ColumnChoice {
  /** Null leaves the column out. Undefined matches it by title. */
  goalId?: string | null;
  timeUnit?: TimeUnit;
}

export interface ColumnPlan {
  column: SheetColumn;
  sheetEntries: SheetEntry[];
  goal: Goal | undefined;
  /** True if the goal is a duration, and some numbers do not say whether they are seconds or minutes. */
  needsTimeUnit: boolean;
  entries: ImportEntry[];
  rejections: { cell: string; message: Message }[];
}

export interface PlanContext {
  goals: Goal[];
  dob: string | null;
}

const BASELINE_ENTRY_COUNT = 3;

function planColumn(
  column: SheetColumn,
  sheetEntries: SheetEntry[],
  { goalId, timeUnit }: ColumnChoice,
  { goals, dob }: PlanContext,
): ColumnPlan {
  const goal =
    goalId === undefined
      ? (findGoalByTitle(goals, column.name) ?? findGoalByTitle(goals, column.goalTitle))
      : goals.find(({ id }) => id === goalId);
  const needsTimeUnit = goal?.measureType === "duration" && sheetEntries.some(({ unit }) => !unit);
  const plan: ColumnPlan = { column, sheetEntries, goal, needsTimeUnit, entries: [], rejections: [] };
  if (!goal || (needsTimeUnit && !timeUnit)) return plan;

  const largestTotal = sheetEntries.reduce((total, { ratio }) => Math.max(total, ratio?.outOf ?? 0), 0);
  // Among results such as 8/10, a bare 7 can be 7 tries or 7%.
  const isAmbiguous = ({ value, unit, ratio }: SheetEntry): boolean =>
    goal.measureType === "percent" && !unit && !ratio && value > 0 && value <= largestTotal;

  for (const entry of sheetEntries) {
    const { date, cell, observedMinutes } = entry;
    if (isAmbiguous(entry)) {
      plan.rejections.push({
        cell,
        message: { key: "imports.problems.unit", params: { text: entry.value } },
      });
      continue;
    }
    const value = convertSheetValue(needsTimeUnit ? { ...entry, unit: entry.unit ?? timeUnit } : entry, goal);
    if (value === null) {
      plan.rejections.push({ cell, message: { key: "imports.problems.mismatch" } });
      continue;
    }
    const message =
      findImportDateError(date, { dob }) ?? findMeasureRangeError("fields.value", goal.measureType, value);
    if (message) plan.rejections.push({ cell, message });
    else plan.entries.push({ date, goalId: goal.id, value, observedMinutes });
  }
  return plan;
}

/** What importing each of the sheet's columns would add, and what it would leave out. */
export function planImport(
  { columns, entries }: SheetPreview,
  choices: ReadonlyMap<string, ColumnChoice>,
  context: PlanContext,
): ColumnPlan[] {
  const entriesByName = new Map<string, SheetEntry[]>(columns.map(({ name }) => [name, []]));
  for (const entry of entries) entriesByName.get(entry.column)!.push(entry);
  return columns.map((column) =>
    planColumn(column, entriesByName.get(column.name)!, choices.get(column.name) ?? {}, context),
  );
}

function suggestMeasureType(entries: SheetEntry[]): MeasureType {
  if (entries.some(({ unit, ratio }) => unit === "percent" || ratio)) return "percent";
  return entries.some(({ unit }) => unit) ? "duration" : "count";
}

/** The start of a new goal for a column. Its area and target are for the user to choose. */
export function suggestGoal({
  column,
  sheetEntries,
}: ColumnPlan): Pick<Goal, "title" | "measureType" | "baseline"> {
  const measureType = suggestMeasureType(sheetEntries);
  const values = sheetEntries.flatMap((entry) => convertSheetValue(entry, { measureType, unit: "" }) ?? []);
  return {
    title: column.goalTitle,
    measureType,
    baseline: round(median(values.slice(0, BASELINE_ENTRY_COUNT)), 2),
  };
}

/** `entries` must be oldest first, and at least one. */
export function getSpan(entries: SheetEntry[]): { entryCount: number; firstDate: string; lastDate: string } {
  return { entryCount: entries.length, firstDate: entries[0]!.date, lastDate: entries.at(-1)!.date };
}
