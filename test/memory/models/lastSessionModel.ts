import type { LastSessionModel } from "../../../backend/src/models/lastSessionModel";
import type { MemoryDatabase } from "../database";

export function createLastSessionModel({ tables }: MemoryDatabase): LastSessionModel {
  function hasEntryInAreas(sessionId: string, areaKeys: string[]): boolean {
    return tables.goalEntries.some(
      (entry) =>
        entry.sessionId === sessionId &&
        tables.goals.some((goal) => goal.id === entry.goalId && areaKeys.includes(goal.areaKey)),
    );
  }

  return {
    async findLastSessionTimes(userId, scopes, before) {
      const timesByChildId = new Map<string, Date>();
      for (const { childId, areaScope } of scopes) {
        const startTimes = tables.sessions
          .filter((session) => session.childId === childId && !session.voided)
          .filter((session) => session.startedAt < before)
          .filter(
            (session) =>
              areaScope.length === 0 || session.authorId === userId || hasEntryInAreas(session.id, areaScope),
          )
          .map((session) => session.startedAt.getTime());
        if (startTimes.length > 0) timesByChildId.set(childId, new Date(Math.max(...startTimes)));
      }
      return timesByChildId;
    },
  };
}
