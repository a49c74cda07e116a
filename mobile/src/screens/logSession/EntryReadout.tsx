import {
  calculateTrialPercent,
  findValueLabel,
  getEntryTrials,
  listCheckInsSince,
  mergeQueuedWork,
  talliesOccurrences,
  type Goal,
} from "@inchstones/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { useDevice } from "../../device/DeviceContext";
import { describeRecentOutcomes } from "../../features/practices/practiceText";
import { useOpenSpanText } from "../../features/progress/useOpenSpanText";
import type { DraftEntry } from "../../features/sessionDraft/draftSchema";
import { findMeasurement } from "../../features/sessionDraft/entries";
import { isStopwatchRunning } from "../../features/sessionDraft/stopwatch";
import { formatTally } from "../../features/sessions/sessionLabels";
import { formatDay } from "../../format/dates";
import { formatEntryValue, formatGoalValue } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { usePracticeCalendar, usePractices } from "../../hooks/usePractices";
import { useQueuedWork } from "../../hooks/useQueuedWork";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import type { MeasureControlProps } from "./measureControls";

/** The running total of `entry`, or null while it has none. */
function describeTotal(goal: Goal, entry: DraftEntry): { total: string; caption?: string } | null {
  const measurement = findMeasurement(entry, goal);
  if (!measurement) return isStopwatchRunning(entry) ? { total: t("logSession.timer.timing") } : null;
  const trials = getEntryTrials(measurement);
  if (trials) {
    const percent = formatEntryValue({ measureType: "percent", unit: "" }, calculateTrialPercent(trials));
    return {
      total: formatTally(trials, goal),
      caption: talliesOccurrences(goal) ? percent : t("logSession.trials.share", { percent }),
    };
  }
  const episodeCount = entry.episodeSeconds?.length;
  return {
    total: formatEntryValue(goal, measurement.value),
    caption: episodeCount
      ? t(`goals.episodes.${goal.episodeSummary}.count`, { count: episodeCount })
      : findValueLabel(goal, measurement.value),
  };
}

function getScoringHint({ measureType, countsDistinct, episodeSummary }: Goal): string {
  if (countsDistinct) return t("goals.distinct.scoringHint");
  return t(
    episodeSummary === "total" ? `logSession.hint.${measureType}` : `goals.episodes.${episodeSummary}.name`,
  );
}

/** The goal's latest value, including the sessions that are still in the queue. Null if it has none. */
function useLastValueText(goal: Goal): string | null {
  const { timeZone } = useCurrentChild();
  const work = useQueuedWork();
  const openSpanText = useOpenSpanText(goal);
  if (openSpanText) return openSpanText;
  const point = mergeQueuedWork(goal, goal.latestEntry ? [goal.latestEntry] : [], work).at(-1);
  if (point) {
    const value = formatGoalValue(goal, point.value);
    return t("logSession.entry.last", { value, day: formatDay(point.startedAt, timeZone) });
  }
  // If a queued change removes `latestEntry`, the entry before it is unknown until the next sync.
  return goal.latestEntry ? t("logSession.entry.lastUnknown") : null;
}

/** How the goal's home practice went in the past week, or undefined if it has none. */
function usePracticeOutcomes(goal: Goal): string | undefined {
  const calendar = usePracticeCalendar(useCurrentChild());
  const practices = usePractices(goal.childId).filter(
    ({ goalId, endedAt }) => goalId === goal.id && !endedAt,
  );
  const checkIns = practices.flatMap((practice) =>
    listCheckInsSince(practice.checkIns, calendar.recentStart),
  );
  return practices[0] && checkIns.length > 0
    ? describeRecentOutcomes({ ...practices[0], checkIns }, calendar)
    : undefined;
}

/** Skips the first `message`, or a form would announce each of its totals as it opens. */
function useChangeAnnouncement(message: string): void {
  const { announceMessage } = useDevice();
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) announceMessage(message);
    previousMessage.current = message;
  }, [announceMessage, message]);
}

/**
 * Until the goal is scored, this shows its last value. A compact row shows home practice instead, so that four
 * rows fit on screen. The total then keeps the height, so that the buttons below it never move.
 */
export function EntryReadout({
  goal,
  entry,
  isExpanded,
}: Omit<MeasureControlProps, "updateEntry">): ReactNode {
  const readout = describeTotal(goal, entry);
  const total = readout?.total ?? t(`logSession.blank.${goal.measureType}`);
  useChangeAnnouncement([total, readout?.caption].filter(Boolean).join(", "));
  const practiceOutcomes = usePracticeOutcomes(goal);
  const lastValueText = useLastValueText(goal);
  const [minHeight, setMinHeight] = useState(0);

  if (readout) {
    return (
      <Row style={{ minHeight }}>
        <AppText variant="smallLabel" numberOfLines={1} style={styles.shrinkable}>
          {total}
        </AppText>
        <AppText variant="small" tone="neutral" numberOfLines={1} style={styles.caption}>
          {readout.caption}
        </AppText>
      </Row>
    );
  }
  if (practiceOutcomes && !isExpanded) {
    return (
      <Row>
        <Icon name="home-outline" tone="teal" size={14} />
        <AppText variant="smallLabel" tone="neutral" numberOfLines={1} style={styles.shrinkable}>
          {practiceOutcomes}
        </AppText>
      </Row>
    );
  }
  return (
    <Row
      wrap
      gap="none"
      style={styles.wrapped}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      {(isExpanded || !lastValueText) && (
        <AppText variant="smallLabel" tone="neutral" numberOfLines={1} style={styles.shrinkable}>
          {total}
        </AppText>
      )}
      <AppText
        variant="small"
        tone="neutral"
        numberOfLines={lastValueText ? undefined : 1}
        style={styles.shrinkable}
      >
        {lastValueText ?? getScoringHint(goal)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  caption: { flex: 1 },
  wrapped: { columnGap: SPACE.sm },
});
