import type { OrgLinkModel } from "../../../backend/src/models/orgLinkModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createOrgLinkModel({ tables }: MemoryDatabase): OrgLinkModel {
  const listActiveLinks = () => tables.orgChildLinks.filter((row) => row.status === "active");

  return {
    findLink: async (orgId, childId) =>
      listActiveLinks().find((row) => row.orgId === orgId && row.childId === childId),
    listChildLinks: async (childId) => listActiveLinks().filter((row) => row.childId === childId),
    listOrgLinks: async (orgId) => listActiveLinks().filter((row) => row.orgId === orgId),
    saveLink: async (link) => upsertRow(tables.orgChildLinks, link, ["orgId", "childId"]),
  };
}
