import { computeAssignedGrant, isSameAreaScope, type Assignment, type ScopeChange } from "@inchstones/core";
import type { LinkKey } from "../../models/orgLinkModel";
import type { MembershipRecord } from "../../models/tables/memberships";
import type { AssignmentRecord, OrgChildLinkRecord } from "../../models/tables/orgs";
import { recordAccessChange } from "../circle/accessChanges";
import { closeObsoleteAccessRequests } from "../circle/obsoleteAccessRequests";
import type { ServiceContext } from "../context";
import { endAssignedVisits, endMemberVisits } from "../schedule/appointmentLifecycle";
import { saveNameSnapshots } from "./orgChildNames";

// These functions keep memberships consistent with links and assignments. Writing requires the child's row lock.

/** The child's active assignments that match `orgId` and `therapistId`, where given. */
export async function listAssignments(
  { store }: ServiceContext,
  { childId, orgId, therapistId }: Partial<Assignment> & Pick<Assignment, "childId">,
): Promise<AssignmentRecord[]> {
  return (await store.assignments.listChildAssignments(childId))
    .filter((assignment) => orgId === undefined || assignment.orgId === orgId)
    .filter((assignment) => therapistId === undefined || assignment.therapistId === therapistId);
}

async function listAssignedLinks(
  context: ServiceContext,
  { childId, therapistId }: Assignment,
): Promise<OrgChildLinkRecord[]> {
  const assignments = await listAssignments(context, { childId, therapistId });
  const links = await context.store.orgLinks.listChildLinks(childId);
  return links.filter((link) => assignments.some((assignment) => assignment.orgId === link.orgId));
}

/** The area scope of each link through which the therapist is assigned to the child. */
export async function listLinkScopes(context: ServiceContext, assignment: Assignment): Promise<string[][]> {
  return (await listAssignedLinks(context, assignment)).map((link) => link.areaScope);
}

/** The therapist's membership, if an organisation gave it. A held or suspended one follows changes too. */
async function findAssignedMembership(
  { store }: ServiceContext,
  { childId, therapistId }: Assignment,
): Promise<MembershipRecord | undefined> {
  const membership = await store.memberships.findMembership(childId, therapistId);
  return membership?.source === "org" && membership.status !== "removed" ? membership : undefined;
}

async function deactivateAssignment(
  transaction: ServiceContext,
  assignment: AssignmentRecord,
  actorId: string | null,
): Promise<void> {
  const { childId, orgId, therapistId: subjectId } = assignment;
  await transaction.store.assignments.endAssignment(assignment, transaction.clock.now());
  await endAssignedVisits(transaction, assignment);
  await recordAccessChange(transaction, { type: "therapist-unassigned", childId, orgId, subjectId, actorId });
}

/** Recomputes the therapist's membership after `assignment` ended or its link's areas changed. */
async function updateAssignedMembership(
  transaction: ServiceContext,
  assignment: Assignment,
  previousScopes: string[][],
  actorId: string | null,
): Promise<void> {
  const { store } = transaction;
  const { childId, orgId, therapistId } = assignment;
  const membership = await findAssignedMembership(transaction, assignment);
  if (!membership) return;

  const grant = computeAssignedGrant(membership, {
    before: previousScopes,
    after: await listLinkScopes(transaction, assignment),
  });
  if (!grant) {
    await store.memberships.updateMembership(membership.id, { status: "removed" });
    await endMemberVisits(transaction, membership);
    await closeObsoleteAccessRequests(store, childId);
    // An assignment can remain whose link shares no area that the owner allows this therapist.
    for (const remaining of await listAssignments(transaction, { childId, therapistId }))
      await deactivateAssignment(transaction, remaining, actorId);
  } else if (!isSameAreaScope(grant.areaScope, membership.areaScope)) {
    await store.memberships.updateMembership(membership.id, grant);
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
  actorId: string | null,
): Promise<void> {
  for (const assignment of await listAssignments(transaction, filter)) {
    const previousScopes = await listLinkScopes(transaction, assignment);
    await deactivateAssignment(transaction, assignment, actorId);
    await updateAssignedMembership(transaction, assignment, previousScopes, actorId);
  }
}

/** What `applyLink` with `areaScope`, or `endLink` if that is null, would do to the link's therapists. */
export async function listScopeChanges(
  context: ServiceContext,
  key: LinkKey,
  areaScope: string[] | null,
): Promise<Omit<ScopeChange, "displayName">[]> {
  const changes = [];
  for (const assignment of await listAssignments(context, key)) {
    const membership = await findAssignedMembership(context, assignment);
    if (!membership) continue;
    const links = await listAssignedLinks(context, assignment);
    const grant = computeAssignedGrant(membership, {
      before: links.map((link) => link.areaScope),
      after: links
        .map((link) => (link.orgId === key.orgId ? areaScope : link.areaScope))
        .filter((scope) => scope !== null),
    });
    if (!grant || !isSameAreaScope(grant.areaScope, membership.areaScope))
      changes.push({
        userId: membership.userId,
        before: membership.areaScope,
        after: grant?.areaScope ?? null,
      });
  }
  return changes;
}

/** Saves a new or changed link, and applies its areas to the therapists assigned through it. */
export async function applyLink(
  transaction: ServiceContext,
  link: OrgChildLinkRecord,
  actorId: string | null,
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

/** Ends the link with its assignments, and fixes the names in the organisation's record. */
export async function endLink(
  transaction: ServiceContext,
  link: OrgChildLinkRecord,
  actorId: string | null,
): Promise<void> {
  const { childId, orgId } = link;
  const child = await transaction.store.children.lockChild(childId);
  if (child) await saveNameSnapshots(transaction, link, child);
  await endAssignments(transaction, { childId, orgId }, actorId);
  await transaction.store.orgLinks.saveLink({ ...link, status: "revoked" });
  await recordAccessChange(transaction, { type: "org-unlinked", childId, orgId, actorId });
}
