import { createI18n, type Language, type Translate } from "@inchstones/core";
import { Settings } from "luxon";
import { resolveLocale } from "./resolveLocale";

export const i18n = createI18n();

/** Set only within `runInLanguage`. */
let documentLocale: { language: Language; translate: Translate } | undefined;

/**
 * Translates into the app's language. A change of language remounts every screen, so only a component that is
 * mounted above the screens needs `useTranslation`.
 */
export const t: Translate = (key, params) =>
  (documentLocale?.translate ?? (i18n.t as Translate))(key, params);

export function getLanguage(): Language {
  return documentLocale?.language ?? (i18n.resolvedLanguage as Language);
}

/** Runs the synchronous `work` with messages, dates and numbers in `language`, and renders no screen again. */
export function runInLanguage<Result>(language: Language, work: () => Result): Result {
  if (language === getLanguage()) return work();
  const previous = { documentLocale, defaultLocale: Settings.defaultLocale };
  const locale = resolveLocale(language, [i18n.language]);
  documentLocale = { language, translate: i18n.getFixedT(locale) as Translate };
  Settings.defaultLocale = locale;
  try {
    return work();
  } finally {
    documentLocale = previous.documentLocale;
    Settings.defaultLocale = previous.defaultLocale;
  }
}

/** Sets the BCP 47 tag that messages, dates and numbers follow. */
export function setLocale(locale: string): void {
  Settings.defaultLocale = locale;
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}
