import type { UserRecord } from "../../models/tables/accounts";
import { computeKeyedHash } from "../../security/secrets";
import { findTotpCounter } from "../../security/totp";
import { limitFailedAttempts } from "../attemptLimits";
import type { ServiceContext } from "../context";
import { createFieldError, ServiceError } from "../serviceError";
import { sendSecurityNotice } from "./securityNotices";

function createCodeRequiredError(): ServiceError {
  return new ServiceError("second-factor-required", "security.errors.codeRequired");
}

export function createWrongFactorError(field: string): ServiceError {
  return createFieldError(field, "security.errors.wrongCode", "invalid-code");
}

export function hashRecoveryCode({ indexKey }: ServiceContext, code: string): string {
  return computeKeyedHash(indexKey, "recovery-code", code).toString("hex");
}

/**
 * Counts a failure of `work`, which calls `redeemSecondFactor`, against the user's tries. Call it outside
 * transactions, and only once the first factor is proven, so that a stranger cannot use the tries up.
 */
export async function limitSecondFactorAttempts<Result>(
  context: ServiceContext,
  user: Pick<UserRecord, "id" | "hasSecondFactor"> | undefined,
  { secondFactorCode, ipAddress }: { secondFactorCode: string | undefined; ipAddress: string },
  work: () => Promise<Result>,
): Promise<Result> {
  if (!user?.hasSecondFactor) return work();
  if (!secondFactorCode) throw createCodeRequiredError();
  return limitFailedAttempts(context, { kind: "secondFactor", account: user.id, ipAddress }, work);
}

/** If `user` has a second factor, uses up `code` or throws. Requires the user's row lock. */
export async function redeemSecondFactor(
  transaction: ServiceContext,
  user: UserRecord,
  code: string | undefined,
): Promise<void> {
  if (!user.hasSecondFactor) return;
  if (!code) throw createCodeRequiredError();
  const factors = transaction.store.getModel("secondFactors");
  const factor = await factors.findRecord(user.id);
  if (!factor) throw new Error(`No second factor with id ${user.id}`);

  const counter = findTotpCounter(factor.secret, code, transaction.clock.now());
  if (counter !== null && counter > factor.lastCounter)
    return factors.saveRecord({ ...factor, lastCounter: counter });

  const codeHash = hashRecoveryCode(transaction, code);
  if (!factor.recoveryCodeHashes.includes(codeHash)) throw createWrongFactorError("secondFactorCode");
  const recoveryCodeHashes = factor.recoveryCodeHashes.filter((hash) => hash !== codeHash);
  await factors.saveRecord({ ...factor, recoveryCodeHashes });
  await sendSecurityNotice(transaction, user, { type: "recoveryCodeUsed" });
}
