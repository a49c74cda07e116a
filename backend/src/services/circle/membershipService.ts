import { hasAccessEnded, isSameAreaScope, type Member, type MemberChanges } from "@inchstones/core";
import { union } from "es-toolkit";
import type { ChildRecord } from "../../models/tables/children";
import type { MembershipRecord } from "../../models/tables/memberships";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { validateAreaScope } from "../goals/careAreaService";
import { acceptRepeatedWrite } from "../repeatedWrites";
import { ServiceError } from "../serviceError";
import { recordAccessChange } from "./accessChanges";
import { loadMemberSerializer } from "./memberListService";
import { endExpiredMemberships, endMembership } from "./membershipRemoval";
import { lockForRenewal, renewMembership } from "./membershipRenewal";
import { settleLockedCircle } from "./revocationService";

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

async function applyMemberChanges(
  transaction: ServiceContext,
  child: ChildRecord,
  stored: MembershipRecord,
  changes: MemberChanges,
): Promise<void> {
  if (stored.role === "owner") throw new ServiceError("conflict", "errors.ownerAccessFixed");
  const isExtension = Boolean(stored.expiredOrgIds) && changes.endsOn !== undefined;
  if (stored.status !== "active" && !isExtension) throw new ServiceError("conflict", "errors.memberGone");
  const storedEndDate = stored.endsOn ?? null;
  const { endsOn = storedEndDate } = extractCheckedChanges({ ...stored, endsOn: storedEndDate }, changes);
  if (isExtension && hasAccessEnded({ endsOn }, child.timeZone, transaction.clock.now())) return;

  const current = isExtension ? await renewMembership(transaction, stored, child.timeZone) : stored;
  const { access = current.access, areaScope = current.areaScope } = changes;
  await validateAreaScope(transaction, areaScope);
  await transaction.store.memberships.updateMembership(current.id, {
    access,
    areaScope,
    endsOn,
    ownerAccess: changes.access ?? current.ownerAccess,
    ownerAreaScope: changes.areaScope ?? current.ownerAreaScope,
  });

  const isEndDateChanged = endsOn !== storedEndDate;
  if (access === current.access && isSameAreaScope(areaScope, current.areaScope) && !isEndDateChanged) return;
  await recordAccessChange(transaction, {
    type: "member-changed",
    childId: child.id,
    actorId: child.ownerId,
    subjectId: current.userId,
    details: { access, areaScope, ...(isEndDateChanged && { endsOn }) },
  });
}

/** An `endsOn` that has passed ends the membership at once, and a later one renews a membership that has ended. */
export async function updateMember(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
  changes: MemberChanges,
): Promise<Member> {
  const { childId } = key;
  authorize(context, caller, childId, "manageCircle");
  const membership = await runInTransaction(context, async (transaction) => {
    if (changes.endsOn !== undefined)
      await lockForRenewal(transaction, await loadMembership(transaction, key));
    return runWithCircleLock(
      transaction,
      caller,
      childId,
      "manageCircle",
      async (_transaction, { child }) => {
        await settleLockedCircle(transaction, childId);
        await applyMemberChanges(transaction, child, await loadMembership(transaction, key), changes);
        // A backdated end takes effect now, so that the visits since that day stay in the record.
        if (changes.endsOn) await endExpiredMemberships(transaction, childId, context.clock.now());
        return loadMembership(transaction, key);
      },
    );
  });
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
    if (membership.removedByOwner && !membership.expiredOrgIds) return;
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
      endsOn: membership.expiredOrgIds ? null : membership.endsOn,
      expiredOrgIds: null,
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
