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
import { formatCount, getUnitLabel } from "../../format/numbers";
import { SPACE } from "../../theme";
import { CountTally } from "./CountTally";
import { RatingPicker } from "./RatingPicker";
import { TrialTally } from "./TrialTally";

/** At the default text size. In a narrower row, "Add note" wraps under the input. */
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
  const isTypeable = goal.measureType !== "rating" && trialCount === 0;
  const fraction = findUnconfirmedFraction(entry);

  function changeValue(value: string | number): void {
    updateEntry((current) => setValue(current, value));
  }

  async function clearValue(): Promise<void> {
    const canClear =
      trialCount === 0 ||
      (await requestConfirmation({
        title: "Clear the tally?",
        message: `This removes the ${formatCount(trialCount, "try", "tries")} you counted. You can then count again or type a percent.`,
        confirmLabel: "Clear tally",
        isDestructive: true,
      }));
    if (canClear) changeValue("");
  }

  return (
    <>
      {goal.measureType === "percent" && (
        <TrialTally
          goalTitle={goal.title}
          entry={entry}
          isCorrecting={isCorrecting}
          updateEntry={updateEntry}
        />
      )}
      {goal.measureType === "count" && (
        <CountTally goalTitle={goal.title} entry={entry} unit={goal.unit} updateEntry={updateEntry} />
      )}
      {goal.measureType === "rating" && (
        <RatingPicker
          label={goal.title}
          ratingLabels={goal.ratingLabels}
          value={typeof entry.value === "number" ? entry.value : null}
          onChange={changeValue}
        />
      )}
      <Row wrap>
        <Column style={{ flexGrow: 1, flexBasis: MIN_INPUT_WIDTH * fontScale }}>
          {isTypeable && (
            <InputBox
              label={`Value for ${goal.title}`}
              placeholder="Or type it"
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
                label="Clear"
                accessibilityLabel={`Clear: ${goal.title}`}
                variant="plain"
                tone="neutral"
                onPress={clearValue}
                style={styles.action}
              />
              {trialCount > 0 && !isCorrecting && (
                <ActionButton
                  label="Adjust"
                  accessibilityLabel={`Adjust the counts: ${goal.title}`}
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
            label="Add note"
            accessibilityLabel={`Add note: ${goal.title}`}
            icon="create-outline"
            variant="plain"
            onPress={() => setIsNoteOpen(true)}
            style={styles.action}
          />
        )}
      </Row>
      {fraction && (
        <Notice tone="warning" icon="help-circle-outline" message={`Did you mean ${fraction.suggested}%?`}>
          <Row wrap>
            <ActionButton
              label={`Use ${fraction.suggested}%`}
              tone="warning"
              onPress={() => changeValue(fraction.suggested)}
            />
            <ActionButton
              label={`Keep ${fraction.typed}%`}
              tone="warning"
              variant="plain"
              onPress={() => changeValue(fraction.typed)}
            />
          </Row>
        </Notice>
      )}
      {isNoteOpen && (
        <LabeledInput
          label="Note"
          aria-label={`Note for ${goal.title}`}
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
