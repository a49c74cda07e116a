import {
  computeDeliveryEndMs,
  computeMonthRange,
  findOverlappingIds,
  getMonthInZone,
  LIMITS,
  MINUTE_MS,
  type Delivery,
  type DeliveryFilter,
  type DeliveryPage,
  type DeliveryQuery,
} from "@inchstones/core";
import type { DeliveryKey, DeliveryRange, DeliveryRecord } from "../../models/deliveryModel";
import type { OrgRecord } from "../../models/tables/orgs";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { authorizeOrgAdmin } from "../orgs/orgAuthorization";
import { buildPage, instantCursorSchema, parseCursor } from "../pagination";
import { loadDeliveryNames, type NameLookup } from "./deliveryNames";
import { excludeFuture, generateRecordBatches } from "./deliveryRecords";
import { loadDeliveryTotals, type DeliveryMonth } from "./deliveryTotals";

const cursorSchema = instantCursorSchema.transform(([startedAt, id]): DeliveryKey => ({
  startedAt: new Date(startedAt),
  id,
}));

/** Compares `records` with every delivery that could share time with them, also beyond their page and month. */
async function loadOverlappingIds(
  context: ServiceContext,
  range: DeliveryRange,
  records: DeliveryRecord[],
): Promise<Set<string>> {
  const overlappingIds = new Set<string>();
  const [firstRecord] = records;
  if (!firstRecord) return overlappingIds;
  const recordIds = new Set(records.map(({ id }) => id));
  const from = new Date(firstRecord.startedAt.getTime() - LIMITS.durationMinutes * MINUTE_MS);
  const to = new Date(Math.max(...records.map(computeDeliveryEndMs)));
  for await (const batch of generateRecordBatches(context, excludeFuture(context, { ...range, from, to }))) {
    const otherRecords = batch.filter(({ id }) => !recordIds.has(id));
    for (const id of findOverlappingIds([...records, ...otherRecords])) {
      if (recordIds.has(id)) overlappingIds.add(id);
    }
  }
  return overlappingIds;
}

function serializeDelivery(record: DeliveryRecord, names: NameLookup, overlappingIds: Set<string>): Delivery {
  return {
    id: record.id,
    ...names.getTherapist(record),
    ...names.getChild(record),
    startedAt: record.startedAt.toISOString(),
    durationMin: record.durationMin,
    locationType: record.locationType,
    voided: record.voided,
    groupId: record.groupId ?? undefined,
    overlaps: overlappingIds.has(record.id),
  };
}

async function serializeDeliveries(
  context: ServiceContext,
  range: DeliveryRange,
  records: DeliveryRecord[],
): Promise<Delivery[]> {
  const [names, overlappingIds] = await Promise.all([
    loadDeliveryNames(context, range.orgId, records),
    loadOverlappingIds(context, range, records),
  ]);
  return records.map((record) => serializeDelivery(record, names, overlappingIds));
}

export function resolveMonth(
  { clock }: ServiceContext,
  org: OrgRecord,
  filter: DeliveryFilter,
): DeliveryMonth {
  const { month = getMonthInZone(clock.now(), org.timeZone), therapistId = null } = filter;
  return { org, month, range: { orgId: org.id, therapistId, ...computeMonthRange(month, org.timeZone) } };
}

export async function listDeliveries(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  { limit, cursor, totals: totalsOption, ...filter }: DeliveryQuery,
): Promise<DeliveryPage> {
  const deliveryMonth = resolveMonth(context, await authorizeOrgAdmin(context, caller, orgId), filter);
  const range = excludeFuture(context, deliveryMonth.range);
  const after = parseCursor(cursorSchema, cursor);
  const hasTotals = !after || totalsOption !== "first-page";
  const [records, totals] = await Promise.all([
    context.store.deliveries.listDeliveries(range, { after, limit: limit + 1 }),
    hasTotals ? loadDeliveryTotals(context, deliveryMonth) : undefined,
  ]);
  const { items, nextCursor } = buildPage(records, limit, ({ startedAt, id }) => [
    startedAt.toISOString(),
    id,
  ]);
  return { sessions: await serializeDeliveries(context, range, items), totals, nextCursor };
}

/** Yields all the deliveries of `monthRange` so far, a batch at a time. The caller has authorized its organisation. */
export async function* generateDeliveryBatches(
  context: ServiceContext,
  monthRange: DeliveryRange,
): AsyncGenerator<Delivery[]> {
  const range = excludeFuture(context, monthRange);
  for await (const records of generateRecordBatches(context, range))
    yield serializeDeliveries(context, range, records);
}
