import {
  addAllowanceUsage,
  getZonedDate,
  type Allowance,
  type AllowanceTerms,
  type AllowanceUsage,
} from "@inchstones/core";
import { chunk, groupBy, omit, uniq } from "es-toolkit";
import type { AllowanceRecord } from "../../models/tables/allowances";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { loadChildHeadings } from "../orgs/orgChildNames";
import { buildVisitScope } from "./scheduleAccess";
import { loadSessionTimes, loadVisits } from "./visitService";

/** Bounds the visits and sessions that are in memory at once. */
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

async function measureBatch(
  context: ServiceContext,
  records: MeasurableAllowance[],
  { orgId, throughDate, skipsVisits }: UsageOptions,
): Promise<MeasuredAllowance[]> {
  const getChildId = ({ childId }: { childId: string }): string => childId;
  const recordsByChildId = groupBy(records, getChildId);
  const childIds = Object.keys(recordsByChildId);
  const dates = records.flatMap(({ from, to }) => [from, to]).sort();
  const span = { from: dates[0]!, to: dates.at(-1)! };
  const scope = buildVisitScope({ childId: { in: childIds }, orgId }, orgId);

  const children = await loadChildHeadings(context, childIds, orgId);
  const sessions = await loadSessionTimes(context, children, scope.sessionFilters, {
    ...span,
    to: throughDate ?? span.to,
  });
  const sessionsByChildId = groupBy(
    // A purge gives the therapist's sessions and allowances the same key in place of their id.
    sessions.map((session) => ({ ...session, therapistId: session.therapistId ?? session.formerAuthorKey })),
    getChildId,
  );
  const visitsByChildId = groupBy(skipsVisits ? [] : await loadVisits(context, scope, span), getChildId);
  return children.flatMap(({ id, timeZone }) =>
    addAllowanceUsage(recordsByChildId[id]!, {
      sessions: sessionsByChildId[id] ?? [],
      visits: visitsByChildId[id] ?? [],
      today: getZonedDate(context.clock.now(), timeZone),
    }),
  );
}

/** `records` must hold every allowance that could take a session from one whose usage is needed. */
export async function measureAllowances(
  context: ServiceContext,
  records: MeasurableAllowance[],
  options: UsageOptions = {},
): Promise<MeasuredAllowance[]> {
  const measured: MeasuredAllowance[] = [];
  for (const batch of chunk(Object.values(groupBy(records, ({ childId }) => childId)), CHILDREN_PER_BATCH))
    measured.push(...(await measureBatch(context, batch.flat(), options)));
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
