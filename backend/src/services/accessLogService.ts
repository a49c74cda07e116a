import type { AccessEvent, PageQuery } from "@inchstones/core";
import { DateTime } from "luxon";
import { z } from "zod";
import { authorize, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { loadDisplayNames } from "./displayNames";
import { buildPage, parseCursor } from "./pagination";

const cursorSchema = z.tuple([z.coerce.number().int().positive()]);

export async function listAccessEvents(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { limit, cursor }: PageQuery,
): Promise<{ events: AccessEvent[]; nextCursor: string | null }> {
  const { store, readRecorder } = context;
  const { childTimeZone } = authorize(context, caller, childId, "manageCircle");
  const [beforeId] = parseCursor(cursorSchema, cursor) ?? [];

  await readRecorder.waitForPendingWrites();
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
    date: DateTime.fromJSDate(event.occurredAt, { zone: childTimeZone }).toFormat("yyyy-MM-dd"),
    actorId: event.actorId,
    displayName: getDisplayName(event.actorId),
    subjectName: event.subjectId && getDisplayName(event.subjectId),
    orgName: orgs.find(({ id }) => id === event.orgId)?.name ?? null,
    details: event.details ?? {},
  }));
  return { events, nextCursor };
}
