import { getWeekBounds, isGoalAchieved, type Goal, type Home } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { formatNumber } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";
import { useUnsentSessions } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

interface SummaryFigureProps {
  name: "activeGoals" | "weekSessions" | "achievedGoals";
  count: number | undefined;
}

function SummaryFigure({ name, count }: SummaryFigureProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const value = count === undefined ? "–" : formatNumber(count);
  return (
    <Column accessible gap="none" style={isStacked ? styles.line : styles.figure}>
      <AppText variant={isStacked ? "smallLabel" : "subheading"}>{value}</AppText>
      <AppText variant="small" tone="neutral" style={isStacked ? styles.lineCaption : styles.caption}>
        {t(`home.summary.${name}`, { count: count ?? 0 })}
      </AppText>
    </Column>
  );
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
export function SummaryRow({ home, goals }: { home?: Home; goals?: Goal[] }): ReactNode {
  const isStacked = useIsStackedLayout();
  const sessionCount = useWeekSessionCount(home);
  const achievedCount = goals?.filter(isGoalAchieved).length;
  return (
    <Panel style={isStacked ? styles.lines : styles.row}>
      <SummaryFigure name="activeGoals" count={home?.activeGoals} />
      <SummaryFigure name="weekSessions" count={sessionCount} />
      {achievedCount ? <SummaryFigure name="achievedGoals" count={achievedCount} /> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", padding: SPACE.sm, gap: SPACE.sm },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: "center" },
  caption: { textAlign: "center" },
  lines: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: 0 },
  line: { flexDirection: "row", alignItems: "baseline", gap: SPACE.sm },
  lineCaption: { flexShrink: 1 },
});
