import { randomUUID } from "node:crypto";
import type { LinkedChild, Translate } from "@inchstones/core";
import { groupBy, uniq } from "es-toolkit";
import type { ChildHeading } from "../../models/childHeadings";
import type { LinkKey } from "../../models/orgLinkModel";
import type { NameSnapshotRecord } from "../../models/tables/orgs";
import { runInTransaction, type ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";

export type ChildNames = Pick<LinkedChild, "firstName" | "ownerName">;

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
  const ids = uniq(childIds);
  if (ids.length === 0) return new Map();
  const [children, snapshots] = await Promise.all([
    store.deliveries.listChildHeadings(ids),
    store.orgLinks.listNameSnapshots(orgId, ids),
  ]);
  const getDisplayName = await loadDisplayNames(
    context,
    children.map((child) => child.ownerId),
  );
  const snapshotsByChildId = groupBy(snapshots, ({ childId }) => childId);
  return new Map(
    children.map(({ id, firstName, ownerId }) => [
      id,
      readSnapshotNames(snapshotsByChildId[id] ?? [], context.t) ?? {
        firstName,
        ownerName: getDisplayName(ownerId),
      },
    ]),
  );
}

/** Those of `childIds` that were unlinked from the organisation. Only they have snapshots. */
export async function loadUnlinkedChildIds(
  { store }: ServiceContext,
  orgId: string,
  childIds: string[],
): Promise<Set<string>> {
  return new Set((await store.orgLinks.listNameSnapshots(orgId, childIds)).map(({ childId }) => childId));
}

/** With `orgId`, a child who is unlinked from that organisation has the time zone of the unlink. */
export async function loadChildHeadings(
  { store }: ServiceContext,
  childIds: string[],
  orgId?: string,
): Promise<ChildHeading[]> {
  const children = await store.deliveries.listChildHeadings(childIds);
  if (!orgId) return children;
  const snapshots = await store.orgLinks.listNameSnapshots(orgId, childIds);
  const timeZonesByChildId = new Map(
    snapshots.filter(({ ownerId }) => ownerId === null).map(({ childId, timeZone }) => [childId, timeZone]),
  );
  return children.map((child) => ({
    ...child,
    timeZone: timeZonesByChildId.get(child.id) ?? child.timeZone,
  }));
}

export async function saveNameSnapshots(
  { store }: ServiceContext,
  { orgId, childId }: LinkKey,
  { firstName, timeZone, ownerId }: { firstName: string; timeZone: string; ownerId: string | null },
): Promise<void> {
  const snapshots: NameSnapshotRecord[] = [
    { id: randomUUID(), orgId, childId, ownerId: null, name: firstName, timeZone },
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
        timeZone: child.timeZone,
        ownerId: unlinkEvent?.actorId ?? null,
      });
    });
  }
}
