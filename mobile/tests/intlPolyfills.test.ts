import { setLocale, t } from "../src/i18n";

const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

beforeAll(() => {
  for (const name of Object.getOwnPropertyNames(Intl))
    if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
  require("../src/device/phone/intlPolyfills");
});

test("a regional tag gets its language's plural rules with only the Intl of Hermes", () => {
  const rules = new Intl.PluralRules("es-MX");

  expect([1, 2, 1_000_000].map((count) => rules.select(count))).toEqual(["one", "other", "many"]);
});

test("messages are pluralised with only the Intl of Hermes", () => {
  setLocale("es-US");

  expect([1, 2].map((count) => t("common.sessionCount", { count }))).toEqual(["1 sesión", "2 sesiones"]);
});
