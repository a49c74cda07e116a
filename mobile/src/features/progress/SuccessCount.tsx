import type { Goal, GoalTrend } from "@inchstones/core";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { describeSuccess } from "../../format/goalTerms";

/** "2 of 3 so far", with a mark for each session that the success rule asks for. */
export function SuccessCount({ goal, progress }: { goal: Goal; progress: GoalTrend }): ReactNode {
  const { success } = progress;
  if (!goal.successRule || !success) return null;
  return (
    <Row wrap gap="xs">
      {range(goal.successRule.sessions).map((index) =>
        index < success.sessionsAtTarget ? (
          <Icon key={index} name="checkmark-circle" tone="success" size={18} />
        ) : (
          <Icon key={index} name="ellipse-outline" size={18} />
        ),
      )}
      <AppText variant="smallLabel" style={styles.text}>
        {describeSuccess(goal, progress)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
