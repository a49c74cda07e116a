import { membershipSchema, type AssignmentPeriod, type MemberStatus } from "@inchstones/core";
import {
  listEffectiveMemberships,
  MAX_PAST_ASSIGNMENTS,
  type AuthTokenModel,
  type StoredMembership,
} from "../../../backend/src/models/authTokenModel";
import type { MembershipRecord } from "../../../backend/src/models/tables/memberships";
import type { MemoryDatabase } from "../database";

export function createAuthTokenModel({ tables }: MemoryDatabase): AuthTokenModel {
  function listAssignmentPeriods(childId: string, therapistId: string): AssignmentPeriod[] {
    const pastPeriods = tables.pastAssignments
      .filter((row) => row.childId === childId && row.therapistId === therapistId)
      .slice(-MAX_PAST_ASSIGNMENTS)
      .map((row) => ({ orgId: row.orgId, from: row.startedAt.toISOString(), to: row.endedAt.toISOString() }));
    const currentPeriods = tables.assignments
      .filter((row) => row.active && row.childId === childId && row.therapistId === therapistId)
      .map((row) => ({
        orgId: row.orgId,
        from: row.createdAt.toISOString(),
        to: row.revokedAt?.toISOString() ?? null,
      }));
    return [...pastPeriods, ...currentPeriods].sort((a, b) => a.from.localeCompare(b.from));
  }

  function findPendingRevocation({ childId, userId, source, ownerAccess, ownerAreaScope }: MembershipRecord) {
    const assignments = tables.assignments.filter(
      (row) => row.active && row.childId === childId && row.therapistId === userId,
    );
    if (source !== "org" || !assignments.some((row) => row.revokedAt)) return null;
    const getLinkScope = ({ orgId }: { orgId: string }) =>
      tables.orgChildLinks.find((link) => link.orgId === orgId && link.childId === childId)!.areaScope;
    return {
      ownerAccess,
      ownerAreaScope,
      before: assignments.map(getLinkScope),
      after: assignments.filter((row) => !row.revokedAt).map(getLinkScope),
    };
  }

  function listMemberships(userId: string, status: MemberStatus, childIds?: string[]): StoredMembership[] {
    return tables.memberships
      .filter((membership) => membership.userId === userId && membership.status === status)
      .filter(({ childId }) => childIds?.includes(childId) ?? true)
      .flatMap((membership) => {
        const child = tables.children.find(({ id }) => id === membership.childId);
        if (!child || child.deletedAt) return [];
        const assignedOrgIds = tables.assignments
          .filter(
            (row) => row.active && !row.revokedAt && row.childId === child.id && row.therapistId === userId,
          )
          .map((row) => row.orgId);
        return {
          ...membershipSchema.parse(membership),
          childTimeZone: child.timeZone,
          assignedOrgIds,
          assignmentPeriods: listAssignmentPeriods(child.id, userId),
          pendingRevocation: findPendingRevocation(membership),
        };
      });
  }

  return {
    async findCaller(tokenHash, childIds) {
      const token = tables.authTokens.find((row) => row.tokenHash.equals(tokenHash));
      const user = tables.users.find(({ id }) => id === token?.userId);
      if (!token || !user) return undefined;
      return {
        token,
        userId: user.id,
        displayName: user.displayName,
        emailConfirmed: user.emailConfirmedAt !== null,
        memberships: listEffectiveMemberships(listMemberships(user.id, "active", childIds)),
        heldChildIds: listMemberships(user.id, "held", childIds).map(({ childId }) => childId),
      };
    },
    async insertToken(token) {
      tables.authTokens.push(token);
    },
    async updateLastUsed(tokenHash, lastUsedAt) {
      tables.authTokens = tables.authTokens.map((token) =>
        token.tokenHash.equals(tokenHash) ? { ...token, lastUsedAt } : token,
      );
    },
    async deleteToken(tokenHash) {
      tables.authTokens = tables.authTokens.filter((token) => !token.tokenHash.equals(tokenHash));
    },
    async deleteUserTokens(userId, exceptTokenHash) {
      const tokens = tables.authTokens.filter(
        (token) => token.userId === userId && !exceptTokenHash?.equals(token.tokenHash),
      );
      tables.authTokens = tables.authTokens.filter((token) => !tokens.includes(token));
      return tokens.map((token) => token.tokenHash);
    },
    async deleteLeastRecentlyUsedTokens(userId, keepCount) {
      const tokens = tables.authTokens
        .filter((token) => token.userId === userId)
        .reverse()
        .sort((a, b) => b.lastUsedAt.getTime() - a.lastUsedAt.getTime())
        .slice(keepCount);
      tables.authTokens = tables.authTokens.filter((token) => !tokens.includes(token));
      return tokens.length;
    },
    async replaceRevokedTokens(userId, tokens) {
      tables.revokedTokens = [...tables.revokedTokens.filter((token) => token.userId !== userId), ...tokens];
    },
    findRevokedToken: async (tokenHash) =>
      tables.revokedTokens.find((token) => token.tokenHash.equals(tokenHash)),
  };
}
