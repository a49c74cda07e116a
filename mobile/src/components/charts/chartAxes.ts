import { DAY_MS, MEASURES, type Goal, type GoalProgress, type Period } from "@inchstones/core";
import { scaleLinear, scaleUtc } from "d3-scale";
import { DateTime } from "luxon";
import { formatLeadingValue } from "../../format/numbers";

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

/** d3 takes this as a hint, and returns the nearest count that gives round values. */
const TICK_COUNT = 4;
/** In seconds. Ticks of a long duration fall on whole hours or minutes. */
const DURATION_UNITS = [3600, 60];
const MIN_SPAN_DAYS = 6;
const MAX_DAYS_WITHOUT_YEAR = 330;
/** How far the date axis may extend towards the target date, as a share of the period's length. */
const AIM_EXTENSION = { allTime: 1, bounded: 0.2 };

export function buildValueAxis({ goal, progress }: ChartData): Axis {
  const measure = MEASURES[goal.measureType];
  const values = [measure.min + 1, goal.baseline, goal.target, ...progress.points.map(({ value }) => value)];
  const highest = measure.axis === "full-range" ? measure.max : Math.ceil(Math.max(...values));
  const unit =
    (measure.format === "duration" && DURATION_UNITS.find((seconds) => highest >= 2 * seconds)) || 1;
  const highestInUnits = Math.ceil(highest / unit);
  // No more ticks than whole units, so that no tick is a fraction.
  const tickCount = Math.min(TICK_COUNT, highestInUnits - measure.min);
  const scale = scaleLinear().domain([measure.min, highestInUnits]).nice(tickCount);
  const [min, max] = scale.domain().map((bound) => bound * unit) as [number, number];
  const ticks = scale
    .ticks(tickCount)
    .map((tick) => ({ position: tick * unit, text: formatLeadingValue(goal, tick * unit) }));
  return { min, max, ticks };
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

/** d3 knows only UTC and the phone's zone, so it is given the wall-clock times of `zone` as UTC. */
function listDateTicks(startMs: number, endMs: number, zone: string): Axis["ticks"] {
  const domain = [startMs, endMs].map((epochMs) =>
    DateTime.fromMillis(epochMs, { zone }).setZone("utc", { keepLocalTime: true }).toMillis(),
  );
  const format: Intl.DateTimeFormatOptions =
    endMs - startMs > MAX_DAYS_WITHOUT_YEAR * DAY_MS
      ? { month: "short", year: "numeric" }
      : { day: "numeric", month: "short" };
  const midnights = scaleUtc()
    .domain(domain)
    .ticks(TICK_COUNT)
    .filter((date) => date.getTime() % DAY_MS === 0);
  return midnights.map((date) => {
    const midday = DateTime.fromJSDate(date, { zone: "utc" })
      .set({ hour: 12 })
      .setZone(zone, { keepLocalTime: true });
    return { position: Math.min(midday.toMillis(), endMs), text: midday.toLocaleString(format) };
  });
}

export function getDateRange(data: ChartData): Pick<Axis, "min" | "max"> {
  const { progress, period, timeZone } = data;
  const parseDay = (iso: string): DateTime => DateTime.fromISO(iso, { zone: timeZone }).startOf("day");
  const lastDay = DateTime.max(parseDay(period.to), parseDay(progress.points.at(-1)?.startedAt ?? period.to));
  const firstDay = period.from
    ? parseDay(period.from)
    : DateTime.min(parseDay(progress.trackedSince), lastDay.minus({ days: MIN_SPAN_DAYS }));

  const startMs = firstDay.toMillis();
  const endMs = lastDay.endOf("day").toMillis();
  const maxEndMs = endMs + (endMs - startMs) * (period.from ? AIM_EXTENSION.bounded : AIM_EXTENSION.allTime);
  const aimEndMs = getAimInterval(data)?.endMs ?? endMs;
  return { min: startMs, max: Math.max(endMs, Math.min(aimEndMs, maxEndMs)) };
}

export function buildDateAxis(data: ChartData): Axis {
  const { min, max } = getDateRange(data);
  return { min, max, ticks: listDateTicks(min, max, data.timeZone) };
}
