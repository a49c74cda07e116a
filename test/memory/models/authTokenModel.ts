import { membershipSchema } from "@inchstones/core";
import type { AuthTokenModel, CallerMembership } from "../../../backend/src/models/authTokenModel";
import type { MemoryDatabase } from "../database";

export function createAuthTokenModel({ tables }: MemoryDatabase): AuthTokenModel {
  function listActiveMemberships(userId: string): CallerMembership[] {
    return tables.memberships
      .filter((membership) => membership.userId === userId && membership.status === "active")
      .flatMap((membership) => {
        const child = tables.children.find(({ id }) => id === membership.childId);
        if (!child || child.deletedAt) return [];
        const assignedOrgIds = tables.assignments
          .filter((row) => row.active && row.childId === child.id && row.therapistId === userId)
          .map((row) => row.orgId);
        return { ...membershipSchema.parse(membership), childTimeZone: child.timeZone, assignedOrgIds };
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
        memberships: listActiveMemberships(user.id).filter(
          ({ childId }) => childIds?.includes(childId) ?? true,
        ),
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
      tables.authTokens = tables.authTokens.filter(
        (token) => token.userId !== userId || exceptTokenHash?.equals(token.tokenHash),
      );
    },
  };
}
