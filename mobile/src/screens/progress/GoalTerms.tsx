import { countTrials, findPairedGoal, getEntryTrials, type Goal, type GoalProgress } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { FieldMessage } from "../../components/form/Field";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { SuccessCount } from "../../features/progress/SuccessCount";
import { describeGoalTerms, describeSuccessRule } from "../../format/goalTerms";
import { formatPercent } from "../../format/progress";
import { useGoals } from "../../hooks/useGoals";
import { t } from "../../i18n";
import { useRecentEntries } from "./useRecentEntries";

const SHARE_SESSION_COUNT = 3;

function HelpRow({ goal }: { goal: Goal }): ReactNode {
  const tallies = useRecentEntries(goal)
    .flatMap((entry) => getEntryTrials(entry) ?? [])
    .slice(-SHARE_SESSION_COUNT);
  const share = (100 * sumBy(tallies, ({ independent }) => independent)) / sumBy(tallies, countTrials);
  return (
    <ItemRow
      icon="hand-left-outline"
      tone="neutral"
      title={t("goals.help.summary", { help: goal.allowedHelp })}
      subtitle={
        tallies.length > 0
          ? t("goals.help.independentShare", { count: tallies.length, percent: formatPercent(share) })
          : undefined
      }
    />
  );
}

/** The goal's success rule and what counts towards it, each with how it stands. */
export function GoalTerms({ goal, progress }: { goal: Goal; progress: GoalProgress | undefined }): ReactNode {
  const goals = useGoals(goal.childId).data?.goals;
  if (describeGoalTerms(goal).length === 0) return null;
  const lacksPairedGoal =
    goal.successRule?.pairedGoalId !== undefined && goals && !findPairedGoal(goals, goal);
  return (
    <RowGroup>
      {goal.successRule && (
        <ItemRow
          icon="flag-outline"
          tone="neutral"
          title={t("goals.rule.title")}
          subtitle={describeSuccessRule(goal, goal.successRule, goals)}
        >
          {progress && <SuccessCount goal={goal} progress={progress} />}
          {lacksPairedGoal && <FieldMessage error={t("goals.rule.paired.missing")} />}
        </ItemRow>
      )}
      {goal.allowedHelp !== "" && <HelpRow goal={goal} />}
      {goal.countsDistinct && (
        <ItemRow
          icon="list-outline"
          tone="neutral"
          title={t("goals.distinct.summary")}
          subtitle={goal.countedItems?.join(", ")}
        />
      )}
      {goal.episodeSummary !== "total" && (
        <ItemRow
          icon="stopwatch-outline"
          tone="neutral"
          title={t(`goals.episodes.${goal.episodeSummary}.summary`)}
        />
      )}
    </RowGroup>
  );
}
