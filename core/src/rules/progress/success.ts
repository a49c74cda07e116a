import { dropWhile, findKey, groupBy, meanBy, round, sumBy, takeRightWhile, uniq } from "es-toolkit";
import type { Goal } from "../../validators/goals";
import type { GoalTrend, Success } from "../../validators/progress";
import type { SuccessRule } from "../../validators/successRule";
import { MEASURES } from "../measures";
import { calculatePercentOfTarget, isLowerBetter, type GoalRange } from "../percentOfTarget";
import { getPeriodKey, SUM_DECIMALS, type Calendar, type Result } from "./countBasis";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX } from "./entrySeries";

const DAYS_PER_WEEK = 7;
const SUMMED_BASES_LONGEST_FIRST = ["month", "week", "day"] as const;

type PairableGoal = Pick<Goal, "id" | "areaKey" | "successRule">;

export interface RuleResult extends Pick<GoalTrend, "unmetRuleTerm"> {
  success: Success;
}

interface GoalResults {
  goal: GoalRange & Pick<Goal, "measureType">;
  /** Oldest first. */
  results: Result[];
}

interface JudgedResult extends Result {
  isMiss: boolean;
}

/** The goal that `goal`'s rule names. It must share the area, so that whoever reads one may read both. */
export function findPairedGoal<Candidate extends PairableGoal>(
  goals: Candidate[],
  goal: PairableGoal,
): Candidate | undefined {
  const pairedGoalId = goal.successRule?.pairedGoalId;
  if (!pairedGoalId || pairedGoalId === goal.id) return undefined;
  return goals.find(({ id, areaKey }) => id === pairedGoalId && areaKey === goal.areaKey);
}

function isIncompleteSum({ isOpen, lacksStart }: Result): boolean {
  return Boolean(isOpen || lacksStart);
}

/** Whether `result` is at target. Undefined for an incomplete sum, if more entries could change that. */
function judgeResult(goal: GoalRange, result: Result): boolean | undefined {
  const isAtTarget = calculatePercentOfTarget(goal, result.value) === 100;
  return isIncompleteSum(result) && isAtTarget === isLowerBetter(goal) ? undefined : isAtTarget;
}

/** The longest suffix of `results` whose mean is at target. */
function takeAveragedRun(goal: GoalRange, results: Result[]): Result[] {
  return dropWhile(results, (_, index) => {
    const mean = meanBy(results.slice(index), ({ value }) => value);
    return calculatePercentOfTarget(goal, round(mean, SUM_DECIMALS)) < 100;
  });
}

function mergeResults(earlier: Result, later: Result): Result {
  const sampleSize = earlier.sampleSize + later.sampleSize;
  const mean = sumBy([earlier, later], (result) => result.value * result.sampleSize) / sampleSize;
  const entries = [...earlier.entries, ...later.entries];
  return { ...later, value: mean, sampleSize, entries };
}

/** From the latest back, merges a result with earlier ones until it has `minTrials`. A typed one is never merged. */
function poolTrials(
  results: Result[],
  minTrials: number,
  canMerge: (earlier: Result, later: Result) => boolean = () => true,
): Result[] {
  const pools: Result[] = [];
  for (const result of [...results].reverse()) {
    const [later] = pools;
    const lacksTrials = later && later.sampleSize > 0 && later.sampleSize < minTrials;
    if (lacksTrials && result.sampleSize > 0 && canMerge(result, later))
      pools[0] = mergeResults(result, later);
    else pools.unshift(result);
  }
  return pools;
}

/** Whether every entry from `earlier` to `later` lies within `rule.withinDays` calendar days. */
function isWithinDays(rule: SuccessRule, earlier: Result, later: Result, calendar: Calendar): boolean {
  const { getDayNumber } = calendar;
  return (
    !rule.withinDays || getDayNumber(later.time) - getDayNumber(earlier.entries[0]!.time) < rule.withinDays
  );
}

/**
 * For each of `results`, whether `paired` is at target throughout its sessions, or throughout its day, week or month
 * if either goal has that basis. Undefined if `paired` was not measured then. A running total is read as it stands.
 */
function judgePairedResults(
  rule: SuccessRule,
  { goal, results }: GoalResults,
  paired: GoalResults,
  calendar: Calendar,
): (boolean | undefined)[] {
  if (paired.goal.countBasis === "total") {
    const latest = paired.results.at(-1);
    return results.map(() => latest && judgeResult(paired.goal, latest));
  }
  const bases = [goal.countBasis, paired.goal.countBasis];
  const longerBasis = SUMMED_BASES_LONGEST_FIRST.find((basis) => bases.includes(basis)) ?? "session";
  const pairedByPeriod = groupBy(paired.results, (result) => getPeriodKey(longerBasis, result, calendar));
  const poolsPairedTrials = rule.poolsTrials && MEASURES[paired.goal.measureType].isShare;
  return results.map(({ entries }) => {
    const periodKeys = uniq(entries.map((entry) => getPeriodKey(longerBasis, entry, calendar)));
    const matches = periodKeys.flatMap((key) => pairedByPeriod[key] ?? []);
    const pairedResults = poolsPairedTrials ? poolTrials(matches, Infinity) : matches;
    const judgements = pairedResults.map((result) => judgeResult(paired.goal, result));
    return judgements.includes(false) ? false : judgements.at(-1);
  });
}

/**
 * A result short of either target is a miss. Any other is left out if it has too few tries or an unknown number, or
 * if the `paired` goal was not measured with it. Under `rule.isAverage`, a result that enters the mean is no miss.
 */
function listJudgedResults(
  rule: SuccessRule,
  { goal, results: unpooledResults }: GoalResults,
  paired: GoalResults | undefined,
  calendar: Calendar,
): JudgedResult[] {
  const { isAverage, minTrials = 1 } = rule;
  const results = rule.poolsTrials
    ? poolTrials(unpooledResults, minTrials, (earlier, later) => isWithinDays(rule, earlier, later, calendar))
    : unpooledResults;
  const pairedJudgements = paired ? judgePairedResults(rule, { goal, results }, paired, calendar) : [];
  return results.flatMap((result, index) => {
    const lacksTrials = minTrials > 1 && result.sampleSize < minTrials;
    const isPairedAtTarget = rule.pairedGoalId ? pairedJudgements[index] : true;
    if (isPairedAtTarget === false) return { ...result, isMiss: true };
    if (isAverage && (lacksTrials || isIncompleteSum(result))) return [];
    if (isAverage && isPairedAtTarget) return { ...result, isMiss: false };

    const isAtTarget = judgeResult(goal, result);
    if (isAtTarget === false) return { ...result, isMiss: true };
    return isAtTarget && isPairedAtTarget && !lacksTrials ? { ...result, isMiss: false } : [];
  });
}

/** The day numbers of the entries of `results`, ascending and without duplicates. */
function listDays(results: Result[], { getDayNumber }: Calendar): number[] {
  return uniq(results.flatMap(({ entries }) => entries.map(({ time }) => getDayNumber(time))));
}

/**
 * The whole weeks that `days` cover, since the last gap of two weeks. The last day covers the gap that followed it a
 * week earlier, up to a week, so four weekly results make four, and any ten weekdays in a row make two.
 */
function countWeeks(days: number[]): number {
  const lastDay = days.at(-1)!;
  const firstDay = days.findLast((day, index) => index === 0 || day - days[index - 1]! >= 2 * DAYS_PER_WEEK)!;
  if (lastDay - firstDay < DAYS_PER_WEEK) return 1;

  const weekEarlierIndex = days.findLastIndex((day) => day <= lastDay - DAYS_PER_WEEK);
  const gapInDays = Math.min(DAYS_PER_WEEK, days[weekEarlierIndex + 1]! - days[weekEarlierIndex]!);
  return Math.floor((lastDay - firstDay + gapInDays) / DAYS_PER_WEEK);
}

/** An imported entry names no author or location, but it had one. */
function countDistinct<Value>(values: Value[], unknownValue: Value): number {
  return Math.max(1, new Set(values.filter((value) => value !== unknownValue)).size);
}

/** A window is the results that the rule looks at, as of one result. The run is every window since the last short one. */
export function evaluateSuccessRule(
  rule: SuccessRule,
  goalResults: GoalResults,
  paired: GoalResults | undefined,
  calendar: Calendar,
): RuleResult {
  const { sessions, isAverage, withinDays } = rule;
  const windowSize = rule.outOf ?? (withinDays && !isAverage ? Infinity : sessions);
  const allowsMisses = windowSize > sessions;
  const results = listJudgedResults(rule, goalResults, paired, calendar);

  function listWindow(endIndex: number): JudgedResult[] {
    const latestResults = results.slice(Math.max(0, endIndex - windowSize), endIndex);
    return takeRightWhile(latestResults, (result) =>
      isWithinDays(rule, result, results[endIndex - 1]!, calendar),
    );
  }

  function listCountedResults(endIndex: number): Result[] {
    if (allowsMisses) return listWindow(endIndex).filter(({ isMiss }) => !isMiss);
    const sinceLastMiss = takeRightWhile(listWindow(endIndex), ({ isMiss }) => !isMiss);
    return isAverage ? takeAveragedRun(goalResults.goal, sinceLastMiss) : sinceLastMiss;
  }

  const latestCounted = listCountedResults(results.length);
  if (latestCounted.length < sessions)
    return { success: { met: false, sessionsAtTarget: latestCounted.length } };

  let firstEndIndex = results.length;
  while (listCountedResults(firstEndIndex - 1).length >= sessions) firstEndIndex--;
  const run = [...listWindow(firstEndIndex), ...results.slice(firstEndIndex)];
  // "3 sessions running" is a minimum, but "the last 3 sessions" and "within 7 days" are bounds.
  const counted = allowsMisses || isAverage || withinDays ? latestCounted : run;
  const entries = counted.flatMap((result) => result.entries);
  const authorTags = entries.map(({ authorTag }) => authorTag);
  const locationIndexes = entries.map(({ locationIndex }) => locationIndex);
  const counts = {
    people: countDistinct(authorTags, NO_AUTHOR_TAG),
    places: countDistinct(locationIndexes, NO_LOCATION_INDEX),
    days: listDays(counted, calendar).length,
    weeks: countWeeks(listDays(run, calendar)),
  };
  const unmetRuleTerm = findKey(counts, (termCount, term) => termCount < (rule[term] ?? 1));
  return { success: { met: !unmetRuleTerm, sessionsAtTarget: sessions }, unmetRuleTerm };
}
