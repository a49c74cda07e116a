import type { ReactNode } from "react";
import type { ChipOption } from "./Chips";
import { OptionRow } from "./form/OptionRow";
import { Column } from "./Layout";
import { ModalSheet } from "./ModalSheet";
import { useOptionSearch } from "./useOptionSearch";

interface OptionSheetProps<Value> {
  title: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A single choice among options that are too many or too long for chips. Choosing closes the sheet. */
export function OptionSheet<Value extends string | undefined>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { searchField, matchingOptions } = useOptionSearch(options);

  function chooseValue(chosenValue: Value): void {
    onClose();
    onChange(chosenValue);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      {searchField}
      <Column role="radiogroup" aria-label={title} gap="xs">
        {matchingOptions.map((option) => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => chooseValue(option.value)}
          />
        ))}
      </Column>
    </ModalSheet>
  );
}
