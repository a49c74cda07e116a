import { buildDeliveryFileName, LOCATION_LABELS, type Delivery, type DeliveryFilter } from "@inchstones/core";
import { DateTime } from "luxon";
import type { Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { generateCsv, type CsvRow } from "./csv";
import { generateDeliveryBatches, resolveMonth } from "./deliveryService";
import { guardDownload } from "./downloadGuard";
import { authorizeOrgAdmin } from "./orgAuthorization";

const CSV_HEADER = [
  "Date",
  "Start time",
  "Time zone",
  "Therapist",
  "Child",
  "Circle owner",
  "Location",
  "Minutes",
  "Voided minutes",
  "Overlaps",
  "Therapist ID",
  "Child ID",
  "Session ID",
];

/** A voided session's duration has its own column, so that the sum of Minutes equals the month's total. */
function buildCsvRow(delivery: Delivery, timeZone: string): CsvRow {
  const start = DateTime.fromISO(delivery.startedAt, { zone: timeZone });
  return [
    start.toISODate(),
    start.toFormat("HH:mm"),
    timeZone,
    delivery.therapistName,
    delivery.childFirstName,
    delivery.ownerName,
    LOCATION_LABELS[delivery.locationType],
    delivery.voided ? 0 : delivery.durationMin,
    delivery.voided ? delivery.durationMin : 0,
    delivery.overlaps ? "Yes" : "No",
    delivery.formerTherapistKey ?? delivery.therapistId,
    delivery.childId,
    delivery.id,
  ];
}

export async function exportDeliveries(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  filter: DeliveryFilter,
): Promise<{ fileName: string; chunks: AsyncIterable<string> }> {
  const org = await authorizeOrgAdmin(context, caller, orgId);

  async function* generateRowBatches(): AsyncGenerator<CsvRow[]> {
    for await (const deliveries of generateDeliveryBatches(context, org, filter))
      yield deliveries.map((delivery) => buildCsvRow(delivery, org.timeZone));
  }

  return {
    fileName: buildDeliveryFileName(resolveMonth(context, org, filter)),
    chunks: guardDownload(context, caller, generateCsv(CSV_HEADER, generateRowBatches()), (currentCaller) =>
      authorizeOrgAdmin(context, currentCaller, orgId),
    ),
  };
}
