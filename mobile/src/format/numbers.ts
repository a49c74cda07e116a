import { MEASURES, roundValueForDisplay, type Goal } from "@inchstones/core";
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

/** "45 s", "1 min 30 s" or "9 h 15 min". */
export function formatSeconds(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = formatNumber(totalSeconds % 60, { maximumFractionDigits: 2 });
  if (minutes === 0) return t("measures.duration.seconds", { seconds });
  if (totalSeconds % 60 === 0) return formatMinutes(minutes);
  return t("measures.duration.andSeconds", { time: formatMinutes(minutes), seconds });
}

type Measure = Pick<Goal, "measureType" | "unit"> & Partial<Pick<Goal, "countBasis">>;

function formatCountUnit({ unit, countBasis = "session" }: Measure): string {
  return countBasis === "session" ? unit : t(`measures.unit.${countBasis}`, { unit }).trim();
}

/** The text after the number in an input. */
export function getUnitLabel(measure: Measure): string {
  const { format, max } = MEASURES[measure.measureType];
  return {
    "out-of-max": t("measures.unit.outOfMax", { max }),
    percent: "%",
    "with-unit": formatCountUnit(measure),
    duration: t("measures.unit.seconds"),
    signed: "",
  }[format];
}

function formatBareValue({ measureType, countBasis }: Measure, value: number): string {
  return formatNumber(roundValueForDisplay(measureType, value, countBasis), {
    maximumFractionDigits: MAX_TYPED_DECIMALS,
  });
}

/** A value in its goal's unit and basis: "3 of 5", "62.5%", "12 words", "3 hits an hour", "45 s" or "+1". */
export function formatGoalValue(measure: Measure, value: number): string {
  const { format, max } = MEASURES[measure.measureType];
  const text = formatBareValue(measure, Math.abs(value));
  switch (format) {
    case "out-of-max":
      return t("measures.value.outOfMax", { value: text, max });
    case "percent":
      return t("measures.value.percent", { value: text });
    case "with-unit":
      return t("measures.value.withUnit", { value: text, unit: formatCountUnit(measure) }).trim();
    case "duration":
      return t("measures.value.withUnit", {
        value: formatSeconds(value),
        unit: formatCountUnit({ ...measure, unit: "" }),
      }).trim();
    case "signed":
      return value === 0 ? text : `${value > 0 ? "+" : "−"}${text}`;
  }
}

/** What one session observed, which for a count is a plain count whatever the goal's basis. */
export function formatEntryValue({ measureType, unit }: Measure, value: number): string {
  return formatGoalValue({ measureType, unit }, value);
}

/** The first of two values, where the second carries the unit: the "3" of "3 to 12 words". */
export function formatLeadingValue(measure: Measure, value: number): string {
  const { format } = MEASURES[measure.measureType];
  const sharesUnit = format === "out-of-max" || format === "with-unit";
  return sharesUnit ? formatBareValue(measure, value) : formatEntryValue(measure, value);
}
