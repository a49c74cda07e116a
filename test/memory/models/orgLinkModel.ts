import type { LinkKey, OrgLinkModel } from "../../../backend/src/models/orgLinkModel";
import { upsertRow, type MemoryDatabase } from "../database";

function hasSameKey(a: LinkKey, b: LinkKey) {
  return a.orgId === b.orgId && a.childId === b.childId;
}

export function createOrgLinkModel({ tables }: MemoryDatabase): OrgLinkModel {
  const listActiveLinks = () => tables.orgChildLinks.filter((row) => row.status === "active");
  const isOrgClosed = ({ orgId }: LinkKey) => tables.orgs.some((org) => org.id === orgId && org.closedAt);

  return {
    findLink: async (orgId, childId) =>
      tables.orgChildLinks.find((row) => hasSameKey(row, { orgId, childId })),
    listChildLinks: async (childId) => listActiveLinks().filter((row) => row.childId === childId),
    listOrgLinks: async (orgId) => listActiveLinks().filter((row) => row.orgId === orgId),
    countOrgLinks: async (orgId) => listActiveLinks().filter((row) => row.orgId === orgId).length,
    listChildIdsLinkedToClosedOrgs: async () =>
      listActiveLinks()
        .filter(isOrgClosed)
        .map((row) => row.childId),
    saveLink: async (link) => upsertRow(tables.orgChildLinks, link, ["orgId", "childId"]),
    listNameSnapshots: async (orgId, childIds) =>
      tables.nameSnapshots.filter((row) => row.orgId === orgId && childIds.includes(row.childId)),
    async replaceNameSnapshots(key, snapshots) {
      tables.nameSnapshots = [...tables.nameSnapshots.filter((row) => !hasSameKey(row, key)), ...snapshots];
    },
    listRevokedLinksWithoutSnapshot: async () =>
      tables.orgChildLinks
        .filter((link) => link.status === "revoked" && !isOrgClosed(link))
        .filter((link) => !tables.nameSnapshots.some((row) => hasSameKey(row, link))),
  };
}
