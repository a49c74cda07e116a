import { parseItems } from "@inchstones/core";
import type { ReactNode } from "react";
import { FieldMessage } from "../../../components/form/Field";
import { InputBox } from "../../../components/form/LabeledInput";
import { Column } from "../../../components/Layout";
import { hasValue, setValue } from "../../../features/sessionDraft/entries";
import { t } from "../../../i18n";
import type { MeasureControlProps } from "../measureControls";
import { CounterRow, ZeroButton } from "./CounterControls";

/** The entry's note lists the items, and its value is how many different ones there are. */
export function ItemList({ goal, entry, isExpanded, updateEntry }: MeasureControlProps): ReactNode {
  const countedItems = goal.countedItems?.join(", ");
  return (
    <>
      <CounterRow>
        <Column fill>
          <InputBox
            label={t("goals.distinct.inputFor", { goal: goal.title })}
            placeholder={t("goals.distinct.placeholder")}
            autoCapitalize="none"
            returnKeyType="done"
            multiline={isExpanded}
            value={entry.note}
            onChangeText={(note) =>
              updateEntry((current) => ({ ...setValue(current, parseItems(note).length || ""), note }))
            }
          />
        </Column>
        <ZeroButton
          goalTitle={goal.title}
          disabled={hasValue(entry)}
          onPress={() => updateEntry((current) => setValue(current, 0))}
        />
      </CounterRow>
      {isExpanded && countedItems ? (
        <FieldMessage hint={t("goals.distinct.counted", { items: countedItems })} />
      ) : null}
    </>
  );
}
