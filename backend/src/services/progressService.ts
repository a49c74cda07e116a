import {
  buildSparkline,
  calculateGoalProgress,
  calculateGoalTrend,
  DEFAULT_PROGRESS_WINDOW,
  getEndOfDate,
  getFutureThreshold,
  getStartOfDate,
  getTrailingPeriod,
  getWindowPeriod,
  isAreaInScope,
  OVERALL_MONTHS,
  summarizeAreas,
  type GoalEntryData,
  type GoalProgress,
  type HomeTrend,
  type Period,
  type Progress,
  type ProgressQuery,
} from "@inchstones/core";
import type { CallerMembership } from "../models/authTokenModel";
import type { EntryBounds, MeasuredGoalRecord } from "../models/progressModel";
import { authorize, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { loadDisplayNames } from "./displayNames";
import { getTrendDependencies } from "./trendDependencies";

function resolveQuery(
  { window = DEFAULT_PROGRESS_WINDOW, from, to }: ProgressQuery,
  timeZone: string,
  now: Date,
): { period: Period; bounds: EntryBounds } {
  const overallFrom = getStartOfDate(
    getTrailingPeriod({ months: OVERALL_MONTHS }, timeZone, now).from,
    timeZone,
  );
  if (from && to) {
    const bounds = { from: getStartOfDate(from, timeZone), to: getEndOfDate(to, timeZone), overallFrom };
    return { period: { from, to }, bounds };
  }
  const period = getWindowPeriod(window, timeZone, now);
  return {
    period,
    bounds: period.from ? { from: getStartOfDate(period.from, timeZone), overallFrom } : { overallFrom },
  };
}

/** The goals of `membership`'s child that are within its areas, without their text. */
export async function listMeasuredGoalsInScope(
  { store }: ServiceContext,
  membership: CallerMembership,
): Promise<MeasuredGoalRecord[]> {
  const goals = await store.progress.listMeasuredGoals(membership.childId);
  return goals.filter((goal) => isAreaInScope(membership, goal.areaKey));
}

/** Leaves out the entries of sessions that have not happened yet. */
function listPastEntryData(
  { store, clock }: ServiceContext,
  goals: MeasuredGoalRecord[],
  { from, to, overallFrom, recentBefore }: EntryBounds,
): Promise<GoalEntryData[]> {
  const threshold = getFutureThreshold(clock.now());
  const capEnd = (end: Date | undefined): Date => (end && end < threshold ? end : threshold);
  const goalIds = goals.map((goal) => goal.id);
  return store.progress.listEntryData(goalIds, {
    from,
    to: capEnd(to),
    overallFrom,
    recentBefore: capEnd(recentBefore),
  });
}

export async function listGoalProgress(
  context: ServiceContext,
  membership: CallerMembership,
  goals: MeasuredGoalRecord[],
  bounds: EntryBounds,
): Promise<GoalProgress[]> {
  const entryData = await listPastEntryData(context, goals, bounds);
  const dependencies = getTrendDependencies(membership.childTimeZone, context.clock.now());
  const getAuthorName = await loadDisplayNames(
    context,
    entryData.flatMap(({ series }) => series.authorKeys),
  );
  return goals.map((goal, index) =>
    calculateGoalProgress(goal, entryData[index]!, dependencies, getAuthorName),
  );
}

/** Trends over the default window. `goals` must already be limited to the areas of `membership`. */
export async function listGoalTrends(
  context: ServiceContext,
  membership: CallerMembership,
  goals: MeasuredGoalRecord[],
): Promise<HomeTrend[]> {
  const { bounds } = resolveQuery({}, membership.childTimeZone, context.clock.now());
  const entryData = await listPastEntryData(context, goals, bounds);
  const dependencies = getTrendDependencies(membership.childTimeZone, context.clock.now());
  return goals.map((goal, index) => ({
    ...calculateGoalTrend(goal, entryData[index]!, dependencies),
    sparkline: buildSparkline(entryData[index]!.overallSeries),
  }));
}

export async function getProgress(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  query: ProgressQuery,
): Promise<Progress> {
  const membership = authorize(context, caller, childId, "read");
  const { period, bounds } = resolveQuery(query, membership.childTimeZone, context.clock.now());
  const goalsInScope = await listMeasuredGoalsInScope(context, membership);
  const goals = await listGoalProgress(context, membership, goalsInScope, bounds);
  return { period, goals, areas: summarizeAreas(goals) };
}
