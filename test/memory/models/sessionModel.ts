import type { SessionAuthor } from "@inchstones/core";
import type { SessionModel } from "../../../backend/src/models/sessionModel";
import type { MemoryDatabase } from "../database";
import { createSessionAggregateModel } from "./sessionAggregateModel";
import { compareNewestFirst, joinSession, selectSessions } from "./sessionRows";

export function createSessionModel(database: MemoryDatabase): SessionModel {
  const { tables } = database;
  return {
    ...createSessionAggregateModel(database),

    async findSession(id) {
      const session = tables.sessions.find((row) => row.id === id);
      return session && joinSession(tables, session);
    },

    listSessions: async (selection, { authorId, before, limit }) =>
      selectSessions(tables, selection)
        .filter((session) => !authorId || session.authorId === authorId)
        .filter((session) => !before || compareNewestFirst(before, session) < 0)
        .slice(0, limit),

    async listAuthors(selection) {
      const authorsById = new Map<string, SessionAuthor>();
      for (const { authorId, authorName } of selectSessions(tables, selection)) {
        if (authorId) authorsById.set(authorId, { id: authorId, displayName: authorName });
      }
      return [...authorsById.values()];
    },
  };
}
