import type { PurgeModel } from "../../../backend/src/models/purgeModel";
import type { MemoryDatabase } from "../database";

export function createPurgeModel(_database: MemoryDatabase): PurgeModel {
  return {};
}
