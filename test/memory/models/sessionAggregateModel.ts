import type {
  SessionAggregateModel,
  SessionPeriod,
  SessionTimeTotal,
} from "../../../backend/src/models/sessionAggregateModel";
import type { StoredSession } from "../../../backend/src/models/sessionRows";
import type { SessionSelection } from "../../../backend/src/models/sessionSelection";
import type { MemoryDatabase } from "../database";
import { compareNewestFirst, selectSessions } from "./sessionRows";

function isInPeriod({ startedAt }: StoredSession, { from, to }: SessionPeriod): boolean {
  return (!from || new Date(startedAt) >= from) && (!to || new Date(startedAt) < to);
}

function isWhollySelected(
  { authorId, entries }: StoredSession,
  { goalIds, exemptAuthorId }: SessionSelection,
): boolean {
  if (!goalIds || authorId === exemptAuthorId) return true;
  return entries.length > 0 && entries.every((entry) => goalIds.includes(entry.goalId));
}

export function createSessionAggregateModel({ tables }: MemoryDatabase): SessionAggregateModel {
  function getAuthorKey({ id, authorId }: StoredSession): string {
    return authorId ?? tables.sessions.find((session) => session.id === id)?.formerAuthorKey ?? "";
  }

  return {
    async sumSessionTime(selection, period) {
      const totals = new Map<string, SessionTimeTotal>();
      for (const session of selectSessions(tables, selection)) {
        if (session.voided || !isInPeriod(session, period)) continue;
        const { authorId, authorName, locationType } = session;
        const authorKey = getAuthorKey(session);
        const key = `${authorKey}:${locationType}`;
        const total = totals.get(key) ?? {
          authorId,
          authorKey,
          authorName,
          locationType,
          sessionCount: 0,
          minutes: 0,
        };
        total.sessionCount += 1;
        total.minutes += session.durationMin;
        totals.set(key, total);
      }
      return [...totals.values()];
    },

    async listLatestWithNextSteps(selection, search) {
      const { childId } = selection;
      const sessions = selectSessions(tables, { childId }).filter((session) => isInPeriod(session, search));
      return [...new Set(sessions.map(getAuthorKey))]
        .filter((authorKey) => search.authorIds?.includes(authorKey) ?? true)
        .flatMap(
          (authorKey) =>
            sessions
              .filter((session) => getAuthorKey(session) === authorKey)
              .slice(0, search.searchLimit)
              .find(
                (session) => session.nextSteps && !session.voided && isWhollySelected(session, selection),
              ) ?? [],
        )
        .sort(compareNewestFirst);
    },

    findLatestByAuthor: async (childId, authorId) =>
      selectSessions(tables, { childId }).find((session) => session.authorId === authorId && !session.voided),
  };
}
