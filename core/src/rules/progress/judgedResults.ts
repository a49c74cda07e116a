import { groupBy, sumBy, uniq } from "es-toolkit";
import type { Goal } from "../../validators/goals";
import type { SuccessRule } from "../../validators/successRule";
import { MEASURES } from "../measures";
import { calculatePercentOfTarget, isLowerBetter, type GoalRange } from "../percentOfTarget";
import { getPeriodKey, type Calendar, type Result } from "./countBasis";

const SUMMED_BASES_LONGEST_FIRST = ["month", "week", "day"] as const;

export type RuleGoal = GoalRange & Pick<Goal, "measureType">;

export interface GoalResults {
  goal: RuleGoal;
  /** Oldest first. */
  results: Result[];
}

export interface JudgedResult extends Result {
  isMiss: boolean;
}

function isIncompleteSum({ isOpen, lacksStart }: Result): boolean {
  return Boolean(isOpen || lacksStart);
}

/** Whether `result` is at target. Undefined for an incomplete sum, if more entries could change that. */
function judgeResult(goal: GoalRange, result: Result): boolean | undefined {
  const isAtTarget = calculatePercentOfTarget(goal, result.value) === 100;
  return isIncompleteSum(result) && isAtTarget === isLowerBetter(goal) ? undefined : isAtTarget;
}

function mergeResults(earlier: Result, later: Result): Result {
  const sampleSize = earlier.sampleSize + later.sampleSize;
  const mean = sumBy([earlier, later], (result) => result.value * result.sampleSize) / sampleSize;
  const entries = [...earlier.entries, ...later.entries];
  return { ...later, value: mean, sampleSize, entries };
}

/** From the latest back, merges a result with earlier ones until it has `minTrials`. A typed one is never merged. */
export function poolTrials(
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
export function isWithinDays(rule: SuccessRule, earlier: Result, later: Result, calendar: Calendar): boolean {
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
export function listJudgedResults(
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
