import {
  hasPermission,
  isSameAreaScope,
  membershipSchema,
  type Member,
  type MemberChanges,
  type MemberList,
} from "@inchstones/core";
import type { MembershipRecord } from "../models/tables/memberships";
import { recordAccessChange } from "./accessChanges";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "./authorization";
import { validateAreaScope } from "./careAreaService";
import type { ServiceContext } from "./context";
import { loadDisplayNames } from "./displayNames";
import { extractCheckedChanges } from "./editConflicts";
import { endMembership } from "./membershipRemoval";
import { ServiceError } from "./serviceError";

export interface MembershipKey {
  childId: string;
  membershipId: string;
}

/** Throws 403 unless the membership, active or removed, belongs to `childId`. */
export async function loadMembership(
  { store }: ServiceContext,
  { childId, membershipId }: MembershipKey,
): Promise<MembershipRecord> {
  const membership = (await store.memberships.listMemberships(childId)).find(({ id }) => id === membershipId);
  if (!membership) throw createForbiddenError();
  return membership;
}

async function loadActiveMembership(context: ServiceContext, key: MembershipKey): Promise<MembershipRecord> {
  const membership = await loadMembership(context, key);
  if (membership.status !== "active")
    throw new ServiceError("conflict", "This person is no longer in the circle.");
  return membership;
}

/** Loads the names and organisations of `memberships`, and returns a function that serializes any of them. */
async function loadMemberSerializer(
  context: ServiceContext,
  childId: string,
  memberships: MembershipRecord[],
): Promise<(membership: MembershipRecord) => Member> {
  const userIds = memberships.map((membership) => membership.userId);
  const [getDisplayName, assignments] = await Promise.all([
    loadDisplayNames(context, userIds),
    context.store.assignments.listChildAssignments(childId),
  ]);
  const orgs = await context.store.orgs.listOrgs(assignments.map((assignment) => assignment.orgId));

  return (membership) => ({
    ...membershipSchema.parse(membership),
    displayName: getDisplayName(membership.userId),
    source: membership.source,
    orgs: orgs
      .filter((org) =>
        assignments.some(({ orgId, therapistId }) => orgId === org.id && therapistId === membership.userId),
      )
      .map(({ id, name }) => ({ id, name })),
  });
}

export async function listMembers(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<MemberList> {
  const canManageCircle = hasPermission(authorize(context, caller, childId, "read"), "manageCircle");
  const memberships = await context.store.memberships.listMemberships(childId);
  const serializeMember = await loadMemberSerializer(context, childId, memberships);
  const activeMemberships = memberships
    .filter(({ status }) => status === "active")
    .sort((a, b) => Number(b.role === "owner") - Number(a.role === "owner"));
  const removedTherapists = memberships.filter(
    ({ role, removedByOwner }) => role === "therapist" && removedByOwner,
  );
  return {
    members: activeMemberships.map(serializeMember),
    removedTherapists: canManageCircle ? removedTherapists.map(serializeMember) : [],
  };
}

function hasSameAccess(a: MembershipRecord, b: MembershipRecord): boolean {
  return a.access === b.access && isSameAreaScope(a.areaScope, b.areaScope);
}

export async function updateMember(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
  changes: MemberChanges,
): Promise<Member> {
  const { childId } = key;
  const membership = await runWithCircleLock(
    context,
    caller,
    childId,
    "manageCircle",
    async (transaction) => {
      const current = await loadActiveMembership(transaction, key);
      if (current.role === "owner")
        throw new ServiceError("conflict", "The owner always has full access to all areas.");
      const { access = current.access, areaScope = current.areaScope } = extractCheckedChanges(
        current,
        changes,
      );
      await validateAreaScope(transaction, areaScope);

      const updated: MembershipRecord = {
        ...current,
        access,
        areaScope,
        ownerAccess: changes.access ?? current.ownerAccess,
        ownerAreaScope: changes.areaScope ?? current.ownerAreaScope,
      };
      await transaction.store.memberships.saveMembership(updated);
      if (!hasSameAccess(current, updated)) {
        await recordAccessChange(transaction, {
          type: "member-changed",
          childId,
          actorId: caller.userId,
          subjectId: current.userId,
          details: { access, areaScope },
        });
      }
      return updated;
    },
  );
  const serializeMember = await loadMemberSerializer(context, childId, [membership]);
  return serializeMember(membership);
}

/** The owner removes another member, or a member removes their own membership to leave. */
export async function removeMember(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
): Promise<void> {
  const isLeaving = authorize(context, caller, key.childId, "read").id === key.membershipId;
  const permission = isLeaving ? "read" : "manageCircle";
  await runWithCircleLock(context, caller, key.childId, permission, async (transaction) => {
    const membership = await loadActiveMembership(transaction, key);
    if (membership.role === "owner") {
      throw new ServiceError(
        "conflict",
        "A circle needs an owner. Make another parent the owner before you leave.",
      );
    }
    await endMembership(transaction, membership, { actorId: caller.userId, removedByOwner: !isLeaving });
  });
}

export function allowReassignment(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
): Promise<void> {
  return runWithCircleLock(context, caller, key.childId, "manageCircle", async (transaction) => {
    const membership = await loadMembership(transaction, key);
    if (!membership.removedByOwner) return;
    await transaction.store.memberships.saveMembership({ ...membership, removedByOwner: false });
    await recordAccessChange(transaction, {
      type: "reassignment-allowed",
      childId: key.childId,
      actorId: caller.userId,
      subjectId: membership.userId,
    });
  });
}
