import type { GoalStatus } from "@inchstones/core";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { useUnknownGoals } from "../../hooks/useAllGoals";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

/** Names the current child's goals, of `status` if given, that need a newer app. Renders nothing without any. */
export function UnknownGoalRows({ status }: { status?: GoalStatus }): ReactNode {
  const goals = useUnknownGoals(useCurrentChild().id).filter((goal) => !status || goal.status === status);
  if (goals.length === 0) return null;

  return (
    <RowGroup>
      {goals.map(({ id, title }) => (
        <ItemRow
          key={id}
          icon="arrow-up-circle-outline"
          tone="neutral"
          title={title}
          subtitle={t("common.updateApp")}
        />
      ))}
    </RowGroup>
  );
}
