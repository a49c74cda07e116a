import {
  getEntryTrials,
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
  goalId: string | undefined,
): CompactSession | undefined {
  const visibility = getSessionVisibility(reader, session);
  if (!visibility) return undefined;
  const entries = selectPreviewedEntries(visibility.entries, goalId);
  return {
    id: session.id,
    authorId: session.authorId,
    authorName: session.authorName,
    startedAt: session.startedAt,
    durationMin: session.durationMin,
    locationType: session.locationType,
    voided: session.voided,
    unreadable: session.unreadable,
    whatHappened: visibility.textShared ? session.whatHappened : null,
    entries: entries.map((entry) => ({
      goalId: entry.goalId,
      value: entry.value,
      trials: getEntryTrials(entry),
      voided: entry.voided,
    })),
    entryCount: visibility.entries.length,
  };
}
