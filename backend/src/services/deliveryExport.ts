import { buildDeliveryFileName, type Delivery, type DeliveryFilter, type Translate } from "@inchstones/core";
import { DateTime } from "luxon";
import type { Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { generateCsv, type CsvRow } from "./csv";
import { generateDeliveryBatches, resolveMonth } from "./deliveryService";
import { guardDownload } from "./downloadGuard";
import { authorizeOrgAdmin } from "./orgAuthorization";
import { translatePlaceholders } from "./placeholderText";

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

/** A voided session's duration has its own column, so that the sum of Minutes equals the month's total. */
function buildCsvRow(delivery: Delivery, timeZone: string, t: Translate): CsvRow {
  const start = DateTime.fromISO(delivery.startedAt, { zone: timeZone });
  return [
    start.toISODate(),
    start.toFormat("HH:mm"),
    timeZone,
    delivery.therapistName,
    delivery.childFirstName,
    delivery.ownerName,
    t(`labels.location.${delivery.locationType}`),
    delivery.voided ? 0 : delivery.durationMin,
    delivery.voided ? delivery.durationMin : 0,
    t(delivery.overlaps ? "csv.yes" : "csv.no"),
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
  const { language, t } = context;
  const header = COLUMNS.map((column) => t(`csv.deliveries.${column}`));

  async function* generateRowBatches(): AsyncGenerator<CsvRow[]> {
    for await (const deliveries of generateDeliveryBatches(context, org, filter))
      yield translatePlaceholders(deliveries, language).map((delivery) =>
        buildCsvRow(delivery, org.timeZone, t),
      );
  }

  return {
    fileName: buildDeliveryFileName(resolveMonth(context, org, filter)),
    chunks: guardDownload(context, caller, generateCsv(header, generateRowBatches()), (currentCaller) =>
      authorizeOrgAdmin(context, currentCaller, orgId),
    ),
  };
}
