import {
  calculatePercentOfTarget,
  isResultWorseThanBaseline,
  type Goal,
  type ProgressPoint,
} from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { listBaselineTags } from "../../components/charts/trendTagList";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { StatusTag } from "../../components/StatusTag";
import { describeMissingResult } from "../../features/progress/reading/readingText";
import { formatGoalValue } from "../../format/numbers";
import { describeGoalRange, formatPercentOfTarget } from "../../format/progress";
import { t } from "../../i18n";
import { getAreaStyle } from "../../theme";

function LatestResult({ goal, result }: { goal: Goal; result: ProgressPoint }): ReactNode {
  const { value } = result;
  const percent = calculatePercentOfTarget(goal, value);

  return (
    <Column gap="sm">
      <Row wrap gap="xs" style={styles.figures}>
        <AppText variant="label" style={styles.value}>
          {t("goals.card.latest", { value: formatGoalValue(goal, value) })}
        </AppText>
        <AppText variant="small" tone="neutral">
          {formatPercentOfTarget(percent)}
        </AppText>
      </Row>
      <ProgressBar percent={percent} tone={getAreaStyle(goal.areaKey).tone} />
      {listBaselineTags(isResultWorseThanBaseline(goal, result)).map((tag) => (
        <StatusTag key={tag.label} {...tag} />
      ))}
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
        <LatestResult goal={goal} result={goal.latestEntry} />
      ) : (
        <StatusTag label={describeMissingResult(goal)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  figures: { justifyContent: "space-between" },
});
