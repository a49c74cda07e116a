import { pick } from "es-toolkit";
import { useRef } from "react";

type CreateRecord = <Stored extends object, Name extends keyof Stored>(creation: {
  values: Partial<Record<Name, unknown>>;
  sendCreation(): Promise<Stored>;
  sendChanges(body: Pick<Stored, Name>): Promise<unknown>;
}) => Promise<Stored>;

/**
 * Returns a function that creates a form's record. A retry also sends the stored fields as a PATCH, because an
 * earlier POST may still arrive, and it cannot change a field that a PATCH has set.
 */
export function useCreateRecord(): CreateRecord {
  const attemptCount = useRef(0);
  return async ({ values, sendCreation, sendChanges }) => {
    attemptCount.current += 1;
    const stored = await sendCreation();
    const fieldNames = Object.keys(values) as (keyof typeof values)[];
    if (attemptCount.current > 1) await sendChanges(pick(stored, fieldNames));
    return stored;
  };
}
