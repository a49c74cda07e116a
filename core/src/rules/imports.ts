import { countBy, round } from "es-toolkit";
import type { Message } from "../locales";
import { foldSearchText } from "../text/search";
import type { Goal, MeasureType } from "../validators/goals";
import type { ImportEntry, SheetEntry } from "../validators/imports";
import { MEASURES } from "./measures";

export const SECONDS_PER_UNIT = { seconds: 1, minutes: 60, hours: 3600 } as const;
export type TimeUnit = keyof typeof SECONDS_PER_UNIT;

const MINUTES_PER_HOUR = 60;
const UNIT_PATTERNS: [NonNullable<SheetEntry["unit"]>, RegExp][] = [
  ["percent", /^(%|percent(age)?|pct|porcentaje)$/],
  ["seconds", /^(s|se[cg]s?|seconds?|segundos?)$/],
  ["minutes", /^(mins?|minut[eo]s?)$/],
  ["hours", /^(h|hrs?|hours?|horas?)$/],
];

export function parseUnit(word: string): SheetEntry["unit"] {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(word.toLowerCase()))?.[0];
}

/** The value of `entry` in the unit of `goal`, or null if the two measure different things. */
export function convertSheetValue(
  { value, unit, ratio }: Pick<SheetEntry, "value" | "unit" | "ratio">,
  goal: Pick<Goal, "measureType" | "unit">,
): number | null {
  const { csvUnit, takesUnit, min, max } = MEASURES[goal.measureType];
  const goalUnit = parseUnit(csvUnit ?? goal.unit);
  if (ratio) {
    if (goalUnit === "percent") return convertRatioToPercent(ratio);
    return takesUnit || (min > 0 && ratio.outOf === max) ? ratio.count : null;
  }
  if (!unit || unit === goalUnit) return value;
  if (!goalUnit || unit === "percent" || goalUnit === "percent") return null;
  return round((value * SECONDS_PER_UNIT[unit]) / SECONDS_PER_UNIT[goalUnit], 3);
}

/** Without its minutes, the value of a goal that is counted per hour is already a rate. */
export function getImportedMinutes(
  { observedMinutes }: ImportEntry,
  { measureType, countBasis }: Pick<Goal, "measureType" | "countBasis">,
): number | null {
  if (measureType !== "count") return null;
  return observedMinutes ?? (countBasis === "hour" ? MINUTES_PER_HOUR : null);
}

export function convertRatioToPercent({ count, outOf }: NonNullable<SheetEntry["ratio"]>): number {
  // Twelve digits drop the error of binary fractions, as in 0.07 * 100.
  return Number(((count * 100) / outOf).toPrecision(12));
}

function normalizeTitle(title: string): string {
  const words = foldSearchText(title).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.filter((word) => !parseUnit(word)).join(" ");
}

/** The only goal whose title is `title`, apart from case, accents, punctuation and units. */
export function findGoalByTitle<Candidate extends Pick<Goal, "title">>(
  goals: Candidate[],
  title: string,
): Candidate | undefined {
  const normalizedTitle = normalizeTitle(title);
  const matches = goals.filter((goal) =>
    normalizedTitle ? normalizeTitle(goal.title) === normalizedTitle : goal.title === title,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

export function findImportDateError(
  date: string,
  { today, dob }: { today?: string; dob?: string | null },
): Message | null {
  if (today && date > today) return { key: "imports.errors.futureDate", params: { date } };
  if (dob && date < dob) return { key: "imports.errors.beforeBirth", params: { date } };
  return null;
}

/** Indexes of the `entries` that `storedEntries` already hold. Each stored entry accounts for only one. */
export function findDuplicateIndexes(
  entries: ImportEntry[],
  storedEntries: ImportEntry[],
  getMeasureType: (goalId: string) => MeasureType,
): number[] {
  function buildKey({ goalId, date, value }: ImportEntry): string {
    // A sheet's 66.7 is the same result as a logged 2 of 3.
    const decimals = MEASURES[getMeasureType(goalId)].calculatedDecimals;
    return `${goalId} ${date} ${decimals === null ? value : round(value, decimals)}`;
  }

  const unmatchedCounts = countBy(storedEntries, buildKey);
  return entries.flatMap((entry, index) => {
    const key = buildKey(entry);
    if (!unmatchedCounts[key]) return [];
    unmatchedCounts[key] -= 1;
    return index;
  });
}
