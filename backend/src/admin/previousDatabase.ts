import { pick } from "es-toolkit";
import {
  listActiveAdmins,
  findCircleOwnerIds,
  replaceOrgAdmins,
  unconfirmOtherAccounts,
} from "../models/restoredOwnership";
import { generateConfirmedUsers, type Connection } from "./connection";
import { repeatHandover } from "./handover";

/** Resolves to the ids of the copied accounts. One with a damaged row keeps the backup's version. */
async function copyAccounts(previous: Connection, { client, store }: Connection): Promise<Set<string>> {
  const copiedIds = new Set<string>();
  for await (const user of generateConfirmedUsers(previous)) {
    const factor = user.hasSecondFactor
      ? await previous.store.getModel("secondFactors").findRecord(user.id)
      : undefined;
    if (user.unreadable || (user.hasSecondFactor && !factor?.secret)) continue;

    // A deletion request also hides children and suspends memberships, which are as in the backup.
    const restoredUser = (await store.users.findUser(user.id)) ?? user;
    await unconfirmOtherAccounts(client, user);
    await store.users.saveUser({ ...user, ...pick(restoredUser, ["deletionRequestedAt", "keepPosts"]) });
    if (factor) await store.getModel("secondFactors").saveRecord(factor);
    copiedIds.add(user.id);
  }
  return copiedIds;
}

/**
 * Copies the accounts, each circle's owner and each organisation's admins from the database that a restore replaces.
 * Resolves to the ids of the accounts whose credentials are now current.
 */
export async function copyCurrentAccess(previous: Connection, restored: Connection): Promise<Set<string>> {
  const copiedIds = await copyAccounts(previous, restored);
  const currentOwnerIds = await findCircleOwnerIds(previous.client);
  for (const [childId, restoredOwnerId] of await findCircleOwnerIds(restored.client)) {
    const ownerId = currentOwnerIds.get(childId) ?? restoredOwnerId;
    if (ownerId !== restoredOwnerId && (await restored.store.users.findUser(ownerId)))
      await repeatHandover(restored.store, childId, ownerId);
  }
  await replaceOrgAdmins(restored.client, await listActiveAdmins(previous.client));
  return copiedIds;
}
