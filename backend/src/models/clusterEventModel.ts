import { sql } from "drizzle-orm";
import type { ClusterEvent } from "../ports/clusterEvents";
import type { Database } from "./database";

export const CLUSTER_EVENT_CHANNEL = "inchstones_events";

export interface ClusterEventModel {
  /** Sends `event` to every server. Inside a transaction, it is sent only on commit. */
  publishEvent(event: ClusterEvent): Promise<void>;
}

export function createClusterEventModel({ orm }: Database): ClusterEventModel {
  return {
    async publishEvent(event) {
      await orm.execute(sql`select pg_notify(${CLUSTER_EVENT_CHANNEL}, ${JSON.stringify(event)})`);
    },
  };
}
