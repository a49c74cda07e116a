import { SECOND_MS } from "@inchstones/core";
import { Client, type Pool } from "pg";
import type { Logger } from "pino";
import { CLUSTER_EVENT_CHANNEL } from "../models/clusterEventModel";
import type { ClusterEvent, ClusterEventSource } from "../ports/clusterEvents";

const RECONNECT_DELAY_MS = 500;
export const PROBE_INTERVAL_MS = 10 * SECOND_MS;
const LISTEN_SQL = `listen ${CLUSTER_EVENT_CHANNEL}`;

/**
 * Ends `client` if it stops answering, since an idle connection that the network has dropped reports nothing.
 * The probe is a repeated LISTEN, which has no effect.
 */
function startProbing(client: Client): void {
  let isAwaitingReply = false;
  const timer = setInterval(() => {
    if (isAwaitingReply) return void client.end();
    isAwaitingReply = true;
    client.query(LISTEN_SQL).then(
      () => (isAwaitingReply = false),
      () => client.end(),
    );
  }, PROBE_INTERVAL_MS);
  client.once("end", () => clearInterval(timer));
}

/** Listens on a dedicated connection with `pool`'s settings, and reconnects when it drops. */
export function createPostgresEventSource(pool: Pool, logger: Logger): ClusterEventSource {
  return {
    async subscribe(listener) {
      let currentClient: Client;
      let reconnectTimer: NodeJS.Timeout | undefined;
      let isSubscribed = true;

      async function openConnection(): Promise<void> {
        const client = new Client(pool.options);
        currentClient = client;
        client.on("notification", ({ payload = "" }) => {
          try {
            listener.onEvent(JSON.parse(payload) as ClusterEvent);
          } catch (error) {
            logger.error({ error }, "cluster event not handled");
          }
        });
        client.on("error", (error) => logger.warn({ error }, "LISTEN connection lost"));
        client.once("end", () => {
          if (!isSubscribed) return;
          listener.onConnectionChange(false);
          reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
        });
        try {
          await client.connect();
          startProbing(client);
          await client.query(LISTEN_SQL);
          listener.onConnectionChange(true);
        } catch (error) {
          logger.warn({ error }, "LISTEN connection not opened");
          // The "end" event schedules the next attempt.
          await client.end();
        }
      }

      await openConnection();
      return async () => {
        isSubscribed = false;
        clearTimeout(reconnectTimer);
        await currentClient.end();
      };
    },
  };
}
