import { DAY_MS, MINUTE_MS, SECOND_MS } from "@inchstones/core";

/** A smaller difference between the device's clock and the monotonic timer is drift. */
export const MIN_JUMP_MS = 5 * SECOND_MS;
/** How far behind a clock that was set by hand may be, and still count as correct. */
const MAX_SETTING_ERROR_MS = 2 * MINUTE_MS;
const MAX_SLEEP_MS = 30 * DAY_MS;
/** A forward gap counts as a correction only if it equals the offset to within this fraction. */
const OFFSET_MATCH_RATIO = 0.1;

/**
 * Returns the offset from device time to server time, after the device's clock has advanced by `gapMs` more than
 * the monotonic timer. That timer stops while the phone sleeps or the app is closed, so `gapMs` is the sum of an
 * unknown sleep and any jump. Only a negative gap proves a jump.
 */
export function adjustOffset(offsetMs: number, gapMs: number): number {
  if (Math.abs(gapMs) < MIN_JUMP_MS) return offsetMs;

  const sleepIfCorrectedMs = gapMs - offsetMs;
  const marginMs = Math.abs(offsetMs) * OFFSET_MATCH_RATIO;
  const minSleepMs = -Math.min(marginMs, MAX_SETTING_ERROR_MS);
  const maxSleepMs = gapMs < 0 ? MAX_SLEEP_MS : marginMs;
  if (sleepIfCorrectedMs >= minSleepMs && sleepIfCorrectedMs <= maxSleepMs) return 0;
  return gapMs < 0 ? offsetMs - gapMs : offsetMs;
}
