import { LIMITS, type Goal, type LocationType, type Role, type Visit } from "@inchstones/core";
import { union } from "es-toolkit";
import type { LocalSessionSummary } from "../../hooks/useSessions";

const DEFAULT_DURATION_MIN = 30;
/** An author's first form lists every active goal only up to this count; with more, the author chooses. */
const MAX_PRESELECTED_GOALS = 6;

export interface SessionSetup {
  goalIds: string[];
  locationType: LocationType;
  durationMin: number;
}

export interface VisitChild extends Pick<Visit, "childId" | "orgId" | "durationMin" | "locationType"> {
  /** The child's unfinished session that is not of this visit. */
  otherDraftId?: string;
}

/** A visit of the timetable that is being logged. */
export interface VisitPreset {
  startsAt: string;
  isOver: boolean;
  /** Several children make a group. */
  children: VisitChild[];
}

export type SessionPreset = Partial<Pick<SessionSetup, "goalIds" | "locationType">> & { visit?: VisitPreset };

/** The active goals among `goalIds`, in the order of `goalIds`. */
export function selectActiveGoals(goals: Goal[], goalIds: string[] = []): Goal[] {
  return goalIds.flatMap((id) => goals.find((goal) => goal.id === id && goal.status === "active") ?? []);
}

/** The setup of the author's last session. `sessions` is newest first; `serverSetup` cannot know of unsent ones. */
export function findLastSetup(
  sessions: LocalSessionSummary[],
  authorId: string,
  serverSetup: SessionSetup | null,
): SessionSetup | null {
  const session = sessions.find((candidate) => candidate.authorId === authorId && !candidate.voided);
  if (!session || (serverSetup && session.syncState === "synced")) return serverSetup;
  const { entries, locationType, durationMin } = session;
  return { goalIds: entries.map((entry) => entry.goalId), locationType, durationMin };
}

interface SetupSources {
  goals: Goal[];
  role: Role;
  preset: SessionPreset;
  lastSetup: SessionSetup | null;
}

function chooseGoals({ goals, preset, lastSetup }: SetupSources): Goal[] {
  const presetGoals = selectActiveGoals(goals, preset.goalIds);
  if (presetGoals.length > 0) return presetGoals;

  const activeGoals = goals.filter((goal) => goal.status === "active");
  const lastGoals = selectActiveGoals(goals, lastSetup?.goalIds);
  if (lastGoals.length === 0)
    return preset.visit || activeGoals.length <= MAX_PRESELECTED_GOALS ? activeGoals : [];
  if (!preset.visit) return lastGoals;

  // A visit also lists the goals of the same areas that were skipped last time or are new.
  const areaKeys = lastGoals.map(({ areaKey }) => areaKey);
  return union(
    lastGoals,
    activeGoals.filter(({ areaKey }) => areaKeys.includes(areaKey)),
  );
}

/** Each value comes from the preset, else from the author's last session, else from a default. */
export function chooseSetup(sources: SetupSources): SessionSetup {
  const { role, preset, lastSetup } = sources;
  return {
    goalIds: chooseGoals(sources)
      .slice(0, LIMITS.entriesPerSession)
      .map(({ id }) => id),
    locationType:
      preset.locationType ?? lastSetup?.locationType ?? (role === "therapist" ? "clinic" : "home"),
    durationMin: lastSetup?.durationMin ?? DEFAULT_DURATION_MIN,
  };
}
