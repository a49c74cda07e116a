import { compact, sortBy, sumBy } from "es-toolkit";
import type { Goal } from "../../validators/goals";
import type { ChartPoint, GoalProgress, ProgressPoint } from "../../validators/progress";
import { locationTypeSchema, type SessionRevision } from "../../validators/sessionInput";
import { calculateSampleSize } from "../entries";
import { createDayNumberLookup } from "./calendarDays";
import { isSpan, listResults, type Result } from "./countBasis";
import { countRepeatedItems, isDistinctTotal } from "./distinctItems";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX, type SeriesEntry } from "./entrySeries";
import { calculateLatestResult, RECENT_ENTRY_COUNT, type MeasuredGoal } from "./goalProgress";

/** The revisions of one child's sessions that the server has not acknowledged. */
export interface QueuedWork {
  revisions: SessionRevision[];
  userId: string;
  timeZone: string;
}

/** Oldest first. For a running total of different items, without the items that are already counted. */
export function listQueuedEntries(
  goal: MeasuredGoal & Pick<Goal, "countedItems">,
  { revisions, userId }: QueuedWork,
): SeriesEntry[] {
  const entries = revisions.flatMap((revision) => {
    if (revision.deleted) return [];
    const entry = revision.entries.find(({ goalId }) => goalId === goal.id);
    if (!entry) return [];
    return {
      time: Date.parse(revision.startedAt),
      value: entry.value,
      note: entry.note,
      authorTag: userId,
      locationIndex: locationTypeSchema.options.indexOf(revision.locationType),
      sampleSize: calculateSampleSize(entry, goal.measureType, revision.durationMin),
      sessionId: revision.id,
    };
  });
  const sortedEntries = sortBy(entries, ["time"]);
  if (!isDistinctTotal(goal)) return sortedEntries;
  const { repeatCounts } = countRepeatedItems(sortedEntries, goal.countedItems);
  return sortedEntries.map((entry, index) => ({ ...entry, value: entry.value - repeatCounts[index]! }));
}

/**
 * A stored sum does not say what each session added to it, so only the sessions after `latest` are added to
 * a day or a running total. Other revisions count once the server has them.
 */
function convertQueuedWork(
  goal: MeasuredGoal,
  work: QueuedWork,
  latest: ProgressPoint | undefined,
): { results: Result[]; replacedIds: string[] } {
  const { countBasis, baseline } = goal;
  if (isSpan(countBasis)) return { results: [], replacedIds: [] };
  const entries = listQueuedEntries(goal, work);
  const options = {
    getDayNumber: createDayNumberLookup(work.timeZone),
    initialTotal: latest?.value ?? baseline,
  };
  if (!latest || countBasis === "session" || countBasis === "hour")
    return {
      results: listResults(entries, countBasis, options),
      replacedIds: work.revisions.map(({ id }) => id),
    };

  const latestTime = Date.parse(latest.startedAt);
  const laterEntries = entries.filter(
    ({ time, sessionId }) => time > latestTime && sessionId !== latest.sessionId,
  );
  const extendsLatestDay =
    countBasis === "day" &&
    laterEntries.some(({ time }) => options.getDayNumber(time) === options.getDayNumber(latestTime));
  if (!extendsLatestDay) return { results: listResults(laterEntries, countBasis, options), replacedIds: [] };

  const latestDay = {
    ...latest,
    time: latestTime,
    authorTag: NO_AUTHOR_TAG,
    locationIndex: NO_LOCATION_INDEX,
    sampleSize: 0,
  };
  return {
    results: listResults([latestDay, ...laterEntries], countBasis, options),
    replacedIds: [latest.sessionId],
  };
}

/** Each revision replaces or removes its session's point. `latest` is the goal's latest stored point. */
export function mergeQueuedWork<Point extends ProgressPoint>(
  goal: MeasuredGoal,
  points: Point[],
  work: QueuedWork,
  latest: ProgressPoint | undefined = points.at(-1),
): (Point | ChartPoint)[] {
  if (work.revisions.length === 0) return points;
  const { results, replacedIds } = convertQueuedWork(goal, work, latest);
  const queuedPoints = results.map(({ sessionId, time, value, authorTag, locationIndex }) => ({
    sessionId,
    startedAt: new Date(time).toISOString(),
    value,
    authorKey: authorTag,
    locationType: locationTypeSchema.options[locationIndex] ?? null,
    // Other people may have entries for that day which this phone has not seen.
    ...(goal.countBasis === "day" && { isOpen: true }),
  }));
  return [...points.filter(({ sessionId }) => !replacedIds.includes(sessionId)), ...queuedPoints].sort(
    (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt) || (a.sessionId < b.sessionId ? -1 : 1),
  );
}

/** The sum of the stored and queued entries of the current `span`, or null if it has none. */
export function calculateOpenSpanSum(
  goal: Goal,
  work: QueuedWork,
  span: { from: Date; to: Date },
): number | null {
  const { openSpan } = goal;
  const stored = openSpan && { ...openSpan, time: Date.parse(openSpan.startedAt) };
  const queued = listQueuedEntries(goal, work).filter(
    ({ time, sessionId }) => !stored || (time > stored.time && sessionId !== stored.sessionId),
  );
  const entries = compact([stored, ...queued]).filter(
    ({ time }) => time >= span.from.getTime() && time < span.to.getTime(),
  );
  return entries.length > 0 ? sumBy(entries, ({ value }) => value) : null;
}

/**
 * Applies `work` to the points and the latest result. Trends, readings, success and averages stay as
 * the server computed them, because they need every entry and `points` may be thinned.
 */
export function applyQueuedRevisions(
  goal: MeasuredGoal,
  progress: GoalProgress,
  work: QueuedWork,
  periodStart: Date | null,
): GoalProgress {
  const mergedPoints = mergeQueuedWork(goal, progress.points, work, progress.recentPoints.at(-1));
  const points = mergedPoints.filter(({ startedAt }) => !periodStart || new Date(startedAt) >= periodStart);
  const recentPoints = mergeQueuedWork(goal, progress.recentPoints, work).slice(-RECENT_ENTRY_COUNT);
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
