import type { Goal, SuccessRule } from "@inchstones/core";
import type { ReactNode } from "react";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { t } from "../../i18n";

interface PairedGoalFieldProps {
  rule: SuccessRule;
  /** Oldest first. */
  goals: Goal[];
  onChange(rule: SuccessRule): void;
}

/** Chooses the goal that must be at target too, starting with the newest of `goals`. */
export function PairedGoalField({ rule, goals, onChange }: PairedGoalFieldProps): ReactNode {
  const { pairedGoalId, ...unpairedRule } = rule;
  const isPaired = pairedGoalId !== undefined;
  if (!isPaired && goals.length === 0) return null;

  const label = t("goals.rule.paired.label");
  return (
    <>
      <OptionRow
        role="checkbox"
        label={label}
        hint={t("goals.rule.paired.hint")}
        isChecked={isPaired}
        onPress={() => onChange(isPaired ? unpairedRule : { ...rule, pairedGoalId: goals.at(-1)?.id })}
      />
      {isPaired && (
        <Column role="radiogroup" aria-label={label} gap="none">
          {goals.map(({ id, title }) => (
            <OptionRow
              key={id}
              role="radio"
              label={title}
              isChecked={id === pairedGoalId}
              onPress={() => onChange({ ...rule, pairedGoalId: id })}
            />
          ))}
        </Column>
      )}
    </>
  );
}
