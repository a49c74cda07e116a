import { getZonedDate, pinPastVisits, resolveSlotStart, shiftDate } from "@inchstones/core";
import type { Filter } from "../../models/recordFilter";
import type { ChildRecord } from "../../models/tables/children";
import type { AppointmentRecord } from "../../models/tables/schedule";
import type { ServiceContext } from "../context";

const LAST_SUPPORTED_DATE = "2199-12-31";

/** Adds the column by which queries skip the appointments that are over. */
export function addActiveThrough(
  appointment: Omit<AppointmentRecord, "activeThrough" | "formerTherapistKey">,
): AppointmentRecord {
  const { date, repeatWeeks, lastDate, pastPatterns, endedAt } = appointment;
  const patternEnd = repeatWeeks ? (lastDate ?? LAST_SUPPORTED_DATE) : date;
  const seriesEnd = [patternEnd, ...pastPatterns.map(({ throughDate }) => throughDate)].sort().at(-1)!;
  // No zone is a whole day ahead of UTC.
  const cutoffDate = endedAt ? shiftDate(getZonedDate(endedAt, "UTC"), 1) : LAST_SUPPORTED_DATE;
  return {
    formerTherapistKey: null,
    ...appointment,
    activeThrough: seriesEnd < cutoffDate ? seriesEnd : cutoffDate,
  };
}

/** True once the appointment's organisation is unlinked, because its record stays as it was then. */
export async function isAppointmentLocked(
  { store }: ServiceContext,
  { orgId, childId, endedAt }: AppointmentRecord,
): Promise<boolean> {
  if (!orgId || !endedAt) return false;
  return (await store.orgLinks.findLink(orgId, childId))?.status !== "active";
}

async function updateAppointments(
  { store }: ServiceContext,
  where: Filter<AppointmentRecord>,
  changes: Partial<AppointmentRecord>,
): Promise<void> {
  const model = store.getModel("appointments");
  for (const { id } of await model.listRecords({ where, orderBy: ["id"] })) {
    const appointment = await model.lockRecord(id);
    if (appointment) await model.saveRecord(addActiveThrough({ ...appointment, ...changes }));
  }
}

/** Ends the future visits that an assignment stood behind. They stay ended if the therapist is assigned again. */
export function endAssignedVisits(
  transaction: ServiceContext,
  assignment: { childId: string; therapistId: string; orgId: string; revokedAt: Date | null },
): Promise<void> {
  const { childId, therapistId, orgId, revokedAt } = assignment;
  const endedAt = revokedAt ?? transaction.clock.now();
  return updateAppointments(transaction, { childId, therapistId, orgId, endedAt: null }, { endedAt });
}

/** Ends all future visits of a member who leaves, and their view of other people's. */
export async function endMemberVisits(
  transaction: ServiceContext,
  { childId, userId }: { childId: string; userId: string },
  endedAt: Date = transaction.clock.now(),
): Promise<void> {
  await updateAppointments(transaction, { childId, therapistId: userId, endedAt: null }, { endedAt });
  await transaction.store.getModel("timetableShares").deleteRecords({ where: { childId, userId } });
}

/** Brings back the visits that ended at one of `endTimes`: the private ones, and those of `orgIds`. */
export async function resumeMemberVisits(
  transaction: ServiceContext,
  { childId, userId: therapistId }: { childId: string; userId: string },
  endTimes: Date[],
  orgIds: string[],
): Promise<void> {
  // `suspendUserVisits` skipped these appointments while they were ended.
  const suspendedAt = (await transaction.store.users.findUser(therapistId))?.deletionRequestedAt ?? null;
  for (const orgId of [null, ...orgIds])
    await updateAppointments(
      transaction,
      { childId, therapistId, orgId, endedAt: { in: endTimes } },
      { endedAt: null, suspendedAt },
    );
}

/** Hides the user's visits after `suspendedAt` in every circle. Null brings them back. */
export function suspendUserVisits(
  transaction: ServiceContext,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  return updateAppointments(transaction, { therapistId: userId, endedAt: null }, { suspendedAt });
}

/** Call it before `child` gets another time zone, so that only the visits that have not started follow it. */
export async function pinChildPastVisits(
  { store, clock }: ServiceContext,
  { id: childId, timeZone }: ChildRecord,
): Promise<void> {
  const model = store.getModel("appointments");
  const today = getZonedDate(clock.now(), timeZone);
  for (const { id } of await model.listRecords({ where: { childId, deletedAt: null }, orderBy: ["id"] })) {
    const appointment = (await model.lockRecord(id))!;
    const hasStarted = resolveSlotStart({ date: today, time: appointment.time }, timeZone) <= clock.now();
    const pastPatterns = pinPastVisits(appointment, timeZone, hasStarted ? today : shiftDate(today, -1));
    await model.saveRecord({ ...appointment, pastPatterns });
  }
}
