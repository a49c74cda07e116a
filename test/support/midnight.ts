import { setTimeout } from "node:timers/promises";

/** Importing it would load all of core before every test file and its mocks. */
const DAY_MS = 86_400_000;
/** Longer than any Jest file or Chromium test takes. */
export const MIDNIGHT_MARGIN_MS = 180_000;

/** Tests read today's date in UTC more than once, so one that would run across midnight starts after it. */
export async function avoidMidnight() {
  const remainingMs = DAY_MS - (Date.now() % DAY_MS);
  if (remainingMs < MIDNIGHT_MARGIN_MS) await setTimeout(remainingMs);
}
