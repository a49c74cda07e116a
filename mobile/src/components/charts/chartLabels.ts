export interface ChartLabel {
  text: string;
  x: number;
  /** The text's baseline. */
  y: number;
  anchor: "start" | "middle" | "end";
  isEmphasized?: boolean;
}

/** The positions that one label may take, in order of preference. */
export type LabelCandidates = ChartLabel[];

/** `x1` is never greater than `x2`. */
export interface LineSegment {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** SVG text cannot be measured before it is drawn, so widths are estimated from this average. */
const CHARACTER_WIDTH_EM = 0.6;
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

function getLabelBox({ text, x, y, anchor }: ChartLabel, fontSize: number): Box {
  const width = estimateTextWidth(text, fontSize);
  const left = x - ANCHOR_OFFSETS[anchor] * width;
  return { left, right: left + width, top: y - fontSize, bottom: y };
}

function intersectsBox(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function intersectsSegment(box: Box, { x1, y1, x2, y2 }: LineSegment): boolean {
  const left = Math.max(x1, box.left);
  const right = Math.min(x2, box.right);
  if (left > right) return false;
  const ys = x1 === x2 ? [y1, y2] : [left, right].map((x) => y1 + ((x - x1) / (x2 - x1)) * (y2 - y1));
  return Math.min(...ys) <= box.bottom && Math.max(...ys) >= box.top;
}

/**
 * Picks for each label a position within `width` that overlaps no earlier label, preferring one that no
 * segment crosses. A label with no free position is dropped.
 */
export function arrangeLabels(
  labels: LabelCandidates[],
  segments: LineSegment[],
  { width, fontSize }: { width: number; fontSize: number },
): ChartLabel[] {
  const arranged: ChartLabel[] = [];

  function clampToWidth(label: ChartLabel): ChartLabel {
    const { left, right } = getLabelBox(label, fontSize);
    return { ...label, x: label.x + Math.max(0, -left) - Math.max(0, right - width) };
  }

  function isClearOfLabels(label: ChartLabel): boolean {
    const box = getLabelBox(label, fontSize);
    return !arranged.some((other) => intersectsBox(box, getLabelBox(other, fontSize)));
  }

  function isClearOfSegments(label: ChartLabel): boolean {
    const box = getLabelBox(label, fontSize);
    return !segments.some((segment) => intersectsSegment(box, segment));
  }

  for (const candidates of labels) {
    const freeCandidates = candidates.map(clampToWidth).filter(isClearOfLabels);
    const label = freeCandidates.find(isClearOfSegments) ?? freeCandidates[0];
    if (label) arranged.push(label);
  }
  return arranged;
}
