import {
  computeDeliveryEndMs,
  computeMonthRange,
  createInstantField,
  DELETED_CHILD_NAME,
  findOverlappingIds,
  getMonthInZone,
  idField,
  LIMITS,
  MINUTE_MS,
  type Delivery,
  type DeliveryChild,
  type DeliveryFilter,
  type DeliveryPage,
  type DeliveryQuery,
  type DeliveryTotal,
  type DeliveryTotals,
} from "@inchstones/core";
import { z } from "zod";
import type { DeliveryKey, DeliveryRange, DeliveryRecord, DeliverySum } from "../models/deliveryModel";
import type { OrgRecord } from "../models/tables/orgs";
import type { Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { loadDisplayNames, type DisplayNameLookup } from "./displayNames";
import { authorizeOrgAdmin } from "./orgAuthorization";
import { buildPage, parseCursor } from "./pagination";

const EXPORT_BATCH_SIZE = 1000;

const DELETED_CHILD: DeliveryChild = { childId: null, childFirstName: DELETED_CHILD_NAME, ownerName: null };

const cursorSchema = z
  .tuple([createInstantField("Cursor"), idField])
  .transform(([startedAt, id]): DeliveryKey => ({ startedAt: new Date(startedAt), id }));

interface NameLookup {
  getDisplayName: DisplayNameLookup;
  getChild(childId: string | null): DeliveryChild;
}

/** A deleted child is anonymous from the request on, not only after the purge. */
async function loadNames(
  context: ServiceContext,
  rows: Pick<DeliveryRecord, "therapistId" | "childId">[],
): Promise<NameLookup> {
  const childIds = [...new Set(rows.map((row) => row.childId))].filter((id) => id !== null);
  const children = (await context.store.children.listChildren(childIds)).filter((child) => !child.deletedAt);
  const getDisplayName = await loadDisplayNames(context, [
    ...rows.map((row) => row.therapistId),
    ...children.map((child) => child.ownerId),
  ]);
  const childrenById = new Map<string | null, DeliveryChild>(
    children.map(({ id, firstName, ownerId }) => [
      id,
      { childId: id, childFirstName: firstName, ownerName: getDisplayName(ownerId) },
    ]),
  );
  return { getDisplayName, getChild: (childId) => childrenById.get(childId) ?? DELETED_CHILD };
}

/** Reads every delivery that could share time with `records`, also beyond their page and month. */
async function loadOverlappingIds(
  { store }: ServiceContext,
  range: DeliveryRange,
  records: DeliveryRecord[],
): Promise<Set<string>> {
  const [firstRecord] = records;
  if (!firstRecord) return new Set();
  const from = new Date(firstRecord.startedAt.getTime() - LIMITS.durationMinutes * MINUTE_MS);
  const to = new Date(Math.max(...records.map(computeDeliveryEndMs)));
  return findOverlappingIds(await store.deliveries.listDeliveries({ ...range, from, to }));
}

function serializeDelivery(record: DeliveryRecord, names: NameLookup, overlappingIds: Set<string>): Delivery {
  return {
    id: record.id,
    therapistId: record.therapistId,
    therapistName: names.getDisplayName(record.therapistId),
    ...names.getChild(record.childId),
    startedAt: record.startedAt.toISOString(),
    durationMin: record.durationMin,
    locationType: record.locationType,
    voided: record.voided,
    overlaps: overlappingIds.has(record.id),
  };
}

const ZERO_TOTAL: DeliveryTotal = { sessions: 0, minutes: 0 };

function addTotals(a: DeliveryTotal, b: DeliveryTotal): DeliveryTotal {
  return { sessions: a.sessions + b.sessions, minutes: a.minutes + b.minutes };
}

function groupTotals(
  sums: DeliverySum[],
  getGroupId: (sum: DeliverySum) => string | null,
): [string | null, DeliveryTotal][] {
  const totalsById = new Map<string | null, DeliveryTotal>();
  for (const sum of sums) {
    const id = getGroupId(sum);
    totalsById.set(id, addTotals(totalsById.get(id) ?? ZERO_TOTAL, sum));
  }
  return [...totalsById];
}

function buildTotals(sums: DeliverySum[], { getDisplayName, getChild }: NameLookup): DeliveryTotals {
  return {
    ...sums.reduce(addTotals, ZERO_TOTAL),
    byTherapist: groupTotals(sums, (sum) => sum.therapistId)
      .map(([therapistId, total]) => ({ therapistId, therapistName: getDisplayName(therapistId), ...total }))
      .sort((a, b) => a.therapistName.localeCompare(b.therapistName)),
    byChild: groupTotals(sums, (sum) => getChild(sum.childId).childId)
      .map(([childId, total]) => ({ ...getChild(childId), ...total }))
      .sort((a, b) => a.childFirstName.localeCompare(b.childFirstName)),
  };
}

export function resolveMonth({ clock }: ServiceContext, org: OrgRecord, { month }: DeliveryFilter): string {
  return month ?? getMonthInZone(clock.now(), org.timeZone);
}

function buildRange(context: ServiceContext, org: OrgRecord, filter: DeliveryFilter): DeliveryRange {
  return {
    orgId: org.id,
    therapistId: filter.therapistId ?? null,
    ...computeMonthRange(resolveMonth(context, org, filter), org.timeZone),
  };
}

export async function listDeliveries(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  { limit, cursor, ...filter }: DeliveryQuery,
): Promise<DeliveryPage> {
  const { deliveries } = context.store;
  const range = buildRange(context, await authorizeOrgAdmin(context, caller, orgId), filter);
  const after = parseCursor(cursorSchema, cursor);
  const [records, sums] = await Promise.all([
    deliveries.listDeliveries(range, { after, limit: limit + 1 }),
    deliveries.sumDeliveries(range),
  ]);
  const { items, nextCursor } = buildPage(records, limit, ({ startedAt, id }) => [
    startedAt.toISOString(),
    id,
  ]);
  const [names, overlappingIds] = await Promise.all([
    loadNames(context, [...items, ...sums]),
    loadOverlappingIds(context, range, items),
  ]);
  return {
    sessions: items.map((record) => serializeDelivery(record, names, overlappingIds)),
    totals: buildTotals(sums, names),
    nextCursor,
  };
}

/** Yields all the deliveries that match `filter`, a batch at a time. The caller has authorized `org`. */
export async function* generateDeliveryBatches(
  context: ServiceContext,
  org: OrgRecord,
  filter: DeliveryFilter,
): AsyncGenerator<Delivery[]> {
  const range = buildRange(context, org, filter);
  let records: DeliveryRecord[] = [];
  do {
    records = await context.store.deliveries.listDeliveries(range, {
      after: records.at(-1),
      limit: EXPORT_BATCH_SIZE,
    });
    const names = await loadNames(context, records);
    const overlappingIds = await loadOverlappingIds(context, range, records);
    yield records.map((record) => serializeDelivery(record, names, overlappingIds));
  } while (records.length === EXPORT_BATCH_SIZE);
}
