import {
  isSameAreaScope,
  type Changes,
  type LinkPreview,
  type NewOrgLink,
  type OrgLink,
  type ScopeChange,
} from "@inchstones/core";
import type { LinkKey } from "../../models/orgLinkModel";
import type { OrgChildLinkRecord, OrgRecord } from "../../models/tables/orgs";
import { computeKeyedHash } from "../../security/secrets";
import { limitFailedAttempts } from "../attemptLimits";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import { settleLockedCircle } from "../circle/revocationService";
import { runInTransaction, type ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { extractCheckedChanges } from "../editConflicts";
import { validateAreaScope } from "../goals/careAreaService";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, ServiceError } from "../serviceError";
import { applyLink, endLink, listScopeChanges } from "./assignedAccess";

interface CodeAttempt {
  childId: string;
  linkCode: string;
  ipAddress: string;
}

function serializeLink(
  { orgId, childId, areaScope, createdAt }: OrgChildLinkRecord,
  org: OrgRecord,
): OrgLink {
  return { orgId, orgName: org.name, childId, areaScope, createdAt: createdAt.toISOString() };
}

function createUnknownCodeError(): ServiceError {
  return createFieldError("linkCode", "errors.unknownLinkCode", "invalid-code");
}

/** Runs the owner's `work` with the organisation locked first and the child second, as assignments do. */
function runWithLinkLocks<Result>(
  context: ServiceContext,
  caller: Caller,
  { orgId, childId }: LinkKey,
  work: (transaction: ServiceContext, org: OrgRecord) => Promise<Result>,
): Promise<Result> {
  authorize(context, caller, childId, "manageCircle");
  return runInTransaction(context, async (transaction) => {
    const org = await transaction.store.orgs.lockOrg(orgId);
    if (!org) throw createForbiddenError();
    return runWithCircleLock(transaction, caller, childId, "manageCircle", async () => {
      await settleLockedCircle(transaction, childId);
      return work(transaction, org);
    });
  });
}

async function findActiveLink(
  { store }: ServiceContext,
  { orgId, childId }: LinkKey,
): Promise<OrgChildLinkRecord | undefined> {
  const link = await store.orgLinks.findLink(orgId, childId);
  return link?.status === "active" ? link : undefined;
}

export async function listOrgLinks(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<OrgLink[]> {
  authorize(context, caller, childId, "manageCircle");
  const links = await context.store.orgLinks.listChildLinks(childId);
  const orgs = await context.store.orgs.listOrgs(links.map((link) => link.orgId));
  return links
    .flatMap((link) => {
      const org = orgs.find(({ id }) => id === link.orgId);
      return org && !org.closedAt ? serializeLink(link, org) : [];
    })
    .sort((a, b) => a.orgName.localeCompare(b.orgName));
}

function loadOrgByCode(
  context: ServiceContext,
  caller: Caller,
  { childId, linkCode, ipAddress }: CodeAttempt,
): Promise<OrgRecord> {
  authorize(context, caller, childId, "manageCircle");
  return limitFailedAttempts(context, { kind: "sharedCode", account: caller.userId, ipAddress }, async () => {
    const linkCodeHash = computeKeyedHash(context.indexKey, "link-code", linkCode);
    const org = await context.store.orgs.findOrgByLinkCodeHash(linkCodeHash);
    if (!org || org.closedAt) throw createUnknownCodeError();
    return org;
  });
}

export async function previewOrgLink(
  context: ServiceContext,
  caller: Caller,
  attempt: CodeAttempt,
): Promise<LinkPreview> {
  const org = await loadOrgByCode(context, caller, attempt);
  const link = await findActiveLink(context, { orgId: org.id, childId: attempt.childId });
  return { org: { id: org.id, name: org.name }, link: link && serializeLink(link, org) };
}

/** Linking again with the same areas changes nothing, so a retry is safe. Other areas are refused. */
export async function linkOrg(
  context: ServiceContext,
  caller: Caller,
  request: CodeAttempt & NewOrgLink,
): Promise<OrgLink> {
  const { childId, linkCode, areaScope } = request;
  const { id: orgId } = await loadOrgByCode(context, caller, request);
  await validateAreaScope(context, areaScope);
  const key = { orgId, childId };

  return runWithLinkLocks(context, caller, key, async (transaction, org) => {
    const { orgLinks } = transaction.store;
    if (org.closedAt || org.linkCode !== linkCode) throw createUnknownCodeError();
    const existingLink = await findActiveLink(transaction, key);
    if (existingLink) {
      if (isSameAreaScope(existingLink.areaScope, areaScope)) return serializeLink(existingLink, org);
      throw new ServiceError("conflict", "errors.alreadyLinked");
    }
    requireBelowLimit("linksPerChild", (await orgLinks.listChildLinks(childId)).length);
    requireBelowLimit("childrenPerOrg", await orgLinks.countOrgLinks(orgId));

    const link: OrgChildLinkRecord = {
      ...key,
      areaScope,
      status: "active",
      linkedBy: caller.userId,
      createdAt: context.clock.now(),
    };
    await applyLink(transaction, link, caller.userId);
    await orgLinks.replaceNameSnapshots(key, []);
    return serializeLink(link, org);
  });
}

/** A null `areaScope` previews the unlink. */
export async function previewLinkChange(
  context: ServiceContext,
  caller: Caller,
  key: LinkKey,
  areaScope: string[] | null,
): Promise<ScopeChange[]> {
  authorize(context, caller, key.childId, "manageCircle");
  const changes = await listScopeChanges(context, key, areaScope);
  const getDisplayName = await loadDisplayNames(
    context,
    changes.map(({ userId }) => userId),
  );
  return changes
    .map((change) => ({ ...change, displayName: getDisplayName(change.userId) }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

export function changeLinkAreas(
  context: ServiceContext,
  caller: Caller,
  key: LinkKey,
  changes: Changes<Pick<OrgLink, "areaScope">>,
): Promise<OrgLink> {
  return runWithLinkLocks(context, caller, key, async (transaction, org) => {
    const stored = await findActiveLink(transaction, key);
    if (!stored) throw createForbiddenError();
    const link = { ...stored, ...extractCheckedChanges(stored, changes) };
    if (isSameAreaScope(link.areaScope, stored.areaScope)) return serializeLink(stored, org);
    await validateAreaScope(transaction, link.areaScope);
    await applyLink(transaction, link, caller.userId);
    return serializeLink(link, org);
  });
}

export function unlinkOrg(context: ServiceContext, caller: Caller, key: LinkKey): Promise<void> {
  return runWithLinkLocks(context, caller, key, async (transaction) => {
    const link = await transaction.store.orgLinks.findLink(key.orgId, key.childId);
    if (!link) throw createForbiddenError();
    if (link.status === "revoked") return;
    await endLink(transaction, link, caller.userId);
  });
}
