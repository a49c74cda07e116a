import { randomUUID } from "node:crypto";
import type { Changes, NewOrg, Org, RosterRole } from "@inchstones/core";
import type { OrgRecord } from "../models/tables/orgs";
import { computeKeyedHash, generateCode } from "../security/secrets";
import { lockCallerUser } from "./accountService";
import { requireConfirmedEmail, type Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { extractCheckedChanges } from "./editConflicts";
import { requireRoomOnRoster } from "./membershipLimits";
import { runWithOrgLock } from "./orgAuthorization";
import { mergeEditedFields, omitEditedFields } from "./repeatedCreation";
import { acceptRepeatedWrite } from "./repeatedWrites";
import { revokeAssignments, settleFirstCircles } from "./revocationService";

function serializeOrg({ id, name, timeZone, createdBy, linkCode }: OrgRecord, role: RosterRole): Org {
  return { id, name, timeZone, createdBy, role, linkCode: role === "admin" ? linkCode : undefined };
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
    .map((org) => serializeOrg(org, rolesByOrgId.get(org.id) ?? "therapist"))
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
}

function changeOrg(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  buildChanges: (org: OrgRecord) => Partial<OrgRecord>,
): Promise<Org> {
  return runWithOrgLock(context, caller, orgId, async ({ store }, org) => {
    const updatedOrg = { ...org, ...buildChanges(org) };
    await store.orgs.saveOrg(updatedOrg);
    return serializeOrg(updatedOrg, "admin");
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
    });
    return true;
  });
  if (isInserted) return serializeOrg(org, "admin");
  return changeOrg(context, caller, id, ({ editedFields = [] }) =>
    omitEditedFields({ editedFields }, fields),
  );
}

export function updateOrg(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  changes: Changes<NewOrg>,
): Promise<Org> {
  return changeOrg(context, caller, orgId, ({ editedFields = [], ...org }) => {
    const fields = extractCheckedChanges(org, changes);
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
