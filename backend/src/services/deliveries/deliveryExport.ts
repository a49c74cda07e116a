import {
  buildDeliveryFileName,
  compareVisits,
  isMissedVisit,
  needsNote,
  type Delivery,
  type DeliveryFilter,
  type Visit,
} from "@inchstones/core";
import { chunk, round } from "es-toolkit";
import { DateTime } from "luxon";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { guardDownload } from "../downloadGuard";
import { createLabelTranslator, generateCsv, type CsvRow, type TranslateLabel } from "../exports/csv";
import { authorizeOrgAdmin } from "../orgs/orgAuthorization";
import { translatePlaceholders } from "../placeholderText";
import { extractTherapistKeys, loadDeliveryNames, type NameLookup } from "./deliveryNames";
import { DELIVERY_BATCH_SIZE } from "./deliveryRecords";
import { generateDeliveryBatches, resolveMonth } from "./deliveryService";
import { loadMonthDetails, type DeliveryMonth } from "./deliveryTotals";

const COLUMNS = [
  "date",
  "startTime",
  "timeZone",
  "therapist",
  "child",
  "circleOwner",
  "location",
  "minutes",
  "voidedMinutes",
  "overlaps",
  "therapistId",
  "childId",
  "sessionId",
] as const;

const ATTENDANCE_COLUMNS = [
  "attendance",
  "hours",
  "workedMinutes",
  "missedMinutes",
  "hoursLeft",
  "groupId",
] as const;

/** A session, or a visit that has none. */
interface RecordLine extends Omit<Delivery, "id"> {
  id: string | null;
  attendance: Exclude<Visit["status"], "planned"> | "needs-note" | "unscheduled" | null;
  sharedMinutes: number;
  missedMinutes: number;
  leftMinutes: number | undefined;
}

function toHours(minutes: number): number {
  return round(minutes / 60, 4);
}

/** A voided session's duration has its own column, so that the sum of Minutes equals the month's total. */
function buildCsvRow(line: RecordLine, timeZone: string, t: TranslateLabel): CsvRow {
  const start = DateTime.fromISO(line.startedAt, { zone: timeZone });
  const minutes = line.voided ? 0 : line.durationMin;
  return [
    start.toISODate(),
    start.toFormat("HH:mm"),
    timeZone,
    line.therapistName,
    line.childFirstName,
    line.ownerName,
    t(`labels.location.${line.locationType}`),
    minutes,
    line.voided ? line.durationMin : 0,
    t(line.overlaps ? "csv.yes" : "csv.no"),
    line.formerTherapistKey ?? line.therapistId,
    line.childId,
    line.id,
    line.attendance && t(`schedule.status.${line.attendance}`),
    toHours(minutes),
    minutes - line.sharedMinutes,
    line.missedMinutes,
    line.leftMinutes === undefined ? null : toHours(line.leftMinutes),
    line.groupId ?? null,
  ];
}

function buildVisitLine(visit: Visit, names: NameLookup): Omit<RecordLine, "leftMinutes"> {
  return {
    id: null,
    ...names.getTherapist(extractTherapistKeys(visit)),
    ...names.getChild(visit),
    startedAt: visit.startsAt,
    durationMin: 0,
    locationType: visit.locationType,
    voided: false,
    overlaps: false,
    attendance: visit.status === "planned" ? "needs-note" : visit.status,
    sharedMinutes: 0,
    missedMinutes: isMissedVisit(visit) ? visit.durationMin : 0,
  };
}

/** Yields the month's sessions, and then its visits that were missed or need a note. */
async function* generateLineBatches(
  context: ServiceContext,
  deliveryMonth: DeliveryMonth,
): AsyncGenerator<RecordLine[]> {
  const { visits, groupSessions, leftMinutesByChildId } = await loadMonthDetails(context, deliveryMonth);
  const scheduledIds = new Set(visits.map(({ sessionId }) => sessionId));
  const sharedMinutesById = new Map(groupSessions.map(({ id, sharedMinutes }) => [id, sharedMinutes]));

  for await (const deliveries of generateDeliveryBatches(context, deliveryMonth.range)) {
    yield deliveries.map((delivery) => {
      const attendance = scheduledIds.has(delivery.id) ? "delivered" : "unscheduled";
      return {
        // A deleted child's visits are gone, so it is unknown whether the session was scheduled.
        attendance: delivery.voided || !delivery.childId ? null : attendance,
        sharedMinutes: sharedMinutesById.get(delivery.id) ?? 0,
        missedMinutes: 0,
        leftMinutes: leftMinutesByChildId.get(delivery.childId),
        ...delivery,
      };
    });
  }

  const now = context.clock.now();
  const undeliveredVisits = visits
    .filter((visit) => isMissedVisit(visit) || needsNote(visit, now))
    .sort(compareVisits);
  for (const batch of chunk(undeliveredVisits, DELIVERY_BATCH_SIZE)) {
    const names = await loadDeliveryNames(context, deliveryMonth.org.id, batch);
    yield batch.map((visit) => ({
      leftMinutes: leftMinutesByChildId.get(visit.childId),
      ...buildVisitLine(visit, names),
    }));
  }
}

export async function exportDeliveries(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  filter: DeliveryFilter,
): Promise<{ fileName: string; chunks: AsyncIterable<string> }> {
  const org = await authorizeOrgAdmin(context, caller, orgId);
  const deliveryMonth = resolveMonth(context, org, filter);
  const { language, t } = context;
  const header = [
    ...COLUMNS.map((column) => t(`csv.deliveries.${column}`)),
    ...ATTENDANCE_COLUMNS.map((column) => t(`org.columns.${column}`)),
  ];

  async function* generateRowBatches(): AsyncGenerator<CsvRow[]> {
    const translateLabel = createLabelTranslator(language);
    for await (const lines of generateLineBatches(context, deliveryMonth))
      yield translatePlaceholders(lines, language).map((line) =>
        buildCsvRow(line, org.timeZone, translateLabel),
      );
  }

  return {
    fileName: buildDeliveryFileName(deliveryMonth.month),
    chunks: guardDownload(context, caller, generateCsv(header, generateRowBatches()), (currentCaller) =>
      authorizeOrgAdmin(context, currentCaller, orgId),
    ),
  };
}
