import { NOTE_FIELD_NAMES, type Note, type NoteFields, type NoteKind } from "@inchstones/core";
import { orderBy, pick } from "es-toolkit";
import { useMemo } from "react";
import { useCredentials } from "../auth/AccountProvider";
import type { Pager } from "../components/Page";
import type { QueryState } from "../components/QueryContent";
import type { OutboxRecord } from "../offline/outbox/kinds";
import type { NoteRevision } from "../offline/outbox/kinds/note";
import { isSendable } from "../offline/outbox/outboxRecord";
import { useCurrentChild } from "./useChildren";
import { useEndpointPages } from "./useEndpoint";
import { buildRecordKey, useOutbox, useOutboxRecords } from "./useOutbox";

export { buildOriginalFields } from "../offline/outbox/kinds/note";

export interface LocalNote extends Note {
  /** The change that the server does not have yet. */
  queued?: OutboxRecord<"note">;
  isRefused?: boolean;
}

export function getNoteFields(note: Note): NoteFields {
  return pick(note, NOTE_FIELD_NAMES);
}

/** `notes` with the current child's unsent changes laid over them, latest first. */
export function useLocalNotes(notes: Note[]): LocalNote[] {
  const { id: childId } = useCurrentChild();
  const { user } = useCredentials();
  const records = useOutboxRecords("note");

  return useMemo(() => {
    const notesById = new Map<string, LocalNote>(notes.map((note) => [note.id, note]));
    for (const queued of records.filter(({ revision }) => revision.childId === childId)) {
      const { id, fields } = queued.revision;
      if (fields) {
        const unsent = { id, childId, authorId: user.id, authorName: user.displayName };
        const dates = { createdAt: fields.occurredAt, editedAt: null, deletedAt: null };
        const note = notesById.get(id) ?? { ...unsent, ...dates };
        notesById.set(id, { ...note, ...fields, queued, isRefused: !isSendable(queued) });
      } else if (isSendable(queued)) {
        notesById.delete(id);
      }
    }
    return orderBy([...notesById.values()], ["occurredAt", "id"], ["desc", "desc"]);
  }, [notes, records, childId, user]);
}

/** The current child's notes of `kind`, or of every kind. */
export function useNotes(kind?: NoteKind): { notes: LocalNote[]; query: QueryState<unknown> & Pager } {
  const { id } = useCurrentChild();
  const query = useEndpointPages(id, "listNotes", { params: { id }, query: { kind } });
  const pages = query.data?.pages;
  const localNotes = useLocalNotes(useMemo(() => pages?.flatMap(({ notes }) => notes) ?? [], [pages]));
  const notes = useMemo(() => localNotes.filter((note) => !kind || note.kind === kind), [localNotes, kind]);
  return { notes, query };
}

interface NoteQueue {
  /** Resolves once the note is on the device. `original` is the version that the form opened with, if any. */
  saveNote(id: string, fields: NoteFields, original?: NoteFields): Promise<void>;
  deleteNote(note: LocalNote): Promise<unknown>;
}

export function useNoteQueue(): NoteQueue {
  const { id: childId, firstName: childName, timeZone } = useCurrentChild();
  const { enqueueRecord, discardRecord } = useOutbox();
  const enqueueRevision = (revision: Omit<NoteRevision, "childId">): Promise<void> =>
    enqueueRecord({ kind: "note", revision: { ...revision, childId }, labels: { childName, timeZone } });

  return {
    saveNote: (id, fields, original) =>
      enqueueRevision({ id, fields, isNew: !original, replacedVersions: original ? [original] : [] }),
    deleteNote: ({ id, queued }) =>
      queued?.revision.isNew
        ? discardRecord(buildRecordKey("note", id), queued)
        : enqueueRevision({ id, fields: null, isNew: false, replacedVersions: [] }),
  };
}
