import {
  calculatePercentOfTarget,
  isWorseThanBaseline,
  roundPercentForDisplay,
  type Goal,
  type GoalEntry,
} from "@inchstones/core";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { EntryValue } from "../../features/sessions/EntryValue";
import { getEntryMeasure, UNAVAILABLE_GOAL_TITLE } from "../../features/sessions/sessionLabels";
import { formatNumber } from "../../format/numbers";
import { useGoals } from "../../hooks/useGoals";
import type { LocalSession } from "../../hooks/useSessions";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";

function TargetTags({ goal, entry }: { goal: Goal; entry: GoalEntry }): ReactNode {
  const percent = roundPercentForDisplay(calculatePercentOfTarget(goal, entry.value));
  return (
    <Row wrap gap="xs">
      {isWorseThanBaseline(goal, entry.value) && <StatusTag label="Worse than baseline" tone="warning" />}
      <StatusTag
        label={`${formatNumber(percent)}% of target`}
        tone={percent === 100 ? "success" : "neutral"}
      />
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
  const isComparable = !entry.voided && getEntryMeasure(goal, entry).measureType === goal?.measureType;

  return (
    <ItemRow
      {...getAreaStyle(goal?.areaKey)}
      title={goal?.title ?? UNAVAILABLE_GOAL_TITLE}
      onPress={goal && (() => navigation.navigate("GoalDetail", { childId: goal.childId, goalId: goal.id }))}
    >
      <EntryValue goal={goal} entry={entry} />
      {goal && isComparable && <TargetTags goal={goal} entry={entry} />}
    </ItemRow>
  );
}

export function SessionEntries({ session }: { session: LocalSession }): ReactNode {
  const goalsQuery = useGoals(session.childId);
  if (session.entries.length === 0) return null;

  return (
    <Section title="Goals">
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
