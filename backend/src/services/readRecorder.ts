import { LRUCache } from "lru-cache";
import { DateTime } from "luxon";
import type { CallerMembership } from "../models/authTokenModel";
import type { ServiceDependencies } from "./context";

/** Writes the "opened" events of the access history without delaying the request. */
export interface ReadRecorder {
  recordRead(membership: CallerMembership): void;
  waitForPendingWrites(): Promise<void>;
}

const MAX_CACHED_MEMBERSHIPS = 50_000;

export function createReadRecorder({ store, clock, logger }: ServiceDependencies): ReadRecorder {
  /** Membership id to the end of the local day that is already recorded, in epoch milliseconds. */
  const recordedUntil = new LRUCache<string, number>({ max: MAX_CACHED_MEMBERSHIPS });
  const pendingWrites = new Set<Promise<void>>();

  return {
    recordRead({ id, childId, userId, childTimeZone }) {
      const occurredAt = clock.now();
      if (occurredAt.getTime() <= (recordedUntil.get(id) ?? 0)) return;

      const localTime = DateTime.fromJSDate(occurredAt, { zone: childTimeZone });
      recordedUntil.set(id, localTime.endOf("day").toMillis());
      const write = store.accessEvents
        .insertAccessEvent({
          type: "opened",
          childId,
          actorId: userId,
          localDate: localTime.toISODate(),
          occurredAt,
        })
        .catch((error: unknown) => {
          // The member's next request retries the write.
          recordedUntil.delete(id);
          logger.warn({ error }, "access event not recorded");
        })
        .finally(() => pendingWrites.delete(write));
      pendingWrites.add(write);
    },

    async waitForPendingWrites() {
      await Promise.all(pendingWrites);
    },
  };
}
