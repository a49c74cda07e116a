import {
  buildEntryData,
  buildSparkline,
  calculateGoalProgress,
  calculateGoalTrend,
  DEFAULT_PROGRESS_WINDOW,
  findPairedGoal,
  getEndOfDate,
  getFutureThreshold,
  getStartOfDate,
  getWindowPeriod,
  isAreaInScope,
  isDistinctTotal,
  isScoped,
  MAX_SAMPLE_ENTRIES,
  summarizeAreas,
  type AccessGrant,
  type GoalEntryData,
  type GoalProgress,
  type HomeTrend,
  type MeasuredGoal,
  type Period,
  type Progress,
  type ProgressQuery,
  type StoredEntries,
} from "@inchstones/core";
import { union } from "es-toolkit";
import type { CallerMembership } from "../../models/authTokenModel";
import type { MeasuredGoalRecord } from "../../models/progressModel";
import { authorize, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { loadChartChanges, type ChartChanges, type LoadedChartChanges } from "../notes/chartNotes";
import { serializeNotes } from "../notes/noteReadService";
import { loadBasisInputs } from "./basisInputs";
import { reuseProgress } from "./progressCache";
import { getTrendDependencies } from "./trendDependencies";

const NO_CHANGES: LoadedChartChanges = { records: [], noteIds: [], listMarks: () => [] };

/** A membership without its user, since members with the same areas share results. */
type ProgressScope = AccessGrant & Pick<CallerMembership, "childId" | "childTimeZone">;

interface EntryBounds {
  /** Inclusive. Omitted means all time. */
  from?: Date;
  /** Exclusive. Omitted means until now. */
  to?: Date;
  /** Takes the overall reading over these bounds and the latest entries as at `to`, instead of as of today. */
  isReviewPeriod?: boolean;
}

interface ResolvedQuery {
  period: Period;
  bounds: EntryBounds;
}

function resolveQuery(
  { window = DEFAULT_PROGRESS_WINDOW, from, to }: ProgressQuery,
  timeZone: string,
  now: Date,
): ResolvedQuery {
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
  membership: ProgressScope,
): Promise<MeasuredGoalRecord[]> {
  const goals = await store.progress.listMeasuredGoals(membership.childId);
  return goals.filter((goal) => isAreaInScope(membership, goal.areaKey));
}

/** Leaves out the entries of sessions that have not happened yet. */
export async function listEntryData(
  context: ServiceContext,
  { childId, childTimeZone }: ProgressScope,
  goals: MeasuredGoal[],
  { from, to, isReviewPeriod }: EntryBounds,
): Promise<GoalEntryData[]> {
  const { store, clock } = context;
  const threshold = getFutureThreshold(clock.now());
  const end = to && to < threshold ? to : threshold;
  // An all-time series already ends with the latest entries.
  const isAllTime = !from && !to;
  const query = {
    from,
    to: end,
    latestBefore: isReviewPeriod ? end : threshold,
    latestCount: isAllTime ? 0 : MAX_SAMPLE_ENTRIES,
    summedGoalIds: goals.filter(({ countBasis }) => countBasis === "total").map(({ id }) => id),
    talliedGoalIds: goals.filter(isDistinctTotal).map(({ id }) => id),
  };
  const results = await store.progress.listEntries(
    goals.map(({ id }) => id),
    query,
  );

  const inputsByGoalId = new Map<string, StoredEntries>();
  for (const [index, goal] of goals.entries()) {
    const stored = results[index]!;
    const { series } = stored;
    const latestSeries = isAllTime
      ? series.slice(Math.max(0, series.entryCount - MAX_SAMPLE_ENTRIES))
      : stored.latestSeries;
    const inputs = await loadBasisInputs(
      context,
      { childId, childTimeZone, goal, goals },
      { ...stored, latestSeries },
      query,
    );
    inputsByGoalId.set(goal.id, inputs);
  }

  const dependencies = getTrendDependencies(childTimeZone, clock.now());
  return goals.map((goal) => {
    const pairedGoal = findPairedGoal(goals, goal);
    const paired = pairedGoal && { goal: pairedGoal, stored: inputsByGoalId.get(pairedGoal.id)! };
    const data = buildEntryData(goal, inputsByGoalId.get(goal.id)!, dependencies, paired);
    return isReviewPeriod ? { ...data, overallSeries: data.series } : data;
  });
}

/** `goals` must already be limited to the areas of `membership`. */
export async function listGoalProgress(
  context: ServiceContext,
  membership: ProgressScope,
  goals: MeasuredGoalRecord[],
  bounds: EntryBounds,
  changes: ChartChanges,
): Promise<GoalProgress[]> {
  const [entryData, getAuthor] = await Promise.all([
    listEntryData(context, membership, goals, bounds),
    context.store.progress.loadAuthorLookup(membership.childId),
  ]);
  const dependencies = getTrendDependencies(membership.childTimeZone, context.clock.now());
  return goals.map((goal, index) => ({
    changeMarks: changes.listMarks(entryData[index]!),
    ...calculateGoalProgress(goal, entryData[index]!, dependencies, getAuthor),
  }));
}

/** The active goals' trends over the default window. `goals` must already be limited to the areas of `membership`. */
export async function listGoalTrends(
  context: ServiceContext,
  membership: CallerMembership,
  goals: MeasuredGoalRecord[],
): Promise<HomeTrend[]> {
  const { bounds } = resolveQuery({}, membership.childTimeZone, context.clock.now());
  const activeGoals = goals.filter(({ status }) => status === "active");
  const pairedGoals = activeGoals.flatMap((goal) => findPairedGoal(goals, goal) ?? []);
  const entryData = await listEntryData(context, membership, union(activeGoals, pairedGoals), bounds);
  const dependencies = getTrendDependencies(membership.childTimeZone, context.clock.now());
  return activeGoals.map((goal, index) => ({
    sparkline: buildSparkline(entryData[index]!.overallSeries),
    ...calculateGoalTrend(goal, entryData[index]!, dependencies),
  }));
}

async function calculateProgress(
  context: ServiceContext,
  scope: ProgressScope,
  { period, bounds }: ResolvedQuery,
  changes: ChartChanges,
): Promise<Progress> {
  const [goalsInScope, changeNotes] = await Promise.all([
    listMeasuredGoalsInScope(context, scope),
    serializeNotes(context, changes.records),
  ]);
  // Last, so that its many objects need not outlive a garbage collection while another query runs.
  const goals = await listGoalProgress(context, scope, goalsInScope, bounds, changes);
  return { period, goals, areas: summarizeAreas(goals), changes: changeNotes };
}

export async function getProgress(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  query: ProgressQuery,
): Promise<Progress> {
  const membership = authorize(context, caller, childId, "read");
  const now = context.clock.now();
  const threshold = getFutureThreshold(now);
  const resolvedQuery = resolveQuery(query, membership.childTimeZone, now);
  const { version, hasChangeNotes } = await context.store.progress.readChildState(childId, threshold);
  const changes = hasChangeNotes
    ? await loadChartChanges(context, membership, resolvedQuery.bounds)
    : NO_CHANGES;

  const { today, getDayNumber } = getTrendDependencies(membership.childTimeZone, now);
  const calendar = [membership.childTimeZone, today, getDayNumber(threshold.getTime())];
  const view = [isScoped(membership) && membership.areaScope, changes.noteIds, context.language];
  return reuseProgress([childId, version, calendar, resolvedQuery, view], () =>
    calculateProgress(context, membership, resolvedQuery, changes),
  );
}
