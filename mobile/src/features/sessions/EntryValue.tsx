import { findValueLabel, type EntrySummary, type MeasureType } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { formatGoalValue } from "../../format/numbers";
import { t } from "../../i18n";
import { describeTrials, findEntryMeasure, type Measure } from "./sessionLabels";
import { VOIDED_TEXT_STYLE, VoidedTag } from "./VoidedTag";

interface EntryValueProps {
  goal: Measure | undefined;
  entry: Pick<EntrySummary, "value" | "trials" | "voided"> & { note?: string; measureType?: MeasureType };
}

/** An entry's value in its goal's unit, with its rating words, trials and note. */
export function EntryValue({ goal, entry }: EntryValueProps): ReactNode {
  const textStyle = entry.voided && VOIDED_TEXT_STYLE;
  const measure = findEntryMeasure(goal, entry);
  const ratingLabel = measure && findValueLabel(measure, entry.value);

  return (
    <Column gap="xs">
      <Row wrap>
        {measure ? (
          <AppText variant="subheading" style={[styles.value, textStyle]}>
            {formatGoalValue(measure, entry.value)}
            {ratingLabel ? <AppText> · {ratingLabel}</AppText> : null}
          </AppText>
        ) : (
          <AppText tone="neutral" style={styles.value}>
            {t("common.updateApp")}
          </AppText>
        )}
        {entry.voided && <VoidedTag />}
      </Row>
      {measure && entry.trials && (
        <AppText variant="small" tone="neutral" style={textStyle}>
          {describeTrials(entry.trials)}
        </AppText>
      )}
      {entry.note ? <AppText style={textStyle}>{entry.note}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
