import {
  calculateLockTime,
  canDeleteSession,
  canEditSession,
  hasPermission,
  isSessionLocked,
  type Membership,
} from "@inchstones/core";
import type { LocalSessionSummary } from "../../hooks/useSessions";

// A session locks on the server, so one that has not arrived there stays editable whatever its date.

export function isLocalSessionLocked(session: LocalSessionSummary, now: Date): boolean {
  return !session.isNew && isSessionLocked(session, now);
}

type LocalSessionRule = (membership: Membership, session: LocalSessionSummary, now: Date) => boolean;

function createLocalRule(serverRule: LocalSessionRule): LocalSessionRule {
  return (membership, session, now) => {
    // A new change would replace the unsent text that the author has not yet reviewed.
    if (session.needsResolution) return false;
    return session.isNew ? hasPermission(membership, "logSession") : serverRule(membership, session, now);
  };
}

export const canEditLocalSession = createLocalRule(canEditSession);
export const canDeleteLocalSession = createLocalRule(canDeleteSession);

/** When `session` would lock if it started at `startedAt`, or null if that is no sooner than it locks now. */
export function findEarlierLockTime(session: LocalSessionSummary, startedAt: string, now: Date): Date | null {
  const currentLockTime = new Date(session.lockedAt);
  const lockTime = calculateLockTime(new Date(startedAt), now, currentLockTime);
  return !session.isNew && lockTime < currentLockTime ? lockTime : null;
}
