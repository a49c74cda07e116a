import fc from "fast-check";
import { getIssueText, translateToEnglish } from "../../test/support/messages";
import {
  createInstantField,
  DAY_MS,
  findChosenStartError,
  findReceivedStartError,
  HOUR_MS,
  MINUTE_MS,
} from "../src";

const NOW = new Date("2026-03-31T12:00:00Z");
const CHILD = { dob: "2022-05-10", timeZone: "UTC" };

const addToNow = (durationMs: number) => new Date(NOW.getTime() + durationMs);

test("the server accepts a start at most one day ahead", () => {
  expect(findReceivedStartError(addToNow(DAY_MS), NOW, CHILD)).toBeNull();
  expect(translateToEnglish(findReceivedStartError(addToNow(DAY_MS + 1), NOW, CHILD))).toContain(
    "1 day ahead",
  );
});

test("the form refuses the future, beyond a clock's small error", () => {
  expect(findChosenStartError(addToNow(MINUTE_MS), NOW, CHILD)).toBeNull();
  expect(translateToEnglish(findChosenStartError(addToNow(HOUR_MS), NOW, CHILD))).toContain("future");
});

describe.each([findReceivedStartError, findChosenStartError])("%p", (findStartError) => {
  test.each([
    ["Pacific/Auckland", "2022-05-09T12:00:00Z"],
    ["Pacific/Pago_Pago", "2022-05-10T11:00:00Z"],
  ])("in %s, the earliest start is %s", (timeZone, earliestStart) => {
    const child = { ...CHILD, timeZone };

    expect(findStartError(new Date(earliestStart), NOW, child)).toBeNull();
    expect(translateToEnglish(findStartError(new Date(Date.parse(earliestStart) - 1), NOW, child))).toContain(
      "date of birth",
    );
  });

  test("accepts any past start without a birth date", () => {
    expect(findStartError(new Date(0), NOW, { ...CHILD, dob: null })).toBeNull();
  });
});

describe("an instant", () => {
  const field = createInstantField("fields.start");

  test.each(["1900-01-01T00:00:00+01:00", "2199-12-31T23:30:00-01:00"])(
    "%s is refused by its UTC year",
    (text) => {
      expect(getIssueText(field.safeParse(text))).toContain("1900 and 2199");
    },
  );

  test("that is accepted is accepted again as it is stored", () => {
    const textArbitrary = fc.stringMatching(
      /^(1899-12-31|1900-01-01|2199-12-31|2200-01-01)T[01]\d:00:00[+-]0\d:00$/,
    );
    const property = fc.property(textArbitrary, (text) => {
      const { data } = field.safeParse(text);
      fc.pre(data !== undefined);

      expect(field.parse(data)).toBe(data);
    });

    fc.assert(property, { seed: 1 });
  });
});
