import {
  ATTEMPT_WINDOW_MINUTES,
  MINUTE_MS,
  PASSWORD_RESET_MINUTES,
  type AccountChanges,
  type AccountStatus,
  type SendOutcome,
  type User,
} from "@inchstones/core";
import { getUserLanguage } from "../../mail/formatting";
import type { UserRecord } from "../../models/tables/accounts";
import { DuplicateEmailError } from "../../models/userModel";
import { generateToken } from "../../security/secrets";
import { countAttempt, tryCountAttempt } from "../attemptLimits";
import type { Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { createFieldError, ServiceError } from "../serviceError";
import {
  createInvalidCodeError,
  hasUsableCode,
  redeemEmailCode,
  sendConfirmationCode,
} from "./emailCodeService";
import { addLookupKeys } from "./passwordLookup";
import { createUnauthenticatedError, reloadCaller } from "./tokenService";

export function serializeUser(user: UserRecord): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    profession: user.profession,
    emailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    hasSecondFactor: user.hasSecondFactor,
    locale: getUserLanguage(user),
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}

/** Only for someone who has given a code that was mailed to the address. */
export function createAccountExistsError(): ServiceError {
  return createFieldError("code", "security.errors.accountExists", "invalid-code");
}

export async function saveAccount(context: ServiceContext, user: UserRecord): Promise<User> {
  try {
    // A damaged row has a placeholder for its address, so it keeps its keys.
    await context.store.users.saveUser(user.unreadable ? user : addLookupKeys(context, user));
  } catch (error) {
    throw error instanceof DuplicateEmailError ? createAccountExistsError() : error;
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

/** Null unless the caller signed in by email link. */
export function getPasswordResetDeadline({ token }: Caller): Date | null {
  if (token.method !== "email-link") return null;
  return new Date(token.createdAt.getTime() + PASSWORD_RESET_MINUTES * MINUTE_MS);
}

export async function getAccount(context: ServiceContext, caller: Caller): Promise<AccountStatus> {
  return {
    user: serializeUser(await loadCallerUser(context, caller)),
    passwordResetUntil: getPasswordResetDeadline(caller)?.toISOString() ?? null,
  };
}

export async function updateAccount(
  context: ServiceContext,
  caller: Caller,
  changes: AccountChanges,
  ipAddress: string,
): Promise<User> {
  if (changes.email && !caller.emailConfirmed) {
    await countAttempt(context, { kind: "unconfirmedPassword", account: changes.email, ipAddress });
    await countAttempt(context, { kind: "confirmationMail", account: changes.email, ipAddress });
  }
  return runInTransaction(context, async (transaction) => {
    const user = await lockCallerUser(transaction, caller);
    const {
      email = user.email,
      displayName = user.displayName,
      profession = user.profession,
      locale = user.locale,
    } = extractCheckedChanges({ ...serializeUser(user), profession: user.profession ?? "" }, changes);
    const changedUser = { ...user, email, displayName, profession: profession || undefined, locale };
    if (email !== user.email) {
      if (user.emailConfirmedAt) throw createFieldError("email", "security.errors.addressNeedsProof");
      // Without a fingerprint, the password would open this account only if the new address were free.
      changedUser.passwordFingerprint ??= generateToken();
      await sendConfirmationCode(transaction, changedUser);
    }
    return saveAccount(transaction, changedUser);
  });
}

export async function resendConfirmation(
  context: ServiceContext,
  caller: Caller,
  { onlyIfExpired }: { onlyIfExpired?: boolean },
  ipAddress: string,
): Promise<SendOutcome> {
  if (caller.emailConfirmed) return "not-needed";
  const user = await loadCallerUser(context, caller);
  const { id: userId, email } = user;
  if (onlyIfExpired && (await hasUsableCode(context, { email, userId }))) return "not-needed";
  if (!(await tryCountAttempt(context, { kind: "confirmationMail", account: email, ipAddress })))
    throw new ServiceError("rate-limited", "errors.codeLimit", { minutes: ATTEMPT_WINDOW_MINUTES });
  await sendConfirmationCode(context, user);
  return "sent";
}

export async function confirmEmail(
  context: ServiceContext,
  caller: Caller,
  code: string,
  ipAddress: string,
): Promise<User> {
  const account = await loadCallerUser(context, caller);
  if (account.emailConfirmedAt) return serializeUser(account);
  const { id: userId, email } = account;
  return redeemEmailCode(context, { email, userId, code, ipAddress }, async (transaction) => {
    const user = await lockCallerUser(transaction, caller);
    // The code proves only the address that it was mailed to, which a concurrent request may have changed.
    if (user.email !== email) throw createInvalidCodeError();
    return saveAccount(transaction, {
      ...user,
      emailConfirmedAt: user.emailConfirmedAt ?? context.clock.now(),
    });
  });
}
