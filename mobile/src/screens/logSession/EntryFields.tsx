import type { Goal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { InputBox, LabeledInput } from "../../components/form/LabeledInput";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import type { DraftEntry, UpdateEntry } from "../../features/sessionDraft/draftSchema";
import { findUnconfirmedFraction, hasValue, setValue } from "../../features/sessionDraft/entries";
import { formatGoalValue, getUnitLabel } from "../../format/numbers";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import { MEASURE_CONTROLS } from "./measureControls";

/** At the default text size. In a narrower row, t("logSession.entry.addNote") wraps under the input. */
const MIN_INPUT_WIDTH = 130;

interface EntryFieldsProps {
  goal: Goal;
  entry: DraftEntry;
  error: string | undefined;
  updateEntry: UpdateEntry;
}

/** The controls for one goal's value and note. Whatever changes height comes after the tap targets. */
export function EntryFields({ goal, entry, error, updateEntry }: EntryFieldsProps): ReactNode {
  const requestConfirmation = useConfirm();
  const { fontScale } = useWindowDimensions();
  const [isNoteOpen, setIsNoteOpen] = useState(entry.note !== "");
  const [isCorrecting, setIsCorrecting] = useState(entry.savedTrialCount > 0);
  const trialCount = entry.trialOutcomes.length;
  const { Control, hasTextInput } = MEASURE_CONTROLS[goal.measureType];
  const isTypeable = hasTextInput && trialCount === 0;
  const fraction = findUnconfirmedFraction(entry);

  function changeValue(value: string | number): void {
    updateEntry((current) => setValue(current, value));
  }

  async function clearValue(): Promise<void> {
    const canClear =
      trialCount === 0 ||
      (await requestConfirmation({
        title: t("logSession.trials.clear.title"),
        message: t("logSession.trials.clear.message", { count: trialCount }),
        confirmLabel: t("logSession.trials.clear.confirm"),
        isDestructive: true,
      }));
    if (canClear) changeValue("");
  }

  return (
    <>
      <Control goal={goal} entry={entry} isCorrecting={isCorrecting} updateEntry={updateEntry} />
      <Row wrap>
        <Column style={{ flexGrow: 1, flexBasis: MIN_INPUT_WIDTH * fontScale }}>
          {isTypeable && (
            <InputBox
              label={t("logSession.entry.valueFor", { goal: goal.title })}
              placeholder={t("logSession.entry.placeholder")}
              inputMode="decimal"
              returnKeyType="done"
              unit={getUnitLabel(goal)}
              value={String(entry.value)}
              onChangeText={changeValue}
              error={error}
            />
          )}
          {!isTypeable && hasValue(entry) && (
            <Row wrap gap="none">
              <ActionButton
                label={t("logSession.entry.clear")}
                accessibilityLabel={t("logSession.entry.clearFor", { goal: goal.title })}
                variant="plain"
                tone="neutral"
                onPress={clearValue}
                style={styles.action}
              />
              {trialCount > 0 && !isCorrecting && (
                <ActionButton
                  label={t("logSession.entry.adjust")}
                  accessibilityLabel={t("logSession.entry.adjustFor", { goal: goal.title })}
                  variant="plain"
                  tone="neutral"
                  onPress={() => setIsCorrecting(true)}
                  style={styles.action}
                />
              )}
            </Row>
          )}
        </Column>
        {!isNoteOpen && (
          <ActionButton
            label={t("logSession.entry.addNote")}
            accessibilityLabel={t("logSession.entry.addNoteFor", { goal: goal.title })}
            icon="create-outline"
            variant="plain"
            onPress={() => setIsNoteOpen(true)}
            style={styles.action}
          />
        )}
      </Row>
      {fraction && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          message={t("logSession.fraction.question", { percent: formatGoalValue(goal, fraction.suggested) })}
        >
          <Row wrap>
            <ActionButton
              label={t("logSession.fraction.use", { percent: formatGoalValue(goal, fraction.suggested) })}
              tone="warning"
              onPress={() => changeValue(fraction.suggested)}
            />
            <ActionButton
              label={t("logSession.fraction.keep", { percent: formatGoalValue(goal, fraction.typed) })}
              tone="warning"
              variant="plain"
              onPress={() => changeValue(fraction.typed)}
            />
          </Row>
        </Notice>
      )}
      {isNoteOpen && (
        <LabeledInput
          label={t("sessions.fields.note")}
          aria-label={t("logSession.entry.noteFor", { goal: goal.title })}
          multiline
          autoFocus={entry.note === ""}
          value={entry.note}
          onChangeText={(note) => updateEntry((current) => ({ ...current, note }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: "flex-start", paddingHorizontal: SPACE.sm } });
