import { parseTypedNumber, SECONDS_PER_UNIT } from "@inchstones/core";
import { round } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { t } from "../../i18n";
import { Column, Row } from "../Layout";
import { Field, type FieldProps } from "./Field";
import { InputBox } from "./LabeledInput";

const UNITS = ["hours", "minutes", "seconds"] as const;

type DurationParts = Record<(typeof UNITS)[number], string>;

/** Seconds; the empty string if nothing is typed; or the text that is no number, for a number field to report. */
type DurationValue = number | string;

function splitDuration(value: DurationValue): DurationParts {
  if (typeof value === "string") return { hours: "", minutes: "", seconds: value };
  return {
    hours: String(Math.floor(value / 3600) || ""),
    minutes: String(Math.floor(value / 60) % 60 || ""),
    seconds: value === 0 ? "0" : String(round(value % 60, 2) || ""),
  };
}

function joinDuration(parts: DurationParts): DurationValue {
  const typedUnits = UNITS.filter((unit) => parts[unit].trim() !== "");
  let seconds = 0;
  for (const unit of typedUnits) {
    const result = parseTypedNumber(parts[unit]);
    if (result.status !== "ok" || result.value < 0) return parts[unit];
    seconds += result.value * SECONDS_PER_UNIT[unit];
  }
  return typedUnits.length > 0 ? round(seconds, 2) : "";
}

interface DurationFieldProps extends FieldProps {
  value: DurationValue;
  onChange(value: DurationValue): void;
}

/** A length of time, typed as hours, minutes and seconds. */
export function DurationField({ value, onChange, ...fieldProps }: DurationFieldProps): ReactNode {
  const [typedParts, setTypedParts] = useState(() => splitDuration(value));
  // The typed text, such as 90 minutes, stays until `value` is set from outside.
  const parts = joinDuration(typedParts) === value ? typedParts : splitDuration(value);

  function changeParts(changedParts: DurationParts): void {
    setTypedParts(changedParts);
    onChange(joinDuration(changedParts));
  }

  return (
    <Field {...fieldProps}>
      <Row>
        {UNITS.map((unit) => (
          <Column key={unit} fill>
            <InputBox
              {...fieldProps}
              label={t(`measures.durationPart.${unit}`, { label: fieldProps.label })}
              unit={t(`measures.unit.${unit}`)}
              inputMode="decimal"
              value={parts[unit]}
              onChangeText={(text) => changeParts({ ...parts, [unit]: text })}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}
