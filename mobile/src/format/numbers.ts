import { roundValueForDisplay, type Goal } from "@inchstones/core";
import { Settings } from "luxon";

const NO_BREAK_SPACE = "\u00a0";

/** More decimals than anyone types, and few enough to hide floating-point error. */
const MAX_TYPED_DECIMALS = 9;

const cachedFormatters = new Map<string, Intl.NumberFormat>();

/** In the phone's locale. */
export function formatNumber(value: number, { maximumFractionDigits = 1 } = {}): string {
  const locale = Settings.defaultLocale;
  const cacheKey = `${locale} ${maximumFractionDigits}`;
  const formatter =
    cachedFormatters.get(cacheKey) ?? new Intl.NumberFormat(locale ?? undefined, { maximumFractionDigits });
  cachedFormatters.set(cacheKey, formatter);
  return formatter.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const hoursText = `${formatNumber(hours)}${NO_BREAK_SPACE}h`;
  const minutesText = `${formatNumber(minutes)}${NO_BREAK_SPACE}min`;
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

type Measure = Pick<Goal, "measureType" | "unit">;

export function getUnitLabel({ measureType, unit }: Measure): string {
  return { rating: "of 5", percent: "%", count: unit }[measureType];
}

/** A value and its goal's unit, both as they were typed: "3 of 5", "62.5%" or "12 words". */
export function formatGoalValue(measure: Measure, value: number): string {
  const separator = measure.measureType === "percent" ? "" : " ";
  const displayedValue = roundValueForDisplay(measure.measureType, value);
  const valueText = formatNumber(displayedValue, { maximumFractionDigits: MAX_TYPED_DECIMALS });
  return `${valueText}${separator}${getUnitLabel(measure)}`.trim();
}
