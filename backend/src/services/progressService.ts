import {
  calculateGoalProgress,
  calculateGoalTrend,
  DEFAULT_PROGRESS_WINDOW,
  getEndOfDate,
  getStartOfDate,
  getWindowPeriod,
  isAreaInScope,
  summarizeAreas,
  type GoalProgress,
  type GoalTrend,
  type Period,
  type Progress,
  type ProgressQuery,
} from "@inchstones/core";
import type { CallerMembership } from "../models/authTokenModel";
import type { EntryBounds, MeasuredGoalRecord } from "../models/progressModel";
import type { GoalRecord } from "../models/tables/goals";
import { authorize, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { getTrendDependencies } from "./trendDependencies";

function resolveQuery(
  { window = DEFAULT_PROGRESS_WINDOW, from, to }: ProgressQuery,
  timeZone: string,
  now: Date,
): { period: Period; bounds: EntryBounds } {
  if (from && to) {
    const bounds = { from: getStartOfDate(from, timeZone), to: getEndOfDate(to, timeZone) };
    return { period: { from, to }, bounds };
  }
  // A window has no upper bound, because a session may start up to a day ahead of the server's clock.
  const period = getWindowPeriod(window, timeZone, now);
  return { period, bounds: period.from ? { from: getStartOfDate(period.from, timeZone) } : {} };
}

export async function listGoalProgress(
  { store }: ServiceContext,
  membership: CallerMembership,
  goals: MeasuredGoalRecord[],
  bounds: EntryBounds,
): Promise<GoalProgress[]> {
  const goalIds = goals.map((goal) => goal.id);
  const entryData = await store.progress.listEntryData(goalIds, bounds);
  const dependencies = getTrendDependencies(membership.childTimeZone);
  return goals.map((goal, index) => calculateGoalProgress(goal, entryData[index]!, dependencies));
}

/** Trends over the default window. `goals` must already be limited to the areas of `membership`. */
export async function listGoalTrends(
  { store, clock }: ServiceContext,
  membership: CallerMembership,
  goals: GoalRecord[],
): Promise<GoalTrend[]> {
  const { bounds } = resolveQuery({}, membership.childTimeZone, clock.now());
  const goalIds = goals.map((goal) => goal.id);
  const entryData = await store.progress.listEntryData(goalIds, bounds);
  const dependencies = getTrendDependencies(membership.childTimeZone);
  return goals.map((goal, index) => calculateGoalTrend(goal, entryData[index]!, dependencies));
}

export async function getProgress(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  query: ProgressQuery,
): Promise<Progress> {
  const membership = authorize(context, caller, childId, "read");
  const { period, bounds } = resolveQuery(query, membership.childTimeZone, context.clock.now());
  const allGoals = await context.store.progress.listMeasuredGoals(childId);
  const goalsInScope = allGoals.filter((goal) => isAreaInScope(membership, goal.areaKey));
  const goals = await listGoalProgress(context, membership, goalsInScope, bounds);
  return { period, goals, areas: summarizeAreas(goals) };
}
