import { createI18n, type Language, type Translate } from "@inchstones/core";

export const i18n = createI18n();

/** Translates into the app's language. A change of language remounts every screen, so no hook is needed. */
export const t = i18n.t as Translate;

export function getLanguage(): Language {
  return i18n.language as Language;
}
