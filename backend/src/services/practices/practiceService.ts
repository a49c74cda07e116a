import {
  canManagePractices,
  hasPermission,
  isAreaInScope,
  type FileHolder,
  type NewPractice,
  type Practice,
  type PracticeChanges,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import type { PracticeRecord } from "../../models/tables/practices";
import { createForbiddenError, runWithCircleLock, type Caller, type LockedCircle } from "../authorization";
import { insertUnlessRetried, runWithLockedRecord } from "../childRecords";
import type { ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { addFiles, eraseHeldFiles, listFileIds, replaceFiles } from "../files/attachments";
import { requireBelowLimit } from "../growthLimits";
import { mergeEditedFields, omitEditedFields } from "../repeatedCreation";
import { ServiceError } from "../serviceError";
import { serializePractice } from "./practiceReadService";

/** Throws 403 unless the caller may log the practice's goal. */
export function runWithLockedPractice<Result>(
  context: ServiceContext,
  caller: Caller,
  id: string,
  work: (transaction: ServiceContext, practice: PracticeRecord, circle: LockedCircle) => Promise<Result>,
): Promise<Result> {
  return runWithLockedRecord(context, caller, { tableName: "practices", id, permission: "logSession" }, work);
}

export function requireNotDeleted({ deletedAt }: PracticeRecord): void {
  if (deletedAt) throw new ServiceError("conflict", "practices.errors.deleted");
}

export async function createPractice(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { id, goalId, fileIds, ...fields }: NewPractice,
): Promise<Practice> {
  const saved = await runWithCircleLock(
    context,
    caller,
    childId,
    "logSession",
    async (transaction, { membership }) => {
      const { store, clock } = transaction;
      const model = store.getModel("practices");
      // The lock keeps the goal from being deleted before the practice refers to it.
      const goal = await store.getModel("goals").lockRecord(goalId);
      if (
        !canManagePractices(membership) ||
        goal?.childId !== childId ||
        !isAreaInScope(membership, goal.areaKey)
      )
        throw createForbiddenError();

      const record: PracticeRecord = {
        ...fields,
        id,
        childId,
        goalId,
        authorId: caller.userId,
        editedFields: [],
        createdAt: clock.now(),
        endedAt: null,
        deletedAt: null,
      };
      const practiceCount = await model.countRecords({ where: { childId } });
      const stored = await insertUnlessRetried(transaction, "practices", record);
      if (stored && stored.goalId !== goalId) throw createForbiddenError();
      if (stored) requireNotDeleted(stored);
      else requireBelowLimit("practicesPerChild", practiceCount);
      await addFiles(transaction, caller.userId, { type: "practice", id, childId }, fileIds);
      if (!stored) return record;

      const corrected = { ...stored, ...omitEditedFields(stored, fields) };
      if (!isEqual(corrected, stored)) await model.saveRecord(corrected);
      return corrected;
    },
  );
  return serializePractice(context, saved);
}

export async function updatePractice(
  context: ServiceContext,
  caller: Caller,
  practiceId: string,
  input: PracticeChanges,
): Promise<Practice> {
  const saved = await runWithLockedPractice(
    context,
    caller,
    practiceId,
    async (transaction, stored, { membership }) => {
      const { store, clock } = transaction;
      if (!canManagePractices(membership)) throw createForbiddenError();
      requireNotDeleted(stored);
      const wasEnded = stored.endedAt !== null;
      const holder: FileHolder = { type: "practice", id: practiceId, childId: stored.childId };
      const {
        isEnded = wasEnded,
        fileIds,
        ...changes
      } = extractCheckedChanges(
        { ...stored, isEnded: wasEnded, fileIds: await listFileIds(transaction, holder) },
        input,
      );
      await replaceFiles(transaction, caller.userId, holder, fileIds);
      const updated = {
        ...stored,
        ...changes,
        editedFields: mergeEditedFields(stored, changes),
        endedAt: isEnded ? (stored.endedAt ?? clock.now()) : null,
      };
      if (!isEqual(updated, stored)) await store.getModel("practices").saveRecord(updated);
      return updated;
    },
  );
  return serializePractice(context, saved);
}

export function deletePractice(context: ServiceContext, caller: Caller, practiceId: string): Promise<void> {
  return runWithLockedPractice(context, caller, practiceId, async (transaction, stored, { membership }) => {
    const { store, clock } = transaction;
    if (stored.authorId !== caller.userId && !hasPermission(membership, "manageCircle"))
      throw createForbiddenError();
    if (stored.deletedAt) return;
    await eraseHeldFiles(transaction, "practice", practiceId);
    await store.getModel("checkIns").deleteRecords({ where: { practiceId } });
    await store.getModel("practices").saveRecord({
      ...stored,
      title: "",
      instructions: "",
      link: "",
      unreadable: undefined,
      deletedAt: clock.now(),
    });
  });
}
