import { groupByCareArea, type Goal, type GoalTrend } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { TrendTags } from "../../components/charts/TrendTags";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { useRenderLimit } from "../../components/useVisibleItemCount";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";

const ROW_LAYOUT = { minItemHeight: 72, reservedHeight: 520 };
const MIN_PRACTICE_CARD_HEIGHT = 180;

const TrendRow = memo(function TrendRow({ goal, trend }: { goal: Goal; trend: GoalTrend }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ItemRow
      title={goal.title}
      {...getAreaStyle(goal.areaKey)}
      onPress={() => navigation.navigate("GoalDetail", { childId: goal.childId, goalId: goal.id })}
    >
      <TrendTags progress={trend} />
    </ItemRow>
  );
});

interface TrendsSectionProps {
  trends: GoalTrend[];
  goals: Goal[];
  /** The cards above this section, which push its rows out of the viewport. */
  practiceCardCount: number;
}

export function TrendsSection({ trends, goals, practiceCardCount }: TrendsSectionProps): ReactNode {
  const reservedHeight = ROW_LAYOUT.reservedHeight + practiceCardCount * MIN_PRACTICE_CARD_HEIGHT;
  const renderLimit = useRenderLimit({ ...ROW_LAYOUT, reservedHeight });
  const sortedGoals = groupByCareArea(goals, useCareAreas()).flatMap(({ items }) => items);
  const rows = sortedGoals.flatMap((goal) =>
    trends.filter(({ goalId }) => goalId === goal.id).map((trend) => ({ goal, trend })),
  );
  if (rows.length === 0) return null;

  return (
    <Section title="How it's going" description="Over the last 4 weeks">
      <RowGroup>
        {rows.slice(0, renderLimit).map(({ goal, trend }) => (
          <TrendRow key={goal.id} goal={goal} trend={trend} />
        ))}
      </RowGroup>
    </Section>
  );
}
