import { Settings } from "luxon";
import { findPossibleDuplicate } from "../../mobile/src/format/childNames";
import { formatAge, formatDate, formatTime } from "../../mobile/src/format/dates";
import { getInitials } from "../../mobile/src/format/names";
import { formatGoalValue } from "../../mobile/src/format/numbers";

beforeEach(() => {
  Settings.defaultLocale = "en-GB";
  Settings.defaultZone = "America/Toronto";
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

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])("a plain date does not shift in %s", (zone) => {
  expect(formatDate("2021-03-01", zone)).toBe("1 Mar 2021");
});

test("an instant is shown in the given zone", () => {
  expect(formatTime("2026-02-01T02:50:00Z", "America/New_York")).toBe("21:50");
});

test.each([
  ["Europe/London", "13:43 London time"],
  ["America/Argentina/Buenos_Aires", "10:43 Buenos Aires time"],
  ["UTC", "13:43 UTC"],
  ["Asia/Seoul", "22:43"],
])("on a phone in Tokyo, a time in %s reads %j", (zone, expected) => {
  Settings.defaultZone = "Asia/Tokyo";

  expect(formatTime("2026-02-01T22:43:00+09:00", zone)).toBe(expected);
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

test.each([
  [" zoe  ANN ", "2021-03-01", true],
  ["ZoëAnn", null, true],
  ["Zoë Ann", "2023-05-09", false],
  ["Zoë Anna", "2021-03-01", false],
])("whether %j, born %s, may be Zoë Ann, born 2021-03-01, is %s", (firstName, dob, expected) => {
  const children = [{ firstName: "Zoë Ann", dob: "2021-03-01" }];

  expect(findPossibleDuplicate(children, { firstName, dob }) !== undefined).toBe(expected);
});

test.each([
  ["2027-01-02", "1 week old"],
  ["2026-11-09", "2 months old"],
  ["2025-01-10", "23 months old"],
  ["2025-01-09", "2 years old"],
  ["2022-01-10", "4 years old"],
])("on 9 January 2027 in the child's zone, a child born on %s is %s", (dob, expected) => {
  Settings.now = () => Date.parse("2027-01-10T02:00:00Z");

  expect(formatAge(dob, "America/Chicago")).toBe(expected);
});
