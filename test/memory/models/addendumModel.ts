import type { AddendumModel } from "../../../backend/src/models/addendumModel";
import type { MemoryDatabase } from "../database";

export function createAddendumModel({ tables }: MemoryDatabase): AddendumModel {
  return {
    findAddendum: async (id) => tables.addenda.find((addendum) => addendum.id === id),

    listAddenda: async (sessionIds) =>
      tables.addenda.filter((addendum) => sessionIds.includes(addendum.sessionId)),

    async insertAddendum(addendum) {
      if (tables.addenda.some(({ id }) => id === addendum.id)) return false;
      tables.addenda.push(addendum);
      return true;
    },

    async voidEntries(sessionId, entryIds) {
      tables.goalEntries = tables.goalEntries.map((entry) =>
        entry.sessionId === sessionId && entryIds.includes(entry.id) ? { ...entry, voided: true } : entry,
      );
    },

    async voidSession(sessionId) {
      tables.sessions = tables.sessions.map((session) =>
        session.id === sessionId ? { ...session, voided: true } : session,
      );
      tables.goalEntries = tables.goalEntries.map((entry) =>
        entry.sessionId === sessionId ? { ...entry, sessionVoided: true } : entry,
      );
    },
  };
}
