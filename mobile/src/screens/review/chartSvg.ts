import type { ChartData } from "../../components/charts/chartAxes";
import { buildChartGeometry } from "../../components/charts/chartGeometry";
import type { ChartLabel } from "../../components/charts/chartLabels";
import { LINE_STYLES, type ChartLine } from "../../components/charts/guideGeometry";
import { markup, type Markup } from "./markup";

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

/** The screen's chart as inline SVG in black and grey. */
export function renderChartSvg(data: ChartData): Markup {
  const { width, height, fontSize, lines, labels, points, pointRadius, seriesWidth } = buildChartGeometry(
    data,
    CHART_SIZE,
  );
  const coordinates = points.map(({ x, y }) => `${x},${y}`).join(" ");
  return markup`
    <svg viewBox="0 0 ${width} ${height}" font-size="${fontSize}" role="img" aria-label="Chart of ${data.goal.title}">
      ${lines.map(renderLine)}
      ${labels.map(renderLabel)}
      <polyline points="${coordinates}" fill="none" stroke="#000" stroke-width="${seriesWidth}"/>
      ${points.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="${pointRadius}"/>`)}
    </svg>`;
}
