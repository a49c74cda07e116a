import { buildDateAxis, buildValueAxis, createScale, type ChartData } from "./chartAxes";
import { arrangeLabels, estimateTextWidth, type ChartLabel, type LineSegment } from "./chartLabels";
import {
  buildAimGuides,
  buildChangeGuides,
  buildDateGuides,
  buildLevelGuides,
  buildValueGuides,
  LABEL_GAP,
  type ChartLine,
  type Plot,
} from "./guideGeometry";

export interface ChartPoint {
  sessionId: string;
  x: number;
  y: number;
}

interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

/** A chart in pixels from its top left corner. The screen and the printed page both draw from it. */
export interface ChartGeometry extends ChartSize {
  lines: ChartLine[];
  labels: ChartLabel[];
  points: ChartPoint[];
  pointRadius: number;
  seriesWidth: number;
}

const MAX_SPARSE_POINTS = 24;
const SPARSE_SERIES_STYLE = { pointRadius: 4, seriesWidth: 2 };
const DENSE_SERIES_STYLE = { pointRadius: 2.5, seriesWidth: 1.25 };

function listSeriesSegments(points: ChartPoint[]): LineSegment[] {
  return points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return { x1: point.x, y1: point.y, x2: next.x, y2: next.y };
  });
}

export function buildChartGeometry(data: ChartData, size: ChartSize): ChartGeometry {
  const { goal, progress } = data;
  const { width, height, fontSize } = size;
  const valueAxis = buildValueAxis(data);
  const dateAxis = buildDateAxis(data);
  const changes = goal.history.filter(
    ({ changedAt }) => Date.parse(changedAt) >= dateAxis.min && Date.parse(changedAt) <= dateAxis.max,
  );

  // One row of labels fits above the plot and one below it; dates and target changes each add a row.
  const rowHeight = fontSize + 1.5 * LABEL_GAP;
  const top = changes.length > 0 ? 2 * rowHeight : rowHeight;
  const bottom = height - 2 * rowHeight;
  const left =
    Math.max(...valueAxis.ticks.map(({ text }) => estimateTextWidth(text, fontSize))) + 2 * LABEL_GAP;
  const right = width - LABEL_GAP;
  const getX = createScale(dateAxis, left, right);
  const getY = createScale(valueAxis, bottom, top);
  const plot: Plot = { left, right, bottom, fontSize, getX, getY };

  const guides = [
    ...buildValueGuides(plot, valueAxis),
    ...buildDateGuides(plot, dateAxis, height),
    ...buildLevelGuides(plot, goal),
    ...buildAimGuides(plot, data, dateAxis),
    ...buildChangeGuides(plot, goal, changes),
  ];
  const lines = guides.map(({ line }) => line);
  const points = progress.points.map(({ sessionId, startedAt, value }) => ({
    sessionId,
    x: getX(Date.parse(startedAt)),
    y: getY(value),
  }));
  const labelCandidates = guides.map(({ label }) => label);
  const labels = arrangeLabels(
    labelCandidates,
    [...lines.filter(({ kind }) => kind !== "grid"), ...listSeriesSegments(points)],
    size,
  );
  const seriesStyle = points.length <= MAX_SPARSE_POINTS ? SPARSE_SERIES_STYLE : DENSE_SERIES_STYLE;
  return { ...size, ...seriesStyle, lines, labels, points };
}
