import type { ReactNode } from "react";
import { hasValue, setValue } from "../../../features/sessionDraft/entries";
import {
  canUndoEpisode,
  getEpisodeMs,
  isStopwatchRunning,
  startEpisode,
  stopEpisode,
  undoEpisode,
} from "../../../features/sessionDraft/stopwatch";
import { useServerClock } from "../../../hooks/useServerClock";
import { t } from "../../../i18n";
import type { MeasureControlProps } from "../measureControls";
import { useElapsedText } from "../useElapsedText";
import { CounterButton, CounterRow, UndoButton, ZeroButton } from "./CounterControls";

export function Stopwatch({ goal, entry, updateEntry }: MeasureControlProps): ReactNode {
  const getServerTime = useServerClock();
  const isRunning = isStopwatchRunning(entry);
  const elapsedText = useElapsedText(isRunning, (nowMs) => getEpisodeMs(entry, nowMs));

  return (
    <CounterRow>
      <CounterButton
        subject={goal.title}
        figure={elapsedText}
        caption={t(isRunning ? "logSession.stopwatch.stop" : "logSession.stopwatch.start")}
        tone="accent"
        isFilled={isRunning}
        onPress={() =>
          updateEntry((current) =>
            isRunning
              ? stopEpisode(current, getServerTime().getTime())
              : startEpisode(current, getServerTime().getTime(), goal.episodeSummary),
          )
        }
      />
      {/* No episodes have no average, and a zero would read as an instant response. */}
      {goal.episodeSummary !== "average" && (
        <ZeroButton
          goalTitle={goal.title}
          disabled={isRunning || hasValue(entry)}
          onPress={() => updateEntry((current) => setValue(current, 0))}
        />
      )}
      <UndoButton
        goalTitle={goal.title}
        disabled={!canUndoEpisode(entry)}
        onPress={() => updateEntry(undoEpisode)}
      />
    </CounterRow>
  );
}
