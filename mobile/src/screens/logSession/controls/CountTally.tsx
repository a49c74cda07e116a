import type { ReactNode } from "react";
import {
  decrementCount,
  hasValue,
  incrementCount,
  parseCount,
  setValue,
} from "../../../features/sessionDraft/entries";
import { formatNumber } from "../../../format/numbers";
import { t } from "../../../i18n";
import type { MeasureControlProps } from "../measureControls";
import { CounterButton, CounterRow, UndoButton, ZeroButton } from "./CounterControls";

export function CountTally({ goal, entry, updateEntry }: MeasureControlProps): ReactNode {
  const count = parseCount(entry);
  const hasInvalidText = count === null && hasValue(entry);

  return (
    <CounterRow>
      <CounterButton
        subject={goal.title}
        figure={`+${formatNumber(1)}`}
        caption={t("logSession.count.addOne")}
        tone="accent"
        disabled={hasInvalidText}
        onPress={() => updateEntry(incrementCount)}
      />
      <ZeroButton
        goalTitle={goal.title}
        disabled={hasValue(entry)}
        onPress={() => updateEntry((current) => setValue(current, 0))}
      />
      <UndoButton
        goalTitle={goal.title}
        disabled={count === null}
        onPress={() => updateEntry(decrementCount)}
      />
    </CounterRow>
  );
}
