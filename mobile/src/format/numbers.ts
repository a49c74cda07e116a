import type { Goal } from "@inchstones/core";
import { Settings } from "luxon";
import pluralize from "pluralize";

const NO_BREAK_SPACE = "\u00a0";

const formattersByLocale = new Map<string, Intl.NumberFormat>();

/** At most one decimal, in the phone's locale. */
export function formatNumber(value: number): string {
  const locale = Settings.defaultLocale;
  const formatter =
    formattersByLocale.get(locale) ??
    new Intl.NumberFormat(locale ?? undefined, { maximumFractionDigits: 1 });
  formattersByLocale.set(locale, formatter);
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

/** A value in its goal's unit: "3 of 5", "62.5%" or "12 words". */
export function formatGoalValue(measure: Measure, value: number): string {
  const separator = measure.measureType === "percent" ? "" : " ";
  const unit = getUnitLabel(measure);
  return `${formatNumber(value)}${separator}${value === 1 ? pluralize.singular(unit) : unit}`.trim();
}
