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
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { SPACE } from "../../theme";

const TOGGLE_ACTIONS = { idle: "start", running: "pause", paused: "resume", stopped: "resume" } as const;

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

  const toggleAction = TOGGLE_ACTIONS[status];
  const secondaryAction = status === "stopped" ? "reset" : "stop";

  return (
    <Panel style={styles.card}>
      <Row wrap gap="xs">
        <Column gap="none" style={styles.readout}>
          <TimerReadout timer={timer} />
          <AppText variant="small" tone="neutral">
            {t(`logSession.timer.status.${status}`)}
          </AppText>
        </Column>
        <Row gap="xs">
          {status !== "idle" && (
            <ActionButton
              label={t(`logSession.timer.${secondaryAction}.short`)}
              accessibilityLabel={t(`logSession.timer.${secondaryAction}.full`)}
              onPress={status === "stopped" ? () => updateDraft(resetTimer) : finishTiming}
              variant="plain"
              style={styles.secondaryButton}
            />
          )}
          <ActionButton
            label={t(`logSession.timer.${toggleAction}.short`)}
            accessibilityLabel={t(`logSession.timer.${toggleAction}.full`)}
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
