import { membershipSchema, type AssignmentPeriod } from "@inchstones/core";
import {
  computeCallerAccess,
  MAX_PAST_ASSIGNMENTS,
  type AssignmentRestriction,
  type AuthTokenModel,
  type StoredMembership,
} from "../../../backend/src/models/authTokenModel";
import type { UserRecord } from "../../../backend/src/models/tables/accounts";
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

  function findRestriction(membership: MembershipRecord, user: UserRecord): AssignmentRestriction | null {
    const { childId, source, ownerAccess, ownerAreaScope } = membership;
    const stored = tables.assignments.filter(
      (row) => row.active && row.childId === childId && row.therapistId === user.id,
    );
    const unrevoked = stored.filter((row) => !row.revokedAt);
    const effective = unrevoked.filter(
      ({ orgId }) =>
        user.hasSecondFactor || !tables.orgs.find(({ id }) => id === orgId)!.requiresSecondFactor,
    );
    if (source !== "org" || effective.length === stored.length) return null;
    const getLinkScope = ({ orgId }: { orgId: string }) =>
      tables.orgChildLinks.find((link) => link.orgId === orgId && link.childId === childId)!.areaScope;
    return {
      ownerAccess,
      ownerAreaScope,
      storedScopes: stored.map(getLinkScope),
      unrevokedScopes: unrevoked.map(getLinkScope),
      effectiveScopes: effective.map(getLinkScope),
    };
  }

  function listMemberships(user: UserRecord, childIds?: string[]): StoredMembership[] {
    const userId = user.id;
    return tables.memberships
      .filter((membership) => membership.userId === userId && ["active", "held"].includes(membership.status))
      .filter(({ childId }) => childIds?.includes(childId) ?? true)
      .flatMap((membership) => {
        const child = tables.children.find(({ id }) => id === membership.childId);
        if (!child || child.deletedAt) return [];
        return {
          ...membershipSchema.parse(membership),
          childTimeZone: child.timeZone,
          assignmentPeriods: listAssignmentPeriods(child.id, userId),
          restriction: findRestriction(membership, user),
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
        hasSecondFactor: user.hasSecondFactor,
        ...computeCallerAccess(listMemberships(user, childIds)),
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
    listUserTokens: async (userId) => tables.authTokens.filter((token) => token.userId === userId),
    async deleteUserTokens(userId, { signInId, exceptTokenHash }) {
      const tokens = tables.authTokens
        .filter((token) => token.userId === userId && !exceptTokenHash?.equals(token.tokenHash))
        .filter((token) => !signInId || token.signInId === signInId);
      tables.authTokens = tables.authTokens.filter((token) => !tokens.includes(token));
      return tokens;
    },
    deleteAllTokens: async () => tables.authTokens.splice(0).length,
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
    listRevokedTokens: async (userId) => tables.revokedTokens.filter((token) => token.userId === userId),
    findRevokedToken: async (tokenHash) =>
      tables.revokedTokens.find((token) => token.tokenHash.equals(tokenHash)),
  };
}
