import type { Database } from "./database";

export type OrgLinkModel = object;

export function createOrgLinkModel(_database: Database): OrgLinkModel {
  return {};
}
