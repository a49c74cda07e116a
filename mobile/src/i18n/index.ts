import { createI18n, type Language, type Translate } from "@inchstones/core";
import { Settings } from "luxon";

export const i18n = createI18n();

/**
 * Translates into the app's language. A change of language remounts every screen, so only a component that is
 * mounted above the screens needs `useTranslation`.
 */
export const t = i18n.t as Translate;

export function getLanguage(): Language {
  return i18n.resolvedLanguage as Language;
}

/** Sets the BCP 47 tag that messages, dates and numbers follow. */
export function setLocale(locale: string): void {
  Settings.defaultLocale = locale;
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}
