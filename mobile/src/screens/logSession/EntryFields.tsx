import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { GoalPracticeWeek } from "../../features/practices/GoalPracticeWeek";
import { findUnconfirmedFraction, hasValue, setValue } from "../../features/sessionDraft/entries";
import { formatGoalValue } from "../../format/numbers";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import { TrialCorrections } from "./controls/TrialTally";
import { getMeasureControls, type EntryProps, type ValueInputProps } from "./measureControls";

function FractionQuestion({ goal, entry, updateEntry }: EntryProps): ReactNode {
  const fraction = findUnconfirmedFraction(entry);
  if (!fraction) return null;
  const suggestedPercent = formatGoalValue(goal, fraction.suggested);

  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      message={t("logSession.fraction.question", { percent: suggestedPercent })}
    >
      <Row wrap>
        <ActionButton
          label={t("logSession.fraction.use", { percent: suggestedPercent })}
          tone="warning"
          onPress={() => updateEntry((current) => setValue(current, fraction.suggested))}
        />
        <ActionButton
          label={t("logSession.fraction.keep", { percent: formatGoalValue(goal, fraction.typed) })}
          tone="warning"
          variant="plain"
          onPress={() => updateEntry((current) => setValue(current, fraction.typed))}
        />
      </Row>
    </Notice>
  );
}

/** What the goal's basis needs, or means for what is entered here. */
function CountBasisField({
  goal: { measureType, countBasis, title },
  entry,
  updateEntry,
}: EntryProps): ReactNode {
  if (countBasis === "hour" || (measureType === "count" && entry.observedMinutes !== undefined)) {
    return (
      <LabeledInput
        label={t("logSession.count.observed")}
        aria-label={t("logSession.count.observedFor", { goal: title })}
        hint={t("logSession.count.observedHint")}
        unit={t("logSession.setting.minuteUnit")}
        inputMode="numeric"
        returnKeyType="done"
        value={entry.observedMinutes ?? ""}
        onChangeText={(observedMinutes) => updateEntry((current) => ({ ...current, observedMinutes }))}
      />
    );
  }
  if (countBasis === "session") return null;
  return <FieldMessage hint={t(`goals.basis.${countBasis}.entryHint`)} />;
}

/** The expanded part of a goal's row, below its tap targets. `children` end its row of actions. */
export function EntryFields({ children, ...props }: ValueInputProps & { children: ReactNode }): ReactNode {
  const { goal, entry, updateEntry } = props;
  const requestConfirmation = useConfirm();
  const { fontScale } = useWindowDimensions();
  // The note of a count of different items is its list, which the control edits.
  const takesNote = !goal.countsDistinct;
  const [isNoteOpen, setIsNoteOpen] = useState(takesNote && entry.note !== "");
  const [isCorrecting, setIsCorrecting] = useState(entry.savedTrialCount > 0);
  const trialCount = entry.trialOutcomes.length;
  const { ValueInput, inputWidth = 0 } = getMeasureControls(goal);
  const isTypeable = ValueInput && trialCount === 0;

  async function clearValue(): Promise<void> {
    const canClear =
      trialCount === 0 ||
      (await requestConfirmation({
        title: t("logSession.trials.clear.title"),
        message: t("logSession.trials.clear.message", { count: trialCount }),
        confirmLabel: t("logSession.trials.clear.confirm"),
        isDestructive: true,
      }));
    if (canClear) updateEntry((current) => setValue(current, ""));
  }

  return (
    <Column gap="sm" style={styles.fields}>
      {isCorrecting && trialCount > 0 && <TrialCorrections {...props} />}
      {goal.description ? (
        <AppText variant="small" tone="neutral" style={styles.description}>
          {goal.description}
        </AppText>
      ) : null}
      <GoalPracticeWeek goalId={goal.id} />
      <Row wrap gap="xs">
        {isTypeable && (
          <Column style={[styles.input, { flexBasis: inputWidth * fontScale }]}>
            <ValueInput {...props} />
          </Column>
        )}
        {!isTypeable && takesNote && hasValue(entry) && !entry.stepResults && (
          <ActionButton
            label={t("logSession.entry.clear")}
            accessibilityLabel={t("logSession.entry.clearFor", { goal: goal.title })}
            variant="plain"
            tone="neutral"
            onPress={clearValue}
            style={styles.action}
          />
        )}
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
        <Row gap="none" style={styles.endActions}>
          {takesNote && !isNoteOpen && (
            <ActionButton
              label={t("logSession.entry.note")}
              accessibilityLabel={t("logSession.entry.addNoteFor", { goal: goal.title })}
              icon="create-outline"
              variant="plain"
              onPress={() => setIsNoteOpen(true)}
              style={styles.action}
            />
          )}
          {children}
        </Row>
      </Row>
      <FractionQuestion {...props} />
      {!goal.countsDistinct && <CountBasisField {...props} />}
      {isNoteOpen && (
        <LabeledInput
          label={t("logSession.entry.note")}
          aria-label={t("logSession.entry.noteFor", { goal: goal.title })}
          multiline
          autoFocus={entry.note === ""}
          value={entry.note}
          onChangeText={(note) => updateEntry((current) => ({ ...current, note }))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: SPACE.xs },
  description: { paddingHorizontal: SPACE.xs },
  input: { flexGrow: 1, flexShrink: 1 },
  action: { flexShrink: 1, paddingHorizontal: SPACE.sm },
  endActions: { maxWidth: "100%", marginLeft: "auto" },
});
