import { getWeekBounds, isGoalAchieved, type Goal, type Home } from "@inchstones/core";
import type { ReactNode } from "react";
import { MetricTile, TileRow } from "../../components/Tiles";
import { formatNumber } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";
import { useUnsentSessions } from "../../hooks/useSessionQueue";

interface CountTileProps {
  count: number | undefined;
  singular: string;
  plural: string;
}

function CountTile({ count, singular, plural }: CountTileProps): ReactNode {
  const value = count === undefined ? "–" : formatNumber(count);
  return <MetricTile value={value} caption={count === 1 ? singular : plural} />;
}

/** Includes sessions that are waiting to be sent. Undefined if `home` is missing or from an earlier week. */
function useWeekSessionCount(home: Home | undefined): number | undefined {
  const child = useCurrentChild();
  const unsentSessions = useUnsentSessions(child.id);
  const getTime = useServerClock();
  const now = getTime();
  if (!home || now >= new Date(home.weekEndsAt)) return undefined;
  const { from } = getWeekBounds(child, now);
  return home.sessionsThisWeek + unsentSessions.filter(({ startedAt }) => new Date(startedAt) >= from).length;
}

/** Rendered before the data arrives too, so that the buttons below do not move. */
export function HomeMetrics({ home, goals }: { home?: Home; goals?: Goal[] }): ReactNode {
  const sessionCount = useWeekSessionCount(home);
  const achievedCount = goals?.filter(isGoalAchieved).length;
  return (
    <TileRow>
      <CountTile count={home?.activeGoals} singular="Active goal" plural="Active goals" />
      <CountTile count={sessionCount} singular="Session this week" plural="Sessions this week" />
      <CountTile count={achievedCount} singular="Goal achieved" plural="Goals achieved" />
    </TileRow>
  );
}
