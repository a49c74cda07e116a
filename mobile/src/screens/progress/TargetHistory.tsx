import type { Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { formatDate } from "../../format/dates";
import { describeTargetChange } from "../../format/progress";

export function TargetHistory({ goal, timeZone }: { goal: Goal; timeZone: string }): ReactNode {
  if (goal.history.length === 0) return null;
  return (
    <Section
      title="Changes to this goal"
      description="Every percentage uses the current baseline and target."
    >
      <RowGroup>
        {[...goal.history].reverse().map((change, index) => (
          <ItemRow
            key={index}
            icon="flag-outline"
            tone="neutral"
            title={describeTargetChange(goal, change)}
            subtitle={formatDate(change.changedAt, timeZone)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
