import { randomUUID } from "node:crypto";
import { canRequestGoalAccess, type AccessRequest } from "@inchstones/core";
import { createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import { listReadableRecords, runWithLockedRecord } from "../childRecords";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { ServiceError } from "../serviceError";
import { updateMember } from "./membershipService";

export async function listAccessRequests(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AccessRequest[]> {
  const records = await listReadableRecords(
    context,
    caller,
    { tableName: "accessRequests", childId },
    { where: {}, orderBy: ["createdAt", "id"] },
  );
  const getDisplayName = await loadDisplayNames(
    context,
    records.map(({ authorId }) => authorId),
  );
  return records.map(({ id, authorId, status, createdAt }) => ({
    id,
    authorId,
    authorName: getDisplayName(authorId),
    status,
    createdAt: createdAt.toISOString(),
  }));
}

export function createAccessRequest(context: ServiceContext, caller: Caller, childId: string): Promise<void> {
  return runWithCircleLock(context, caller, childId, "read", async ({ store, clock }, { membership }) => {
    if (!canRequestGoalAccess(membership)) throw createForbiddenError();
    const model = store.getModel("accessRequests");
    const member = { childId, authorId: caller.userId };
    if ((await model.countRecords({ where: { ...member, status: "waiting" } })) > 0) return;
    // A new id, so that a repeated answer to the earlier request cannot answer this one.
    await model.deleteRecords({ where: member });
    await model.insertRecord({ ...member, id: randomUUID(), status: "waiting", createdAt: clock.now() });
  });
}

export function answerAccessRequest(
  context: ServiceContext,
  caller: Caller,
  id: string,
  isGranted: boolean,
): Promise<void> {
  const target = { tableName: "accessRequests", id, permission: "manageCircle" } as const;
  return runWithLockedRecord(context, caller, target, async (transaction, request) => {
    const { store } = transaction;
    const { childId, authorId } = request;
    const status = isGranted ? "granted" : "declined";
    if (request.status === status) return;
    const member = await store.memberships.findMembership(childId, authorId);
    if (request.status !== "waiting" || !member || (isGranted && !canRequestGoalAccess(member)))
      throw new ServiceError("conflict", "accessRequests.errors.notWaiting");

    await store.getModel("accessRequests").saveRecord({ ...request, status });
    if (isGranted)
      await updateMember(transaction, caller, { childId, membershipId: member.id }, { access: "full" });
  });
}

export function withdrawAccessRequest(context: ServiceContext, caller: Caller, id: string): Promise<void> {
  const target = { tableName: "accessRequests", id, permission: "read" } as const;
  return runWithLockedRecord(context, caller, target, async ({ store }, request) => {
    if (request.authorId !== caller.userId) throw createForbiddenError();
    if (request.status === "waiting")
      await store.getModel("accessRequests").saveRecord({ ...request, status: "closed" });
  });
}
