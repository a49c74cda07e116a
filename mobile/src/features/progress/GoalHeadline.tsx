import type { Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { Column, Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import { describeGoalRange, formatPercentOfTarget } from "../../format/progress";
import { getAreaStyle } from "../../theme";
import { GOAL_STATUS_TAGS } from "./goalStatusTags";

export function GoalHeadline({
  goal,
  latestPercent,
}: {
  goal: Goal;
  latestPercent: number | null;
}): ReactNode {
  const statusTag = GOAL_STATUS_TAGS[goal.status];
  return (
    <Column gap="sm">
      <Row wrap style={styles.figures}>
        <AppText variant="heading">{formatPercentOfTarget(latestPercent)}</AppText>
        <View>{statusTag && <StatusTag {...statusTag} />}</View>
      </Row>
      <ProgressBar percent={latestPercent ?? 0} tone={getAreaStyle(goal.areaKey).tone} />
      <AppText variant="small" tone="neutral">
        {describeGoalRange(goal)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: "space-between" } });
