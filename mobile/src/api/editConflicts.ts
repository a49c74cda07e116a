import type { Changes } from "@inchstones/core";
import { RequestError } from "./requestError";

export interface FieldConflict<Field> {
  field: Field;
  ownValue: unknown;
  currentValue: unknown;
}

export interface Edit<Values, Result> {
  /** The record as it was when the form opened. */
  original: NoInfer<Values>;
  values: Values;
  /** For a field, those that give it its meaning. They are sent with it, so that a newer change of them conflicts. */
  dependencies?: NoInfer<Partial<Record<keyof Values, readonly (keyof Values)[]>>>;
  sendChanges(changes: Changes<Values>): Promise<Result>;
}

function pickFields<Values>(values: Values, fields: (keyof Values)[]): Partial<Values> {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;
}

/**
 * Sends the fields of `edit.values` that differ from `edit.original`. For each one that has changed on the server
 * too, it saves the value from `resolveConflict`. If that is undefined, it rejects with the server's error.
 */
export async function sendChangedFields<Values extends object, Result>(
  edit: Edit<Values, Result>,
  resolveConflict: (conflict: FieldConflict<keyof Values>) => Promise<unknown>,
): Promise<Result> {
  let { original, values } = edit;
  const changedFields = (Object.keys(values) as (keyof Values)[]).filter(
    (field) => JSON.stringify(values[field]) !== JSON.stringify(original[field]),
  );
  const sentFields = changedFields.flatMap((field) => [field, ...(edit.dependencies?.[field] ?? [])]);

  try {
    return await edit.sendChanges({
      ...pickFields(values, sentFields),
      expected: pickFields(original, sentFields),
    });
  } catch (error) {
    if (!(error instanceof RequestError) || error.code !== "edit-conflict") throw error;
    for (const { field: name, currentValue } of error.details) {
      const field = name as keyof Values;
      const chosenValue = await resolveConflict({ field, ownValue: values[field], currentValue });
      if (chosenValue === undefined) throw error;
      original = { ...original, [field]: currentValue };
      values = { ...values, [field]: chosenValue };
    }
    return sendChangedFields({ ...edit, original, values }, resolveConflict);
  }
}
