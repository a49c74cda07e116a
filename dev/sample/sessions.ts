import { createHash, randomUUID } from "node:crypto";
import {
  calculateTrialPercent,
  MEASURES,
  type EntryInput,
  type SessionUpsert,
  type StepResult,
  type Trials,
} from "@inchstones/core";
import type { DateTime } from "luxon";
import { SAMPLE_WEEK_COUNT, type WeeklySlot } from "./content";
import type { SampleGoal } from "./goals";

export type CreatedGoal = SampleGoal & { id: string };

const NOISE_AMPLITUDES = { rating: 0.6, percent: 12, count: 1.3, duration: 20, steps: 8, attainment: 0.5 };
const TRIAL_COUNT = 10;

/** A repeatable number from -1 to 1. */
function computeNoise(seed: string): number {
  return createHash("sha256").update(seed).digest().readInt16BE() / 2 ** 15;
}

function calculateExpectedValue(goal: SampleGoal, week: number): number {
  const { firstValue = goal.baseline, finalValue, setback } = goal;
  if (setback && week >= setback.week) return setback.value;
  return firstValue + ((finalValue - firstValue) * week) / (SAMPLE_WEEK_COUNT - 1);
}

function buildStepResults(stepCount: number, percent: number): StepResult[] {
  const independentCount = Math.round((percent / 100) * stepCount);
  return Array<StepResult>(stepCount)
    .fill("missed")
    .fill("prompted", 0, independentCount + 2)
    .fill("independent", 0, independentCount);
}

function buildTrials(percent: number, allowsHelp: boolean): Trials {
  const correct = Math.round((percent / 100) * TRIAL_COUNT);
  const prompted = Math.ceil((allowsHelp ? correct : TRIAL_COUNT - correct) / 2);
  const independent = allowsHelp ? correct - prompted : correct;
  return { independent, prompted, missed: TRIAL_COUNT - independent - prompted };
}

function buildEntry(goal: CreatedGoal, week: number, slot: WeeklySlot): EntryInput {
  const { min, max, takesTrials } = MEASURES[goal.measureType];
  const expected = calculateExpectedValue(goal, week);
  const noise = computeNoise(`${goal.title}:${slot.author}:${week}`) * NOISE_AMPLITUDES[goal.measureType];
  const value = Math.min(max, Math.max(min, Math.round(expected + noise)));
  const entry = { id: randomUUID(), goalId: goal.id, value, note: "", trials: null };
  if (goal.items)
    return {
      ...entry,
      value: 1,
      note: goal.items[Math.floor((week / SAMPLE_WEEK_COUNT) * (goal.items.length - 1))]!,
    };
  if (goal.steps) return { ...entry, stepResults: buildStepResults(goal.steps.length, value) };
  if (!takesTrials) return entry;

  const allowsHelp = Boolean(goal.allowedHelp);
  const trials = buildTrials(value, allowsHelp);
  return { ...entry, trials, value: calculateTrialPercent(trials, allowsHelp) };
}

export function buildSession(
  child: { id: string; goals: CreatedGoal[] },
  slot: WeeklySlot,
  week: number,
  start: DateTime,
): SessionUpsert {
  const goals = child.goals.filter(
    ({ loggedBy, firstEntryWeek = 0, achievedInWeek = SAMPLE_WEEK_COUNT }) =>
      loggedBy.includes(slot.author) && week >= firstEntryWeek && week <= achievedInWeek,
  );
  return {
    id: randomUUID(),
    childId: child.id,
    orgId: null,
    startedAt: start.toJSDate().toISOString(),
    updatedAt: start.plus({ minutes: slot.durationMin }).toJSDate().toISOString(),
    durationMin: slot.durationMin,
    locationType: slot.locations[week % slot.locations.length] ?? "home",
    rating: 4 + Math.round(computeNoise(`${slot.author}:${week}`)),
    ...(slot.notes[week % slot.notes.length] ?? { whatHappened: "", nextSteps: "" }),
    entries: goals.map((goal) => buildEntry(goal, week, slot)),
  };
}
