import { describeChangeCaveat, listChangeCaptions } from "../../components/charts/chartChanges";
import { splitPoints, suggestSplit } from "../../components/charts/chartSplit";
import { describeTableRow, type Table } from "../../components/charts/table";
import { describeAverage } from "../../format/progress";
import { t } from "../../i18n";
import type { PackGoal } from "./packGoals";
import type { Paragraph } from "../progress/ParagraphList";
import type { PackSection, ReviewPack } from "./reviewPack";

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join("\n");
}

function renderTable({ rows, valueHeadings }: Table): string {
  return joinLines(rows.map((row) => `- ${describeTableRow(row, valueHeadings)}`));
}

function renderParagraph({ heading, text }: Paragraph): string {
  return joinLines([heading, text]);
}

function renderSection({ title, description, tables = [], paragraphs = [] }: PackSection): string[] {
  return [
    joinLines([title.toUpperCase(), description]),
    ...tables.map(renderTable),
    ...paragraphs.map(renderParagraph),
  ];
}

/** Stands in for the legend of a chart that is printed with several lines. */
function listLegendLines({ goal, progress }: PackGoal["chart"]): string[] {
  return splitPoints(progress, suggestSplit(progress)).flatMap(({ label, average }) =>
    average ? `- ${t("common.labeledValue", { label, value: describeAverage(goal, average) })}` : [],
  );
}

function renderGoal({
  chart,
  title,
  wording,
  areaHeading,
  concern,
  range,
  headline,
  tags,
  sentence,
  notes,
  comments = [],
}: PackGoal): string {
  return joinLines([
    `${title} (${areaHeading})`,
    ...wording,
    concern,
    `${[headline, ...tags.map(({ label }) => label)].join(". ")}.`,
    range,
    ...listLegendLines(chart),
    ...listChangeCaptions(chart).flatMap(({ heading, text }) => [heading, text]),
    describeChangeCaveat(chart),
    sentence,
    ...notes,
    ...comments.map(renderParagraph),
  ]);
}

export function renderPackText(pack: ReviewPack): string {
  const { facts = [], warnings = [], summarySections = [] } = pack;
  const blocks = [
    joinLines([pack.title, pack.subtitle, ...facts, ...warnings]),
    ...[...summarySections, ...pack.openingSections].flatMap(renderSection),
    ...(pack.goals.length > 0 ? renderSection({ title: t("review.goals.title") }) : []),
    ...pack.goals.map(renderGoal),
    ...pack.closingSections.flatMap(renderSection),
  ];
  return `${blocks.join("\n\n")}\n`;
}
