import { type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Icon, IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Touchable } from "../../components/Touchable";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";
import type { GoalListItem } from "./goalListItems";

interface GoalProgressCardProps {
  item: GoalListItem;
  children: ReactNode;
}

/** A card whose title opens the goal. */
export function GoalProgressCard({ item, children }: GoalProgressCardProps): ReactNode {
  const { goal } = item.chart;
  const navigation = useAppNavigation();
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
      {children}
    </Panel>
  );
}
