import {
  calculatePercentOfTarget,
  type Goal,
  type LocationAverage,
  type TrackedGoal,
} from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { describeLocationAverage, formatAverage } from "../../format/progress";
import { t } from "../../i18n";
import { getAreaStyle } from "../../theme";

const MIN_COLUMN_WIDTH = 56;

function LocationColumn({ goal, average }: { goal: Goal; average: LocationAverage }): ReactNode {
  const { locationType, averageValue, entryCount } = average;
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Column
      accessible
      role="group"
      aria-label={describeLocationAverage(goal, average)}
      gap="xs"
      style={[styles.column, { flexBasis }]}
    >
      <AppText variant="small">{t(`labels.location.${locationType}`)}</AppText>
      <AppText variant="label">{averageValue === null ? "–" : formatAverage(goal, averageValue)}</AppText>
      <ProgressBar
        percent={averageValue === null ? 0 : calculatePercentOfTarget(goal, averageValue)}
        tone={averageValue === null ? "neutral" : getAreaStyle(goal.areaKey).tone}
      />
      <AppText variant="small" tone="neutral">
        {t("progress.entryCount", { count: entryCount })}
      </AppText>
    </Column>
  );
}

/** Shown once there are two places to compare. */
export function LocationAverages({ goal, progress }: TrackedGoal): ReactNode {
  const averages = progress.locationAverages.filter(({ entryCount }) => entryCount > 0);
  if (averages.length < 2) return null;
  return (
    <Section title={t("progress.places.title")} description={t("progress.places.description")}>
      <Panel>
        <Row wrap style={styles.columns}>
          {averages.map((average) => (
            <LocationColumn key={average.locationType} goal={goal} average={average} />
          ))}
        </Row>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: "flex-start" }, column: { flexGrow: 1 } });
