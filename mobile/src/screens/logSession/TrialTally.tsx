import { calculateTrialPercent } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Column } from "../../components/Layout";
import { TileRow } from "../../components/Tiles";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { formatTally } from "../../features/sessions/sessionLabels";
import { t } from "../../i18n";
import { CounterButton, CounterReadout } from "./CounterControls";
import {
  addTrial,
  canUndoTrial,
  removeTrial,
  sumTrials,
  undoTrial,
} from "../../features/sessionDraft/entries";
import type { MeasureControlProps } from "./measureControls";

const OUTCOME_BUTTONS = [
  { outcome: "independent", tone: "success" },
  { outcome: "prompted", tone: "blue" },
  { outcome: "missed", tone: "neutral" },
] as const;

export function TrialTally({ goal, entry, isCorrecting, updateEntry }: MeasureControlProps): ReactNode {
  const trials = sumTrials(entry);
  const hasTrials = entry.trialOutcomes.length > 0;

  return (
    <>
      <CounterReadout
        goalTitle={goal.title}
        total={hasTrials ? formatTally(trials) : t("logSession.trials.blank")}
        caption={
          hasTrials
            ? t("logSession.trials.share", { percent: formatGoalValue(goal, calculateTrialPercent(trials)) })
            : t("logSession.trials.hint")
        }
        isBlank={!hasTrials}
        canUndo={canUndoTrial(entry)}
        onUndo={() => updateEntry(undoTrial)}
      />
      <TileRow>
        {OUTCOME_BUTTONS.map(({ outcome, tone }) => (
          <Column key={outcome} gap="xs" style={styles.outcome}>
            <CounterButton
              goalTitle={goal.title}
              figure={formatNumber(trials[outcome])}
              caption={t(`logSession.trials.${outcome}.label`)}
              hint={t(`logSession.trials.${outcome}.meaning`)}
              tone={tone}
              onPress={() => updateEntry((current) => addTrial(current, outcome))}
            />
            {isCorrecting && (
              <ActionButton
                label={`−${formatNumber(1)}`}
                accessibilityLabel={t(`logSession.trials.${outcome}.removeOne`, { goal: goal.title })}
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
