import type { Goal } from "@inchstones/core";
import { orderBy } from "es-toolkit";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { GOAL_STATUS_STYLES } from "../../features/progress/goalSummary";
import { formatDate } from "../../format/dates";
import { describeTargetChange } from "../../format/progress";
import { t } from "../../i18n";

export function GoalHistory({ goal, timeZone }: { goal: Goal; timeZone: string }): ReactNode {
  const rows = [
    ...goal.history.map((change) => ({
      changedAt: change.changedAt,
      title: describeTargetChange(goal, change),
      icon: "flag-outline" as const,
    })),
    ...goal.statusHistory.map(({ changedAt, status }) => ({
      changedAt,
      title: t(`progress.history.${status}`),
      icon: GOAL_STATUS_STYLES[status].icon,
    })),
  ];
  if (rows.length === 0) return null;
  return (
    <Section
      title={t("progress.history.title")}
      description={goal.history.length > 0 ? t("progress.history.description") : undefined}
    >
      <RowGroup>
        {orderBy(rows, ["changedAt"], ["desc"]).map(({ changedAt, ...row }, index) => (
          <ItemRow key={index} {...row} tone="neutral" subtitle={formatDate(changedAt, timeZone)} />
        ))}
      </RowGroup>
    </Section>
  );
}
