import { groupByCareArea, type Goal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { useDevice } from "../../device/DeviceContext";
import { useCareAreas } from "../../hooks/useCareAreas";
import type { UpdateDraft } from "./draft/draftSchema";
import { addGoals, removeGoal } from "./draft/entries";

interface AddGoalsSheetProps {
  /** The active goals that the draft does not have. */
  addableGoals: Goal[];
  updateDraft: UpdateDraft;
  onClose(): void;
}

export function AddGoalsSheet({ addableGoals, updateDraft, onClose }: AddGoalsSheetProps): ReactNode {
  const { crypto } = useDevice();
  const areas = useCareAreas();
  // Only goals that were absent on opening are listed, so unticking one never removes a value.
  const [listedGoals] = useState(addableGoals);

  function isAdded(goal: Goal): boolean {
    return !addableGoals.some(({ id }) => id === goal.id);
  }

  function toggleGoal(goal: Goal): void {
    updateDraft((draft) =>
      isAdded(goal) ? removeGoal(draft, goal.id) : addGoals(draft, [goal], crypto.generateUuid),
    );
  }

  return (
    <ModalSheet title="Add goals" onClose={onClose}>
      {groupByCareArea(listedGoals, areas).map(({ heading, items }) => (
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
      <ActionButton label="Done" onPress={onClose} />
    </ModalSheet>
  );
}
