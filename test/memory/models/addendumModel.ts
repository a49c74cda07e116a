import type { AddendumModel } from "../../../backend/src/models/addendumModel";
import { insertRow, type MemoryDatabase } from "../database";

export function createAddendumModel({ tables }: MemoryDatabase): AddendumModel {
  return {
    findAddendum: async (id) => tables.addenda.find((addendum) => addendum.id === id),

    listAddenda: async (sessionIds) =>
      tables.addenda.filter((addendum) => sessionIds.includes(addendum.sessionId)),

    lockAndCountAddenda: async (sessionId) =>
      tables.addenda.filter((addendum) => addendum.sessionId === sessionId).length,

    insertAddendum: async (addendum) => insertRow(tables.addenda, addendum),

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
