import type { ChartData } from "../../components/charts/chartAxes";
import { describeChangeCaveat, listChangeCaptions } from "../../components/charts/chartChanges";
import {
  buildChartGeometry,
  type ChartGeometry,
  type PlottedSeries,
} from "../../components/charts/chartGeometry";
import type { ChartLabel } from "../../components/charts/chartLabels";
import { suggestSplit } from "../../components/charts/chartSplit";
import { LINE_STYLES, type ChartLine } from "../../components/charts/guideGeometry";
import { LEGEND_SAMPLE, type SeriesStyle } from "../../components/charts/seriesStyles";
import { markup, type Markup } from "../../format/markup";
import { t } from "../../i18n";

const CHART_SIZE = { width: 640, height: 170, fontSize: 11 };

function renderLine({ kind, x1, y1, x2, y2 }: ChartLine): Markup {
  const { width, dashes = "none" } = LINE_STYLES[kind];
  return markup`<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"
    stroke="${kind === "grid" ? "#ddd" : "#555"}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

function renderLabel({ text, x, y, anchor, isEmphasized }: ChartLabel): Markup {
  const weight = isEmphasized ? "bold" : "normal";
  return markup`<text x="${x}" y="${y}" text-anchor="${anchor}" font-weight="${weight}">${text}</text>`;
}

function renderStroke({ dashes }: SeriesStyle, width: number): Markup {
  return markup`fill="none" stroke="#000" stroke-width="${width}" stroke-dasharray="${dashes?.join(" ") ?? "none"}"`;
}

function renderMarker({ shape }: SeriesStyle, x: number, y: number, radius: number): Markup {
  return shape === "circular"
    ? markup`<circle cx="${x}" cy="${y}" r="${radius}"/>`
    : markup`<rect x="${x - radius}" y="${y - radius}" width="${2 * radius}" height="${2 * radius}"/>`;
}

function renderSeries({ points, style }: PlottedSeries, { pointRadius, seriesWidth }: ChartGeometry): Markup {
  const coordinates = points.map(({ x, y }) => `${x},${y}`).join(" ");
  return markup`<polyline points="${coordinates}" ${renderStroke(style, seriesWidth)}/>
    ${points.map(({ x, y }) => renderMarker(style, x, y, pointRadius))}`;
}

function renderLegendItem({ label, detail, style }: PlottedSeries): Markup {
  const { width, height } = LEGEND_SAMPLE;
  return markup`<span>
    <svg width="${width}" height="${height}" aria-hidden="true">
      <line x2="${width}" y1="${height / 2}" y2="${height / 2}" ${renderStroke(style, 2)}/>
      ${renderMarker(style, width / 2, height / 2, height / 2)}
    </svg>
    <strong><bdi>${label}</bdi></strong> ${detail}
  </span>`;
}

/** The screen's chart as inline SVG in black and grey, with its legend and the captions of its changes. */
export function renderChartSvg(data: ChartData): Markup {
  const geometry = buildChartGeometry(data, CHART_SIZE, suggestSplit(data.progress));
  const { width, height, fontSize, lines, labels, series } = geometry;
  return markup`
    <svg class="chart" viewBox="0 0 ${width} ${height}" font-size="${fontSize}" role="img"
      aria-label="${t("charts.label", { title: data.goal.title })}">
      ${lines.map(renderLine)}
      ${labels.map(renderLabel)}
      ${series.map((line) => renderSeries(line, geometry))}
    </svg>
    ${series.length > 1 && markup`<p class="legend">${series.map(renderLegendItem)}</p>`}
    ${listChangeCaptions(data).map(({ heading, text }) => markup`<p><strong><bdi>${heading}</bdi></strong> ${text}</p>`)}
    <p class="detail">${describeChangeCaveat(data)}</p>`;
}
