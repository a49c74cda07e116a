import { getZonedDate } from "@inchstones/core";
import { LRUCache } from "lru-cache";
import { DateTime } from "luxon";
import type { CallerMembership } from "../../models/authTokenModel";
import type { NewAccessEvent } from "../../models/tables/accessEvents";
import type { ServiceDependencies } from "../context";

/** Writes one access event for each member and day, without delaying the request. */
export interface ReadRecorder {
  recordRead(membership: CallerMembership): void;
  waitForPendingWrites(): Promise<void>;
}

const MAX_CACHED_MEMBERSHIPS = 50_000;

type ReadType = "opened" | "downloaded";

export function buildReadEvent(
  type: ReadType,
  { childId, userId, childTimeZone }: CallerMembership,
  occurredAt: Date,
): NewAccessEvent {
  return { type, childId, actorId: userId, localDate: getZonedDate(occurredAt, childTimeZone), occurredAt };
}

export function createReadRecorder(
  { store, clock, logger }: ServiceDependencies,
  type: ReadType,
): ReadRecorder {
  /** Membership id to the end of the local day that is already recorded, in epoch milliseconds. */
  const recordedUntil = new LRUCache<string, number>({ max: MAX_CACHED_MEMBERSHIPS });
  const pendingWrites = new Set<Promise<void>>();

  return {
    recordRead(membership) {
      const { id, childTimeZone } = membership;
      const occurredAt = clock.now();
      if (occurredAt.getTime() <= (recordedUntil.get(id) ?? 0)) return;

      const localTime = DateTime.fromJSDate(occurredAt, { zone: childTimeZone });
      recordedUntil.set(id, localTime.endOf("day").toMillis());
      const write = store.accessEvents
        .insertAccessEvent(buildReadEvent(type, membership, occurredAt))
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
