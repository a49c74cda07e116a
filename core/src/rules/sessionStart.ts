import { DAY_MS, MINUTE_MS } from "../durations";
import type { MessageKey } from "../locales";
import type { Child } from "../validators/children";
import { getStartOfDate } from "./progress/period";

/** Covers the error of a phone's estimate of the server's time. */
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

type BirthDate = Pick<Child, "dob" | "timeZone">;

/** A session that starts at or after this instant has not happened yet: it is neither latest nor delivered. */
export function getFutureThreshold(now: Date): Date {
  return new Date(now.getTime() + CLOCK_TOLERANCE_MS);
}

function findBeforeBirthError(startedAt: Date, { dob, timeZone }: BirthDate): MessageKey | null {
  // No zone is a day from UTC, so the usual session needs no zone lookup.
  if (!dob || startedAt.getTime() > Date.parse(dob) + DAY_MS) return null;
  return startedAt < getStartOfDate(dob, timeZone) ? "validation.startBeforeBirth" : null;
}

/** The server's rule, which allows a day for a phone with a wrong clock. Returns the message key, or null. */
export function findReceivedStartError(startedAt: Date, now: Date, child: BirthDate): MessageKey | null {
  if (startedAt.getTime() - now.getTime() > DAY_MS) return "validation.startTooFarAhead";
  return findBeforeBirthError(startedAt, child);
}

/** The form's rule, which refuses the future. Returns the message key, or null. */
export function findChosenStartError(startedAt: Date, now: Date, child: BirthDate): MessageKey | null {
  if (startedAt >= getFutureThreshold(now)) return "validation.startInFuture";
  return findBeforeBirthError(startedAt, child);
}
