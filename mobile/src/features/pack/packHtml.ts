import type { Table, TableRow } from "../../components/charts/table";
import { describeChartScale } from "../../format/chartText";
import { markup, renderDocument, type Markup } from "../../format/markup";
import { t } from "../../i18n";
import { renderChartSvg } from "./chartSvg";
import type { PackGoal } from "./packGoals";
import type { Paragraph } from "../progress/ParagraphList";
import type { PackSection, ReviewPack } from "./reviewPack";

// `@page` names no size, so the layout follows the paper that the print dialog chooses.
const STYLESHEET = markup`
  @page { margin: 16mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
  body { margin: 0; color: #000; background: #fff; overflow-wrap: anywhere;
    font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2, h3, p { margin: 0; }
  h1 { font-size: 20pt; }
  h2 { font-size: 13pt; margin: 16pt 0 4pt; padding-bottom: 2pt; border-bottom: 1.5pt solid #000; }
  h3 { font-size: 10.5pt; }
  h2, h3 { break-after: avoid; }
  article, section, tr, .paragraph { break-inside: avoid; }
  section.long, section.long .paragraph { break-inside: auto; }
  article { padding-top: 8pt; }
  article + article { margin-top: 8pt; border-top: 0.5pt solid #999; }
  .chart { display: block; width: 100%; max-height: 128pt; margin: 2pt 0; }
  table { width: 100%; margin: 4pt 0 8pt; border-collapse: collapse; }
  th, td { padding: 3pt 0; border-bottom: 0.5pt solid #999; text-align: right; }
  th:first-child { text-align: left; }
  th + th { width: 72pt; }
  thead th, .detail { font-size: 9pt; font-weight: normal; color: #333; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
  .concern { margin-top: 4pt; padding-left: 6pt; border-left: 2pt solid #000; }
  .headline { margin-top: 4pt; font-size: 12pt; }
  .legend { display: flex; flex-wrap: wrap; gap: 0 14pt; margin-bottom: 4pt; font-size: 9pt; }
  .tags { flex: none; max-width: 55%; display: flex; flex-wrap: wrap; justify-content: flex-end; gap: 2pt 4pt; }
  .tag { padding: 0.5pt 5pt; border: 0.75pt solid #000; border-radius: 8pt; font-size: 9pt; }
  .paragraph { margin-top: 6pt; }
  .comments { padding-left: 8pt; border-left: 0.75pt solid #999; break-before: avoid; }
  .summary { break-after: page; font-size: 9.5pt; }
  .summary section { break-inside: auto; }
  .summary h2 { margin-top: 10pt; }
  .summary table { margin: 0; }
  .summary th, .summary td { padding: 2pt 0; }
  .summary td { padding-left: 20pt; white-space: nowrap; }
  .summary th + th { width: 56pt; }
  .summary th .detail { float: right; padding-left: 8pt; }
  .wording, .paragraph p { white-space: pre-wrap; unicode-bidi: plaintext; }
`;

/** Keeping a longer section on one page would leave a large gap before it. */
const MAX_UNBROKEN_CHARACTERS = 1500;

function renderRow({ label, detail, values }: TableRow): Markup {
  return markup`<tr>
    <th scope="row"><bdi>${label}</bdi> <span class="detail">${detail}</span></th>
    ${values.map((value) => markup`<td>${value}</td>`)}
  </tr>`;
}

function renderTable({ labelHeading, valueHeadings, rows }: Table): Markup {
  const headings = [labelHeading, ...valueHeadings].map((heading) => markup`<th scope="col">${heading}</th>`);
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${rows.map(renderRow)}</tbody></table>`;
}

function renderParagraph({ heading, text }: Paragraph): Markup {
  return markup`<div class="paragraph">${heading && markup`<h3>${heading}</h3>`}<p>${text}</p></div>`;
}

function renderSection({ title, description, tables = [], paragraphs = [] }: PackSection): Markup {
  const characterCount = paragraphs.reduce((count, { text }) => count + text.length, 0);
  return markup`<section class="${characterCount > MAX_UNBROKEN_CHARACTERS && "long"}">
    <h2>${title}</h2>
    <p class="detail">${description}</p>
    ${tables.map(renderTable)}
    ${paragraphs.map(renderParagraph)}
  </section>`;
}

/** The first goal holds the section's heading, so that a page never ends between them. */
function renderGoal(packGoal: PackGoal, index: number): Markup {
  const { chart, title, wording, areaHeading, concern, range, headline, tags, sentence, notes } = packGoal;
  const detailText = [areaHeading, range, describeChartScale(chart.goal, chart.progress)]
    .filter(Boolean)
    .join(" · ");
  return markup`<article>
    ${index === 0 && markup`<h2>${t("review.goals.title")}</h2>`}
    <div class="row">
      <h3 dir="auto">${title}</h3>
      <p class="tags">${tags.map(({ label }) => markup`<span class="tag">${label}</span>`)}</p>
    </div>
    <p class="detail">${detailText}</p>
    ${wording.map((text) => markup`<p class="wording">${text}</p>`)}
    ${concern && markup`<p class="concern">${concern}</p>`}
    <p class="headline">${headline}</p>
    ${chart.progress.points.length > 0 && renderChartSvg(chart)}
    <p>${sentence}</p>
    <p class="detail">${notes.join(" ")}</p>
    ${packGoal.comments && markup`<div class="comments">${packGoal.comments.map(renderParagraph)}</div>`}
  </article>`;
}

export function renderPackHtml(pack: ReviewPack): string {
  return renderDocument({
    title: pack.documentName,
    stylesheet: STYLESHEET,
    body: markup`
      <h1>${pack.title}</h1>
      <p>${pack.subtitle}</p>
      ${pack.facts?.map((text) => markup`<p>${text}</p>`)}
      ${pack.warnings?.map((text) => markup`<p class="concern">${text}</p>`)}
      ${pack.summarySections && markup`<div class="summary">${pack.summarySections.map(renderSection)}</div>`}
      ${pack.openingSections.map(renderSection)}
      ${pack.goals.map(renderGoal)}
      ${pack.closingSections.map(renderSection)}`,
  });
}
