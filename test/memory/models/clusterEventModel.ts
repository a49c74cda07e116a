import type { ClusterEventModel } from "../../../backend/src/models/clusterEventModel";
import type { MemoryDatabase } from "../database";

export function createClusterEventModel({ eventListeners }: MemoryDatabase): ClusterEventModel {
  return {
    async publishEvent(event) {
      // Deferred until the transaction has ended, as NOTIFY is.
      setTimeout(() => eventListeners.forEach((listener) => listener.onEvent(event)));
    },
  };
}
