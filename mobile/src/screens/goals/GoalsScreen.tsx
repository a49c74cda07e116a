import { groupByCareArea, isScoped, type CareAreaGroup, type Goal, type GoalStatus } from "@inchstones/core";
import type { ReactElement, ReactNode } from "react";
import { ChipGroup, type ChipOption } from "../../components/Chips";
import { IconTile } from "../../components/Icon";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { GettingStarted } from "../../features/goals/GettingStarted";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import type { ScreenProps } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";
import { GoalCard } from "./GoalCard";

const STATUS_OPTIONS: ChipOption<GoalStatus>[] = [
  { value: "active", label: "Active" },
  { value: "achieved", label: "Achieved" },
  { value: "archived", label: "Archived" },
];

type ListItem = Goal | (CareAreaGroup<Goal> & { id: string });

function NoGoals({ status, canManage }: { status: GoalStatus; canManage: boolean }): ReactNode {
  if (status === "achieved") {
    return (
      <StatusMessage
        icon="ribbon-outline"
        title="No achieved goals yet"
        message="Goals appear here when someone marks them as achieved."
      />
    );
  }
  if (status === "archived") {
    return (
      <StatusMessage
        icon="archive-outline"
        title="No archived goals"
        message="Goals that are set aside wait here with their history."
      />
    );
  }
  const message = canManage
    ? "Start with one small step that matters to you. There are examples to adapt."
    : "Goals appear here when the family or a therapist adds them.";
  return <StatusMessage icon="flag-outline" title="No active goals" message={message} />;
}

export function GoalsScreen({ navigation, route }: ScreenProps<"Goals">): ReactNode {
  const { id: childId, membership } = useCurrentChild();
  const canManage = usePermission("manageGoals");
  const query = useGoals(childId);
  const areas = useCareAreas();
  const refreshData = useRefresh(childId);
  const { status = "active" } = route.params;

  const goals = query.data?.goals.filter((goal) => goal.status === status) ?? [];
  const items = groupByCareArea(goals, areas).flatMap<ListItem>((group) => [
    { ...group, id: `area:${group.area?.key}` },
    ...group.items,
  ]);

  function renderItem(item: ListItem): ReactElement {
    if (!("heading" in item))
      return (
        <GoalCard
          goal={item}
          onPress={() => navigation.navigate("GoalDetail", { childId, goalId: item.id })}
        />
      );
    const { icon, tone } = getAreaStyle(item.area?.key);
    return <Section title={item.heading} leading={<IconTile name={icon} tone={tone} size={36} />} />;
  }

  return (
    <ListPage
      title="Goals"
      subtitle={isScoped(membership) ? "In the areas that the family shares with you." : undefined}
      addAction={
        canManage && { label: "Add goal", onPress: () => navigation.navigate("GoalEditor", { childId }) }
      }
      onRefresh={refreshData}
      items={items}
      renderItem={renderItem}
      emptyContent={
        <QueryContent query={query}>{() => <NoGoals status={status} canManage={canManage} />}</QueryContent>
      }
    >
      {status === "active" && goals.length > 0 && <GettingStarted goals={goals} />}
      <ChipGroup
        label="Goal status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
    </ListPage>
  );
}
