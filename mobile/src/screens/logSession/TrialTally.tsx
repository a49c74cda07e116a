import { calculateTrialPercent } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Column } from "../../components/Layout";
import { TileRow } from "../../components/Tiles";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { formatTally } from "../../features/sessions/sessionLabels";
import { CounterButton, CounterReadout } from "./CounterControls";
import type { DraftEntry, UpdateEntry } from "../../features/sessionDraft/draftSchema";
import {
  addTrial,
  canUndoTrial,
  removeTrial,
  sumTrials,
  undoTrial,
} from "../../features/sessionDraft/entries";

const OUTCOME_BUTTONS = [
  { outcome: "independent", label: "Independent", meaning: "no help", tone: "success" },
  { outcome: "prompted", label: "Prompted", meaning: "with help", tone: "blue" },
  { outcome: "missed", label: "Missed", meaning: "not this time", tone: "neutral" },
] as const;

interface TrialTallyProps {
  goalTitle: string;
  entry: DraftEntry;
  /** Shows a button under each count that lowers it. */
  isCorrecting: boolean;
  updateEntry: UpdateEntry;
}

export function TrialTally({ goalTitle, entry, isCorrecting, updateEntry }: TrialTallyProps): ReactNode {
  const trials = sumTrials(entry);
  const hasTrials = entry.trialOutcomes.length > 0;

  return (
    <>
      <CounterReadout
        goalTitle={goalTitle}
        total={hasTrials ? formatTally(trials) : "No tries yet"}
        caption={
          hasTrials
            ? `${formatGoalValue({ measureType: "percent", unit: "" }, calculateTrialPercent(trials))} independent`
            : "Tap once for each try"
        }
        isBlank={!hasTrials}
        canUndo={canUndoTrial(entry)}
        onUndo={() => updateEntry(undoTrial)}
      />
      <TileRow>
        {OUTCOME_BUTTONS.map(({ outcome, label, meaning, tone }) => (
          <Column key={outcome} gap="xs" style={styles.outcome}>
            <CounterButton
              goalTitle={goalTitle}
              figure={formatNumber(trials[outcome])}
              caption={label}
              hint={meaning}
              tone={tone}
              onPress={() => updateEntry((current) => addTrial(current, outcome))}
            />
            {isCorrecting && (
              <ActionButton
                label={`−${formatNumber(1)}`}
                accessibilityLabel={`−${formatNumber(1)} ${label.toLowerCase()} try: ${goalTitle}`}
                variant="tinted"
                tone={tone}
                disabled={trials[outcome] === 0}
                onPress={() => updateEntry((current) => removeTrial(current, outcome))}
              />
            )}
          </Column>
        ))}
      </TileRow>
    </>
  );
}

const styles = StyleSheet.create({ outcome: { flexGrow: 1 } });
