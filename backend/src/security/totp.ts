import { SECOND_MS, type SecondFactorSetup } from "@inchstones/core";
import { Secret, TOTP } from "otpauth";

export function generateTotpSetup(email: string): SecondFactorSetup {
  const totp = new TOTP({ issuer: "Inchstones", label: email });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** The time step whose code is `code`: that of `now`, or the one before or after. Null if there is none. */
export function findTotpCounter(secret: string | null, code: string, now: Date): number | null {
  if (secret === null) return null;
  const timestamp = now.getTime();
  const delta = TOTP.validate({ token: code, secret: Secret.fromBase32(secret), timestamp, window: 1 });
  return delta === null ? null : TOTP.counter({ timestamp }) + delta;
}

export function getTotpStepTime(counter: number): Date {
  return new Date(counter * TOTP.defaults.period * SECOND_MS);
}
