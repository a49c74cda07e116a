import { HOUR_MS, SECOND_MS } from "@inchstones/core";
import { Duration } from "luxon";
import { memo, useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import type { SessionTimer, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import {
  getElapsedMs,
  pauseTimer,
  resetTimer,
  startTimer,
  stopTimer,
} from "../../features/sessionDraft/timer";
import { useServerClock } from "../../hooks/useServerClock";
import { useAppNavigation } from "../../navigation/routes";
import { SPACE } from "../../theme";

const STATUS_LABELS: Record<SessionTimer["status"], string> = {
  idle: "Timer (optional)",
  running: "Running",
  paused: "Paused",
  stopped: "Stopped",
};

function useElapsedText(timer: SessionTimer): string {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (timer.status !== "running") return;
    const interval = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [timer.status]);

  const elapsedMs = getElapsedMs(timer, nowMs);
  return Duration.fromMillis(elapsedMs).toFormat(elapsedMs >= HOUR_MS ? "h:mm:ss" : "mm:ss");
}

function TimerReadout({ timer }: { timer: SessionTimer }): ReactNode {
  return (
    <AppText role="timer" variant="heading" style={styles.digits}>
      {useElapsedText(timer)}
    </AppText>
  );
}

/** Keeps a running timer in view after its card has scrolled away. */
function HeaderTimer({ timer }: { timer: SessionTimer }): ReactNode {
  return (
    <Row gap="xs" style={styles.headerTimer}>
      <Icon name="stopwatch-outline" tone="accent" size={18} />
      <AppText variant="label" tone="accent" style={styles.digits}>
        {useElapsedText(timer)}
      </AppText>
    </Row>
  );
}

interface TimerCardProps {
  timer: SessionTimer;
  updateDraft: UpdateDraft;
}

export const TimerCard = memo(function TimerCard({ timer, updateDraft }: TimerCardProps): ReactNode {
  const navigation = useAppNavigation();
  const getServerTime = useServerClock();
  const { status } = timer;

  useEffect(() => {
    if (timer.status !== "running") return;
    navigation.setOptions({ headerRight: () => <HeaderTimer timer={timer} /> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, timer]);

  function toggleTimer(): void {
    const nowMs = Date.now();
    const startedAt = getServerTime().toISOString();
    updateDraft((draft) =>
      status === "running" ? pauseTimer(draft, nowMs) : startTimer(draft, nowMs, startedAt),
    );
  }

  function finishTiming(): void {
    const nowMs = Date.now();
    updateDraft((draft) => stopTimer(draft, nowMs));
  }

  const toggleLabel = { idle: "Start", running: "Pause", paused: "Resume", stopped: "Resume" }[status];
  const secondaryAction =
    status === "stopped"
      ? { label: "Reset", onPress: (): void => updateDraft(resetTimer) }
      : { label: "Stop", onPress: finishTiming };

  return (
    <Panel style={styles.card}>
      <Row wrap gap="xs">
        <Column gap="none" style={styles.readout}>
          <TimerReadout timer={timer} />
          <AppText variant="small" tone="neutral">
            {STATUS_LABELS[status]}
          </AppText>
        </Column>
        <Row gap="xs">
          {status !== "idle" && (
            <ActionButton
              {...secondaryAction}
              accessibilityLabel={`${secondaryAction.label} timer`}
              variant="plain"
              style={styles.secondaryButton}
            />
          )}
          <ActionButton
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} timer`}
            icon={status === "running" ? "pause" : "play"}
            variant="tinted"
            onPress={toggleTimer}
          />
        </Row>
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  readout: { flexGrow: 1 },
  secondaryButton: { paddingHorizontal: SPACE.sm },
  digits: { fontVariant: ["tabular-nums"] },
  headerTimer: { paddingHorizontal: SPACE.md },
});
