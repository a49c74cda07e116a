import { memoize } from "es-toolkit";
import { createInstance, type i18n, type ParseKeys } from "i18next";
import { en } from "./en";
import { es } from "./es";

export * from "./messages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `name` is the language's own name for itself. */
export const LANGUAGES = {
  en: { name: "English", translation: en },
  es: { name: "Español", translation: es },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
export const DEFAULT_LANGUAGE: Language = "en";
export const TRANSLATED_LANGUAGES = LANGUAGE_CODES.filter((language) => language !== DEFAULT_LANGUAGE);

export type MessageKey = ParseKeys;

/** The values of a message's placeholders. `count` also selects its plural form. */
export type MessageParams = Record<string, string | number>;

export type Translate = (key: MessageKey, params?: MessageParams) => string;

const getNumberFormat = memoize((locale?: string) => new Intl.NumberFormat(locale));

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: LANGUAGES,
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // Messages are plain text. Whatever writes HTML or CSV escapes the whole message.
    interpolation: { escapeValue: false },
  });
  // The built-in formatter creates an Intl.NumberFormat for each distinct set of parameters, and never frees one.
  instance.services.formatter!.add("number", (value: number, locale) =>
    getNumberFormat(locale).format(value),
  );
  return instance;
}

const sharedInstance = createI18n();

export function getTranslator(language: Language): Translate {
  return sharedInstance.getFixedT(language) as Translate;
}

/** The text of `key` in every language, by which it is recognised in input. */
export function listTranslations(key: MessageKey): string[] {
  return LANGUAGE_CODES.map((language) => getTranslator(language)(key));
}

/** The first supported language among the BCP 47 `tags`, which are in order of preference. */
export function chooseLanguage(tags: string[]): Language {
  const codes = tags.map((tag) => tag.split("-")[0]?.toLowerCase());
  return (codes.find((code) => LANGUAGE_CODES.includes(code as Language)) as Language) ?? DEFAULT_LANGUAGE;
}
