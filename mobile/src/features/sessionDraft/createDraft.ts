import { countTrials, type Goal, type Trials } from "@inchstones/core";
import { isKnownMeasure } from "../../api/knownMeasures";
import type { LocalSession } from "../../hooks/useSessions";
import { serializeVersion } from "./baseVersion";
import type { DraftEntry, SessionDraft, TrialOutcome } from "./draftSchema";
import { addGoals } from "./entries";
import { selectActiveGoals, type SessionSetup } from "./sessionSetup";
import { IDLE_TIMER } from "./timer";

export const BLANK_CONTENT = {
  orgId: null,
  isOrgChosen: false,
  rating: null,
  whatHappened: "",
  nextSteps: "",
  entries: [],
  baseVersion: {},
  hasMergedChanges: false,
} satisfies Partial<SessionDraft>;

interface BlankDraftOptions {
  childId: string;
  goals: Goal[];
  setup: SessionSetup;
  now: Date;
  generateId(): string;
}

export function createBlankDraft({
  childId,
  goals,
  setup,
  now,
  generateId,
}: BlankDraftOptions): SessionDraft {
  const draft: SessionDraft = {
    id: generateId(),
    childId,
    startedAt: now.toISOString(),
    isStartChosen: false,
    durationMin: String(setup.durationMin),
    untimedDurationMin: null,
    timer: IDLE_TIMER,
    locationType: setup.locationType,
    ...BLANK_CONTENT,
  };
  return addGoals(draft, selectActiveGoals(goals, setup.goalIds), generateId);
}

function expandTrials({ independent, prompted, missed }: Trials): TrialOutcome[] {
  return [
    ...Array<TrialOutcome>(independent).fill("independent"),
    ...Array<TrialOutcome>(prompted).fill("prompted"),
    ...Array<TrialOutcome>(missed).fill("missed"),
  ];
}

function createDraftEntry(entry: LocalSession["entries"][number], goals: Goal[]): DraftEntry {
  const { id, goalId, value, trials, stepResults, steps, scoring, note } = entry;
  const observedMinutes = entry.observedMinutes?.toString();
  const measureType = entry.measureType ?? goals.find((goal) => goal.id === goalId)?.measureType;
  const measurement = trials
    ? { value: "", trialOutcomes: expandTrials(trials), savedTrialCount: countTrials(trials) }
    : { value, trialOutcomes: [], savedTrialCount: 0, stepResults, steps, observedMinutes };
  if (!measureType || isKnownMeasure(measureType))
    return { id, goalId, measureType, scoring, note, ...measurement };

  const { sessionId, voided, ...savedEntry } = entry;
  return { id, goalId, savedEntry, note, ...measurement };
}

export function createDraftFromSession(session: LocalSession, goals: Goal[]): SessionDraft {
  const entries = session.entries.map((entry) => createDraftEntry(entry, goals));
  const draft: SessionDraft = {
    id: session.id,
    childId: session.childId,
    groupId: session.groupId,
    startedAt: session.startedAt,
    isStartChosen: true,
    durationMin: String(session.durationMin),
    untimedDurationMin: null,
    timer: IDLE_TIMER,
    locationType: session.locationType,
    orgId: session.orgId,
    isOrgChosen: true,
    rating: session.rating,
    whatHappened: session.whatHappened ?? "",
    nextSteps: session.nextSteps ?? "",
    entries,
    baseVersion: {},
    hasMergedChanges: false,
  };
  return { ...draft, baseVersion: serializeVersion(draft) };
}
