import { getTrailingPeriod, isAreaInScope } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "../../components/Chips";
import { AreaScopeField } from "../../components/form/AreaScopeField";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FieldMessage } from "../../components/form/Field";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Column, Row } from "../../components/Layout";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import type { PackOptions, ParsedPackOptions } from "./packOptions";
import { ParentNotesField } from "./ParentNotesField";

const PERIOD_PRESETS = [
  { labelKey: "review.options.monthCount", unit: "months", count: 3 },
  { labelKey: "review.options.monthCount", unit: "months", count: 6 },
  { labelKey: "review.options.yearCount", unit: "years", count: 1 },
] as const;

const PACK_NOTE_KINDS = ["change", "win"] as const;

interface PackOptionFieldsProps {
  options: PackOptions;
  errors: ParsedPackOptions["errors"];
  onChange(changes: Partial<PackOptions>): void;
}

export function PackOptionFields({ options, errors, onChange }: PackOptionFieldsProps): ReactNode {
  const { timeZone, membership } = useCurrentChild();
  const areas = useCareAreas().filter(({ key }) => isAreaInScope(membership, key));
  const presetPeriods = PERIOD_PRESETS.map(({ unit, count }) =>
    getTrailingPeriod({ [unit]: count }, timeZone, new Date()),
  );

  return (
    <>
      <ChipGroup
        label={t("progress.window.label")}
        options={PERIOD_PRESETS.map(({ labelKey, count }, index) => ({
          label: t(labelKey, { count }),
          value: index,
        }))}
        value={presetPeriods.findIndex(({ from, to }) => from === options.from && to === options.to)}
        onChange={(index) => onChange(presetPeriods[index]!)}
      />
      <Column gap="xs">
        <Row wrap gap="md">
          <View style={styles.date}>
            <DateTimeField
              mode="date"
              label={t("review.options.from")}
              value={options.from}
              onChange={(from) => onChange({ from })}
            />
          </View>
          <View style={styles.date}>
            <DateTimeField
              mode="date"
              label={t("review.options.to")}
              value={options.to}
              onChange={(to) => onChange({ to })}
            />
          </View>
        </Row>
        <FieldMessage error={errors.dates} />
      </Column>
      <AreaScopeField
        label={t("review.options.areas")}
        scopedHint={t("review.options.areasHint")}
        areas={areas}
        value={options.areaChoice}
        onChange={(areaChoice) => onChange({ areaChoice })}
        error={errors.areaChoice}
      />
      {!errors.dates &&
        PACK_NOTE_KINDS.map((kind) => (
          <ParentNotesField
            key={kind}
            kind={kind}
            period={options}
            value={options.parentNoteIds ?? []}
            onChange={(parentNoteIds) => onChange({ parentNoteIds })}
          />
        ))}
      <LabeledInput
        label={t("review.options.statement")}
        hint={t("review.options.statementHint")}
        placeholder={t("review.options.statementPlaceholder")}
        multiline
        value={options.statement}
        onChangeText={(statement) => onChange({ statement })}
        error={errors.statement}
      />
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 150 } });
