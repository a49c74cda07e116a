import type { Goal } from "@inchstones/core";
import { useRef, useState } from "react";
import { getErrorMessage } from "../../api/requestError";
import type { Submission } from "../../components/form/SubmitButton";
import type { StoredSession } from "../../features/sessionDraft/credit";
import type { SessionDraft } from "../../features/sessionDraft/draftSchema";
import { joinDraftText } from "../../features/sessionDraft/group";
import { useMentionConfirmation } from "../../features/sessionDraft/useMentionConfirmation";
import { hasEntryError, validateDraft, type DraftError } from "../../features/sessionDraft/validateDraft";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServerClock } from "../../hooks/useServerClock";
import type { SessionContent } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { useConflictResolution } from "./useConflictResolution";
import type { SessionDraftState } from "./useSessionDraft";

export interface SubmissionOptions {
  goals: Goal[];
  baseDraft: SessionDraft;
  /** Undefined until the server has the session. */
  storedSession?: StoredSession;
  /** Resolves to false if the author decides not to save `content`. */
  confirmSave?(content: SessionContent): Promise<boolean>;
  saveSession(content: SessionContent): Promise<void>;
  onSaved(sessionId: string): void;
}

export interface SessionSubmission extends Submission {
  /** `field` is a key of the draft, or the id of one of its entries. */
  getError(field: string): string | undefined;
}

export interface SaveAttempt {
  isSaving: boolean;
  errorMessage?: string;
}

export function buildSubmission(
  attempt: SaveAttempt | undefined,
  errors: DraftError[],
  hasWriteFailed: boolean,
): Omit<SessionSubmission, "submit"> {
  return {
    isSubmitting: attempt?.isSaving ?? false,
    hasFieldErrors: errors.length > 0,
    errorMessage: attempt?.errorMessage ?? (hasWriteFailed ? t("logSession.draft.writeFailed") : undefined),
    getError: (field) => errors.find((error) => error.field === field)?.message,
  };
}

/**
 * Validates and saves the draft. Errors are shown from the first attempt on, and follow each change.
 * `showGoals` is called if one of them is in an entry.
 */
export function useSessionSubmission(
  draftState: SessionDraftState,
  { goals, baseDraft, storedSession, confirmSave, saveSession, onSaved }: SubmissionOptions,
  showGoals: () => void,
): SessionSubmission {
  const { draft, getLatestDraft, hasWriteFailed, savePhotos, closeDraft } = draftState;
  const child = useCurrentChild();
  const getServerTime = useServerClock();
  const resolveConflicts = useConflictResolution(draftState, goals);
  const confirmMention = useMentionConfirmation();
  const disableGuard = useDiscardGuard(hasWriteFailed);
  const [attempt, setAttempt] = useState<SaveAttempt>();
  // A second tap can arrive before the render that disables the button.
  const isSaveStarted = useRef(false);

  function validateForm(form: SessionDraft): ReturnType<typeof validateDraft> {
    return validateDraft(form, {
      child,
      goals,
      storedSession,
      serverTime: getServerTime(),
    });
  }

  /** Returns the draft's content, or shows its errors and returns null. */
  function validateLatestDraft(): SessionContent | null {
    const { content, errors } = validateForm(getLatestDraft());
    if (hasEntryError(getLatestDraft(), errors)) showGoals();
    if (!content) setAttempt({ isSaving: false });
    return content;
  }

  /** Resolves to true once the session is saved. */
  async function attemptSave(): Promise<boolean> {
    if (!validateLatestDraft() || !(await resolveConflicts())) return false;
    // Resolving a conflict changes the draft.
    const content = validateLatestDraft();
    if (!content || (confirmSave && !(await confirmSave(content)))) return false;
    const texts = { text: joinDraftText(getLatestDraft()), savedText: joinDraftText(baseDraft) };
    if (content.groupId && !(await confirmMention({ child, ...texts }))) return false;

    setAttempt({ isSaving: true });
    try {
      await saveSession(content);
      await savePhotos(content.id);
      await closeDraft();
      disableGuard();
      onSaved(content.id);
      return true;
    } catch (error) {
      setAttempt({ isSaving: false, errorMessage: getErrorMessage(error) });
      return false;
    }
  }

  async function submitForm(): Promise<void> {
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    if (!(await attemptSave())) isSaveStarted.current = false;
  }

  const errors = attempt && !attempt.isSaving ? validateForm(draft).errors : [];
  return { submit: submitForm, ...buildSubmission(attempt, errors, hasWriteFailed) };
}
