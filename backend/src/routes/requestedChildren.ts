import { endpoints, idField, type Endpoint } from "@inchstones/core";
import type { Request } from "express";
import { z } from "zod";

const syncBatchSchema = z.compile(
  endpoints.syncSessions.body.pipe(z.object({ sessions: z.array(z.object({ childId: idField })) })),
);

/**
 * The children that `request` is about, or undefined if it does not name them all. Authentication loads only
 * their memberships, so that a request costs the same for a therapist with many children.
 */
export function listRequestedChildIds(endpoint: Endpoint, request: Request): string[] | undefined {
  if (endpoint === endpoints.syncSessions) {
    return syncBatchSchema.safeParse(request.body).data?.sessions.map((session) => session.childId);
  }
  if (!endpoint.path.startsWith("/children/:id")) return undefined;
  const childId = idField.safeParse(request.params.id).data;
  return childId ? [childId] : undefined;
}
