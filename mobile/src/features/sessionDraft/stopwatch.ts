import { SECOND_MS, type EpisodeSummary } from "@inchstones/core";
import { compact, mean, round, sum } from "es-toolkit";
import type { DraftEntry } from "./draftSchema";

// A duration entry's `value` is in seconds. Every `nowMs` is the server-corrected time, so an episode
// keeps its length through a restart and a change of the device's clock.

export function isStopwatchRunning(entry: DraftEntry): boolean {
  return entry.episodeStartMs !== undefined;
}

export function getEpisodeMs({ episodeStartMs }: DraftEntry, nowMs: number): number {
  return Math.max(0, nowMs - (episodeStartMs ?? nowMs));
}

function getValueSeconds({ value }: DraftEntry): number {
  return typeof value === "number" ? value : 0;
}

/** `entry` with `episodeSeconds` in place of its episodes. A total also keeps the time that was typed. */
function setEpisodes(entry: DraftEntry, episodeSeconds: number[]): DraftEntry {
  const seconds = {
    total: getValueSeconds(entry) - sum(entry.episodeSeconds ?? []) + sum(episodeSeconds),
    longest: Math.max(0, ...episodeSeconds),
    average: round(mean(episodeSeconds), 1),
  }[entry.episodeSummary ?? "total"];
  return { ...entry, value: seconds || "", episodeSeconds, episodeStartMs: undefined };
}

/** Beside the longest or the average, a time that was typed counts as one episode. */
function listEpisodes(entry: DraftEntry): number[] {
  const { episodeSummary = "total", episodeSeconds } = entry;
  return episodeSeconds ?? (episodeSummary === "total" ? [] : compact([getValueSeconds(entry)]));
}

export function startEpisode(entry: DraftEntry, nowMs: number, episodeSummary?: EpisodeSummary): DraftEntry {
  return { ...entry, episodeSummary, episodeStartMs: entry.episodeStartMs ?? nowMs };
}

/** Ends the running episode. It counts at least a second, because zero means that it never happened. */
export function stopEpisode(entry: DraftEntry, nowMs: number): DraftEntry {
  if (!isStopwatchRunning(entry)) return entry;
  const seconds = Math.max(1, Math.round(getEpisodeMs(entry, nowMs) / SECOND_MS));
  return setEpisodes(entry, [...listEpisodes(entry), seconds]);
}

/** Ends an episode that was still running when the session finished. */
export function autoStopEpisode(entry: DraftEntry, nowMs: number): DraftEntry {
  if (!isStopwatchRunning(entry)) return entry;
  const stopped = stopEpisode(entry, nowMs);
  return { ...stopped, autoStoppedSeconds: stopped.episodeSeconds?.at(-1) };
}

export function canUndoEpisode(entry: DraftEntry): boolean {
  return isStopwatchRunning(entry) || Boolean(entry.episodeSeconds?.length);
}

/** Cancels the running episode, or else removes the last one. Undoing the only one leaves a blank. */
export function undoEpisode(entry: DraftEntry): DraftEntry {
  if (isStopwatchRunning(entry) || !entry.episodeSeconds?.length)
    return { ...entry, episodeStartMs: undefined };
  return setEpisodes(entry, entry.episodeSeconds.slice(0, -1));
}
