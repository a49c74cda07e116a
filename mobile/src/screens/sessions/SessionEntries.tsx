import {
  calculatePercentOfTarget,
  isWorseThanBaseline,
  roundPercentForDisplay,
  type Goal,
  type GoalEntry,
} from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { EntryValue } from "../../features/sessions/EntryValue";
import { findEntryMeasure, getGoalTitle } from "../../features/sessions/sessionLabels";
import { formatGoalValue } from "../../format/numbers";
import { hasKnownMeasure, useAllGoals } from "../../hooks/useAllGoals";
import type { LocalSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";

function TargetLine({ goal, entry }: { goal: Goal; entry: GoalEntry }): ReactNode {
  const isAtTarget = roundPercentForDisplay(calculatePercentOfTarget(goal, entry.value)) === 100;
  return (
    <Row wrap>
      <AppText variant="small" tone="neutral">
        {t("sessions.target.value", { value: formatGoalValue(goal, goal.target) })}
      </AppText>
      {isAtTarget && <StatusTag label={t("sessions.target.reached")} tone="success" icon="checkmark" />}
      {isWorseThanBaseline(goal, entry.value) && <StatusTag label={t("sessions.target.worseThanBaseline")} />}
    </Row>
  );
}

function EntryRow({
  goal,
  entry,
}: {
  goal: Goal | undefined;
  entry: LocalSession["entries"][number];
}): ReactNode {
  const navigation = useAppNavigation();
  const isComparable = !entry.voided && findEntryMeasure(goal, entry)?.measureType === goal?.measureType;

  return (
    <ItemRow
      {...getAreaStyle(goal?.areaKey)}
      title={getGoalTitle(goal)}
      onPress={
        goal && hasKnownMeasure(goal)
          ? () => navigation.navigate("GoalDetail", { childId: goal.childId, goalId: goal.id })
          : undefined
      }
    >
      <EntryValue goal={goal} entry={entry} />
      {goal && isComparable && <TargetLine goal={goal} entry={entry} />}
    </ItemRow>
  );
}

export function SessionEntries({ session }: { session: LocalSession }): ReactNode {
  const goalsQuery = useAllGoals(session.childId);
  if (session.entries.length === 0) return null;

  return (
    <Section title={t("sessions.fields.goals")}>
      <QueryContent query={goalsQuery}>
        {({ goals }) => (
          <RowGroup>
            {session.entries.map((entry) => (
              <EntryRow
                key={entry.id}
                goal={goals.find(({ id }) => id === entry.goalId)}
                entry={{ ...entry, voided: entry.voided || session.voided }}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
