import { canEditSession, hasPermission, isSessionLocked, type Membership } from "@inchstones/core";
import type { LocalSessionSummary } from "../../hooks/useSessions";

// A session locks on the server, so one that has not arrived there stays editable whatever its date.

export function isLocalSessionLocked(session: LocalSessionSummary, now: Date): boolean {
  return !session.isNew && isSessionLocked(session, now);
}

export function canEditLocalSession(
  membership: Membership,
  session: LocalSessionSummary,
  now: Date,
): boolean {
  return session.isNew ? hasPermission(membership, "logSession") : canEditSession(membership, session, now);
}
