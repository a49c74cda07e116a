import { mapValues, median, range } from "es-toolkit";
import type { GoalRange } from "../percentOfTarget";
import { buildStepPredictor, fitSlope } from "./regression";
import type { Sample } from "./sample";
import { adjustForSessionLength } from "./sessionLength";
import {
  classifyChange,
  getAdjustedStandardError,
  getBetterDirection,
  type MeasuredRange,
  type TQuantileLookup,
} from "./verdict";

const MIN_DROP_LENGTH = 4;
export const MIN_DROP_SAMPLE_ENTRIES = 2 * MIN_DROP_LENGTH;
/** In entries. With daily sessions, the shortest length alone would report a lasting drop for only a few days. */
const LONG_DROP_LENGTHS = range(MIN_DROP_LENGTH + 1, 31);
const MAX_LONG_DROP_DAYS = 42;
const MAX_EARLIER_ENTRIES = 12;

/** One-sided significance levels. Several long drops are tried, so each needs stronger evidence. */
const DROP_LEVELS = { large: 0.007, small: 0.0002 };
const LONG_DROP_LEVEL = 0.0001;

/** If `values` were improving, moves each along their line to the level reached at the last but one. */
function carryGainsForward(goal: GoalRange, values: number[], authors: number[]): number[] {
  const slope = fitSlope(range(values.length), values, authors)?.slope ?? 0;
  if (Math.sign(slope) !== getBetterDirection(goal)) return values;
  return values.map((value, index) => value + slope * (values.length - 2 - index));
}

/** Whether the last `dropLength` entries are clearly worse than the level reached before them, within authors. */
function endsWithDrop(
  goal: MeasuredRange,
  { values, authors }: Sample,
  dropLength: number,
  getTQuantile: TQuantileLookup,
): boolean {
  const dropIndex = values.length - dropLength;
  if (dropIndex < MIN_DROP_LENGTH) return false;
  const worseDirection = -getBetterDirection(goal);
  const previousValue = median(values.slice(dropIndex - MIN_DROP_LENGTH, dropIndex));
  const isOngoing = values
    .slice(1 - MIN_DROP_LENGTH)
    .every((value) => Math.sign(value - previousValue) === worseDirection);
  if (!isOngoing) return false;

  const isLong = dropLength > MIN_DROP_LENGTH;
  const earlierValues = values.slice(0, dropIndex);
  const earlier = isLong
    ? earlierValues
    : carryGainsForward(goal, earlierValues, authors.slice(0, dropIndex));
  const fit = fitSlope(
    buildStepPredictor(values, dropIndex),
    [...earlier, ...values.slice(dropIndex)],
    authors,
  );
  if (!fit) return false;

  const drop = worseDirection * fit.slope;
  const size = classifyChange(goal, values, drop);
  if (isLong)
    return (
      size === "large" &&
      drop > getTQuantile(1 - LONG_DROP_LEVEL, fit.degreesOfFreedom) * getAdjustedStandardError(fit)
    );
  return (
    size !== null && drop > getTQuantile(1 - DROP_LEVELS[size], fit.degreesOfFreedom) * fit.standardError
  );
}

/** As for a verdict, a drop that the length of the sessions explains is none. */
export function hasRecentDrop(goal: MeasuredRange, sample: Sample, getTQuantile: TQuantileLookup): boolean {
  const { days } = sample;
  const countDays = (dropLength: number): number => days.at(-1)! - (days.at(-dropLength) ?? -Infinity);
  if (days.length < MIN_DROP_SAMPLE_ENTRIES || countDays(MIN_DROP_LENGTH) === 0) return false;

  const longLengths = LONG_DROP_LENGTHS.filter((dropLength) => countDays(dropLength) <= MAX_LONG_DROP_DAYS);
  return [MIN_DROP_LENGTH, ...longLengths].some((dropLength) => {
    const recent = mapValues(sample, (column) => column.slice(-dropLength - MAX_EARLIER_ENTRIES));
    if (!endsWithDrop(goal, recent, dropLength, getTQuantile)) return false;
    const step = buildStepPredictor(recent.values, recent.values.length - dropLength);
    const adjusted = adjustForSessionLength(goal, recent, step);
    return !adjusted || endsWithDrop(goal, adjusted, dropLength, getTQuantile);
  });
}
