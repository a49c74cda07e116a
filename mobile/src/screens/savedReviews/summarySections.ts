import type { SavedReview } from "@inchstones/core";
import { sortBy } from "es-toolkit";
import type { ChartData } from "../../components/charts/chartAxes";
import type { TableRow } from "../../components/charts/table";
import type { PackGoal } from "../../features/pack/packGoals";
import type { PackSection } from "../../features/pack/reviewPack";
import { buildAuthorTimeTable, buildTotalRow } from "../../features/pack/timeTables";
import { describeAttendance } from "../../features/schedule/visitText";
import { formatDate } from "../../format/dates";
import { formatMinutes, getUnitLabel } from "../../format/numbers";
import { formatShortValue } from "../../format/progress";
import { t } from "../../i18n";

const NO_VALUE = "–";

function buildTeamSection({ team }: SavedReview): PackSection {
  const names = sortBy(team, [({ role }) => role === "therapist"]).map(({ authorName, profession, role }) => {
    const roleLabel = t(`labels.role.${role === "owner" ? "parent" : role}`);
    return `${authorName} (${(role === "therapist" && profession) || roleLabel})`;
  });
  return { title: t("reviews.document.team"), paragraphs: [{ text: names.join("\n") }] };
}

/** With too few entries for typical values, these are the first and last entries. */
function getStartAndEndValues({
  goal,
  progress: { overall, points },
}: ChartData): (number | null | undefined)[] {
  const values = points.map(({ value }) => value);
  if (overall.startValue === null) return [values.length > 1 ? values[0] : null, values.at(-1)];
  // A review that 1.1.0 issued holds medians for a running total, so its points bound both values.
  if (goal.countBasis === "total") return [Math.min(overall.startValue, ...values), values.at(-1)];
  return [overall.startValue, overall.currentValue];
}

function buildGoalRow({ chart, title, tags, concern }: PackGoal): TableRow {
  const { goal } = chart;
  const unit = goal.measureType === "count" && getUnitLabel(goal);
  const readings = [...tags.map(({ label }) => label), concern && t("reviews.document.reading.recentDrop")];
  return {
    label: unit && !title.includes(unit) ? `${title} (${unit})` : title,
    detail: readings.filter(Boolean).join(" · "),
    values: [...getStartAndEndValues(chart), goal.target].map((value) =>
      typeof value === "number" ? formatShortValue(goal, value) : NO_VALUE,
    ),
  };
}

function buildGoalsSection(goals: PackGoal[]): PackSection {
  const title = t("reviews.document.goals");
  if (goals.length === 0) return { title, paragraphs: [{ text: t("review.pack.noGoals") }] };
  const table = {
    labelHeading: t("reviews.document.goal"),
    valueHeadings: [t("reviews.document.start"), t("reviews.document.now"), t("reviews.document.target")],
    rows: goals.map(buildGoalRow),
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
  const sections = [buildTeamSection(review), buildGoalsSection(goals)];
  return review.isPartial ? sections : [...sections, buildHoursSection(review)];
}
