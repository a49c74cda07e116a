import { dropWhile, findKey, meanBy, round, takeRightWhile, uniq } from "es-toolkit";
import type { Goal } from "../../validators/goals";
import type { GoalTrend, Success } from "../../validators/progress";
import { isAveragedOverWeeks, type SuccessRule } from "../../validators/successRule";
import { MEASURES } from "../measures";
import { calculatePercentOfTarget, type GoalRange } from "../percentOfTarget";
import { SUM_DECIMALS, type Calendar, type Result } from "./countBasis";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX } from "./entrySeries";
import {
  isWithinDays,
  listJudgedResults,
  poolTrials,
  type GoalResults,
  type JudgedResult,
  type RuleGoal,
} from "./judgedResults";

const DAYS_PER_WEEK = 7;

type PairableGoal = Pick<Goal, "id" | "areaKey" | "successRule">;

export interface RuleResult extends Pick<GoalTrend, "unmetRuleTerm"> {
  success: Success;
}

interface Run {
  /** At most the rule's `sessions`. */
  sessionsAtTarget: number;
  /** The results whose people, places and days count. */
  countedResults: Result[];
  /** The results whose weeks count, with any misses that the rule allows. */
  spannedResults: Result[];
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

function isMeanAtTarget(goal: GoalRange, results: Result[]): boolean {
  const mean = meanBy(results, ({ value }) => value);
  return calculatePercentOfTarget(goal, round(mean, SUM_DECIMALS)) === 100;
}

/** The longest suffix of `results` whose mean is at target. */
function takeAveragedRun(goal: GoalRange, results: Result[]): Result[] {
  return dropWhile(results, (_, index) => !isMeanAtTarget(goal, results.slice(index)));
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

/** A window is the results that `rule` looks at, as of one result. The run is every window since the last short one. */
function findRunOfSessions(
  rule: SuccessRule,
  goal: RuleGoal,
  results: JudgedResult[],
  calendar: Calendar,
): Run {
  const { sessions, isAverage, withinDays } = rule;
  const windowSize = rule.outOf ?? (withinDays && !isAverage ? Infinity : sessions);
  const allowsMisses = windowSize > sessions;

  function listWindow(endIndex: number): JudgedResult[] {
    const latestResults = results.slice(Math.max(0, endIndex - windowSize), endIndex);
    return takeRightWhile(latestResults, (result) =>
      isWithinDays(rule, result, results[endIndex - 1]!, calendar),
    );
  }

  function listCountedResults(endIndex: number): Result[] {
    if (allowsMisses) return listWindow(endIndex).filter(({ isMiss }) => !isMiss);
    const sinceLastMiss = takeRightWhile(listWindow(endIndex), ({ isMiss }) => !isMiss);
    return isAverage ? takeAveragedRun(goal, sinceLastMiss) : sinceLastMiss;
  }

  let firstEndIndex = results.length;
  while (listCountedResults(firstEndIndex - 1).length >= sessions) firstEndIndex--;
  const spannedResults = [...listWindow(firstEndIndex), ...results.slice(firstEndIndex)];
  const latestCounted = listCountedResults(results.length);
  return {
    sessionsAtTarget: Math.min(sessions, latestCounted.length),
    // "3 sessions running" is a minimum, but "the last 3 sessions" and "within 7 days" are bounds.
    countedResults: allowsMisses || isAverage || withinDays ? latestCounted : spannedResults,
    spannedResults,
  };
}

/** The last `rule.weeks` count as one result: the share of all their tries if each was tallied, or else their mean. */
function findRunOfWeeks(rule: SuccessRule, goal: RuleGoal, results: JudgedResult[], calendar: Calendar): Run {
  const period = { ...rule, withinDays: rule.weeks! * DAYS_PER_WEEK };
  const countedResults = results.filter((result) => isWithinDays(period, result, results.at(-1)!, calendar));
  const isTallied =
    MEASURES[goal.measureType].isShare && countedResults.every(({ sampleSize }) => sampleSize > 0);
  const isAtTarget =
    !countedResults.some(({ isMiss }) => isMiss) &&
    isMeanAtTarget(goal, isTallied ? poolTrials(countedResults, Infinity) : countedResults);
  return { sessionsAtTarget: isAtTarget ? 1 : 0, countedResults, spannedResults: results };
}

export function evaluateSuccessRule(
  rule: SuccessRule,
  goalResults: GoalResults,
  paired: GoalResults | undefined,
  calendar: Calendar,
): RuleResult {
  const results = listJudgedResults(rule, goalResults, paired, calendar);
  if (results.length === 0) return { success: { met: false, sessionsAtTarget: 0 } };
  const findRun = isAveragedOverWeeks(rule) ? findRunOfWeeks : findRunOfSessions;
  const { sessionsAtTarget, countedResults, spannedResults } = findRun(
    rule,
    goalResults.goal,
    results,
    calendar,
  );
  if (sessionsAtTarget < rule.sessions) return { success: { met: false, sessionsAtTarget } };

  const entries = countedResults.flatMap((result) => result.entries);
  const authorTags = entries.map(({ authorTag }) => authorTag);
  const locationIndexes = entries.map(({ locationIndex }) => locationIndex);
  const counts = {
    people: countDistinct(authorTags, NO_AUTHOR_TAG),
    places: countDistinct(locationIndexes, NO_LOCATION_INDEX),
    days: listDays(countedResults, calendar).length,
    weeks: countWeeks(listDays(spannedResults, calendar)),
  };
  const unmetRuleTerm = findKey(counts, (termCount, term) => termCount < (rule[term] ?? 1));
  return { success: { met: !unmetRuleTerm, sessionsAtTarget }, unmetRuleTerm };
}
