import type { ChartPoint, GoalProgress, ProgressPoint } from "../../validators/progress";
import type { SessionRevision } from "../../validators/sessions";
import { calculateLatestResult, RECENT_ENTRY_COUNT, type MeasuredGoal } from "./goalProgress";

type QueuedPoint = Omit<ChartPoint, "authorKey">;

/** The entries for `goalId` in revisions that the server has not acknowledged. */
export function listQueuedPoints(goalId: string, revisions: SessionRevision[]): QueuedPoint[] {
  return revisions.flatMap((revision) => {
    if (revision.deleted) return [];
    const entry = revision.entries.find((candidate) => candidate.goalId === goalId);
    return entry
      ? [
          {
            sessionId: revision.id,
            startedAt: revision.startedAt,
            value: entry.value,
            locationType: revision.locationType,
          },
        ]
      : [];
  });
}

/** Each revision replaces or removes its session's point. The result is in the server's order. */
export function mergeQueuedPoints<Point extends ProgressPoint>(
  goalId: string,
  points: Point[],
  revisions: SessionRevision[],
): (Point | QueuedPoint)[] {
  if (revisions.length === 0) return points;
  const revisedSessionIds = new Set(revisions.map(({ id }) => id));
  const keptPoints = points.filter(({ sessionId }) => !revisedSessionIds.has(sessionId));
  return [...keptPoints, ...listQueuedPoints(goalId, revisions)].sort(
    (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt) || (a.sessionId < b.sessionId ? -1 : 1),
  );
}

/**
 * Applies the `revisions` of `userId` to the points and the latest result. Trends, readings and averages stay as
 * the server computed them, because they need every entry and `points` may be thinned.
 */
export function applyQueuedRevisions(
  goal: MeasuredGoal,
  progress: GoalProgress,
  revisions: SessionRevision[],
  periodStart: Date | null,
  userId: string,
): GoalProgress {
  const mergedPoints = mergeQueuedPoints(goal.id, progress.points, revisions).map((point) => ({
    authorKey: userId,
    ...point,
  }));
  const points = mergedPoints.filter(({ startedAt }) => !periodStart || new Date(startedAt) >= periodStart);
  const recentPoints = mergeQueuedPoints(goal.id, progress.recentPoints, revisions).slice(
    -RECENT_ENTRY_COUNT,
  );
  const firstPointAt = mergedPoints[0]?.startedAt ?? progress.trackedSince;
  return {
    ...progress,
    ...calculateLatestResult(goal, recentPoints),
    status: goal.status,
    achievedAt: goal.achievedAt,
    entryCount: progress.entryCount + points.length - progress.points.length,
    trackedSince: firstPointAt < progress.trackedSince ? firstPointAt : progress.trackedSince,
    points,
    recentPoints,
  };
}
