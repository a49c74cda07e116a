import type { Changes } from "@inchstones/core";
import { difference, intersection, union } from "es-toolkit";
import { RequestError } from "./requestError";

export interface FieldConflict<Field> {
  field: Field;
  ownValue: unknown;
  currentValue: unknown;
}

/** Fields that are always sent together, because `definingFields` give the others their meaning. */
export interface FieldGroup<Field> {
  fields: readonly Field[];
  /** A subset of `fields`. If two versions differ in one of these, the whole group is taken from one version. */
  definingFields: readonly Field[];
  chooseVersion(): Promise<"own" | "current" | undefined>;
}

export interface Edit<Values, Result> {
  /** The record as it was when the form opened. */
  original: NoInfer<Values>;
  values: Values;
  group?: NoInfer<FieldGroup<keyof Values>>;
  sendChanges(changes: Changes<Values>): Promise<Result>;
}

type ConflictResolver<Values> = (conflict: FieldConflict<keyof Values>) => Promise<unknown>;

function pickFields<Values>(values: Values, fields: readonly (keyof Values)[]): Partial<Values> {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;
}

function listChangedFields<Values extends object>(original: Values, values: Values): (keyof Values)[] {
  return (Object.keys(values) as (keyof Values)[]).filter(
    (field) => JSON.stringify(values[field]) !== JSON.stringify(original[field]),
  );
}

function differsIn<Values extends object>(
  fields: readonly (keyof Values)[],
  first: Values,
  second: Values,
): boolean {
  return intersection(fields, listChangedFields(first, second)).length > 0;
}

/** Applies the changes of an edit to `current`, the newer version. Undefined if a question was not answered. */
async function mergeVersions<Values extends object>(
  { original, values, group }: Edit<Values, unknown>,
  current: Values,
  resolveConflict: ConflictResolver<Values>,
): Promise<Values | undefined> {
  const ownFields = listChangedFields(original, values);
  let merged = { ...current, ...pickFields(values, ownFields) };
  let conflictingFields = intersection(ownFields, listChangedFields(original, current));

  const hasGroupConflict =
    group && differsIn(group.fields, original, current) && differsIn(group.definingFields, values, current);
  if (hasGroupConflict) {
    const choice = await group.chooseVersion();
    if (!choice) return undefined;
    merged = { ...merged, ...pickFields(choice === "own" ? values : current, group.fields) };
    conflictingFields = difference(conflictingFields, group.fields);
  }

  for (const field of conflictingFields) {
    const chosenValue = await resolveConflict({
      field,
      ownValue: values[field],
      currentValue: current[field],
    });
    if (chosenValue === undefined) return undefined;
    merged = { ...merged, [field]: chosenValue };
  }
  return merged;
}

/**
 * Sends the fields of `edit.values` that differ from `edit.original`. For each one that has changed on the server
 * too, it saves the value from `resolveConflict`. If that is undefined, it rejects with the server's error.
 */
export async function sendChangedFields<Values extends object, Result>(
  edit: Edit<Values, Result>,
  resolveConflict: ConflictResolver<Values>,
): Promise<Result> {
  const { original, values, group } = edit;
  const groupFields = group && differsIn(group.fields, original, values) ? group.fields : [];
  const sentFields = union(listChangedFields(original, values), groupFields);

  try {
    return await edit.sendChanges({
      ...pickFields(values, sentFields),
      expected: pickFields(original, sentFields),
    });
  } catch (error) {
    if (!(error instanceof RequestError) || error.code !== "edit-conflict") throw error;
    const newerValues = Object.fromEntries(
      error.details.map(({ field, currentValue }) => [field, currentValue]),
    );
    const current = { ...original, ...newerValues };
    const merged = await mergeVersions(edit, current, resolveConflict);
    if (!merged) throw error;
    return sendChangedFields({ ...edit, original: current, values: merged }, resolveConflict);
  }
}
