import { calculatePercentOfTarget, isWorseThanBaseline, type Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { StatusTag } from "../../components/StatusTag";
import { formatGoalValue } from "../../format/numbers";
import { describeGoalRange, formatPercentOfTarget } from "../../format/progress";
import { getAreaStyle } from "../../theme";

function LatestResult({ goal, value }: { goal: Goal; value: number }): ReactNode {
  const percent = calculatePercentOfTarget(goal, value);

  return (
    <Column gap="sm">
      <ProgressBar percent={percent} tone={getAreaStyle(goal.areaKey).tone} />
      <Row wrap style={styles.figures}>
        <AppText variant="smallLabel">{formatPercentOfTarget(percent)}</AppText>
        <AppText variant="small" tone="neutral">
          Latest: {formatGoalValue(goal, value)}
        </AppText>
      </Row>
      {isWorseThanBaseline(goal, value) && (
        <StatusTag label="Worse than baseline" tone="warning" icon="alert-circle-outline" />
      )}
    </Column>
  );
}

export function GoalCard({ goal, onPress }: { goal: Goal; onPress(): void }): ReactNode {
  return (
    <Panel onPress={onPress}>
      <Column gap="none">
        <AppText variant="label">{goal.title}</AppText>
        <AppText variant="small" tone="neutral">
          {describeGoalRange(goal)}
        </AppText>
      </Column>
      {goal.latestEntry ? (
        <LatestResult goal={goal} value={goal.latestEntry.value} />
      ) : (
        <StatusTag label="No entries yet" />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: "space-between" },
});
