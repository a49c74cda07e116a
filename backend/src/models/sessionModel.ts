import type { Database } from "./database";

export type SessionModel = object;

export function createSessionModel(_database: Database): SessionModel {
  return {};
}
