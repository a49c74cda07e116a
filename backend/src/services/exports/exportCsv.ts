import {
  calculateHourlyRate,
  calculatePercentOfTarget,
  formatCareArea,
  getTranslator,
  localizeCareArea,
  MEASURES,
  roundPercentForDisplay,
  talliesOccurrences,
  type Addendum,
  type CareArea,
  type Child,
  type Goal,
  type GoalEntry,
  type Language,
  type Session,
} from "@inchstones/core";
import { DateTime } from "luxon";
import type { ImportedEntryRecord } from "../../models/tables/imports";
import { translatePlaceholders } from "../placeholderText";
import { createLabelTranslator, generateCsv, type CsvRow, type TranslateLabel } from "./csv";

export type ExportedImportEntry = Pick<
  ImportedEntryRecord,
  "goalId" | "date" | "value" | "observedMinutes"
> & { authorName: string };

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
  "countBasis",
  "observedMinutes",
  "allowedHelp",
  "stepResults",
  "importedBy",
  "happened",
  "didNotHappen",
] as const;

type Cells = Partial<Record<(typeof SESSION_COLUMNS)[number], CsvRow[number]>>;

function formatLocalTime(instant: string, timeZone: string): { date: string | null; time: string | null } {
  const localTime = DateTime.fromJSDate(new Date(instant), { zone: timeZone });
  return {
    date: localTime.toISODate(),
    time: localTime.toISOTime({ precision: "minute", includeOffset: false }),
  };
}

function buildSessionCells({ firstName, timeZone }: Child, session: Session, t: TranslateLabel): Cells {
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

function describeBasis({ measureType, countBasis, episodeSummary }: Goal, t: TranslateLabel): string | null {
  if (episodeSummary !== "total") return t(`csv.episodeSummary.${episodeSummary}`);
  return MEASURES[measureType].bases.length > 1 ? t(`csv.countBasis.${countBasis}`) : null;
}

/** Null for a sum over several sessions, whose target no single entry can be compared with. */
function calculateEntryPercent(goal: Goal, value: number, observedMinutes: number | null): number | null {
  if (goal.countBasis === "session") return roundPercentForDisplay(calculatePercentOfTarget(goal, value));
  if (goal.countBasis !== "hour" || !observedMinutes) return null;
  return roundPercentForDisplay(calculatePercentOfTarget(goal, calculateHourlyRate(value, observedMinutes)));
}

function buildResultCells(
  { goals, careAreas }: ExportSource,
  {
    goalId,
    value,
    observedMinutes,
    stepResults,
  }: Pick<ExportedImportEntry, "goalId" | "value" | "observedMinutes"> & Pick<GoalEntry, "stepResults">,
  t: TranslateLabel,
): Cells {
  const goal = goals.find(({ id }) => id === goalId);
  // The goal was created after the export began.
  if (!goal) return { value };

  const area = careAreas.find(({ key }) => key === goal.areaKey);
  const { csvUnit, takesObservedMinutes } = MEASURES[goal.measureType];
  return {
    value,
    careArea: area ? formatCareArea(area) : goal.areaKey,
    goal: goal.title,
    measure: t(`csv.measure.${goal.countsDistinct ? "distinctCount" : goal.measureType}`),
    unit: csvUnit ?? goal.unit,
    baseline: goal.baseline,
    target: goal.target,
    percentOfTarget: calculateEntryPercent(goal, value, observedMinutes),
    countBasis: describeBasis(goal, t),
    ...(takesObservedMinutes && { observedMinutes }),
    allowedHelp: goal.allowedHelp || null,
    stepResults: stepResults
      ?.flatMap((result, index) => (result ? `${goal.steps[index]}: ${t(`csv.stepResult.${result}`)}` : []))
      .join("; "),
  };
}

function buildTrialCells({ goals }: ExportSource, { goalId, trials }: GoalEntry): Cells {
  if (!trials) return {};
  const { independent, prompted, missed } = trials;
  const goal = goals.find(({ id }) => id === goalId);
  return goal && talliesOccurrences(goal)
    ? { happened: independent, promptedTrials: prompted || null, didNotHappen: missed }
    : { independentTrials: independent, promptedTrials: prompted, missedTrials: missed };
}

function buildEntryCells(source: ExportSource, session: Session, entry: GoalEntry, t: TranslateLabel): Cells {
  return {
    ...buildResultCells(
      source,
      { ...entry, observedMinutes: entry.observedMinutes ?? session.durationMin },
      t,
    ),
    ...buildTrialCells(source, entry),
    note: entry.note,
    ...(entry.voided && { enteredInError: t("csv.yes") }),
  };
}

function buildImportedRow(source: ExportSource, entry: ExportedImportEntry, t: TranslateLabel): CsvRow {
  const cells: Cells = {
    ...buildResultCells(source, entry, t),
    date: entry.date,
    enteredInError: t("csv.no"),
    child: source.child.firstName,
    importedBy: entry.authorName,
  };
  return SESSION_COLUMNS.map((column) => cells[column] ?? null);
}

function buildAddendumCells({ timeZone }: Child, { body, authorName, createdAt }: Addendum): Cells {
  const { date, time } = formatLocalTime(createdAt, timeZone);
  return { addedNote: body, addedBy: authorName, addedOn: `${date} ${time}` };
}

function buildSessionRows(source: ExportSource, session: Session, t: TranslateLabel): CsvRow[] {
  const sessionCells = buildSessionCells(source.child, session, t);
  const [firstEntry, ...otherEntries] = session.entries.map((entry) =>
    buildEntryCells(source, session, entry, t),
  );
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
  importedPages: AsyncIterable<ExportedImportEntry[]>,
  language: Language,
): AsyncGenerator<CsvRow[]> {
  const t = createLabelTranslator(language);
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
  for await (const entries of importedPages)
    yield translatePlaceholders(entries, language).map((entry) => buildImportedRow(source, entry, t));
}

/**
 * A row for each goal entry and each addendum, and at least one for each session. A session's text is only in
 * its first row, because repeating it for every entry would multiply the file. Imported entries come last.
 */
export function generateSessionCsv(
  source: ExportSource,
  importedPages: AsyncIterable<ExportedImportEntry[]>,
  language: Language,
): AsyncGenerator<string> {
  const header = SESSION_COLUMNS.map((column) => getTranslator(language)(`csv.sessions.${column}`));
  return generateCsv(header, generateRowBatches(source, importedPages, language));
}
