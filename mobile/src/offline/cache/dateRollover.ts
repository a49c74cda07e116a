import {
  createDayNumberLookup,
  DEFAULT_PROGRESS_WINDOW,
  getCurrentSpan,
  getWeekBounds,
  isBeforeOverallPeriod,
  isSpan,
  type Child,
  type GoalTrend,
  type Home,
  type Progress,
} from "@inchstones/core";
import type { QueryClient } from "@tanstack/react-query";
import { buildQueryKey, buildScopeKey } from "../../api/queries";
import { advanceProgress } from "./advanceProgress";
import { getCachedGoals } from "./cachedQueries";
import { getRevisionMarks } from "./revisionMarks";

/** True if an overall reading includes an entry that has become too old for it. Only the server has the entries. */
function hasExpiredReading(trends: GoalTrend[], { timeZone }: Child, now: Date): boolean {
  const getDayNumber = createDayNumberLookup(timeZone);
  return trends.some(
    ({ overall: { since } }) =>
      since && isBeforeOverallPeriod(getDayNumber(Date.parse(since)), getDayNumber(now.getTime())),
  );
}

/** For a child whose sum of a day, week or month has become final, which can change a reading. The prefetcher then fetches it. */
function invalidateChild(queryClient: QueryClient, childId: string): void {
  void queryClient.invalidateQueries({ queryKey: buildScopeKey(childId), refetchType: "none" });
}

function rollProgress(queryClient: QueryClient, child: Child, now: Date): void {
  const { id, timeZone } = child;
  const window = DEFAULT_PROGRESS_WINDOW;
  const queryKey = buildQueryKey(id, "getProgress", { params: { id }, query: { window } });
  const query = queryClient.getQueryCache().find<Progress>({ queryKey });
  const progress = query?.state.data;
  if (!progress) return;
  const data = advanceProgress(progress, { window, goals: getCachedGoals(queryClient, id), timeZone, now });
  if (data === progress) return;
  if (progress.goals.some(({ recentPoints }) => recentPoints.at(-1)?.isOpen))
    return invalidateChild(queryClient, id);
  if (!data || hasExpiredReading(progress.goals, child, now)) return query.invalidate();
  query.setState({ data });
}

function rollHome(queryClient: QueryClient, child: Child, now: Date): void {
  const queryKey = buildQueryKey(child.id, "getHome", { params: { id: child.id } });
  const query = queryClient.getQueryCache().find<Home>({ queryKey });
  const home = query?.state.data;
  if (!home) return;
  if (hasExpiredReading(home.trends, child, now)) return query.invalidate();
  if (now < new Date(home.weekEndsAt)) return;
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
    rollHome(queryClient, child, new Date(mark.confirmedAtMs));
    closeEndedSpans(queryClient, child, new Date(mark.confirmedAtMs));
    rollProgress(queryClient, child, new Date(mark.confirmedAtMs));
  }
}
