import type { ReactNode } from "react";
import { DurationField } from "../../../components/form/DurationField";
import { InputBox } from "../../../components/form/LabeledInput";
import { setValue } from "../../../features/sessionDraft/entries";
import { getUnitLabel } from "../../../format/numbers";
import { t } from "../../../i18n";
import type { ValueInputProps } from "../measureControls";

export function NumberInput({ goal, entry, error, autoFocus, updateEntry }: ValueInputProps): ReactNode {
  return (
    <InputBox
      label={t("logSession.entry.valueFor", { goal: goal.title })}
      placeholder={t("logSession.entry.placeholder")}
      inputMode="decimal"
      returnKeyType="done"
      autoFocus={autoFocus}
      unit={getUnitLabel({ ...goal, countBasis: "session" })}
      value={String(entry.value)}
      onChangeText={(text) => updateEntry((current) => setValue(current, text))}
      error={error}
    />
  );
}

export function DurationInput({ goal, entry, updateEntry }: ValueInputProps): ReactNode {
  return (
    <DurationField
      label={t(`goals.episodes.${goal.episodeSummary}.name`)}
      value={entry.value}
      onChange={(value) =>
        updateEntry((current) => ({ ...setValue(current, value), episodeStartMs: current.episodeStartMs }))
      }
    />
  );
}
