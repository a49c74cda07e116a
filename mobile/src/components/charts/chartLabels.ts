export interface ChartLabel {
  text: string;
  x: number;
  /** The text's baseline. */
  y: number;
  anchor: "start" | "middle" | "end";
  isEmphasized?: boolean;
}

/** SVG text cannot be measured before it is drawn, so widths are estimated from this average. */
const CHARACTER_WIDTH_EM = 0.6;
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

function getExtent({ text, x, anchor }: ChartLabel, fontSize: number): { left: number; right: number } {
  const width = estimateTextWidth(text, fontSize);
  const left = x - ANCHOR_OFFSETS[anchor] * width;
  return { left, right: left + width };
}

function areOverlapping(first: ChartLabel, second: ChartLabel, fontSize: number): boolean {
  const a = getExtent(first, fontSize);
  const b = getExtent(second, fontSize);
  return Math.abs(first.y - second.y) < fontSize && a.left < b.right && b.left < a.right;
}

/** Moves each label inside `chartWidth`, and drops any that would overlap an earlier one. */
export function arrangeLabels(labels: ChartLabel[], chartWidth: number, fontSize: number): ChartLabel[] {
  const arranged: ChartLabel[] = [];
  for (const label of labels) {
    const { left, right } = getExtent(label, fontSize);
    const moved = { ...label, x: label.x + Math.max(0, -left) - Math.max(0, right - chartWidth) };
    if (!arranged.some((other) => areOverlapping(moved, other, fontSize))) arranged.push(moved);
  }
  return arranged;
}
