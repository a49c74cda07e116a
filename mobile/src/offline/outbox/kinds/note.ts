import { NOTE_FIELD_NAMES, noteSchema, type Note, type NoteFields } from "@inchstones/core";
import { isEqual, uniqWith } from "es-toolkit";
import { z } from "zod";
import type { ServerClient } from "../../../api/client";
import { sendChangedFields } from "../../../api/editConflicts";
import { applyNote } from "../../cache/noteCache";
import { createRevisionSchema, type OutboxKind } from "../outboxRecord";

export interface NoteRevision {
  id: string;
  childId: string;
  /** Null deletes the note. */
  fields: NoteFields | null;
  /** True if the server may not have the note yet. */
  isNew: boolean;
  /** The versions that `fields` knowingly replaces, oldest first. The server may hold any of them. */
  replacedVersions: NoteFields[];
}

const noteChangeSchema = z.object({
  kind: z.literal("note"),
  revision: createRevisionSchema<NoteRevision>(z.object({ id: z.string(), childId: z.string() })),
  labels: z.object({ childName: z.string(), timeZone: z.string() }),
});

/** Differs from `fields` in each field that this phone has changed, even one that it has changed back. */
export function buildOriginalFields(fields: NoteFields, replacedVersions: NoteFields[]): NoteFields {
  const entries = NOTE_FIELD_NAMES.map((name) => {
    const differing = replacedVersions.find((version) => !isEqual(version[name], fields[name]));
    return [name, (differing ?? fields)[name]];
  });
  return Object.fromEntries(entries) as NoteFields;
}

/** Resolves to null after a deletion. */
async function sendRevision(
  client: ServerClient,
  { id, childId, fields, isNew, replacedVersions }: NoteRevision,
): Promise<Note | null> {
  if (!fields) {
    await client.callEndpoint("deleteNote", { params: { id }, query: { childId } });
    return null;
  }
  if (isNew) {
    const { note } = await client.callEndpoint("createNote", {
      params: { id: childId },
      body: { id, ...fields },
    });
    if (replacedVersions.length === 0) return noteSchema.parse(note);
  }
  const { note } = await sendChangedFields(
    {
      original: buildOriginalFields(fields, replacedVersions),
      values: fields,
      sendChanges: (body) => client.callEndpoint("updateNote", { params: { id }, body }),
    },
    // Any other value came from another device, so the record is refused and its author chooses.
    async ({ field, ownValue, currentValue }) =>
      replacedVersions.some((version) => isEqual(version[field], currentValue)) ? ownValue : undefined,
  );
  return noteSchema.parse(note);
}

export const noteKind: OutboxKind<z.infer<typeof noteChangeSchema>, Note | null> = {
  schema: noteChangeSchema,
  getId: ({ id }) => id,
  isDatedByClock: ({ revision }) => revision.isNew,
  sendRevisions: async (client, [revision]) => [await sendRevision(client, revision)],

  async updateCache(queryClient, outcomes) {
    for (const { revision, result } of outcomes)
      await applyNote(queryClient, revision, result?.deletedAt ? null : result);
  },

  mergeChanges({ revision: queued }, change) {
    if (!change.revision.fields || !queued.fields) return change;
    const versions = [...queued.replacedVersions, queued.fields, ...change.revision.replacedVersions];
    return {
      ...change,
      revision: { ...change.revision, isNew: queued.isNew, replacedVersions: uniqWith(versions, isEqual) },
    };
  },

  buildWithdrawal(change) {
    if (!change.revision.isNew) return undefined;
    return { ...change, revision: { ...change.revision, fields: null, isNew: false, replacedVersions: [] } };
  },
};
