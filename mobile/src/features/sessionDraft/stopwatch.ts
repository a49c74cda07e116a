import { SECOND_MS } from "@inchstones/core";
import type { DraftEntry } from "./draftSchema";

// A duration entry's `value` is its total in seconds. Every `nowMs` is the server-corrected time, so an episode
// keeps its length through a restart and a change of the device's clock.

export function isStopwatchRunning(entry: DraftEntry): boolean {
  return entry.episodeStartMs !== undefined;
}

export function getEpisodeMs({ episodeStartMs }: DraftEntry, nowMs: number): number {
  return Math.max(0, nowMs - (episodeStartMs ?? nowMs));
}

function getTotalSeconds({ value }: DraftEntry): number {
  return typeof value === "number" ? value : 0;
}

export function startEpisode(entry: DraftEntry, nowMs: number): DraftEntry {
  return { ...entry, episodeStartMs: entry.episodeStartMs ?? nowMs };
}

/** Adds the running episode to the total. It counts at least a second, because zero means that it never happened. */
export function stopEpisode(entry: DraftEntry, nowMs: number): DraftEntry {
  if (!isStopwatchRunning(entry)) return entry;
  const seconds = Math.max(1, Math.round(getEpisodeMs(entry, nowMs) / SECOND_MS));
  return {
    ...entry,
    value: getTotalSeconds(entry) + seconds,
    episodeSeconds: [...(entry.episodeSeconds ?? []), seconds],
    episodeStartMs: undefined,
  };
}

export function canUndoEpisode(entry: DraftEntry): boolean {
  return isStopwatchRunning(entry) || Boolean(entry.episodeSeconds?.length);
}

/** Cancels the running episode, or else takes the last one off the total. Undoing the only one leaves a blank. */
export function undoEpisode(entry: DraftEntry): DraftEntry {
  const lastSeconds = entry.episodeSeconds?.at(-1);
  if (isStopwatchRunning(entry) || lastSeconds === undefined) return { ...entry, episodeStartMs: undefined };
  return {
    ...entry,
    value: getTotalSeconds(entry) - lastSeconds || "",
    episodeSeconds: entry.episodeSeconds?.slice(0, -1),
  };
}
