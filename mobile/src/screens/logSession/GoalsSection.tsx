import { LIMITS, type Goal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { FieldMessage } from "../../components/form/Field";
import { Column } from "../../components/Layout";
import type { DraftEntry, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { isEntryBlank } from "../../features/sessionDraft/entries";
import { t } from "../../i18n";
import { AddGoalsSheet } from "./AddGoalsSheet";
import { EntryCard } from "./EntryCard";

/** With more goals than this, each starts as a compact row. */
export const MAX_EXPANDED_GOALS = 3;

interface GoalsSectionProps {
  goals: Goal[];
  entries: DraftEntry[];
  getError(field: string): string | undefined;
  updateDraft: UpdateDraft;
}

function getHint(entryCount: number, hasActiveGoalToAdd: boolean): string {
  if (entryCount > 0) return t("logSession.goals.skipHint");
  if (hasActiveGoalToAdd) return t("logSession.goals.addHint");
  return t("logSession.goals.emptyHint");
}

export function GoalsSection({ goals, entries, getError, updateDraft }: GoalsSectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addableGoals = goals.filter((goal) => !entries.some((entry) => entry.goalId === goal.id));
  const hasActiveGoalToAdd = addableGoals.some((goal) => goal.status === "active");
  // An entry whose goal has left the author's areas is shown only if it holds input.
  const cards = entries
    .map((entry) => ({ entry, goal: goals.find(({ id }) => id === entry.goalId) }))
    .filter(({ entry, goal }) => goal !== undefined || !isEntryBlank(entry));

  return (
    <Column gap="sm">
      {cards.length > 0 && (
        <Column gap="xs">
          {cards.map(({ entry, goal }) => (
            <EntryCard
              key={entry.goalId}
              goal={goal}
              entry={entry}
              error={getError(entry.id)}
              isExpandedByDefault={cards.length <= MAX_EXPANDED_GOALS}
              updateDraft={updateDraft}
            />
          ))}
        </Column>
      )}
      <FieldMessage hint={getHint(cards.length, hasActiveGoalToAdd)} error={getError("entries")} />
      {addableGoals.length > 0 && entries.length < LIMITS.entriesPerSession && (
        <ActionButton
          label={t("logSession.goals.add")}
          icon="add"
          variant={hasActiveGoalToAdd ? "tinted" : "plain"}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <AddGoalsSheet
          addableGoals={addableGoals}
          updateDraft={updateDraft}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
