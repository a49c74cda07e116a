import type { SavedReview } from "@inchstones/core";
import { sortBy } from "es-toolkit";
import type { ChartData } from "../../components/charts/chartAxes";
import type { TableRow } from "../../components/charts/table";
import type { PackGoal } from "../../features/pack/packGoals";
import type { PackSection } from "../../features/pack/reviewPack";
import { buildAuthorTimeTable, buildTotalRow } from "../../features/pack/timeTables";
import { listStatusTags } from "../../features/progress/goalSummary";
import { findCelebration } from "../../features/progress/reading/readingText";
import { describeAttendance } from "../../features/schedule/visitText";
import { formatDate } from "../../format/dates";
import { formatGoalValue, formatMinutes } from "../../format/numbers";
import { formatShortValue } from "../../format/progress";
import { t } from "../../i18n";

const NO_VALUE = "–";

function buildTeamSection({ team }: SavedReview): PackSection {
  const names = sortBy(team, [({ role }) => role === "therapist"]).map(({ authorName, profession, role }) => {
    const roleLabel = t(`labels.role.${role === "owner" ? "parent" : role}`);
    return `${authorName} (${(role === "therapist" && profession) || roleLabel})`;
  });
  return { title: t("reviews.document.team"), paragraphs: [{ text: names.join(" · ") }] };
}

/** Uses the verdict, because on paper no colour tells an unclear trend from a clear one. */
function describeVerdict({ goal, progress }: ChartData): string {
  if (progress.entryCount === 0) return t("review.goals.noEntries");
  if (progress.followsSessionLength) return t("home.reading.followsLength");
  return t(`reviews.document.reading.${goal.countBasis === "total" ? "total" : progress.overall.verdict}`);
}

function buildGoalRow(chart: ChartData, isFlagged: boolean): TableRow {
  const { goal, progress } = chart;
  const { overall, points } = progress;
  const isTotal = goal.countBasis === "total";
  const values =
    isTotal || overall.startValue === null
      ? [points[0]?.value, points.at(-1)?.value]
      : [overall.startValue, overall.currentValue];
  const readings = [
    describeVerdict(chart),
    !isTotal && overall.recentDrop && t("reviews.document.reading.recentDrop"),
    findCelebration(goal, progress),
    ...listStatusTags(goal).map(({ label }) => label),
    isFlagged && t("reviews.document.reading.flagged"),
  ];
  return {
    label: goal.title,
    detail: readings.filter(Boolean).join(" · "),
    values: [
      ...values.map((value) => (typeof value === "number" ? formatShortValue(goal, value) : NO_VALUE)),
      formatGoalValue(goal, goal.target),
    ],
  };
}

function buildGoalsSection({ flaggedGoalIds }: SavedReview, goals: PackGoal[]): PackSection {
  const title = t("reviews.document.goals");
  if (goals.length === 0) return { title, paragraphs: [{ text: t("review.pack.noGoals") }] };
  const table = {
    labelHeading: t("reviews.document.goal"),
    valueHeadings: [t("reviews.document.start"), t("reviews.document.now"), t("reviews.document.target")],
    rows: goals.map(({ id, chart }) => buildGoalRow(chart, flaggedGoalIds.includes(id))),
  };
  return { title, description: t("reviews.document.goalsNote"), tables: [table] };
}

function buildHoursSection({ sessionTime, attendance, allowances }: SavedReview): PackSection {
  const table = buildAuthorTimeTable(sessionTime);
  const lines = [
    sessionTime.length === 0 ? t("review.time.empty") : "",
    attendance ? describeAttendance(attendance) : "",
    ...allowances.map(({ name, from, to, usedMinutes, minutes }) =>
      t("reviews.document.allowance", {
        name,
        from: formatDate(from),
        to: formatDate(to),
        used: formatMinutes(usedMinutes),
        total: formatMinutes(minutes),
      }),
    ),
  ].filter(Boolean);
  return {
    title: t("reviews.document.hours"),
    tables: sessionTime.length > 0 ? [{ ...table, rows: [...table.rows, buildTotalRow(sessionTime)] }] : [],
    paragraphs: lines.length > 0 ? lines.map((text) => ({ text })) : undefined,
  };
}

/** The sections of page one. */
export function buildSummarySections(review: SavedReview, goals: PackGoal[]): PackSection[] {
  if (review.unreadable) return [];
  const sections = [buildTeamSection(review), buildGoalsSection(review, goals)];
  return review.isPartial ? sections : [...sections, buildHoursSection(review)];
}
