import type { AccessEventType } from "@inchstones/core";
import { and, desc, eq, max, sql, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { accessEvents, type AccessEventRecord, type NewAccessEvent } from "./tables/accessEvents";

export interface AccessEventModel {
  /** Ignores a second event with the same type, child, actor and local date. */
  insertAccessEvent(event: NewAccessEvent): Promise<void>;
  /** Newest first by `occurredAt`, because an opening may be reported days later. */
  listAccessEvents(childId: string, page: { beforeId?: number; limit: number }): Promise<AccessEventRecord[]>;
  /** The time of the latest "member-removed" event about `subjectId`. */
  findLastRemovalTime(childId: string, subjectId: string): Promise<Date | null>;
  findLastAccessEvent(
    childId: string,
    type: AccessEventType,
    orgId?: string,
  ): Promise<AccessEventRecord | undefined>;
}

function buildBeforeEventSql(childId: string, eventId: number): SQL {
  return sql`(occurred_at, id) < (select occurred_at, id from access_events where id = ${eventId} and child_id = ${childId})`;
}

export function createAccessEventModel({ orm }: Database): AccessEventModel {
  return {
    async insertAccessEvent(event) {
      await orm.insert(accessEvents).values(event).onConflictDoNothing();
    },

    listAccessEvents: async (childId, { beforeId, limit }) =>
      orm
        .select()
        .from(accessEvents)
        .where(
          and(
            eq(accessEvents.childId, childId),
            beforeId ? buildBeforeEventSql(childId, beforeId) : undefined,
          ),
        )
        .orderBy(desc(accessEvents.occurredAt), desc(accessEvents.id))
        .limit(limit),

    async findLastAccessEvent(childId, type, orgId) {
      const [row] = await orm
        .select()
        .from(accessEvents)
        .where(
          and(
            eq(accessEvents.childId, childId),
            eq(accessEvents.type, type),
            orgId ? eq(accessEvents.orgId, orgId) : undefined,
          ),
        )
        .orderBy(desc(accessEvents.id))
        .limit(1);
      return row;
    },

    async findLastRemovalTime(childId, subjectId) {
      const [row] = await orm
        .select({ occurredAt: max(accessEvents.occurredAt) })
        .from(accessEvents)
        .where(
          and(
            eq(accessEvents.childId, childId),
            eq(accessEvents.subjectId, subjectId),
            eq(accessEvents.type, "member-removed"),
          ),
        );
      return row?.occurredAt ?? null;
    },
  };
}
