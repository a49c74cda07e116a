import { findReceivedStartError, hasPermission, type NewCheckIn, type Practice } from "@inchstones/core";
import { DateTime } from "luxon";
import type { CheckInRecord, PracticeRecord } from "../../models/tables/practices";
import { createForbiddenError, type Caller, type LockedCircle } from "../authorization";
import { insertUnlessRetried } from "../childRecords";
import { resolveClientInstant } from "../clientInstants";
import type { ServiceContext } from "../context";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError } from "../serviceError";
import { serializePractice } from "./practiceReadService";
import { requireNotDeleted, runWithLockedPractice } from "./practiceService";

/** Inserts the caller's check-in and resolves to undefined, or resolves to the stored one if this is a retry. */
async function insertCheckIn(
  transaction: ServiceContext,
  { id: practiceId, childId, goalId }: PracticeRecord,
  { child, membership }: LockedCircle,
  fields: Pick<CheckInRecord, "id" | "outcome" | "comment" | "occurredAt" | "deletedAt">,
): Promise<CheckInRecord | undefined> {
  const model = transaction.store.getModel("checkIns");
  const time = DateTime.fromJSDate(fields.occurredAt, { zone: child.timeZone });
  const sameDay = { gte: time.startOf("day").toJSDate(), lte: time.endOf("day").toJSDate() };
  const dayCount = await model.countRecords({ where: { childId, occurredAt: sameDay, deletedAt: null } });
  const practiceCount = await model.countRecords({ where: { practiceId } });

  const record = { ...fields, practiceId, childId, goalId, authorId: membership.userId };
  const stored = await insertUnlessRetried(transaction, "checkIns", record);
  if (stored && stored.practiceId !== practiceId) throw createForbiddenError();
  if (stored) return stored;
  requireBelowLimit("checkInsPerPractice", practiceCount);
  if (!fields.deletedAt) requireBelowLimit("checkInsPerDay", dayCount);
  return undefined;
}

/** An ended practice still takes check-ins, because they may have been queued offline. */
export async function createCheckIn(
  context: ServiceContext,
  caller: Caller,
  practiceId: string,
  { id, outcome, comment, occurredAt }: NewCheckIn,
): Promise<Practice> {
  const now = context.clock.now();
  const saved = await runWithLockedPractice(
    context,
    caller,
    practiceId,
    async (transaction, practice, circle) => {
      requireNotDeleted(practice);
      const time = new Date(occurredAt);
      if (findReceivedStartError(time, now, circle.child))
        throw createFieldError(
          "occurredAt",
          time > now ? "practices.errors.future" : "practices.errors.beforeBirth",
        );

      const stored = await insertCheckIn(transaction, practice, circle, {
        id,
        outcome,
        comment: comment ?? "",
        occurredAt: resolveClientInstant(occurredAt, now),
        deletedAt: null,
      });
      if (stored && !stored.deletedAt && comment !== undefined && comment !== stored.comment)
        await transaction.store
          .getModel("checkIns")
          .saveRecord({ ...stored, comment, unreadable: undefined });
      return practice;
    },
  );
  return serializePractice(context, saved);
}

export function deleteCheckIn(
  context: ServiceContext,
  caller: Caller,
  practiceId: string,
  id: string,
): Promise<void> {
  return runWithLockedPractice(context, caller, practiceId, async (transaction, practice, circle) => {
    const model = transaction.store.getModel("checkIns");
    const deletedAt = transaction.clock.now();
    const stored = await model.findRecord(id);
    if (!stored) {
      // A request that timed out on the phone can arrive after its undo.
      await insertCheckIn(transaction, practice, circle, {
        id,
        outcome: "done",
        comment: "",
        occurredAt: deletedAt,
        deletedAt,
      });
      return;
    }

    const canDelete = stored.authorId === caller.userId || hasPermission(circle.membership, "manageCircle");
    if (stored.practiceId !== practiceId || !canDelete) throw createForbiddenError();
    if (!stored.deletedAt)
      await model.saveRecord({ ...stored, comment: "", unreadable: undefined, deletedAt });
  });
}
