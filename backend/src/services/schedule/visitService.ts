import {
  applySessions,
  compareVisits,
  countDaysApart,
  DAY_MS,
  isInSpan,
  listOccurrences,
  resolveSlotStart,
  shiftDate,
  type DateSpan,
  type Occurrence,
  type PossibleVisit,
  type SessionTime,
  type Visit,
  type VisitSlot,
} from "@inchstones/core";
import { chunk, compact, groupBy, keyBy, minBy, uniq } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { ChildHeading } from "../../models/childHeadings";
import type { SessionTimeRecord } from "../../models/deliveryModel";
import { matchesFilter } from "../../models/recordFilter";
import type { AppointmentRecord, VisitOverrideRecord } from "../../models/tables/schedule";
import type { ServiceContext } from "../context";
import { lookUpZonedDate } from "../dayNumbers";
import { loadDisplayNames, type DisplayNameLookup } from "../displayNames";
import { loadChildHeadings } from "../orgs/orgChildNames";
import { createFieldError } from "../serviceError";
import { isAppointmentLocked } from "./appointmentLifecycle";
import type { ProviderFilter, VisitScope } from "./scheduleAccess";

const MAX_VISITS = 50_000;
/** Bounds the sessions in memory, since a few visits can lie among years of them. */
const CHILDREN_PER_BATCH = 200;

/** A zone lookup is the costliest step, and a clinic's visits share few slots. */
const cachedStarts = new LRUCache<string, string>({ max: 20_000 });

/** In ISO 8601. */
function getSlotStart(slot: VisitSlot, timeZone: string): string {
  const key = `${slot.date} ${slot.time} ${timeZone}`;
  let start = cachedStarts.get(key);
  if (!start) {
    start = resolveSlotStart(slot, timeZone).toISOString();
    cachedStarts.set(key, start);
  }
  return start;
}

/** Two zones can be 26 hours apart, so a visit from before a change of zone can be this far from its own day. */
export function addZoneMargin({ from, to }: DateSpan): DateSpan {
  return { from: shiftDate(from, -2), to: shiftDate(to, 2) };
}

export function validateSpan({ from, to }: DateSpan, maxDays: number): void {
  if (to < from) throw createFieldError("to", "schedule.errors.endBeforeStart");
  if (countDaysApart(from, to) >= maxDays)
    throw createFieldError("to", { key: "schedule.errors.periodTooLong", params: { max: maxDays } });
}

/** The sessions of `children` on the days of `span` that match any of `filters`. */
export async function loadSessionTimes(
  { store }: ServiceContext,
  children: Pick<ChildHeading, "id" | "timeZone">[],
  filters: ProviderFilter[],
  span: DateSpan,
): Promise<(SessionTime & SessionTimeRecord)[]> {
  const childrenById = keyBy(children, ({ id }) => id);
  // No zone is a whole day from UTC.
  const range = { from: new Date(shiftDate(span.from, -1)), to: new Date(shiftDate(span.to, 2)) };
  return (await store.deliveries.listSessionTimes(Object.keys(childrenById), range))
    .filter((session) => filters.some((filter) => matchesFilter(session, filter)))
    .map((session) => ({
      localDate: lookUpZonedDate(session.startedAt, childrenById[session.childId]!.timeZone),
      ...session,
    }))
    .filter(({ localDate }) => isInSpan(localDate, span));
}

interface StoredSeries {
  appointments: AppointmentRecord[];
  overrides: VisitOverrideRecord[];
}

async function loadSeries(
  { store }: ServiceContext,
  filters: ProviderFilter[],
  span: DateSpan,
): Promise<StoredSeries> {
  const { from, to } = addZoneMargin(span);
  const withinSpan = { gte: from, lte: to };
  const overrides = await store.getModel("visitOverrides").listRecords({
    where: {},
    anyOf: filters.flatMap((filter) => [
      { ...filter, date: withinSpan },
      { ...filter, movedDate: withinSpan },
    ]),
  });
  const movedIds = uniq(
    overrides.filter(({ movedDate }) => movedDate).map(({ appointmentId }) => appointmentId),
  );
  const appointments = await store.getModel("appointments").listRecords({
    where: { deletedAt: null },
    anyOf: [
      ...filters.map((filter) => ({ ...filter, activeThrough: { gte: from } })),
      { id: { in: movedIds } },
    ],
  });
  return { appointments, overrides };
}

/** Returns a lookup of the last day of `span` on which an appointment's therapist is in the circle. */
async function loadLastDates(
  { store }: ServiceContext,
  childIds: string[],
  span: DateSpan,
): Promise<(appointment: AppointmentRecord) => string> {
  const endingMemberships = await store
    .getModel("memberships")
    .listRecords({ where: { childId: { in: childIds }, endsOn: { lt: span.to } } });
  const endDates = new Map(
    // The visits of a member who has left were ended then.
    endingMemberships
      .filter(({ status }) => status !== "removed")
      .map(({ childId, userId, endsOn }) => [`${childId} ${userId}`, endsOn]),
  );
  return ({ childId, therapistId }) => endDates.get(`${childId} ${therapistId}`) ?? span.to;
}

/** Returns null if `visit` is over a day after the appointment's end. A closer one may have been delivered early. */
function applyAppointmentEnd(appointment: AppointmentRecord, visit: Visit): PossibleVisit | null {
  const endedAt = minBy(compact([appointment.endedAt, appointment.suspendedAt]), Number);
  const msAfterEnd = endedAt ? Date.parse(visit.startsAt) - endedAt.getTime() : 0;
  if (msAfterEnd <= 0) return visit;
  return msAfterEnd > DAY_MS ? null : { endedAt, ...visit };
}

function buildVisit(
  { id, childId, therapistId, formerTherapistKey, orgId }: AppointmentRecord,
  { date, slot, pattern, status, isMoved }: Occurrence,
  { timeZone, firstName }: ChildHeading,
  therapistName: string,
): Visit {
  const startsAt = getSlotStart(slot, pattern.timeZone ?? timeZone);
  return {
    appointmentId: id,
    childId,
    childFirstName: firstName,
    therapistId,
    formerTherapistKey: formerTherapistKey ?? undefined,
    therapistName,
    orgId,
    date,
    localDate: pattern.timeZone ? lookUpZonedDate(new Date(startsAt), timeZone) : slot.date,
    startsAt,
    timeZone,
    durationMin: pattern.durationMin,
    locationType: pattern.locationType,
    repeatWeeks: pattern.repeatWeeks,
    status,
    sessionId: null,
    isMoved,
  };
}

async function markDeliveredVisits(
  context: ServiceContext,
  { sessionFilters }: VisitScope,
  children: ChildHeading[],
  visits: PossibleVisit[],
): Promise<Visit[]> {
  const visitsByChildId = groupBy(visits, ({ childId }) => childId);
  const visitedChildren = children.filter(({ id }) => visitsByChildId[id]);
  const batches: Visit[][] = [];
  for (const batchChildren of chunk(visitedChildren, CHILDREN_PER_BATCH)) {
    const batchVisits = batchChildren.flatMap(({ id }) => visitsByChildId[id]!);
    const dates = uniq(batchVisits.map(({ localDate }) => localDate)).sort();
    const span = { from: dates[0]!, to: dates.at(-1)! };
    const sessions = await loadSessionTimes(context, batchChildren, sessionFilters, span);
    batches.push(applySessions(batchVisits, sessions));
  }
  return batches.flat();
}

interface VisitSources extends StoredSeries {
  children: ChildHeading[];
  getDisplayName: DisplayNameLookup;
}

/** The visits on the days of `span`, in no order, and with none marked as delivered. */
async function expandSeries(
  context: ServiceContext,
  scope: VisitScope,
  span: DateSpan,
  { appointments, overrides, children, getDisplayName }: VisitSources,
): Promise<PossibleVisit[]> {
  const childrenById = keyBy(children, ({ id }) => id);
  const getLastDate = await loadLastDates(context, Object.keys(childrenById), span);
  const overridesById = groupBy(overrides, ({ appointmentId }) => appointmentId);

  const visits: PossibleVisit[] = [];
  for (const appointment of appointments) {
    const child = childrenById[appointment.childId];
    if (!child) continue;
    // An organisation's own lists skip this, since they can hold thousands of ended appointments.
    const isLocked = !scope.orgId && (await isAppointmentLocked(context, appointment));
    const visibleSpan = { from: span.from, to: getLastDate(appointment) };
    const slotSpan = appointment.pastPatterns.some(({ timeZone }) => timeZone) ? addZoneMargin(span) : span;
    for (const occurrence of listOccurrences(appointment, overridesById[appointment.id] ?? [], slotSpan)) {
      const visit = applyAppointmentEnd(
        appointment,
        buildVisit(appointment, occurrence, child, getDisplayName(appointment.therapistId)),
      );
      if (visit && isInSpan(visit.localDate, visibleSpan))
        visits.push(isLocked ? { ...visit, isLocked } : visit);
    }
    if (visits.length > MAX_VISITS)
      throw createFieldError("to", { key: "schedule.errors.tooManyVisits", params: { max: MAX_VISITS } });
  }
  return visits;
}

/** The visits in `scope` on the days of `span`, by start. A deleted child has none. */
export async function loadVisits(
  context: ServiceContext,
  scope: VisitScope,
  span: DateSpan,
): Promise<Visit[]> {
  const { appointments, overrides } = await loadSeries(context, scope.appointmentFilters, span);
  if (appointments.length === 0) return [];
  const childIds = uniq(appointments.map(({ childId }) => childId));
  const children = await loadChildHeadings(context, childIds, scope.orgId);
  const getDisplayName = await loadDisplayNames(
    context,
    appointments.map(({ therapistId }) => therapistId),
  );
  const visits = await expandSeries(context, scope, span, {
    appointments,
    overrides,
    children,
    getDisplayName,
  });
  return (await markDeliveredVisits(context, scope, children, visits)).sort(compareVisits);
}

/** Like `loadVisits` without the order and therapists' names, for a caller that has the children and their sessions. */
export async function loadUnnamedVisits(
  context: ServiceContext,
  scope: VisitScope,
  span: DateSpan,
  { children, sessions }: { children: ChildHeading[]; sessions: SessionTime[] },
): Promise<Visit[]> {
  const series = await loadSeries(context, scope.appointmentFilters, span);
  const sources = { ...series, children, getDisplayName: () => "" };
  return applySessions(await expandSeries(context, scope, span, sources), sessions);
}

export async function loadHeldChildIds({ store }: ServiceContext, orgId: string): Promise<Set<string>> {
  return new Set((await store.holds.listLinkedCircleHolds(orgId)).map(({ childId }) => childId));
}
