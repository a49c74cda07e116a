import { getEndOfDate, getStartOfDate, type CareArea, type Child, type Review } from "@inchstones/core";
import type { ChartData } from "../../components/charts/chartAxes";
import type { Table } from "../../components/charts/table";
import { listTrendTags } from "../../components/charts/trendTagList";
import { AREA_TABLE_NOTE, buildAreaTable } from "../../features/progress/areaTable";
import { buildGoalListItems, type GoalListItem } from "../../features/progress/goalListItems";
import { GOAL_STATUS_TAGS } from "../../features/progress/goalStatusTags";
import type { Paragraph } from "../../features/progress/ParagraphList";
import { READING_GUIDE } from "../../features/progress/readingGuide";
import { formatDate } from "../../format/dates";
import {
  describeChart,
  describeGoalRange,
  describeLocationAverage,
  describeRecentAtTarget,
  describeTargetChange,
  formatPercentOfTarget,
} from "../../format/progress";
import { buildAuthorTimeTable, buildLocationTimeTable } from "./timeTables";

export interface PackSection {
  title: string;
  description?: string;
  tables?: Table[];
  paragraphs?: Paragraph[];
}

export interface PackGoal extends GoalListItem {
  title: string;
  range: string;
  headline: string;
  tags: string[];
  sentence: string;
  notes: string[];
}

/** The one view model behind the screen, the printed page and the shared text. */
export interface ReviewPack {
  title: string;
  subtitle: string;
  openingSections: PackSection[];
  goals: PackGoal[];
  closingSections: PackSection[];
}

interface ReviewPackSource {
  review: Review;
  child: Pick<Child, "firstName" | "timeZone">;
  areas: CareArea[];
  /** Names the areas that the pack covers. */
  areasLabel: string;
}

export const GOALS_SECTION_TITLE = "Goal by goal";

function listGoalNotes({ goal, progress, timeZone }: ChartData, periodStart: Date): string[] {
  const notes: string[] = [];
  if (progress.latestPercent === 100) notes.push(describeRecentAtTarget(progress));

  const averages = progress.locationAverages
    .filter(({ entryCount }) => entryCount > 0)
    .map((average) => describeLocationAverage(goal, average));
  if (averages.length > 0) notes.push(`Average by place: ${averages.join(", ")}.`);

  for (const change of goal.history.filter(({ changedAt }) => new Date(changedAt) >= periodStart)) {
    notes.push(`${formatDate(change.changedAt, timeZone)}: ${describeTargetChange(goal, change)}`);
  }
  return notes;
}

function buildPackGoals({ review, child: { timeZone }, areas }: ReviewPackSource): PackGoal[] {
  const periodStart = getStartOfDate(review.period.from, timeZone);
  const charts = review.goals
    .filter(({ progress }) => progress.status === "active" || progress.entryCount > 0)
    .map((trackedGoal) => ({ ...trackedGoal, period: review.period, timeZone }));

  return buildGoalListItems(charts, areas).map((item) => {
    const { goal, progress } = item.chart;
    return {
      ...item,
      title: goal.title,
      range: describeGoalRange(goal),
      headline: formatPercentOfTarget(progress.latestPercent),
      tags: [...listTrendTags(progress), GOAL_STATUS_TAGS[goal.status]].flatMap((tag) => tag?.label ?? []),
      sentence: describeChart(goal, progress, timeZone),
      notes: listGoalNotes(item.chart, periodStart),
    };
  });
}

function buildListSection(title: string, paragraphs: Paragraph[], emptyText: string): PackSection {
  return { title, paragraphs: paragraphs.length > 0 ? paragraphs : [{ text: emptyText }] };
}

function buildAchievedSection({ goals, period }: Review, timeZone: string): PackSection {
  const periodStart = getStartOfDate(period.from, timeZone);
  const periodEnd = getEndOfDate(period.to, timeZone);
  const paragraphs = goals.flatMap(({ goal: { title, achievedAt } }) =>
    achievedAt && new Date(achievedAt) >= periodStart && new Date(achievedAt) < periodEnd
      ? { heading: title, text: `Achieved on ${formatDate(achievedAt, timeZone)}.` }
      : [],
  );
  return buildListSection("Goals achieved", paragraphs, "No goal was marked as achieved in this period.");
}

function buildTimeSection({ sessionTime }: Review): PackSection {
  const title = "Hours by person and place";
  if (sessionTime.length === 0)
    return { title, paragraphs: [{ text: "No sessions were logged in this period." }] };
  return {
    title,
    description: "Each session counts in full, for the person who logged it.",
    tables: [buildAuthorTimeTable(sessionTime), buildLocationTimeTable(sessionTime)],
  };
}

function buildNextStepsSection(review: Review, timeZone: string): PackSection {
  const paragraphs = review.nextSteps.map(({ authorName, startedAt, nextSteps }) => ({
    heading: `${authorName}, ${formatDate(startedAt, timeZone)}`,
    text: nextSteps,
  }));
  return buildListSection("Latest next steps", paragraphs, "There are none for these dates and areas.");
}

export function buildReviewPack(source: ReviewPackSource): ReviewPack {
  const { review, child, areas, areasLabel } = source;
  const results = review.goals.map(({ progress }) => progress);
  const areaTable = buildAreaTable(results, areas);
  return {
    title: `Progress review for ${child.firstName}`,
    subtitle: `${formatDate(review.period.from)} to ${formatDate(review.period.to)} · ${areasLabel}`,
    openingSections: [
      areaTable.rows.length > 0
        ? { title: "By area", description: AREA_TABLE_NOTE, tables: [areaTable] }
        : { title: "By area", paragraphs: [{ text: "There were no goals in these dates and areas." }] },
    ],
    goals: buildPackGoals(source),
    closingSections: [
      buildAchievedSection(review, child.timeZone),
      buildTimeSection(review),
      buildNextStepsSection(review, child.timeZone),
      { title: "How to read this", paragraphs: READING_GUIDE },
    ],
  };
}

/** Separate from `buildReviewPack`, so that typing does not rebuild the charts. */
export function addFamilyStatement(pack: ReviewPack, statement: string): ReviewPack {
  if (!statement) return pack;
  const section: PackSection = { title: "In the family's words", paragraphs: [{ text: statement }] };
  return { ...pack, openingSections: [section, ...pack.openingSections] };
}
