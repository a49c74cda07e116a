import {
  formatInGroups,
  MINUTE_MS,
  RECOVERY_CODE_COUNT,
  RECOVERY_CODE_LENGTH,
  type FullProof,
  type SecondFactorSetup,
  type SecondFactorStatus,
} from "@inchstones/core";
import { range } from "es-toolkit";
import type { UserRecord } from "../../models/tables/accounts";
import type { SecondFactorRecord } from "../../models/tables/security";
import { deriveCode, generateToken } from "../../security/secrets";
import { findTotpCounter, generateTotpSetup, getTotpStepTime } from "../../security/totp";
import { limitFailedAttempts } from "../attemptLimits";
import type { Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { ServiceError } from "../serviceError";
import { verifyAccountProof, type ProofSubmission } from "./accountProof";
import { lockCallerUser } from "./accountService";
import {
  createWrongFactorError,
  hashRecoveryCode,
  limitSecondFactorAttempts,
  redeemSecondFactor,
} from "./secondFactorCheck";
import { sendSecurityNotice } from "./securityNotices";
import { revokeUserTokens } from "./tokenService";

const CONFIRMATION_RETRY_MS = 10 * MINUTE_MS;

type FullProofSubmission = FullProof & ProofSubmission;

export async function getSecondFactorStatus(
  { store }: ServiceContext,
  caller: Caller,
): Promise<SecondFactorStatus> {
  const factor = await store.getModel("secondFactors").findRecord(caller.userId);
  return { isEnabled: caller.hasSecondFactor, recoveryCodeCount: factor?.recoveryCodeHashes.length ?? 0 };
}

export async function startSecondFactor(
  context: ServiceContext,
  caller: Caller,
  proof: ProofSubmission,
): Promise<SecondFactorSetup> {
  const runChange = await verifyAccountProof(context, caller, proof);
  return runChange(async ({ store }, user) => {
    // Otherwise the first factor alone could replace the second.
    if (user.hasSecondFactor) throw new ServiceError("conflict", "security.errors.alreadyOn");
    const setup = generateTotpSetup(user.email);
    await store.getModel("secondFactors").saveRecord({
      id: user.id,
      secret: setup.secret,
      setupTokenHash: caller.token.tokenHash,
      setupCounter: null,
      lastCounter: 0,
      recoveryCodeHashes: [],
    });
    return setup;
  });
}

function deriveRecoveryCodes(
  context: ServiceContext,
  seed: string,
): { recoveryCodes: string[]; recoveryCodeHashes: string[] } {
  const codes = range(RECOVERY_CODE_COUNT).map((index) =>
    deriveCode(context.indexKey, `${seed}:${index}`, RECOVERY_CODE_LENGTH),
  );
  return {
    recoveryCodes: codes.map((code) => formatInGroups(code, "-")),
    recoveryCodeHashes: codes.map((code) => hashRecoveryCode(context, code)),
  };
}

function isRepeatedConfirmation(
  { secret, setupCounter }: SecondFactorRecord,
  code: string,
  now: Date,
): boolean {
  if (setupCounter === null) return false;
  const confirmedAt = getTotpStepTime(setupCounter);
  if (now.getTime() - confirmedAt.getTime() > CONFIRMATION_RETRY_MS) return false;
  return findTotpCounter(secret, code, confirmedAt) === setupCounter;
}

async function enableSecondFactor(
  transaction: ServiceContext,
  caller: Caller,
  code: string,
): Promise<string[]> {
  const { store, clock } = transaction;
  const { tokenHash } = caller.token;
  const user = await lockCallerUser(transaction, caller);
  const factor = await store.getModel("secondFactors").findRecord(user.id);
  if (!factor?.secret || !factor.setupTokenHash.equals(tokenHash))
    throw new ServiceError("conflict", "security.errors.noSetup");
  const { recoveryCodes, recoveryCodeHashes } = deriveRecoveryCodes(transaction, factor.secret);
  if (isRepeatedConfirmation(factor, code, clock.now())) return recoveryCodes;
  const counter = findTotpCounter(factor.secret, code, clock.now());
  if (counter === null || user.hasSecondFactor) throw createWrongFactorError("code");

  await store.users.saveUser({ ...user, hasSecondFactor: true });
  // Every token of an account with a second factor has then given it.
  await revokeUserTokens(transaction, user.id, {
    getReason: () => "second-factor-changed",
    exceptTokenHash: tokenHash,
  });
  await sendSecurityNotice(transaction, user, { type: "secondFactorOn" });
  await store
    .getModel("secondFactors")
    .saveRecord({ ...factor, setupCounter: counter, lastCounter: counter, recoveryCodeHashes });
  return recoveryCodes;
}

/** A retry gets the same recovery codes, so a first request that arrives late cannot replace those that were saved. */
export function confirmSecondFactor(
  context: ServiceContext,
  caller: Caller,
  code: string,
  ipAddress: string,
): Promise<string[]> {
  return limitFailedAttempts(context, { kind: "secondFactor", account: caller.userId, ipAddress }, () =>
    runInTransaction(context, (transaction) => enableSecondFactor(transaction, caller, code)),
  );
}

/** Checks both factors, and runs `work` under the user's row lock. */
async function runWithFullProof<Result>(
  context: ServiceContext,
  caller: Caller,
  proof: FullProofSubmission,
  work: (transaction: ServiceContext, user: UserRecord) => Promise<Result>,
): Promise<Result> {
  const { userId: id, hasSecondFactor } = caller;
  const runChange = await verifyAccountProof(context, caller, proof);
  return limitSecondFactorAttempts(context, { id, hasSecondFactor }, proof, () =>
    runChange(async (transaction, user) => {
      await redeemSecondFactor(transaction, user, proof.secondFactorCode);
      return work(transaction, user);
    }),
  );
}

export function replaceRecoveryCodes(
  context: ServiceContext,
  caller: Caller,
  proof: FullProofSubmission,
): Promise<string[]> {
  return runWithFullProof(context, caller, proof, async (transaction, user) => {
    const factor = await transaction.store.getModel("secondFactors").findRecord(user.id);
    if (!factor || !user.hasSecondFactor) throw new ServiceError("conflict", "security.errors.notOn");
    await sendSecurityNotice(transaction, user, { type: "recoveryCodesReplaced" });
    const { recoveryCodes, recoveryCodeHashes } = deriveRecoveryCodes(transaction, generateToken());
    await transaction.store
      .getModel("secondFactors")
      .saveRecord({ ...factor, setupCounter: null, recoveryCodeHashes });
    return recoveryCodes;
  });
}

/** Requires the user's row lock. */
export async function deleteSecondFactor(
  transaction: Pick<ServiceContext, "store" | "clock">,
  user: UserRecord,
): Promise<void> {
  const { store } = transaction;
  await store.getModel("secondFactors").deleteRecords({ where: { id: user.id } });
  await store.users.saveUser({ ...user, hasSecondFactor: false });
  // An organisation may now hold back access.
  await store.clusterEvents.publishEvent({ type: "user-access.changed", userId: user.id });
  await sendSecurityNotice(transaction, user, { type: "secondFactorOff" });
}

/** Succeeds if there is no second factor, so a retry is safe. */
export async function removeSecondFactor(
  context: ServiceContext,
  caller: Caller,
  proof: FullProofSubmission,
): Promise<void> {
  if (caller.hasSecondFactor) await runWithFullProof(context, caller, proof, deleteSecondFactor);
}
