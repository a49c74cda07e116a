import { dropWhile, findKey, meanBy, sumBy, takeRightWhile } from "es-toolkit";
import { DAY_MS } from "../../durations";
import type { Goal } from "../../validators/goals";
import type { GoalTrend, Success } from "../../validators/progress";
import type { SuccessRule } from "../../validators/successRule";
import { calculatePercentOfTarget, isLowerBetter, type GoalRange } from "../percentOfTarget";
import type { Result } from "./countBasis";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX } from "./entrySeries";
import type { TrendDependencies } from "./trend";

const DAYS_PER_WEEK = 7;

type PairableGoal = Pick<Goal, "id" | "areaKey" | "successRule">;

export interface RuleResult extends Pick<GoalTrend, "unmetRuleTerm"> {
  success: Success;
}

interface GoalResults {
  goal: GoalRange;
  /** Oldest first. */
  results: Result[];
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

/** Undefined if `result`'s sessions have no entry for the paired goal. A running total is read as it stands. */
function judgePairedResult({ goal, results }: GoalResults, result: Result): boolean | undefined {
  const sessionIds = result.entries.map(({ sessionId }) => sessionId);
  const pairedResult = results.findLast(
    ({ entries }) =>
      goal.countBasis === "total" || entries.some(({ sessionId }) => sessionIds.includes(sessionId)),
  );
  return pairedResult && judgeResult(goal, pairedResult);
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
    return calculatePercentOfTarget(goal, mean) < 100;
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
  canMerge: (earlier: Result, later: Result) => boolean,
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

function countDaysBetween(earlier: Result, later: Result): number {
  return Math.round((later.time - earlier.time) / DAY_MS);
}

/**
 * The whole weeks that `results` cover, since the last gap of two weeks. The latest result covers as many days as
 * the longest gap, up to a week, so four weekly results make four, and ten weekdays make two.
 */
function countWeeks(results: Result[]): number {
  const gapsInDays = takeRightWhile(
    results.slice(1).map((result, index) => countDaysBetween(results[index]!, result)),
    (gap) => gap < 2 * DAYS_PER_WEEK,
  );
  const latestResultDays = Math.min(DAYS_PER_WEEK, Math.max(1, ...gapsInDays));
  const spanDays = countDaysBetween(results.at(-1 - gapsInDays.length)!, results.at(-1)!);
  return Math.max(1, Math.floor((spanDays + latestResultDays) / DAYS_PER_WEEK));
}

/** An imported entry names no author or location, but it had one. */
function countDistinct<Value>(values: Value[], unknownValue: Value): number {
  return Math.max(1, new Set(values.filter((value) => value !== unknownValue)).size);
}

/**
 * A result short of either target always ends a run. One that is at target neither counts nor ends a run if it
 * has too few tries or an unknown number, or if the `paired` goal was not measured with it. If
 * `rule.isAverage`, the mean of a run is compared with the target, and no single result is.
 */
export function evaluateSuccessRule(
  rule: SuccessRule,
  { goal, results }: GoalResults,
  paired: GoalResults | undefined,
  { getDayNumber }: TrendDependencies,
): RuleResult {
  const { sessions, isAverage = false, withinDays = Infinity, minTrials = 0 } = rule;
  const outOf = rule.outOf ?? (rule.withinDays && !isAverage ? Infinity : sessions);
  const isWithinDays = (earlier: Result, later: Result): boolean =>
    getDayNumber(later.time) - getDayNumber(earlier.time) < withinDays;
  const candidates = rule.poolsTrials ? poolTrials(results, minTrials, isWithinDays) : results;
  const eligible = candidates.flatMap((result) => {
    if (isAverage && isIncompleteSum(result)) return [];
    const judgements = [
      isAverage || judgeResult(goal, result),
      rule.pairedGoalId ? paired && judgePairedResult(paired, result) : true,
    ];
    if (judgements.includes(false)) return { ...result, isAtTarget: false };
    return judgements.includes(undefined) || result.sampleSize < minTrials
      ? []
      : { ...result, isAtTarget: true };
  });
  const isAtTarget = (result: { isAtTarget: boolean }): boolean => result.isAtTarget;
  /** The results at target among those that the rule looks at, if the last of them is at index `end` − 1. */
  const listWindowAtTarget = (end: number): Result[] => {
    const windowResults = eligible
      .slice(Math.max(0, end - outOf), end)
      .filter((result) => isWithinDays(result, eligible[end - 1]!));
    return isAverage
      ? takeAveragedRun(goal, takeRightWhile(windowResults, isAtTarget))
      : windowResults.filter(isAtTarget);
  };

  const count =
    isAverage || outOf > sessions
      ? listWindowAtTarget(eligible.length).length
      : takeRightWhile(eligible, isAtTarget).length;
  if (count < sessions) return { success: { met: false, sessionsAtTarget: count } };

  let firstWindowEnd = eligible.length;
  while (listWindowAtTarget(firstWindowEnd - 1).length >= sessions) firstWindowEnd--;
  const run = [...listWindowAtTarget(firstWindowEnd), ...eligible.slice(firstWindowEnd).filter(isAtTarget)];
  const counted = outOf > sessions ? listWindowAtTarget(eligible.length) : run;
  const entries = counted.flatMap((result) => result.entries);
  const authorCount = countDistinct(
    entries.map(({ authorTag }) => authorTag),
    NO_AUTHOR_TAG,
  );
  const locationCount = countDistinct(
    entries.map(({ locationIndex }) => locationIndex),
    NO_LOCATION_INDEX,
  );
  const dayCount = new Set(entries.map(({ time }) => getDayNumber(time))).size;
  // The misses that `outOf` allows are part of the weeks, wherever they fall.
  const weekCount = countWeeks(rule.outOf ? eligible.slice(Math.max(0, firstWindowEnd - outOf)) : run);
  const counts = { people: authorCount, places: locationCount, days: dayCount, weeks: weekCount };
  const unmetRuleTerm = findKey(counts, (termCount, term) => termCount < (rule[term] ?? 1));
  return { success: { met: !unmetRuleTerm, sessionsAtTarget: sessions }, unmetRuleTerm };
}
