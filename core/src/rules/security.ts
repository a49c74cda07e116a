import { getEndOfDate } from "./progress/period";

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

/** `endsOn` is the last day of access, in `timeZone`. */
export function hasAccessEnded({ endsOn }: { endsOn?: string | null }, timeZone: string, now: Date): boolean {
  return endsOn ? getEndOfDate(endsOn, timeZone) <= now : false;
}
