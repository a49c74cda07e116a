import { randomUUID } from "node:crypto";
import {
  DAY_MS,
  getEndOfDate,
  INVITE_LIFETIME_DAYS,
  LIMITS,
  type Invite,
  type NewInvite,
} from "@inchstones/core";
import { isEqual, pick } from "es-toolkit";
import { buildInviteMail } from "../../mail/circleMail";
import type { InviteFilter } from "../../models/inviteModel";
import type { InviteRecord } from "../../models/tables/invites";
import { computeKeyedHash, generateCode } from "../../security/secrets";
import { hashEmail } from "../accounts/emailCodeService";
import { countAttempt } from "../attemptLimits";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { validateAreaScope } from "../goals/careAreaService";
import { enqueueMail, loadRecipient } from "../mailService";
import { authorizeOrgAdmin, runWithOrgLock } from "../orgs/orgAuthorization";
import { createFieldError, ServiceError } from "../serviceError";
import { settleLockedCircle } from "./revocationService";

function serializeInvite(invite: InviteRecord): Invite {
  return {
    id: invite.id,
    childId: invite.childId,
    orgId: invite.orgId,
    email: invite.email,
    role: invite.role,
    access: invite.access,
    areaScope: invite.areaScope,
    endsOn: invite.endsOn,
    status: invite.status,
    undeliverable: invite.undeliverable,
    createdAt: invite.createdAt.toISOString(),
    expiresAt: invite.expiresAt.toISOString(),
  };
}

function createAlreadyAcceptedError(): ServiceError {
  return new ServiceError("invite-used", "errors.inviteAccepted");
}

type InviteTerms = Pick<
  InviteRecord,
  "childId" | "orgId" | "email" | "role" | "access" | "areaScope" | "endsOn"
>;

function extractTerms(source: NewInvite | InviteRecord): InviteTerms {
  const terms = { childId: null, orgId: null, access: null, areaScope: [], endsOn: null, ...source };
  return pick(terms, ["childId", "orgId", "email", "role", "access", "areaScope", "endsOn"]);
}

/** The invite that an earlier attempt of this request created. Throws 403 if `input.id` belongs to another invite. */
async function lockRetriedInvite(
  { store }: ServiceContext,
  caller: Caller,
  input: NewInvite,
): Promise<InviteRecord | undefined> {
  const invite = input.id ? await store.invites.lockInvite(input.id) : undefined;
  const { childId, orgId } = extractTerms(input);
  if (invite && (invite.invitedBy !== caller.userId || invite.childId !== childId || invite.orgId !== orgId))
    throw createForbiddenError();
  return invite;
}

async function requireNonMember(context: ServiceContext, input: NewInvite): Promise<void> {
  const { store } = context;
  if (!input.email) return;
  // A stranger's address costs the same queries as an account's, so that the time reveals nothing.
  const userId = (await store.users.findUserByEmailHash(hashEmail(context, input.email)))?.id ?? randomUUID();
  if ("childId" in input) {
    if ((await store.memberships.findMembership(input.childId, userId))?.status === "active")
      throw createFieldError("email", "errors.inviteeInCircle", "already-member");
  } else if ((await store.orgMembers.findOrgMember(input.orgId, userId))?.status === "active") {
    throw createFieldError("email", "errors.inviteeInOrg", "already-member");
  }
}

/** Throws 409 if the target has too many pending invites, which rolls back the one just saved. */
async function enforceInviteLimit({ store, clock }: ServiceContext, filter: InviteFilter): Promise<void> {
  const pendingInvites = await store.invites.listPendingInvites(filter, clock.now());
  if (pendingInvites.length > LIMITS.pendingInvites) {
    throw new ServiceError("invite-limit", "errors.inviteLimit", { max: LIMITS.pendingInvites });
  }
}

/**
 * Saves the invite, and mails or returns its code. A retry replaces the stored one, with a new code, if the form was
 * edited in between or the code was in the lost reply. `transaction` must hold the lock of the child or organisation.
 */
async function issueInvite(
  transaction: ServiceContext,
  caller: Caller,
  input: NewInvite,
  { orgName = null, accessEndsAt }: { orgName?: string | null; accessEndsAt?: Date },
): Promise<Invite> {
  const { store, clock, indexKey, publicUrl } = transaction;
  const terms = extractTerms(input);
  const stored = await lockRetriedInvite(transaction, caller, input);
  const { attempt = 0 } = input;
  if (stored && attempt < (stored.attempt ?? 0)) return serializeInvite(stored);
  if (stored?.email && isEqual(extractTerms(stored), terms)) {
    await store.invites.saveInvite({ ...stored, attempt });
    return serializeInvite(stored);
  }
  if (stored?.status === "accepted") throw createAlreadyAcceptedError();
  await requireNonMember(transaction, input);

  const target = "childId" in input ? { childId: input.childId } : { orgId: input.orgId };
  const emailHash = input.email ? hashEmail(transaction, input.email) : null;
  // Otherwise the recipient could choose the wider of two invites.
  if (emailHash) await store.invites.revokePendingInvites({ ...target, emailHash });

  const code = generateCode();
  const createdAt = clock.now();
  const invite: InviteRecord = {
    ...terms,
    id: input.id ?? randomUUID(),
    attempt,
    codeHash: computeKeyedHash(indexKey, "invite-code", code),
    emailHash,
    status: "pending",
    invitedBy: caller.userId,
    respondedBy: null,
    undeliverable: false,
    createdAt,
    expiresAt: new Date(
      Math.min(createdAt.getTime() + INVITE_LIFETIME_DAYS * DAY_MS, accessEndsAt?.getTime() ?? Infinity),
    ),
  };
  if (stored) await store.invites.saveInvite(invite);
  else if (!(await store.invites.insertInvite(invite))) throw createForbiddenError();
  await enforceInviteLimit(transaction, target);
  if (!invite.email) return { ...serializeInvite(invite), code };

  const mailFields = {
    to: await loadRecipient(transaction, invite.email),
    code,
    inviterName: caller.displayName,
    orgName,
  };
  await enqueueMail(transaction, buildInviteMail(mailFields, publicUrl), {
    inviteId: invite.id,
    expiresAt: invite.expiresAt,
    replacementKey: `invite:${invite.id}`,
  });
  return serializeInvite(invite);
}

export async function createInvite(
  context: ServiceContext,
  caller: Caller,
  input: NewInvite,
  ipAddress: string,
): Promise<Invite> {
  if (input.email) await countAttempt(context, { kind: "inviteMail", account: caller.userId, ipAddress });
  if ("orgId" in input) {
    return runWithOrgLock(context, caller, input.orgId, (transaction, org) =>
      issueInvite(transaction, caller, input, { orgName: org.name }),
    );
  }
  return runWithCircleLock(context, caller, input.childId, "manageCircle", async (transaction, { child }) => {
    await validateAreaScope(transaction, input.areaScope);
    const accessEndsAt = input.endsOn ? getEndOfDate(input.endsOn, child.timeZone) : undefined;
    if (accessEndsAt && accessEndsAt <= context.clock.now())
      throw createFieldError("endsOn", "security.errors.pastEndDate");
    await settleLockedCircle(transaction, child.id);
    return issueInvite(transaction, caller, input, { accessEndsAt });
  });
}

export async function listChildInvites(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<Invite[]> {
  authorize(context, caller, childId, "manageCircle");
  return (await context.store.invites.listPendingInvites({ childId }, context.clock.now())).map(
    serializeInvite,
  );
}

export async function listOrgInvites(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
): Promise<Invite[]> {
  await authorizeOrgAdmin(context, caller, orgId);
  return (await context.store.invites.listPendingInvites({ orgId }, context.clock.now())).map(
    serializeInvite,
  );
}

export async function revokeInvite(context: ServiceContext, caller: Caller, inviteId: string): Promise<void> {
  async function saveRevocation({ store }: ServiceContext): Promise<void> {
    const invite = await store.invites.lockInvite(inviteId);
    if (invite?.status === "accepted") throw createAlreadyAcceptedError();
    if (invite?.status === "pending") await store.invites.saveInvite({ ...invite, status: "revoked" });
  }

  const { childId, orgId } = (await context.store.invites.findInvite(inviteId)) ?? {};
  if (childId) return runWithCircleLock(context, caller, childId, "manageCircle", saveRevocation);
  if (orgId) return runWithOrgLock(context, caller, orgId, saveRevocation);
  throw createForbiddenError();
}
