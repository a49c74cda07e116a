import {
  compareVisits,
  getVisitKey,
  getZonedDate,
  shiftDate,
  TIMETABLE_DAYS,
  type DateSpan,
  type Schedule,
  type ScheduleQuery,
  type Visit,
} from "@inchstones/core";
import { uniq, uniqBy } from "es-toolkit";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { authorizeOrgAdmin } from "../orgs/orgAuthorization";
import { loadChildNames, loadUnlinkedChildIds } from "../orgs/orgChildNames";
import {
  authorizeSchedule,
  buildVisitScope,
  listAdminOrgIds,
  loadMemberScope,
  type ProviderFilter,
} from "./scheduleAccess";
import { loadHeldChildIds, loadVisits, validateSpan } from "./visitService";

const MAX_SCHEDULE_DAYS = 731;

/** The visits that are credited to `orgId`, under the names by which it knows the children. A held circle has none. */
async function loadOrgVisits(
  context: ServiceContext,
  filter: ProviderFilter & { orgId: string },
  span: DateSpan,
): Promise<Visit[]> {
  const visits = await loadVisits(context, buildVisitScope(filter, filter.orgId), span);
  const heldChildIds = await loadHeldChildIds(context, filter.orgId);
  const childIds = uniq(visits.map(({ childId }) => childId));
  const namesByChildId = await loadChildNames(context, filter.orgId, childIds);
  const unlinkedChildIds = await loadUnlinkedChildIds(context, filter.orgId, childIds);
  return visits.flatMap((visit) => {
    const names = namesByChildId.get(visit.childId);
    if (!names || heldChildIds.has(visit.childId)) return [];
    const namedVisit = { ...visit, childFirstName: names.firstName };
    return unlinkedChildIds.has(visit.childId) ? { isLocked: true, ...namedVisit } : namedVisit;
  });
}

/** The earliest of the dates that it now is for the caller's children. */
function getCallerDate({ clock }: ServiceContext, { memberships }: Caller): string {
  const timeZones =
    memberships.length > 0 ? uniq(memberships.map(({ childTimeZone }) => childTimeZone)) : ["UTC"];
  return timeZones.map((timeZone) => getZonedDate(clock.now(), timeZone)).sort()[0]!;
}

function resolveSpan(context: ServiceContext, caller: Caller, query: ScheduleQuery): DateSpan {
  const { from = getCallerDate(context, caller), to = shiftDate(from, 6) } = query;
  validateSpan({ from, to }, MAX_SCHEDULE_DAYS);
  return { from, to };
}

export async function getSchedule(
  context: ServiceContext,
  caller: Caller,
  query: ScheduleQuery,
): Promise<Schedule> {
  const { childId, orgId } = query;
  if (orgId) await authorizeOrgAdmin(context, caller, orgId);
  if (childId) await authorizeSchedule(context, caller, childId);
  const span = resolveSpan(context, caller, query);
  if (orgId) return { ...span, visits: await loadOrgVisits(context, { orgId, childId }, span) };

  const memberships = caller.memberships.filter((membership) => !childId || membership.childId === childId);
  const visitLists = [
    await loadVisits(context, await loadMemberScope(context, caller.userId, memberships), span),
  ];
  for (const adminOrgId of await listAdminOrgIds(context, caller))
    visitLists.push(await loadOrgVisits(context, { orgId: adminOrgId, childId }, span));
  return { ...span, visits: uniqBy(visitLists.flat(), getVisitKey).sort(compareVisits) };
}

export async function getTimetable(context: ServiceContext, caller: Caller): Promise<Schedule> {
  const today = getCallerDate(context, caller);
  const span = { from: shiftDate(today, -TIMETABLE_DAYS.past), to: shiftDate(today, TIMETABLE_DAYS.future) };
  const scope = await loadMemberScope(context, caller.userId, caller.memberships);
  return { ...span, visits: await loadVisits(context, scope, span) };
}
