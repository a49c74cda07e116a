import { findValueLabel, type EntrySummary, type MeasureType } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { formatEntryValue } from "../../format/numbers";
import { t } from "../../i18n";
import { describeObservation, findEntryMeasure, type Measure, type Measurement } from "./sessionLabels";
import { VOIDED_TEXT_STYLE, VoidedTag } from "./VoidedTag";

interface EntryValueProps {
  goal: Measure | undefined;
  entry: Measurement & Pick<EntrySummary, "voided"> & { note?: string; measureType?: MeasureType };
}

/** An entry's value in its goal's unit, with its rating words, what it rests on and its note. */
export function EntryValue({ goal, entry }: EntryValueProps): ReactNode {
  const textStyle = entry.voided && VOIDED_TEXT_STYLE;
  const measure = findEntryMeasure(goal, entry);
  const ratingLabel = measure && findValueLabel(measure, entry.value);
  const observationText = measure && describeObservation(entry, measure);

  return (
    <Column gap="xs">
      <Row wrap>
        {measure ? (
          <AppText variant="subheading" style={[styles.value, textStyle]}>
            {formatEntryValue(measure, entry.value)}
            {ratingLabel ? <AppText> · {ratingLabel}</AppText> : null}
          </AppText>
        ) : (
          <AppText tone="neutral" style={styles.value}>
            {t("common.updateApp")}
          </AppText>
        )}
        {entry.voided && <VoidedTag />}
      </Row>
      {observationText !== undefined && (
        <AppText variant="small" tone="neutral" style={textStyle}>
          {observationText}
        </AppText>
      )}
      {entry.note ? <AppText style={textStyle}>{entry.note}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
