import { LIMITS, type Goal, type LocationType, type Role } from "@inchstones/core";
import type { LocalSessionSummary } from "../../hooks/useSessions";

const DEFAULT_DURATION_MIN = 30;
/** An author's first form lists every active goal only up to this count; with more, the author chooses. */
const MAX_PRESELECTED_GOALS = 6;

export interface SessionSetup {
  goalIds: string[];
  locationType: LocationType;
  durationMin: number;
}

/** A visit of the timetable that is being logged. */
export interface VisitPreset {
  durationMin: number;
  /** Only for a visit that is over. */
  startedAt?: string;
  /** Several children make a group. A null `orgId` means that the visit is private. */
  children: { childId: string; orgId: string | null }[];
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

/** Each value comes from the preset, else from the author's last session, else from a default. */
export function chooseSetup({ goals, role, preset, lastSetup }: SetupSources): SessionSetup {
  const activeGoals = goals.filter((goal) => goal.status === "active");
  const goalCandidates = [
    selectActiveGoals(goals, preset.goalIds),
    selectActiveGoals(goals, lastSetup?.goalIds),
    activeGoals.length <= (preset.visit ? LIMITS.entriesPerSession : MAX_PRESELECTED_GOALS)
      ? activeGoals
      : [],
  ];
  return {
    goalIds: goalCandidates.find((candidate) => candidate.length > 0)?.map((goal) => goal.id) ?? [],
    locationType:
      preset.locationType ?? lastSetup?.locationType ?? (role === "therapist" ? "clinic" : "home"),
    durationMin: preset.visit?.durationMin ?? lastSetup?.durationMin ?? DEFAULT_DURATION_MIN,
  };
}
