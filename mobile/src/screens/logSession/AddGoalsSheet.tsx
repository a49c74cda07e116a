import { groupByCareArea, type Goal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { useDevice } from "../../device/DeviceContext";
import type { UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { addGoals, removeGoal } from "../../features/sessionDraft/entries";
import { useCareAreas } from "../../hooks/useCareAreas";
import { t } from "../../i18n";

/** A session that is written up late may be for a goal that has been closed since. */
const INACTIVE_HEADINGS = [
  { status: "achieved", headingKey: "logSession.goals.achieved" },
  { status: "archived", headingKey: "logSession.goals.archived" },
] as const;

interface AddGoalsSheetProps {
  /** The goals of any status that the draft does not have. */
  addableGoals: Goal[];
  updateDraft: UpdateDraft;
  onClose(): void;
}

export function AddGoalsSheet({ addableGoals, updateDraft, onClose }: AddGoalsSheetProps): ReactNode {
  const { crypto } = useDevice();
  const areas = useCareAreas();
  // Only goals that were absent on opening are listed, so unticking one never removes a value.
  const [listedGoals] = useState(addableGoals);
  const activeGroups = groupByCareArea(
    listedGoals.filter((goal) => goal.status === "active"),
    areas,
    t,
  );
  const inactiveGroups = INACTIVE_HEADINGS.map(({ status, headingKey }) => ({
    heading: t(headingKey),
    items: listedGoals.filter((goal) => goal.status === status),
  })).filter(({ items }) => items.length > 0);
  const [showsInactiveGoals, setShowsInactiveGoals] = useState(activeGroups.length === 0);

  function isAdded(goal: Goal): boolean {
    return !addableGoals.some(({ id }) => id === goal.id);
  }

  function toggleGoal(goal: Goal): void {
    updateDraft((draft) =>
      isAdded(goal) ? removeGoal(draft, goal.id) : addGoals(draft, [goal], crypto.generateUuid),
    );
  }

  return (
    <ModalSheet title={t("logSession.goals.add")} onClose={onClose}>
      {[...activeGroups, ...(showsInactiveGoals ? inactiveGroups : [])].map(({ heading, items }) => (
        <Column key={heading} gap="none">
          <AppText role="heading" variant="smallLabel" tone="neutral">
            {heading}
          </AppText>
          {items.map((goal) => (
            <OptionRow
              key={goal.id}
              role="checkbox"
              label={goal.title}
              isChecked={isAdded(goal)}
              onPress={() => toggleGoal(goal)}
            />
          ))}
        </Column>
      ))}
      {!showsInactiveGoals && inactiveGroups.length > 0 && (
        <ActionButton
          label={t("logSession.goals.showInactive")}
          icon="chevron-down"
          variant="plain"
          onPress={() => setShowsInactiveGoals(true)}
        />
      )}
      <ActionButton label={t("common.done")} onPress={onClose} />
    </ModalSheet>
  );
}
