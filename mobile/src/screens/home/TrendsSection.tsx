import { groupByCareArea, type Goal, type GoalTrend } from "@inchstones/core";
import type { ReactNode } from "react";
import { TrendTags } from "../../components/charts/TrendTags";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";

export function TrendsSection({ trends, goals }: { trends: GoalTrend[]; goals: Goal[] }): ReactNode {
  const navigation = useAppNavigation();
  const sortedGoals = groupByCareArea(goals, useCareAreas()).flatMap(({ items }) => items);
  const rows = sortedGoals.flatMap((goal) =>
    trends.filter(({ goalId }) => goalId === goal.id).map((trend) => ({ goal, trend })),
  );
  if (rows.length === 0) return null;

  return (
    <Section title="How it's going" description="Over the last 4 weeks">
      <RowGroup>
        {rows.map(({ goal, trend }) => (
          <ItemRow
            key={goal.id}
            title={goal.title}
            {...getAreaStyle(goal.areaKey)}
            onPress={() => navigation.navigate("GoalDetail", { childId: goal.childId, goalId: goal.id })}
          >
            <TrendTags progress={trend} />
          </ItemRow>
        ))}
      </RowGroup>
    </Section>
  );
}
