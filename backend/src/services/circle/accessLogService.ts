import { DAY_MS, getZonedDate, type AccessEvent, type Opening, type PageQuery } from "@inchstones/core";
import { z } from "zod";
import { authorize, findAuthorizedMembership, type Caller } from "../authorization";
import { resolveClientInstant } from "../clientInstants";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { buildPage, parseCursor } from "../pagination";
import { buildReadEvent } from "./readRecorder";

/** Bounds the events that a member can add to the past. */
const MAX_OPENING_AGE_MS = 90 * DAY_MS;

const cursorSchema = z.tuple([z.coerce.number().int().positive()]);

export async function listAccessEvents(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { limit, cursor }: PageQuery,
): Promise<{ events: AccessEvent[]; nextCursor: string | null }> {
  const { store, readRecorder, downloadRecorder } = context;
  const { childTimeZone } = authorize(context, caller, childId, "manageCircle");
  const [beforeId] = parseCursor(cursorSchema, cursor) ?? [];

  await Promise.all([readRecorder.waitForPendingWrites(), downloadRecorder.waitForPendingWrites()]);
  const rows = await store.accessEvents.listAccessEvents(childId, { beforeId, limit: limit + 1 });
  const { items, nextCursor } = buildPage(rows, limit, (event) => [event.id]);
  const userIds = items.flatMap((event) => [event.actorId, event.subjectId]);
  const [getDisplayName, orgs] = await Promise.all([
    loadDisplayNames(context, userIds),
    store.orgs.listOrgs(items.flatMap((event) => event.orgId ?? [])),
  ]);

  const events = items.map((event) => ({
    id: event.id,
    type: event.type,
    occurredAt: event.occurredAt.toISOString(),
    date: getZonedDate(event.occurredAt, childTimeZone),
    actorId: event.actorId,
    displayName: getDisplayName(event.actorId),
    subjectName: event.subjectId && getDisplayName(event.subjectId),
    orgName: orgs.find(({ id }) => id === event.orgId)?.name ?? null,
    details: event.details ?? {},
  }));
  return { events, nextCursor };
}

export async function recordOpenings(
  { store, clock }: ServiceContext,
  caller: Caller,
  openings: Opening[],
): Promise<void> {
  const now = clock.now();
  for (const { childId, openedAt } of openings) {
    const membership = findAuthorizedMembership(caller, childId, "read");
    const occurredAt = resolveClientInstant(openedAt, now);
    if (membership && now.getTime() - occurredAt.getTime() <= MAX_OPENING_AGE_MS)
      await store.accessEvents.insertAccessEvent(buildReadEvent("opened", membership, occurredAt));
  }
}
