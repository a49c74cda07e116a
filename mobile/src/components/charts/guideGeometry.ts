import { getGoalDirection, type Goal } from "@inchstones/core";
import { scaleLinear } from "d3-scale";
import { range } from "es-toolkit";
import { formatShortValue } from "../../format/progress";
import { t } from "../../i18n";
import { getAimInterval, type Axis, type ChartData } from "./chartAxes";
import type { ChartChange } from "./chartChanges";
import { estimateTextWidth, type ChartLabel, type LabelCandidates, type LineSegment } from "./chartLabels";

/** Each reference line has its own dash pattern, so that none depends on colour. */
export const LINE_STYLES = {
  grid: { width: 1, dashes: undefined },
  tick: { width: 1, dashes: undefined },
  baseline: { width: 1.25, dashes: "6 4" },
  target: { width: 1.5, dashes: undefined },
  aim: { width: 1.5, dashes: "1.5 3" },
  change: { width: 1, dashes: "6 2 1 2" },
} as const;

export const LABEL_GAP = 5;
/** In lines of text from the chart's top. The rows before it are above the plot. */
const FIRST_SIDE_LABEL_ROW = 4;

export interface ChartLine extends LineSegment {
  kind: keyof typeof LINE_STYLES;
}

/** The rectangle that the axes span, in pixels. */
export interface Plot {
  left: number;
  right: number;
  bottom: number;
  fontSize: number;
  getX(epochMs: number): number;
  getY(value: number): number;
}

/** A line with its direct label. */
export interface Guide {
  line: ChartLine;
  label: LabelCandidates;
}

export function buildValueGuides({ left, right, fontSize, getY }: Plot, valueAxis: Axis): Guide[] {
  return valueAxis.ticks.map(({ position, text }) => {
    const y = getY(position);
    return {
      line: { kind: "grid", x1: left, y1: y, x2: right, y2: y },
      label: [{ text, x: left - LABEL_GAP, y: y + fontSize / 3, anchor: "end" }],
    };
  });
}

export function buildDateGuides(plot: Plot, { ticks }: Axis, chartHeight: number): Guide[] {
  const labelY = chartHeight - LABEL_GAP;
  const tickY = labelY - plot.fontSize;
  // The last date comes first, so that both ends of the axis keep their labels when space is short.
  return [...ticks.slice(-1), ...ticks.slice(0, -1)].map(({ position, text }) => {
    const x = plot.getX(position);
    return {
      line: { kind: "tick", x1: x, y1: tickY - LABEL_GAP, x2: x, y2: tickY },
      label: [{ text, x, y: labelY, anchor: "middle" }],
    };
  });
}

/** The text baselines on either side of a line, the preferred side first. */
function listLabelYs(plot: Plot, lineY: number, prefersAbove: boolean): number[] {
  const ys = [lineY - LABEL_GAP, lineY + plot.fontSize + LABEL_GAP / 2];
  return prefersAbove ? ys : ys.reverse();
}

/** Entries tend to start near the baseline and end near the target, so each label prefers the other end. */
function buildLevelGuide(plot: Plot, goal: Goal, kind: "baseline" | "target"): Guide {
  const isTarget = kind === "target";
  const text = t(`charts.${kind}`, { value: formatShortValue(goal, goal[kind]) });
  const lineY = plot.getY(goal[kind]);
  const labelYs = listLabelYs(plot, lineY, getGoalDirection(goal) === (isTarget ? "higher" : "lower"));
  const start = { x: plot.left + LABEL_GAP, anchor: "start" } as const;
  const end = { x: plot.right, anchor: "end" } as const;
  const ends = isTarget ? [start, end] : [end, start];
  return {
    line: { kind, x1: plot.left, y1: lineY, x2: plot.right, y2: lineY },
    label: labelYs.flatMap((y) => ends.map((position) => ({ ...position, y, text, isEmphasized: true }))),
  };
}

export function buildLevelGuides(plot: Plot, goal: Goal): Guide[] {
  const targetGuide = buildLevelGuide(plot, goal, "target");
  return goal.target === goal.baseline
    ? [targetGuide]
    : [targetGuide, buildLevelGuide(plot, goal, "baseline")];
}

/** The part of the aim line that lies within `dateAxis`, if any. */
export function buildAimGuides(plot: Plot, data: ChartData, dateAxis: Axis): Guide[] {
  const aim = getAimInterval(data);
  if (!aim || aim.endMs <= dateAxis.min || aim.startMs >= dateAxis.max) return [];

  const { baseline, target } = data.goal;
  const getAimY = scaleLinear([aim.startMs, aim.endMs], [plot.getY(baseline), plot.getY(target)]);
  const startMs = Math.max(aim.startMs, dateAxis.min);
  const endMs = Math.min(aim.endMs, dateAxis.max);
  const line: ChartLine = {
    kind: "aim",
    x1: plot.getX(startMs),
    y1: getAimY(startMs),
    x2: plot.getX(endMs),
    y2: getAimY(endMs),
  };
  const label: LabelCandidates = listLabelYs(plot, line.y2, target > baseline).map((y) => ({
    text: t("charts.aim"),
    x: line.x2,
    y,
    anchor: "end",
    isEmphasized: true,
  }));
  return [{ line, label }];
}

/** Above the line at `x` or, where other labels are in the way, under it or beside it. */
function listChangeLabelPositions({ fontSize, bottom }: Plot, x: number): Omit<ChartLabel, "text">[] {
  const sideYs = range(FIRST_SIDE_LABEL_ROW, Math.floor(bottom / fontSize)).map((row) => row * fontSize);
  return [
    { x, y: fontSize, anchor: "middle" },
    { x, y: bottom + fontSize + LABEL_GAP / 2, anchor: "middle" },
    ...sideYs.flatMap((y) => [
      { x: x - LABEL_GAP, y, anchor: "end" as const },
      { x: x + LABEL_GAP, y, anchor: "start" as const },
    ]),
  ];
}

export function buildChangeGuides(plot: Plot, changes: ChartChange[]): Guide[] {
  return changes.map(({ epochMs, text, shortText = text }, index) => {
    const x = plot.getX(epochMs);
    const isCrowded = changes.some(
      (other, otherIndex) =>
        otherIndex !== index &&
        Math.abs(plot.getX(other.epochMs) - x) < estimateTextWidth(text, plot.fontSize),
    );
    const texts = isCrowded ? [shortText] : [text, shortText];
    return {
      line: { kind: "change", x1: x, y1: plot.fontSize + LABEL_GAP, x2: x, y2: plot.bottom },
      label: listChangeLabelPositions(plot, x).flatMap((position) =>
        texts.map((candidate) => ({ ...position, text: candidate })),
      ),
    };
  });
}
