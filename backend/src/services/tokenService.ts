import { DAY_MS, HOUR_MS } from "@inchstones/core";
import type { AuthTokenRecord } from "../models/tables/accounts";
import { generateToken, hashToken } from "../security/secrets";
import type { Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { ServiceError } from "./serviceError";

export const TOKEN_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export function createUnauthenticatedError(): ServiceError {
  return new ServiceError("unauthenticated", "Please sign in again.");
}

/** Returns undefined if the token is unknown or has expired. `childIds`, if set, limits the memberships. */
export async function findValidCaller(
  { store, clock }: ServiceContext,
  tokenHash: Buffer,
  childIds?: string[],
): Promise<Caller | undefined> {
  const caller = await store.authTokens.findCaller(tokenHash, childIds);
  const oldestValidMs = clock.now().getTime() - TOKEN_IDLE_TIMEOUT_MS;
  return caller && caller.token.lastUsedAt.getTime() > oldestValidMs ? caller : undefined;
}

/** Returns `caller` with their current memberships, or throws 401 if their token was revoked since it was loaded. */
export async function reloadCaller(context: ServiceContext, caller: Caller): Promise<Caller> {
  const currentCaller = await findValidCaller(context, caller.token.tokenHash);
  if (!currentCaller) throw createUnauthenticatedError();
  return currentCaller;
}

export async function authenticateToken(
  context: ServiceContext,
  token: string | undefined,
  childIds?: string[],
): Promise<Caller> {
  const caller = token ? await findValidCaller(context, hashToken(token), childIds) : undefined;
  if (!caller) throw createUnauthenticatedError();

  const now = context.clock.now();
  if (now.getTime() - caller.token.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
    await context.store.authTokens.updateLastUsed(caller.token.tokenHash, now);
  }
  return caller;
}

export async function issueToken(
  { store, clock }: ServiceContext,
  userId: string,
  method: AuthTokenRecord["method"],
): Promise<string> {
  const token = generateToken();
  const now = clock.now();
  await store.authTokens.insertToken({
    tokenHash: hashToken(token),
    userId,
    method,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

export async function revokeCallerToken({ store }: ServiceContext, caller: Caller): Promise<void> {
  await store.authTokens.deleteToken(caller.token.tokenHash);
  await store.clusterEvents.publishEvent({ type: "tokens.revoked", userId: caller.userId });
}

export async function revokeUserTokens(
  { store }: ServiceContext,
  userId: string,
  exceptTokenHash?: Buffer,
): Promise<void> {
  await store.authTokens.deleteUserTokens(userId, exceptTokenHash);
  await store.clusterEvents.publishEvent({ type: "tokens.revoked", userId });
}
