import { timingSafeEqual } from "node:crypto";
import { EMAIL_CODE_LIFETIME_MINUTES, MINUTE_MS } from "@inchstones/core";
import { buildConfirmationMail, buildSignInMail } from "../../mail/accountMail";
import type { Recipient } from "../../mail/formatting";
import {
  buildAddressInUseMail,
  buildExistingAccountMail,
  buildNewAddressMail,
} from "../../mail/securityMail";
import type { EmailCodeKey } from "../../models/emailCodeModel";
import type { EmailCodeRecord } from "../../models/tables/accounts";
import type { MailMessage } from "../../ports/mailer";
import { computeKeyedHash, generateCode } from "../../security/secrets";
import { limitFailedAttempts } from "../attemptLimits";
import { runInTransaction, type ServiceContext } from "../context";
import { enqueueMail, loadRecipient } from "../mailService";
import { createFieldError, type ServiceError } from "../serviceError";

const MAX_FAILED_ATTEMPTS = 5;
/** The time that a user needs to find a mailed code and type it. */
const CODE_ENTRY_MS = MINUTE_MS;

/**
 * A sign-in code belongs to an address. A confirmation code also belongs to the account `userId`, so that another
 * account with that address can neither replace it nor use up its tries.
 */
interface CodeTarget {
  email: string;
  userId?: string;
}

export function hashEmail({ indexKey }: Pick<ServiceContext, "indexKey">, email: string): Buffer {
  return computeKeyedHash(indexKey, "email", email);
}

function formatTarget({ email, userId }: CodeTarget): string {
  return userId ? `${userId}:${email}` : email;
}

function buildCodeKey(context: ServiceContext, target: CodeTarget): EmailCodeKey {
  return {
    emailHash: hashEmail(context, formatTarget(target)),
    purpose: target.userId ? "confirm" : "sign-in",
  };
}

export function createInvalidCodeError(field: string = "code"): ServiceError {
  return createFieldError(field, "errors.invalidCode", "invalid-code");
}

/** Replaces any earlier code of `target`. */
async function saveCode(context: ServiceContext, target: CodeTarget, code: string): Promise<EmailCodeRecord> {
  const record = {
    ...buildCodeKey(context, target),
    codeHash: computeKeyedHash(context.indexKey, "email-code", code),
    failedAttempts: 0,
    expiresAt: new Date(context.clock.now().getTime() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.store.emailCodes.saveCode(record);
  return record;
}

function sendCode(
  context: ServiceContext,
  target: CodeTarget,
  code: string,
  mail: MailMessage,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { purpose, emailHash, expiresAt } = await saveCode(transaction, target, code);
    const replacementKey = `code:${purpose}:${emailHash.toString("hex")}`;
    await enqueueMail(transaction, mail, { priority: "code", expiresAt, replacementKey });
  });
}

export async function sendSignInCode(context: ServiceContext, email: string): Promise<void> {
  const code = generateCode();
  const mail = buildSignInMail(await loadRecipient(context, email), code, context.publicUrl);
  await sendCode(context, { email }, code, mail);
}

/** If another account has confirmed the address, the mail says so, and its code signs in to that account. */
export function sendConfirmationCode(
  context: ServiceContext,
  user: Recipient & { id: string },
): Promise<void> {
  const { id: userId, email } = user;
  return runInTransaction(context, async (transaction) => {
    const code = generateCode();
    const addressOwner = await transaction.store.users.findUserByEmailHash(hashEmail(context, email));
    const mail = addressOwner
      ? buildExistingAccountMail(addressOwner, code, context.publicUrl)
      : buildConfirmationMail(user, code);
    // For a free address this write is redundant. It makes both cases take the same time.
    await saveCode(transaction, addressOwner ? { email } : { email, userId }, code);
    await sendCode(transaction, { email, userId }, code, mail);
  });
}

/** If an account has confirmed `to.email`, the mail says so and leaves the code out. */
export async function sendNewAddressCode(
  context: ServiceContext,
  userId: string,
  to: Recipient,
): Promise<void> {
  const code = generateCode();
  const addressOwner = await context.store.users.findUserByEmailHash(hashEmail(context, to.email));
  const mail = addressOwner ? buildAddressInUseMail(addressOwner) : buildNewAddressMail(to, code);
  await sendCode(context, { email: to.email, userId }, code, mail);
}

function isValidAt(code: EmailCodeRecord, time: Date): boolean {
  return code.expiresAt > time && code.failedAttempts < MAX_FAILED_ATTEMPTS;
}

/** Whether the last code of `target` stays valid for long enough to be typed. */
export async function hasUsableCode(context: ServiceContext, target: CodeTarget): Promise<boolean> {
  const stored = await context.store.emailCodes.lockCode(buildCodeKey(context, target));
  return stored !== undefined && isValidAt(stored, new Date(context.clock.now().getTime() + CODE_ENTRY_MS));
}

interface CodeSubmission extends CodeTarget {
  code: string;
  ipAddress: string;
  /** The request's field that holds `code`, if that has another name. */
  field?: string;
}

function runWithValidCode<Result>(
  context: ServiceContext,
  { code, ipAddress, field, ...target }: CodeSubmission,
  work: (transaction: ServiceContext, stored: EmailCodeRecord) => Promise<Result>,
): Promise<Result> {
  return limitFailedAttempts(
    context,
    { kind: "emailCode", account: formatTarget(target), ipAddress },
    async () => {
      // A wrong code returns instead of throwing, so that the failed attempt is committed.
      const outcome = await runInTransaction(context, async (transaction) => {
        const { emailCodes } = transaction.store;
        const stored = await emailCodes.lockCode(buildCodeKey(context, target));
        if (!stored || !isValidAt(stored, context.clock.now())) return null;
        if (!timingSafeEqual(stored.codeHash, computeKeyedHash(context.indexKey, "email-code", code))) {
          await emailCodes.saveCode({ ...stored, failedAttempts: stored.failedAttempts + 1 });
          return null;
        }
        return { result: await work(transaction, stored) };
      });
      if (!outcome) throw createInvalidCodeError(field);
      return outcome.result;
    },
  );
}

/** Throws unless the code is valid, and leaves it valid. */
export function checkEmailCode(context: ServiceContext, submission: CodeSubmission): Promise<void> {
  return runWithValidCode(context, submission, async () => {});
}

/** Checks the code, then deletes it and runs `work` in one transaction. If `work` throws, the code stays valid. */
export function redeemEmailCode<Result>(
  context: ServiceContext,
  submission: CodeSubmission,
  work: (transaction: ServiceContext) => Promise<Result>,
): Promise<Result> {
  return runWithValidCode(context, submission, async (transaction, stored) => {
    await transaction.store.emailCodes.deleteCode(stored);
    return work(transaction);
  });
}
