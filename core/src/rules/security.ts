import { DateTime } from "luxon";

export const AUTHENTICATOR_CODE_LENGTH = 6;
/** 120 bits, so that a fast hash is enough to store one. */
export const RECOVERY_CODE_LENGTH = 24;
export const RECOVERY_CODE_COUNT = 10;

/** Splits `text` into groups of four characters, for reading or typing. */
export function formatInGroups(text: string, separator: string): string {
  return text.replace(/(.{4})(?=.)/g, `$1${separator}`);
}

export function isSecondFactorMissing(
  org: { requiresSecondFactor: boolean },
  user: { hasSecondFactor: boolean },
): boolean {
  return org.requiresSecondFactor && !user.hasSecondFactor;
}

/** The first instant without access, for a membership whose last day in `timeZone` is `endsOn`. */
export function getAccessEndTime(endsOn: string, timeZone: string): Date {
  return DateTime.fromISO(endsOn, { zone: timeZone }).plus({ days: 1 }).startOf("day").toJSDate();
}

export function hasAccessEnded({ endsOn }: { endsOn?: string | null }, timeZone: string, now: Date): boolean {
  return endsOn ? getAccessEndTime(endsOn, timeZone) <= now : false;
}
