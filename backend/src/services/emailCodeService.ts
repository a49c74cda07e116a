import { timingSafeEqual } from "node:crypto";
import { EMAIL_CODE_LIFETIME_MINUTES, MINUTE_MS } from "@inchstones/core";
import { buildConfirmationMail, buildSignInMail } from "../mail/accountMail";
import type { EmailCodeRecord } from "../models/tables/accounts";
import { computeKeyedHash, generateCode } from "../security/secrets";
import { limitFailedAttempts } from "./attemptLimits";
import { runInTransaction, type ServiceContext } from "./context";
import { enqueueMail, loadRecipient } from "./mailService";
import { createFieldError, type ServiceError } from "./serviceError";

const MAX_FAILED_ATTEMPTS = 5;
/** The time that a user needs to find a mailed code and type it. */
const CODE_ENTRY_MS = MINUTE_MS;

type Purpose = EmailCodeRecord["purpose"];

export function hashEmail({ indexKey }: ServiceContext, email: string): Buffer {
  return computeKeyedHash(indexKey, "email", email);
}

export function createInvalidCodeError(): ServiceError {
  return createFieldError("code", "errors.invalidCode", "invalid-code");
}

/** Mails a new code to `email`, replacing any earlier code for the same `purpose`. */
export async function sendEmailCode(context: ServiceContext, email: string, purpose: Purpose): Promise<void> {
  const code = generateCode();
  const mailFields = {
    to: await loadRecipient(context, email),
    code,
    lifetimeMinutes: EMAIL_CODE_LIFETIME_MINUTES,
  };
  const mail =
    purpose === "sign-in"
      ? buildSignInMail(mailFields, context.publicUrl)
      : buildConfirmationMail(mailFields);
  const emailHash = hashEmail(context, email);
  const expiresAt = new Date(context.clock.now().getTime() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);

  await runInTransaction(context, async (transaction) => {
    await transaction.store.emailCodes.saveCode({
      emailHash,
      purpose,
      codeHash: computeKeyedHash(context.indexKey, "email-code", code),
      failedAttempts: 0,
      expiresAt,
    });
    const replacementKey = `code:${purpose}:${emailHash.toString("hex")}`;
    await enqueueMail(transaction, mail, { priority: "code", expiresAt, replacementKey });
  });
}

function isValidAt(code: EmailCodeRecord, time: Date): boolean {
  return code.expiresAt > time && code.failedAttempts < MAX_FAILED_ATTEMPTS;
}

/** Whether the last code mailed to `email` stays valid for long enough to be typed. */
export async function hasUsableCode(
  context: ServiceContext,
  email: string,
  purpose: Purpose,
): Promise<boolean> {
  const stored = await context.store.emailCodes.lockCode({ emailHash: hashEmail(context, email), purpose });
  return stored !== undefined && isValidAt(stored, new Date(context.clock.now().getTime() + CODE_ENTRY_MS));
}

interface CodeSubmission {
  email: string;
  purpose: Purpose;
  code: string;
  ipAddress: string;
}

/** Checks the code, then deletes it and runs `work` in one transaction. If `work` throws, the code stays valid. */
export function redeemEmailCode<Result>(
  context: ServiceContext,
  { email, purpose, code, ipAddress }: CodeSubmission,
  work: (transaction: ServiceContext) => Promise<Result>,
): Promise<Result> {
  return limitFailedAttempts(context, { kind: "emailCode", account: email, ipAddress }, async () => {
    // A wrong code returns instead of throwing, so that the failed attempt is committed.
    const outcome = await runInTransaction(context, async (transaction) => {
      const { emailCodes } = transaction.store;
      const stored = await emailCodes.lockCode({ emailHash: hashEmail(context, email), purpose });
      if (!stored || !isValidAt(stored, context.clock.now())) return null;
      if (!timingSafeEqual(stored.codeHash, computeKeyedHash(context.indexKey, "email-code", code))) {
        await emailCodes.saveCode({ ...stored, failedAttempts: stored.failedAttempts + 1 });
        return null;
      }
      await emailCodes.deleteCode(stored);
      return { result: await work(transaction) };
    });
    if (!outcome) throw createInvalidCodeError();
    return outcome.result;
  });
}
