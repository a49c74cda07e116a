import type { ProgressModel } from "../../../backend/src/models/progressModel";
import type { MemoryDatabase } from "../database";

export function createProgressModel(_database: MemoryDatabase): ProgressModel {
  return {};
}
