import type { Changes, NewOrgLink, OrgLink, OrgReference } from "@inchstones/core";
import type { OrgChildLinkRecord, OrgRecord } from "../models/tables/orgs";
import { computeKeyedHash } from "../security/secrets";
import { applyLink, endLink } from "./assignedAccess";
import { limitFailedAttempts } from "./attemptLimits";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "./authorization";
import { validateAreaScope } from "./careAreaService";
import { runInTransaction, type ServiceContext } from "./context";
import { extractCheckedChanges } from "./editConflicts";
import { createFieldError, type ServiceError } from "./serviceError";

type LinkKey = Pick<OrgChildLinkRecord, "orgId" | "childId">;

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
  return createFieldError(
    "linkCode",
    "That code doesn't match an organisation. Check it, or ask them for their current code.",
    "invalid-code",
  );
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
    return runWithCircleLock(transaction, caller, childId, "manageCircle", () => work(transaction, org));
  });
}

async function loadLink({ store }: ServiceContext, { orgId, childId }: LinkKey): Promise<OrgChildLinkRecord> {
  const link = await store.orgLinks.findLink(orgId, childId);
  if (!link) throw createForbiddenError();
  return link;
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
      return org ? serializeLink(link, org) : [];
    })
    .sort((a, b) => a.orgName.localeCompare(b.orgName));
}

export function previewOrgLink(
  context: ServiceContext,
  caller: Caller,
  { childId, linkCode, ipAddress }: CodeAttempt,
): Promise<OrgReference> {
  authorize(context, caller, childId, "manageCircle");
  return limitFailedAttempts(context, { kind: "sharedCode", account: caller.userId, ipAddress }, async () => {
    const linkCodeHash = computeKeyedHash(context.indexKey, "link-code", linkCode);
    const org = await context.store.orgs.findOrgByLinkCodeHash(linkCodeHash);
    if (!org || org.closedAt) throw createUnknownCodeError();
    return { id: org.id, name: org.name };
  });
}

/** Linking an organisation again replaces the link's areas, so a retry is safe. */
export async function linkOrg(
  context: ServiceContext,
  caller: Caller,
  request: CodeAttempt & NewOrgLink,
): Promise<OrgLink> {
  const { childId, linkCode, areaScope } = request;
  const { id: orgId } = await previewOrgLink(context, caller, request);
  await validateAreaScope(context, areaScope);

  return runWithLinkLocks(context, caller, { orgId, childId }, async (transaction, org) => {
    if (org.closedAt || org.linkCode !== linkCode) throw createUnknownCodeError();
    const link: OrgChildLinkRecord = {
      orgId,
      childId,
      areaScope,
      status: "active",
      linkedBy: caller.userId,
      createdAt: context.clock.now(),
    };
    await applyLink(transaction, link, caller.userId);
    return serializeLink(link, org);
  });
}

export function changeLinkAreas(
  context: ServiceContext,
  caller: Caller,
  key: LinkKey,
  changes: Changes<Pick<OrgLink, "areaScope">>,
): Promise<OrgLink> {
  return runWithLinkLocks(context, caller, key, async (transaction, org) => {
    const stored = await loadLink(transaction, key);
    const link = { ...stored, ...extractCheckedChanges(stored, changes) };
    await validateAreaScope(transaction, link.areaScope);
    await applyLink(transaction, link, caller.userId);
    return serializeLink(link, org);
  });
}

export function unlinkOrg(context: ServiceContext, caller: Caller, key: LinkKey): Promise<void> {
  return runWithLinkLocks(context, caller, key, async (transaction) =>
    endLink(transaction, await loadLink(transaction, key), caller.userId),
  );
}
