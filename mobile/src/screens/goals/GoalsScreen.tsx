import {
  goalStatusSchema,
  groupByCareArea,
  isScoped,
  type CareAreaGroup,
  type Goal,
  type GoalStatus,
} from "@inchstones/core";
import type { ReactElement, ReactNode } from "react";
import { IconTile } from "../../components/Icon";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { StatusMessage } from "../../components/StatusMessage";
import { GoalAccessRequest } from "../../features/accessRequests/GoalAccessRequest";
import { GettingStarted } from "../../features/goals/GettingStarted";
import { ImportButton } from "../../features/imports/ImportButton";
import { UnknownGoalRows } from "../../features/sync/UnknownGoalRows";
import { useUnknownGoals } from "../../hooks/useAllGoals";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { getAreaStyle, type IconName } from "../../theme";
import { GoalCard } from "./GoalCard";

const STATUS_ICONS: Record<GoalStatus, IconName> = {
  active: "flag-outline",
  achieved: "ribbon-outline",
  archived: "archive-outline",
};

type ListItem = Goal | (CareAreaGroup<Goal> & { id: string });

function NoGoals({ status, canManage }: { status: GoalStatus; canManage: boolean }): ReactNode {
  const unknownGoals = useUnknownGoals(useCurrentChild().id);
  if (unknownGoals.some((goal) => goal.status === status)) return null;
  const canStart = status === "active" && canManage;
  return (
    <StatusMessage
      icon={STATUS_ICONS[status]}
      title={t(`goals.list.${status}.emptyTitle`)}
      message={t(canStart ? "goals.list.active.startMessage" : `goals.list.${status}.emptyMessage`)}
    >
      {canStart && <ImportButton />}
    </StatusMessage>
  );
}

export function GoalsScreen({ navigation, route }: ScreenProps<"Goals">): ReactNode {
  const { id: childId, membership } = useCurrentChild();
  const canManage = usePermission("manageGoals");
  const query = useGoals(childId);
  const areas = useCareAreas();
  const refreshData = useRefresh(childId);
  const { status = "active" } = route.params;

  const goals = query.data?.goals.filter((goal) => goal.status === status) ?? [];
  const items = groupByCareArea(goals, areas, t).flatMap<ListItem>((group) => [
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
    return <Section title={item.heading} leading={<IconTile name={icon} tone={tone} size={32} />} />;
  }

  return (
    <ListPage
      title={t("goals.list.title")}
      subtitle={isScoped(membership) ? t("goals.list.scoped") : undefined}
      addAction={
        canManage && {
          label: t("goals.list.add"),
          onPress: () => navigation.navigate("GoalEditor", { childId }),
        }
      }
      onRefresh={refreshData}
      items={items}
      renderItem={renderItem}
      closingContent={<UnknownGoalRows status={status} />}
      emptyContent={
        <QueryContent query={query}>{() => <NoGoals status={status} canManage={canManage} />}</QueryContent>
      }
    >
      {status === "active" && goals.length > 0 && <GettingStarted goals={goals} />}
      <GoalAccessRequest />
      <SegmentedPicker
        label={t("goals.list.filterLabel")}
        options={goalStatusSchema.options.map((value) => ({ value, label: t(`goals.list.${value}.filter`) }))}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
    </ListPage>
  );
}
