import { compareNewestFirst, type ListedSession } from "../sessions/localSessions";

/** The newest sessions of one query, as of `fetchedAtMs`. */
export interface SessionSnapshot<Item> {
  sessions: Item[];
  /** False if older sessions exist. */
  isComplete: boolean;
  fetchedAtMs: number;
}

/** Brings a list that is missing or older up to date with the child's unfiltered `recent` sessions. */
export function mergeRecentSessions<Item extends ListedSession>(
  listed: SessionSnapshot<Item> | undefined,
  recent: SessionSnapshot<Item> | undefined,
): Item[] | undefined {
  if (!recent || (listed && listed.fetchedAtMs >= recent.fetchedAtMs)) return listed?.sessions;

  const oldestRecent = recent.sessions.at(-1);
  if (!listed || recent.isComplete || !oldestRecent) return recent.sessions;
  const recentIds = new Set(recent.sessions.map(({ id }) => id));
  const olderSessions = listed.sessions.filter(
    (session) => !recentIds.has(session.id) && compareNewestFirst(oldestRecent, session) < 0,
  );
  return [...recent.sessions, ...olderSessions];
}
