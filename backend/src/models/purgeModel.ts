import type { Database } from "./database";

export type PurgeModel = object;

export function createPurgeModel(_database: Database): PurgeModel {
  return {};
}
