import type { ProgressWindow } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import type { ChartData } from "../../components/charts/chartAxes";
import { GoalChart } from "../../components/charts/GoalChart";
import { buildTrendTag } from "../../components/charts/trendTagList";
import { Column, Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import { useOpenSession } from "../../features/sessions/useOpenSession";
import { describeChart } from "../../format/chartText";
import { t } from "../../i18n";

/** A goal's chart over `window`, with that window's trend and the chart in words. */
export const WindowChart = memo(function WindowChart({
  chart,
  window,
}: {
  chart: ChartData;
  window: ProgressWindow;
}): ReactNode {
  const { goal, progress, timeZone } = chart;
  const openSession = useOpenSession(goal.childId);
  const trendTag = buildTrendTag(progress);
  const contradictsDrop = progress.overall.recentDrop && progress.trend === "improving";

  return (
    <>
      <GoalChart data={chart} onPressPoint={openSession} />
      <Column gap="xs">
        {goal.countBasis !== "total" && (
          <Row wrap>
            <AppText variant="smallLabel">{t(`progress.windowTrend.${window}`)}</AppText>
            <StatusTag {...trendTag} tone={contradictsDrop ? "neutral" : trendTag.tone} />
          </Row>
        )}
        <AppText variant="small" tone="neutral">
          {describeChart(goal, progress, timeZone)}
        </AppText>
      </Column>
    </>
  );
});
