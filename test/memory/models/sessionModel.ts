import type { SessionAuthor } from "@inchstones/core";
import { buildCompactSession } from "../../../backend/src/models/compactSessionPage";
import type { SessionModel } from "../../../backend/src/models/sessionModel";
import type { MemoryDatabase } from "../database";
import { takeBoundedPage } from "./boundedPage";
import { createSessionAggregateModel } from "./sessionAggregateModel";
import { compareNewestFirst, joinSession, selectSessions } from "./sessionRows";
import { createSessionVersionModel } from "./sessionVersionModel";

export function createSessionModel(database: MemoryDatabase): SessionModel {
  const { tables } = database;

  const listSessions: SessionModel["listSessions"] = async (
    selection,
    { authorId, before, countsAddenda, ...bounds },
  ) => {
    const sessions = selectSessions(tables, selection)
      .filter((session) => !authorId || session.authorId === authorId)
      .filter((session) => !before || compareNewestFirst(before, session) < 0);
    return takeBoundedPage(sessions, bounds, ({ id, whatHappened, nextSteps, entryNotesByGoalId }) => [
      { whatHappened, nextSteps, entryNotesByGoalId },
      tables.addenda.filter(({ sessionId }) => countsAddenda && sessionId === id).map(({ body }) => body),
    ]);
  };

  return {
    ...createSessionAggregateModel(database),
    ...createSessionVersionModel(database),

    async findSession(id) {
      const session = tables.sessions.find((row) => row.id === id);
      return session && joinSession(tables, session);
    },

    listSessions,

    async listCompactSessions(selection, page) {
      const { items, hasMore } = await listSessions(selection, page);
      return {
        items: items.map(buildCompactSession),
        authorNamesById: Object.fromEntries(
          items.flatMap(({ authorId, authorName }) => (authorId ? [[authorId, authorName]] : [])),
        ),
        hasMore,
      };
    },

    async listAuthors(selection) {
      const authorsById = new Map<string, SessionAuthor>();
      for (const { authorId, authorName } of selectSessions(tables, selection)) {
        if (authorId) authorsById.set(authorId, { id: authorId, displayName: authorName });
      }
      return [...authorsById.values()];
    },

    async anonymizeAuthor(userId, formerAuthorKey) {
      tables.sessions = tables.sessions.map((session) =>
        session.authorId === userId ? { ...session, authorId: null, formerAuthorKey } : session,
      );
      tables.goalEntries = tables.goalEntries.map((entry) =>
        entry.authorId === userId ? { ...entry, authorId: formerAuthorKey } : entry,
      );
    },
  };
}
