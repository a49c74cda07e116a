import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { orgChildLinks, type OrgChildLinkRecord } from "./tables/orgs";

/** The queries return active links only. */
export interface OrgLinkModel {
  findLink(orgId: string, childId: string): Promise<OrgChildLinkRecord | undefined>;
  listChildLinks(childId: string): Promise<OrgChildLinkRecord[]>;
  listOrgLinks(orgId: string): Promise<OrgChildLinkRecord[]>;
  /** Inserts or replaces the link. */
  saveLink(link: OrgChildLinkRecord): Promise<void>;
}

export function createOrgLinkModel({ orm }: Database): OrgLinkModel {
  async function listActiveLinks(...conditions: SQL[]): Promise<OrgChildLinkRecord[]> {
    return orm
      .select()
      .from(orgChildLinks)
      .where(and(eq(orgChildLinks.status, "active"), ...conditions));
  }

  return {
    findLink: async (orgId, childId) =>
      (await listActiveLinks(eq(orgChildLinks.orgId, orgId), eq(orgChildLinks.childId, childId)))[0],
    listChildLinks: (childId) => listActiveLinks(eq(orgChildLinks.childId, childId)),
    listOrgLinks: (orgId) => listActiveLinks(eq(orgChildLinks.orgId, orgId)),

    async saveLink(link) {
      await orm
        .insert(orgChildLinks)
        .values(link)
        .onConflictDoUpdate({ target: [orgChildLinks.orgId, orgChildLinks.childId], set: link });
    },
  };
}
