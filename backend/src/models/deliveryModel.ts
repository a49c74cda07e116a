import type { DeliveryInterval, DeliveryTotal, LocationType } from "@inchstones/core";
import type { Database } from "./database";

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

const DELIVERIES_IN_RANGE_SQL = `
  (select id, org_id, author_id as therapist_id, coalesce(author_id, former_author_key) as therapist_key,
      child_id, started_at, duration_min, location_type, voided
    from sessions
    union all
    select id, org_id, therapist_id, coalesce(therapist_id, therapist_key),
      null::uuid, started_at, duration_min, location_type, false
    from retained_deliveries) as deliveries
  where org_id = $1 and ($2::uuid is null or therapist_id = $2) and started_at >= $3 and started_at < $4`;

const LIST_DELIVERIES_SQL = `
  select id, therapist_id as "therapistId", therapist_key as "therapistKey", child_id as "childId",
    started_at as "startedAt", duration_min as "durationMin", location_type as "locationType", voided
  from ${DELIVERIES_IN_RANGE_SQL} and ($5::timestamptz is null or (started_at, id) > ($5, $6::uuid))
  order by started_at, id limit $7`;

const SUM_DELIVERIES_SQL = `
  select therapist_id as "therapistId", therapist_key as "therapistKey", child_id as "childId",
    count(*)::int as sessions, sum(duration_min)::int as minutes
  from ${DELIVERIES_IN_RANGE_SQL} and not voided
  group by therapist_id, therapist_key, child_id`;

export function createDeliveryModel({ client }: Database): DeliveryModel {
  return {
    async listDeliveries({ orgId, therapistId, from, to }, page) {
      const values = [orgId, therapistId, from, to, page.after?.startedAt, page.after?.id, page.limit];
      return (await client.query<DeliveryRecord>(LIST_DELIVERIES_SQL, values)).rows;
    },

    async sumDeliveries({ orgId, therapistId, from, to }) {
      return (await client.query<DeliverySum>(SUM_DELIVERIES_SQL, [orgId, therapistId, from, to])).rows;
    },

    async anonymizeTherapist(userId, key) {
      await client.query("update retained_deliveries set therapist_key = $2 where therapist_id = $1", [
        userId,
        key,
      ]);
    },
  };
}
