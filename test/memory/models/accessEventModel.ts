import { orderBy } from "es-toolkit";
import type { AccessEventModel } from "../../../backend/src/models/accessEventModel";
import type { MemoryDatabase } from "../database";

export function createAccessEventModel({ tables }: MemoryDatabase): AccessEventModel {
  return {
    async insertAccessEvent(event) {
      const isDuplicate =
        event.localDate &&
        tables.accessEvents.some(
          (row) =>
            row.type === event.type &&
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

    async listAccessEvents(childId, { beforeId, limit }) {
      const childEvents = tables.accessEvents.filter((row) => row.childId === childId);
      const events = orderBy(childEvents, ["occurredAt", "id"], ["desc", "desc"]);
      const startIndex = events.findIndex(({ id }) => id === beforeId) + 1;
      return beforeId && startIndex === 0 ? [] : events.slice(startIndex, startIndex + limit);
    },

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
