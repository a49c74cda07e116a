import type { Database } from "./database";

export type ProgressModel = object;

export function createProgressModel(_database: Database): ProgressModel {
  return {};
}
