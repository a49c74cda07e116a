import {
  getStartOfDate,
  isSpan,
  type CareArea,
  type Goal,
  type Review,
  type TrackedGoal,
} from "@inchstones/core";
import type { ChartData } from "../../components/charts/chartAxes";
import { buildTrendTag } from "../../components/charts/trendTagList";
import { describeChart } from "../../format/chartText";
import { formatDate } from "../../format/dates";
import { describeGoalTerms, describeSuccess, describeSuccessRule } from "../../format/goalTerms";
import { formatGoalValue } from "../../format/numbers";
import {
  describeGoalRange,
  describeLengthEffect,
  describeLocationAverage,
  describeRecentAtTarget,
  describeTargetChange,
  formatPercent,
} from "../../format/progress";
import { t } from "../../i18n";
import { buildGoalListItems, type GoalListItem } from "../progress/goalListItems";
import { summarizeGoal, type GoalSummary } from "../progress/goalSummary";
import type { Paragraph } from "../progress/ParagraphList";

export interface PackGoal extends GoalListItem, GoalSummary {
  title: string;
  /** The goal's description, the help that is allowed and its success rule. */
  wording: string[];
  /** Said before the headline. */
  concern: string | undefined;
  range: string;
  sentence: string;
  notes: string[];
  /** Only a saved review has any. */
  comments?: Paragraph[];
}

/** The headline gives both values only for a clear change. */
function describeStartAndEnd({ goal, progress }: ChartData): string | null {
  if (goal.countBasis === "total") return null;
  const { verdict, startValue, currentValue } = progress.overall;
  if (verdict === "better" || verdict === "worse" || startValue === null || currentValue === null)
    return null;
  return t("review.goals.startAndEnd", {
    start: formatGoalValue(goal, startValue),
    current: formatGoalValue(goal, currentValue),
  });
}

function listGoalNotes({ goal, progress, timeZone }: ChartData, periodStart: Date): string[] {
  const { latestPercent, locationAverages } = progress;
  const notes: string[] = [];
  if (latestPercent !== null)
    notes.push(t("review.goals.latestPercent", { percent: formatPercent(latestPercent) }));
  const success = describeSuccess(goal, progress);
  if (progress.success?.met) notes.push(t("review.goals.ruleMet"));
  else if (success) notes.push(t("review.goals.ruleProgress", { status: success }));
  else if (latestPercent === 100 && goal.countBasis !== "total")
    notes.push(describeRecentAtTarget(goal, progress));
  if (progress.followsSessionLength) notes.push(describeLengthEffect(goal));

  const averages = locationAverages
    .filter(({ entryCount }) => entryCount > 0)
    .map((average) => describeLocationAverage(goal, average));
  if (averages.length > 0) notes.push(t("review.goals.placeAverages", { averages: averages.join(", ") }));

  for (const change of goal.history.filter(({ changedAt }) => new Date(changedAt) >= periodStart)) {
    notes.push(
      t("common.labeledValue", {
        label: formatDate(change.changedAt, timeZone),
        value: describeTargetChange(goal, change),
      }),
    );
  }
  return notes;
}

/** The success rule is labelled, because on its own it reads as a result. */
function listWording(goal: Goal, allGoals: Goal[]): string[] {
  const { description, successRule } = goal;
  return [
    description,
    ...describeGoalTerms({ ...goal, successRule: null }),
    successRule ? t("review.goals.rule", { rule: describeSuccessRule(goal, successRule, allGoals) }) : "",
  ].filter(Boolean);
}

/** A period can hold entries of a goal per week or month, but no whole one. */
export function describeNoResults({ countBasis }: Goal): string {
  return t(isSpan(countBasis) ? `progress.${countBasis}.none` : "review.goals.noEntries");
}

function buildPackGoal(item: GoalListItem, periodStart: Date, allGoals: Goal[]): PackGoal {
  const { goal, progress, timeZone } = item.chart;
  const { tags, headline } = summarizeGoal(item.chart);
  return {
    ...item,
    title: goal.title,
    wording: listWording(goal, allGoals),
    concern: progress.overall.recentDrop ? t("review.goals.recentDrop") : undefined,
    headline: progress.entryCount > 0 ? headline : describeNoResults(goal),
    // An early reading has no tag, and a pack shows the period's trend nowhere else.
    tags:
      progress.overall.verdict === "too-early" && goal.countBasis !== "total"
        ? [...tags, buildTrendTag(progress)]
        : tags,
    range: describeGoalRange(goal),
    sentence: [describeStartAndEnd(item.chart), describeChart(goal, progress, timeZone)]
      .filter(Boolean)
      .join(" "),
    notes: listGoalNotes(item.chart, periodStart),
  };
}

export function isShownInPack({ progress }: TrackedGoal): boolean {
  return progress.status === "active" || progress.entryCount > 0;
}

/** The server works out each goal's `overall` reading over the review's own period. */
export function buildPackGoals(
  { goals, period }: Pick<Review, "goals" | "period">,
  areas: CareArea[],
  timeZone: string,
): PackGoal[] {
  const periodStart = getStartOfDate(period.from, timeZone);
  const allGoals = goals.map(({ goal }) => goal);
  const charts = goals.filter(isShownInPack).map((trackedGoal) => ({ ...trackedGoal, period, timeZone }));
  return buildGoalListItems(charts, areas).map((item) => buildPackGoal(item, periodStart, allGoals));
}
