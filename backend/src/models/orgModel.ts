import { eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { orgs, type OrgRecord } from "./tables/orgs";

/** Every query here includes closed organisations. */
export interface OrgModel {
  findOrg(id: string): Promise<OrgRecord | undefined>;
  findOrgByLinkCodeHash(linkCodeHash: Buffer): Promise<OrgRecord | undefined>;
  listOrgs(ids: string[]): Promise<OrgRecord[]>;
  /** Reads the organisation and holds a row lock until the transaction ends. */
  lockOrg(id: string): Promise<OrgRecord | undefined>;
  /** Resolves to false, and changes nothing, if an organisation with that id exists. */
  insertOrg(org: OrgRecord): Promise<boolean>;
  /** Inserts or replaces the organisation. */
  saveOrg(org: OrgRecord): Promise<void>;
}

export function createOrgModel(database: Database): OrgModel {
  const table = createEncryptedTable<OrgRecord>(database, orgs);
  return {
    findOrg: (id) => table.findRecord(eq(orgs.id, id)),
    findOrgByLinkCodeHash: (linkCodeHash) => table.findRecord(eq(orgs.linkCodeHash, linkCodeHash)),
    listOrgs: (ids) => table.listRecords(inArray(orgs.id, ids)),
    lockOrg: (id) => table.lockRecord(eq(orgs.id, id)),
    insertOrg: table.insertRecord,
    saveOrg: table.saveRecord,
  };
}
