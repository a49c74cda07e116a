import type { AccessEventModel } from "../../../backend/src/models/accessEventModel";
import type { MemoryDatabase } from "../database";

export function createAccessEventModel({ tables }: MemoryDatabase): AccessEventModel {
  return {
    async insertAccessEvent(event) {
      const isDuplicate =
        event.type === "opened" &&
        tables.accessEvents.some(
          (row) =>
            row.type === "opened" &&
            row.childId === event.childId &&
            row.actorId === event.actorId &&
            row.localDate === event.localDate,
        );
      if (isDuplicate) return;
      const id = (tables.accessEvents.at(-1)?.id ?? 0) + 1;
      tables.accessEvents.push({
        id,
        actorId: null,
        subjectId: null,
        orgId: null,
        details: null,
        localDate: null,
        ...event,
      });
    },

    listAccessEvents: async (childId, { beforeId = Infinity, limit }) =>
      tables.accessEvents
        .filter((row) => row.childId === childId && row.id < beforeId)
        .reverse()
        .slice(0, limit),

    findLastAccessEvent: async (childId, type, orgId) =>
      tables.accessEvents
        .filter((row) => row.childId === childId && row.type === type && (!orgId || row.orgId === orgId))
        .at(-1),

    findLastRemovalTime: async (childId, subjectId) =>
      tables.accessEvents
        .filter(
          (row) => row.childId === childId && row.subjectId === subjectId && row.type === "member-removed",
        )
        .at(-1)?.occurredAt ?? null,
  };
}
