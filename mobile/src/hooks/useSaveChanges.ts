import { sendChangedFields, type Edit, type FieldConflict } from "../api/editConflicts";
import { useConflictChoice, type RequestChoice } from "../components/ConflictProvider";

export interface FieldDescription<Value> {
  label: string;
  /** Defaults to `String`. */
  formatValue?(value: NonNullable<Value>): string;
  /** Offers to keep both texts, one after the other. */
  isMultiline?: true;
}

export type FieldDescriptions<Values> = { [Field in keyof Values]-?: FieldDescription<Values[Field]> };

/** Asks which value of one field should stay. Resolves to undefined if the user does not choose. */
export async function resolveFieldConflict<Values>(
  { field, ownValue, currentValue }: FieldConflict<keyof Values>,
  descriptions: FieldDescriptions<Values>,
  requestChoice: RequestChoice,
): Promise<unknown> {
  const { label, formatValue = String, isMultiline } = descriptions[field] as FieldDescription<unknown>;
  const formatText = (value: unknown): string =>
    value === null || value === undefined ? "" : formatValue(value);
  const choice = await requestChoice({
    label,
    ownText: formatText(ownValue),
    currentText: formatText(currentValue),
    canKeepBoth: Boolean(isMultiline && ownValue && currentValue),
  });
  return choice && { own: ownValue, current: currentValue, both: `${currentValue}\n\n${ownValue}` }[choice];
}

/** Returns a function that PATCHes the changed fields, and lets the user choose where another edit came first. */
export function useSaveChanges<Values extends object>(
  descriptions: FieldDescriptions<Values>,
): <Result>(edit: Edit<Values, Result>) => Promise<Result> {
  const requestChoice = useConflictChoice();
  return (edit) =>
    sendChangedFields(edit, (conflict) => resolveFieldConflict(conflict, descriptions, requestChoice));
}
