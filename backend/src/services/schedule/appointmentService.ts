import {
  canSetAppointment,
  changeSeries,
  extractPattern,
  findNextPatternDate,
  findNextSeriesDate,
  getZonedDate,
  hasPermission,
  isSeriesDate,
  resolveSlotStart,
  shiftDate,
  type Appointment,
  type AppointmentChanges,
  type AppointmentList,
  type AppointmentPattern,
  type DateSpan,
  type Membership,
  type NewAppointment,
  type Visit,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import type { AppointmentRecord } from "../../models/tables/schedule";
import { createForbiddenError, type Caller } from "../authorization";
import { insertUnlessRetried } from "../childRecords";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { extractCheckedChanges } from "../editConflicts";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, ServiceError } from "../serviceError";
import { resolveAppointmentCredit } from "./appointmentCredit";
import { addActiveThrough, isAppointmentLocked } from "./appointmentLifecycle";
import {
  authorizeSchedule,
  buildVisitScope,
  loadMemberScope,
  runWithScheduleLock,
  type LockedScheduleAccess,
} from "./scheduleAccess";
import { bumpShareRevisions } from "./timetableShareService";
import { validateVisitDate } from "./visitDates";
import { addZoneMargin, loadVisits } from "./visitService";

export interface LockedAppointment {
  appointment: AppointmentRecord;
  access: LockedScheduleAccess;
  timeZone: string;
  /** The appointment's visits, as the caller sees them. */
  listVisits(span: DateSpan): Promise<Visit[]>;
}

/** Runs `work` for a member whom `isAllowed` accepts, or for an admin of the appointment's organisation. */
export async function runWithLockedAppointment<Result>(
  context: ServiceContext,
  caller: Caller,
  { id, isAllowed }: { id: string; isAllowed(membership: Membership, therapistId: string | null): boolean },
  work: (transaction: ServiceContext, locked: LockedAppointment) => Promise<Result>,
): Promise<Result> {
  const childId = (await context.store.getModel("appointments").findRecord(id))?.childId;
  if (!childId) throw createForbiddenError();
  return runWithScheduleLock(context, caller, childId, async (transaction, access) => {
    const { child, membership, adminOrgIds } = access;
    const appointment = await transaction.store.getModel("appointments").lockRecord(id);
    if (!appointment) throw createForbiddenError();
    const { therapistId, orgId } = appointment;
    const isAllowedAsMember = membership && isAllowed(membership, therapistId);
    if (!isAllowedAsMember && !(orgId && adminOrgIds.includes(orgId))) throw createForbiddenError();
    if (await isAppointmentLocked(transaction, appointment))
      throw new ServiceError("conflict", "schedule.errors.locked");

    const scope = buildVisitScope({ childId, therapistId, orgId: isAllowedAsMember ? undefined : orgId });
    await bumpShareRevisions(transaction, childId);
    return work(transaction, {
      appointment,
      access,
      timeZone: child.timeZone,
      listVisits: async (span) =>
        (await loadVisits(transaction, scope, span)).filter(({ appointmentId }) => appointmentId === id),
    });
  });
}

async function loadSerializer(
  context: ServiceContext,
  records: AppointmentRecord[],
  timeZone: string,
): Promise<(record: AppointmentRecord) => Appointment> {
  const getDisplayName = await loadDisplayNames(
    context,
    records.map(({ therapistId }) => therapistId),
  );
  const today = getZonedDate(context.clock.now(), timeZone);
  return (record) => ({
    id: record.id,
    childId: record.childId,
    therapistId: record.therapistId,
    therapistName: getDisplayName(record.therapistId),
    orgId: record.orgId,
    ...extractPattern(record),
    nextDate: record.endedAt || record.suspendedAt ? null : findNextSeriesDate(record, today),
  });
}

async function serializeAppointment(
  context: ServiceContext,
  record: AppointmentRecord,
  timeZone: string,
): Promise<Appointment> {
  return (await loadSerializer(context, [record], timeZone))(record);
}

export async function listAppointments(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AppointmentList> {
  const { store } = context;
  const { child, membership, adminOrgIds } = await authorizeSchedule(context, caller, childId);
  const { appointmentFilters } = await loadMemberScope(
    context,
    caller.userId,
    membership ? [membership] : [],
  );
  const records = await store.getModel("appointments").listRecords({
    where: { childId, deletedAt: null },
    anyOf: [...appointmentFilters, { orgId: { in: adminOrgIds } }],
    orderBy: ["date", "id"],
  });
  const shares = await store.getModel("timetableShares").listRecords({
    where: { childId, userId: hasPermission(membership, "manageCircle") ? undefined : caller.userId },
  });
  return {
    appointments: records.map(await loadSerializer(context, records, child.timeZone)),
    timeZone: child.timeZone,
    sharedMembershipIds: shares.map(({ id }) => id).sort(),
  };
}

function requireOrderedDates({ date, lastDate }: AppointmentPattern): void {
  if (lastDate && lastDate < date) throw createFieldError("lastDate", "schedule.errors.endBeforeStart");
}

export function createAppointment(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  input: NewAppointment,
): Promise<Appointment> {
  return runWithScheduleLock(context, caller, childId, async (transaction, access) => {
    const record = addActiveThrough({
      id: input.id,
      childId,
      authorId: caller.userId,
      therapistId: input.therapistId,
      ...extractPattern(input),
      ...(await resolveAppointmentCredit(transaction, access, input)),
      pastPatterns: [],
      suspendedAt: null,
      createdAt: transaction.clock.now(),
      deletedAt: null,
    });
    validateVisitDate(access, record.date, record.createdAt);
    requireOrderedDates(record);
    const appointmentCount = await transaction.store
      .getModel("appointments")
      .countRecords({ where: { childId } });
    const stored = await insertUnlessRetried(transaction, "appointments", record);
    if (!stored) requireBelowLimit("appointmentsPerChild", appointmentCount);
    await bumpShareRevisions(transaction, childId);
    return serializeAppointment(transaction, stored ?? record, access.child.timeZone);
  });
}

/** The last day that `pattern` must leave alone: today if its visit, old or new, is no longer ahead. */
async function findLastFixedDate(
  { timeZone, listVisits }: LockedAppointment,
  pattern: AppointmentPattern,
  now: Date,
): Promise<string> {
  const today = getZonedDate(now, timeZone);
  const hasStarted = (await listVisits({ from: today, to: today })).some(
    ({ date, startsAt, status }) => date === today && (status === "delivered" || new Date(startsAt) <= now),
  );
  const wouldHaveStarted =
    findNextPatternDate(pattern, today) === today &&
    resolveSlotStart({ date: today, time: pattern.time }, timeZone) <= now;
  return hasStarted || wouldHaveStarted ? today : shiftDate(today, -1);
}

/** Deletes the marks and moves of future visits that `appointment` no longer has. */
async function deleteOrphanedOverrides(
  { store }: ServiceContext,
  appointment: AppointmentRecord,
  lastFixedDate: string,
): Promise<void> {
  const model = store.getModel("visitOverrides");
  const overrides = await model.listRecords({
    where: { appointmentId: appointment.id, date: { gt: lastFixedDate } },
  });
  const orphanedIds = overrides
    .filter(({ date, movedDate }) => !isSeriesDate(appointment, date) && (movedDate ?? date) > lastFixedDate)
    .map(({ id }) => id);
  await model.deleteRecords({ where: { id: { in: orphanedIds } } });
}

export function updateAppointment(
  context: ServiceContext,
  caller: Caller,
  id: string,
  changes: AppointmentChanges,
): Promise<Appointment> {
  const target = { id, isAllowed: canSetAppointment };
  return runWithLockedAppointment(context, caller, target, async (transaction, locked) => {
    const { appointment: stored, timeZone } = locked;
    if (stored.endedAt) throw new ServiceError("conflict", "schedule.errors.ended");
    const pattern = extractPattern({ ...stored, ...extractCheckedChanges(stored, changes) });
    if (isEqual(pattern, extractPattern(stored))) return serializeAppointment(transaction, stored, timeZone);
    if (pattern.date !== stored.date) validateVisitDate(locked.access, pattern.date, transaction.clock.now());
    requireOrderedDates(pattern);
    requireBelowLimit("changesPerAppointment", stored.pastPatterns.length);

    const lastFixedDate = await findLastFixedDate(locked, pattern, transaction.clock.now());
    const updated = addActiveThrough({ ...stored, ...changeSeries(stored, pattern, lastFixedDate) });
    const isEnding = pattern.lastDate !== stored.lastDate || pattern.repeatWeeks !== stored.repeatWeeks;
    if (!isEnding && !findNextSeriesDate(updated, updated.date))
      throw createFieldError("date", "schedule.errors.past");

    await transaction.store.getModel("appointments").saveRecord(updated);
    await deleteOrphanedOverrides(transaction, updated, lastFixedDate);
    return serializeAppointment(transaction, updated, timeZone);
  });
}

export function deleteAppointment(context: ServiceContext, caller: Caller, id: string): Promise<void> {
  const target = { id, isAllowed: canSetAppointment };
  return runWithLockedAppointment(context, caller, target, async ({ store, clock }, locked) => {
    const { appointment, timeZone, listVisits } = locked;
    if (appointment.deletedAt) return;
    const now = clock.now();
    const overrides = await store.getModel("visitOverrides").listRecords({ where: { appointmentId: id } });
    const [from] = [
      ...[appointment, ...appointment.pastPatterns].map(({ date }) => date),
      ...overrides.flatMap(({ movedDate }) => movedDate ?? []),
    ].sort();
    const today = getZonedDate(now, timeZone);
    const hasAttendance = (await listVisits(addZoneMargin({ from: from!, to: today }))).some(
      ({ status, localDate }) => status !== "planned" && localDate <= today,
    );
    await store.getModel("appointments").saveRecord(
      addActiveThrough({
        ...appointment,
        endedAt: appointment.endedAt ?? now,
        deletedAt: hasAttendance ? null : now,
      }),
    );
  });
}
