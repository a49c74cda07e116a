import { isDeepStrictEqual } from "node:util";
import { ServiceError } from "./serviceError";

const CONFLICT_KEY = "errors.editConflict" as const;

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
      !isDeepStrictEqual(currentValue, expectedValue) &&
      !isDeepStrictEqual(currentValue, changes[field]);
    return isConflict ? { field: name, key: CONFLICT_KEY, currentValue } : [];
  });
  if (conflicts.length > 0) throw new ServiceError("edit-conflict", CONFLICT_KEY, {}, conflicts);
  return changes;
}
