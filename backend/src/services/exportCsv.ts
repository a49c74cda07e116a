import {
  calculatePercentOfTarget,
  formatCareArea,
  LOCATION_LABELS,
  roundPercentForDisplay,
  type Addendum,
  type CareArea,
  type Child,
  type Goal,
  type GoalEntry,
  type Session,
} from "@inchstones/core";
import { DateTime } from "luxon";
import { generateCsv, type CsvRow } from "./csv";

export interface ExportSource {
  child: Child;
  careAreas: CareArea[];
  goals: Goal[];
  /** Newest first. */
  sessionPages: AsyncIterable<Session[]>;
}

/** People's spreadsheets refer to these by position, so a new column goes at the end. */
const COLUMNS = [
  "Date",
  "Time",
  "Time zone",
  "Care area",
  "Goal",
  "Measure",
  "Value",
  "Unit",
  "Baseline",
  "Target",
  "Percent of target",
  "Independent trials",
  "Prompted trials",
  "Missed trials",
  "Note",
  "Entered in error",
  "Logged by",
  "Location",
  "Session minutes",
  "Session id",
  "Child",
  "Overall rating",
  "What happened",
  "Next steps",
  "Added note",
  "Added by",
  "Added on",
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], CsvRow[number]>>;

function formatLocalTime(instant: string, timeZone: string): { date: string | null; time: string | null } {
  const localTime = DateTime.fromJSDate(new Date(instant), { zone: timeZone });
  return {
    date: localTime.toISODate(),
    time: localTime.toISOTime({ precision: "minute", includeOffset: false }),
  };
}

function buildSessionCells({ firstName, timeZone }: Child, session: Session): Cells {
  const { date, time } = formatLocalTime(session.startedAt, timeZone);
  return {
    Date: date,
    Time: time,
    "Time zone": timeZone,
    "Entered in error": session.voided ? "Yes" : "No",
    "Logged by": session.authorName,
    Location: LOCATION_LABELS[session.locationType],
    "Session minutes": session.durationMin,
    "Session id": session.id,
    Child: firstName,
  };
}

function buildEntryCells({ goals, careAreas }: ExportSource, entry: GoalEntry): Cells {
  const cells: Cells = {
    Value: entry.value,
    "Independent trials": entry.trials?.independent,
    "Prompted trials": entry.trials?.prompted,
    "Missed trials": entry.trials?.missed,
    Note: entry.note,
    ...(entry.voided && { "Entered in error": "Yes" }),
  };
  const goal = goals.find(({ id }) => id === entry.goalId);
  // The goal was created after the export began.
  if (!goal) return cells;

  const area = careAreas.find(({ key }) => key === goal.areaKey);
  return {
    ...cells,
    "Care area": area ? formatCareArea(area) : goal.areaKey,
    Goal: goal.title,
    Measure: goal.measureType,
    Unit: goal.measureType === "percent" ? "%" : goal.unit,
    Baseline: goal.baseline,
    Target: goal.target,
    "Percent of target": roundPercentForDisplay(calculatePercentOfTarget(goal, entry.value)),
  };
}

function buildAddendumCells({ timeZone }: Child, { body, authorName, createdAt }: Addendum): Cells {
  const { date, time } = formatLocalTime(createdAt, timeZone);
  return { "Added note": body, "Added by": authorName, "Added on": `${date} ${time}` };
}

function buildSessionRows(source: ExportSource, session: Session): CsvRow[] {
  const sessionCells = buildSessionCells(source.child, session);
  const [firstEntry, ...otherEntries] = session.entries.map((entry) => buildEntryCells(source, entry));
  const rows: Cells[] = [
    {
      ...firstEntry,
      "Overall rating": session.rating,
      "What happened": session.whatHappened,
      "Next steps": session.nextSteps,
    },
    ...otherEntries,
    ...session.addenda.map((addendum) => buildAddendumCells(source.child, addendum)),
  ];
  return rows.map((cells) => COLUMNS.map((column) => cells[column] ?? sessionCells[column] ?? null));
}

async function* generateRowBatches(source: ExportSource): AsyncGenerator<CsvRow[]> {
  for await (const sessions of source.sessionPages) {
    yield sessions.flatMap((session) => buildSessionRows(source, session));
  }
}

/**
 * A row for each goal entry and each addendum, and at least one for each session. A session's text is only in
 * its first row, because repeating it for every entry would multiply the file.
 */
export function generateSessionCsv(source: ExportSource): AsyncGenerator<string> {
  return generateCsv([...COLUMNS], generateRowBatches(source));
}
