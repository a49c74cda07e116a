import { randomUUID } from "node:crypto";
import type { LinkedChild, Translate } from "@inchstones/core";
import { chunk } from "es-toolkit";
import type { LinkKey } from "../models/orgLinkModel";
import type { NameSnapshotRecord } from "../models/tables/orgs";
import { runInTransaction, type ServiceContext } from "./context";
import { loadDisplayNames } from "./displayNames";

export type ChildNames = Pick<LinkedChild, "firstName" | "ownerName">;

/** A child's ciphertext also holds their notes, so a whole caseload would not fit in memory. */
const CHILDREN_PER_BATCH = 100;

function readSnapshotNames(snapshots: NameSnapshotRecord[], t: Translate): ChildNames | undefined {
  const childSnapshot = snapshots.find(({ ownerId }) => ownerId === null);
  const ownerSnapshot = snapshots.find(({ ownerId }) => ownerId !== null);
  return (
    childSnapshot && {
      firstName: childSnapshot.name,
      ownerName: ownerSnapshot?.name ?? t("labels.formerMember"),
    }
  );
}

/**
 * The names by which the organisation knows each of `childIds`: current ones, or those at the unlink.
 * A deleted child is left out from the request on, not only after the purge.
 */
export async function loadChildNames(
  context: ServiceContext,
  orgId: string,
  childIds: string[],
): Promise<Map<string, ChildNames>> {
  const { store } = context;
  const namesByChildId = new Map<string, ChildNames>();
  for (const ids of chunk([...new Set(childIds)], CHILDREN_PER_BATCH)) {
    const [children, snapshots] = await Promise.all([
      store.children.listChildren(ids),
      store.orgLinks.listNameSnapshots(orgId, ids),
    ]);
    const getDisplayName = await loadDisplayNames(
      context,
      children.map((child) => child.ownerId),
    );
    for (const { id, firstName, ownerId } of children.filter((child) => !child.deletedAt)) {
      const snapshotNames = readSnapshotNames(
        snapshots.filter(({ childId }) => childId === id),
        context.t,
      );
      namesByChildId.set(id, snapshotNames ?? { firstName, ownerName: getDisplayName(ownerId) });
    }
  }
  return namesByChildId;
}

export async function saveNameSnapshots(
  { store }: ServiceContext,
  { orgId, childId }: LinkKey,
  { firstName, ownerId }: { firstName: string; ownerId: string | null },
): Promise<void> {
  const snapshots: NameSnapshotRecord[] = [
    { id: randomUUID(), orgId, childId, ownerId: null, name: firstName },
  ];
  const owner = ownerId && (await store.users.findUser(ownerId));
  if (owner) snapshots.push({ id: randomUUID(), orgId, childId, ownerId, name: owner.displayName });
  await store.orgLinks.replaceNameSnapshots({ orgId, childId }, snapshots);
}

/** Covers links that were revoked before snapshots existed. It runs at startup, because a migration has no data key. */
export async function saveMissingNameSnapshots(context: ServiceContext): Promise<void> {
  for (const { orgId, childId } of await context.store.orgLinks.listRevokedLinksWithoutSnapshot()) {
    await runInTransaction(context, async (transaction) => {
      const { store } = transaction;
      const child = await store.children.lockChild(childId);
      const link = await store.orgLinks.findLink(orgId, childId);
      if (!child || link?.status !== "revoked") return;
      // Only the owner of the time can have unlinked.
      const unlinkEvent = await store.accessEvents.findLastAccessEvent(childId, "org-unlinked", orgId);
      await saveNameSnapshots(transaction, link, {
        firstName: child.firstName,
        ownerId: unlinkEvent?.actorId ?? null,
      });
    });
  }
}
