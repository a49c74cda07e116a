import {
  ALLOWANCE_WARNING_DAYS,
  areSpansOverlapping,
  getZonedDate,
  shiftDate,
  type CaseloadAllowance,
  type DateSpan,
  type Visit,
} from "@inchstones/core";
import { chunk, groupBy, sortBy, uniq } from "es-toolkit";
import type { AllowanceRecord } from "../../models/tables/allowances";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { authorizeOrgAdmin } from "../orgs/orgAuthorization";
import { loadChildNames } from "../orgs/orgChildNames";
import {
  measureAllowances,
  serializeAllowances,
  type MeasuredAllowance,
  type UsageOptions,
} from "./allowanceUsage";
import { buildVisitScope } from "./scheduleAccess";
import { loadHeldChildIds, loadVisits } from "./visitService";

const CHILDREN_PER_BATCH = 200;

/** False for a deleted allowance, unless the family deleted it on or after `date`. */
function isInOrgRecord({ deletedAt, isRetainedByOrg }: AllowanceRecord, date: string | undefined): boolean {
  return !deletedAt || (isRetainedByOrg && date !== undefined && date <= getZonedDate(deletedAt, "UTC"));
}

/** Measures those of the organisation's own allowances that `isSelected` accepts. */
async function measureOrgAllowances(
  context: ServiceContext,
  options: UsageOptions & { orgId: string },
  isSelected: (allowance: AllowanceRecord) => boolean,
): Promise<MeasuredAllowance[]> {
  const storedRecords = await context.store
    .getModel("allowances")
    .listRecords({ where: { orgId: options.orgId, isOrgOwned: true } });
  const records = storedRecords.filter((record) => isInOrgRecord(record, options.throughDate));
  const selectedByChildId = groupBy(records.filter(isSelected), ({ childId }) => childId);
  const competingRecords = records.filter((record) =>
    selectedByChildId[record.childId]?.some((selected) => areSpansOverlapping(selected, record)),
  );
  return (await measureAllowances(context, competingRecords, options)).filter(isSelected);
}

export async function listCaseloadAllowances(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
): Promise<CaseloadAllowance[]> {
  const org = await authorizeOrgAdmin(context, caller, orgId);
  const today = getZonedDate(context.clock.now(), org.timeZone);
  const warningDate = shiftDate(today, ALLOWANCE_WARNING_DAYS);
  const linkedChildIds = new Set(
    (await context.store.orgLinks.listOrgLinks(orgId)).map(({ childId }) => childId),
  );
  const heldChildIds = await loadHeldChildIds(context, orgId);
  const measured = await measureOrgAllowances(
    context,
    { orgId },
    ({ childId, to }) => to >= today && linkedChildIds.has(childId) && !heldChildIds.has(childId),
  );
  const namesByChildId = await loadChildNames(
    context,
    orgId,
    measured.map(({ childId }) => childId),
  );

  const allowances = (await serializeAllowances(context, measured)).flatMap((allowance) => {
    const names = namesByChildId.get(allowance.childId);
    if (!names) return [];
    return {
      ...allowance,
      childFirstName: names.firstName,
      ownerName: names.ownerName,
      runsOutSoon: allowance.runsOutOn !== null && allowance.runsOutOn <= warningDate,
      endsSoon: allowance.to <= warningDate,
    };
  });
  return sortBy(allowances, [({ runsOutOn, to }) => runsOutOn ?? to, "id"]);
}

/** For each child, the minutes left in the organisation's allowances that were running on `date`. */
export async function loadLeftMinutes(
  context: ServiceContext,
  orgId: string,
  date: string,
): Promise<Map<string, number>> {
  const leftMinutesByChildId = new Map<string, number>();
  const allowances = await measureOrgAllowances(
    context,
    { orgId, throughDate: date, skipsVisits: true },
    ({ from, to }) => from <= date && date <= to,
  );
  for (const { childId, leftMinutes } of allowances)
    leftMinutesByChildId.set(childId, (leftMinutesByChildId.get(childId) ?? 0) + leftMinutes);
  return leftMinutesByChildId;
}

/** Every visit of the organisation within `span`, loaded in batches so that other requests run in between. */
export async function loadCaseloadVisits(
  context: ServiceContext,
  filter: { orgId: string; therapistId?: string },
  span: DateSpan,
): Promise<Visit[]> {
  const { store } = context;
  const rows = await Promise.all([
    store.getModel("appointments").listRecords({ where: { ...filter, activeThrough: { gte: span.from } } }),
    store
      .getModel("visitOverrides")
      .listRecords({ where: { ...filter, movedDate: { gte: span.from, lte: span.to } } }),
  ]);
  const batches: Visit[][] = [];
  for (const childIds of chunk(uniq(rows.flat().map(({ childId }) => childId)), CHILDREN_PER_BATCH))
    batches.push(
      await loadVisits(
        context,
        buildVisitScope({ ...filter, childId: { in: childIds } }, filter.orgId),
        span,
      ),
    );
  return batches.flat();
}
