import { memo, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { GoalChart } from "../../components/charts/GoalChart";
import { TrendTags } from "../../components/charts/TrendTags";
import { Icon, IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Touchable } from "../../components/Touchable";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";
import { useOpenSession } from "../sessions/useOpenSession";
import { GoalHeadline } from "./GoalHeadline";
import type { GoalListItem } from "./goalListItems";

interface GoalProgressCardProps {
  item: GoalListItem;
  /** Further sentences, shown under the chart. */
  notes?: string[];
}

export const GoalProgressCard = memo(function GoalProgressCard({
  item,
  notes,
}: GoalProgressCardProps): ReactNode {
  const { goal, progress } = item.chart;
  const navigation = useAppNavigation();
  const openSession = useOpenSession(goal.childId);
  const { icon, tone } = getAreaStyle(goal.areaKey);

  return (
    <Panel>
      <Touchable
        onPress={() => navigation.navigate("GoalDetail", { childId: goal.childId, goalId: goal.id })}
      >
        <Row gap="md">
          <IconTile name={icon} tone={tone} />
          <Column fill gap="none">
            <AppText variant="label">{goal.title}</AppText>
            <AppText variant="small" tone="neutral">
              {item.areaHeading}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      <GoalHeadline goal={goal} latestPercent={progress.latestPercent} />
      <TrendTags progress={progress} />
      <GoalChart data={item.chart} onPressPoint={openSession} />
      {notes?.map((note, index) => (
        <AppText key={index} variant="small" tone="neutral">
          {note}
        </AppText>
      ))}
    </Panel>
  );
});
