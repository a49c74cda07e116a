import { isDeepStrictEqual } from "node:util";
import { listTranslations } from "@inchstones/core";
import { UNREADABLE_TEXT } from "../models/placeholderContent";
import { ServiceError } from "./serviceError";

const CONFLICT_KEY = "errors.editConflict" as const;

/** A form holds a damaged record's placeholder in the user's language. */
function isExpectedValue(currentValue: unknown, expectedValue: unknown): boolean {
  return currentValue === UNREADABLE_TEXT
    ? listTranslations("labels.unreadable").some((placeholder) => placeholder === expectedValue)
    : isDeepStrictEqual(currentValue, expectedValue);
}

/**
 * Returns the changed fields without `expected`. Throws 409 if one of them has a `stored` value that is neither
 * the expected nor the new one; the latter makes a retry succeed. Read `stored` under its row lock.
 */
export function extractCheckedChanges<Changes extends { expected?: object }>(
  stored: Record<Exclude<keyof Changes, "expected">, unknown>,
  { expected = {}, ...changes }: Changes,
): Omit<Changes, "expected"> {
  const conflicts = Object.entries(expected).flatMap(([name, expectedValue]) => {
    const field = name as Exclude<keyof Changes, "expected">;
    const currentValue = stored[field];
    const isConflict =
      changes[field] !== undefined &&
      !isExpectedValue(currentValue, expectedValue) &&
      !isDeepStrictEqual(currentValue, changes[field]);
    return isConflict ? { field: name, key: CONFLICT_KEY, currentValue } : [];
  });
  if (conflicts.length > 0) throw new ServiceError("edit-conflict", CONFLICT_KEY, {}, conflicts);
  return changes;
}
