import { isDeepStrictEqual } from "node:util";
import {
  canDeleteNote,
  canEditNote,
  findReceivedStartError,
  isAreaInScope,
  NOTE_FIELD_NAMES,
  noteFieldsSchema,
  type FileHolder,
  type Membership,
  type NewNote,
  type Note,
  type NoteChanges,
  type NoteFields,
} from "@inchstones/core";
import { pick } from "es-toolkit";
import type { NoteRecord } from "../../models/tables/notes";
import { createForbiddenError, runWithCircleLock, type Caller, type LockedCircle } from "../authorization";
import { runWithLockedRecord } from "../childRecords";
import type { ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { addFiles, eraseHeldFiles, listFileIds, replaceFiles } from "../files/attachments";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, parseInput, ServiceError } from "../serviceError";
import { serializeNote } from "./noteReadService";

function getFields(record: NoteRecord): NoteFields {
  return { ...pick(record, NOTE_FIELD_NAMES), occurredAt: record.occurredAt.toISOString() };
}

/** What replaces a deleted note. Its kind and time go too, since they say something about the child. */
function buildErasedFields(
  now: Date,
): Pick<NoteRecord, "kind" | "body" | "incident" | "occurredAt" | "deletedAt"> {
  return { kind: "general", body: "", incident: null, occurredAt: now, deletedAt: now };
}

/** Throws unless the member may choose those who can see `areaKey` as a record's audience. */
export async function validateAudienceArea(
  { store }: ServiceContext,
  membership: Membership,
  areaKey: string,
): Promise<void> {
  if (!isAreaInScope(membership, areaKey))
    throw createFieldError("areaKey", "notes.errors.areaOutOfScope", "forbidden");
  const areas = await store.careAreas.listCareAreas();
  if (!areas.some(({ key }) => key === areaKey)) throw createFieldError("areaKey", "validation.chooseArea");
}

/** Skips what is as in `previous`, so that an author whose areas have narrowed can still correct the text. */
async function validateFields(
  context: ServiceContext,
  { child, membership }: LockedCircle,
  { areaKey, occurredAt }: NoteFields,
  previous?: NoteFields,
): Promise<void> {
  if (areaKey && areaKey !== previous?.areaKey) await validateAudienceArea(context, membership, areaKey);
  if (
    occurredAt !== previous?.occurredAt &&
    findReceivedStartError(new Date(occurredAt), context.clock.now(), child)
  )
    throw createFieldError("occurredAt", "notes.validation.occurredAt");
}

/** Every other audience includes the parents, and the circle includes every other. */
function hasNewReaders(previous: NoteFields, next: NoteFields): boolean {
  if (previous.audience === "circle" || next.audience === "parents") return false;
  return previous.audience !== next.audience || previous.areaKey !== next.areaKey;
}

async function insertNote({ store }: ServiceContext, record: NoteRecord): Promise<void> {
  const model = store.getModel("notes");
  requireBelowLimit("notesPerChild", await model.countRecords({ where: { childId: record.childId } }));
  if (!(await model.insertRecord(record))) throw createForbiddenError();
}

export async function createNote(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { id, fileIds, ...fields }: NewNote,
): Promise<Note> {
  const saved = await runWithCircleLock(
    context,
    caller,
    childId,
    "logSession",
    async (transaction, circle) => {
      const model = transaction.store.getModel("notes");
      const stored = await model.findRecord(id);
      if (stored && (stored.childId !== childId || stored.authorId !== caller.userId))
        throw createForbiddenError();
      const previous = stored && getFields(stored);
      if (stored?.editedAt || stored?.deletedAt) return stored;
      await validateFields(transaction, circle, fields, previous);

      const now = transaction.clock.now();
      const record: NoteRecord = {
        ...fields,
        id,
        childId,
        authorId: caller.userId,
        occurredAt: new Date(fields.occurredAt),
        createdAt: stored?.createdAt ?? now,
        sharedAt: previous && !hasNewReaders(previous, fields) ? stored.sharedAt : now,
        editedAt: null,
        deletedAt: null,
      };
      // A retry differs from `stored` if the author corrected the note after the first response was lost.
      if (!stored) await insertNote(transaction, record);
      else if (!isDeepStrictEqual(previous, fields)) await model.saveRecord(record);
      await addFiles(transaction, caller.userId, { type: "note", id, childId }, fileIds);
      return record;
    },
  );
  return serializeNote(context, saved);
}

export async function updateNote(
  context: ServiceContext,
  caller: Caller,
  noteId: string,
  changes: NoteChanges,
): Promise<Note> {
  const target = { tableName: "notes", id: noteId, permission: "logSession" } as const;
  const saved = await runWithLockedRecord(context, caller, target, async (transaction, stored, circle) => {
    if (!canEditNote(circle.membership, stored)) throw createForbiddenError();
    if (stored.deletedAt) throw new ServiceError("conflict", "notes.errors.deleted");
    const previous = getFields(stored);
    const holder: FileHolder = { type: "note", id: noteId, childId: stored.childId };
    const { fileIds, ...changedFields } = extractCheckedChanges(
      { ...previous, fileIds: await listFileIds(transaction, holder) },
      changes,
    );
    const fields = parseInput(noteFieldsSchema, { ...previous, ...changedFields });
    await replaceFiles(transaction, caller.userId, holder, fileIds);
    // A repeated POST may have saved these values already. Only `editedAt` stops a delayed POST from undoing them.
    const isFirstEdit = !stored.editedAt && Object.keys(changedFields).length > 0;
    if (!isFirstEdit && isDeepStrictEqual(fields, previous)) return stored;
    await validateFields(transaction, circle, fields, previous);

    const editedAt = transaction.clock.now();
    const sharedAt = hasNewReaders(previous, fields) ? editedAt : stored.sharedAt;
    const edited = { ...stored, ...fields, occurredAt: new Date(fields.occurredAt), editedAt, sharedAt };
    await transaction.store.getModel("notes").saveRecord(edited);
    return { ...edited, unreadable: undefined };
  });
  return serializeNote(context, saved);
}

/** Leaves a tombstone if no note has the id, so that a request that is still on its way creates nothing. */
function reserveNoteId(context: ServiceContext, caller: Caller, id: string, childId: string): Promise<void> {
  return runWithCircleLock(context, caller, childId, "logSession", async (transaction) => {
    if (await transaction.store.getModel("notes").findRecord(id)) return;
    const now = transaction.clock.now();
    await insertNote(transaction, {
      ...buildErasedFields(now),
      id,
      childId,
      authorId: caller.userId,
      audience: "parents",
      areaKey: null,
      createdAt: now,
      sharedAt: now,
      editedAt: null,
    });
  });
}

export async function deleteNote(
  context: ServiceContext,
  caller: Caller,
  noteId: string,
  childId?: string,
): Promise<void> {
  if (childId) await reserveNoteId(context, caller, noteId, childId);
  const target = { tableName: "notes", id: noteId, permission: "logSession" } as const;
  await runWithLockedRecord(context, caller, target, async (transaction, stored, { membership }) => {
    const { store, clock } = transaction;
    if (!canDeleteNote(membership, stored)) throw createForbiddenError();
    if (stored.deletedAt) return;
    await eraseHeldFiles(transaction, "note", noteId);
    await store
      .getModel("notes")
      .saveRecord({ ...stored, ...buildErasedFields(clock.now()), unreadable: undefined });
  });
}
