import { randomUUID } from "node:crypto";
import { newCircleInviteSchema, newOrgInviteSchema, type InvitePreview } from "@inchstones/core";
import { buildMemberJoinedMail } from "../../mail/circleMail";
import type { UserRecord } from "../../models/tables/accounts";
import type { InviteRecord } from "../../models/tables/invites";
import type { ServiceContext } from "../context";
import { enqueueMail } from "../mailService";
import { recordAccessChange } from "./accessChanges";
import { requireRoomInCircle, requireRoomOnRoster } from "./membershipLimits";
import { settleLockedCircle } from "./revocationService";

/** The circle or organisation of an invite, in relation to the user who presents its code. */
export interface InviteTarget {
  preview: Pick<InvitePreview, "childFirstName" | "orgName" | "inviterRole">;
  isAlreadyMember: boolean;
  /** Adds the user, and revokes their other pending invites to this target. */
  addMember(): Promise<void>;
}

async function lockCircleTarget(
  transaction: ServiceContext,
  invite: InviteRecord,
  user: UserRecord,
): Promise<InviteTarget | null> {
  const { store, clock } = transaction;
  const { childId, role, access, areaScope, endsOn } = newCircleInviteSchema.parse(invite);
  const child = await store.children.lockChild(childId);
  if (!child || child.deletedAt) return null;
  await settleLockedCircle(transaction, childId);

  // Removal cannot revoke a QR invite by address, so an invite from before the removal is refused here.
  const removedAt = await store.accessEvents.findLastRemovalTime(childId, user.id);
  if (removedAt && invite.createdAt < removedAt) return null;

  const existingMembership = await store.memberships.findMembership(childId, user.id);
  return {
    preview: { childFirstName: child.firstName, orgName: null, inviterRole: "owner" },
    isAlreadyMember: existingMembership?.status === "active",

    async addMember() {
      await requireRoomInCircle(transaction, childId, user.id);
      await store.memberships.saveMembership({
        id: existingMembership?.id ?? randomUUID(),
        childId,
        userId: user.id,
        role,
        access,
        areaScope,
        status: "active",
        source: "direct",
        ownerAccess: access,
        ownerAreaScope: areaScope,
        removedByOwner: false,
        endsOn,
        expiredOrgIds: null,
        addedBy: invite.invitedBy,
        createdAt: clock.now(),
      });
      await store.invites.revokePendingInvites({ childId, emailHash: user.emailHash });
      await recordAccessChange(transaction, {
        type: "member-joined",
        childId,
        actorId: user.id,
        subjectId: user.id,
        details: { role, access, areaScope, ...(endsOn && { endsOn }) },
      });
      const owner = await store.users.findUser(child.ownerId);
      if (owner) await enqueueMail(transaction, buildMemberJoinedMail(owner, { ...user, role }));
    },
  };
}

async function lockOrgTarget(
  transaction: ServiceContext,
  invite: InviteRecord,
  user: UserRecord,
): Promise<InviteTarget | null> {
  const { store, clock } = transaction;
  const { orgId, role } = newOrgInviteSchema.parse(invite);
  const org = await store.orgs.lockOrg(orgId);
  const inviter = await store.orgMembers.findOrgMember(orgId, invite.invitedBy);
  if (!org || org.closedAt || inviter?.status !== "active" || inviter.role !== "admin") return null;

  const existingMember = await store.orgMembers.findOrgMember(orgId, user.id);
  // Removal revokes only the invites to the address that the user had then.
  if (existingMember?.removedAt && invite.createdAt < existingMember.removedAt) return null;

  return {
    preview: { childFirstName: null, orgName: org.name, inviterRole: "admin" },
    isAlreadyMember: existingMember?.status === "active",

    async addMember() {
      await requireRoomOnRoster(transaction, orgId, user.id);
      await store.orgMembers.saveOrgMember({
        orgId,
        userId: user.id,
        role,
        status: "active",
        createdAt: clock.now(),
        removedAt: null,
      });
      await store.invites.revokePendingInvites({ orgId, emailHash: user.emailHash });
    },
  };
}

/** Locks the invite's child or organisation. Returns null if the invite can no longer admit `user` to it. */
export function lockInviteTarget(
  transaction: ServiceContext,
  invite: InviteRecord,
  user: UserRecord,
): Promise<InviteTarget | null> {
  return invite.childId
    ? lockCircleTarget(transaction, invite, user)
    : lockOrgTarget(transaction, invite, user);
}
