import {
  computeAssignedGrant,
  hasPermission,
  isSameAreaScope,
  membershipSchema,
  type Member,
  type MemberChanges,
  type MemberList,
} from "@inchstones/core";
import { keyBy, union, uniq } from "es-toolkit";
import type { MembershipRecord } from "../models/tables/memberships";
import type { AssignmentRecord } from "../models/tables/orgs";
import { recordAccessChange } from "./accessChanges";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "./authorization";
import { validateAreaScope } from "./careAreaService";
import type { ServiceContext } from "./context";
import { extractCheckedChanges } from "./editConflicts";
import { endMembership } from "./membershipRemoval";
import { acceptRepeatedWrite } from "./repeatedWrites";
import { settleCircle, settleLockedCircle } from "./revocationService";
import { ServiceError } from "./serviceError";

export interface MembershipKey {
  childId: string;
  membershipId: string;
}

/** Throws 403 unless the membership, of any status, belongs to `childId`. */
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
  if (membership.status !== "active") throw new ServiceError("conflict", "errors.memberGone");
  return membership;
}

/** Loads the names and organisations of `memberships`, and returns a function that serializes any of them. */
async function loadMemberSerializer(
  context: ServiceContext,
  memberships: MembershipRecord[],
  assignments: AssignmentRecord[],
): Promise<(membership: MembershipRecord) => Member> {
  const userIds = memberships.map((membership) => membership.userId);
  const [users, orgs] = await Promise.all([
    context.store.users.listUsers(userIds),
    context.store.orgs.listOrgs(uniq(assignments.map((assignment) => assignment.orgId))),
  ]);
  const usersById = keyBy(users, ({ id }) => id);

  return (membership) => ({
    ...membershipSchema.parse(membership),
    displayName: usersById[membership.userId]?.displayName ?? context.t("labels.formerMember"),
    profession: usersById[membership.userId]?.profession,
    source: membership.source,
    orgs: orgs
      .filter((org) =>
        assignments.some(({ orgId, therapistId }) => orgId === org.id && therapistId === membership.userId),
      )
      .map(({ id, name }) => ({ id, name })),
  });
}

/** The former members among `memberships` whom a linked organisation could assign if the owner allowed it. */
async function listBlockedMemberships(
  { store }: ServiceContext,
  childId: string,
  memberships: MembershipRecord[],
): Promise<(MembershipRecord & { missingAreas?: string[] })[]> {
  const formerMemberships = memberships.filter(({ status }) => status === "removed");
  if (formerMemberships.length === 0) return [];
  const links = await store.orgLinks.listChildLinks(childId);
  const rosterMembers = await store.orgMembers.listMembersAmong(
    links.map(({ orgId }) => orgId),
    formerMemberships.map(({ userId }) => userId),
  );

  return formerMemberships.flatMap((membership) => {
    const ownLinks = links.filter((link) =>
      rosterMembers.some(
        ({ orgId, userId, status }) =>
          orgId === link.orgId && userId === membership.userId && status === "active",
      ),
    );
    const missingAreas = ownLinks
      .filter(({ areaScope }) => !computeAssignedGrant(membership, { before: [], after: [areaScope] }))
      .flatMap(({ areaScope }) => areaScope);
    if (missingAreas.length > 0) return { ...membership, missingAreas: uniq(missingAreas) };
    const isAssignable = membership.role === "therapist" || ownLinks.length > 0;
    return membership.removedByOwner && isAssignable ? membership : [];
  });
}

/** Settles the circle first if needed, so that nobody is listed whose access has ended. */
async function listSettledAssignments(context: ServiceContext, childId: string): Promise<AssignmentRecord[]> {
  const assignments = await context.store.assignments.listChildAssignments(childId);
  if (!assignments.some(({ revokedAt }) => revokedAt)) return assignments;
  await settleCircle(context, childId);
  return context.store.assignments.listChildAssignments(childId);
}

export async function listMembers(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<MemberList> {
  const canManageCircle = hasPermission(authorize(context, caller, childId, "read"), "manageCircle");
  const assignments = await listSettledAssignments(context, childId);
  const memberships = await context.store.memberships.listMemberships(childId);
  const serializeMember = await loadMemberSerializer(context, memberships, assignments);
  const members = memberships
    .filter(({ status }) => status === "active")
    .sort((a, b) => Number(b.role === "owner") - Number(a.role === "owner"))
    .map(serializeMember);
  if (!canManageCircle) return { members, removedTherapists: [] };

  const blockedMemberships = await listBlockedMemberships(context, childId, memberships);
  return {
    members,
    removedTherapists: blockedMemberships.map((blocked) => ({
      ...serializeMember(blocked),
      missingAreas: blocked.missingAreas,
    })),
    leavingMembers: memberships.filter(({ status }) => status === "suspended").map(serializeMember),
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
      await settleLockedCircle(transaction, childId);
      const current = await loadActiveMembership(transaction, key);
      if (current.role === "owner") throw new ServiceError("conflict", "errors.ownerAccessFixed");
      const { access = current.access, areaScope = current.areaScope } = extractCheckedChanges(
        current,
        changes,
      );
      await validateAreaScope(transaction, areaScope);

      const grant = {
        access,
        areaScope,
        ownerAccess: changes.access ?? current.ownerAccess,
        ownerAreaScope: changes.areaScope ?? current.ownerAreaScope,
      };
      await transaction.store.memberships.updateMembership(current.id, grant);
      const updated = { ...current, ...grant };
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
  const assignments = await context.store.assignments.listChildAssignments(childId);
  const serializeMember = await loadMemberSerializer(context, [membership], assignments);
  return serializeMember(membership);
}

async function endCircleMembership(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
): Promise<void> {
  const isLeaving = authorize(context, caller, key.childId, "read").id === key.membershipId;
  const permission = isLeaving ? "read" : "manageCircle";
  await runWithCircleLock(context, caller, key.childId, permission, async (transaction) => {
    const membership = await loadMembership(transaction, key);
    if (membership.removedByOwner) return;
    if (membership.role === "owner") {
      throw new ServiceError("conflict", "errors.ownerRequired");
    }
    await endMembership(transaction, membership, { actorId: caller.userId, removedByOwner: !isLeaving });
  });
}

/** The owner removes another member, or a member removes their own membership to leave. */
export function removeMember(context: ServiceContext, caller: Caller, key: MembershipKey): Promise<void> {
  return acceptRepeatedWrite({
    write: () => endCircleMembership(context, caller, key),
    async isAlreadyDone() {
      const own = await context.store.memberships.findMembership(key.childId, caller.userId);
      return own?.id === key.membershipId && own.status === "removed" && !own.removedByOwner;
    },
  });
}

/** Lifts the owner's removal of a former member, and adds `addedAreas` to the areas that the owner chose for them. */
export function allowReassignment(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
  addedAreas: string[] = [],
): Promise<void> {
  return runWithCircleLock(context, caller, key.childId, "manageCircle", async (transaction) => {
    const membership = await loadMembership(transaction, key);
    await validateAreaScope(transaction, addedAreas);
    const chosenAreas = membership.ownerAreaScope ?? [];
    const isWidened = chosenAreas.length > 0 && addedAreas.some((areaKey) => !chosenAreas.includes(areaKey));
    if (membership.status !== "removed" || !(membership.removedByOwner || isWidened)) return;

    const ownerAreaScope = isWidened ? union(chosenAreas, addedAreas) : membership.ownerAreaScope;
    await transaction.store.memberships.updateMembership(membership.id, {
      removedByOwner: false,
      ownerAreaScope,
    });
    await recordAccessChange(transaction, {
      type: "reassignment-allowed",
      childId: key.childId,
      actorId: caller.userId,
      subjectId: membership.userId,
      details: isWidened ? { areaScope: addedAreas } : null,
    });
  });
}
