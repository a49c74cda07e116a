import { useState, type ReactNode } from "react";
import { ChoiceChip, type ChipOption } from "../../components/Chips";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";

interface FilterPickerProps {
  title: string;
  /** The chip's label, and the first option's, while nothing is filtered out. */
  unfilteredLabel: string;
  /** The chip's label while an option is chosen. Option labels can be too long for a chip. */
  filteredLabel: string;
  options: ChipOption<string>[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

/** A chip that opens its options in a sheet. */
export function FilterPicker({
  title,
  unfilteredLabel,
  filteredLabel,
  options,
  value,
  onChange,
}: FilterPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function chooseValue(chosenValue: string | undefined): void {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <ChoiceChip
        role="button"
        icon="filter"
        label={value ? filteredLabel : unfilteredLabel}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={title} gap="xs">
            {[{ value: undefined, label: unfilteredLabel }, ...options].map((option) => (
              <OptionRow
                key={option.value ?? "all"}
                role="radio"
                label={option.label}
                isChecked={option.value === value}
                onPress={() => chooseValue(option.value)}
              />
            ))}
          </Column>
        </ModalSheet>
      )}
    </>
  );
}
