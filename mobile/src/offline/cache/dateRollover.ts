import {
  calculateUntestedTrend,
  createDayNumberLookup,
  DEFAULT_PROGRESS_WINDOW,
  getCurrentSpan,
  getStartOfDate,
  getWeekBounds,
  getWindowPeriod,
  isSpan,
  type ChartPoint,
  type Child,
  type DayNumberLookup,
  type GoalProgress,
  type GoalRange,
  type Home,
  type Progress,
} from "@inchstones/core";
import type { QueryClient } from "@tanstack/react-query";
import { keyBy, meanBy } from "es-toolkit";
import { buildQueryKey, buildScopeKey } from "../../api/queries";
import { getCachedGoals } from "./cachedQueries";
import { getRevisionMarks } from "./revisionMarks";

function summarizePoints(points: ChartPoint[]): { entryCount: number; averageValue: number } | undefined {
  if (points.length === 0) return undefined;
  return { entryCount: points.length, averageValue: meanBy(points, ({ value }) => value) };
}

/** `goal.points` must not be thinned. */
function dropPointsBefore(
  start: Date,
  goal: GoalProgress,
  range: GoalRange,
  getDayNumber: DayNumberLookup,
): GoalProgress {
  const points = goal.points.filter(({ startedAt }) => new Date(startedAt) >= start);
  if (points.length === goal.points.length) return goal;
  const needsLongerWindow = goal.suggestedWindow === "4w" && !goal.overall.recentDrop;
  return {
    ...goal,
    ...calculateUntestedTrend(range, points, getDayNumber),
    suggestedWindow: needsLongerWindow ? "3m" : goal.suggestedWindow,
    points,
    entryCount: points.length,
    locationAverages: goal.locationAverages.map(({ locationType }) => ({
      locationType,
      entryCount: 0,
      averageValue: null,
      ...summarizePoints(points.filter((point) => point.locationType === locationType)),
    })),
    authorAverages: goal.authorAverages.flatMap((author) => {
      const summary = summarizePoints(points.filter(({ authorKey }) => authorKey === author.authorKey));
      return summary ? { ...author, ...summary } : [];
    }),
  };
}

/** For a child whose sum of a day, week or month has become final, which can change a reading. The prefetcher then fetches it. */
function invalidateChild(queryClient: QueryClient, childId: string): void {
  void queryClient.invalidateQueries({ queryKey: buildScopeKey(childId), refetchType: "none" });
}

function rollProgress(queryClient: QueryClient, { id, timeZone }: Child, now: Date): void {
  const window = DEFAULT_PROGRESS_WINDOW;
  const queryKey = buildQueryKey(id, "getProgress", { params: { id }, query: { window } });
  const query = queryClient.getQueryCache().find<Progress>({ queryKey });
  const progress = query?.state.data;
  const period = getWindowPeriod(window, timeZone, now);
  if (!progress || !period.from || period.to <= progress.period.to) return;
  if (progress.goals.some(({ recentPoints }) => recentPoints.at(-1)?.isOpen))
    return invalidateChild(queryClient, id);
  const rangesByGoalId = keyBy(getCachedGoals(queryClient, id), (goal) => goal.id);
  const isComplete = ({ goalId, points, entryCount }: GoalProgress): boolean =>
    goalId in rangesByGoalId && points.length >= entryCount;
  if (!progress.goals.every(isComplete)) return query.invalidate();

  const start = getStartOfDate(period.from, timeZone);
  const getDayNumber = createDayNumberLookup(timeZone);
  const goals = progress.goals.map((goal) =>
    dropPointsBefore(start, goal, rangesByGoalId[goal.goalId]!, getDayNumber),
  );
  query.setState({ data: { ...progress, period, goals } });
}

function rollWeek(queryClient: QueryClient, child: Child, now: Date): void {
  const queryKey = buildQueryKey(child.id, "getHome", { params: { id: child.id } });
  const query = queryClient.getQueryCache().find<Home>({ queryKey });
  const home = query?.state.data;
  if (!home || now < new Date(home.weekEndsAt)) return;
  const weekEndsAt = getWeekBounds(child, now).to.toISOString();
  query.setState({ data: { ...home, sessionsThisWeek: 0, weekEndsAt } });
}

function closeEndedSpans(queryClient: QueryClient, child: Child, now: Date): void {
  const hasEndedSpan = getCachedGoals(queryClient, child.id).some(
    ({ countBasis, openSpan }) =>
      openSpan &&
      isSpan(countBasis) &&
      new Date(openSpan.startedAt) < getCurrentSpan(countBasis, child, now).from,
  );
  if (hasEndedSpan) invalidateChild(queryClient, child.id);
}

/** Moves each child's week and progress window on to the last time at which the child was known to be unchanged. */
export function rollCachedDates(queryClient: QueryClient, children: Child[]): void {
  const marks = getRevisionMarks(queryClient);
  for (const child of children) {
    const mark = marks[child.id];
    if (mark?.revision !== child.revision) continue;
    rollWeek(queryClient, child, new Date(mark.confirmedAtMs));
    closeEndedSpans(queryClient, child, new Date(mark.confirmedAtMs));
    rollProgress(queryClient, child, new Date(mark.confirmedAtMs));
  }
}
