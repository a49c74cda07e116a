import {
  calculatePercentOfTarget,
  isWorseThanBaseline,
  roundPercentForDisplay,
  type Goal,
} from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { StatusTag } from "../../components/StatusTag";
import { formatDate } from "../../format/dates";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { getAreaStyle, RADII, SPACE, usePalette } from "../../theme";

function LatestResult({ goal, value }: { goal: Goal; value: number }): ReactNode {
  const { solid, tint } = usePalette().tones[getAreaStyle(goal.areaKey).tone];
  const percent = calculatePercentOfTarget(goal, value);

  return (
    <Column gap="sm">
      <View aria-hidden style={[styles.track, { backgroundColor: tint }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: solid }]} />
      </View>
      <Row wrap style={styles.figures}>
        <AppText variant="smallLabel">{formatNumber(roundPercentForDisplay(percent))}% of target</AppText>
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
  const range = `From ${formatGoalValue(goal, goal.baseline)} to ${formatGoalValue(goal, goal.target)}`;
  return (
    <Panel onPress={onPress}>
      <Column gap="none">
        <AppText variant="label">{goal.title}</AppText>
        <AppText variant="small" tone="neutral">
          {goal.targetDate ? `${range} by ${formatDate(goal.targetDate)}` : range}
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
  track: { height: SPACE.sm, borderRadius: RADII.pill },
  figures: { justifyContent: "space-between" },
});
