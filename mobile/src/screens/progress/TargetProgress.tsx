import type { CountBasis, Goal, MessageKey } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { Column, Row } from "../../components/Layout";
import { useOpenSpanText } from "../../features/progress/useOpenSpanText";
import { describeGoalRange, formatPercentOfTarget } from "../../format/progress";
import { t } from "../../i18n";
import { getAreaStyle } from "../../theme";

const LATEST_LABELS: Partial<Record<CountBasis, MessageKey>> = {
  total: "goals.basis.total.name",
  week: "progress.week.latest",
  month: "progress.month.latest",
};

interface TargetProgressProps {
  goal: Goal;
  latestPercent: number | null;
  /** The latest result is today's sum, which can still grow. */
  isDayOpen?: boolean;
}

/** The baseline and target, and where the latest entry lies between them. */
export function TargetProgress({ goal, latestPercent, isDayOpen }: TargetProgressProps): ReactNode {
  const openSpanText = useOpenSpanText(goal);
  return (
    <Column gap="xs">
      {latestPercent !== null && (
        <>
          <Row wrap style={styles.figures}>
            <AppText variant="smallLabel">
              {t(
                isDayOpen
                  ? "progress.todaySoFar"
                  : (LATEST_LABELS[goal.countBasis] ?? "progress.latestEntry"),
              )}
            </AppText>
            <AppText variant="smallLabel">{formatPercentOfTarget(latestPercent)}</AppText>
          </Row>
          <ProgressBar percent={latestPercent} tone={getAreaStyle(goal.areaKey).tone} />
        </>
      )}
      <AppText variant="small" tone="neutral">
        {describeGoalRange(goal)}
      </AppText>
      {openSpanText !== null && <AppText variant="smallLabel">{openSpanText}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: "space-between" } });
