import type { Membership } from "../validators/memberships";
import { isAreaInScope, isScoped } from "./access";

export interface SessionReader {
  userId: string;
  /** Ids of the goals in the reader's areas, or null if the reader is not scoped. */
  visibleGoalIds: ReadonlySet<string> | null;
}

/** `goals` must include every goal of the child that is within the member's areas. */
export function createSessionReader(
  membership: Membership,
  goals: { id: string; areaKey: string }[],
): SessionReader {
  const { userId } = membership;
  if (!isScoped(membership)) return { userId, visibleGoalIds: null };
  const visibleGoals = goals.filter((goal) => isAreaInScope(membership, goal.areaKey));
  return { userId, visibleGoalIds: new Set(visibleGoals.map((goal) => goal.id)) };
}

export function isGoalVisible({ visibleGoalIds }: SessionReader, goalId: string): boolean {
  return visibleGoalIds === null || visibleGoalIds.has(goalId);
}

export interface SessionVisibility<Entry> {
  entries: Entry[];
  /** Whether the reader sees "what happened", "next steps", the rating and the addenda. */
  textShared: boolean;
  /** Whether the reader sees the notes of `entries`. */
  entryNotesShared: boolean;
}

/** Returns the parts of `session` that `reader` may see, or null if the whole session is hidden. */
export function getSessionVisibility<Entry extends { goalId: string }>(
  reader: SessionReader,
  session: { authorId: string | null; voided: boolean; entries: Entry[] },
): SessionVisibility<Entry> | null {
  const entries = session.entries.filter((entry) => isGoalVisible(reader, entry.goalId));

  if (session.authorId === reader.userId) return { entries, textShared: true, entryNotesShared: true };
  if (reader.visibleGoalIds && entries.length === 0) return null;
  // A voided session may describe another child, so only its author reads its text.
  if (session.voided) return { entries, textShared: false, entryNotesShared: false };
  return { entries, textShared: entries.length === session.entries.length, entryNotesShared: true };
}
