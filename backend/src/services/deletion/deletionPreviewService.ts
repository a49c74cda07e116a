import { canBecomeOwner, type AccountDeletionPreview } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";

async function listOwnedChildren(
  context: ServiceContext,
  userId: string,
): Promise<AccountDeletionPreview["children"]> {
  const { store } = context;
  const children = (await store.children.listOwnedChildren(userId))
    .filter((child) => !child.deletedAt)
    .sort((a, b) => a.firstName.localeCompare(b.firstName));

  return Promise.all(
    children.map(async ({ id, firstName }) => {
      const otherMembers = (await store.memberships.listMemberships(id)).filter(
        (member) => member.status === "active" && member.userId !== userId,
      );
      const parents = otherMembers.filter(canBecomeOwner);
      const getDisplayName = await loadDisplayNames(
        context,
        parents.map((parent) => parent.userId),
      );
      const candidates = parents.map((parent) => ({
        membershipId: parent.id,
        displayName: getDisplayName(parent.userId),
      }));
      return { id, firstName, otherMemberCount: otherMembers.length, candidates };
    }),
  );
}

async function listSoleAdminOrgs(
  context: ServiceContext,
  userId: string,
): Promise<AccountDeletionPreview["orgs"]> {
  const { store } = context;
  const adminOrgIds = (await store.orgMembers.listUserOrgMemberships(userId))
    .filter((member) => member.status === "active" && member.role === "admin")
    .map((member) => member.orgId);

  const soleAdminOrgs: AccountDeletionPreview["orgs"] = [];
  for (const { id, name, closedAt } of await store.orgs.listOrgs(adminOrgIds)) {
    const otherMembers = (await store.orgMembers.listOrgMembers(id)).filter(
      (member) => member.status === "active" && member.userId !== userId,
    );
    if (closedAt || otherMembers.some((member) => member.role === "admin")) continue;

    const memberIds = otherMembers.map((member) => member.userId);
    const getDisplayName = await loadDisplayNames(context, memberIds);
    const candidates = memberIds.map((memberId) => ({
      userId: memberId,
      displayName: getDisplayName(memberId),
    }));
    soleAdminOrgs.push({ id, name, candidates });
  }
  return soleAdminOrgs.sort((a, b) => a.name.localeCompare(b.name));
}

export async function previewAccountDeletion(
  context: ServiceContext,
  { userId }: Caller,
): Promise<AccountDeletionPreview> {
  const owners = await context.store.purge.listAffectedOwners(userId);
  return {
    postCount: sumBy(owners, (owner) => owner.postCount),
    pinnedPostCount: sumBy(owners, (owner) => owner.pinnedPostCount),
    children: await listOwnedChildren(context, userId),
    orgs: await listSoleAdminOrgs(context, userId),
  };
}
