import type { ReactNode } from "react";
import { TileRow } from "../../components/Tiles";
import { formatNumber } from "../../format/numbers";
import { CounterButton, CounterReadout } from "./CounterControls";
import type { DraftEntry, UpdateEntry } from "./draft/draftSchema";
import { decrementCount, hasValue, incrementCount, parseCount, setValue } from "./draft/entries";
import { useOptimisticEntry } from "./useOptimisticEntry";

interface CountTallyProps {
  entry: DraftEntry;
  unit: string;
  updateEntry: UpdateEntry;
}

export function CountTally(props: CountTallyProps): ReactNode {
  const [entry, updateEntry] = useOptimisticEntry(props.entry, props.updateEntry);
  const count = parseCount(entry);
  const hasInvalidText = count === null && hasValue(entry);

  return (
    <>
      <CounterReadout
        total={count === null ? "Not counted" : formatNumber(count)}
        caption={count === null ? "Tap +1 each time" : props.unit || "counted"}
        canUndo={count !== null}
        onUndo={() => updateEntry(decrementCount)}
      />
      <TileRow>
        <CounterButton
          figure={formatNumber(0)}
          caption="None"
          tone="neutral"
          flexGrow={0}
          disabled={hasValue(entry)}
          onPress={() => updateEntry((current) => setValue(current, 0))}
        />
        <CounterButton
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
