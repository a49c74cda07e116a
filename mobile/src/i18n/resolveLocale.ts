import { chooseLanguage, type Language } from "@inchstones/core";

/** Captures the language and the region of a BCP 47 tag. */
const TAG_PATTERN = /^([a-z]+)(?:-[A-Z][a-z]{3})?(?:-([A-Z]{2}|\d{3}))?/;

/** The app's language with the phone's region. `phoneLocales` are BCP 47 tags in order of preference. */
export function resolveLocale(choice: Language | "system", phoneLocales: string[]): string {
  const language = choice === "system" ? chooseLanguage(phoneLocales) : choice;
  const [phoneLocale = ""] = phoneLocales;
  const [, phoneLanguage, region] = TAG_PATTERN.exec(phoneLocale) ?? [];
  if (phoneLanguage === language) return phoneLocale;
  return region ? `${language}-${region}` : language;
}
