// A POST that is repeated with the same id updates the record, because its form may have been corrected in
// between. It leaves alone the fields that a PATCH has set since.

interface EditableRecord {
  editedFields: string[];
}

/** The value of `editedFields` after a PATCH with `changes`. */
export function mergeEditedFields({ editedFields }: EditableRecord, changes: object): string[] {
  return [...new Set([...editedFields, ...Object.keys(changes)])];
}

/** The part of a repeated POST's `fields` that may be saved. */
export function omitEditedFields<Fields extends object>(
  { editedFields }: EditableRecord,
  fields: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => !editedFields.includes(name)),
  ) as Partial<Fields>;
}
