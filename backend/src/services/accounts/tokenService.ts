import { randomUUID } from "node:crypto";
import {
  DAY_MS,
  hasAccessEnded,
  HOUR_MS,
  LIMITS,
  type ErrorBody,
  type RevocationReason,
  type Translate,
} from "@inchstones/core";
import type { TokenFilter } from "../../models/authTokenModel";
import type { AuthTokenRecord, RevokedTokenRecord } from "../../models/tables/accounts";
import { generateToken, hashToken } from "../../security/secrets";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { ServiceError } from "../serviceError";

export const TOKEN_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export function createUnauthenticatedError(): ServiceError {
  return new ServiceError("unauthenticated", "errors.signInAgain");
}

export class RevokedTokenError extends ServiceError {
  constructor(readonly token: RevokedTokenRecord) {
    super("unauthenticated", "errors.signInAgain");
  }

  override toBody(t: Translate): ErrorBody {
    return { ...super.toBody(t), reason: this.token.reason };
  }
}

/** The 401 for an invalid token, with the reason if it was revoked. */
async function loadTokenError({ store }: ServiceContext, tokenHash: Buffer): Promise<ServiceError> {
  const revokedToken = await store.authTokens.findRevokedToken(tokenHash);
  return revokedToken ? new RevokedTokenError(revokedToken) : createUnauthenticatedError();
}

export function isTokenExpired({ lastUsedAt }: Pick<AuthTokenRecord, "lastUsedAt">, now: Date): boolean {
  return now.getTime() - lastUsedAt.getTime() >= TOKEN_IDLE_TIMEOUT_MS;
}

/**
 * Returns undefined if the token is unknown or has expired. `childIds`, if set, limits the memberships.
 * Those past their end date are left out, whether or not their rows say so yet.
 */
export async function findValidCaller(
  { store, clock }: ServiceContext,
  tokenHash: Buffer,
  childIds?: string[],
): Promise<Caller | undefined> {
  const caller = await store.authTokens.findCaller(tokenHash, childIds);
  const now = clock.now();
  if (!caller || isTokenExpired(caller.token, now)) return undefined;
  const memberships = caller.memberships.filter(
    (membership) => !hasAccessEnded(membership, membership.childTimeZone, now),
  );
  return { ...caller, memberships };
}

/** Returns `caller` with their current memberships, or throws 401 if their token was revoked since it was loaded. */
export async function reloadCaller(context: ServiceContext, caller: Caller): Promise<Caller> {
  const currentCaller = await findValidCaller(context, caller.token.tokenHash);
  if (!currentCaller) throw await loadTokenError(context, caller.token.tokenHash);
  return currentCaller;
}

export async function authenticateToken(
  context: ServiceContext,
  token: string | undefined,
  childIds?: string[],
): Promise<Caller> {
  if (!token) throw createUnauthenticatedError();
  const tokenHash = hashToken(token);
  const caller = await findValidCaller(context, tokenHash, childIds);
  if (!caller) throw await loadTokenError(context, tokenHash);

  const now = context.clock.now();
  if (now.getTime() - caller.token.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
    await context.store.authTokens.updateLastUsed(caller.token.tokenHash, now);
  }
  return caller;
}

export interface TokenOrigin {
  method: AuthTokenRecord["method"];
  deviceName: string | undefined;
}

/** At the limit of sign-ins, ends the least recently used one. Requires the user's row lock. */
export async function issueToken(
  { store, clock }: ServiceContext,
  userId: string,
  { method, deviceName }: TokenOrigin,
): Promise<string> {
  const deletedCount = await store.authTokens.deleteLeastRecentlyUsedTokens(
    userId,
    LIMITS.signInsPerAccount - 1,
  );
  if (deletedCount > 0) await store.clusterEvents.publishEvent({ type: "tokens.revoked", userId });

  const token = generateToken();
  const now = clock.now();
  await store.authTokens.insertToken({
    tokenHash: hashToken(token),
    userId,
    signInId: randomUUID(),
    method,
    deviceName: deviceName || null,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

export async function revokeCallerToken({ store }: ServiceContext, caller: Caller): Promise<void> {
  await store.authTokens.deleteToken(caller.token.tokenHash);
  await store.clusterEvents.publishEvent({ type: "tokens.revoked", userId: caller.userId });
}

interface Revocation extends TokenFilter {
  getReason(tokenHash: Buffer): RevocationReason;
}

export async function revokeUserTokens(
  { store }: Pick<ServiceContext, "store">,
  userId: string,
  { getReason, ...filter }: Revocation,
): Promise<void> {
  const tokens = await store.authTokens.deleteUserTokens(userId, filter);
  if (tokens.length === 0) return;
  await store.authTokens.replaceRevokedTokens(
    userId,
    tokens.map(({ tokenHash, signInId }) => ({ tokenHash, userId, signInId, reason: getReason(tokenHash) })),
  );
  await store.clusterEvents.publishEvent({ type: "tokens.revoked", userId });
}
