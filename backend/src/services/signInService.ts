import { randomUUID } from "node:crypto";
import {
  HOUR_MS,
  type Credentials,
  type EmailLinkInput,
  type EmailLinkSignIn,
  type SendOutcome,
  type SignInInput,
  type SignUpInput,
} from "@inchstones/core";
import type { UserContent, UserRecord } from "../models/tables/accounts";
import { cancelAccountDeletion, requireCancellableDeletion } from "./accountDeletionService";
import { saveAccount, serializeUser } from "./accountService";
import { countAttempt, limitFailedAttempts, tryCountAttempt } from "./attemptLimits";
import { runInTransaction, type ServiceContext } from "./context";
import { hashEmail, redeemEmailCode, sendEmailCode } from "./emailCodeService";
import { ServiceError } from "./serviceError";
import { issueToken, revokeUserTokens } from "./tokenService";

/** The sign-in that removed a password may have lost its reply, so those that follow report the removal too. */
const PASSWORD_REMOVAL_NOTICE_MS = HOUR_MS;

function buildUser(context: ServiceContext, { email, displayName }: UserContent): UserRecord {
  return {
    id: randomUUID(),
    email,
    emailHash: hashEmail(context, email),
    displayName,
    locale: context.language,
    passwordHash: null,
    emailConfirmedAt: null,
    createdAt: context.clock.now(),
    deletionRequestedAt: null,
  };
}

export async function signUp(
  context: ServiceContext,
  input: SignUpInput,
  ipAddress: string,
): Promise<Credentials> {
  await countAttempt(context, { kind: "confirmationMail", account: input.email, ipAddress });
  const passwordHash = await context.passwordHasher.hashPassword(input.password);
  const newUser = { ...buildUser(context, input), passwordHash, signUpRequestId: input.requestId };
  try {
    return await runInTransaction(context, async (transaction) => {
      const user = await saveAccount(transaction, newUser);
      await sendEmailCode(transaction, user.email, "confirm");
      return { user, token: await issueToken(transaction, user.id, "password") };
    });
  } catch (error) {
    if (!input.requestId || !(error instanceof ServiceError)) throw error;
    const existingUser = await context.store.users.findUserByEmailHash(newUser.emailHash);
    if (existingUser?.signUpRequestId !== input.requestId) throw error;
    return signInWithPassword(context, input, ipAddress).catch((signInError: unknown) => {
      throw signInError instanceof ServiceError ? error : signInError;
    });
  }
}

function createInvalidCredentialsError(): ServiceError {
  return new ServiceError("invalid-credentials", "errors.invalidCredentials");
}

export function signInWithPassword(
  context: ServiceContext,
  { email, password }: SignInInput,
  ipAddress: string,
): Promise<Credentials> {
  return limitFailedAttempts(context, { kind: "password", account: email, ipAddress }, async () => {
    const candidate = await context.store.users.findUserByEmailHash(hashEmail(context, email));
    const isMatch = await context.passwordHasher.verifyPassword(password, candidate?.passwordHash ?? null);
    if (!candidate || !isMatch) throw createInvalidCredentialsError();

    return runInTransaction(context, async (transaction) => {
      // The password may have been replaced while bcrypt was running.
      const user = await transaction.store.users.lockUser(candidate.id);
      if (user?.passwordHash !== candidate.passwordHash) throw createInvalidCredentialsError();
      if (user.deletionRequestedAt) {
        throw new ServiceError("deletion-pending", "errors.deletionPendingUseLink");
      }
      return { user: serializeUser(user), token: await issueToken(transaction, user.id, "password") };
    });
  });
}

/** Past the limit for `email`, sends nothing, so the last code in that mailbox stays valid. */
export async function requestEmailLink(
  context: ServiceContext,
  email: string,
  ipAddress: string,
): Promise<SendOutcome> {
  if (!(await tryCountAttempt(context, { kind: "signInMail", account: email, ipAddress }))) return "limited";
  await sendEmailCode(context, email, "sign-in");
  return "sent";
}

function buildUserFromLink(
  context: ServiceContext,
  { email, displayName, isAdult }: EmailLinkInput,
): UserRecord {
  if (!displayName || !isAdult) {
    throw new ServiceError("profile-required", "errors.profileRequired");
  }
  return buildUser(context, { email, displayName });
}

function wasPasswordJustRemoved({ passwordHash, passwordChangedAt }: UserRecord, now: Date): boolean {
  if (passwordHash !== null || !passwordChangedAt) return false;
  return now.getTime() - Date.parse(passwordChangedAt) < PASSWORD_REMOVAL_NOTICE_MS;
}

export function signInWithEmailCode(
  context: ServiceContext,
  input: EmailLinkInput & { code: string },
  ipAddress: string,
): Promise<EmailLinkSignIn> {
  const { email, code } = input;
  return redeemEmailCode(context, { email, purpose: "sign-in", code, ipAddress }, async (transaction) => {
    const now = context.clock.now();
    let user =
      (await transaction.store.users.lockUserByEmailHash(hashEmail(context, email))) ??
      buildUserFromLink(context, input);
    if (user.deletionRequestedAt) {
      requireCancellableDeletion(user.deletionRequestedAt, now);
      if (!input.cancelDeletion) {
        throw new ServiceError("deletion-pending", "errors.deletionPending");
      }
      user = await cancelAccountDeletion(transaction, user);
    }
    if (!user.emailConfirmedAt) {
      // Whoever registered the unconfirmed address may not own the mailbox, so their credentials are revoked.
      await revokeUserTokens(transaction, user.id, { getReason: () => "password-removed" });
      user = {
        ...user,
        displayName: input.displayName ?? user.displayName,
        passwordHash: null,
        passwordChangedAt: now.toISOString(),
        emailConfirmedAt: now,
      };
    }
    return {
      user: await saveAccount(transaction, user),
      token: await issueToken(transaction, user.id, "email-link"),
      passwordRemoved: wasPasswordJustRemoved(user, now),
    };
  });
}
