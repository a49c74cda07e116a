import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { ModalSheet } from "../../components/ModalSheet";
import { RowGroup } from "../../components/Panel";
import { EXAMPLE_GOALS, type ExampleGoal } from "./exampleGoals";
import { EMPTY_RATING_LABELS, type GoalForm } from "./goalForm";

/** Offers the chosen area's examples, but only while there is no typed text that one would replace. */
export function ExamplePicker({ form }: { form: GoalForm }): ReactNode {
  const [areaKey, title, description] = useWatch({
    control: form.control,
    name: ["areaKey", "title", "description"],
  });
  const [isOpen, setIsOpen] = useState(false);
  const examples = EXAMPLE_GOALS.filter((example) => example.areaKey === areaKey);
  const isUneditedExample = EXAMPLE_GOALS.some(
    (example) => example.title === title && example.description === description,
  );
  const hasTypedText = Boolean(title || description) && !isUneditedExample;

  function applyExample(example: ExampleGoal): void {
    form.reset(
      { ...form.getValues(), unit: "", ratingLabels: EMPTY_RATING_LABELS, ...example },
      { keepDefaultValues: true },
    );
    setIsOpen(false);
  }

  if (examples.length === 0) return null;
  return (
    <>
      <ActionButton
        label="Start from an example"
        icon="bulb-outline"
        variant="tinted"
        disabled={hasTypedText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title="Example goals" onClose={() => setIsOpen(false)}>
          <AppText tone="neutral">
            Starting points to change in any way. Your child's therapist can help you choose.
          </AppText>
          <RowGroup>
            {examples.map((example) => (
              <ItemRow
                key={example.title}
                title={example.title}
                subtitle={example.description}
                onPress={() => applyExample(example)}
              />
            ))}
          </RowGroup>
        </ModalSheet>
      )}
    </>
  );
}
