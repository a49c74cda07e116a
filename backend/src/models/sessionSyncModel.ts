import type { Database } from "./database";

export type SessionSyncModel = object;

export function createSessionSyncModel(_database: Database): SessionSyncModel {
  return {};
}
