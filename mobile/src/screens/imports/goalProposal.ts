import {
  clearUnsupportedOptions,
  convertSheetValue,
  findMeasureRangeError,
  MEASURES,
  SECONDS_PER_UNIT,
  type Goal,
  type MeasureType,
  type SheetEntry,
} from "@inchstones/core";
import { scaleLinear } from "d3-scale";
import { median, round } from "es-toolkit";
import { suggestCountBasis, suggestsAverageTime, suggestsLowerIsBetter } from "./titleHints";

type Levels = Pick<Goal, "baseline" | "target" | "staysAtOrBelow">;

const BASELINE_ENTRY_COUNT = 3;
const RATING_TITLE = /\b(1 ?(-|–|to|a|al) ?5|rating|valoraci[oó]n)\b/i;

function suggestMeasureType(title: string, entries: SheetEntry[]): MeasureType {
  const isRating = ({ value, unit }: SheetEntry): boolean =>
    !unit && !findMeasureRangeError("fields.value", "rating", value);
  if (RATING_TITLE.test(title) && entries.every(isRating)) return "rating";
  if (entries.some(({ unit, ratio }) => unit === "percent" || ratio)) return "percent";
  return entries.some(({ unit }) => unit) ? "duration" : "count";
}

/** A round number above `value`, in whole minutes for a duration of a minute or more. */
function findRoundNumberAbove(value: number, measureType: MeasureType): number {
  const { minutes } = SECONDS_PER_UNIT;
  const step = measureType === "duration" && value >= minutes ? minutes : 1;
  const [, stepCount] = scaleLinear([0, Math.floor(value / step) + 1], [0, 1])
    .nice(5)
    .domain();
  return stepCount! * step;
}

/** The target is the end of the scale or, if the scale has none, just above all of `values`. */
export function suggestLevels(
  { measureType, baseline }: Pick<Goal, "measureType" | "baseline">,
  values: number[],
  isLowerBetter: boolean,
): Levels {
  const { min, max, axis, takesStayAtOrBelow } = MEASURES[measureType];
  if (isLowerBetter) {
    // A percent or rating whose target equals its baseline would mean "at or above".
    const lowestBaseline = takesStayAtOrBelow ? min : min + 1;
    return {
      baseline: Math.max(baseline, lowestBaseline),
      target: min,
      staysAtOrBelow: takesStayAtOrBelow && baseline === min,
    };
  }
  const bestValue = values.reduce((best, value) => Math.max(best, value), baseline);
  const target = axis === "full-range" ? max : Math.min(max, findRoundNumberAbove(bestValue, measureType));
  return { baseline, target, staysAtOrBelow: false };
}

/** An unsaved goal that fits `entries`, which must be oldest first. */
export function proposeGoal(
  fields: Pick<Goal, "id" | "childId" | "title" | "areaKey">,
  entries: SheetEntry[],
): Goal {
  const measureType = suggestMeasureType(fields.title, entries);
  const values = entries
    .flatMap((entry) => convertSheetValue(entry, { measureType, unit: "" }) ?? [])
    .filter((value) => !findMeasureRangeError("fields.value", measureType, value));
  const baseline = values.length > 0 ? round(median(values.slice(0, BASELINE_ENTRY_COUNT)), 2) : 0;
  return clearUnsupportedOptions<Goal>({
    ...fields,
    ...suggestLevels({ measureType, baseline }, values, suggestsLowerIsBetter(fields.title)),
    measureType,
    description: "",
    unit: "",
    ratingLabels: [],
    allowedHelp: "",
    countBasis: suggestCountBasis(fields.title),
    countsDistinct: false,
    episodeSummary: suggestsAverageTime(fields.title) ? "average" : "total",
    steps: [],
    successRule: null,
    targetDate: null,
    previousGoalId: null,
    status: "active",
    achievedAt: null,
    history: [],
    statusHistory: [],
    hasEntries: false,
    latestEntry: null,
    createdBy: null,
    createdAt: "",
    updatedAt: "",
  });
}
