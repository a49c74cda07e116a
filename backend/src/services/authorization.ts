import { hasPermission, isAreaInScope, isScoped, type Permission } from "@inchstones/core";
import type { CallerMembership, CallerRecord } from "../models/authTokenModel";
import type { ChildRecord } from "../models/tables/children";
import type { MembershipRecord } from "../models/tables/memberships";
import { runInTransaction, type ServiceContext } from "./context";
import { ServiceError } from "./serviceError";

export type Caller = CallerRecord;

/** The same error whether or not the requested record exists. */
export function createForbiddenError(): ServiceError {
  return new ServiceError("forbidden", "errors.forbidden");
}

export function createSecondFactorRequiredError(): ServiceError {
  return new ServiceError("second-factor-required", "security.errors.orgRequires");
}

function createRefusal(caller: Caller, childId: string): ServiceError {
  if (caller.heldChildIds.includes(childId)) return new ServiceError("circle-held", "errors.circleHeld");
  return caller.withheldChildIds.includes(childId)
    ? createSecondFactorRequiredError()
    : createForbiddenError();
}

export function findAuthorizedMembership(
  caller: Caller,
  childId: string,
  permission: Permission,
): CallerMembership | undefined {
  const membership = caller.memberships.find((candidate) => candidate.childId === childId);
  return hasPermission(membership, permission) ? membership : undefined;
}

/** The access check for every request about a child. Returns the caller's membership or throws 403. */
export function authorize(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  permission: Permission,
): CallerMembership {
  const membership = findAuthorizedMembership(caller, childId, permission);
  if (!membership) throw createRefusal(caller, childId);
  context.readRecorder.recordRead(membership);
  return membership;
}

export interface LockedCircle {
  child: ChildRecord;
  /** The caller's membership, read after the lock was taken. */
  membership: MembershipRecord;
}

/** The row of a membership also holds the areas that an organisation has revoked or withholds. */
function limitToAuthorizedAreas(stored: MembershipRecord, authorized: CallerMembership): MembershipRecord {
  if (!isScoped(authorized)) return stored;
  const areaScope = authorized.areaScope.filter((areaKey) => isAreaInScope(stored, areaKey));
  if (areaScope.length === 0) throw createForbiddenError();
  return { ...stored, areaScope };
}

/**
 * Runs `work` in a transaction that holds the child's row lock, which serializes all changes to a circle.
 * `permission` is checked again under the lock, because a concurrent change may have withdrawn it.
 */
export async function runWithCircleLock<Result>(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  permission: Permission,
  work: (transaction: ServiceContext, circle: LockedCircle) => Promise<Result>,
): Promise<Result> {
  const authorized = authorize(context, caller, childId, permission);
  return runInTransaction(context, async (transaction) => {
    const child = await transaction.store.children.lockChild(childId);
    const membership = await transaction.store.memberships.findMembership(childId, caller.userId);
    if (!child || child.deletedAt || !membership || !hasPermission(membership, permission))
      throw createForbiddenError();
    return work(transaction, { child, membership: limitToAuthorizedAreas(membership, authorized) });
  });
}

export function requireConfirmedEmail(caller: Caller): void {
  if (!caller.emailConfirmed) {
    throw new ServiceError("email-unconfirmed", "errors.emailUnconfirmed");
  }
}
