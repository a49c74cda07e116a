import { MINUTE_MS, type AccountChanges, type PasswordChangeInput, type User } from "@inchstones/core";
import type { UserRecord } from "../models/tables/accounts";
import { DuplicateEmailError } from "../models/userModel";
import { countAttempt, limitFailedAttempts } from "./attemptLimits";
import type { Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { extractCheckedChanges } from "./editConflicts";
import { createInvalidCodeError, hashEmail, redeemEmailCode, sendEmailCode } from "./emailCodeService";
import { createFieldError } from "./serviceError";
import { createUnauthenticatedError, reloadCaller, revokeUserTokens } from "./tokenService";

/** For this long after an email link sign-in, a new password needs no current one. */
const PASSWORD_RESET_WINDOW_MS = 15 * MINUTE_MS;

export function serializeUser(user: UserRecord): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    emailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}

export async function saveAccount({ store }: ServiceContext, user: UserRecord): Promise<User> {
  try {
    await store.users.saveUser(user);
  } catch (error) {
    if (!(error instanceof DuplicateEmailError)) throw error;
    throw createFieldError(
      "email",
      "That address already has an account. Sign in with your password or an email link.",
      "email-taken",
    );
  }
  return serializeUser(user);
}

export async function loadCallerUser({ store }: ServiceContext, caller: Caller): Promise<UserRecord> {
  const user = await store.users.findUser(caller.userId);
  if (!user) throw createUnauthenticatedError();
  return user;
}

/** Locks the caller's user row, and throws 401 if their token was revoked while this request was running. */
export async function lockCallerUser(transaction: ServiceContext, caller: Caller): Promise<UserRecord> {
  const user = await transaction.store.users.lockUser(caller.userId);
  if (!user) throw createUnauthenticatedError();
  await reloadCaller(transaction, caller);
  return user;
}

export async function getAccount(context: ServiceContext, caller: Caller): Promise<User> {
  return serializeUser(await loadCallerUser(context, caller));
}

export async function updateAccount(
  context: ServiceContext,
  caller: Caller,
  changes: AccountChanges,
  ipAddress: string,
): Promise<User> {
  if (changes.email && !caller.emailConfirmed) {
    await countAttempt(context, { kind: "confirmationMail", account: changes.email, ipAddress });
  }
  return runInTransaction(context, async (transaction) => {
    const user = await lockCallerUser(transaction, caller);
    const { email = user.email, displayName = user.displayName } = extractCheckedChanges(user, changes);
    if (email !== user.email) {
      if (user.emailConfirmedAt) throw createFieldError("email", "A confirmed address can't be changed.");
      await sendEmailCode(transaction, email, "confirm");
    }
    return saveAccount(transaction, { ...user, email, emailHash: hashEmail(context, email), displayName });
  });
}

export async function resendConfirmation(
  context: ServiceContext,
  caller: Caller,
  ipAddress: string,
): Promise<void> {
  if (caller.emailConfirmed) return;
  const { email } = await loadCallerUser(context, caller);
  await countAttempt(context, { kind: "confirmationMail", account: email, ipAddress });
  await sendEmailCode(context, email, "confirm");
}

export async function confirmEmail(
  context: ServiceContext,
  caller: Caller,
  code: string,
  ipAddress: string,
): Promise<User> {
  const { email } = await loadCallerUser(context, caller);
  return redeemEmailCode(context, { email, purpose: "confirm", code, ipAddress }, async (transaction) => {
    const user = await lockCallerUser(transaction, caller);
    // The code proves only the address that it was mailed to, which a concurrent request may have changed.
    if (user.email !== email) throw createInvalidCodeError();
    return saveAccount(transaction, {
      ...user,
      emailConfirmedAt: user.emailConfirmedAt ?? context.clock.now(),
    });
  });
}

function canResetPassword({ token }: Caller, now: Date): boolean {
  return (
    token.method === "email-link" && now.getTime() - token.createdAt.getTime() < PASSWORD_RESET_WINDOW_MS
  );
}

export async function changePassword(
  context: ServiceContext,
  caller: Caller,
  input: PasswordChangeInput,
  ipAddress: string,
): Promise<User> {
  const { email, passwordHash: currentHash } = await loadCallerUser(context, caller);
  if (currentHash !== null && !canResetPassword(caller, context.clock.now())) {
    await limitFailedAttempts(context, { kind: "password", account: email, ipAddress }, async () => {
      if (await context.passwordHasher.verifyPassword(input.currentPassword ?? "", currentHash)) return;
      throw createFieldError(
        "currentPassword",
        "That is not your current password. If you forgot it, sign in again with an email link.",
        "wrong-password",
      );
    });
  }

  const passwordHash = await context.passwordHasher.hashPassword(input.newPassword);
  return runInTransaction(context, async (transaction) => {
    const user = await lockCallerUser(transaction, caller);
    await revokeUserTokens(transaction, user.id, caller.token.tokenHash);
    return saveAccount(transaction, { ...user, passwordHash });
  });
}
