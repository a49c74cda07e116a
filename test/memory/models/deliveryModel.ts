import type { DeliveryModel } from "../../../backend/src/models/deliveryModel";
import type { MemoryDatabase } from "../database";

export function createDeliveryModel(_database: MemoryDatabase): DeliveryModel {
  return {};
}
