import type { Goal, Session, SessionVersion } from "@inchstones/core";
import type { SessionContent } from "../../hooks/useSessionQueue";

/** The edit that restores `version`. It omits the entries of goals that have been deleted or hidden since. */
export function buildRestoredContent(
  { id, childId }: Pick<Session, "id" | "childId">,
  version: SessionVersion,
  goals: Goal[],
): SessionContent {
  const { startedAt, durationMin, locationType, orgId, rating, whatHappened, nextSteps } = version;
  const entries = version.entries
    .filter((entry) => goals.some((goal) => goal.id === entry.goalId))
    .map(({ sessionId, voided, ...entry }) => entry);
  const credit = orgId === null ? { orgId, isPrivate: true } : { orgId };
  return {
    id,
    childId,
    startedAt,
    durationMin,
    locationType,
    rating,
    whatHappened,
    nextSteps,
    entries,
    ...credit,
  };
}
