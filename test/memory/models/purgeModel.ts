import { randomUUID } from "node:crypto";
import type { PurgeModel } from "../../../backend/src/models/purgeModel";
import type { MemoryDatabase } from "../database";
import { applyDeleteActions } from "../foreignKeys";

export function createPurgeModel({ tables }: MemoryDatabase): PurgeModel {
  return {
    listMemberChildIds: async (userId) =>
      tables.memberships
        .filter((membership) => membership.userId === userId && membership.status === "active")
        .map((membership) => membership.childId),

    listUserIdsDeletedBy: async (cutoff) =>
      tables.users
        .filter((user) => user.deletionRequestedAt && user.deletionRequestedAt <= cutoff)
        .map((user) => user.id),

    listChildIdsDeletedBy: async (cutoff) =>
      tables.children
        .filter((child) => child.deletedAt && child.deletedAt <= cutoff)
        .map((child) => child.id),

    async retainDeliveries(childId) {
      const sessions = tables.sessions.filter((session) => session.childId === childId && !session.voided);
      for (const { orgId, authorId: therapistId, startedAt, durationMin, locationType } of sessions) {
        if (!orgId) continue;
        const id = randomUUID();
        tables.retainedDeliveries.push({ id, orgId, therapistId, startedAt, durationMin, locationType });
      }
    },

    async deleteChild(childId) {
      tables.children = tables.children.filter((child) => child.id !== childId);
      applyDeleteActions(tables, "children", [childId]);
    },

    async deleteUser(userId) {
      tables.users = tables.users.filter((user) => user.id !== userId);
      applyDeleteActions(tables, "users", [userId]);
      tables.goalEntries = tables.goalEntries.map((entry) =>
        entry.authorId === userId ? { ...entry, authorId: null } : entry,
      );
    },

    async deleteInvitesTo(emailHash) {
      tables.invites = tables.invites.filter((invite) => !invite.emailHash?.equals(emailHash));
    },

    async deleteMailTo(email) {
      tables.outgoingMail = tables.outgoingMail.filter((mail) => mail.to !== email);
    },

    async deleteOrphanedOrgs() {
      const orgIds = tables.orgs
        .filter((org) => org.closedAt && !tables.orgMembers.some((member) => member.orgId === org.id))
        .map((org) => org.id);
      tables.orgs = tables.orgs.filter((org) => !orgIds.includes(org.id));
      applyDeleteActions(tables, "orgs", orgIds);
    },

    async deleteExpiredRows(cutoffs) {
      tables.emailCodes = tables.emailCodes.filter((code) => code.expiresAt > cutoffs.codeExpiresAt);
      tables.authTokens = tables.authTokens.filter((token) => token.lastUsedAt > cutoffs.tokenLastUsedAt);
      tables.invites = tables.invites.filter((invite) => invite.expiresAt > cutoffs.inviteExpiresAt);
      tables.outgoingMail = tables.outgoingMail.filter((mail) => mail.createdAt > cutoffs.mailCreatedAt);
      tables.digestDeliveries = tables.digestDeliveries.filter(({ sentAt }) => sentAt > cutoffs.digestSentAt);
    },
  };
}
