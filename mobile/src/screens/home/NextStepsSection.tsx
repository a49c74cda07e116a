import { isLowerBetter, type Goal, type NextSteps } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";
import { AuthorLine } from "./AuthorLine";

function NextStepsCard({ steps, goals }: { steps: NextSteps; goals: Goal[] }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const canLogAtHome = usePermission("logSession") && membership.role !== "therapist";
  const activeGoals = goals.filter((goal) => goal.status === "active" && steps.goalIds.includes(goal.id));
  // A behaviour to reduce is not something to practise.
  const practiceGoals = activeGoals.filter((goal) => !isLowerBetter(goal));
  const hasOnlyReductionGoals = activeGoals.length > 0 && practiceGoals.length === 0;

  return (
    <Panel>
      <AuthorLine authorId={steps.authorId} authorName={steps.authorName} time={steps.startedAt} />
      <AppText>{steps.nextSteps}</AppText>
      {practiceGoals.length > 0 && (
        <Row wrap gap="xs">
          {practiceGoals.map((goal) => (
            <StatusTag key={goal.id} label={goal.title} {...getAreaStyle(goal.areaKey)} />
          ))}
        </Row>
      )}
      {canLogAtHome && !hasOnlyReductionGoals && (
        <ActionButton
          label={t("home.nextSteps.logSession")}
          accessibilityLabel={t("home.nextSteps.logSessionFrom", { name: steps.authorName })}
          icon="home-outline"
          variant="tinted"
          onPress={() =>
            navigation.navigate("LogSession", {
              childId,
              locationType: "home",
              goalIds: practiceGoals.map(({ id }) => id),
            })
          }
        />
      )}
    </Panel>
  );
}

export function NextStepsSection({ nextSteps, goals }: { nextSteps: NextSteps[]; goals: Goal[] }): ReactNode {
  if (nextSteps.length === 0) return null;
  return (
    <Section title={t("home.nextSteps.title")}>
      {nextSteps.map((steps) => (
        <NextStepsCard key={steps.sessionId} steps={steps} goals={goals} />
      ))}
    </Section>
  );
}
