import { getGoalDirection, type Goal } from "@inchstones/core";
import { formatShortValue } from "../../format/progress";
import { buildDateAxis, buildValueAxis, getAimInterval, type Axis, type ChartData } from "./chartAxes";
import { arrangeLabels, estimateTextWidth, type ChartLabel } from "./chartLabels";

/** Each kind of line has its own dash pattern, so that none depends on colour. */
export const LINE_STYLES = {
  grid: { width: 1, dashes: undefined },
  tick: { width: 1, dashes: undefined },
  baseline: { width: 1.25, dashes: "6 4" },
  target: { width: 1.5, dashes: undefined },
  aim: { width: 1.5, dashes: "1.5 3" },
  change: { width: 1, dashes: "6 2 1 2" },
} as const;

export interface ChartLine {
  kind: keyof typeof LINE_STYLES;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

export interface ChartPoint {
  sessionId: string;
  value: number;
  x: number;
  y: number;
}

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

interface Guides {
  lines: ChartLine[];
  labels: ChartLabel[];
}

interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontSize: number;
  getX(epochMs: number): number;
  getY(value: number): number;
}

/** A chart in pixels from its top left corner. The screen and the printed page both draw from it. */
export interface ChartGeometry extends ChartSize, Guides {
  plot: Plot;
  valueAxis: Axis;
  points: ChartPoint[];
  pointRadius: number;
  seriesWidth: number;
}

const GAP = 5;
const MAX_SPARSE_POINTS = 24;

function createScale(
  { min, max }: Pick<Axis, "min" | "max">,
  start: number,
  end: number,
): (position: number) => number {
  return (position) => start + ((position - min) / (max - min)) * (end - start);
}

function getLabelY(plot: Plot, lineY: number, isAbove: boolean): number {
  return isAbove ? lineY - GAP - 1 : lineY + plot.fontSize + GAP - 2;
}

function buildAxisGuides(plot: Plot, valueAxis: Axis, dateAxis: Axis, height: number): Guides {
  const guides: Guides = { lines: [], labels: [] };
  for (const { position, text } of valueAxis.ticks) {
    const y = plot.getY(position);
    guides.lines.push({ kind: "grid", x1: plot.left, y1: y, x2: plot.right, y2: y });
    guides.labels.push({ text, x: plot.left - GAP, y: y + plot.fontSize / 3, anchor: "end" });
  }
  // The last date comes first, so that the ends of the axis keep their labels when space is short.
  const tickY = height - plot.fontSize - GAP;
  for (const { position, text } of [...dateAxis.ticks.slice(-1), ...dateAxis.ticks.slice(0, -1)]) {
    const x = plot.getX(position);
    guides.lines.push({ kind: "tick", x1: x, y1: tickY - GAP, x2: x, y2: tickY });
    guides.labels.push({ text, x, y: height - GAP, anchor: "middle" });
  }
  return guides;
}

/** Entries tend to start near the baseline and end near the target, so each label goes in the opposite corner. */
function buildRangeGuides(plot: Plot, goal: Goal): Guides {
  const direction = getGoalDirection(goal);
  const targetY = plot.getY(goal.target);
  const guides: Guides = {
    lines: [{ kind: "target", x1: plot.left, y1: targetY, x2: plot.right, y2: targetY }],
    labels: [
      {
        text: `Target ${formatShortValue(goal, goal.target)}`,
        x: plot.left + GAP,
        y: getLabelY(plot, targetY, direction === "higher"),
        anchor: "start",
        isEmphasized: true,
      },
    ],
  };
  if (direction === "maintain") return guides;

  const baselineY = plot.getY(goal.baseline);
  guides.lines.push({ kind: "baseline", x1: plot.left, y1: baselineY, x2: plot.right, y2: baselineY });
  guides.labels.push({
    text: `Baseline ${formatShortValue(goal, goal.baseline)}`,
    x: plot.right,
    y: getLabelY(plot, baselineY, direction === "lower"),
    anchor: "end",
    isEmphasized: true,
  });
  return guides;
}

function buildAimGuides(plot: Plot, data: ChartData, dateAxis: Axis): Guides {
  const aim = getAimInterval(data);
  if (!aim || aim.endMs <= dateAxis.min || aim.startMs >= dateAxis.max) return { lines: [], labels: [] };

  const { baseline, target } = data.goal;
  const getAimValue = createScale({ min: aim.startMs, max: aim.endMs }, baseline, target);
  const startMs = Math.max(aim.startMs, dateAxis.min);
  const endMs = Math.min(aim.endMs, dateAxis.max);
  const x2 = plot.getX(endMs);
  const y2 = plot.getY(getAimValue(endMs));
  return {
    lines: [{ kind: "aim", x1: plot.getX(startMs), y1: plot.getY(getAimValue(startMs)), x2, y2 }],
    labels: [
      { text: "Aim", x: x2, y: getLabelY(plot, y2, target > baseline), anchor: "end", isEmphasized: true },
    ],
  };
}

function buildChangeGuides(plot: Plot, goal: Goal, changes: Goal["history"]): Guides {
  const guides: Guides = { lines: [], labels: [] };
  for (const { changedAt, target, previousTarget, previousBaseline } of changes) {
    const x = plot.getX(Date.parse(changedAt));
    const text =
      target === previousTarget
        ? `Baseline was ${formatShortValue(goal, previousBaseline)}`
        : `Target was ${formatShortValue(goal, previousTarget)}`;
    guides.lines.push({ kind: "change", x1: x, y1: plot.fontSize + GAP, x2: x, y2: plot.bottom });
    guides.labels.push({ text, x, y: plot.fontSize, anchor: "middle" });
  }
  return guides;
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
  const rowHeight = fontSize + GAP + 2;
  const left = Math.max(...valueAxis.ticks.map(({ text }) => estimateTextWidth(text, fontSize))) + 2 * GAP;
  const right = width - GAP;
  const top = changes.length > 0 ? 2 * rowHeight : rowHeight;
  const bottom = height - 2 * rowHeight;
  const getX = createScale(dateAxis, left, right);
  const getY = createScale(valueAxis, bottom, top);
  const plot: Plot = { left, right, top, bottom, fontSize, getX, getY };

  const guides = [
    buildAxisGuides(plot, valueAxis, dateAxis, height),
    buildRangeGuides(plot, goal),
    buildAimGuides(plot, data, dateAxis),
    buildChangeGuides(plot, goal, changes),
  ];
  const allLabels = guides.flatMap(({ labels }) => labels);
  const isSparse = progress.points.length <= MAX_SPARSE_POINTS;
  return {
    ...size,
    plot,
    valueAxis,
    lines: guides.flatMap(({ lines }) => lines),
    labels: arrangeLabels(allLabels, width, fontSize),
    points: progress.points.map(({ sessionId, startedAt, value }) => ({
      sessionId,
      value,
      x: getX(Date.parse(startedAt)),
      y: getY(value),
    })),
    pointRadius: isSparse ? 4 : 2.5,
    seriesWidth: isSparse ? 2 : 1.25,
  };
}
