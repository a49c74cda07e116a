import { takeRightWhile } from "es-toolkit";
import type { SuccessRule } from "../../validators/goals";
import type { Success } from "../../validators/progress";
import { calculatePercentOfTarget, type GoalRange } from "../percentOfTarget";
import type { Result } from "./countBasis";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX } from "./entrySeries";

/**
 * Applies `rule` to `results`, oldest first. A result at target with too few tries, or an unknown number,
 * neither counts nor ends a run. A result short of the target always ends it.
 */
export function evaluateSuccessRule(goal: GoalRange, rule: SuccessRule, results: Result[]): Success {
  const { sessions, outOf, minTrials = 0, people = 1, places = 1 } = rule;
  const isAtTarget = ({ value }: Result): boolean => calculatePercentOfTarget(goal, value) === 100;
  const eligible = results.filter((result) => result.sampleSize >= minTrials || !isAtTarget(result));
  const counted = outOf ? eligible.slice(-outOf).filter(isAtTarget) : takeRightWhile(eligible, isAtTarget);

  const entries = counted.flatMap((result) => result.entries);
  const authors = new Set(entries.map(({ authorTag }) => authorTag).filter((tag) => tag !== NO_AUTHOR_TAG));
  const locations = new Set(
    entries.map(({ locationIndex }) => locationIndex).filter((index) => index !== NO_LOCATION_INDEX),
  );
  // Imported entries name no author or location, but they had one.
  const isGeneralized = Math.max(1, authors.size) >= people && Math.max(1, locations.size) >= places;
  return {
    met: counted.length >= sessions && isGeneralized,
    sessionsAtTarget: Math.min(counted.length, sessions),
  };
}
