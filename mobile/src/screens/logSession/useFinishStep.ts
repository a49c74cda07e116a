import { useState } from "react";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { resumeTimer, stopTiming } from "../../features/sessionDraft/timer";
import { useServerClock } from "../../hooks/useServerClock";

export interface FinishStep {
  /** True from Finish until the author goes back to the goals. */
  isFinishing: boolean;
  /** Changes the step without touching the timer. */
  setIsFinishing(isFinishing: boolean): void;
  finishSession(): void;
  returnToGoals(): void;
}

/** Moves between the goals and the write-up. `updateEachDraft` applies its update to all of `drafts`. */
export function useFinishStep(drafts: SessionDraft[], updateEachDraft: UpdateDraft): FinishStep {
  const getServerTime = useServerClock();
  const [isFinishing, setIsFinishing] = useState(false);
  const [wasTimerRunning, setWasTimerRunning] = useState(false);

  return {
    isFinishing,
    setIsFinishing,

    finishSession() {
      const nowMs = getServerTime().getTime();
      setWasTimerRunning(drafts.some(({ timer }) => timer.status === "running"));
      updateEachDraft((draft) => stopTiming(draft, nowMs));
      setIsFinishing(true);
    },

    returnToGoals() {
      const nowMs = getServerTime().getTime();
      // After a rating, the author is correcting a session that is over.
      const isUnderWay = wasTimerRunning && drafts.every(({ rating }) => rating === null);
      if (isUnderWay) updateEachDraft((draft) => resumeTimer(draft, nowMs));
      setIsFinishing(false);
    },
  };
}
