import type { SessionVersionModel } from "../../../backend/src/models/sessionVersionModel";
import type { MemoryDatabase } from "../database";
import { takeBoundedPage } from "./boundedPage";

export function createSessionVersionModel({ tables }: MemoryDatabase): SessionVersionModel {
  return {
    async listVersions(sessionId, { before = Infinity, ...bounds }) {
      const versions = tables.sessionVersions
        .filter((version) => version.sessionId === sessionId && version.versionNumber < before)
        .reverse();
      return takeBoundedPage(versions, bounds, (version) => version);
    },

    async deleteLockedVersions(now) {
      tables.sessionVersions = tables.sessionVersions.filter(({ sessionId }) =>
        tables.sessions.some((session) => session.id === sessionId && session.lockedAt > now),
      );
    },
  };
}
