import { hasPermission, isParent, isScoped, type Membership } from "@inchstones/core";
import type { ChildHeading } from "../../models/childHeadings";
import type { Filter } from "../../models/recordFilter";
import type { ChildRecord } from "../../models/tables/children";
import type { AppointmentRecord } from "../../models/tables/schedule";
import { authorize, createForbiddenError, findAuthorizedMembership, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { authorizeOrgAdmin } from "../orgs/orgAuthorization";
import { ServiceError } from "../serviceError";

/** How a caller stands to one child's timetable and funded hours: as a member, an admin, or both. */
export interface ScheduleAccess {
  child: Pick<ChildHeading, "id" | "timeZone">;
  membership: Membership | undefined;
  /** The organisations that are linked to the child and that the caller runs. */
  adminOrgIds: string[];
}

export interface LockedScheduleAccess extends ScheduleAccess {
  child: ChildRecord;
}

export type ProviderFilter = Filter<Pick<AppointmentRecord, "childId" | "therapistId" | "orgId">>;

/** A row is in scope if it matches any of the filters. */
export interface VisitScope {
  appointmentFilters: ProviderFilter[];
  /** Only these sessions deliver a visit, so that a status reveals no session that the reader may not see. */
  sessionFilters: ProviderFilter[];
  /** Set if the reader is an organisation, which keeps an unlinked child's time zone as it was at the unlink. */
  orgId?: string;
}

/** The organisations for which `authorizeOrgAdmin` accepts the caller. */
export async function listAdminOrgIds(context: ServiceContext, caller: Caller): Promise<string[]> {
  const orgIds: string[] = [];
  for (const { orgId, role } of await context.store.orgMembers.listUserOrgMemberships(caller.userId)) {
    try {
      if (role === "admin") orgIds.push((await authorizeOrgAdmin(context, caller, orgId)).id);
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
    }
  }
  return orgIds;
}

async function listLinkedAdminOrgIds(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<string[]> {
  const orgIds = await listAdminOrgIds(context, caller);
  const links = orgIds.length > 0 ? await context.store.orgLinks.listChildLinks(childId) : [];
  return links.map(({ orgId }) => orgId).filter((orgId) => orgIds.includes(orgId));
}

/** Throws 403 unless the caller is a member of the circle or an admin of a linked organisation. */
export async function authorizeSchedule(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<ScheduleAccess> {
  const adminOrgIds = await listLinkedAdminOrgIds(context, caller, childId);
  const isAdminOnly = adminOrgIds.length > 0 && !findAuthorizedMembership(caller, childId, "read");
  // The owner may have ended the link after the restored backup was made.
  if (isAdminOnly && (await context.store.holds.hasCircleHold(childId)))
    throw new ServiceError("circle-held", "errors.circleHeld");
  const membership = isAdminOnly ? undefined : authorize(context, caller, childId, "read");
  const [child] = await context.store.deliveries.listChildHeadings([childId]);
  if (!child) throw createForbiddenError();
  return { child, membership, adminOrgIds };
}

/**
 * Runs `work` in a transaction that holds the child's row lock, with the caller's access as it is under that lock.
 * `work` decides what that access allows.
 */
export async function runWithScheduleLock<Result>(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  work: (transaction: ServiceContext, access: LockedScheduleAccess) => Promise<Result>,
): Promise<Result> {
  const initialAccess = await authorizeSchedule(context, caller, childId);
  return runInTransaction(context, async (transaction) => {
    const { store } = transaction;
    const child = await store.children.lockChild(childId);
    if (!child || child.deletedAt) throw createForbiddenError();
    const membership =
      initialAccess.membership && (await store.memberships.findMembership(childId, caller.userId));
    return work(transaction, {
      child,
      membership: hasPermission(membership, "read") ? membership : undefined,
      adminOrgIds: await listLinkedAdminOrgIds(transaction, caller, childId),
    });
  });
}

export function buildVisitScope(filter: ProviderFilter, orgId?: string): VisitScope {
  return { appointmentFilters: [filter], sessionFilters: [filter], orgId };
}

/** What one user sees through their `memberships`. */
export async function loadMemberScope(
  { store }: ServiceContext,
  userId: string,
  memberships: Membership[],
): Promise<VisitScope> {
  const shares = await store.getModel("timetableShares").listRecords({ where: { userId } });
  const selectChildren = (predicate: (membership: Membership) => boolean): ProviderFilter => ({
    childId: { in: memberships.filter(predicate).map(({ childId }) => childId) },
  });
  const ownFilter = { ...selectChildren(() => true), therapistId: userId };
  return {
    appointmentFilters: [
      ownFilter,
      selectChildren((membership) => isParent(membership) || shares.some(({ id }) => id === membership.id)),
    ],
    sessionFilters: [ownFilter, selectChildren((membership) => !isScoped(membership))],
  };
}
