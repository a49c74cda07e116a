import {
  buildSparkline,
  calculateGoalProgress,
  calculateGoalTrend,
  DEFAULT_PROGRESS_WINDOW,
  getEndOfDate,
  getFutureThreshold,
  getStartOfDate,
  getWindowPeriod,
  isAreaInScope,
  listRecentPoints,
  MAX_SAMPLE_ENTRIES,
  RECENT_ENTRY_COUNT,
  selectOverallEntries,
  summarizeAreas,
  type GoalEntryData,
  type GoalProgress,
  type HomeTrend,
  type Period,
  type Progress,
  type ProgressQuery,
} from "@inchstones/core";
import type { CallerMembership } from "../models/authTokenModel";
import type { MeasuredGoalRecord } from "../models/progressModel";
import { authorize, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { getTrendDependencies } from "./trendDependencies";

interface EntryBounds {
  /** Inclusive. Omitted means all time. */
  from?: Date;
  /** Exclusive. Omitted means until now. */
  to?: Date;
  /** Takes the overall reading over these bounds and the latest entries as at `to`, instead of as of today. */
  isReviewPeriod?: boolean;
}

function resolveQuery(
  { window = DEFAULT_PROGRESS_WINDOW, from, to }: ProgressQuery,
  timeZone: string,
  now: Date,
): { period: Period; bounds: EntryBounds } {
  if (from && to) {
    const bounds = { from: getStartOfDate(from, timeZone), to: getEndOfDate(to, timeZone) };
    return { period: { from, to }, bounds };
  }
  const period = getWindowPeriod(window, timeZone, now);
  return { period, bounds: period.from ? { from: getStartOfDate(period.from, timeZone) } : {} };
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
async function listEntryData(
  { store, clock }: ServiceContext,
  { childTimeZone }: CallerMembership,
  goals: MeasuredGoalRecord[],
  { from, to, isReviewPeriod }: EntryBounds,
): Promise<GoalEntryData[]> {
  const threshold = getFutureThreshold(clock.now());
  const end = to && to < threshold ? to : threshold;
  // An all-time series already ends with the latest entries.
  const isAllTime = !from && !to;
  const latestQuery = isReviewPeriod
    ? { latestBefore: end, latestCount: RECENT_ENTRY_COUNT }
    : { latestBefore: threshold, latestCount: isAllTime ? 0 : MAX_SAMPLE_ENTRIES };
  const goalIds = goals.map((goal) => goal.id);
  const results = await store.progress.listEntries(goalIds, { from, to: end, ...latestQuery });

  const dependencies = getTrendDependencies(childTimeZone, clock.now());
  return results.map(({ series, latestSeries, firstEntryAt }) => {
    const latest = isAllTime ? series : latestSeries;
    const overallSeries = isReviewPeriod ? series : selectOverallEntries(latest, dependencies);
    return { series, overallSeries, recentPoints: listRecentPoints(latest), firstEntryAt };
  });
}

/** `goals` must already be limited to the areas of `membership`. */
export async function listGoalProgress(
  context: ServiceContext,
  membership: CallerMembership,
  goals: MeasuredGoalRecord[],
  bounds: EntryBounds,
): Promise<GoalProgress[]> {
  const [entryData, getAuthor] = await Promise.all([
    listEntryData(context, membership, goals, bounds),
    context.store.progress.loadAuthorLookup(membership.childId),
  ]);
  const dependencies = getTrendDependencies(membership.childTimeZone, context.clock.now());
  return goals.map((goal, index) => calculateGoalProgress(goal, entryData[index]!, dependencies, getAuthor));
}

/** Trends over the default window. `goals` must already be limited to the areas of `membership`. */
export async function listGoalTrends(
  context: ServiceContext,
  membership: CallerMembership,
  goals: MeasuredGoalRecord[],
): Promise<HomeTrend[]> {
  const { bounds } = resolveQuery({}, membership.childTimeZone, context.clock.now());
  const entryData = await listEntryData(context, membership, goals, bounds);
  const dependencies = getTrendDependencies(membership.childTimeZone, context.clock.now());
  return entryData.map((data, index) => ({
    ...calculateGoalTrend(goals[index]!, data, dependencies),
    sparkline: buildSparkline(data.overallSeries),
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
