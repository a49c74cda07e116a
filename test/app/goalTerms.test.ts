import { describeSuccessRule } from "../../mobile/src/format/goalTerms";
import { i18n } from "../../mobile/src/i18n";

afterEach(() => i18n.changeLanguage("en"));

test.each([
  ["en", "session", "At target on average over the last 3 sessions."],
  ["en", "week", "At target on average over the last 3 logged weeks."],
  ["es", "session", "En la meta con el promedio de las últimas 3 sesiones."],
] as const)("an averaged rule in %s, per %s, reads: %s", async (language, countBasis, expected) => {
  await i18n.changeLanguage(language);

  expect(describeSuccessRule({ measureType: "count", countBasis }, { sessions: 3, isAverage: true })).toBe(
    expected,
  );
});
