import { LIMITS } from "@inchstones/core";
import { isEqual } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useController, type FieldError } from "react-hook-form";
import { LabeledInput } from "../../components/form/LabeledInput";
import { t } from "../../i18n";
import type { GoalForm } from "./goalForm";

/** The number or bullet of a pasted list. */
const LIST_MARKER = /^\s*(\d{1,2}[.)]|[-*•])\s+/;

function parseSteps(text: string): string[] {
  return text
    .split("\n")
    .map((line) => line.replace(LIST_MARKER, "").trim())
    .filter(Boolean);
}

/** One step a line, so that a task analysis can be pasted whole. */
export function StepsField({ form, isFixed }: { form: GoalForm; isFixed: boolean }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "steps" });
  const steps = field.value ?? [];
  const [typedText, setTypedText] = useState("");
  // The error is the list's own, or an array with those of its steps.
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();

  return (
    <LabeledInput
      label={t("goals.steps.label")}
      hint={
        isFixed
          ? t("goals.steps.fixedHint")
          : t("goals.steps.hint", { current: steps.length, max: LIMITS.stepsPerGoal })
      }
      error={errors.find(Boolean)?.message}
      placeholder={t("goals.steps.placeholder")}
      multiline
      numberOfLines={6}
      value={isEqual(parseSteps(typedText), steps) ? typedText : steps.join("\n")}
      onChangeText={(text) => {
        setTypedText(text);
        field.onChange(parseSteps(text));
      }}
    />
  );
}
