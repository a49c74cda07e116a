import type { Database } from "./database";

export type DeliveryModel = object;

export function createDeliveryModel(_database: Database): DeliveryModel {
  return {};
}
