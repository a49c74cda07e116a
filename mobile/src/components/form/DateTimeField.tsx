import { DateTime } from "luxon";
import { useState, type ReactNode } from "react";
import { useDevice } from "../../device/DeviceContext";
import { formatDate, formatTime } from "../../format/dates";
import type { FieldProps } from "./Field";
import { PickerTile } from "./PickerTile";

interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  onChange(value: string): void;
  onClear?(): void;
}

const MODES = {
  date: {
    icon: "calendar-outline",
    formatValue: formatDate,
    getCurrentValue: (): string => DateTime.now().toISODate(),
  },
  time: {
    icon: "time-outline",
    formatValue: formatTime,
    getCurrentValue: (): string => DateTime.now().toISOTime().slice(0, 5),
  },
} as const;

export function DateTimeField({ mode, value, onChange, ...tileProps }: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, getCurrentValue } = MODES[mode];

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerTile
        {...tileProps}
        icon={icon}
        valueText={value ? formatValue(value) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={tileProps.label}
          initialValue={value || getCurrentValue()}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
