import {
  addAllowanceUsage,
  countDaysApart,
  type Allowance,
  type AllowanceTerms,
  type AllowanceUsage,
} from "@inchstones/core";
import { chunk, groupBy, omit, uniq } from "es-toolkit";
import type { ChildHeading } from "../../models/childHeadings";
import type { AllowanceRecord } from "../../models/tables/allowances";
import type { ServiceContext } from "../context";
import { lookUpZonedDate } from "../dayNumbers";
import { loadDisplayNames } from "../displayNames";
import { loadChildHeadings } from "../orgs/orgChildNames";
import { buildVisitScope } from "./scheduleAccess";
import { loadSessionTimes, loadUnnamedVisits } from "./visitService";

/** Bounds the visits and sessions that are in memory at once, for allowances within a year of today. */
const CHILDREN_PER_BATCH = 25;

type MeasurableAllowance = AllowanceRecord & AllowanceTerms;
export type MeasuredAllowance = MeasurableAllowance & AllowanceUsage;

export interface UsageOptions {
  /** Reads only this organisation's sessions and visits. */
  orgId?: string;
  /** Leaves out the sessions after this day. */
  throughDate?: string;
  /** For a caller that reads only the used and left minutes. */
  skipsVisits?: true;
}

function getChildId({ childId }: { childId: string }): string {
  return childId;
}

async function measureBatch(
  context: ServiceContext,
  children: ChildHeading[],
  recordsByChildId: Record<string, MeasurableAllowance[]>,
  { orgId, throughDate, skipsVisits }: UsageOptions,
): Promise<MeasuredAllowance[]> {
  const childIds = children.map(({ id }) => id);
  const dates = childIds.flatMap((id) => recordsByChildId[id]!.flatMap(({ from, to }) => [from, to])).sort();
  const span = { from: dates[0]!, to: dates.at(-1)! };
  const scope = buildVisitScope({ childId: { in: childIds }, orgId }, orgId);

  const sessions = await loadSessionTimes(context, children, [{ orgId }], span);
  const visits = skipsVisits ? [] : await loadUnnamedVisits(context, scope, span, { children, sessions });
  // A purge gives the therapist's sessions, visits and allowances the same key in place of their id.
  const countedSessions = sessions
    .filter(({ localDate }) => localDate <= (throughDate ?? localDate))
    .map((session) => ({ ...session, therapistId: session.therapistId ?? session.formerAuthorKey }));
  const countedVisits = visits.map((visit) =>
    visit.formerTherapistKey ? { ...visit, therapistId: visit.formerTherapistKey } : visit,
  );
  const sessionsByChildId = groupBy(countedSessions, getChildId);
  const visitsByChildId = groupBy(countedVisits, getChildId);
  return children.flatMap(({ id, timeZone }) =>
    addAllowanceUsage(recordsByChildId[id]!, {
      sessions: sessionsByChildId[id] ?? [],
      visits: visitsByChildId[id] ?? [],
      today: lookUpZonedDate(context.clock.now(), timeZone),
    }),
  );
}

/** How many years from `date` the furthest day of `records` lies, rounded up. */
function countYearsOfReach(records: MeasurableAllowance[], date: string): number {
  const dayCounts = records.flatMap(({ from, to }) => [countDaysApart(from, date), countDaysApart(date, to)]);
  return Math.ceil(Math.max(1, ...dayCounts) / 366);
}

/** `records` must hold every allowance that could take a session from one whose usage is needed. */
export async function measureAllowances(
  context: ServiceContext,
  records: MeasurableAllowance[],
  options: UsageOptions = {},
): Promise<MeasuredAllowance[]> {
  if (records.length === 0) return [];
  const recordsByChildId = groupBy(records, getChildId);
  const children = await loadChildHeadings(context, Object.keys(recordsByChildId), options.orgId);
  const date = options.throughDate ?? lookUpZonedDate(context.clock.now(), "UTC");
  // A batch expands every child's visits over the days of all its allowances.
  const batches = Object.entries(
    groupBy(children, ({ id }) => countYearsOfReach(recordsByChildId[id]!, date)),
  ).flatMap(([yearCount, group]) => chunk(group, Math.ceil(CHILDREN_PER_BATCH / Number(yearCount))));
  const measured: MeasuredAllowance[] = [];
  for (const batch of batches)
    measured.push(...(await measureBatch(context, batch, recordsByChildId, options)));
  return measured;
}

export async function serializeAllowances(
  context: ServiceContext,
  allowances: MeasuredAllowance[],
): Promise<Allowance[]> {
  const getDisplayName = await loadDisplayNames(
    context,
    allowances.flatMap(({ therapistIds }) => therapistIds),
  );
  const orgIds = uniq(allowances.flatMap(({ orgId }) => orgId ?? []));
  const orgs = await context.store.getModel("orgs").listRecords({ where: { id: { in: orgIds } } });
  return allowances.map((allowance) => ({
    ...omit(allowance, ["authorId", "createdAt", "deletedAt", "isRetainedByOrg"]),
    providerNames: [
      ...orgs.filter(({ id }) => id === allowance.orgId).map(({ name }) => name),
      ...allowance.therapistIds.map(getDisplayName),
    ],
  }));
}
