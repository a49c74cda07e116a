import type { DeliveryInterval, DeliveryTotal, LocationType, SessionTime } from "@inchstones/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { listChildHeadings, type ChildHeading } from "./childHeadings";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import { pastAssignments, type PastAssignmentRecord } from "./tables/orgs";

/** A session stamped with an organisation, or what is retained of one. `childId` is null after a purge. */
export interface DeliveryRecord extends DeliveryInterval {
  therapistId: string | null;
  childId: string | null;
  locationType: LocationType;
}

export interface DeliveryRange {
  orgId: string;
  /** Null selects every therapist. */
  therapistId: string | null;
  from: Date;
  /** Exclusive. */
  to: Date;
  isGroupsOnly?: true;
}

export type DeliveryKey = Pick<DeliveryRecord, "startedAt" | "id">;

export type DeliverySum = DeliveryTotal & Pick<DeliveryRecord, "therapistId" | "therapistKey" | "childId">;

export interface SessionTimeRecord extends Omit<SessionTime, "localDate"> {
  formerAuthorKey: string | null;
}

/** Who worked with whom and when. No query here reads a session's text. */
export interface DeliveryModel {
  /** The deliveries that start in `range`, ordered by start and id. */
  listDeliveries(
    range: DeliveryRange,
    page: { after?: DeliveryKey; limit: number },
  ): Promise<DeliveryRecord[]>;
  /** One row per therapist and child. Skips voided sessions. */
  sumDeliveries(range: DeliveryRange): Promise<DeliverySum[]>;
  /** Skips voided sessions. */
  listSessionTimes(
    childIds: string[],
    range: Pick<DeliveryRange, "from" | "to">,
  ): Promise<SessionTimeRecord[]>;
  /** Skips deleted children. */
  listChildHeadings(ids: string[]): Promise<ChildHeading[]>;
  listPastAssignments(childId: string, therapistId: string): Promise<PastAssignmentRecord[]>;
  /** Gives the user's retained deliveries, appointments and allowances the random `key`, which outlasts their id. */
  anonymizeTherapist(userId: string, key: string): Promise<void>;
}

function buildRangeSql({ orgId, therapistId, from, to, isGroupsOnly }: DeliveryRange): SQL {
  return sql`(
    select id, org_id, author_id as therapist_id, coalesce(author_id, former_author_key) as therapist_key,
      child_id, group_id, started_at, duration_min, location_type, voided
    from sessions
    union all
    select id, org_id, therapist_id, coalesce(therapist_id, therapist_key),
      null::uuid, group_id, started_at, duration_min, location_type, false
    from retained_deliveries) as deliveries
  where org_id = ${orgId} and started_at >= ${from} and started_at < ${to}
    ${sql`and therapist_id = ${therapistId}`.if(therapistId)} ${sql`and group_id is not null`.if(isGroupsOnly)}`;
}

export function createDeliveryModel(database: Database): DeliveryModel {
  return {
    listDeliveries: (range, { after, limit }) =>
      runPreparedQuery(
        database,
        sql`select id, therapist_id as "therapistId", therapist_key as "therapistKey", child_id as "childId",
          group_id as "groupId", started_at as "startedAt", duration_min as "durationMin",
          location_type as "locationType", voided
        from ${buildRangeSql(range)} ${after && sql`and (started_at, id) > (${after.startedAt}, ${after.id})`}
        order by started_at, id limit ${limit}`,
      ),

    sumDeliveries: (range) =>
      runPreparedQuery(
        database,
        sql`select therapist_id as "therapistId", therapist_key as "therapistKey", child_id as "childId",
          count(*)::int as sessions, sum(duration_min)::int as minutes
        from ${buildRangeSql(range)} and not voided
        group by therapist_id, therapist_key, child_id`,
      ),

    listSessionTimes: (childIds, { from, to }) =>
      runPreparedQuery(
        database,
        sql`select id, child_id as "childId", author_id as "therapistId", former_author_key as "formerAuthorKey",
          org_id as "orgId", started_at as "startedAt", duration_min as "durationMin"
        from sessions
        where child_id = any(${sql.param(childIds)}) and started_at >= ${from} and started_at < ${to} and not voided`,
      ),

    listChildHeadings: (ids) => listChildHeadings(database, ids),

    listPastAssignments: async (childId, therapistId) =>
      database.orm
        .select()
        .from(pastAssignments)
        .where(and(eq(pastAssignments.childId, childId), eq(pastAssignments.therapistId, therapistId))),

    async anonymizeTherapist(userId, key) {
      await database.orm.execute(
        sql`update allowances set therapist_ids = array_replace(therapist_ids, ${userId}, ${key})
        where therapist_ids @> array[${userId}::uuid]`,
      );
      await database.orm.execute(
        sql`update retained_deliveries set therapist_key = ${key} where therapist_id = ${userId}`,
      );
      await database.orm.execute(
        sql`update appointments set former_therapist_key = ${key} where therapist_id = ${userId}`,
      );
    },
  };
}
