import type { OrgLinkModel } from "../../../backend/src/models/orgLinkModel";
import type { MemoryDatabase } from "../database";

export function createOrgLinkModel(_database: MemoryDatabase): OrgLinkModel {
  return {};
}
