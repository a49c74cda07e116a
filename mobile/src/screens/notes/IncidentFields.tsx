import {
  antecedentSchema,
  behaviourSchema,
  consequenceSchema,
  incidentPlaceSchema,
  type Incident,
} from "@inchstones/core";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { ChoiceChip } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { Row } from "../../components/Layout";
import { formatMinutes } from "../../format/numbers";
import { t } from "../../i18n";

const DURATIONS_MIN = [1, 5, 10, 20, 30, 60];
const EMPTY_INCIDENT: Incident = {
  antecedents: [],
  behaviours: [],
  consequences: [],
  durationMin: null,
  place: null,
};

interface ToggleChipsProps<Value> {
  field: keyof Incident;
  options: readonly Value[];
  selected: (Value | null)[];
  getLabel(value: Value): string;
  onToggle(value: Value): void;
}

function ToggleChips<Value extends string | number>({
  field,
  options,
  selected,
  getLabel,
  onToggle,
}: ToggleChipsProps<Value>): ReactNode {
  const label = t(`notes.incident.${field}`);
  return (
    <Field label={label}>
      <Row wrap>
        {options.map((value) => (
          <ChoiceChip
            key={value}
            role="checkbox"
            label={getLabel(value)}
            groupLabel={label}
            isSelected={selected.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface IncidentFieldsProps {
  value: Incident | null;
  onChange(value: Incident): void;
}

/** Every choice is optional, so a second tap clears a chip. */
export function IncidentFields({ value, onChange }: IncidentFieldsProps): ReactNode {
  const incident = value ?? EMPTY_INCIDENT;
  const { antecedents, behaviours, consequences, durationMin, place } = incident;
  return (
    <>
      <ToggleChips
        field="antecedents"
        options={antecedentSchema.options}
        selected={antecedents}
        getLabel={(key) => t(`notes.antecedent.${key}`)}
        onToggle={(key) => onChange({ ...incident, antecedents: xor(antecedents, [key]) })}
      />
      <ToggleChips
        field="behaviours"
        options={behaviourSchema.options}
        selected={behaviours}
        getLabel={(key) => t(`notes.behaviour.${key}`)}
        onToggle={(key) => onChange({ ...incident, behaviours: xor(behaviours, [key]) })}
      />
      <ToggleChips
        field="consequences"
        options={consequenceSchema.options}
        selected={consequences}
        getLabel={(key) => t(`notes.consequence.${key}`)}
        onToggle={(key) => onChange({ ...incident, consequences: xor(consequences, [key]) })}
      />
      <ToggleChips
        field="durationMin"
        options={DURATIONS_MIN}
        selected={[durationMin]}
        getLabel={formatMinutes}
        onToggle={(minutes) =>
          onChange({ ...incident, durationMin: minutes === durationMin ? null : minutes })
        }
      />
      <ToggleChips
        field="place"
        options={incidentPlaceSchema.options}
        selected={[place]}
        getLabel={(key) => t(`notes.place.${key}`)}
        onToggle={(key) => onChange({ ...incident, place: key === place ? null : key })}
      />
    </>
  );
}
