import { incidentWindowSchema, type IncidentSummary, type IncidentWindow } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { NOTE_STYLES } from "../../features/notes/noteStyles";
import { formatNumber } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

interface CountBarsProps<Key> {
  title: string;
  counts: { key: Key; count: number }[];
  total: number;
  getLabel(key: Key): string;
}

function CountBars<Key extends string>({ title, counts, total, getLabel }: CountBarsProps<Key>): ReactNode {
  if (counts.length === 0) return null;
  return (
    <Column gap="xs">
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {counts.map(({ key, count }) => (
        <Row key={key} accessible>
          <Column fill>
            <AppText variant="small">{getLabel(key)}</AppText>
          </Column>
          <Column style={styles.bar}>
            <ProgressBar percent={(100 * count) / total} tone={NOTE_STYLES.incident.tone} />
          </Column>
          <AppText variant="smallLabel" style={styles.count}>
            {formatNumber(count)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

function SummaryCounts({ total, byTimeOfDay, byPlace, byAntecedent }: IncidentSummary): ReactNode {
  return (
    <>
      <AppText variant="subheading">{t("notes.summary.total", { count: total })}</AppText>
      <CountBars
        title={t("notes.summary.timeOfDay")}
        counts={byTimeOfDay}
        total={total}
        getLabel={(key) => t(`notes.timeOfDay.${key}`)}
      />
      <CountBars
        title={t("notes.incident.place")}
        counts={byPlace}
        total={total}
        getLabel={(key) => t(`notes.place.${key}`)}
      />
      <CountBars
        title={t("notes.incident.antecedents")}
        counts={byAntecedent}
        total={total}
        getLabel={(key) => t(`notes.antecedent.${key}`)}
      />
      <AppText variant="small" tone="neutral">
        {t("notes.summary.caveat")}
      </AppText>
    </>
  );
}

export function IncidentSummaryCard(): ReactNode {
  const { id } = useCurrentChild();
  const [window, setWindow] = useState<IncidentWindow>("4w");
  const query = useEndpointQuery(id, "getIncidentSummary", { params: { id }, query: { window } });
  return (
    <Panel>
      <SegmentedPicker
        label={t("progress.window.label")}
        options={incidentWindowSchema.options.map((value) => ({
          value,
          label: t(`notes.summary.window.${value}`),
        }))}
        value={window}
        onChange={setWindow}
      />
      <QueryContent query={query}>{(summary) => <SummaryCounts {...summary} />}</QueryContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { width: "35%" },
  count: { minWidth: SPACE.xl, textAlign: "right" },
});
