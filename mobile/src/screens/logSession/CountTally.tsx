import type { ReactNode } from "react";
import { TileRow } from "../../components/Tiles";
import {
  decrementCount,
  hasValue,
  incrementCount,
  parseCount,
  setValue,
} from "../../features/sessionDraft/entries";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { t } from "../../i18n";
import { CounterButton, CounterReadout } from "./CounterControls";
import type { MeasureControlProps } from "./measureControls";

export function CountTally({ goal, entry, updateEntry }: MeasureControlProps): ReactNode {
  const count = parseCount(entry);
  const hasInvalidText = count === null && hasValue(entry);

  return (
    <>
      <CounterReadout
        goalTitle={goal.title}
        total={count === null ? t("logSession.count.blank") : formatGoalValue({ ...goal, unit: "" }, count)}
        caption={count === null ? t("logSession.count.hint") : goal.unit || t("logSession.count.counted")}
        isBlank={count === null}
        canUndo={count !== null}
        onUndo={() => updateEntry(decrementCount)}
      />
      <TileRow>
        <CounterButton
          goalTitle={goal.title}
          figure={formatNumber(0)}
          caption={t("logSession.count.none")}
          tone="neutral"
          flexGrow={0}
          disabled={hasValue(entry)}
          onPress={() => updateEntry((current) => setValue(current, 0))}
        />
        <CounterButton
          goalTitle={goal.title}
          figure={`+${formatNumber(1)}`}
          caption={t("logSession.count.addOne")}
          tone="accent"
          disabled={hasInvalidText}
          onPress={() => updateEntry(incrementCount)}
        />
      </TileRow>
    </>
  );
}
