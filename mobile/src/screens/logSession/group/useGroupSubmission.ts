import type { Child } from "@inchstones/core";
import { useRef, useState } from "react";
import { getErrorMessage } from "../../../api/requestError";
import type { SessionDraft } from "../../../features/sessionDraft/draftSchema";
import { joinDraftText } from "../../../features/sessionDraft/group";
import { useMentionConfirmation } from "../../../features/sessionDraft/useMentionConfirmation";
import { useStoredDrafts } from "../../../features/sessionDraft/useStoredDrafts";
import { hasEntryError, validateDraft } from "../../../features/sessionDraft/validateDraft";
import { useCachedChildData } from "../../../hooks/useCachedChildData";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { buildDraftId } from "../../../hooks/useDrafts";
import { usePhotoQueue } from "../../../hooks/useFiles";
import { useServerClock } from "../../../hooks/useServerClock";
import { useSessionQueue } from "../../../hooks/useSessionQueue";
import { buildSubmission, type SaveAttempt, type SessionSubmission } from "../useSessionSubmission";
import type { SavedSession } from "./GroupSavedPage";
import type { GroupDraftsState } from "./useGroupDrafts";

type ValidatedMember = ReturnType<typeof validateDraft> & { draft: SessionDraft; child: Child };

interface GroupSubmissionOptions {
  /** The child whose errors are shown. */
  shownChildId: string | undefined;
  showChild(childId: string, isFinishing: boolean): void;
  onSaved(sessions: SavedSession[]): void;
}

/** Saves one session for each child. The draft of a child for whom the author can no longer log is left as it is. */
export function useGroupSubmission(
  { drafts, getLatestDrafts, updateDrafts, closeDraft, hasWriteFailed }: GroupDraftsState,
  { shownChildId, showChild, onSaved }: GroupSubmissionOptions,
): SessionSubmission {
  const findChildData = useCachedChildData();
  const getServerTime = useServerClock();
  const confirmMention = useMentionConfirmation();
  const readStoredDrafts = useStoredDrafts();
  const { saveSession } = useSessionQueue();
  const { saveDraftPhotos } = usePhotoQueue();
  const disableGuard = useDiscardGuard(hasWriteFailed);
  const [attempt, setAttempt] = useState<SaveAttempt>();
  const isSaveStarted = useRef(false);
  const savedSessions = useRef<SavedSession[]>([]);

  function validateMembers(forms: SessionDraft[]): ValidatedMember[] {
    const serverTime = getServerTime();
    return forms.flatMap((draft) => {
      const data = findChildData(draft.childId);
      return data ? { draft, child: data.child, ...validateDraft(draft, { ...data, serverTime }) } : [];
    });
  }

  /** Asks about each child's text that names another child of the group, or one who was taken out of it. */
  async function confirmMentions(members: ValidatedMember[]): Promise<boolean> {
    const groupChildIds = [...getLatestDrafts(), ...readStoredDrafts()]
      .filter(({ groupId }) => groupId && groupId === members[0]?.draft.groupId)
      .map(({ childId }) => childId);
    for (const { draft, child } of members) {
      const onMention = (): void => showChild(child.id, true);
      if (!(await confirmMention({ child, text: joinDraftText(draft), groupChildIds, onMention })))
        return false;
    }
    return true;
  }

  /** Resolves to true once every session is saved. */
  async function attemptSave(): Promise<boolean> {
    const members = validateMembers(getLatestDrafts());
    const invalidMember = members.find(({ content }) => !content);
    setAttempt({ isSaving: false });
    if (invalidMember)
      showChild(invalidMember.child.id, !hasEntryError(invalidMember.draft, invalidMember.errors));
    if (invalidMember || !(await confirmMentions(members))) return false;

    setAttempt({ isSaving: true });
    try {
      for (const { draft, content } of members) {
        await saveSession(content!);
        const { id, childId } = draft;
        await saveDraftPhotos({ type: "session", id, childId }, buildDraftId(childId));
        await closeDraft(draft);
        savedSessions.current.push({ childId, sessionId: id });
      }
      disableGuard();
      onSaved(savedSessions.current);
      return true;
    } catch (error) {
      const savedIds = savedSessions.current.map(({ sessionId }) => sessionId);
      updateDrafts((current) => current.filter(({ id }) => !savedIds.includes(id)));
      setAttempt({ isSaving: false, errorMessage: getErrorMessage(error) });
      return false;
    }
  }

  async function submit(): Promise<void> {
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    if (!(await attemptSave())) isSaveStarted.current = false;
  }

  const checkedDrafts =
    attempt && !attempt.isSaving ? drafts.filter(({ childId }) => childId === shownChildId) : [];
  const errors = validateMembers(checkedDrafts)[0]?.errors ?? [];
  return { submit, ...buildSubmission(attempt, errors, hasWriteFailed) };
}
