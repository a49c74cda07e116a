import { groupByCareArea, type Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { UnreadableNotice } from "../../components/UnreadableNotice";
import { UnavailableGoalPage } from "../../features/goals/UnavailableGoalPage";
import { ImportedHistory } from "../../features/imports/ImportedHistory";
import { GoalPractices } from "../../features/practices/GoalPractices";
import { useCareAreas } from "../../hooks/useCareAreas";
import { usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { useSessionDetailList } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { GoalEntryCard } from "./GoalEntryCard";
import { GoalOverview } from "./GoalOverview";

function GoalDetail({ goal }: { goal: Goal }): ReactNode {
  const { childId, id: goalId } = goal;
  const navigation = useAppNavigation();
  const sessionsQuery = useSessionDetailList(childId, { goalId });
  const [areaGroup] = groupByCareArea([goal], useCareAreas(), t);
  const canManageGoals = usePermission("manageGoals");
  const canLogSession = usePermission("logSession") && goal.status === "active";
  const refreshData = useRefresh(childId);

  return (
    <ListPage
      title={goal.title}
      subtitle={areaGroup?.heading}
      titleAction={
        canManageGoals && (
          <IconButton
            label={t("progress.goal.edit")}
            icon="create-outline"
            onPress={() => navigation.navigate("GoalEditor", { childId, goalId })}
          />
        )
      }
      addAction={
        canLogSession && {
          label: t("common.logSession"),
          onPress: () => navigation.navigate("LogSession", { childId, goalIds: [goalId] }),
        }
      }
      onRefresh={refreshData}
      items={sessionsQuery.data ?? []}
      hasColumns
      virtualization={{ initialNumToRender: 2, maxToRenderPerBatch: 4, windowSize: 3 }}
      pager={sessionsQuery}
      renderItem={(session) => <GoalEntryCard goal={goal} session={session} />}
      emptyContent={
        <QueryContent query={sessionsQuery}>
          {() => <AppText tone="neutral">{t("progress.goal.noEntries")}</AppText>}
        </QueryContent>
      }
    >
      {goal.unreadable && <UnreadableNotice message={t("progress.goal.unreadable")} />}
      {goal.description ? <AppText>{goal.description}</AppText> : null}
      <GoalOverview goal={goal} />
      <GoalPractices goal={goal} />
      <Section title={t("progress.goal.entries")} />
      {sessionsQuery.needsConnectionForOlder && (
        <Notice icon="cloud-offline-outline" message={t("sessions.olderNeedConnection")} />
      )}
      <ImportedHistory childId={childId} goalId={goalId} />
    </ListPage>
  );
}

export function GoalProgressScreen({ route }: ScreenProps<"GoalDetail">): ReactNode {
  const goalsQuery = useGoals(route.params.childId);
  const goal = goalsQuery.data?.goals.find(({ id }) => id === route.params.goalId);
  return goal ? <GoalDetail goal={goal} /> : <UnavailableGoalPage goalsQuery={goalsQuery} />;
}
