import { calculateTrialPercent } from "@inchstones/core";
import type { ReactNode } from "react";
import { TileRow } from "../../components/Tiles";
import { formatNumber } from "../../format/numbers";
import { formatTally } from "../sessions/sessionLabels";
import { CounterButton, CounterReadout } from "./CounterControls";
import type { DraftEntry, UpdateEntry } from "./draft/draftSchema";
import { addTrial, sumTrials, undoTrial } from "./draft/entries";
import { useOptimisticEntry } from "./useOptimisticEntry";

const OUTCOME_BUTTONS = [
  { outcome: "independent", label: "Independent", meaning: "no help", tone: "success" },
  { outcome: "prompted", label: "Prompted", meaning: "with help", tone: "blue" },
  { outcome: "missed", label: "Missed", meaning: "not this time", tone: "neutral" },
] as const;

export function TrialTally(props: { entry: DraftEntry; updateEntry: UpdateEntry }): ReactNode {
  const [entry, updateEntry] = useOptimisticEntry(props.entry, props.updateEntry);
  const trials = sumTrials(entry);
  const hasTrials = entry.trialOutcomes.length > 0;

  return (
    <>
      <CounterReadout
        total={hasTrials ? formatTally(trials) : "No tries yet"}
        caption={
          hasTrials ? `${formatNumber(calculateTrialPercent(trials))}% independent` : "Tap once for each try"
        }
        canUndo={hasTrials}
        onUndo={() => updateEntry(undoTrial)}
      />
      <TileRow>
        {OUTCOME_BUTTONS.map(({ outcome, label, meaning, tone }) => (
          <CounterButton
            key={outcome}
            figure={formatNumber(trials[outcome])}
            caption={label}
            hint={meaning}
            tone={tone}
            onPress={() => updateEntry((current) => addTrial(current, outcome))}
          />
        ))}
      </TileRow>
    </>
  );
}
