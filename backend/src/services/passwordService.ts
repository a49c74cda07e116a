import { PASSWORD_RESET_MINUTES, type Message, type PasswordChangeInput, type User } from "@inchstones/core";
import type { UserRecord } from "../models/tables/accounts";
import {
  getPasswordResetDeadline,
  loadCallerUser,
  lockCallerUser,
  saveAccount,
  serializeUser,
} from "./accountService";
import { limitFailedAttempts, resetAccountAttempts, type Attempt } from "./attemptLimits";
import type { Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { redeemEmailCode } from "./emailCodeService";
import { createFieldError, ServiceError } from "./serviceError";
import { revokeUserTokens } from "./tokenService";

const WRONG_PASSWORD_MESSAGE: Message = { key: "errors.wrongPassword" };
const STALE_LINK_MESSAGE: Message = { key: "errors.staleLink", params: { minutes: PASSWORD_RESET_MINUTES } };

/** Throws unless the account has no password, the caller's email link is fresh, or `currentPassword` matches. */
async function verifyCurrentPassword(
  context: ServiceContext,
  caller: Caller,
  { passwordHash, currentPassword }: { passwordHash: string | null; currentPassword?: string },
  attempt: Attempt,
): Promise<void> {
  const resetDeadline = getPasswordResetDeadline(caller);
  if (passwordHash === null || (resetDeadline && context.clock.now() < resetDeadline)) return;

  await limitFailedAttempts(context, attempt, async () => {
    if (await context.passwordHasher.verifyPassword(currentPassword ?? "", passwordHash)) return;
    const message = resetDeadline && !currentPassword ? STALE_LINK_MESSAGE : WRONG_PASSWORD_MESSAGE;
    throw createFieldError("currentPassword", message, "wrong-password");
  });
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

async function savePassword(
  transaction: ServiceContext,
  caller: Caller,
  passwordHash: string,
): Promise<User> {
  const user = await lockCallerUser(transaction, caller);
  await revokeUserTokens(transaction, user.id, {
    getReason: () => "password-changed",
    exceptTokenHash: caller.token.tokenHash,
  });
  const passwordChangedAt = transaction.clock.now().toISOString();
  return saveAccount(transaction, { ...user, passwordHash, passwordChangedAt });
}

export async function changePassword(
  context: ServiceContext,
  caller: Caller,
  { currentPassword, code, newPassword }: PasswordChangeInput,
  ipAddress: string,
): Promise<User> {
  const user = await loadCallerUser(context, caller);
  const { email, passwordHash } = user;
  const attempt: Attempt = { kind: "password", account: email, ipAddress };

  try {
    if (!code) await verifyCurrentPassword(context, caller, { passwordHash, currentPassword }, attempt);
    const newHash = await context.passwordHasher.hashPassword(newPassword);
    const saveChange = (transaction: ServiceContext): Promise<User> =>
      savePassword(transaction, caller, newHash);
    const changedUser = await (code
      ? redeemEmailCode(context, { email, purpose: "sign-in", code, ipAddress }, saveChange)
      : runInTransaction(context, saveChange));
    // Guesses at the old password must not lock the new one.
    await resetAccountAttempts(context, attempt);
    return changedUser;
  } catch (error) {
    // A retry's proof was used up by the first request. Only counted refusals qualify, which limits guessing.
    const isProofRefused =
      error instanceof ServiceError && ["wrong-password", "invalid-code"].includes(error.code);
    if (isProofRefused && (await isRepeatedChange(context, caller, user, newPassword)))
      return serializeUser(user);
    throw error;
  }
}
