import { randomUUID } from "node:crypto";
import {
  DAY_MS,
  INVITE_LIFETIME_DAYS,
  LIMITS,
  type Invite,
  type NewCircleInvite,
  type NewInvite,
  type NewOrgInvite,
} from "@inchstones/core";
import { buildInviteMail } from "../mail/circleMail";
import type { InviteRecord } from "../models/tables/invites";
import { computeKeyedHash, generateCode } from "../security/secrets";
import { countAttempt } from "./attemptLimits";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "./authorization";
import { validateAreaScope } from "./careAreaService";
import type { ServiceContext } from "./context";
import { hashEmail } from "./emailCodeService";
import { enqueueMail } from "./mailService";
import { authorizeOrgAdmin, runWithOrgLock } from "./orgAuthorization";
import { createFieldError, ServiceError } from "./serviceError";

function serializeInvite(invite: InviteRecord): Invite {
  return {
    id: invite.id,
    childId: invite.childId,
    orgId: invite.orgId,
    email: invite.email,
    role: invite.role,
    access: invite.access,
    areaScope: invite.areaScope,
    status: invite.status,
    undeliverable: invite.undeliverable,
    createdAt: invite.createdAt.toISOString(),
    expiresAt: invite.expiresAt.toISOString(),
  };
}

/** Saves the invite, and mails or returns its code. `transaction` must hold the lock of its child or organisation. */
async function issueInvite(
  transaction: ServiceContext,
  caller: Caller,
  input: NewInvite,
  orgName: string | null,
): Promise<Invite> {
  const { store, clock, indexKey, publicUrl } = transaction;
  const createdAt = clock.now();
  const filter = "childId" in input ? { childId: input.childId } : { orgId: input.orgId };
  if ((await store.invites.listPendingInvites(filter, createdAt)).length >= LIMITS.pendingInvites) {
    throw new ServiceError(
      "invite-limit",
      `Up to ${LIMITS.pendingInvites} invites can be waiting at once. Withdraw one to send another.`,
    );
  }

  const code = generateCode();
  const invite: InviteRecord = {
    childId: null,
    orgId: null,
    access: null,
    areaScope: [],
    ...input,
    id: randomUUID(),
    codeHash: computeKeyedHash(indexKey, "invite-code", code),
    emailHash: input.email ? hashEmail(transaction, input.email) : null,
    status: "pending",
    invitedBy: caller.userId,
    respondedBy: null,
    undeliverable: false,
    createdAt,
    expiresAt: new Date(createdAt.getTime() + INVITE_LIFETIME_DAYS * DAY_MS),
  };
  await store.invites.saveInvite(invite);
  if (!invite.email) return { ...serializeInvite(invite), code };

  const mailFields = { to: invite.email, code, inviterName: caller.displayName, orgName };
  await enqueueMail(transaction, buildInviteMail(mailFields, publicUrl));
  return serializeInvite(invite);
}

async function findUserId(context: ServiceContext, email: string): Promise<string | undefined> {
  return (await context.store.users.findUserByEmailHash(hashEmail(context, email)))?.id;
}

function createCircleInvite(
  context: ServiceContext,
  caller: Caller,
  input: NewCircleInvite,
): Promise<Invite> {
  return runWithCircleLock(context, caller, input.childId, "manageCircle", async (transaction) => {
    await validateAreaScope(transaction, input.areaScope);
    const userId = input.email && (await findUserId(transaction, input.email));
    const membership = userId
      ? await transaction.store.memberships.findMembership(input.childId, userId)
      : undefined;
    if (membership?.status === "active") {
      throw createFieldError(
        "email",
        "No invite is needed: this person is already in circle.",
        "already-member",
      );
    }
    return issueInvite(transaction, caller, input, null);
  });
}

function createOrgInvite(context: ServiceContext, caller: Caller, input: NewOrgInvite): Promise<Invite> {
  return runWithOrgLock(context, caller, input.orgId, async (transaction, org) => {
    const userId = await findUserId(transaction, input.email);
    const member = userId ? await transaction.store.orgMembers.findOrgMember(org.id, userId) : undefined;
    if (member?.status === "active") {
      throw createFieldError("email", "This person is already in the organisation.", "already-member");
    }
    return issueInvite(transaction, caller, input, org.name);
  });
}

export async function createInvite(
  context: ServiceContext,
  caller: Caller,
  input: NewInvite,
  ipAddress: string,
): Promise<Invite> {
  if (input.email) await countAttempt(context, { kind: "inviteMail", account: caller.userId, ipAddress });
  return "childId" in input
    ? createCircleInvite(context, caller, input)
    : createOrgInvite(context, caller, input);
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
    if (invite?.status === "accepted") {
      throw new ServiceError(
        "invite-used",
        "This invite was already accepted. To end that person's access, remove them.",
      );
    }
    if (invite?.status === "pending") await store.invites.saveInvite({ ...invite, status: "revoked" });
  }

  const { childId, orgId } = (await context.store.invites.findInvite(inviteId)) ?? {};
  if (childId) return runWithCircleLock(context, caller, childId, "manageCircle", saveRevocation);
  if (orgId) return runWithOrgLock(context, caller, orgId, saveRevocation);
  throw createForbiddenError();
}
