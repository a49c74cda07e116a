import { randomUUID } from "node:crypto";
import {
  computeAssignedGrant,
  hasPermission,
  type Assignment,
  type LinkedChild,
  type TherapistAccess,
} from "@inchstones/core";
import { groupBy } from "es-toolkit";
import { buildAssignmentMail } from "../../mail/orgMail";
import type { AssigneeRecord } from "../../models/assignmentModel";
import type { ChildRecord } from "../../models/tables/children";
import type { MembershipRecord } from "../../models/tables/memberships";
import type { OrgChildLinkRecord } from "../../models/tables/orgs";
import type { Caller } from "../authorization";
import { recordAccessChange } from "../circle/accessChanges";
import { requireRoomInCircle } from "../circle/membershipLimits";
import { settleLockedCircle } from "../circle/revocationService";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { requireBelowLimit } from "../growthLimits";
import { requireNoCircleHold } from "../holds/circleHoldService";
import { enqueueMail } from "../mailService";
import { ServiceError } from "../serviceError";
import { endAssignments, listAssignments, listLinkScopes } from "./assignedAccess";
import { authorizeOrgAdmin, runWithOrgLock } from "./orgAuthorization";
import { loadChildNames } from "./orgChildNames";

/** Locks a child who is linked to the organisation. The 403 is the same whether or not the child exists. */
async function lockLinkedChild(
  { store }: ServiceContext,
  { orgId, childId }: Assignment,
): Promise<{ child: ChildRecord; link: OrgChildLinkRecord }> {
  const link = await store.orgLinks.findLink(orgId, childId);
  const child = link?.status === "active" && (await store.children.lockChild(childId));
  if (!link || !child || child.deletedAt) {
    throw new ServiceError("forbidden", "errors.childNotLinked");
  }
  return { child, link };
}

/** The membership that the therapist holds once `assignment` is added through `link`. */
async function buildAssignedMembership(
  transaction: ServiceContext,
  assignment: Assignment,
  link: OrgChildLinkRecord,
  adminId: string,
): Promise<MembershipRecord> {
  const { childId, therapistId } = assignment;
  const existing = await transaction.store.memberships.findMembership(childId, therapistId);
  const isMember = existing !== undefined && existing.status !== "removed";
  if (isMember && existing.source === "direct") return existing;
  if (existing?.expiredOrgIds) throw new ServiceError("forbidden", "security.errors.accessEnded");
  if (existing?.removedByOwner) throw new ServiceError("forbidden", "errors.therapistRemoved");

  const scopes = await listLinkScopes(transaction, assignment);
  const grant = computeAssignedGrant(existing, { before: scopes, after: [...scopes, link.areaScope] });
  if (!grant) {
    throw new ServiceError("forbidden", "errors.areasNotShared");
  }

  if (isMember) return { ...existing, ...grant };
  await requireRoomInCircle(transaction, childId, therapistId);
  return {
    ...grant,
    id: existing?.id ?? randomUUID(),
    childId,
    userId: therapistId,
    role: "therapist",
    status: "active",
    source: "org",
    ownerAccess: existing?.ownerAccess ?? null,
    ownerAreaScope: existing?.ownerAreaScope ?? null,
    removedByOwner: false,
    endsOn: existing?.endsOn ?? null,
    addedBy: adminId,
    createdAt: transaction.clock.now(),
  };
}

async function notifyOwner(
  transaction: ServiceContext,
  { ownerId, therapistId, orgName }: { ownerId: string; therapistId: string; orgName: string },
): Promise<void> {
  const owner = await transaction.store.users.findUser(ownerId);
  if (!owner) throw new Error(`No user with ownerId ${ownerId}`);
  const getDisplayName = await loadDisplayNames(transaction, [therapistId]);
  await enqueueMail(
    transaction,
    buildAssignmentMail({ to: owner, orgName, therapistName: getDisplayName(therapistId) }),
  );
}

/** Tells the organisation whether and until when its people can work, but not their access level or areas. */
function listAccessExceptions(assignees: AssigneeRecord[]): TherapistAccess[] | undefined {
  const exceptions = assignees
    .map((assignee) => ({
      therapistId: assignee.therapistId,
      canLogSessions: hasPermission(assignee, "logSession"),
      isInvitedByFamily: assignee.source === "direct",
      endsOn: (assignee.isAssigned && assignee.endsOn) || undefined,
    }))
    .filter(
      ({ canLogSessions, isInvitedByFamily, endsOn }) => !canLogSessions || isInvitedByFamily || endsOn,
    );
  return exceptions.length > 0 ? exceptions : undefined;
}

export async function listLinkedChildren(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
): Promise<LinkedChild[]> {
  await authorizeOrgAdmin(context, caller, orgId);
  const { store } = context;
  const childIds = (await store.orgLinks.listOrgLinks(orgId)).map((link) => link.childId);
  const namesByChildId = await loadChildNames(context, orgId, childIds);
  const assigneesByChildId = groupBy(await store.assignments.listAssignees(orgId), ({ childId }) => childId);

  return [...namesByChildId]
    .map(([id, names]) => {
      const assignees = assigneesByChildId[id] ?? [];
      return {
        id,
        ...names,
        therapistIds: assignees.filter(({ isAssigned }) => isAssigned).map(({ therapistId }) => therapistId),
        accessExceptions: listAccessExceptions(assignees),
      };
    })
    .sort((a, b) => a.firstName.localeCompare(b.firstName) || a.ownerName.localeCompare(b.ownerName));
}

/** Repeating an active assignment changes nothing, so a retry is safe. */
export function assignTherapist(
  context: ServiceContext,
  caller: Caller,
  assignment: Assignment,
): Promise<void> {
  const { orgId, childId, therapistId } = assignment;
  return runWithOrgLock(context, caller, orgId, async (transaction, org) => {
    const { store, clock } = transaction;
    const { child, link } = await lockLinkedChild(transaction, assignment);
    await requireNoCircleHold(transaction, childId);
    const rosterMember = await store.orgMembers.findOrgMember(orgId, therapistId);
    if (rosterMember?.status !== "active") throw new ServiceError("forbidden", "errors.notOnRoster");
    await settleLockedCircle(transaction, childId);
    if ((await listAssignments(transaction, assignment)).length > 0) return;
    requireBelowLimit("assignmentsPerOrg", await store.assignments.countOrgAssignments(orgId));

    const membership = await buildAssignedMembership(transaction, assignment, link, caller.userId);
    await store.memberships.saveMembership(membership);
    await store.assignments.saveAssignment({
      ...assignment,
      active: true,
      createdAt: clock.now(),
      revokedAt: null,
      revokedBy: null,
    });
    await recordAccessChange(transaction, {
      type: "therapist-assigned",
      childId,
      orgId,
      actorId: caller.userId,
      subjectId: therapistId,
      details: { role: membership.role, access: membership.access, areaScope: membership.areaScope },
    });
    await notifyOwner(transaction, { ownerId: child.ownerId, therapistId, orgName: org.name });
  });
}

export function unassignTherapist(
  context: ServiceContext,
  caller: Caller,
  assignment: Assignment,
): Promise<void> {
  return runWithOrgLock(context, caller, assignment.orgId, async (transaction) => {
    await lockLinkedChild(transaction, assignment);
    await endAssignments(transaction, assignment, caller.userId);
  });
}
