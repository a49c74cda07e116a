import { Settings } from "luxon";
import { formatDate, formatTime } from "../../mobile/src/format/dates";
import { getInitials, matchesSearch } from "../../mobile/src/format/names";
import { formatGoalValue } from "../../mobile/src/format/numbers";

beforeEach(() => {
  Settings.defaultLocale = "en-GB";
});

test.each([
  ["ana maría lópez", "AM"],
  ["👩‍👩‍👧 Family", "👩‍👩‍👧F"],
  ["E\u0301mile", "E\u0301"],
  ["किरण", "कि"],
  ["𠮷田", "𠮷"],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test("search ignores case, accents and word order", () => {
  expect(matchesSearch("Zoë Müller", " muller ZOE ")).toBe(true);
});

test("search needs every word", () => {
  expect(matchesSearch("Zoë Müller", "zoe smith")).toBe(false);
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])("a plain date does not shift in %s", (zone) => {
  expect(formatDate("2021-03-01", zone)).toBe("1 Mar 2021");
});

test("an instant is shown in the given zone", () => {
  expect(formatTime("2026-02-01T02:50:00Z", "America/New_York")).toBe("21:50");
});

test("numbers follow the locale", () => {
  Settings.defaultLocale = "de-DE";

  expect(formatGoalValue({ measureType: "percent", unit: "" }, 62.5)).toBe("62,5%");
});

test("dates follow the locale", () => {
  Settings.defaultLocale = "en-US";

  expect(formatDate("2021-03-01")).toBe("Mar 1, 2021");
});

test.each([
  [0.25, "miles", "0.25 miles"],
  [1, "ms", "1 ms"],
  [1, "s", "1 s"],
])("a count of %f in the unit %j is shown as typed", (value, unit, expected) => {
  expect(formatGoalValue({ measureType: "count", unit }, value)).toBe(expected);
});

test("a share of trials is shown with one decimal", () => {
  expect(formatGoalValue({ measureType: "percent", unit: "" }, 200 / 3)).toBe("66.7%");
});
