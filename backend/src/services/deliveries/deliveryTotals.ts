import {
  addMonths,
  computeSharedMinutes,
  countAttendance,
  getZonedDate,
  shiftDate,
  type DeliveryTotal,
  type DeliveryTotals,
  type Visit,
} from "@inchstones/core";
import { groupBy, sumBy } from "es-toolkit";
import type { DeliveryRange, DeliverySum } from "../../models/deliveryModel";
import type { OrgRecord } from "../../models/tables/orgs";
import type { ServiceContext } from "../context";
import { loadCaseloadVisits, loadLeftMinutes } from "../schedule/caseloadHours";
import { extractTherapistKeys, loadDeliveryNames } from "./deliveryNames";
import { excludeFuture, generateRecordBatches } from "./deliveryRecords";

export interface DeliveryMonth {
  org: OrgRecord;
  /** YYYY-MM. */
  month: string;
  /** The whole month, its future included. */
  range: DeliveryRange;
}

/** What a month's record holds beside its sessions. */
export interface MonthDetails {
  visits: Visit[];
  /** The group sessions, each with the minutes that an earlier session of its group already covers. */
  groupSessions: { id: string; therapistKey: string | null; sharedMinutes: number }[];
  /** Funded minutes left at the month's end, or today in the current month. */
  leftMinutesByChildId: Map<string | null, number>;
}

export async function loadMonthDetails(
  context: ServiceContext,
  { org, month, range }: DeliveryMonth,
): Promise<MonthDetails> {
  const lastDate = shiftDate(`${addMonths(month, 1)}-01`, -1);
  const today = getZonedDate(context.clock.now(), org.timeZone);
  // A child's zone can be 26 hours from the organisation's.
  const nearbyVisits = await loadCaseloadVisits(
    context,
    { orgId: org.id, therapistId: range.therapistId ?? undefined },
    { from: shiftDate(`${month}-01`, -2), to: shiftDate(lastDate, 2) },
  );
  const groupedBatches = [];
  for await (const batch of generateRecordBatches(context, {
    ...excludeFuture(context, range),
    isGroupsOnly: true,
  }))
    groupedBatches.push(batch);
  const leftMinutes = await loadLeftMinutes(context, org.id, today < lastDate ? today : lastDate);
  // The owner of a held circle may have ended the link after the backup was made.
  const holds = await context.store.holds.listLinkedCircleHolds(org.id);
  const backupDates = new Map(holds.map(({ childId, backupDate }) => [childId, backupDate]));
  return {
    visits: nearbyVisits
      .filter(({ startsAt }) => new Date(startsAt) >= range.from && new Date(startsAt) < range.to)
      .filter(({ childId, localDate }) => localDate <= (backupDates.get(childId) ?? localDate)),
    groupSessions: computeSharedMinutes(groupedBatches.flat()),
    leftMinutesByChildId: new Map([...leftMinutes].filter(([childId]) => !backupDates.has(childId))),
  };
}

/** The sessions of one therapist and child, or one of their visits. */
type TotalItem = DeliverySum & { visit?: Visit };

function addItems(items: TotalItem[], now: Date): DeliveryTotal {
  const visits = items.flatMap(({ visit }) => visit ?? []);
  return {
    sessions: sumBy(items, (item) => item.sessions),
    minutes: sumBy(items, (item) => item.minutes),
    attendance: visits.length > 0 ? countAttendance(visits, now) : undefined,
  };
}

export async function loadDeliveryTotals(
  context: ServiceContext,
  deliveryMonth: DeliveryMonth,
): Promise<DeliveryTotals> {
  const [sums, { visits, groupSessions, leftMinutesByChildId }] = await Promise.all([
    context.store.deliveries.sumDeliveries(excludeFuture(context, deliveryMonth.range)),
    loadMonthDetails(context, deliveryMonth),
  ]);
  const visitItems = visits.map((visit) => ({
    childId: visit.childId,
    ...extractTherapistKeys(visit),
    sessions: 0,
    minutes: 0,
    visit,
  }));
  const items: TotalItem[] = [...sums, ...visitItems];
  const { getTherapist, getChild } = await loadDeliveryNames(context, deliveryMonth.org.id, items);
  const groupSessionsByTherapist = groupBy(groupSessions, ({ therapistKey }) => String(therapistKey));
  const now = context.clock.now();

  return {
    ...addItems(items, now),
    byTherapist: Object.entries(groupBy(items, (item) => String(item.therapistKey)))
      .map(([therapistKey, group]) => {
        const total = addItems(group, now);
        const sharedMinutes = sumBy(
          groupSessionsByTherapist[therapistKey] ?? [],
          (session) => session.sharedMinutes,
        );
        return { ...getTherapist(group[0]!), ...total, workedMinutes: total.minutes - sharedMinutes };
      })
      .sort((a, b) => a.therapistName.localeCompare(b.therapistName)),
    byChild: Object.values(groupBy(items, (item) => String(getChild(item).childId)))
      .map((group) => ({
        leftMinutes: leftMinutesByChildId.get(group[0]!.childId),
        ...getChild(group[0]!),
        ...addItems(group, now),
      }))
      .sort((a, b) => a.childFirstName.localeCompare(b.childFirstName)),
  };
}
