import type { Note, NoteFields, NoteKind } from "@inchstones/core";
import { useRef, useState } from "react";
import type { Submission } from "../../components/form/SubmitButton";
import { useDevice } from "../../device/DeviceContext";
import { useDraftPhotos, type NewPhotos } from "../../features/files/useNewPhotos";
import { formatNoteText } from "../../features/notes/noteText";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import type { FormDraft } from "../../hooks/useDraftedForm";
import { buildDraftId, useDraftStore } from "../../hooks/useDrafts";
import { useDraftWriter } from "../../hooks/useDraftWriter";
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
  draft: Pick<FormDraft, "isRestored" | "closeDraft">;
  newPhotos: NewPhotos;
  changeFields(changes: Partial<NoteFields>): void;
  submission: Submission;
}

/** Every change goes into a draft, and saving queues the note. */
export function useNoteForm({ note, initialKind = "general", onSaved }: NoteFormOptions): NoteFormState {
  const child = useCurrentChild();
  const getServerTime = useServerClock();
  const { generateUuid } = useDevice().crypto;
  const { saveNote } = useNoteQueue();
  const { readDraft, hasPhotos } = useDraftStore("note");
  const writer = useDraftWriter("note", child.id, note?.id);
  const getContext = (): DraftContext => ({ child, now: getServerTime() });
  const createDraft = (): NoteDraft =>
    note
      ? createEditDraft(note.id, getNoteFields(note))
      : createNewDraft(generateUuid(), initialKind, getContext());

  const [restored] = useState(() => noteDraftSchema.safeParse(readDraft(child.id, note?.id)?.form).data);
  const [draft, setDraft] = useState(() => restored ?? createDraft());
  // Typing can go on while a photo is being added.
  const latestDraft = useRef(draft);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const newPhotos = useDraftPhotos({
    draftId: buildDraftId(child.id, note?.id, "note"),
    holder: { type: "note", id: draft.id, childId: child.id },
    savedFileIds: note?.fileIds,
    onChange: () => changeFields({}),
  });
  const errors = hasTriedToSave ? validateDraft(draft, getContext()).errors : {};

  function changeFields(changes: Partial<NoteFields>): void {
    if (writer.isClosed()) return;
    const form = applyDraftChanges(latestDraft.current, changes, getContext());
    latestDraft.current = form;
    setDraft(form);
    void writer.writeDraft(
      hasUnsavedWork(form) || hasPhotos(child.id, note?.id)
        ? { text: formatNoteText(form.fields), form }
        : null,
    );
  }

  const saving = useAsyncAction(async () => {
    setHasTriedToSave(true);
    const { fields } = validateDraft(draft, getContext());
    if (!fields) return;
    if (hasUnsavedWork(draft)) await saveNote(draft.id, fields, draft.original);
    await newPhotos.savePhotos();
    // A second tap has queued the same note again, which changes nothing.
    if (writer.isClosed()) return;
    await writer.closeDraft();
    onSaved(fields);
  });

  return {
    fields: draft.fields,
    errors,
    newPhotos,
    draft: { isRestored: restored !== undefined, closeDraft: writer.closeDraft },
    changeFields,
    submission: {
      ...saving,
      hasFieldErrors: Object.keys(errors).length > 0,
      errorMessage: saving.errorMessage ?? writer.errorMessage,
    },
  };
}
