import { noop } from "es-toolkit";
import { useRef, useState } from "react";
import { getErrorMessage } from "../api/requestError";
import type { Draft, DraftKind } from "../offline/drafts";
import { useDiscardGuard } from "./useDiscardGuard";
import { useDraftStore } from "./useDrafts";

interface DraftWriter {
  /** Null removes the draft. A failure is reported in `errorMessage`, and leaving the form then needs confirmation. */
  writeDraft(content: Pick<Draft, "text" | "form"> | null): Promise<void>;
  /** For a form that has been saved: removes the draft, and ignores later writes. */
  closeDraft(): Promise<void>;
  isClosed(): boolean;
  disableGuard(): void;
  errorMessage: string | undefined;
}

/**
 * Keeps one form's draft on the device. `recordId` is the draft's `sessionId`.
 * With `discardsOnLeave`, leaving the form needs confirmation and removes the draft.
 */
export function useDraftWriter(
  kind: DraftKind,
  childId: string,
  recordId: string | undefined,
  { discardsOnLeave = false } = {},
): DraftWriter {
  const { saveDraft, removeDraft } = useDraftStore(kind);
  const [errorMessage, setErrorMessage] = useState<string>();
  const disableGuard = useDiscardGuard(
    discardsOnLeave || errorMessage !== undefined,
    discardsOnLeave ? closeDraft : undefined,
  );
  const isClosed = useRef(false);

  async function closeDraft(): Promise<void> {
    isClosed.current = true;
    // A draft that remains can be discarded in Unsent work.
    await removeDraft(childId, recordId).catch(noop);
    disableGuard();
  }

  return {
    errorMessage,
    closeDraft,
    disableGuard,
    isClosed: () => isClosed.current,

    async writeDraft(content) {
      if (isClosed.current) return;
      try {
        if (content) await saveDraft({ ...content, childId, sessionId: recordId });
        else await removeDraft(childId, recordId);
        setErrorMessage(undefined);
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
    },
  };
}
