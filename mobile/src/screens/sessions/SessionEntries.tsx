import {
  calculateHourlyRate,
  calculatePercentOfTarget,
  isWorseThanBaseline,
  roundPercentForDisplay,
  type Goal,
  type StepResult,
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
import { findEntryMeasure, getGoalTitle, listStepLines } from "../../features/sessions/sessionLabels";
import { formatGoalValue } from "../../format/numbers";
import { hasKnownMeasure, useAllGoals } from "../../hooks/useAllGoals";
import type { LocalSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";

interface EntryRowProps {
  goal: Goal | undefined;
  entry: LocalSession["entries"][number];
  durationMin: number;
}

/** A count per day or a running total is more than one entry, so one entry is not compared with its target. */
function TargetLine({ goal, entry, durationMin }: EntryRowProps & { goal: Goal }): ReactNode {
  const isRate = goal.countBasis === "hour";
  const isComparable = isRate || goal.countBasis === "session";
  const value = isRate ? calculateHourlyRate(entry.value, entry.observedMinutes ?? durationMin) : entry.value;
  const isAtTarget = isComparable && roundPercentForDisplay(calculatePercentOfTarget(goal, value)) === 100;
  return (
    <Row wrap>
      {isRate && <AppText variant="smallLabel">{formatGoalValue(goal, value)}</AppText>}
      <AppText variant="small" tone="neutral">
        {t("sessions.target.value", { value: formatGoalValue(goal, goal.target) })}
      </AppText>
      {isAtTarget && <StatusTag label={t("sessions.target.reached")} tone="success" icon="checkmark" />}
      {isComparable && isWorseThanBaseline(goal, value) && (
        <StatusTag label={t("sessions.target.worseThanBaseline")} />
      )}
    </Row>
  );
}

function StepList({ steps, stepResults }: { steps: string[]; stepResults: StepResult[] }): ReactNode {
  return listStepLines(stepResults, steps).map((line, index) => (
    <AppText key={index} variant="small" tone={stepResults[index] ? undefined : "neutral"}>
      {line}
    </AppText>
  ));
}

function EntryRow({ goal, entry, durationMin }: EntryRowProps): ReactNode {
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
      {goal && isComparable && (
        <>
          {entry.stepResults && <StepList steps={goal.steps} stepResults={entry.stepResults} />}
          <TargetLine goal={goal} entry={entry} durationMin={durationMin} />
        </>
      )}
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
                durationMin={session.durationMin}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
