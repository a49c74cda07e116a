import { calculateLockTime, isSessionLocked } from "@inchstones/core";
import { DateTime } from "luxon";
import type { SessionDraft } from "./draftSchema";
import { hasResults } from "./entries";

// `zone` is the child's time zone. DateTime.set keeps the current UTC offset wherever that offset is valid,
// so an edit within an hour that happens twice stays in the same occurrence of that hour.

/** The start as the pickers take it: YYYY-MM-DD and HH:mm. */
export function getWallClock(startedAt: string, zone: string): { date: string; time: string } {
  const localIso = DateTime.fromISO(startedAt, { zone }).toISO() ?? "";
  return { date: localIso.slice(0, 10), time: localIso.slice(11, 16) };
}

export function isOnEarlierDay(startedAt: string, now: Date, zone: string): boolean {
  return getWallClock(startedAt, zone).date < getWallClock(now.toISOString(), zone).date;
}

export function willLockOnSave(startedAt: string, now: Date): boolean {
  return isSessionLocked({ lockedAt: calculateLockTime(new Date(startedAt), now) }, now);
}

function convertToInstant(time: DateTime): string {
  return time.toJSDate().toISOString();
}

export function setStart(draft: SessionDraft, startedAt: string): SessionDraft {
  return { ...draft, startedAt, isStartChosen: true };
}

/** Choosing the goals, the place or the duration only prepares a session, and says nothing of when it began. */
export function hasSessionBegun(draft: SessionDraft): boolean {
  return draft.timer.status !== "idle" || hasResults(draft);
}

/** Takes the start of `blankDraft`, unless the author chose it or has begun the session. */
export function refreshDefaultStart(draft: SessionDraft, blankDraft: SessionDraft): SessionDraft {
  return draft.isStartChosen || hasSessionBegun(draft)
    ? draft
    : { ...draft, startedAt: blankDraft.startedAt };
}

/** Drops the length and organisation of the draft's visit. A private session stays private. */
function detachFromVisit({ visitDurationMin, ...draft }: SessionDraft): SessionDraft {
  return visitDurationMin && draft.orgId ? { ...draft, orgId: null, isOrgChosen: false } : draft;
}

export function setStartDate(draft: SessionDraft, zone: string, date: string): SessionDraft {
  const { year, month, day } = DateTime.fromISO(date, { zone: "UTC" });
  const start = DateTime.fromISO(draft.startedAt, { zone }).set({ year, month, day });
  const isSameDay = date === getWallClock(draft.startedAt, zone).date;
  return setStart(isSameDay ? draft : detachFromVisit(draft), convertToInstant(start));
}

export function setStartTime(draft: SessionDraft, zone: string, time: string): SessionDraft {
  const { hour, minute } = DateTime.fromISO(time, { zone: "UTC" });
  const start = DateTime.fromISO(draft.startedAt, { zone }).set({ hour, minute });
  return setStart(draft, convertToInstant(start));
}

/** The instants that share the wall-clock time of `startedAt`, earliest first: two when the clocks go back. */
export function listStartOccurrences(startedAt: string, zone: string): string[] {
  return DateTime.fromISO(startedAt, { zone }).getPossibleOffsets().map(convertToInstant).sort();
}

/** Compares UTC offsets, because one zone can have several names. */
export function differsFromDeviceZone(startedAt: string, zone: string): boolean {
  return DateTime.fromISO(startedAt, { zone }).offset !== DateTime.fromISO(startedAt).offset;
}
