import type {
  SessionAggregateModel,
  SessionPeriod,
  SessionTimeTotal,
} from "../../../backend/src/models/sessionAggregateModel";
import type { SessionSelection, StoredSession } from "../../../backend/src/models/sessionRows";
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
  return {
    async sumSessionTime(selection, period) {
      const totals = new Map<string, SessionTimeTotal>();
      for (const session of selectSessions(tables, selection)) {
        if (session.voided || !isInPeriod(session, period)) continue;
        const { authorId, authorName, locationType } = session;
        const key = `${authorId}:${locationType}`;
        const total = totals.get(key) ?? { authorId, authorName, locationType, sessionCount: 0, minutes: 0 };
        total.sessionCount += 1;
        total.minutes += session.durationMin;
        totals.set(key, total);
      }
      return [...totals.values()];
    },

    async listLatestWithNextSteps(selection, search) {
      const { childId } = selection;
      const sessions = selectSessions(tables, { childId }).filter((session) => isInPeriod(session, search));
      return tables.memberships
        .filter((member) => member.childId === childId && (search.authorIds?.includes(member.userId) ?? true))
        .flatMap(
          ({ userId }) =>
            sessions
              .filter((session) => session.authorId === userId)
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
