import type { Goal, Home } from "@inchstones/core";
import type { ReactNode } from "react";
import { MetricTile, TileRow } from "../../components/Tiles";
import { formatNumber } from "../../format/numbers";

interface CountTileProps {
  count: number | undefined;
  singular: string;
  plural: string;
}

function CountTile({ count, singular, plural }: CountTileProps): ReactNode {
  const value = count === undefined ? "–" : formatNumber(count);
  return <MetricTile value={value} caption={count === 1 ? singular : plural} />;
}

/** Rendered before the data arrives too, so that the buttons below do not move. */
export function HomeMetrics({ home, goals }: { home?: Home; goals?: Goal[] }): ReactNode {
  // A cached count can be that of an earlier week.
  const sessionCount = home && new Date() < new Date(home.weekEndsAt) ? home.sessionsThisWeek : undefined;
  const achievedCount = goals?.filter((goal) => goal.status === "achieved").length;
  return (
    <TileRow>
      <CountTile count={home?.activeGoals} singular="Active goal" plural="Active goals" />
      <CountTile count={sessionCount} singular="Session this week" plural="Sessions this week" />
      <CountTile count={achievedCount} singular="Goal achieved" plural="Goals achieved" />
    </TileRow>
  );
}
