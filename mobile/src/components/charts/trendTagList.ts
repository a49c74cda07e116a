import type { GoalTrend } from "@inchstones/core";
import type { IconName, ToneName } from "../../theme";

export type TaggedTrend = Pick<GoalTrend, "trend" | "certainty" | "worseThanBaseline">;

interface TrendTag {
  label: string;
  tone: ToneName;
  icon: IconName;
}

const TAGS_BY_TREND: Record<GoalTrend["trend"], TrendTag> = {
  improving: { label: "Improving", tone: "success", icon: "trending-up" },
  declining: { label: "Declining", tone: "warning", icon: "trending-down" },
  steady: { label: "Steady", tone: "neutral", icon: "arrow-forward" },
  "not-enough-data": { label: "Not enough data", tone: "neutral", icon: "hourglass-outline" },
};

export const WORSE_THAN_BASELINE_TAG: TrendTag = {
  label: "Worse than baseline",
  tone: "warning",
  icon: "alert-circle-outline",
};

/** "Worse than baseline" comes first, and an unclear trend has no success or warning colour. */
export function listTrendTags({ trend, certainty, worseThanBaseline }: TaggedTrend): TrendTag[] {
  const tag = TAGS_BY_TREND[trend];
  const trendTag: TrendTag =
    certainty === "unclear" ? { ...tag, label: `${tag.label} · too early to be sure`, tone: "neutral" } : tag;
  return worseThanBaseline ? [WORSE_THAN_BASELINE_TAG, trendTag] : [trendTag];
}
