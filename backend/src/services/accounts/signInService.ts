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
import type { UserRecord } from "../../models/tables/accounts";
import { computeKeyedHash } from "../../security/secrets";
import { countAttempt, limitFailedAttempts, tryCountAttempt, type Attempt } from "../attemptLimits";
import { runInTransaction, type ServiceContext } from "../context";
import { cancelAccountDeletion, requireCancellableDeletion } from "../deletion/accountDeletionService";
import { ServiceError } from "../serviceError";
import { saveAccount, serializeUser } from "./accountService";
import {
  checkEmailCode,
  hashEmail,
  redeemEmailCode,
  sendConfirmationCode,
  sendSignInCode,
} from "./emailCodeService";
import { addLookupKeys, computePasswordFingerprint, findUserByPassword } from "./passwordLookup";
import { requireUncommonPassword } from "./passwordService";
import { limitSecondFactorAttempts, redeemSecondFactor } from "./secondFactorCheck";
import { sendSecurityNotice } from "./securityNotices";
import { issueToken, revokeUserTokens } from "./tokenService";

/** The sign-in that removed a password may have lost its reply, so those that follow report the removal too. */
const PASSWORD_REMOVAL_NOTICE_MS = HOUR_MS;

function buildUser(
  context: ServiceContext,
  fields: Pick<UserRecord, "email" | "displayName"> & Partial<UserRecord>,
): UserRecord {
  return addLookupKeys(context, {
    id: randomUUID(),
    locale: context.language,
    passwordHash: null,
    hasSecondFactor: false,
    emailConfirmedAt: null,
    createdAt: context.clock.now(),
    deletionRequestedAt: null,
    ...fields,
  });
}

/** A UUID that is the same for every retry of one sign-up. */
function deriveUserId({ indexKey }: ServiceContext, signUpValues: string[]): string {
  return computeKeyedHash(indexKey, "sign-up", signUpValues.join(":"))
    .toString("hex")
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

/** Does the same work, and gives the same answer, whether or not the address has an account. */
export async function signUp(
  context: ServiceContext,
  input: SignUpInput,
  ipAddress: string,
): Promise<Credentials> {
  const { email, password, displayName, deviceName, requestId = randomUUID() } = input;
  requireUncommonPassword("password", password, email);
  await countAttempt(context, { kind: "unconfirmedPassword", account: email, ipAddress });
  const canMail = await tryCountAttempt(context, { kind: "confirmationMail", account: email, ipAddress });
  const [passwordHash, passwordFingerprint] = await Promise.all([
    context.passwordHasher.hashPassword(password),
    computePasswordFingerprint(context, password),
  ]);
  const id = deriveUserId(context, [requestId, email, passwordFingerprint]);
  const user = buildUser(context, { id, email, displayName, passwordHash, passwordFingerprint });

  const token = await runInTransaction(context, async (transaction) => {
    if (!(await transaction.store.users.insertUser(user))) return null;
    if (canMail) await sendConfirmationCode(transaction, user);
    return issueToken(transaction, id, { method: "password", deviceName });
  });
  return token ? { user: serializeUser(user), token } : signInWithPassword(context, input, ipAddress);
}

function createInvalidCredentialsError(): ServiceError {
  return new ServiceError("invalid-credentials", "errors.invalidCredentials");
}

export async function signInWithPassword(
  context: ServiceContext,
  { email, password, secondFactorCode, deviceName }: SignInInput,
  ipAddress: string,
): Promise<Credentials> {
  const attempt: Attempt = { kind: "password", account: email, ipAddress };
  const candidate = await limitFailedAttempts(context, attempt, async () => {
    const user = await findUserByPassword(context, { email, password });
    if (!user) throw createInvalidCredentialsError();
    return user;
  });

  return limitSecondFactorAttempts(context, candidate, { secondFactorCode, ipAddress }, () =>
    runInTransaction(context, async (transaction) => {
      // The password may have been replaced while bcrypt was running.
      const user = await transaction.store.users.lockUser(candidate.id);
      if (user?.passwordHash !== candidate.passwordHash) throw createInvalidCredentialsError();
      await redeemSecondFactor(transaction, user, secondFactorCode);
      if (user.deletionRequestedAt)
        throw new ServiceError("deletion-pending", "errors.deletionPendingUseLink");
      await sendSecurityNotice(transaction, user, { type: "signIn", deviceName });
      const token = await issueToken(transaction, user.id, { method: "password", deviceName });
      return { user: serializeUser(user), token };
    }),
  );
}

/** Past the limit for `email`, sends nothing, so the last code in that mailbox stays valid. */
export async function requestEmailLink(
  context: ServiceContext,
  email: string,
  ipAddress: string,
): Promise<SendOutcome> {
  if (!(await tryCountAttempt(context, { kind: "signInMail", account: email, ipAddress }))) return "limited";
  await sendSignInCode(context, email);
  return "sent";
}

function buildUserFromLink(
  context: ServiceContext,
  { email, displayName, isAdult }: EmailLinkInput,
): UserRecord {
  if (!displayName || !isAdult) throw new ServiceError("profile-required", "errors.profileRequired");
  return buildUser(context, { email, displayName, emailConfirmedAt: context.clock.now() });
}

function wasPasswordJustRemoved({ passwordHash, passwordChangedAt }: UserRecord, now: Date): boolean {
  if (passwordHash !== null || !passwordChangedAt) return false;
  return now.getTime() - Date.parse(passwordChangedAt) < PASSWORD_REMOVAL_NOTICE_MS;
}

/** Whoever registered an unconfirmed address may not own the mailbox, so all their credentials end. */
async function claimUnconfirmedAccount(
  transaction: ServiceContext,
  user: UserRecord,
  displayName: string = user.displayName,
): Promise<UserRecord> {
  const { store, clock } = transaction;
  await store.users.deleteUnconfirmedDuplicates(user);
  await store.getModel("secondFactors").deleteRecords({ where: { id: user.id } });
  await revokeUserTokens(transaction, user.id, { getReason: () => "password-removed" });
  return {
    ...user,
    displayName,
    passwordHash: null,
    passwordChangedAt: clock.now().toISOString(),
    hasSecondFactor: false,
    requestedEmail: undefined,
    emailConfirmedAt: clock.now(),
  };
}

async function openAccountByLink(
  transaction: ServiceContext,
  input: EmailLinkInput,
): Promise<EmailLinkSignIn> {
  const { email, secondFactorCode, deviceName } = input;
  const now = transaction.clock.now();
  const storedUser = await transaction.store.users.lockUserByEmailHash(hashEmail(transaction, email));
  if (storedUser?.emailConfirmedAt) {
    await redeemSecondFactor(transaction, storedUser, secondFactorCode);
    await sendSecurityNotice(transaction, storedUser, { type: "signIn", deviceName });
  }

  let user = storedUser ?? buildUserFromLink(transaction, input);
  if (user.deletionRequestedAt) {
    requireCancellableDeletion(user.deletionRequestedAt, now);
    if (!input.cancelDeletion) throw new ServiceError("deletion-pending", "errors.deletionPending");
    user = await cancelAccountDeletion(transaction, user);
  }
  if (!user.emailConfirmedAt) user = await claimUnconfirmedAccount(transaction, user, input.displayName);
  return {
    user: await saveAccount(transaction, user),
    token: await issueToken(transaction, user.id, { method: "email-link", deviceName }),
    passwordRemoved: wasPasswordJustRemoved(user, now),
  };
}

export async function signInWithEmailCode(
  context: ServiceContext,
  input: EmailLinkInput & { code: string },
  ipAddress: string,
): Promise<EmailLinkSignIn> {
  const { email, code, secondFactorCode } = input;
  const submission = { email, code, ipAddress };
  // Only a valid code reveals whether the account has a second factor.
  await checkEmailCode(context, submission);
  const user = await context.store.users.findUserByEmailHash(hashEmail(context, email));
  return limitSecondFactorAttempts(context, user, { secondFactorCode, ipAddress }, () =>
    redeemEmailCode(context, submission, (transaction) => openAccountByLink(transaction, input)),
  );
}
