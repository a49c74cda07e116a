import { isResultCell, isTextCell } from "./cellValues";
import { findLabelRole, type LabelRole } from "./labels";
import { listColumnCells, type Column, type Table } from "./tables";
import { findWeekdayColumns } from "./weekdayColumns";

export interface ProfiledColumn extends Column {
  role: LabelRole | undefined;
  hasResults: boolean;
  isMostlyText: boolean;
  isTimeOfDay: boolean;
}

/** What each column of a table is for. */
export interface Layout {
  table: Table;
  resultColumns: ProfiledColumn[];
  /** Set if the table has a row per entry, and not a column per goal. */
  goalColumn?: Column;
  /** They tell apart goals with the same title. */
  areaColumns: Column[];
  childColumn?: Column;
  unitColumn?: Column;
  minutesColumn?: Column;
  voidedColumn?: Column;
  /** Has entries if a row is a week. See `findWeekdayColumns`. */
  weekdaysByColumnIndex: Map<number, number>;
  /** Known to hold something other than results, such as notes. */
  detailColumns: Column[];
  /** They have no number in them, and no header that explains it. */
  unreadableColumns: Column[];
}

const SAMPLE_CELL_COUNT = 200;
const TIME_OF_DAY = /^\d\d?([:.]\d\d(:\d\d)? ?[ap]|:\d\d| ?[ap]\.? ?m)/i;
/** These hold numbers that are not results. */
const NUMERIC_DETAIL_ROLES: (LabelRole | undefined)[] = [
  "session",
  "childId",
  "date",
  "otherDate",
  "observedMinutes",
];
const RESULT_ROLES: (LabelRole | undefined)[] = [undefined, "value", "correct", "total"];

function profileColumns(table: Table): ProfiledColumn[] {
  return table.columns.flatMap((column) => {
    const cells = listColumnCells(table, column);
    const sample = cells.slice(0, SAMPLE_CELL_COUNT);
    const role = findLabelRole(column.header);
    const hasResults = cells.some(isResultCell);
    if (!hasResults && !cells.some(isTextCell)) return [];
    return {
      ...column,
      role,
      hasResults,
      isMostlyText: sample.filter(isTextCell).length >= sample.filter(isResultCell).length,
      isTimeOfDay: role === "timeOfDay" && sample.some((cell) => TIME_OF_DAY.test(String(cell))),
    };
  });
}

function listResultCandidates(columns: ProfiledColumn[]): ProfiledColumn[] {
  const candidates = columns.filter(
    ({ role, hasResults, isMostlyText }) =>
      role === "value" ||
      (hasResults && !NUMERIC_DETAIL_ROLES.includes(role) && (RESULT_ROLES.includes(role) || !isMostlyText)),
  );
  // "Time" is the result only if nothing else is.
  const withoutTimes = candidates.filter(({ isTimeOfDay }) => !isTimeOfDay);
  return withoutTimes.length > 0 ? withoutTimes : candidates;
}

function findGoalColumn(columns: ProfiledColumn[], candidates: ProfiledColumn[]): ProfiledColumn | undefined {
  const labelledColumn = columns.find(({ role, isMostlyText }) => role === "goal" && isMostlyText);
  // A "Behaviour" column after columns that are named for goals describes the day.
  const hasGenericResults = candidates.some(({ role }) => role === "value" || role === "correct");
  if (labelledColumn && (hasGenericResults || labelledColumn.index < (candidates[0]?.index ?? 0)))
    return labelledColumn;

  // "Score" names no goal, so a column before it does.
  const valueColumn = candidates.find(
    ({ role, header }) => role === "value" || (!header && candidates.length === 1),
  );
  const earlierColumns = columns.filter(({ index }) => valueColumn && index < valueColumn.index);
  return (
    earlierColumns.find(({ role, isMostlyText }) => !role && isMostlyText) ??
    earlierColumns.find(({ role }) => role === "goal" || role === "area")
  );
}

export function describeLayout(table: Table): Layout {
  const columns = profileColumns(table);
  const textColumns = columns.filter(({ isMostlyText }) => isMostlyText);
  const candidates = listResultCandidates(columns);
  const goalColumn = findGoalColumn(columns, candidates);
  const valueColumns = candidates.filter(({ role }) => role === "value");
  const resultColumns =
    goalColumn && valueColumns.length > 0
      ? valueColumns
      : candidates.filter((column) => column !== goalColumn);
  const areaColumns = textColumns.filter(
    (column) => goalColumn && column !== goalColumn && (column.role === "area" || column.role === "goal"),
  );
  const keyColumns = {
    goalColumn,
    childColumn:
      textColumns.find(({ role }) => role === "child") ?? columns.find(({ role }) => role === "childId"),
    unitColumn: textColumns.find(({ role }) => role === "unit"),
    minutesColumn: columns.find(({ role }) => role === "observedMinutes"),
    voidedColumn: textColumns.find(({ role }) => role === "voided"),
  };

  const usedColumns = new Set([...resultColumns, ...areaColumns, ...Object.values(keyColumns)]);
  const unusedColumns = columns.filter((column) => !usedColumns.has(column));
  const isDetail = ({ role }: ProfiledColumn): boolean =>
    Boolean(goalColumn) || !(RESULT_ROLES.includes(role) || role === "goal");
  return {
    table,
    resultColumns,
    areaColumns,
    ...keyColumns,
    weekdaysByColumnIndex: findWeekdayColumns(table),
    detailColumns: unusedColumns.filter(isDetail),
    unreadableColumns: unusedColumns.filter((column) => !isDetail(column)),
  };
}
