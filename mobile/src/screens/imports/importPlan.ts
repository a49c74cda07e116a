import {
  convertSheetValue,
  findGoalByTitle,
  findImportDateError,
  findMeasureRangeError,
  foldSearchText,
  type Goal,
  type ImportEntry,
  type Message,
  type SheetColumn,
  type SheetEntry,
  type SheetPreview,
  type TimeUnit,
} from "@inchstones/core";
import { memoize } from "es-toolkit";

/** Where a column's results go. */
export interface ColumnChoice {
  /** Null leaves the column out. Undefined means that no goal is chosen yet. */
  goalId?: string | null;
  /** Set in place of `goalId` for a goal that the import adds. Columns with the same title share one. */
  newGoalTitle?: string;
  timeUnit?: TimeUnit;
}

export interface ColumnPlan {
  column: SheetColumn;
  sheetEntries: SheetEntry[];
  goal: Goal | undefined;
  choice: ColumnChoice;
  /** True if the goal is a duration, and some numbers do not say whether they are seconds or minutes. */
  needsTimeUnit: boolean;
  entries: ImportEntry[];
  rejections: { cell: string; message: Message }[];
}

export interface PlanContext {
  goals: Goal[];
  dob: string | null;
  /** Undefined for a member who may not add goals. */
  buildNewGoal?(title: string, entries: SheetEntry[]): Goal;
}

/** More columns than this are neither shown at once, nor made new goals unless the user asks. */
export const VISIBLE_COLUMN_COUNT = 12;

function planColumn(
  column: SheetColumn,
  sheetEntries: SheetEntry[],
  choice: ColumnChoice,
  goal: Goal | undefined,
  dob: string | null,
): ColumnPlan {
  const { timeUnit } = choice;
  const needsTimeUnit = goal?.measureType === "duration" && sheetEntries.some(({ unit }) => !unit);
  const plan: ColumnPlan = { column, sheetEntries, goal, choice, needsTimeUnit, entries: [], rejections: [] };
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

/** Matches columns by title. The others become new goals, unless an active goal is left that one of them could be. */
function listDefaultChoices(columns: SheetColumn[], { goals, buildNewGoal }: PlanContext): ColumnChoice[] {
  const matches = columns.map(
    ({ name, goalTitle }) => findGoalByTitle(goals, name) ?? findGoalByTitle(goals, goalTitle),
  );
  const proposesGoals =
    buildNewGoal &&
    new Set(columns.map(({ goalTitle }) => goalTitle)).size <= VISIBLE_COLUMN_COUNT &&
    goals.every((goal) => goal.status !== "active" || matches.includes(goal));
  return columns.map(({ goalTitle, holdsTotals }, index) =>
    !matches[index] && proposesGoals && !holdsTotals
      ? { newGoalTitle: goalTitle }
      : { goalId: matches[index]?.id },
  );
}

/** What importing each of the sheet's columns would add, and what it would leave out. */
export function planImport(
  { columns, entries }: SheetPreview,
  userChoices: ReadonlyMap<string, ColumnChoice>,
  context: PlanContext,
): ColumnPlan[] {
  const defaultChoices = listDefaultChoices(columns, context);
  const choices = new Map(
    columns.map(({ name }, index) => [name, userChoices.get(name) ?? defaultChoices[index]!]),
  );
  const entriesByName = new Map<string, SheetEntry[]>(columns.map(({ name }) => [name, []]));
  for (const entry of entries) entriesByName.get(entry.column)!.push(entry);

  const getTitleKey = memoize((name: string) => foldSearchText(choices.get(name)!.newGoalTitle ?? ""));
  const getNewGoal = memoize(
    (name: string) =>
      context.buildNewGoal?.(
        choices.get(name)!.newGoalTitle!,
        entries.filter(({ column }) => getTitleKey(column) === getTitleKey(name)),
      ),
    { getCacheKey: getTitleKey },
  );
  return columns.map((column) => {
    const choice = choices.get(column.name)!;
    const goal = choice.newGoalTitle
      ? getNewGoal(column.name)
      : context.goals.find(({ id }) => id === choice.goalId);
    return planColumn(column, entriesByName.get(column.name)!, choice, goal, context.dob);
  });
}

/** `entries` must be oldest first, and at least one. */
export function getSpan(entries: SheetEntry[]): { entryCount: number; firstDate: string; lastDate: string } {
  return { entryCount: entries.length, firstDate: entries[0]!.date, lastDate: entries.at(-1)!.date };
}
