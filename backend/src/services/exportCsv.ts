import {
  calculatePercentOfTarget,
  formatCareArea,
  getTranslator,
  localizeCareArea,
  MEASURES,
  roundPercentForDisplay,
  type Addendum,
  type CareArea,
  type Child,
  type Goal,
  type GoalEntry,
  type Language,
  type Session,
  type Translate,
} from "@inchstones/core";
import { DateTime } from "luxon";
import { generateCsv, type CsvRow } from "./csv";
import { translatePlaceholders } from "./placeholderText";

export interface ExportSource {
  child: Child;
  careAreas: CareArea[];
  goals: Goal[];
  /** Newest first. */
  sessionPages: AsyncIterable<Session[]>;
}

/** People's spreadsheets refer to these by position, so a new column goes at the end. */
export const SESSION_COLUMNS = [
  "date",
  "time",
  "timeZone",
  "careArea",
  "goal",
  "measure",
  "value",
  "unit",
  "baseline",
  "target",
  "percentOfTarget",
  "independentTrials",
  "promptedTrials",
  "missedTrials",
  "note",
  "enteredInError",
  "loggedBy",
  "location",
  "sessionMinutes",
  "sessionId",
  "child",
  "overallRating",
  "whatHappened",
  "nextSteps",
  "addedNote",
  "addedBy",
  "addedOn",
] as const;

type Cells = Partial<Record<(typeof SESSION_COLUMNS)[number], CsvRow[number]>>;

function formatLocalTime(instant: string, timeZone: string): { date: string | null; time: string | null } {
  const localTime = DateTime.fromJSDate(new Date(instant), { zone: timeZone });
  return {
    date: localTime.toISODate(),
    time: localTime.toISOTime({ precision: "minute", includeOffset: false }),
  };
}

function buildSessionCells({ firstName, timeZone }: Child, session: Session, t: Translate): Cells {
  const { date, time } = formatLocalTime(session.startedAt, timeZone);
  return {
    date: date,
    time: time,
    timeZone: timeZone,
    enteredInError: t(session.voided ? "csv.yes" : "csv.no"),
    loggedBy: session.authorName,
    location: t(`labels.location.${session.locationType}`),
    sessionMinutes: session.durationMin,
    sessionId: session.id,
    child: firstName,
  };
}

function buildEntryCells({ goals, careAreas }: ExportSource, entry: GoalEntry, t: Translate): Cells {
  const cells: Cells = {
    value: entry.value,
    independentTrials: entry.trials?.independent,
    promptedTrials: entry.trials?.prompted,
    missedTrials: entry.trials?.missed,
    note: entry.note,
    ...(entry.voided && { enteredInError: t("csv.yes") }),
  };
  const goal = goals.find(({ id }) => id === entry.goalId);
  // The goal was created after the export began.
  if (!goal) return cells;

  const area = careAreas.find(({ key }) => key === goal.areaKey);
  return {
    ...cells,
    careArea: area ? formatCareArea(area) : goal.areaKey,
    goal: goal.title,
    measure: t(`csv.measure.${goal.measureType}`),
    unit: MEASURES[goal.measureType].csvUnit ?? goal.unit,
    baseline: goal.baseline,
    target: goal.target,
    percentOfTarget: roundPercentForDisplay(calculatePercentOfTarget(goal, entry.value)),
  };
}

function buildAddendumCells({ timeZone }: Child, { body, authorName, createdAt }: Addendum): Cells {
  const { date, time } = formatLocalTime(createdAt, timeZone);
  return { addedNote: body, addedBy: authorName, addedOn: `${date} ${time}` };
}

function buildSessionRows(source: ExportSource, session: Session, t: Translate): CsvRow[] {
  const sessionCells = buildSessionCells(source.child, session, t);
  const [firstEntry, ...otherEntries] = session.entries.map((entry) => buildEntryCells(source, entry, t));
  const rows: Cells[] = [
    {
      ...firstEntry,
      overallRating: session.rating,
      whatHappened: session.whatHappened,
      nextSteps: session.nextSteps,
    },
    ...otherEntries,
    ...session.addenda.map((addendum) => buildAddendumCells(source.child, addendum)),
  ];
  return rows.map((cells) => SESSION_COLUMNS.map((column) => cells[column] ?? sessionCells[column] ?? null));
}

async function* generateRowBatches(
  { sessionPages, child, goals, careAreas }: ExportSource,
  language: Language,
): AsyncGenerator<CsvRow[]> {
  const t = getTranslator(language);
  const source = {
    ...translatePlaceholders({ child, goals }, language),
    careAreas: careAreas.map((area) => localizeCareArea(area, language)),
    sessionPages,
  };
  for await (const sessions of sessionPages) {
    yield translatePlaceholders(sessions, language).flatMap((session) =>
      buildSessionRows(source, session, t),
    );
  }
}

/**
 * A row for each goal entry and each addendum, and at least one for each session. A session's text is only in
 * its first row, because repeating it for every entry would multiply the file.
 */
export function generateSessionCsv(source: ExportSource, language: Language): AsyncGenerator<string> {
  const header = SESSION_COLUMNS.map((column) => getTranslator(language)(`csv.sessions.${column}`));
  return generateCsv(header, generateRowBatches(source, language));
}
