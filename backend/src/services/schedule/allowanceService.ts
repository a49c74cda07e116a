import {
  areSpansOverlapping,
  compareAllowances,
  countAttendance,
  isParent,
  type Allowance,
  type AllowanceChanges,
  type Attendance,
  type DateSpan,
  type Membership,
  type NewAllowance,
} from "@inchstones/core";
import { difference } from "es-toolkit";
import type { AllowanceRecord } from "../../models/tables/allowances";
import { createForbiddenError, type Caller } from "../authorization";
import { insertUnlessRetried } from "../childRecords";
import type { ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, ServiceError } from "../serviceError";
import { measureAllowances, serializeAllowances, type MeasuredAllowance } from "./allowanceUsage";
import {
  authorizeSchedule,
  loadMemberScope,
  runWithScheduleLock,
  type ScheduleAccess,
} from "./scheduleAccess";
import { loadVisits, validateSpan } from "./visitService";

/** Five years. */
const MAX_ALLOWANCE_DAYS = 1_827;

function isFamily({ membership }: Pick<ScheduleAccess, "membership">): boolean {
  return membership !== undefined && isParent(membership);
}

/** An allowance is kept by the parents, or by the admins of the organisation that owns it. */
function isKeeper(access: ScheduleAccess, { isOrgOwned, orgId }: AllowanceRecord): boolean {
  return isOrgOwned ? access.adminOrgIds.includes(orgId!) : isFamily(access);
}

function isOrgUnlinked({ orgId }: AllowanceRecord, linkedOrgIds: string[]): boolean {
  return orgId !== null && !linkedOrgIds.includes(orgId);
}

async function listLinkedOrgIds({ store }: ServiceContext, childId: string): Promise<string[]> {
  return (await store.orgLinks.listChildLinks(childId)).map(({ orgId }) => orgId);
}

/** All of the child's allowances, or with `orgId` only that organisation's own. */
async function measureChildAllowances(
  context: ServiceContext,
  childId: string,
  options: { orgId?: string; throughDate?: string } = {},
): Promise<MeasuredAllowance[]> {
  const ownerFilter = options.orgId ? { orgId: options.orgId, isOrgOwned: true } : {};
  const records = await context.store
    .getModel("allowances")
    .listRecords({ where: { childId, deletedAt: null, ...ownerFilter } });
  const linkedOrgIds = await listLinkedOrgIds(context, childId);
  return measureAllowances(
    context,
    records.map((record) => ({ ...record, isOrgUnlinked: isOrgUnlinked(record, linkedOrgIds) })),
    options,
  );
}

async function loadVisibleAllowances(context: ServiceContext, access: ScheduleAccess): Promise<Allowance[]> {
  const measured: MeasuredAllowance[] = [];
  for (const options of isFamily(access) ? [{}] : access.adminOrgIds.map((orgId) => ({ orgId })))
    measured.push(...(await measureChildAllowances(context, access.child.id, options)));
  return serializeAllowances(context, measured.sort(compareAllowances));
}

export async function listAllowances(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<Allowance[]> {
  return loadVisibleAllowances(context, await authorizeSchedule(context, caller, childId));
}

/** A child's attendance within `span`, and their allowances as they stood at its end, as the member may see them. */
export async function loadHoursAndAttendance(
  context: ServiceContext,
  membership: Membership,
  span: DateSpan,
): Promise<{ attendance: Attendance; allowances: Allowance[] }> {
  const visits = await loadVisits(
    context,
    await loadMemberScope(context, membership.userId, [membership]),
    span,
  );
  const measured = isParent(membership)
    ? await measureChildAllowances(context, membership.childId, { throughDate: span.to })
    : [];
  return {
    attendance: countAttendance(visits, context.clock.now()),
    allowances: await serializeAllowances(
      context,
      measured.filter((allowance) => areSpansOverlapping(allowance, span)),
    ),
  };
}

async function loadAllowance(
  context: ServiceContext,
  access: ScheduleAccess,
  id: string,
): Promise<Allowance> {
  const allowance = (await loadVisibleAllowances(context, access)).find((candidate) => candidate.id === id);
  if (!allowance) throw new ServiceError("conflict", "allowances.errors.deleted");
  return allowance;
}

/** Those whom a new or changed allowance may name. An organisation learns of nobody that it has not assigned. */
async function listEligibleTherapistIds(
  { store }: ServiceContext,
  { childId, orgId, isOrgOwned }: AllowanceRecord,
): Promise<string[]> {
  if (!isOrgOwned) return (await store.memberships.listMemberships(childId)).map(({ userId }) => userId);
  return (await store.assignments.listChildAssignments(childId))
    .filter((assignment) => assignment.orgId === orgId)
    .map(({ therapistId }) => therapistId);
}

async function validateAllowance(
  context: ServiceContext,
  record: AllowanceRecord,
  storedTherapistIds: string[],
): Promise<void> {
  const { childId, orgId, therapistIds } = record;
  validateSpan(record, MAX_ALLOWANCE_DAYS);
  if (orgId && !(await context.store.orgLinks.findLink(orgId, childId)))
    throw createFieldError("orgId", "allowances.errors.chooseProvider");
  const eligibleIds = [...storedTherapistIds, ...(await listEligibleTherapistIds(context, record))];
  if ((!orgId && therapistIds.length === 0) || difference(therapistIds, eligibleIds).length > 0)
    throw createFieldError("therapistIds", "allowances.errors.chooseProvider");
}

function resolveOwner(
  access: ScheduleAccess,
  { orgId, isOrgOwned }: NewAllowance,
): Pick<AllowanceRecord, "orgId" | "isOrgOwned"> {
  if (isFamily(access) && !isOrgOwned) return { orgId, isOrgOwned: false };
  const [adminOrgId, ...otherOrgIds] = access.adminOrgIds.filter((id) => orgId === null || id === orgId);
  if (!adminOrgId) throw createForbiddenError();
  if (otherOrgIds.length > 0) throw createFieldError("orgId", "schedule.errors.chooseOrg", "org-required");
  return { orgId: adminOrgId, isOrgOwned: true };
}

export function createAllowance(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  input: NewAllowance,
): Promise<Allowance> {
  return runWithScheduleLock(context, caller, childId, async (transaction, access) => {
    const record: AllowanceRecord = {
      ...input,
      ...resolveOwner(access, input),
      childId,
      authorId: caller.userId,
      createdAt: transaction.clock.now(),
      deletedAt: null,
      isRetainedByOrg: false,
    };
    await validateAllowance(transaction, record, []);
    const allowanceCount = await transaction.store
      .getModel("allowances")
      .countRecords({ where: { childId } });
    const stored = await insertUnlessRetried(transaction, "allowances", record);
    if (!stored) requireBelowLimit("allowancesPerChild", allowanceCount);
    return loadAllowance(transaction, access, record.id);
  });
}

/** Runs `work` for those who can read the allowance. `work` decides whether they can change it. */
async function runWithLockedAllowance<Result>(
  context: ServiceContext,
  caller: Caller,
  id: string,
  work: (transaction: ServiceContext, stored: AllowanceRecord, access: ScheduleAccess) => Promise<Result>,
): Promise<Result> {
  const childId = (await context.store.getModel("allowances").findRecord(id))?.childId;
  if (!childId) throw createForbiddenError();
  return runWithScheduleLock(context, caller, childId, async (transaction, access) => {
    const stored = await transaction.store.getModel("allowances").lockRecord(id);
    if (!stored || !(isFamily(access) || isKeeper(access, stored))) throw createForbiddenError();
    return work(transaction, stored, access);
  });
}

export function updateAllowance(
  context: ServiceContext,
  caller: Caller,
  id: string,
  changes: AllowanceChanges,
): Promise<Allowance> {
  return runWithLockedAllowance(context, caller, id, async (transaction, stored, access) => {
    if (!isKeeper(access, stored)) throw createForbiddenError();
    if (stored.deletedAt) throw new ServiceError("conflict", "allowances.errors.deleted");
    const updated = { ...stored, ...extractCheckedChanges(stored, changes) };
    if (stored.isOrgOwned && updated.orgId !== stored.orgId) throw createForbiddenError();
    await validateAllowance(transaction, updated, stored.therapistIds);
    await transaction.store.getModel("allowances").saveRecord(updated);
    return loadAllowance(transaction, access, id);
  });
}

export function deleteAllowance(context: ServiceContext, caller: Caller, id: string): Promise<void> {
  return runWithLockedAllowance(context, caller, id, async (transaction, stored, access) => {
    if (stored.deletedAt) return;
    const isRetainedByOrg = !isKeeper(access, stored);
    if (isRetainedByOrg && !isOrgUnlinked(stored, await listLinkedOrgIds(transaction, stored.childId)))
      throw createForbiddenError();
    await transaction.store
      .getModel("allowances")
      .saveRecord({ ...stored, name: "", deletedAt: transaction.clock.now(), isRetainedByOrg });
  });
}
