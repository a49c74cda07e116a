import { LANGUAGE_CODES } from "@inchstones/core";
import { z } from "zod";
import type { KeyValueStorage } from "../../device/types/storage";

/** Outside every account's storage, so that the sign-in screen keeps the language. */
const PREFERENCES_KEY = "preferences";

const preferencesSchema = z.object({
  language: z.enum(["system", ...LANGUAGE_CODES]).catch("system"),
  appearance: z.enum(["system", "light", "dark"]).catch("system"),
  /** How long before a visit this phone reminds. Absent while visit reminders are off. */
  visitLeadMinutes: z.int().positive().optional().catch(undefined),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** A preference that is missing or unreadable follows the system. */
export function readPreferences(storage: Pick<KeyValueStorage, "getItem">): Promise<Preferences> {
  return storage
    .getItem(PREFERENCES_KEY)
    .then((json) => preferencesSchema.parse(JSON.parse(json ?? "{}")))
    .catch(() => preferencesSchema.parse({}));
}

export function writePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
