import { HOUR_MS } from "../durations";
import type { Membership } from "../validators/memberships";
import { hasPermission } from "./access";

export const EDIT_WINDOW_MS = 168 * HOUR_MS;

/**
 * The lock falls 168 hours after the earlier of the start and the first arrival.
 * `currentLockedAt` is the stored lock time when the session is being edited; no edit moves it later.
 */
export function calculateLockTime(startedAt: Date, now: Date, currentLockedAt?: Date): Date {
  const latestLockMs = currentLockedAt?.getTime() ?? now.getTime() + EDIT_WINDOW_MS;
  return new Date(Math.min(startedAt.getTime() + EDIT_WINDOW_MS, latestLockMs));
}

interface LockableSession {
  authorId: string | null;
  lockedAt: Date | string;
  hasHiddenEntries?: boolean;
  unreadable?: boolean;
}

export function isSessionLocked(session: Pick<LockableSession, "lockedAt">, now: Date): boolean {
  return now.getTime() >= new Date(session.lockedAt).getTime();
}

function canChangeSession(membership: Membership, session: LockableSession, now: Date): boolean {
  return (
    hasPermission(membership, "logSession") &&
    session.authorId === membership.userId &&
    !isSessionLocked(session, now)
  );
}

/** An edit of an unreadable session would overwrite text that a backup may still recover. */
export function canEditSession(membership: Membership, session: LockableSession, now: Date): boolean {
  return canChangeSession(membership, session, now) && !session.unreadable;
}

/** An author whose areas have narrowed cannot erase the entries that are now hidden from them. */
export function canDeleteSession(membership: Membership, session: LockableSession, now: Date): boolean {
  return canChangeSession(membership, session, now) && !session.hasHiddenEntries;
}

/** Addenda are for the author, or for the owner once the author has left the circle. */
export function canWriteAddendum(
  membership: Membership,
  session: Pick<LockableSession, "authorId">,
  isAuthorInCircle: boolean,
): boolean {
  if (session.authorId === membership.userId) return hasPermission(membership, "logSession");
  return !isAuthorInCircle && hasPermission(membership, "manageCircle");
}
