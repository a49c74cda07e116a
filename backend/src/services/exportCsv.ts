import {
  calculatePercentOfTarget,
  formatCareArea,
  LOCATION_LABELS,
  roundPercentForDisplay,
  type CareArea,
  type Goal,
  type GoalEntry,
  type Session,
} from "@inchstones/core";
import { DateTime } from "luxon";
import { generateCsv, type CsvRow } from "./csv";

export interface EntryCsvSource {
  timeZone: string;
  careAreas: CareArea[];
  goals: Goal[];
  sessionPages: AsyncIterable<Session[]>;
}

interface EntryRow {
  start: { date: string | null; time: string | null; timeZone: string };
  session: Session;
  entry: GoalEntry;
  goal: Goal;
  areaName: string;
}

const COLUMNS: Record<string, (row: EntryRow) => CsvRow[number]> = {
  Date: ({ start }) => start.date,
  Time: ({ start }) => start.time,
  "Time zone": ({ start }) => start.timeZone,
  "Care area": ({ areaName }) => areaName,
  Goal: ({ goal }) => goal.title,
  Measure: ({ goal }) => goal.measureType,
  Value: ({ entry }) => entry.value,
  Unit: ({ goal }) => (goal.measureType === "percent" ? "%" : goal.unit),
  Baseline: ({ goal }) => goal.baseline,
  Target: ({ goal }) => goal.target,
  "Percent of target": ({ goal, entry }) =>
    roundPercentForDisplay(calculatePercentOfTarget(goal, entry.value)),
  "Independent trials": ({ entry }) => entry.trials?.independent ?? null,
  "Prompted trials": ({ entry }) => entry.trials?.prompted ?? null,
  "Missed trials": ({ entry }) => entry.trials?.missed ?? null,
  Note: ({ entry }) => entry.note,
  "Entered in error": ({ session, entry }) => (session.voided || entry.voided ? "Yes" : "No"),
  "Logged by": ({ session }) => session.authorName,
  Location: ({ session }) => LOCATION_LABELS[session.locationType],
  "Session minutes": ({ session }) => session.durationMin,
  "Session id": ({ session }) => session.id,
};

async function* generateRowBatches(source: EntryCsvSource): AsyncGenerator<CsvRow[]> {
  const goalsById = new Map(source.goals.map((goal) => [goal.id, goal]));
  const areaNamesByKey = new Map(source.careAreas.map((area) => [area.key, formatCareArea(area)]));
  const cellReaders = Object.values(COLUMNS);

  function buildSessionRows(session: Session): CsvRow[] {
    const localTime = DateTime.fromJSDate(new Date(session.startedAt), { zone: source.timeZone });
    const start = {
      date: localTime.toISODate(),
      time: localTime.toISOTime({ precision: "minute", includeOffset: false }),
      timeZone: source.timeZone,
    };
    return session.entries.flatMap((entry) => {
      const goal = goalsById.get(entry.goalId);
      // The goal was created after the export began.
      if (!goal) return [];
      const row = { start, session, entry, goal, areaName: areaNamesByKey.get(goal.areaKey) ?? goal.areaKey };
      return [cellReaders.map((readCell) => readCell(row))];
    });
  }

  for await (const sessions of source.sessionPages) yield sessions.flatMap(buildSessionRows);
}

/** One row for each goal entry. */
export function generateEntryCsv(source: EntryCsvSource): AsyncGenerator<string> {
  return generateCsv(Object.keys(COLUMNS), generateRowBatches(source));
}
