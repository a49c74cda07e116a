import { useState, type ReactNode } from "react";
import { ChoiceChip, type ChipOption } from "./Chips";
import { OptionSheet } from "./OptionSheet";

interface FilterPickerProps {
  title: string;
  /** The label of the option that clears the filter. */
  unfilteredLabel: string;
  options: ChipOption<string>[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

/** A chip that shows the selected option and opens the others in a sheet. */
export function FilterPicker({
  title,
  unfilteredLabel,
  options,
  value,
  onChange,
}: FilterPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ChoiceChip
        role="button"
        icon="filter"
        label={value ? (options.find((option) => option.value === value)?.label ?? title) : unfilteredLabel}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: unfilteredLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
