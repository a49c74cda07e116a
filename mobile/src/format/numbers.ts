import {
  MEASURES,
  roundValueForDisplay,
  type Goal,
  type MeasureDefinition,
  type MessageKey,
} from "@inchstones/core";
import { Settings } from "luxon";
import { t } from "../i18n";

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

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const params = { hours: formatNumber(hours), minutes: formatNumber(minutes) };
  if (hours === 0) return t("measures.duration.minutes", params);
  return t(minutes === 0 ? "measures.duration.hours" : "measures.duration.hoursAndMinutes", params);
}

type Measure = Pick<Goal, "measureType" | "unit">;

const VALUE_MESSAGES: Record<MeasureDefinition["format"], MessageKey> = {
  "out-of-max": "measures.value.outOfMax",
  percent: "measures.value.percent",
  "with-unit": "measures.value.withUnit",
};

/** The text after the number in an input. */
export function getUnitLabel({ measureType, unit }: Measure): string {
  const { format, max } = MEASURES[measureType];
  return { "out-of-max": t("measures.unit.outOfMax", { max }), percent: "%", "with-unit": unit }[format];
}

function formatBareValue({ measureType }: Measure, value: number): string {
  return formatNumber(roundValueForDisplay(measureType, value), {
    maximumFractionDigits: MAX_TYPED_DECIMALS,
  });
}

/** A value and its goal's unit, both as they were typed: "3 of 5", "62.5%" or "12 words". */
export function formatGoalValue(measure: Measure, value: number): string {
  const { format, max } = MEASURES[measure.measureType];
  return t(VALUE_MESSAGES[format], {
    value: formatBareValue(measure, value),
    max,
    unit: measure.unit,
  }).trim();
}

/** The first of two values, where the second carries the unit: the "3" of "3 to 12 words". */
export function formatLeadingValue(measure: Measure, value: number): string {
  const isPercent = MEASURES[measure.measureType].format === "percent";
  return isPercent ? formatGoalValue(measure, value) : formatBareValue(measure, value);
}
