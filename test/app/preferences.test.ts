import { getLanguage, setLocale, t } from "../../mobile/src/i18n";
import { resolveLocale } from "../../mobile/src/i18n/resolveLocale";
import { readPreferences } from "../../mobile/src/components/preferences/preferenceStore";

test.each([
  ["system", ["es-MX", "en-US"], "es-MX"],
  ["system", ["ca-ES", "es-ES", "en-GB"], "es-ES"],
  ["system", ["de-DE"], "en-DE"],
  ["system", ["zh-Hant-HK"], "en-HK"],
  ["system", ["en-US-u-hc-h23"], "en-US-u-hc-h23"],
  ["system", [], "en"],
  ["es", ["en-US"], "es-US"],
  ["es", ["en"], "es"],
  ["en", ["es-419"], "en-419"],
] as const)("the choice %s on a phone with %j gives the locale %s", (choice, phoneLocales, expected) => {
  expect(resolveLocale(choice, [...phoneLocales])).toBe(expected);
});

test.each([
  ["es-MX", "es", "12,345 sesiones"],
  ["es-ES", "es", "12.345 sesiones"],
  ["en-US-u-hc-h23", "en", "12,345 sessions"],
])("messages follow the language and region of %s", (locale, language, expected) => {
  setLocale(locale);

  expect([getLanguage(), t("common.sessionCount", { count: 12_345 })]).toEqual([language, expected]);
});

test.each([
  [null, { language: "system", appearance: "system" }],
  ["{", { language: "system", appearance: "system" }],
  ['{"language":"fr","appearance":"dark"}', { language: "system", appearance: "dark" }],
  ['{"language":"es","appearance":"light"}', { language: "es", appearance: "light" }],
])("the stored value %s is read as %j", async (json, expected) => {
  expect(await readPreferences({ getItem: async () => json })).toEqual(expected);
});
