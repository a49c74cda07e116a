import { MEASURE_RANGES, type Goal, type GoalProgress, type Period } from "@inchstones/core";
import { DateTime } from "luxon";
import { formatNumber } from "../../format/numbers";

export interface ChartData {
  goal: Goal;
  progress: GoalProgress;
  period: Period;
  timeZone: string;
}

/** Positions are values in the goal's unit, or epoch milliseconds. */
export interface Axis {
  min: number;
  max: number;
  ticks: { position: number; text: string }[];
}

const MAX_COUNT_INTERVALS = 4;
const DATE_INTERVALS = 3;
const MIN_SPAN_DAYS = 6;
const MAX_DAYS_WITHOUT_YEAR = 330;
/** How far the date axis may extend towards the target date, as a share of the period's length. */
const AIM_EXTENSION = { allTime: 1, bounded: 0.2 };

/** Maps `min`..`max` linearly to `start`..`end`. */
export function createScale(
  { min, max }: Pick<Axis, "min" | "max">,
  start: number,
  end: number,
): (position: number) => number {
  return (position) => start + ((position - min) / (max - min)) * (end - start);
}

/** The smallest whole number of the form 1, 2 or 5 times a power of ten that is at least `minimum`. */
function roundUpStep(minimum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minimum)));
  return ([1, 2, 5].find((factor) => factor * magnitude >= minimum) ?? 10) * magnitude;
}

function listValueTicks({ goal, progress }: ChartData): number[] {
  if (goal.measureType === "count") {
    const highest = Math.max(1, goal.baseline, goal.target, ...progress.points.map(({ value }) => value));
    const step = roundUpStep(highest / MAX_COUNT_INTERVALS);
    return Array.from({ length: Math.ceil(highest / step) + 1 }, (_, index) => index * step);
  }
  const { min, max } = MEASURE_RANGES[goal.measureType];
  return [0, 0.25, 0.5, 0.75, 1].map((share) => min + share * (max - min));
}

export function buildValueAxis(data: ChartData): Axis {
  const positions = listValueTicks(data);
  const suffix = data.goal.measureType === "percent" ? "%" : "";
  return {
    min: Math.min(...positions),
    max: Math.max(...positions),
    ticks: positions.map((position) => ({ position, text: formatNumber(position) + suffix })),
  };
}

/** The aim line runs from the baseline when tracking began to the target at the end of the target date. */
export function getAimInterval({
  goal,
  progress,
  timeZone,
}: ChartData): { startMs: number; endMs: number } | null {
  if (!goal.targetDate || progress.status !== "active" || goal.target === goal.baseline) return null;
  const startMs = Date.parse(progress.trackedSince);
  const endMs = DateTime.fromISO(goal.targetDate, { zone: timeZone }).endOf("day").toMillis();
  return endMs > startMs ? { startMs, endMs } : null;
}

export function buildDateAxis(data: ChartData): Axis {
  const { progress, period, timeZone } = data;
  const parseDay = (iso: string): DateTime => DateTime.fromISO(iso, { zone: timeZone }).startOf("day");
  const lastDay = DateTime.max(parseDay(period.to), parseDay(progress.points.at(-1)?.startedAt ?? period.to));
  const firstDay = period.from
    ? parseDay(period.from)
    : DateTime.min(parseDay(progress.trackedSince), lastDay.minus({ days: MIN_SPAN_DAYS }));

  const spanDays = Math.round(lastDay.diff(firstDay).as("days"));
  const format: Intl.DateTimeFormatOptions =
    spanDays > MAX_DAYS_WITHOUT_YEAR
      ? { month: "short", year: "numeric" }
      : { day: "numeric", month: "short" };
  const dayOffsets = Array.from({ length: DATE_INTERVALS + 1 }, (_, index) =>
    Math.round((index * spanDays) / DATE_INTERVALS),
  );
  const ticks = [...new Set(dayOffsets)].map((days) => {
    const midday = firstDay.plus({ days, hours: 12 });
    return { position: midday.toMillis(), text: midday.toLocaleString(format) };
  });

  const startMs = firstDay.toMillis();
  const endMs = lastDay.endOf("day").toMillis();
  const maxEndMs = endMs + (endMs - startMs) * (period.from ? AIM_EXTENSION.bounded : AIM_EXTENSION.allTime);
  const aimEndMs = getAimInterval(data)?.endMs ?? endMs;
  return { min: startMs, max: Math.max(endMs, Math.min(aimEndMs, maxEndMs)), ticks };
}
