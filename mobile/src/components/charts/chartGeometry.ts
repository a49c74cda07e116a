import { scaleLinear } from "d3-scale";
import { describeAverage } from "../../format/progress";
import { buildDateAxis, buildValueAxis, type ChartData } from "./chartAxes";
import { listChartChanges } from "./chartChanges";
import { arrangeLabels, estimateTextWidth, type ChartLabel, type LineSegment } from "./chartLabels";
import { splitPoints, type ChartSplit } from "./chartSplit";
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
import { SERIES_STYLES, type SeriesStyle } from "./seriesStyles";

export interface PlottedPoint {
  sessionId: string;
  x: number;
  y: number;
}

export interface PlottedSeries {
  label: string;
  /** The series' average, in words. */
  detail: string;
  style: SeriesStyle;
  points: PlottedPoint[];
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
  series: PlottedSeries[];
  /** The points of every series. */
  points: PlottedPoint[];
  pointRadius: number;
  seriesWidth: number;
}

const MAX_SPARSE_POINTS = 24;
const SPARSE_SERIES_SIZES = { pointRadius: 4, seriesWidth: 2 };
const DENSE_SERIES_SIZES = { pointRadius: 2.5, seriesWidth: 1.25 };

function listSeriesSegments({ points }: PlottedSeries): LineSegment[] {
  return points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return { x1: point.x, y1: point.y, x2: next.x, y2: next.y };
  });
}

export function buildChartGeometry(
  data: ChartData,
  size: ChartSize,
  split: ChartSplit = "none",
): ChartGeometry {
  const { goal, progress } = data;
  const { width, height, fontSize } = size;
  const valueAxis = buildValueAxis(data);
  const dateAxis = buildDateAxis(data);
  const changes = listChartChanges(data).filter(
    ({ epochMs }) => epochMs >= dateAxis.min && epochMs <= dateAxis.max,
  );

  // One row of labels fits above the plot and one below it; dates and target changes each add a row.
  const rowHeight = fontSize + 1.5 * LABEL_GAP;
  const top = changes.length > 0 ? 2 * rowHeight : rowHeight;
  const bottom = height - 2 * rowHeight;
  const left =
    Math.max(...valueAxis.ticks.map(({ text }) => estimateTextWidth(text, fontSize))) + 2 * LABEL_GAP;
  const right = width - LABEL_GAP;
  const getX = scaleLinear([dateAxis.min, dateAxis.max], [left, right]);
  const getY = scaleLinear([valueAxis.min, valueAxis.max], [bottom, top]);
  const plot: Plot = { left, right, bottom, fontSize, getX, getY };

  const guides = [
    ...buildValueGuides(plot, valueAxis),
    ...buildDateGuides(plot, dateAxis, height),
    ...buildLevelGuides(plot, goal),
    ...buildAimGuides(plot, data, dateAxis),
    ...buildChangeGuides(plot, changes),
  ];
  const lines = guides.map(({ line }) => line);
  const series = splitPoints(progress, split).map((group, index) => ({
    label: group.label,
    detail: group.average ? describeAverage(goal, group.average) : "",
    style: SERIES_STYLES[index]!,
    points: group.points.map(({ sessionId, startedAt, value }) => ({
      sessionId,
      x: getX(Date.parse(startedAt)),
      y: getY(value),
    })),
  }));
  const points = series.flatMap((line) => line.points);
  const labelCandidates = guides.map(({ label }) => label);
  const labels = arrangeLabels(
    labelCandidates,
    [...lines.filter(({ kind }) => kind !== "grid"), ...series.flatMap(listSeriesSegments)],
    size,
  );
  const seriesSizes = points.length <= MAX_SPARSE_POINTS ? SPARSE_SERIES_SIZES : DENSE_SERIES_SIZES;
  return { ...size, ...seriesSizes, lines, labels, series, points };
}
