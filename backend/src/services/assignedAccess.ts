import { isDeepStrictEqual } from "node:util";
import { computeAssignedGrant, type Assignment } from "@inchstones/core";
import type { AssignmentRecord, OrgChildLinkRecord } from "../models/tables/orgs";
import { recordAccessChange } from "./accessChanges";
import type { ServiceContext } from "./context";

// These functions keep memberships consistent with links and assignments. Except for `lockChildren`, they
// require the row locks of the organisation and of the child.

/** Locks in id order, so that two transactions over the same children cannot deadlock. */
export async function lockChildren({ store }: ServiceContext, childIds: string[]): Promise<void> {
  for (const childId of [...new Set(childIds)].sort()) await store.children.lockChild(childId);
}

/** The child's active assignments that match `orgId` and `therapistId`, where given. */
export async function listAssignments(
  { store }: ServiceContext,
  { childId, orgId, therapistId }: Partial<Assignment> & Pick<Assignment, "childId">,
): Promise<AssignmentRecord[]> {
  return (await store.assignments.listChildAssignments(childId))
    .filter((assignment) => orgId === undefined || assignment.orgId === orgId)
    .filter((assignment) => therapistId === undefined || assignment.therapistId === therapistId);
}

/** The area scope of each link through which the therapist is assigned to the child. */
export async function listLinkScopes(
  transaction: ServiceContext,
  { childId, therapistId }: Assignment,
): Promise<string[][]> {
  const assignments = await listAssignments(transaction, { childId, therapistId });
  return (await transaction.store.orgLinks.listChildLinks(childId))
    .filter((link) => assignments.some((assignment) => assignment.orgId === link.orgId))
    .map((link) => link.areaScope);
}

async function deactivateAssignment(
  transaction: ServiceContext,
  assignment: AssignmentRecord,
  actorId: string,
): Promise<void> {
  const { childId, orgId, therapistId: subjectId } = assignment;
  await transaction.store.assignments.endAssignment(assignment, transaction.clock.now());
  await recordAccessChange(transaction, { type: "therapist-unassigned", childId, orgId, subjectId, actorId });
}

/** Recomputes the therapist's membership after `assignment` ended or its link's areas changed. */
async function updateAssignedMembership(
  transaction: ServiceContext,
  assignment: Assignment,
  previousScopes: string[][],
  actorId: string,
): Promise<void> {
  const { store } = transaction;
  const { childId, orgId, therapistId } = assignment;
  const membership = await store.memberships.findMembership(childId, therapistId);
  if (membership?.status !== "active" || membership.source === "direct") return;

  const grant = computeAssignedGrant(membership, {
    before: previousScopes,
    after: await listLinkScopes(transaction, assignment),
  });
  if (!grant) {
    await store.memberships.saveMembership({ ...membership, status: "removed" });
    // An assignment can remain whose link shares no area that the owner allows this therapist.
    for (const remaining of await listAssignments(transaction, { childId, therapistId }))
      await deactivateAssignment(transaction, remaining, actorId);
  } else if (!isDeepStrictEqual(new Set(grant.areaScope), new Set(membership.areaScope))) {
    await store.memberships.saveMembership({ ...membership, ...grant });
    await recordAccessChange(transaction, {
      type: "member-changed",
      childId,
      orgId,
      actorId,
      subjectId: therapistId,
      details: grant,
    });
  }
}

/** Ends the assignments that match `filter`, and the access that only they gave. */
export async function endAssignments(
  transaction: ServiceContext,
  filter: Pick<Assignment, "orgId" | "childId"> & Partial<Assignment>,
  actorId: string,
): Promise<void> {
  for (const assignment of await listAssignments(transaction, filter)) {
    const previousScopes = await listLinkScopes(transaction, assignment);
    await deactivateAssignment(transaction, assignment, actorId);
    await updateAssignedMembership(transaction, assignment, previousScopes, actorId);
  }
}

/** Saves a new or changed link, and applies its areas to the therapists assigned through it. */
export async function applyLink(
  transaction: ServiceContext,
  link: OrgChildLinkRecord,
  actorId: string,
): Promise<void> {
  const { childId, orgId, areaScope } = link;
  const previousScopes = new Map<Assignment, string[][]>();
  for (const assignment of await listAssignments(transaction, { childId, orgId }))
    previousScopes.set(assignment, await listLinkScopes(transaction, assignment));

  await transaction.store.orgLinks.saveLink(link);
  await recordAccessChange(transaction, {
    type: "org-linked",
    childId,
    orgId,
    actorId,
    details: { areaScope },
  });
  for (const [assignment, scopes] of previousScopes)
    await updateAssignedMembership(transaction, assignment, scopes, actorId);
}

export async function endLink(
  transaction: ServiceContext,
  link: OrgChildLinkRecord,
  actorId: string,
): Promise<void> {
  const { childId, orgId } = link;
  await endAssignments(transaction, { childId, orgId }, actorId);
  await transaction.store.orgLinks.saveLink({ ...link, status: "revoked" });
  await recordAccessChange(transaction, { type: "org-unlinked", childId, orgId, actorId });
}
