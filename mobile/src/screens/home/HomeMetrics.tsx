import type { Goal, Home } from "@inchstones/core";
import type { ReactNode } from "react";
import { MetricTile, TileRow } from "../../components/Tiles";
import { formatNumber } from "../../format/numbers";

function formatMetric(count: number | undefined): string {
  return count === undefined ? "–" : formatNumber(count);
}

/** Rendered before the data arrives too, so that the buttons below do not move. */
export function HomeMetrics({ home, goals }: { home?: Home; goals?: Goal[] }): ReactNode {
  // A cached count can be that of an earlier week.
  const sessionCount = home && new Date() < new Date(home.weekEndsAt) ? home.sessionsThisWeek : undefined;
  return (
    <TileRow>
      <MetricTile value={formatMetric(home?.activeGoals)} caption="Active goals" />
      <MetricTile value={formatMetric(sessionCount)} caption="Sessions this week" />
      <MetricTile
        value={formatMetric(goals?.filter((goal) => goal.status === "achieved").length)}
        caption="Goals achieved"
      />
    </TileRow>
  );
}
