import type { Database } from "./database";

export type InviteModel = object;

export function createInviteModel(_database: Database): InviteModel {
  return {};
}
