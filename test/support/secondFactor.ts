import { TOTP } from "otpauth";
import { readSuccessBody, type TestUser } from "./api";

export const TOTP_PERIOD_MS = 30_000;

export function generateAuthenticatorCode(secret: string, time = new Date()) {
  return new TOTP({ secret }).generate({ timestamp: time.getTime() });
}

/** `time` is the server's. */
export async function enableSecondFactor(user: TestUser, time = new Date()) {
  const { secret } = await readSuccessBody(user.post("/account/second-factor", { password: user.password }));
  const code = generateAuthenticatorCode(secret, time);
  const { recoveryCodes } = await readSuccessBody(user.post("/account/second-factor/confirm", { code }));
  return { secret, code, recoveryCodes };
}

export async function requireSecondFactor(admin: TestUser, orgId: string, time = new Date()) {
  const factor = await enableSecondFactor(admin, time);
  await readSuccessBody(admin.patch(`/orgs/${orgId}`, { requiresSecondFactor: true }));
  return factor;
}
