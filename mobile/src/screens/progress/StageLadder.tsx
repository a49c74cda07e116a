import { isGoalAchieved, listStages, type Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ItemRow } from "../../components/ItemRow";
import { Notice } from "../../components/Notice";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { formatDate } from "../../format/dates";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useGoals } from "../../hooks/useGoals";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

function useStages(goal: Goal): Goal[] {
  return listStages(useGoals(goal.childId).data?.goals ?? [], goal);
}

/** For an achieved goal that has no next stage yet. */
export function NextStageOffer({ goal }: { goal: Goal }): ReactNode {
  const navigation = useAppNavigation();
  const isLastStage = useStages(goal).at(-1) === goal;
  if (!usePermission("manageGoals") || goal.status !== "achieved" || !isLastStage) return null;
  return (
    <Notice
      tone="success"
      icon="ribbon-outline"
      title={t("goals.stages.offerTitle")}
      message={t("goals.stages.offerMessage")}
    >
      <ActionButton
        label={t("goals.stages.add")}
        tone="success"
        onPress={() => navigation.navigate("GoalEditor", { childId: goal.childId, previousGoalId: goal.id })}
      />
    </Notice>
  );
}

export function StageLadder({ goal }: { goal: Goal }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, timeZone } = useCurrentChild();
  const stages = useStages(goal);
  if (stages.length === 1) return null;
  return (
    <Section title={t("goals.stages.title")}>
      <RowGroup>
        {stages.map((stage, index) => (
          <ItemRow
            key={stage.id}
            icon={isGoalAchieved(stage) ? "ribbon-outline" : "flag-outline"}
            tone={isGoalAchieved(stage) ? "success" : "neutral"}
            title={t("goals.steps.numbered", { number: index + 1, step: stage.title })}
            subtitle={
              stage.achievedAt
                ? t("goals.stages.achievedOn", { date: formatDate(stage.achievedAt, timeZone) })
                : t(`goals.status.${stage.status}`)
            }
            trailing={stage === goal && <StatusTag label={t("goals.stages.current")} />}
            onPress={
              stage === goal ? undefined : () => navigation.push("GoalDetail", { childId, goalId: stage.id })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
