import { talliesOccurrences, type Goal, type Trials } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { Row } from "../../../components/Layout";
import type { TrialOutcome } from "../../../features/sessionDraft/draftSchema";
import {
  addTrial,
  canUndoTrial,
  removeTrial,
  sumTrials,
  undoTrial,
} from "../../../features/sessionDraft/entries";
import { formatNumber } from "../../../format/numbers";
import { t } from "../../../i18n";
import { SIZES, SPACE } from "../../../theme";
import type { EntryProps, MeasureControlProps } from "../measureControls";
import { CounterRow, UndoButton } from "./CounterControls";
import { OUTCOME_TONES, OutcomeButton, OUTCOMES } from "./OutcomeButton";

/** In a narrower window, the hints would push Undo out of the card. */
const MIN_WIDTH_FOR_HINTS = 350;

function listOutcomes(goal: Goal, { prompted }: Trials): readonly TrialOutcome[] {
  return talliesOccurrences(goal) && prompted === 0 ? ["independent", "missed"] : OUTCOMES;
}

export function TrialTally({ goal, entry, isExpanded, updateEntry }: MeasureControlProps): ReactNode {
  const { width } = useWindowDimensions();
  const trials = sumTrials(entry);
  return (
    <CounterRow>
      {listOutcomes(goal, trials).map((outcome) => (
        <OutcomeButton
          key={outcome}
          goal={goal}
          outcome={outcome}
          subject={goal.title}
          figure={formatNumber(trials[outcome])}
          showsHint={isExpanded && width >= MIN_WIDTH_FOR_HINTS}
          onPress={() => updateEntry((current) => addTrial(current, outcome))}
        />
      ))}
      <UndoButton
        goalTitle={goal.title}
        disabled={!canUndoTrial(entry)}
        onPress={() => updateEntry(undoTrial)}
      />
    </CounterRow>
  );
}

/** Takes one off any of the three counts, where Undo takes off only the latest. */
export function TrialCorrections({ goal, entry, updateEntry }: EntryProps): ReactNode {
  const trials = sumTrials(entry);
  return (
    <Row gap="xs" style={styles.corrections}>
      {listOutcomes(goal, trials).map((outcome) => (
        <ActionButton
          key={outcome}
          label={`−${formatNumber(1)}`}
          accessibilityLabel={t(
            talliesOccurrences(goal) && outcome !== "prompted"
              ? `measures.occurrence.removeOne.${outcome}`
              : `logSession.trials.${outcome}.removeOne`,
            { goal: goal.title },
          )}
          variant="tinted"
          tone={OUTCOME_TONES[outcome]}
          disabled={trials[outcome] === 0}
          onPress={() => updateEntry((current) => removeTrial(current, outcome))}
          style={styles.correction}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  corrections: { marginRight: SIZES.largeControl + SPACE.xs },
  correction: { flex: 1 },
});
