import type { Note, NoteFields, NoteKind } from "@inchstones/core";
import { useRef, useState } from "react";
import { getErrorMessage } from "../../api/requestError";
import type { Submission } from "../../components/form/SubmitButton";
import { useDevice } from "../../device/DeviceContext";
import { useDraftPhotos, type NewPhotos } from "../../features/files/useNewPhotos";
import { formatNoteText } from "../../features/notes/noteText";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { buildDraftId, useDraftStore } from "../../hooks/useDrafts";
import { getNoteFields, useNoteQueue } from "../../hooks/useNotes";
import { useServerClock } from "../../hooks/useServerClock";
import {
  applyDraftChanges,
  createEditDraft,
  createNewDraft,
  hasUnsavedWork,
  noteDraftSchema,
  validateDraft,
  type DraftContext,
  type DraftValidation,
  type NoteDraft,
} from "./noteDraft";

export interface NoteFormOptions {
  /** The note to edit. Without it, the form adds one of `initialKind`. */
  note?: Note;
  initialKind?: NoteKind;
  onSaved(fields: NoteFields): void;
}

interface NoteFormState {
  fields: NoteFields;
  errors: DraftValidation["errors"];
  isRestored: boolean;
  newPhotos: NewPhotos;
  changeFields(changes: Partial<NoteFields>): void;
  discardDraft(): void;
  submission: Submission;
}

/** Every change goes into a draft, and saving queues the note. */
export function useNoteForm({ note, initialKind = "general", onSaved }: NoteFormOptions): NoteFormState {
  const child = useCurrentChild();
  const getServerTime = useServerClock();
  const { generateUuid } = useDevice().crypto;
  const { saveNote } = useNoteQueue();
  const { readDraft, hasPhotos, saveDraft, removeDraft } = useDraftStore("note");
  const getContext = (): DraftContext => ({ child, now: getServerTime() });
  const createDraft = (): NoteDraft =>
    note
      ? createEditDraft(note.id, getNoteFields(note))
      : createNewDraft(generateUuid(), initialKind, getContext());

  const [restored, setRestored] = useState(
    () => noteDraftSchema.safeParse(readDraft(child.id, note?.id)?.form).data,
  );
  const [draft, setDraft] = useState(() => restored ?? createDraft());
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [draftErrorMessage, setDraftErrorMessage] = useState<string>();
  const newPhotos = useDraftPhotos({
    draftId: buildDraftId(child.id, note?.id, "note"),
    holder: { type: "note", id: draft.id, childId: child.id },
    savedFileIds: note?.fileIds,
    onChange: () => changeFields({}),
  });
  const disableGuard = useDiscardGuard(draftErrorMessage !== undefined);
  const isSaved = useRef(false);
  const errors = hasTriedToSave ? validateDraft(draft, getContext()).errors : {};

  async function replaceDraft(next: NoteDraft, keepsPhotos: boolean): Promise<void> {
    if (isSaved.current) return;
    setDraft(next);
    try {
      if (hasUnsavedWork(next) || keepsPhotos)
        await saveDraft({
          childId: child.id,
          sessionId: note?.id,
          text: formatNoteText(next.fields),
          form: next,
        });
      else await removeDraft(child.id, note?.id);
      setDraftErrorMessage(undefined);
    } catch (error) {
      setDraftErrorMessage(getErrorMessage(error));
    }
  }

  function changeFields(changes: Partial<NoteFields>): void {
    void replaceDraft(applyDraftChanges(draft, changes, getContext()), hasPhotos(child.id, note?.id));
  }

  const saving = useAsyncAction(async () => {
    setHasTriedToSave(true);
    const { fields } = validateDraft(draft, getContext());
    if (!fields) return;
    if (hasUnsavedWork(draft)) await saveNote(draft.id, fields, draft.original);
    await newPhotos.savePhotos();
    // A second tap has queued the same note again, which changes nothing.
    if (isSaved.current) return;
    isSaved.current = true;
    // The note is saved. A draft that remains can be discarded in Unsent work.
    await removeDraft(child.id, note?.id).catch(() => {});
    disableGuard();
    onSaved(fields);
  });

  return {
    fields: draft.fields,
    errors,
    newPhotos,
    isRestored: restored !== undefined,
    changeFields,
    discardDraft() {
      setRestored(undefined);
      setHasTriedToSave(false);
      void replaceDraft(createDraft(), false);
    },
    submission: {
      ...saving,
      hasFieldErrors: Object.keys(errors).length > 0,
      errorMessage: saving.errorMessage ?? draftErrorMessage,
    },
  };
}
