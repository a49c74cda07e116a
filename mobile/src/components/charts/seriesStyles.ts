import type { ToneName } from "../../theme";

export interface SeriesStyle {
  /** The two marker shapes that gifted-charts draws. */
  shape: "circular" | "rectangular";
  dashes?: number[];
  tone: ToneName;
}

/** No two share both shape and dashes, so lines can be told apart without colour, as in print. */
export const SERIES_STYLES: SeriesStyle[] = [
  { shape: "circular", tone: "blue" },
  { shape: "rectangular", dashes: [7, 3], tone: "orange" },
  { shape: "circular", dashes: [2, 3], tone: "teal" },
  { shape: "rectangular", tone: "violet" },
  { shape: "circular", dashes: [7, 3], tone: "olive" },
  { shape: "rectangular", dashes: [2, 3], tone: "pink" },
];

/** The sample of a line in a legend, on screen and in print. */
export const LEGEND_SAMPLE = { width: 40, height: 8 };
