import type { Goal, HomeTrend } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Touchable } from "../../components/Touchable";
import { AskTeamButton } from "../../features/progress/reading/AskTeamButton";
import { CONCERN_TONES } from "../../features/progress/reading/ConcernNotice";
import { ReadingTags } from "../../features/progress/reading/ReadingTags";
import {
  describeReading,
  findConcern,
  listGoalTags,
  type Concern,
} from "../../features/progress/reading/readingText";
import { SuccessCount } from "../../features/progress/SuccessCount";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { RADII, SPACE, usePalette } from "../../theme";
import { Sparkline } from "./Sparkline";

function ConcernStrip({ concern }: { concern: Concern }): ReactNode {
  const tone = CONCERN_TONES[concern];
  return (
    <Row wrap gap="none" style={[styles.strip, { backgroundColor: usePalette().tones[tone].tint }]}>
      <AppText variant="small" tone={tone} style={styles.stripText}>
        {t(`home.reading.${concern}`)}
      </AppText>
      <AskTeamButton concern={concern} variant="plain" style={styles.stripButton} />
    </Row>
  );
}

/** How one goal is going. A recent drop comes first. */
export const ReadingCard = memo(function ReadingCard({
  goal,
  trend,
}: {
  goal: Goal;
  trend: HomeTrend;
}): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, timeZone } = useCurrentChild();
  const concern = findConcern(trend);
  const isUnderway = trend.success && !trend.success.met && trend.success.sessionsAtTarget > 0;

  return (
    <Panel style={styles.card}>
      {concern === "recentDrop" && <ConcernStrip concern={concern} />}
      <Touchable
        style={styles.reading}
        onPress={() => navigation.navigate("GoalDetail", { childId, goalId: goal.id })}
      >
        <Row>
          <Column fill gap="xs">
            <AppText variant="label">{goal.title}</AppText>
            <ReadingTags tags={listGoalTags(goal, trend)} />
          </Column>
          <Sparkline goal={goal} values={trend.sparkline} />
        </Row>
        <AppText variant="small" tone="neutral">
          {describeReading(goal, trend.overall, timeZone)}
        </AppText>
        {isUnderway && <SuccessCount goal={goal} progress={trend} />}
      </Touchable>
      {concern === "planReview" && <ConcernStrip concern={concern} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.xs, gap: 0 },
  reading: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.xs },
  strip: { borderRadius: RADII.control },
  stripText: { flexGrow: 1, flexBasis: 160, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  stripButton: { maxWidth: "100%", paddingHorizontal: SPACE.md },
});
