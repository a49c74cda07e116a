import type { NewAccessEvent } from "../../models/tables/accessEvents";
import type { ServiceContext } from "../context";
import { closeObsoleteAccessRequests } from "./obsoleteAccessRequests";

/**
 * Appends a change of membership, access, link or ownership to the access history, closes the requests that it makes
 * obsolete, and makes every server check the child's open sockets again. Call it after the change, in its transaction.
 */
export async function recordAccessChange(
  { store, clock }: Pick<ServiceContext, "store" | "clock">,
  event: Omit<NewAccessEvent, "occurredAt" | "localDate">,
  occurredAt: Date = clock.now(),
): Promise<void> {
  await store.accessEvents.insertAccessEvent({ ...event, occurredAt });
  await closeObsoleteAccessRequests(store, event.childId);
  await store.clusterEvents.publishEvent({ type: "access.changed", childId: event.childId });
}
