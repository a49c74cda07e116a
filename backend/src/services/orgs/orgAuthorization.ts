import { isSecondFactorMissing } from "@inchstones/core";
import type { OrgRecord } from "../../models/tables/orgs";
import { createForbiddenError, createSecondFactorRequiredError, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";

/** Returns the organisation if it is open and the caller is one of its active admins. Throws 403 otherwise. */
export async function authorizeOrgAdmin(
  { store }: ServiceContext,
  caller: Caller,
  orgId: string,
): Promise<OrgRecord> {
  const member = await store.orgMembers.findOrgMember(orgId, caller.userId);
  if (member?.status !== "active" || member.role !== "admin") throw createForbiddenError();
  const org = await store.orgs.findOrg(orgId);
  if (!org || org.closedAt) throw createForbiddenError();
  if (isSecondFactorMissing(org, caller)) throw createSecondFactorRequiredError();
  return org;
}

/**
 * Runs `work` in a transaction that holds the organisation's row lock, which serializes all changes to its
 * roster, links and assignments. The caller is authorized again under the lock, because a concurrent change
 * may have withdrawn their role.
 */
export async function runWithOrgLock<Result>(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  work: (transaction: ServiceContext, org: OrgRecord) => Promise<Result>,
): Promise<Result> {
  await authorizeOrgAdmin(context, caller, orgId);
  return runInTransaction(context, async (transaction) => {
    await transaction.store.orgs.lockOrg(orgId);
    return work(transaction, await authorizeOrgAdmin(transaction, caller, orgId));
  });
}
