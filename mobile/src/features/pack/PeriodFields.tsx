import { getTrailingPeriod, type DateSpan } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "../../components/Chips";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FieldMessage } from "../../components/form/Field";
import { Column, Row } from "../../components/Layout";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";

const PERIOD_PRESETS = [
  { labelKey: "review.options.monthCount", unit: "months", count: 3 },
  { labelKey: "review.options.monthCount", unit: "months", count: 6 },
  { labelKey: "review.options.yearCount", unit: "years", count: 1 },
] as const;

interface PeriodFieldsProps {
  period: DateSpan;
  error: string | undefined;
  onChange(changes: Partial<DateSpan>): void;
}

export function PeriodFields({ period, error, onChange }: PeriodFieldsProps): ReactNode {
  const { timeZone } = useCurrentChild();
  const getServerTime = useServerClock();
  const presetPeriods = PERIOD_PRESETS.map(({ unit, count }) =>
    getTrailingPeriod({ [unit]: count }, timeZone, getServerTime()),
  );

  return (
    <>
      <ChipGroup
        label={t("progress.window.label")}
        options={PERIOD_PRESETS.map(({ labelKey, count }, index) => ({
          label: t(labelKey, { count }),
          value: index,
        }))}
        value={presetPeriods.findIndex(({ from, to }) => from === period.from && to === period.to)}
        onChange={(index) => onChange(presetPeriods[index]!)}
      />
      <Column gap="xs">
        <Row wrap gap="md">
          <View style={styles.date}>
            <DateTimeField
              mode="date"
              label={t("review.options.from")}
              value={period.from}
              onChange={(from) => onChange({ from })}
            />
          </View>
          <View style={styles.date}>
            <DateTimeField
              mode="date"
              label={t("review.options.to")}
              value={period.to}
              onChange={(to) => onChange({ to })}
            />
          </View>
        </Row>
        <FieldMessage error={error} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 150 } });
