import { Client, type Pool } from "pg";
import type { Logger } from "pino";
import { CLUSTER_EVENT_CHANNEL } from "../models/clusterEventModel";
import type { ClusterEvent, ClusterEventSource } from "../ports/clusterEvents";

const RECONNECT_DELAY_MS = 500;

/** Listens on a dedicated connection with `pool`'s settings, and reconnects when it drops. */
export function createPostgresEventSource(pool: Pool, logger: Logger): ClusterEventSource {
  return {
    async subscribe(listener) {
      let client: Client;
      let reconnectTimer: NodeJS.Timeout | undefined;
      let isSubscribed = true;

      async function openConnection(): Promise<void> {
        client = new Client(pool.options);
        client.on("notification", ({ payload = "" }) =>
          listener.onEvent(JSON.parse(payload) as ClusterEvent),
        );
        client.on("error", (error) => logger.warn({ error }, "LISTEN connection lost"));
        client.once("end", () => {
          if (!isSubscribed) return;
          listener.onConnectionChange(false);
          reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
        });
        try {
          await client.connect();
          await client.query(`listen ${CLUSTER_EVENT_CHANNEL}`);
          listener.onConnectionChange(true);
        } catch {
          // The "end" event schedules the next attempt.
          await client.end();
        }
      }

      await openConnection();
      return async () => {
        isSubscribed = false;
        clearTimeout(reconnectTimer);
        await client.end();
      };
    },
  };
}
