import type { Verdict } from "@inchstones/core";
import type { ChartData } from "../../components/charts/chartAxes";
import { listBaselineTags, type TrendTag } from "../../components/charts/trendTagList";
import { describeNoResults } from "../../features/pack/packGoals";
import { listStatusTags } from "../../features/progress/goalSummary";
import { listGoalTags, listReadingTags } from "../../features/progress/reading/readingText";
import { t } from "../../i18n";

const VERDICT_STYLES: Record<Verdict, Omit<TrendTag, "label">> = {
  better: { tone: "success", icon: "trending-up" },
  worse: { tone: "warning", icon: "trending-down" },
  "no-clear-change": { tone: "neutral", icon: "remove-outline" },
  "too-early": { tone: "neutral", icon: "hourglass-outline" },
};

function listVerdictTags({ goal, progress }: ChartData): TrendTag[] {
  if (progress.entryCount === 0) return [{ ...VERDICT_STYLES["too-early"], label: describeNoResults(goal) }];
  if (progress.followsSessionLength) return listReadingTags(progress);
  const { verdict } = progress.overall;
  const verdictTag = { ...VERDICT_STYLES[verdict], label: t(`reviews.document.reading.${verdict}`) };
  return [verdictTag, ...listBaselineTags(progress.worseThanBaseline)];
}

/** Names the verdict instead of the trend, because on paper no colour tells an unclear trend from a clear one. */
export function listReviewTags(chart: ChartData, isFlagged: boolean): TrendTag[] {
  const { goal, progress } = chart;
  const tags = [...listGoalTags(goal, progress, listVerdictTags(chart)), ...listStatusTags(goal)];
  if (isFlagged)
    tags.push({
      label: t("reviews.document.reading.flagged"),
      tone: "warning",
      icon: "alert-circle-outline",
    });
  return tags;
}
