import { mean, sum } from "es-toolkit";
import type { GoalRange } from "../percentOfTarget";
import { fitSlope } from "./regression";
import type { Sample } from "./sample";

/** The share of a change in values that the change in minutes must predict, for it to be a possible cause. */
const MIN_PREDICTED_SHARE = 0.25;

/** A count, or a total time within its sessions. A longer time, such as a night's sleep, was not spent in them. */
function growsWithSessionLength(
  { measureType, countBasis, episodeSummary }: GoalRange,
  { values, sizes }: Sample,
): boolean {
  if (countBasis !== "session") return false;
  if (measureType !== "duration") return measureType === "count";
  return episodeSummary === "total" && mean(values) <= 60 * Math.max(...sizes);
}

/**
 * For an amount per session whose minutes changed along `predictor` as its values did, returns `sample` with
 * each value scaled to a session of the mean length. Otherwise null.
 */
export function adjustForSessionLength(goal: GoalRange, sample: Sample, predictor: number[]): Sample | null {
  if (!growsWithSessionLength(goal, sample)) return null;
  const knownMinutes = sample.sizes.filter((size) => size > 0);
  if (knownMinutes.every((size) => size === knownMinutes[0])) return null;

  const meanMinutes = mean(knownMinutes);
  const minutes = sample.sizes.map((size) => size || meanMinutes);
  const predictedSlope = ((fitSlope(predictor, minutes)?.slope ?? 0) * sum(sample.values)) / sum(minutes);
  const slope = fitSlope(predictor, sample.values)?.slope;
  if (!slope || predictedSlope / slope < MIN_PREDICTED_SHARE) return null;
  return { ...sample, values: sample.values.map((value, index) => (value * meanMinutes) / minutes[index]!) };
}
