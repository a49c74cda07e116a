import { and, eq, isNotNull, isNull, notExists, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { buildListCondition } from "./listCondition";
import {
  nameSnapshots,
  orgChildLinks,
  orgs,
  type NameSnapshotRecord,
  type OrgChildLinkRecord,
} from "./tables/orgs";

export type LinkKey = Pick<OrgChildLinkRecord, "orgId" | "childId">;

/** The lists and the count hold active links only. */
export interface OrgLinkModel {
  /** Finds a revoked link too. */
  findLink(orgId: string, childId: string): Promise<OrgChildLinkRecord | undefined>;
  listChildLinks(childId: string): Promise<OrgChildLinkRecord[]>;
  listOrgLinks(orgId: string): Promise<OrgChildLinkRecord[]>;
  countOrgLinks(orgId: string): Promise<number>;
  listChildIdsLinkedToClosedOrgs(): Promise<string[]>;
  /** Inserts or replaces the link. */
  saveLink(link: OrgChildLinkRecord): Promise<void>;
  listNameSnapshots(orgId: string, childIds: string[]): Promise<NameSnapshotRecord[]>;
  replaceNameSnapshots(key: LinkKey, snapshots: NameSnapshotRecord[]): Promise<void>;
  /** Skips closed organisations, whose record nobody can read. */
  listRevokedLinksWithoutSnapshot(): Promise<LinkKey[]>;
}

const IS_ACTIVE = eq(orgChildLinks.status, "active");

export function createOrgLinkModel(database: Database): OrgLinkModel {
  const { orm } = database;
  const snapshotTable = createEncryptedTable<NameSnapshotRecord>(database, nameSnapshots);

  async function listLinks(...conditions: SQL[]): Promise<OrgChildLinkRecord[]> {
    return orm
      .select()
      .from(orgChildLinks)
      .where(and(...conditions));
  }

  async function listKeysJoinedWithOrg(...conditions: SQL[]): Promise<LinkKey[]> {
    return orm
      .select({ orgId: orgChildLinks.orgId, childId: orgChildLinks.childId })
      .from(orgChildLinks)
      .innerJoin(orgs, eq(orgs.id, orgChildLinks.orgId))
      .where(and(...conditions));
  }

  return {
    findLink: async (orgId, childId) =>
      (await listLinks(eq(orgChildLinks.orgId, orgId), eq(orgChildLinks.childId, childId)))[0],
    listChildLinks: (childId) => listLinks(IS_ACTIVE, eq(orgChildLinks.childId, childId)),
    listOrgLinks: (orgId) => listLinks(IS_ACTIVE, eq(orgChildLinks.orgId, orgId)),
    countOrgLinks: async (orgId) => orm.$count(orgChildLinks, and(IS_ACTIVE, eq(orgChildLinks.orgId, orgId))),

    listChildIdsLinkedToClosedOrgs: async () =>
      (await listKeysJoinedWithOrg(IS_ACTIVE, isNotNull(orgs.closedAt))).map((key) => key.childId),

    async saveLink(link) {
      await orm
        .insert(orgChildLinks)
        .values(link)
        .onConflictDoUpdate({ target: [orgChildLinks.orgId, orgChildLinks.childId], set: link });
    },

    listNameSnapshots: (orgId, childIds) =>
      snapshotTable.listRecords(
        and(eq(nameSnapshots.orgId, orgId), buildListCondition(nameSnapshots.childId, childIds)),
      ),

    async replaceNameSnapshots({ orgId, childId }, snapshots) {
      await orm
        .delete(nameSnapshots)
        .where(and(eq(nameSnapshots.orgId, orgId), eq(nameSnapshots.childId, childId)));
      for (const snapshot of snapshots) await snapshotTable.insertRecord(snapshot);
    },

    listRevokedLinksWithoutSnapshot() {
      const snapshots = orm
        .select()
        .from(nameSnapshots)
        .where(
          and(eq(nameSnapshots.orgId, orgChildLinks.orgId), eq(nameSnapshots.childId, orgChildLinks.childId)),
        );
      return listKeysJoinedWithOrg(
        eq(orgChildLinks.status, "revoked"),
        isNull(orgs.closedAt),
        notExists(snapshots),
      );
    },
  };
}
