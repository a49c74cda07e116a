import type { GoalTrend } from "@inchstones/core";
import { t } from "../../i18n";
import type { IconName, ToneName } from "../../theme";

export interface TrendTag {
  label: string;
  tone: ToneName;
  icon: IconName;
}

const STYLES_BY_TREND: Record<GoalTrend["trend"], Omit<TrendTag, "label">> = {
  improving: { tone: "success", icon: "trending-up" },
  declining: { tone: "warning", icon: "trending-down" },
  steady: { tone: "neutral", icon: "arrow-forward" },
  "not-enough-data": { tone: "neutral", icon: "hourglass-outline" },
};

export function listBaselineTags(worseThanBaseline: boolean): TrendTag[] {
  if (!worseThanBaseline) return [];
  return [{ label: t("progress.trend.worseThanBaseline"), tone: "warning", icon: "alert-circle-outline" }];
}

/** An unclear trend says so, and has no success or warning colour. */
export function buildTrendTag({ trend, certainty }: Pick<GoalTrend, "trend" | "certainty">): TrendTag {
  const tag = { ...STYLES_BY_TREND[trend], label: t(`progress.trend.${trend}`) };
  if (certainty !== "unclear") return tag;
  return { ...tag, label: t("progress.trend.unclear", { trend: tag.label }), tone: "neutral" };
}
