import { canDeleteNote, canEditNote, type NoteKind } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useNote } from "../../hooks/useNote";
import { useNoteQueue, type LocalNote } from "../../hooks/useNotes";
import { t } from "../../i18n";
import { MissingNote } from "./MissingNote";
import { NoteContent } from "./NoteContent";

interface SheetHandlers {
  onEdit(): void;
  onClose(): void;
}

function NoteActions({ note, onEdit, onClose }: SheetHandlers & { note: LocalNote }): ReactNode {
  const { membership } = useCurrentChild();
  const { deleteNote } = useNoteQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(() => deleteNote(note).then(onClose));
  useAnnouncement(isConfirming ? t("notes.delete.message") : undefined);

  if (isConfirming) {
    return (
      <>
        <AppText variant="label">{t("notes.delete.message")}</AppText>
        <SubmitButton label={t("notes.delete.confirm")} tone="danger" submission={deletion} />
        <ActionButton
          label={t("notes.delete.keep")}
          variant="tinted"
          tone="neutral"
          onPress={() => setIsConfirming(false)}
        />
      </>
    );
  }
  return (
    <>
      {canEditNote(membership, note) && !note.unreadable && (
        <ActionButton label={t("common.edit")} icon="create-outline" variant="tinted" onPress={onEdit} />
      )}
      {canDeleteNote(membership, note) && (
        <ActionButton
          label={t("common.delete")}
          icon="trash-outline"
          variant="tinted"
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  );
}

export function NoteSheet({
  noteId,
  listKind,
  ...handlers
}: SheetHandlers & { noteId: string; listKind?: NoteKind }): ReactNode {
  const query = useNote(noteId, listKind);
  const note = query.data;
  return (
    <ModalSheet title={t(`notes.kind.${note?.kind ?? "general"}`)} onClose={handlers.onClose}>
      {note ? (
        <>
          <NoteContent note={note} />
          <NoteActions note={note} {...handlers} />
        </>
      ) : (
        <MissingNote query={query} />
      )}
    </ModalSheet>
  );
}
