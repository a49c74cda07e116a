import type { Goal } from "@inchstones/core";
import type { LocalSession } from "../../hooks/useSessions";
import { listChangedParts } from "./baseVersion";
import { createDraftFromSession } from "./createDraft";
import type { MoveSource, SessionDraft } from "./draftSchema";
import { syncSummary } from "./summary";

/**
 * A new session for `childId` with the time and text of `source`. Entry notes are appended to `whatHappened`
 * without their goals' titles and summary lines are left out, because those belong to the other child's record.
 */
export function createMoveDraft(
  source: LocalSession,
  sourceGoals: Goal[],
  childId: string,
  generateId: () => string,
): SessionDraft {
  const draft = createDraftFromSession(source, []);
  const { whatHappened } = syncSummary(draft, { ...draft, entries: [] }, sourceGoals);
  const texts = [whatHappened.trim(), ...draft.entries.map((entry) => entry.note)];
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
