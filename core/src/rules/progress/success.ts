import { takeRightWhile } from "es-toolkit";
import { DAY_MS } from "../../durations";
import type { SuccessRule } from "../../validators/goals";
import type { Success } from "../../validators/progress";
import { calculatePercentOfTarget, isLowerBetter, type GoalRange } from "../percentOfTarget";
import type { Result } from "./countBasis";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX } from "./entrySeries";
import type { TrendDependencies } from "./trend";

const DAYS_PER_WEEK = 7;

function countDaysBetween(earlier: Result, later: Result): number {
  return Math.round((later.time - earlier.time) / DAY_MS);
}

/** The weeks that `results` reach into, since the last gap of two weeks. Four weekly results make four. */
function countWeeks(results: Result[]): number {
  const first = results.findLast(
    (result, index) => index === 0 || countDaysBetween(results[index - 1]!, result) >= 2 * DAYS_PER_WEEK,
  )!;
  return Math.floor(countDaysBetween(first, results.at(-1)!) / DAYS_PER_WEEK) + 1;
}

/** An imported entry names no author or location, but it had one. */
function countDistinct<Value>(values: Value[], unknownValue: Value): number {
  return Math.max(1, new Set(values.filter((value) => value !== unknownValue)).size);
}

/**
 * Applies `rule` to `results`, oldest first. A result at target with too few tries, or an unknown number,
 * neither counts nor ends a run. A result short of the target always ends it. An incomplete sum counts only if
 * more entries cannot change whether it is at target.
 */
export function evaluateSuccessRule(
  goal: GoalRange,
  rule: SuccessRule,
  results: Result[],
  { getDayNumber }: TrendDependencies,
): Success {
  const { sessions, outOf = sessions, minTrials = 0, people = 1, places = 1, days = 1, weeks = 1 } = rule;
  const isAtTarget = ({ value }: Result): boolean => calculatePercentOfTarget(goal, value) === 100;
  const isUndecided = (result: Result): boolean =>
    Boolean(result.isOpen || result.lacksStart) && isAtTarget(result) === isLowerBetter(goal);
  const eligible = results.filter(
    (result) => !isUndecided(result) && (result.sampleSize >= minTrials || !isAtTarget(result)),
  );
  const countInWindow = (end: number): number =>
    eligible.slice(Math.max(0, end - outOf), end).filter(isAtTarget).length;

  const count =
    outOf > sessions ? countInWindow(eligible.length) : takeRightWhile(eligible, isAtTarget).length;
  if (count < sessions) return { met: false, sessionsAtTarget: count };

  let firstWindowEnd = eligible.length;
  while (countInWindow(firstWindowEnd - 1) >= sessions) firstWindowEnd--;
  const run = eligible.slice(Math.max(0, firstWindowEnd - outOf)).filter(isAtTarget);
  const counted = outOf > sessions ? eligible.slice(-outOf).filter(isAtTarget) : run;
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
  return {
    met: authorCount >= people && locationCount >= places && dayCount >= days && countWeeks(run) >= weeks,
    sessionsAtTarget: sessions,
  };
}
