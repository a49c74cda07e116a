import {
  findChosenStartError,
  getDefaultAudience,
  noteFieldsSchema,
  noteSchema,
  translateIssue,
  type Child,
  type NoteFields,
  type NoteKind,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import { z } from "zod";
import { formatNoteText } from "../../features/notes/noteText";
import { t } from "../../i18n";

const draftFieldsSchema = noteSchema.pick({
  kind: true,
  body: true,
  occurredAt: true,
  audience: true,
  areaKey: true,
  incident: true,
});

/** A stored format: a new field must be optional, so that the drafts of earlier releases still open. */
export const noteDraftSchema = z.object({
  /** Stored, so that a draft that outlives its save cannot add the note twice. */
  id: z.string(),
  fields: draftFieldsSchema,
  /** The saved version that is being edited. */
  original: draftFieldsSchema.optional(),
  isAudienceChosen: z.boolean(),
  isTimeFixed: z.boolean(),
});
export type NoteDraft = z.infer<typeof noteDraftSchema>;

export interface DraftContext {
  child: Pick<Child, "membership" | "dob" | "timeZone">;
  now: Date;
}

export function createNewDraft(id: string, kind: NoteKind, { child, now }: DraftContext): NoteDraft {
  const audience = getDefaultAudience(kind, child.membership);
  const fields = { kind, body: "", occurredAt: now.toISOString(), ...audience, incident: null };
  return { id, fields, isAudienceChosen: false, isTimeFixed: false };
}

export function createEditDraft(id: string, original: NoteFields): NoteDraft {
  return { id, fields: original, original, isAudienceChosen: true, isTimeFixed: true };
}

export function hasUnsavedWork({ fields, original }: NoteDraft): boolean {
  return original ? !isEqual(fields, original) : formatNoteText(fields) !== "";
}

/** The audience follows the kind until one is chosen. The time follows the clock until it is set or writing begins. */
export function applyDraftChanges(
  draft: NoteDraft,
  changes: Partial<NoteFields>,
  { child, now }: DraftContext,
): NoteDraft {
  const fields = {
    ...draft.fields,
    ...(!draft.isTimeFixed && { occurredAt: now.toISOString() }),
    ...(changes.kind && !draft.isAudienceChosen && getDefaultAudience(changes.kind, child.membership)),
    ...changes,
  };
  return {
    ...draft,
    fields,
    isAudienceChosen: draft.isAudienceChosen || changes.audience !== undefined,
    isTimeFixed: draft.isTimeFixed || changes.occurredAt !== undefined || formatNoteText(fields) !== "",
  };
}

export interface DraftValidation {
  /** Undefined while the draft is invalid. */
  fields?: NoteFields;
  errors: { body?: string; occurredAt?: string };
}

export function validateDraft(
  { fields, original }: NoteDraft,
  { child, now }: DraftContext,
): DraftValidation {
  const result = noteFieldsSchema.safeParse(fields);
  const errors: DraftValidation["errors"] = Object.fromEntries(
    result.error?.issues.map((issue) => [issue.path[0], translateIssue(issue, t)]) ?? [],
  );
  if (
    fields.occurredAt !== original?.occurredAt &&
    findChosenStartError(new Date(fields.occurredAt), now, child)
  )
    return { errors: { ...errors, occurredAt: t("notes.validation.occurredAt") } };
  return { fields: result.data, errors };
}
