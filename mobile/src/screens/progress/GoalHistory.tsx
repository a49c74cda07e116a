import type { Goal } from "@inchstones/core";
import { orderBy } from "es-toolkit";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { formatDate } from "../../format/dates";
import { describeTargetChange } from "../../format/progress";

const ROWS_BY_STATUS = {
  active: { title: "Made active again.", icon: "refresh-outline" },
  achieved: { title: "Marked as achieved.", icon: "ribbon-outline" },
  archived: { title: "Moved to the archive.", icon: "archive-outline" },
} as const;

export function GoalHistory({ goal, timeZone }: { goal: Goal; timeZone: string }): ReactNode {
  const rows = [
    ...goal.history.map((change) => ({
      changedAt: change.changedAt,
      title: describeTargetChange(goal, change),
      icon: "flag-outline" as const,
    })),
    ...goal.statusHistory.map(({ changedAt, status }) => ({ changedAt, ...ROWS_BY_STATUS[status] })),
  ];
  if (rows.length === 0) return null;
  return (
    <Section
      title="Changes to this goal"
      description={
        goal.history.length > 0 ? "Every percentage here uses the current baseline and target." : undefined
      }
    >
      <RowGroup>
        {orderBy(rows, ["changedAt"], ["desc"]).map(({ changedAt, ...row }, index) => (
          <ItemRow key={index} {...row} tone="neutral" subtitle={formatDate(changedAt, timeZone)} />
        ))}
      </RowGroup>
    </Section>
  );
}
