import {
  getSessionVisibility,
  selectPreviewedEntries,
  type CompactSession,
  type SessionReader,
} from "@inchstones/core";
import type { StoredCompactSession } from "../models/compactSessionPage";

/** What `reader` may see of `session` in a row of the list, or undefined if it is hidden. */
export function serializeCompactSession(
  reader: SessionReader,
  session: StoredCompactSession,
  authorName: string,
  goalId: string | undefined,
): CompactSession | undefined {
  const visibility = getSessionVisibility(reader, session);
  if (!visibility) return undefined;
  return {
    id: session.id,
    authorId: session.authorId,
    authorName,
    startedAt: session.startedAt,
    durationMin: session.durationMin,
    locationType: session.locationType,
    voided: session.voided,
    unreadable: session.unreadable,
    whatHappened: visibility.textShared ? session.whatHappened : null,
    entries: selectPreviewedEntries(visibility.entries, goalId),
    entryCount: visibility.entries.length,
  };
}
