import { isStepStuck, stepResultSchema, type Goal, type StepResult } from "@inchstones/core";
import { DateTime } from "luxon";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { formatDate } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { SPACE, usePalette } from "../../theme";
import { useRecentEntries, type DatedEntry } from "./useRecentEntries";

const MAX_COLUMN_COUNT = 7;

const MARKS = {
  independent: { icon: "checkmark", tone: "success" },
  prompted: { icon: "hand-left-outline", tone: "blue" },
  missed: { icon: "close", tone: "neutral" },
} as const;

function StepCell({ result }: { result: StepResult }): ReactNode {
  const { tones, hairline } = usePalette();
  if (!result) return <View style={[styles.cell, styles.emptyCell, { borderColor: hairline }]} />;
  const { icon, tone } = MARKS[result];
  return (
    <View style={[styles.cell, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={16} />
    </View>
  );
}

interface StepRowProps {
  step: string;
  index: number;
  entries: DatedEntry[];
  isStuck: boolean;
}

function StepRow({ step, index, entries, isStuck }: StepRowProps): ReactNode {
  const { timeZone } = useCurrentChild();
  const results = entries.map(({ stepResults }) => stepResults?.[index] ?? null);
  const title = t("goals.steps.numbered", { number: index + 1, step });
  const stuckText = isStuck ? t("goals.steps.stuck") : "";
  const spokenResults = entries.map(({ startedAt }, column) =>
    t("common.labeledValue", {
      label: formatDate(startedAt, timeZone),
      value: t(`goals.steps.${results[column] ?? "notObserved"}`),
    }),
  );

  return (
    <Column
      accessible
      role="group"
      aria-label={[title, stuckText, ...spokenResults].filter(Boolean).join(". ")}
      gap="xs"
    >
      <Row wrap gap="xs" style={styles.heading}>
        <AppText variant="smallLabel" style={styles.title}>
          {title}
        </AppText>
        {stuckText !== "" && (
          <AppText variant="smallLabel" tone="warning">
            {stuckText}
          </AppText>
        )}
      </Row>
      <Row gap="xs">
        {results.map((result, column) => (
          <StepCell key={column} result={result} />
        ))}
      </Row>
    </Column>
  );
}

/** Each step's results in the latest sessions. */
export function StepGrid({ goal }: { goal: Goal }): ReactNode {
  const { timeZone } = useCurrentChild();
  const columnCount = Math.floor(MAX_COLUMN_COUNT / Math.max(1, useWindowDimensions().fontScale));
  const recentEntries = useRecentEntries(goal).filter(({ stepResults }) => stepResults);
  const entries = recentEntries.slice(-columnCount);
  const dates = entries.map(({ startedAt }) => DateTime.fromISO(startedAt, { zone: timeZone }));

  return (
    <Section
      title={t("goals.steps.gridTitle")}
      description={entries.length > 0 ? t("goals.steps.gridHint") : undefined}
    >
      <Panel>
        {entries.length > 0 && (
          <Row aria-hidden gap="xs">
            {dates.map((date, column) => (
              <View key={column} style={styles.cell}>
                <AppText variant="small" tone="neutral">
                  {date.toLocaleString({ month: "short" })}
                </AppText>
                <AppText variant="smallLabel">{date.day}</AppText>
              </View>
            ))}
          </Row>
        )}
        {goal.steps.map((step, index) => (
          <StepRow
            key={index}
            step={step}
            index={index}
            entries={entries}
            isStuck={isStepStuck(recentEntries.map(({ stepResults }) => stepResults?.[index] ?? null))}
          />
        ))}
        {entries.length > 0 && (
          <Row aria-hidden wrap gap="xs">
            {stepResultSchema.unwrap().options.map((result) => (
              <StatusTag key={result} label={t(`goals.steps.${result}`)} {...MARKS[result]} />
            ))}
          </Row>
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
  title: { flexShrink: 1 },
  cell: {
    flex: 1,
    maxWidth: 56,
    minHeight: 28,
    borderRadius: SPACE.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  emptyCell: { borderWidth: 1 },
});
