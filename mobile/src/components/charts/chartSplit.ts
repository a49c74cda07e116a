import type { ChartPoint, GoalProgress } from "@inchstones/core";
import { orderBy } from "es-toolkit";
import { t } from "../../i18n";
import { SERIES_STYLES } from "./seriesStyles";

const SPLITS = ["person", "place"] as const;
type Split = (typeof SPLITS)[number];
export type ChartSplit = Split | "none";

/** The entries of one line. */
export interface PointGroup {
  /** Empty for a chart that is not split. */
  label: string;
  points: ChartPoint[];
  /** From the server, over every entry that was sent; `points` may be thinned. */
  average?: { averageValue: number | null; entryCount: number };
}

/** A chart opens split if two groups of this many entries differ by this share of the range of all values. */
const SUGGESTED_SPLIT = { minEntryCount: 4, minGapShare: 1 / 3 };

function groupByAuthor({ points, authorAverages }: GoalProgress): PointGroup[] {
  const authorKeys = new Set(authorAverages.map(({ authorKey }) => authorKey));
  return [
    ...authorAverages.map((average) => ({
      label: average.authorName,
      points: points.filter(({ authorKey }) => authorKey === average.authorKey),
      average,
    })),
    // Only unsent entries can have an author that the server did not list.
    {
      label: t("charts.split.you"),
      points: points.filter(({ authorKey }) => authorKey && !authorKeys.has(authorKey)),
    },
    { label: t("charts.split.unattributed"), points: points.filter(({ authorKey }) => !authorKey) },
  ];
}

function groupByLocation({ points, locationAverages }: GoalProgress): PointGroup[] {
  const groups = locationAverages.map((average) => ({
    label: t(`labels.location.${average.locationType}`),
    points: points.filter(({ locationType }) => locationType === average.locationType),
    average,
  }));
  return [
    ...groups,
    { label: t("charts.split.unattributed"), points: points.filter(({ locationType }) => !locationType) },
  ];
}

function listGroups(progress: GoalProgress, split: Split): PointGroup[] {
  const groups = split === "person" ? groupByAuthor(progress) : groupByLocation(progress);
  return groups.filter(({ points }) => points.length > 0);
}

/** The splits that give more than one line. A response cached without authors has no true locations either. */
export function listAvailableSplits(progress: GoalProgress): Split[] {
  if (progress.authorAverages.length === 0) return [];
  return SPLITS.filter((split) => listGroups(progress, split).length > 1);
}

/** The split that a chart opens with, and is printed with: the first whose groups would zigzag as one line. */
export function suggestSplit(progress: GoalProgress): ChartSplit {
  const getRange = (values: number[]): number => Math.max(...values) - Math.min(...values);
  const minGap = SUGGESTED_SPLIT.minGapShare * getRange(progress.points.map(({ value }) => value));

  function hasLargeGap(split: Split): boolean {
    const averageValues = listGroups(progress, split).flatMap(({ average }) =>
      average && average.entryCount >= SUGGESTED_SPLIT.minEntryCount ? (average.averageValue ?? []) : [],
    );
    return averageValues.length > 1 && getRange(averageValues) > minGap;
  }

  return listAvailableSplits(progress).find(hasLargeGap) ?? "none";
}

/** One group per line. With more groups than SERIES_STYLES, the smallest share the last line. */
export function splitPoints(progress: GoalProgress, split: ChartSplit): PointGroup[] {
  if (split === "none") return [{ label: "", points: progress.points }];
  const groups = listGroups(progress, split);
  if (groups.length <= SERIES_STYLES.length) return groups;

  const largestGroups = orderBy(groups, [({ points }) => points.length], ["desc"]).slice(
    0,
    SERIES_STYLES.length - 1,
  );
  const groupedPoints = new Set(largestGroups.flatMap(({ points }) => points));
  const otherPoints = progress.points.filter((point) => !groupedPoints.has(point));
  return [...largestGroups, { label: t("charts.split.others"), points: otherPoints }];
}
