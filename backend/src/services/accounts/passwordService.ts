import type { PasswordChangeInput, User } from "@inchstones/core";
import type { UserRecord } from "../../models/tables/accounts";
import { isCommonPassword } from "../../security/commonPasswords";
import { countAttempt, resetAccountAttempts } from "../attemptLimits";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { createFieldError, ServiceError } from "../serviceError";
import { buildPasswordAttempt, verifyAccountProof } from "./accountProof";
import { loadCallerUser, saveAccount, serializeUser } from "./accountService";
import { computePasswordFingerprint } from "./passwordLookup";
import { sendSecurityNotice } from "./securityNotices";
import { revokeUserTokens } from "./tokenService";

export function requireUncommonPassword(field: string, password: string, email: string): void {
  if (isCommonPassword(password, email)) throw createFieldError(field, "security.errors.commonPassword");
}

/** A change ends every other token, so a valid token from before the last change is the one that made it. */
async function isRepeatedChange(
  { passwordHasher }: ServiceContext,
  { token }: Caller,
  { passwordChangedAt, passwordHash }: UserRecord,
  newPassword: string,
): Promise<boolean> {
  if (!passwordChangedAt || token.createdAt > new Date(passwordChangedAt)) return false;
  return passwordHasher.verifyPassword(newPassword, passwordHash);
}

async function replacePassword(
  context: ServiceContext,
  caller: Caller,
  { currentPassword, code, newPassword }: PasswordChangeInput,
  ipAddress: string,
): Promise<User> {
  const runChange = await verifyAccountProof(context, caller, {
    password: currentPassword,
    emailCode: code,
    ipAddress,
    fieldNames: { password: "currentPassword", emailCode: "code" },
  });
  const passwordHash = await context.passwordHasher.hashPassword(newPassword);
  const passwordFingerprint = caller.emailConfirmed
    ? undefined
    : await computePasswordFingerprint(context, newPassword);

  return runChange(async (transaction, user) => {
    await revokeUserTokens(transaction, user.id, {
      getReason: () => "password-changed",
      exceptTokenHash: caller.token.tokenHash,
    });
    await sendSecurityNotice(transaction, user, { type: "passwordChanged" });
    const passwordChangedAt = transaction.clock.now().toISOString();
    return saveAccount(transaction, { ...user, passwordHash, passwordFingerprint, passwordChangedAt });
  });
}

export async function changePassword(
  context: ServiceContext,
  caller: Caller,
  input: PasswordChangeInput,
  ipAddress: string,
): Promise<User> {
  const user = await loadCallerUser(context, caller);
  requireUncommonPassword("newPassword", input.newPassword, user.email);
  if (!user.emailConfirmedAt)
    await countAttempt(context, { kind: "unconfirmedPassword", account: user.email, ipAddress });
  try {
    const changedUser = await replacePassword(context, caller, input, ipAddress);
    // Guesses at the old password must not lock the new one.
    await resetAccountAttempts(context, buildPasswordAttempt(user, ipAddress));
    return changedUser;
  } catch (error) {
    // A retry's proof was used up by the first request. Only counted refusals qualify, which limits guessing.
    const isProofRefused =
      error instanceof ServiceError && ["wrong-password", "invalid-code"].includes(error.code);
    if (isProofRefused && (await isRepeatedChange(context, caller, user, input.newPassword)))
      return serializeUser(user);
    throw error;
  }
}
