import { getTrailingPeriod, isAreaInScope } from "@inchstones/core";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "../../components/Chips";
import { AreaScopeField } from "../../components/form/AreaScopeField";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FieldMessage } from "../../components/form/Field";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Column, Row } from "../../components/Layout";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import type { PackOptions, ParsedPackOptions } from "./packOptions";

const PERIOD_PRESETS = [
  { label: "3 months", duration: { months: 3 } },
  { label: "6 months", duration: { months: 6 } },
  { label: "1 year", duration: { years: 1 } },
];
const PRESET_OPTIONS = PERIOD_PRESETS.map(({ label }, index) => ({ label, value: index }));

interface PackOptionFieldsProps {
  options: PackOptions;
  errors: ParsedPackOptions["errors"];
  onChange(changes: Partial<PackOptions>): void;
}

export function PackOptionFields({ options, errors, onChange }: PackOptionFieldsProps): ReactNode {
  const { timeZone, membership } = useCurrentChild();
  const areas = useCareAreas().filter(({ key }) => isAreaInScope(membership, key));
  const presetPeriods = useMemo(
    () => PERIOD_PRESETS.map(({ duration }) => getTrailingPeriod(duration, timeZone, new Date())),
    [timeZone],
  );

  return (
    <>
      <ChipGroup
        label="Period"
        options={PRESET_OPTIONS}
        value={presetPeriods.findIndex(({ from, to }) => from === options.from && to === options.to)}
        onChange={(index) => onChange(presetPeriods[index]!)}
      />
      <Column gap="xs">
        <Row wrap gap="md">
          <View style={styles.date}>
            <DateTimeField
              mode="date"
              label="From"
              value={options.from}
              onChange={(from) => onChange({ from })}
            />
          </View>
          <View style={styles.date}>
            <DateTimeField mode="date" label="To" value={options.to} onChange={(to) => onChange({ to })} />
          </View>
        </Row>
        <FieldMessage error={errors.dates} />
      </Column>
      <AreaScopeField
        label="Areas to include"
        scopedHint="Next steps from sessions that also covered another area are left out."
        areas={areas}
        value={options.areaChoice}
        onChange={(areaChoice) => onChange({ areaChoice })}
        error={errors.areaChoice}
      />
      <LabeledInput
        label="In the family's words (optional)"
        hint="This comes first in the pack. It isn't saved, so print or share before you leave."
        placeholder="What is going well, and what would help?"
        multiline
        value={options.statement}
        onChangeText={(statement) => onChange({ statement })}
        error={errors.statement}
      />
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 150 } });
