import type { Database } from "./database";

export type AddendumModel = object;

export function createAddendumModel(_database: Database): AddendumModel {
  return {};
}
