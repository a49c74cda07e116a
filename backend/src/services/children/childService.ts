import { randomUUID } from "node:crypto";
import {
  getFutureThreshold,
  membershipSchema,
  type Child,
  type ChildChanges,
  type NewChild,
} from "@inchstones/core";
import { DateTime } from "luxon";
import type { CallerMembership } from "../../models/authTokenModel";
import { DEFAULT_WEEK_START_DAY, type ChildRecord } from "../../models/tables/children";
import type { MembershipRecord } from "../../models/tables/memberships";
import { lockCallerUser } from "../accounts/accountService";
import { reloadCaller } from "../accounts/tokenService";
import { loadUnreadCounts } from "../activity/activityService";
import {
  authorize,
  createForbiddenError,
  requireConfirmedEmail,
  runWithCircleLock,
  type Caller,
} from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { extractCheckedChanges } from "../editConflicts";
import { loadFileIds } from "../files/attachments";
import { requireBelowLimit } from "../growthLimits";
import { mergeEditedFields, omitEditedFields } from "../repeatedCreation";
import { pinChildPastVisits } from "../schedule/appointmentLifecycle";
import { createFieldError } from "../serviceError";

/** Builds the caller's view of the child of each of `memberships`. */
async function loadChildren(
  context: ServiceContext,
  userId: string,
  memberships: CallerMembership[],
): Promise<Child[]> {
  const { store, clock } = context;
  const orgIds = memberships.flatMap((membership) => membership.assignmentPeriods.map(({ orgId }) => orgId));
  const [children, lastSessionTimes, orgs, revisions, getFileIds] = await Promise.all([
    store.children.listChildren(memberships.map((membership) => membership.childId)),
    store.lastSessions.findLastSessionTimes(userId, memberships, getFutureThreshold(clock.now())),
    orgIds.length > 0 ? store.orgs.listOrgs(orgIds) : [],
    store.revisions.listRevisions(memberships),
    loadFileIds(
      context,
      "child",
      memberships.map(({ childId }) => ({ id: childId })),
    ),
  ]);
  const getDisplayName = await loadDisplayNames(
    context,
    children.map((child) => child.ownerId),
  );

  return memberships.flatMap((membership, index) => {
    const child = children.find(({ id }) => id === membership.childId);
    if (!child) return [];
    return {
      id: child.id,
      firstName: child.firstName,
      dob: child.dob,
      notes: child.notes,
      photoId: getFileIds(child.id)?.[0],
      timeZone: child.timeZone,
      weekStartDay: child.weekStartDay,
      ownerId: child.ownerId,
      ownerName: getDisplayName(child.ownerId),
      createdAt: child.createdAt.toISOString(),
      lastSessionAt: lastSessionTimes.get(child.id)?.toISOString() ?? null,
      revision: revisions[index]!,
      membership: membershipSchema.parse(membership),
      assignedOrgs: orgs
        .filter(({ id }) => membership.assignmentPeriods.some(({ orgId, to }) => orgId === id && to === null))
        .map(({ id, name }) => ({ id, name })),
      assignmentPeriods: membership.assignmentPeriods.flatMap((period) => {
        const org = orgs.find(({ id }) => id === period.orgId);
        return org ? { ...period, orgName: org.name } : [];
      }),
      unreadable: child.unreadable,
    };
  });
}

async function loadChild(context: ServiceContext, membership: CallerMembership): Promise<Child> {
  const [child] = await loadChildren(context, membership.userId, [membership]);
  if (!child) throw createForbiddenError();
  return child;
}

function validateBirthDate({ clock }: ServiceContext, { dob, timeZone }: ChildRecord): void {
  if (dob && DateTime.fromISO(dob, { zone: timeZone }).toJSDate() > clock.now()) {
    throw createFieldError("dob", "errors.futureBirthDate");
  }
}

export async function listChildren(context: ServiceContext, caller: Caller): Promise<Child[]> {
  const [children, getUnreadCounts] = await Promise.all([
    loadChildren(context, caller.userId, caller.memberships),
    loadUnreadCounts(context, caller.memberships),
  ]);
  return children
    .map((child) => ({ ...child, ...getUnreadCounts(child.id) }))
    .sort((a, b) => a.firstName.localeCompare(b.firstName) || a.createdAt.localeCompare(b.createdAt));
}

export async function getChild(context: ServiceContext, caller: Caller, childId: string): Promise<Child> {
  return loadChild(context, authorize(context, caller, childId, "read"));
}

async function changeChild(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  selectChanges: (stored: ChildRecord) => Partial<ChildRecord>,
): Promise<Child> {
  await runWithCircleLock(context, caller, childId, "manageCircle", async (transaction, { child }) => {
    const updatedChild = { ...child, ...selectChanges(child) };
    validateBirthDate(context, updatedChild);
    if (updatedChild.timeZone !== child.timeZone) await pinChildPastVisits(transaction, child);
    await transaction.store.children.saveChild(updatedChild);
  });
  return getChild(context, caller, childId);
}

export async function createChild(
  context: ServiceContext,
  caller: Caller,
  { id = randomUUID(), ...fields }: NewChild & { id?: string },
): Promise<Child> {
  requireConfirmedEmail(caller);
  const createdAt = context.clock.now();
  const child: ChildRecord = {
    ...fields,
    id,
    weekStartDay: fields.weekStartDay ?? DEFAULT_WEEK_START_DAY,
    ownerId: caller.userId,
    createdAt,
    deletedAt: null,
    editedFields: [],
  };
  validateBirthDate(context, child);
  const membership: MembershipRecord = {
    id: randomUUID(),
    childId: child.id,
    userId: caller.userId,
    role: "owner",
    access: "full",
    areaScope: [],
    status: "active",
    source: "direct",
    ownerAccess: null,
    ownerAreaScope: null,
    removedByOwner: false,
    addedBy: caller.userId,
    createdAt,
  };

  const isInserted = await runInTransaction(context, async (transaction) => {
    const { store } = transaction;
    // The lock keeps a concurrent account deletion from missing this child.
    await lockCallerUser(transaction, caller);
    const ownedCount = await store.children.countOwnedChildren(caller.userId);
    if (!(await store.children.insertChild(child))) return false;
    requireBelowLimit("childrenPerOwner", ownedCount);
    requireBelowLimit("circlesPerAccount", await store.memberships.countUserCircles(caller.userId));
    await store.memberships.saveMembership(membership);
    return true;
  });
  if (!isInserted) {
    // The first request may have committed after `caller` was loaded.
    return changeChild(context, await reloadCaller(context, caller), id, (stored) =>
      omitEditedFields(stored, fields),
    );
  }
  const callerMembership = {
    ...membership,
    childTimeZone: child.timeZone,
    assignmentPeriods: [],
  };
  return loadChild(context, callerMembership);
}

export function updateChild(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  input: ChildChanges,
): Promise<Child> {
  return changeChild(context, caller, childId, (stored) => {
    const changes = extractCheckedChanges(stored, input);
    return { ...changes, editedFields: mergeEditedFields(stored, changes) };
  });
}
