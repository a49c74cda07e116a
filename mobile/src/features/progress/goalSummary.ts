import type { Goal, GoalStatus } from "@inchstones/core";
import type { ChartData } from "../../components/charts/chartAxes";
import { listBaselineTags, type TrendTag } from "../../components/charts/trendTagList";
import { t } from "../../i18n";
import { describeReading, listGoalTags, listReadingTags } from "./reading/readingText";

/** What leads a goal's chart, on screen and in packs. */
export interface GoalSummary {
  tags: TrendTag[];
  headline: string;
}

export const GOAL_STATUS_STYLES: Record<GoalStatus, Omit<TrendTag, "label">> = {
  active: { tone: "accent", icon: "refresh-outline" },
  achieved: { tone: "success", icon: "ribbon-outline" },
  archived: { tone: "neutral", icon: "archive-outline" },
};

export function listStatusTags({ status }: Goal): TrendTag[] {
  return status === "active"
    ? []
    : [{ ...GOAL_STATUS_STYLES[status], label: t(`progress.status.${status}`) }];
}

/** Uses the overall reading alone, so that a dip within a short window never leads. */
export function summarizeGoal({ goal, progress, timeZone }: ChartData): GoalSummary {
  const { overall, recentPoints, worseThanBaseline } = progress;
  const readingTags =
    overall.verdict === "too-early" ? listBaselineTags(worseThanBaseline) : listReadingTags(progress);
  // Unlike `goal.latestEntry`, `recentPoints` includes unsent entries.
  const latestEntry = recentPoints.at(-1) ?? null;
  return {
    tags: [...listGoalTags(goal, progress, readingTags), ...listStatusTags(goal)],
    headline: describeReading({ ...goal, latestEntry }, overall, timeZone),
  };
}
