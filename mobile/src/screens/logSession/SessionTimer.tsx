import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Layout";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import {
  getElapsedMs,
  pauseTimer,
  resetTimer,
  startTimer,
  stopTimer,
} from "../../features/sessionDraft/timer";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { RADII, SPACE, usePalette } from "../../theme";
import { useElapsedText } from "./useElapsedText";

const TOGGLE_ACTIONS = { idle: "start", running: "pause", paused: "resume", stopped: "resume" } as const;

interface TimerProps extends Pick<SessionDraft, "timer"> {
  updateDraft: UpdateDraft;
}

/** The timer as a header control, where it stays in view and takes no room from the goals. */
export const SessionTimer = memo(function SessionTimer({ timer, updateDraft }: TimerProps): ReactNode {
  const getServerTime = useServerClock();
  const isRunning = timer.status === "running";
  const tone = isRunning ? "accent" : "neutral";
  const backgroundColor = usePalette().tones[tone].tint;
  const elapsedText = useElapsedText(isRunning, (nowMs) => getElapsedMs(timer, nowMs));

  function toggleTimer(): void {
    const nowMs = getServerTime().getTime();
    updateDraft((draft) => (isRunning ? pauseTimer(draft, nowMs) : startTimer(draft, nowMs)));
  }

  return (
    <Row gap="none" style={[styles.pill, { backgroundColor }]}>
      <AppText role="timer" variant="label" tone={tone} style={styles.digits}>
        {elapsedText}
      </AppText>
      <IconButton
        label={t(`logSession.timer.${TOGGLE_ACTIONS[timer.status]}`)}
        icon={isRunning ? "pause" : "play"}
        onPress={toggleTimer}
      />
    </Row>
  );
});

/** Stops the timer or, once it has stopped, resets it. Renders nothing if it was never started. */
export function StopTimerButton({ timer: { status }, updateDraft }: TimerProps): ReactNode {
  const getServerTime = useServerClock();

  function stopOrReset(): void {
    const nowMs = getServerTime().getTime();
    updateDraft((draft) => (status === "stopped" ? resetTimer(draft) : stopTimer(draft, nowMs)));
  }

  if (status === "idle") return null;
  return (
    <ActionButton
      label={t(status === "stopped" ? "logSession.timer.reset" : "logSession.timer.stop")}
      icon={status === "stopped" ? "refresh" : "stop"}
      variant="inline"
      onPress={stopOrReset}
      style={styles.stopButton}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.pill, paddingLeft: SPACE.md },
  digits: { fontVariant: ["tabular-nums"] },
  stopButton: { marginVertical: -SPACE.sm },
});
