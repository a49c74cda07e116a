import { randomUUID } from "node:crypto";
import {
  isSecondFactorMissing,
  type NewOrg,
  type Org,
  type OrgChanges,
  type RosterRole,
} from "@inchstones/core";
import type { OrgRecord } from "../../models/tables/orgs";
import { computeKeyedHash, generateCode } from "../../security/secrets";
import { lockCallerUser } from "../accounts/accountService";
import { requireConfirmedEmail, type Caller } from "../authorization";
import { requireRoomOnRoster } from "../circle/membershipLimits";
import { revokeAssignments, settleFirstCircles } from "../circle/revocationService";
import { runInTransaction, type ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { mergeEditedFields, omitEditedFields } from "../repeatedCreation";
import { acceptRepeatedWrite } from "../repeatedWrites";
import { ServiceError } from "../serviceError";
import { runWithOrgLock } from "./orgAuthorization";

function serializeOrg(org: OrgRecord, caller: Caller, role: RosterRole): Org {
  const { id, name, timeZone, createdBy, requiresSecondFactor } = org;
  const linkCode = role === "admin" && !isSecondFactorMissing(org, caller) ? org.linkCode : undefined;
  return { id, name, timeZone, createdBy, role, requiresSecondFactor, linkCode };
}

function generateLinkCode({ indexKey }: ServiceContext): Pick<OrgRecord, "linkCode" | "linkCodeHash"> {
  const linkCode = generateCode();
  return { linkCode, linkCodeHash: computeKeyedHash(indexKey, "link-code", linkCode) };
}

export async function listOrgs({ store }: ServiceContext, caller: Caller): Promise<Org[]> {
  const memberships = await store.orgMembers.listUserOrgMemberships(caller.userId);
  const rolesByOrgId = new Map(
    memberships.filter(({ status }) => status === "active").map(({ orgId, role }) => [orgId, role]),
  );
  if (rolesByOrgId.size === 0) return [];
  return (await store.orgs.listOrgs([...rolesByOrgId.keys()]))
    .map((org) => serializeOrg(org, caller, rolesByOrgId.get(org.id) ?? "therapist"))
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
}

async function recheckRosterSockets({ store }: ServiceContext, orgId: string): Promise<void> {
  for (const { userId, status } of await store.orgMembers.listOrgMembers(orgId)) {
    if (status === "active") await store.clusterEvents.publishEvent({ type: "user-access.changed", userId });
  }
}

function changeOrg(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  buildChanges: (org: OrgRecord) => Partial<OrgRecord>,
): Promise<Org> {
  return runWithOrgLock(context, caller, orgId, async (transaction, org) => {
    const updatedOrg = { ...org, ...buildChanges(org) };
    await transaction.store.orgs.saveOrg(updatedOrg);
    if (updatedOrg.requiresSecondFactor && !org.requiresSecondFactor)
      await recheckRosterSockets(transaction, orgId);
    return serializeOrg(updatedOrg, caller, "admin");
  });
}

/** A retry with the same `id` updates the organisation, because the form may have been edited in between. */
export async function createOrg(
  context: ServiceContext,
  caller: Caller,
  { id = randomUUID(), ...fields }: NewOrg & { id?: string },
): Promise<Org> {
  requireConfirmedEmail(caller);
  const { userId } = caller;
  const createdAt = context.clock.now();
  const org: OrgRecord = {
    ...fields,
    ...generateLinkCode(context),
    id,
    requiresSecondFactor: false,
    createdBy: userId,
    createdAt,
    closedAt: null,
    closedBy: null,
  };

  const isInserted = await runInTransaction(context, async (transaction) => {
    const { store } = transaction;
    // The lock keeps a concurrent account deletion from missing this organisation.
    await lockCallerUser(transaction, caller);
    if (!(await store.orgs.insertOrg(org))) return false;
    await requireRoomOnRoster(transaction, org.id, userId);
    await store.orgMembers.saveOrgMember({
      orgId: org.id,
      userId,
      role: "admin",
      status: "active",
      createdAt,
      removedAt: null,
    });
    return true;
  });
  if (isInserted) return serializeOrg(org, caller, "admin");
  return changeOrg(context, caller, id, ({ editedFields = [] }) =>
    omitEditedFields({ editedFields }, fields),
  );
}

export function updateOrg(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  changes: OrgChanges,
): Promise<Org> {
  return changeOrg(context, caller, orgId, ({ editedFields = [], ...org }) => {
    const fields = extractCheckedChanges(org, changes);
    // An admin without one could not turn the requirement off again.
    if (fields.requiresSecondFactor && !caller.hasSecondFactor)
      throw new ServiceError("conflict", "security.errors.adminFirst");
    return { ...fields, editedFields: mergeEditedFields({ editedFields }, fields) };
  });
}

/** Changes nothing if `replacedCode` is no longer the code, so a retry is safe. */
export function replaceLinkCode(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  replacedCode?: string,
): Promise<Org> {
  return changeOrg(context, caller, orgId, ({ linkCode }) =>
    replacedCode && replacedCode !== linkCode ? {} : generateLinkCode(context),
  );
}

/** Requires the organisation's row lock. Resolves to the children whose circles need settling. */
export async function closeLockedOrg(
  transaction: ServiceContext,
  org: OrgRecord,
  actorId: string,
): Promise<string[]> {
  const { store, clock } = transaction;
  await revokeAssignments(transaction, { orgId: org.id }, actorId);
  await store.orgMembers.removeAllOrgMembers(org.id);
  await store.invites.revokePendingInvites({ orgId: org.id });
  await store.orgs.saveOrg({ ...org, closedAt: clock.now(), closedBy: actorId });
  return (await store.orgLinks.listOrgLinks(org.id)).map((link) => link.childId);
}

export function closeOrg(context: ServiceContext, caller: Caller, orgId: string): Promise<void> {
  return acceptRepeatedWrite({
    async write() {
      const childIds = await runWithOrgLock(context, caller, orgId, (transaction, org) =>
        closeLockedOrg(transaction, org, caller.userId),
      );
      await settleFirstCircles(context, childIds);
    },
    isAlreadyDone: async () => (await context.store.orgs.findOrg(orgId))?.closedBy === caller.userId,
  });
}
