import { MINUTE_MS } from "@inchstones/core";
import type { SessionDraft, SessionTimer } from "./draftSchema";
import { autoStopEpisode } from "./stopwatch";

// The timer stores timestamps and counts no ticks, so it keeps time while the app is suspended or killed.
// `nowMs` is the server-corrected time, so that setting the device's clock does not change the duration.

export const IDLE_TIMER: SessionTimer = { status: "idle", accumulatedMs: 0 };

export function getElapsedMs(timer: SessionTimer, nowMs: number): number {
  if (timer.status !== "running") return timer.accumulatedMs;
  return timer.accumulatedMs + Math.max(0, nowMs - timer.resumedAtMs);
}

function getElapsedMinutes(timer: SessionTimer, nowMs: number): number {
  return Math.max(1, Math.round(getElapsedMs(timer, nowMs) / MINUTE_MS));
}

/** Starts or resumes the timer. `nowMs` becomes the session's start unless one was already chosen. */
export function startTimer(draft: SessionDraft, nowMs: number): SessionDraft {
  return {
    ...draft,
    startedAt:
      draft.isStartChosen || draft.timer.status !== "idle" ? draft.startedAt : new Date(nowMs).toISOString(),
    timer: { status: "running", accumulatedMs: getElapsedMs(draft.timer, nowMs), resumedAtMs: nowMs },
  };
}

/** Fills in the duration only from a running timer, so a duration typed during a pause is kept. */
function haltTimer(draft: SessionDraft, nowMs: number, status: "paused" | "stopped"): SessionDraft {
  const timer = { status, accumulatedMs: getElapsedMs(draft.timer, nowMs) };
  if (draft.timer.status !== "running") return { ...draft, timer };
  return {
    ...draft,
    timer,
    durationMin: String(getElapsedMinutes(timer, nowMs)),
    untimedDurationMin: draft.untimedDurationMin ?? draft.durationMin,
  };
}

export function pauseTimer(draft: SessionDraft, nowMs: number): SessionDraft {
  return haltTimer(draft, nowMs, "paused");
}

export function stopTimer(draft: SessionDraft, nowMs: number): SessionDraft {
  return haltTimer(draft, nowMs, "stopped");
}

/** Restarts a stopped timer, unless a duration has been typed since. */
export function resumeTimer(draft: SessionDraft, nowMs: number): SessionDraft {
  return draft.untimedDurationMin === null ? draft : startTimer(draft, nowMs);
}

/** Stops the timer and every stopwatch, so that the write-up is not counted as part of the session. */
export function stopTiming(draft: SessionDraft, nowMs: number): SessionDraft {
  const stopped = { ...draft, entries: draft.entries.map((entry) => autoStopEpisode(entry, nowMs)) };
  return draft.timer.status === "running" ? stopTimer(stopped, nowMs) : stopped;
}

/** Sets a typed duration. A running timer is stopped, because it would overwrite `durationMin`. */
export function setDuration(draft: SessionDraft, durationMin: string, nowMs: number): SessionDraft {
  const { timer } = draft.timer.status === "running" ? stopTimer(draft, nowMs) : draft;
  return { ...draft, timer, durationMin, untimedDurationMin: null };
}

/** Also restores the duration that the timer replaced. */
export function resetTimer(draft: SessionDraft): SessionDraft {
  const durationMin = draft.untimedDurationMin ?? draft.durationMin;
  return { ...draft, timer: IDLE_TIMER, durationMin, untimedDurationMin: null };
}

/** The duration if it comes from the timer, or null if it was typed or is a default. */
export function getTimedMinutes({ timer, untimedDurationMin }: SessionDraft, nowMs: number): number | null {
  return timer.status === "running" || untimedDurationMin !== null ? getElapsedMinutes(timer, nowMs) : null;
}
