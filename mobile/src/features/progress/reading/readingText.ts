import { isSpan, type Goal, type GoalTrend, type OverallReading } from "@inchstones/core";
import { buildTrendTag, listBaselineTags, type TrendTag } from "../../../components/charts/trendTagList";
import { formatDayAndMonth, formatPastMonth, isInCurrentMonth } from "../../../format/dates";
import { formatEntryValue, formatGoalValue, formatLeadingValue } from "../../../format/numbers";
import { t } from "../../../i18n";

/** Rounding to whole numbers would distort a smaller change. */
const MIN_CHANGE_FOR_ROUNDING = 3;
const MIN_SECONDS_FOR_ROUNDING = 10;

const SECONDS_PER_MINUTE = 60;

const SURE_VERDICTS = {
  better: { trend: "improving", tone: "success", icon: "trending-up", message: "home.reading.betterOverall" },
  worse: { trend: "declining", tone: "warning", icon: "trending-down", message: "home.reading.worseOverall" },
} as const;

export type TaggedReading = Pick<GoalTrend, "overall" | "worseThanBaseline" | "followsSessionLength">;

function buildOverallTag({ trend, verdict, recentDrop }: OverallReading): TrendTag {
  const tag = buildTrendTag({ trend, certainty: null });
  if (recentDrop && verdict !== "worse")
    return { ...tag, tone: "neutral", label: t("home.reading.trendOverall", { trend: tag.label }) };
  if (verdict !== "better" && verdict !== "worse") return { ...tag, tone: "neutral" };
  const { trend: expectedTrend, tone, icon, message } = SURE_VERDICTS[verdict];
  // `trend` misses a change that is slow, or that lies beyond the baseline or the target.
  return { tone, icon, label: trend === expectedTrend ? tag.label : t(message, { trend: tag.label }) };
}

/** "Worse than baseline" if it applies, then `overall.trend`, which has colour only when the verdict is sure. */
export function listReadingTags({
  overall,
  worseThanBaseline,
  followsSessionLength,
}: TaggedReading): TrendTag[] {
  const overallTag: TrendTag = followsSessionLength
    ? { label: t("home.reading.followsLength"), tone: "neutral", icon: "time-outline" }
    : buildOverallTag(overall);
  return [...listBaselineTags(worseThanBaseline), overallTag];
}

/** A met success rule is celebrated, and so is a running total at its target, which cannot fall back. */
export function findCelebration(
  goal: Goal,
  { success, latestPercent }: Pick<GoalTrend, "success" | "latestPercent">,
): string | null {
  if (goal.status !== "active") return null;
  if (success?.met) return t("goals.success.met");
  return goal.countBasis === "total" && latestPercent === 100 ? t("goals.success.totalReached") : null;
}

/** The celebration, if any, and then `readingTags`, except for a running total, which has no trend. */
export function listGoalTags(
  goal: Goal,
  progress: GoalTrend,
  readingTags = listReadingTags(progress),
): TrendTag[] {
  const label = findCelebration(goal, progress);
  const celebrationTags: TrendTag[] = label ? [{ label, tone: "success", icon: "sparkles-outline" }] : [];
  return goal.countBasis === "total" ? celebrationTags : [...celebrationTags, ...readingTags];
}

function describeTotal(goal: Goal): string {
  const current = formatLeadingValue(goal, goal.latestEntry?.value ?? goal.baseline);
  return t("home.reading.total", { current, target: formatEntryValue(goal, goal.target) });
}

/** Rounds one end of `change` to whole minutes or to a whole number, unless that would distort it. */
function roundTypicalValue({ measureType }: Goal, value: number, change: number): number {
  const isInMinutes =
    measureType === "duration" && Math.min(value, change) >= MIN_CHANGE_FOR_ROUNDING * SECONDS_PER_MINUTE;
  if (isInMinutes) return Math.round(value / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
  return change >= MIN_CHANGE_FOR_ROUNDING ? Math.round(value) : value;
}

/** For a goal without a result. A goal per week or month has none until its first whole one ends. */
export function describeMissingResult(goal: Goal): string {
  const { countBasis, hasEntries, openSpan } = goal;
  if (!isSpan(countBasis) || !hasEntries) return t("home.reading.noEntries");
  if (!openSpan) return t(`progress.${countBasis}.noneYet`);
  return t(`progress.${countBasis}.first`, { value: formatEntryValue(goal, openSpan.value) });
}

/** One sentence without a full stop. It gives a start and an end only for a change that is sure. */
export function describeReading(goal: Goal, overall: OverallReading, timeZone: string): string {
  if (goal.countBasis === "total") return describeTotal(goal);
  const { verdict, recentDrop, startValue, currentValue, since } = overall;
  if (since === null || startValue === null || currentValue === null) {
    if (!goal.latestEntry) return describeMissingResult(goal);
    if (since === null) return t("home.reading.noRecentEntries");
    return t("home.reading.latestOnly", { current: formatGoalValue(goal, goal.latestEntry.value) });
  }

  // "Since January" says nothing in January.
  const sinceOptions: Record<string, string> = isInCurrentMonth(since, timeZone)
    ? { context: "day", day: formatDayAndMonth(since, timeZone) }
    : { month: formatPastMonth(since, timeZone) };
  if (verdict in SURE_VERDICTS && startValue !== currentValue) {
    const change = Math.abs(currentValue - startValue);
    return t("home.reading.change", {
      start: formatLeadingValue(goal, roundTypicalValue(goal, startValue, change)),
      current: formatGoalValue(goal, roundTypicalValue(goal, currentValue, change)),
      ...sinceOptions,
    });
  }

  const isInSeconds = goal.measureType === "duration" && currentValue >= MIN_SECONDS_FOR_ROUNDING;
  const current = formatGoalValue(goal, isInSeconds ? Math.round(currentValue) : currentValue);
  if (recentDrop || verdict in SURE_VERDICTS) return t("home.reading.lately", { current });
  return t(verdict === "too-early" ? "home.reading.tooEarly" : "home.reading.noClearChange", {
    current,
    ...sinceOptions,
  });
}

export type AdvisedReading = Pick<GoalTrend, "overall" | "suggestPlanReview" | "status">;
export type Concern = "recentDrop" | "planReview";

/** What is worth raising with the circle about an active goal, if anything. */
export function findConcern({ overall, suggestPlanReview, status }: AdvisedReading): Concern | null {
  if (status !== "active") return null;
  if (overall.recentDrop) return "recentDrop";
  return suggestPlanReview ? "planReview" : null;
}
