import {
  calculateUntestedTrend,
  createDayNumberLookup,
  findShortestWindow,
  getStartOfDate,
  getWindowPeriod,
  type ChartPoint,
  type DayNumberLookup,
  type Goal,
  type GoalProgress,
  type GoalRange,
  type Progress,
  type ProgressWindow,
} from "@inchstones/core";
import { keyBy, meanBy } from "es-toolkit";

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
  return {
    ...goal,
    ...calculateUntestedTrend(range, points, getDayNumber),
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

function widenSuggestedWindow(
  { suggestedWindow, overall: { since, recentDrop } }: GoalProgress,
  getDayNumber: DayNumberLookup,
  now: Date,
): ProgressWindow {
  if (!since || recentDrop || suggestedWindow === "all") return suggestedWindow;
  return findShortestWindow(getDayNumber(Date.parse(since)), getDayNumber(now.getTime()));
}

interface ProgressContext {
  window: ProgressWindow;
  goals: Goal[];
  timeZone: string;
  now: Date;
}

/** Moves the window of `progress` on to `now`. Returns undefined if a goal is unknown or its points are thinned. */
export function advanceProgress(
  progress: Progress,
  { window, goals, timeZone, now }: ProgressContext,
): Progress | undefined {
  const period = getWindowPeriod(window, timeZone, now);
  if (!period.from || period.to <= progress.period.to) return progress;
  const goalsById = keyBy(goals, ({ id }) => id);
  const isComplete = ({ goalId, points, entryCount }: GoalProgress): boolean =>
    goalId in goalsById && points.length >= entryCount;
  if (!progress.goals.every(isComplete)) return undefined;

  const start = getStartOfDate(period.from, timeZone);
  const isInPeriod = ({ occurredAt }: { occurredAt: string }): boolean => new Date(occurredAt) >= start;
  const getDayNumber = createDayNumberLookup(timeZone);
  return {
    ...progress,
    period,
    changes: progress.changes.filter(isInPeriod),
    goals: progress.goals.map((goal) => ({
      ...dropPointsBefore(start, goal, goalsById[goal.goalId]!, getDayNumber),
      suggestedWindow: widenSuggestedWindow(goal, getDayNumber, now),
      changeMarks: goal.changeMarks?.filter(isInPeriod),
    })),
  };
}
