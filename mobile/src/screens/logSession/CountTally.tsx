import type { ReactNode } from "react";
import { TileRow } from "../../components/Tiles";
import type { DraftEntry, UpdateEntry } from "../../features/sessionDraft/draftSchema";
import {
  decrementCount,
  hasValue,
  incrementCount,
  parseCount,
  setValue,
} from "../../features/sessionDraft/entries";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { CounterButton, CounterReadout } from "./CounterControls";

interface CountTallyProps {
  goalTitle: string;
  entry: DraftEntry;
  unit: string;
  updateEntry: UpdateEntry;
}

export function CountTally({ goalTitle, entry, unit, updateEntry }: CountTallyProps): ReactNode {
  const count = parseCount(entry);
  const hasInvalidText = count === null && hasValue(entry);

  return (
    <>
      <CounterReadout
        goalTitle={goalTitle}
        total={count === null ? "Not counted" : formatGoalValue({ measureType: "count", unit: "" }, count)}
        caption={count === null ? "Tap +1 each time" : unit || "counted"}
        isBlank={count === null}
        canUndo={count !== null}
        onUndo={() => updateEntry(decrementCount)}
      />
      <TileRow>
        <CounterButton
          goalTitle={goalTitle}
          figure={formatNumber(0)}
          caption="None"
          tone="neutral"
          flexGrow={0}
          disabled={hasValue(entry)}
          onPress={() => updateEntry((current) => setValue(current, 0))}
        />
        <CounterButton
          goalTitle={goalTitle}
          figure={`+${formatNumber(1)}`}
          caption="Add one"
          tone="accent"
          disabled={hasInvalidText}
          onPress={() => updateEntry(incrementCount)}
        />
      </TileRow>
    </>
  );
}
