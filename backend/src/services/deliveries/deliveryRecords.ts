import { getFutureThreshold } from "@inchstones/core";
import type { DeliveryRange, DeliveryRecord } from "../../models/deliveryModel";
import type { ServiceContext } from "../context";

export const DELIVERY_BATCH_SIZE = 1000;

export async function* generateRecordBatches(
  { store }: ServiceContext,
  range: DeliveryRange,
): AsyncGenerator<DeliveryRecord[]> {
  let records: DeliveryRecord[] = [];
  do {
    records = await store.deliveries.listDeliveries(range, {
      after: records.at(-1),
      limit: DELIVERY_BATCH_SIZE,
    });
    yield records;
  } while (records.length === DELIVERY_BATCH_SIZE);
}

/** A session that has not started is not delivered yet. */
export function excludeFuture({ clock }: ServiceContext, range: DeliveryRange): DeliveryRange {
  const threshold = getFutureThreshold(clock.now());
  return range.to > threshold ? { ...range, to: threshold } : range;
}
