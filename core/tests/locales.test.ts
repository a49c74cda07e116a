import fc from "fast-check";
import { flattenObject, isString, pickBy } from "es-toolkit";
import { chooseLanguage, createI18n, getTranslator, LANGUAGE_CODES, LANGUAGES } from "../src";

function listMessages(language: string) {
  return pickBy(flattenObject(LANGUAGES[language].translation), isString);
}

/** Maps each message key of `language` to the sorted names of its placeholders. */
function listPlaceholders(language: string) {
  return Object.fromEntries(
    Object.entries(listMessages(language)).map(([key, text]) => [
      key,
      // A singular form may spell out its count.
      [...new Set(text.match(/(?<=\{\{)\w+/g))]
        .filter((name) => name !== "count" || !key.endsWith("_one"))
        .sort(),
    ]),
  );
}

describe.each(LANGUAGE_CODES)("the %s catalogue", (language) => {
  const messages = listMessages(language);

  test("has every English message, with the same placeholders", () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders("en"));
  });

  test("has no blank message", () => {
    expect(Object.keys(messages).filter((key) => messages[key].trim() === "")).toEqual([]);
  });

  test("has a singular for each plural", () => {
    const listStems = (suffix) =>
      Object.keys(messages)
        .flatMap((key) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []))
        .sort();

    expect(listStems("_one")).toEqual(listStems("_other"));
  });
});

test.each([
  ["en", 1, "1 session"],
  ["en", 1200, "1,200 sessions"],
  ["es", 1, "1 sesión"],
  ["es", 0, "0 sesiones"],
])("in %s, a count of %i reads %s", (language, count, expected) => {
  expect(getTranslator(language)("common.sessionCount", { count })).toBe(expected);
});

test.each([
  [["es-MX"], "es"],
  [["fr-FR", "ES", "en"], "es"],
  [["de"], "en"],
])("the preferences %j select %s", (tags, expected) => {
  expect(chooseLanguage(tags)).toBe(expected);
});

test("a user's text in a placeholder is never interpreted", () => {
  const i18n = createI18n();
  const userText = fc
    .array(fc.constantFrom("{{second}}", "$t(common.cancel)", "$&", "<b>", "{{", "a"))
    .map((parts) => parts.join(""));

  fc.assert(
    fc.property(userText, userText, (first, second) => {
      expect(i18n.t("test", { defaultValue: "{{first}} and {{second}}", first, second })).toBe(
        `${first} and ${second}`,
      );
    }),
    { seed: 1 },
  );
});

test("messages with different numbers share one Intl.NumberFormat", () => {
  const translate = getTranslator("en");
  translate("common.sessionCount", { count: 2 });
  const constructorSpy = jest.spyOn(Intl, "NumberFormat");

  translate("common.sessionCount", { count: 3 });

  expect(constructorSpy).not.toHaveBeenCalled();
});
