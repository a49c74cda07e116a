import { describeTableRow, type Table } from "../../components/charts/table";
import { GOALS_SECTION_TITLE, type PackGoal, type PackSection, type ReviewPack } from "./reviewPack";

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join("\n");
}

function renderTable({ rows, valueHeadings }: Table): string {
  return joinLines(rows.map((row) => `- ${describeTableRow(row, valueHeadings)}`));
}

function renderSection({ title, description, tables = [], paragraphs = [] }: PackSection): string[] {
  return [
    joinLines([title.toUpperCase(), description]),
    ...tables.map(renderTable),
    ...paragraphs.map(({ heading, text }) => joinLines([heading, text])),
  ];
}

function renderGoal({ title, areaHeading, range, headline, tags, sentence, notes }: PackGoal): string {
  return joinLines([
    `${title} (${areaHeading})`,
    `${[range, headline, ...tags].join(". ")}.`,
    sentence,
    ...notes,
  ]);
}

export function renderPackText(pack: ReviewPack): string {
  const blocks = [
    joinLines([pack.title, pack.subtitle]),
    ...pack.openingSections.flatMap(renderSection),
    ...(pack.goals.length > 0 ? renderSection({ title: GOALS_SECTION_TITLE }) : []),
    ...pack.goals.map(renderGoal),
    ...pack.closingSections.flatMap(renderSection),
  ];
  return `${blocks.join("\n\n")}\n`;
}
