import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { ModalSheet } from "../../components/ModalSheet";
import { RowGroup } from "../../components/Panel";
import type { GoalForm } from "../../features/goals/goalForm";
import { t } from "../../i18n";
import { listExampleGoals, type ExampleGoal } from "./exampleGoals";

/** Offers the chosen area's examples, but only while there is no typed text that one would replace. */
export function ExamplePicker({ form }: { form: GoalForm }): ReactNode {
  const [areaKey, title, description] = useWatch({
    control: form.control,
    name: ["areaKey", "title", "description"],
  });
  const [isOpen, setIsOpen] = useState(false);
  const allExamples = listExampleGoals();
  const examples = allExamples.filter((example) => example.areaKey === areaKey);
  const isUneditedExample = allExamples.some(
    (example) => example.title === title && example.description === description,
  );
  const hasTypedText = Boolean(title || description) && !isUneditedExample;

  function applyExample(example: ExampleGoal): void {
    form.reset({ ...form.getValues(), ...example }, { keepDefaultValues: true });
    setIsOpen(false);
  }

  if (examples.length === 0) return null;
  return (
    <>
      <ActionButton
        label={t("examples.action")}
        icon="bulb-outline"
        variant="tinted"
        disabled={hasTypedText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={t("examples.title")} onClose={() => setIsOpen(false)}>
          <AppText tone="neutral">{t("examples.intro")}</AppText>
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
