/** The ellipses of the mark, in a 100 by 100 view box. */
export const BRAND_STONES = [
  { cx: 33, cy: 77, rx: 27, ry: 14, opacity: 0.45 },
  { cx: 55, cy: 47, rx: 22, ry: 12, opacity: 0.7 },
  { cx: 76, cy: 21, rx: 17, ry: 10, opacity: 1 },
];
