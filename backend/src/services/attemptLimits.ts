import { ATTEMPT_WINDOW_MINUTES } from "@inchstones/core";
import type { AttemptPolicy } from "../ports/attemptLimiter";
import { computeKeyedHash } from "../security/secrets";
import type { ServiceContext } from "./context";
import { ServiceError } from "./serviceError";

/** Attempts per window. The limits per IP address leave room for a whole clinic behind one router. */
const ATTEMPT_LIMITS = {
  password: { perAccount: 10, perIpAddress: 150 },
  /** Signing in with such a password is no failure, yet also tries it on the address's confirmed account. */
  unconfirmedPassword: { perAccount: 10, perIpAddress: 150 },
  signInMail: { perAccount: 6, perIpAddress: 150 },
  confirmationMail: { perAccount: 6, perIpAddress: 150 },
  emailCode: { perAccount: 15, perIpAddress: 150 },
  secondFactor: { perAccount: 10, perIpAddress: 150 },
  /** Invite codes and organisation link codes. */
  sharedCode: { perAccount: 10, perIpAddress: 100 },
  inviteMail: { perAccount: 120, perIpAddress: 600 },
} as const;

export interface Attempt {
  kind: keyof typeof ATTEMPT_LIMITS;
  /** The email address or user id that the attempt counts against. */
  account: string;
  ipAddress: string;
}

type Counter = [policy: AttemptPolicy, key: string];

function listCounters(
  context: ServiceContext,
  { kind, account, ipAddress }: Attempt,
): [accountCounter: Counter, ipCounter: Counter] {
  const { perAccount, perIpAddress } = ATTEMPT_LIMITS[kind];
  const windowSeconds = ATTEMPT_WINDOW_MINUTES * 60;
  const hashKey = (value: string): string =>
    computeKeyedHash(context.indexKey, "attempt", value).toString("base64url");
  return [
    [{ name: `${kind}.account`, maxAttempts: perAccount, windowSeconds }, hashKey(account)],
    [{ name: `${kind}.ip`, maxAttempts: perIpAddress, windowSeconds }, hashKey(ipAddress)],
  ];
}

function createRateLimitError(): ServiceError {
  return new ServiceError("rate-limited", "errors.tooManyAttempts", { minutes: ATTEMPT_WINDOW_MINUTES });
}

async function refundAttempt(context: ServiceContext, attempt: Attempt): Promise<void> {
  await Promise.all(
    listCounters(context, attempt).map((counter) => context.attemptLimiter.refundAttempt(...counter)),
  );
}

/**
 * Counts `attempt`. Resolves to false at the account's limit, and throws 429 at the IP address's.
 * Call it outside transactions: the limiter takes its own connection.
 */
export async function tryCountAttempt(context: ServiceContext, attempt: Attempt): Promise<boolean> {
  const { attemptLimiter } = context;
  const [accountCounter, ipCounter] = listCounters(context, attempt);

  // An attempt that one limit refuses does not count against the other. So a blocked IP address cannot lock
  // further accounts, and one locked account cannot block everyone behind its router.
  if (!(await attemptLimiter.consumeAttempt(...ipCounter))) throw createRateLimitError();
  if (await attemptLimiter.consumeAttempt(...accountCounter)) return true;
  await refundAttempt(context, attempt);
  return false;
}

/** Counts `attempt`, or throws 429 at either limit. Call it outside transactions. */
export async function countAttempt(context: ServiceContext, attempt: Attempt): Promise<void> {
  if (!(await tryCountAttempt(context, attempt))) throw createRateLimitError();
}

/** Counts `attempt` only if `work` throws. It is counted first so that parallel guesses cannot exceed the limit. */
export async function limitFailedAttempts<Result>(
  context: ServiceContext,
  attempt: Attempt,
  work: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(context, attempt);
  const result = await work();
  await refundAttempt(context, attempt);
  return result;
}

/** Clears the account's counter and leaves the IP address's. Call it outside transactions. */
export async function resetAccountAttempts(context: ServiceContext, attempt: Attempt): Promise<void> {
  const [accountCounter] = listCounters(context, attempt);
  await context.attemptLimiter.resetAttempts(...accountCounter);
}
