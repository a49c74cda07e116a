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
  // A new change would replace the unsent text that the author has not yet reviewed.
  if (session.needsResolution) return false;
  return session.isNew ? hasPermission(membership, "logSession") : canEditSession(membership, session, now);
}
