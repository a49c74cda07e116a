import type { ActiveSignIn } from "@inchstones/core";
import { orderBy } from "es-toolkit";
import type { TokenFilter } from "../../models/authTokenModel";
import { createForbiddenError, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { lockCallerUser } from "./accountService";
import { isTokenExpired, revokeUserTokens } from "./tokenService";

export async function listSignIns({ store, clock }: ServiceContext, caller: Caller): Promise<ActiveSignIn[]> {
  const signIns = (await store.authTokens.listUserTokens(caller.userId))
    .filter((token) => !isTokenExpired(token, clock.now()))
    .map((token) => ({
      id: token.signInId,
      isCurrent: token.tokenHash.equals(caller.token.tokenHash),
      deviceName: token.deviceName,
      createdAt: token.createdAt.toISOString(),
      lastUsedAt: token.lastUsedAt.toISOString(),
    }));
  return orderBy(signIns, ["isCurrent", "lastUsedAt"], ["desc", "desc"]);
}

async function revokeSignIns(
  transaction: ServiceContext,
  caller: Caller,
  filter: TokenFilter,
): Promise<void> {
  await lockCallerUser(transaction, caller);
  await revokeUserTokens(transaction, caller.userId, { ...filter, getReason: () => "ended-elsewhere" });
}

/** Throws 403 unless the sign-in is the caller's. A retry finds it among the revoked ones. */
export function endSignIn(context: ServiceContext, caller: Caller, signInId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await revokeSignIns(transaction, caller, { signInId });
    const revokedTokens = await transaction.store.authTokens.listRevokedTokens(caller.userId);
    if (!revokedTokens.some((token) => token.signInId === signInId)) throw createForbiddenError();
  });
}

export function endOtherSignIns(context: ServiceContext, caller: Caller): Promise<void> {
  return runInTransaction(context, (transaction) =>
    revokeSignIns(transaction, caller, { exceptTokenHash: caller.token.tokenHash }),
  );
}
