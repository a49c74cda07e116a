import type { AddendumModel } from "../../../backend/src/models/addendumModel";
import type { MemoryDatabase } from "../database";

export function createAddendumModel(_database: MemoryDatabase): AddendumModel {
  return {};
}
