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

test.each([
  ["en", "with at least 5 tries each time, adding up sessions that have fewer."],
  ["es", "con al menos 5 intentos cada vez, sumando las sesiones que tengan menos."],
])("a rule with pooled tries in %s ends: %s", async (language, expected) => {
  const rule = { sessions: 1, minTrials: 5, poolsTrials: true };
  await i18n.changeLanguage(language);

  expect(describeSuccessRule({ measureType: "percent", countBasis: "session" }, rule)).toContain(expected);
});

test("a rule of one session across two people does not speak of the latest session alone", () => {
  expect(
    describeSuccessRule({ measureType: "percent", countBasis: "session" }, { sessions: 1, people: 2 }),
  ).toBe("At target every time, across 2 people.");
});

test("an average over weeks names the weeks once", () => {
  const rule = { sessions: 1, isAverage: true, weeks: 6 };

  expect(describeSuccessRule({ measureType: "percent", countBasis: "session" }, rule)).toBe(
    "At target on average over the last 6 weeks.",
  );
});
