import { randomUUID } from "node:crypto";
import { remove, uniq } from "es-toolkit";
import type { PurgeModel } from "../../../backend/src/models/purgeModel";
import type { MemoryDatabase } from "../database";
import { applyDeleteActions, deleteRows } from "../foreignKeys";

export function createPurgeModel({ tables }: MemoryDatabase): PurgeModel {
  return {
    async listAffectedOwners(userId) {
      const ownPosts = tables.posts.filter((post) => post.authorId === userId && !post.deletedAt);
      const memberships = tables.memberships.filter(
        (row) => row.userId === userId && row.status !== "removed",
      );
      const getOwnerId = ({ childId }: { childId: string }): string =>
        tables.children.find((child) => child.id === childId)!.ownerId;
      return uniq([...ownPosts, ...memberships].map(getOwnerId))
        .filter((ownerId) => ownerId !== userId)
        .map((ownerId) => {
          const posts = ownPosts.filter((post) => getOwnerId(post) === ownerId);
          return {
            ownerId,
            postCount: posts.length,
            pinnedPostCount: posts.filter((post) => post.pinned).length,
          };
        });
    },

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

    async deleteChildSessions(childId, limit) {
      const sessions = tables.sessions.filter((session) => session.childId === childId).slice(0, limit);
      for (const {
        orgId,
        voided,
        authorId,
        formerAuthorKey,
        groupId,
        startedAt,
        durationMin,
        locationType,
      } of sessions) {
        if (!orgId || voided) continue;
        tables.retainedDeliveries.push({
          id: randomUUID(),
          orgId,
          therapistId: authorId,
          therapistKey: formerAuthorKey,
          groupId,
          startedAt,
          durationMin,
          locationType,
        });
      }
      return deleteRows(tables, "sessions", sessions);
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

    deleteExpiredRows: async (cutoffs) =>
      [
        ...remove(tables.emailCodes, (code) => code.expiresAt <= cutoffs.codeExpiresAt),
        ...remove(tables.authTokens, (token) => token.lastUsedAt <= cutoffs.tokenLastUsedAt),
        ...remove(tables.invites, (invite) => invite.expiresAt <= cutoffs.inviteExpiresAt),
        ...remove(tables.outgoingMail, (mail) => mail.createdAt <= cutoffs.mailCreatedAt),
        ...remove(tables.digestDeliveries, ({ sentAt }) => sentAt <= cutoffs.digestSentAt),
        ...remove(tables.goalTombstones, ({ deletedAt }) => deletedAt <= cutoffs.goalDeletedAt),
      ].length,
  };
}
