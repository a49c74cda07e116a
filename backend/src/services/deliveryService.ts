import {
  computeDeliveryEndMs,
  computeMonthRange,
  createInstantField,
  findOverlappingIds,
  getFutureThreshold,
  getMonthInZone,
  idField,
  LIMITS,
  MINUTE_MS,
  type Delivery,
  type DeliveryChild,
  type DeliveryFilter,
  type DeliveryPage,
  type DeliveryQuery,
  type DeliveryTherapist,
  type DeliveryTotal,
  type DeliveryTotals,
} from "@inchstones/core";
import { groupBy, sumBy } from "es-toolkit";
import { z } from "zod";
import type { DeliveryKey, DeliveryRange, DeliveryRecord, DeliverySum } from "../models/deliveryModel";
import type { OrgRecord } from "../models/tables/orgs";
import type { Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { loadDisplayNames } from "./displayNames";
import { authorizeOrgAdmin } from "./orgAuthorization";
import { loadChildNames } from "./orgChildNames";
import { buildPage, parseCursor } from "./pagination";

const BATCH_SIZE = 1000;

const cursorSchema = z
  .tuple([createInstantField("fields.cursor"), idField])
  .transform(([startedAt, id]): DeliveryKey => ({ startedAt: new Date(startedAt), id }));

type TherapistKeys = Pick<DeliveryRecord, "therapistId" | "therapistKey">;

interface NameLookup {
  getTherapist(row: TherapistKeys): DeliveryTherapist;
  getChild(row: Pick<DeliveryRecord, "childId">): DeliveryChild;
}

async function loadNames(
  context: ServiceContext,
  orgId: string,
  rows: Pick<DeliveryRecord, "therapistId" | "childId">[],
): Promise<NameLookup> {
  const [namesByChildId, getDisplayName] = await Promise.all([
    loadChildNames(
      context,
      orgId,
      rows.flatMap((row) => row.childId ?? []),
    ),
    loadDisplayNames(
      context,
      rows.map((row) => row.therapistId),
    ),
  ]);
  const deletedChild = { childId: null, childFirstName: context.t("labels.deletedRecord"), ownerName: null };
  return {
    getTherapist: ({ therapistId, therapistKey }) => ({
      therapistId,
      therapistName: getDisplayName(therapistId),
      formerTherapistKey: therapistId ? undefined : (therapistKey ?? undefined),
    }),
    getChild({ childId }) {
      const names = childId && namesByChildId.get(childId);
      return names ? { childId, childFirstName: names.firstName, ownerName: names.ownerName } : deletedChild;
    },
  };
}

async function* generateRecordBatches(
  { store }: ServiceContext,
  range: DeliveryRange,
): AsyncGenerator<DeliveryRecord[]> {
  let records: DeliveryRecord[] = [];
  do {
    records = await store.deliveries.listDeliveries(range, { after: records.at(-1), limit: BATCH_SIZE });
    yield records;
  } while (records.length === BATCH_SIZE);
}

/** A session that has not started is not delivered yet. */
function excludeFuture({ clock }: ServiceContext, range: DeliveryRange): DeliveryRange {
  const threshold = getFutureThreshold(clock.now());
  return range.to > threshold ? { ...range, to: threshold } : range;
}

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
    overlaps: overlappingIds.has(record.id),
  };
}

function addTotals(totals: DeliveryTotal[]): DeliveryTotal {
  return {
    sessions: sumBy(totals, (total) => total.sessions),
    minutes: sumBy(totals, (total) => total.minutes),
  };
}

function buildTotals(sums: DeliverySum[], { getTherapist, getChild }: NameLookup): DeliveryTotals {
  return {
    ...addTotals(sums),
    byTherapist: Object.values(groupBy(sums, (sum) => String(sum.therapistKey)))
      .map((group) => ({ ...getTherapist(group[0]!), ...addTotals(group) }))
      .sort((a, b) => a.therapistName.localeCompare(b.therapistName)),
    byChild: Object.values(groupBy(sums, (sum) => String(getChild(sum).childId)))
      .map((group) => ({ ...getChild(group[0]!), ...addTotals(group) }))
      .sort((a, b) => a.childFirstName.localeCompare(b.childFirstName)),
  };
}

export function resolveMonth({ clock }: ServiceContext, org: OrgRecord, { month }: DeliveryFilter): string {
  return month ?? getMonthInZone(clock.now(), org.timeZone);
}

function buildRange(context: ServiceContext, org: OrgRecord, filter: DeliveryFilter): DeliveryRange {
  return excludeFuture(context, {
    orgId: org.id,
    therapistId: filter.therapistId ?? null,
    ...computeMonthRange(resolveMonth(context, org, filter), org.timeZone),
  });
}

export async function listDeliveries(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  { limit, cursor, totals, ...filter }: DeliveryQuery,
): Promise<DeliveryPage> {
  const { deliveries } = context.store;
  const range = buildRange(context, await authorizeOrgAdmin(context, caller, orgId), filter);
  const after = parseCursor(cursorSchema, cursor);
  const hasTotals = !after || totals !== "first-page";
  const [records, sums] = await Promise.all([
    deliveries.listDeliveries(range, { after, limit: limit + 1 }),
    hasTotals ? deliveries.sumDeliveries(range) : [],
  ]);
  const { items, nextCursor } = buildPage(records, limit, ({ startedAt, id }) => [
    startedAt.toISOString(),
    id,
  ]);
  const [names, overlappingIds] = await Promise.all([
    loadNames(context, orgId, [...items, ...sums]),
    loadOverlappingIds(context, range, items),
  ]);
  return {
    sessions: items.map((record) => serializeDelivery(record, names, overlappingIds)),
    totals: hasTotals ? buildTotals(sums, names) : undefined,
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
  for await (const records of generateRecordBatches(context, range)) {
    const names = await loadNames(context, org.id, records);
    const overlappingIds = await loadOverlappingIds(context, range, records);
    yield records.map((record) => serializeDelivery(record, names, overlappingIds));
  }
}
