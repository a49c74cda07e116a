import type { LocalSession } from "../../hooks/useSessions";
import { listChangedParts } from "./baseVersion";
import { createDraftFromSession } from "./createDraft";
import type { MoveSource, SessionDraft } from "./draftSchema";

/**
 * A new session for `childId` with the time and text of `source`. Entry notes are appended to `whatHappened`
 * without their goals' titles, which belong to the other child's record.
 */
export function createMoveDraft(
  source: LocalSession,
  childId: string,
  generateId: () => string,
): SessionDraft {
  const draft = createDraftFromSession(source, []);
  const texts = [draft.whatHappened, ...draft.entries.map((entry) => entry.note)];
  return {
    ...draft,
    id: generateId(),
    childId,
    orgId: null,
    isOrgChosen: false,
    whatHappened: texts.filter(Boolean).join("\n\n"),
    entries: [],
    baseVersion: {},
    moveSource: { id: source.id, childId: source.childId, version: draft.baseVersion },
  };
}

export function hasSourceChanged({ version }: MoveSource, source: LocalSession): boolean {
  return listChangedParts(createDraftFromSession(source, []), version).length > 0;
}
