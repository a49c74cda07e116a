import { isEqual, pick, pickBy } from "es-toolkit";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import { z } from "zod";
import { useDevice } from "../device/DeviceContext";
import type { DraftKind } from "../offline/drafts";
import { buildDraftId, useDraftStore } from "./useDrafts";
import { useDraftWriter } from "./useDraftWriter";
import { useSchemaForm, type SchemaForm } from "./useSchemaForm";

/** A stored format. It holds only the changed fields, so the others are restored from the latest saved record. */
const storedFormSchema = z.object({
  changes: z.record(z.string(), z.unknown()),
  /** The saved values that `changes` replace. */
  replacedValues: z.record(z.string(), z.unknown()),
  newRecordId: z.string().optional(),
});

interface DraftedFormOptions<Saved, Input extends FieldValues, Output> {
  kind: DraftKind;
  childId: string;
  recordId?: string;
  schema: z.ZodType<Output, Input>;
  /** The record to edit. Its fields are named like the form's. */
  saved: Saved;
  buildValues(original: Saved): NoInfer<DefaultValues<Input>>;
  /** The fields that Unsent work shows. */
  textFields: NoInfer<keyof Input & string>[];
  /** Fields that only make sense together. If one is changed, the draft holds them all. */
  linkedFields?: NoInfer<keyof Input & string>[];
  onSubmit(values: Output): Promise<unknown>;
}

export interface FormDraft {
  id: string;
  isRestored: boolean;
  /** The `newRecordId` that was stored with the restored draft. */
  restoredRecordId?: string;
  hasChanges: boolean;
  /** Call it after a change to the draft's photos. */
  storeDraft(): void;
  /** Removes the draft, and lets the form be left without a question. */
  closeDraft(): Promise<void>;
}

interface DraftedForm<Saved, Input extends FieldValues, Output> extends SchemaForm<Input, Output> {
  /** `saved` as it was when each field was edited, not as a later refetch has it. */
  original: Saved;
  draft: FormDraft;
  /** For a form that creates a record. Every attempt sends it, so a retry after a lost response creates no duplicate. */
  newRecordId: string;
}

function listTexts(value: unknown): string[] {
  if (typeof value === "string") return value.trim() ? [value] : [];
  return Object.values(value ?? {}).flatMap(listTexts);
}

/** A `useSchemaForm` whose changes outlast a restart. Going back asks before it discards them. */
export function useDraftedForm<
  Saved extends object | undefined,
  Input extends FieldValues,
  Output extends FieldValues,
>(options: DraftedFormOptions<Saved, Input, Output>): DraftedForm<Saved, Input, Output> {
  const {
    kind,
    childId,
    recordId,
    schema,
    saved,
    buildValues,
    textFields,
    linkedFields = [],
    onSubmit,
  } = options;
  const { readDraft, hasPhotos } = useDraftStore(kind);
  const [restored] = useState(() => storedFormSchema.safeParse(readDraft(childId, recordId)?.form).data);
  const [original] = useState<Saved>(() => saved && { ...saved, ...restored?.replacedValues });
  const [initialValues] = useState(() => buildValues(original));
  const hasSubmitted = useRef(false);
  const { form, submission } = useSchemaForm(schema, { ...initialValues, ...restored?.changes }, (values) => {
    hasSubmitted.current = true;
    return onSubmit(values);
  });
  const [generatedId] = useState(useDevice().crypto.generateUuid);
  const [newRecordId, setNewRecordId] = useState(restored?.newRecordId ?? generatedId);
  const [hasChangedFields, setHasChangedFields] = useState(restored !== undefined);
  const hasChanges = hasChangedFields || hasPhotos(childId, recordId);
  const writer = useDraftWriter(kind, childId, recordId, { discardsOnLeave: hasChanges });

  function storeDraft(): void {
    const values: FieldValues = form.getValues();
    const editedValues = pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
    const hasLinkedEdit = linkedFields.some((name) => name in editedValues);
    const changes = {
      ...editedValues,
      ...(hasLinkedEdit && pick<FieldValues, string>(values, linkedFields)),
    };
    const changedNames = Object.keys(changes);
    // A restored draft may be rewritten as another record, which must not replace the one that it may have created.
    const nextRecordId = hasSubmitted.current ? newRecordId : generatedId;
    setNewRecordId(nextRecordId);
    const content = {
      text: listTexts(pick(changes, textFields)).join("\n\n"),
      form: {
        changes,
        replacedValues: pick<FieldValues, string>(original ?? {}, changedNames),
        newRecordId: nextRecordId,
      },
    };
    setHasChangedFields(changedNames.length > 0);
    void writer.writeDraft(changedNames.length > 0 || hasPhotos(childId, recordId) ? content : null);
  }

  const onValuesChange = useEffectEvent(storeDraft);
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => onValuesChange() }), [form]);

  return {
    form,
    submission: { ...submission, errorMessage: submission.errorMessage ?? writer.errorMessage },
    original,
    newRecordId,
    draft: {
      id: buildDraftId(childId, recordId, kind),
      isRestored: restored !== undefined,
      restoredRecordId: restored?.newRecordId,
      hasChanges,
      storeDraft,
      closeDraft: writer.closeDraft,
    },
  };
}
