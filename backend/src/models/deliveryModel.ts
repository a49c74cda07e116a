import type { DeliveryInterval, DeliveryTotal, LocationType } from "@inchstones/core";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";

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
}

export type DeliveryKey = Pick<DeliveryRecord, "startedAt" | "id">;

export type DeliverySum = DeliveryTotal & Pick<DeliveryRecord, "therapistId" | "therapistKey" | "childId">;

export interface DeliveryModel {
  /** The deliveries that start in `range`, ordered by start and id. */
  listDeliveries(
    range: DeliveryRange,
    page: { after?: DeliveryKey; limit: number },
  ): Promise<DeliveryRecord[]>;
  /** One row per therapist and child. Skips voided sessions. */
  sumDeliveries(range: DeliveryRange): Promise<DeliverySum[]>;
  /** Gives the user's retained deliveries the random `key`, which outlasts their id. */
  anonymizeTherapist(userId: string, key: string): Promise<void>;
}

function buildRangeSql({ orgId, therapistId, from, to }: DeliveryRange): SQL {
  return sql`(
    select id, org_id, author_id as therapist_id, coalesce(author_id, former_author_key) as therapist_key,
      child_id, started_at, duration_min, location_type, voided
    from sessions
    union all
    select id, org_id, therapist_id, coalesce(therapist_id, therapist_key),
      null::uuid, started_at, duration_min, location_type, false
    from retained_deliveries) as deliveries
  where org_id = ${orgId} and started_at >= ${from} and started_at < ${to}
    ${sql`and therapist_id = ${therapistId}`.if(therapistId)}`;
}

export function createDeliveryModel(database: Database): DeliveryModel {
  return {
    listDeliveries: (range, { after, limit }) =>
      runPreparedQuery(
        database,
        sql`select id, therapist_id as "therapistId", therapist_key as "therapistKey", child_id as "childId",
          started_at as "startedAt", duration_min as "durationMin", location_type as "locationType", voided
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

    async anonymizeTherapist(userId, key) {
      await database.orm.execute(
        sql`update retained_deliveries set therapist_key = ${key} where therapist_id = ${userId}`,
      );
    },
  };
}
