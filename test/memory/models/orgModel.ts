import type { OrgModel } from "../../../backend/src/models/orgModel";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";

export function createOrgModel({ tables }: MemoryDatabase): OrgModel {
  const findOrg: OrgModel["findOrg"] = async (id) => tables.orgs.find((org) => org.id === id);

  return {
    findOrg,
    lockOrg: findOrg,
    findOrgByLinkCodeHash: async (linkCodeHash) =>
      tables.orgs.find((org) => org.linkCodeHash.equals(linkCodeHash)),
    listOrgs: async (ids) => tables.orgs.filter((org) => ids.includes(org.id)),
    insertOrg: async (org) => insertRow(tables.orgs, org),
    saveOrg: async (org) => upsertRow(tables.orgs, org, ["id"]),
  };
}
