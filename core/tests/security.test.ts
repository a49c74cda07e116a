import fc from "fast-check";
import { DateTime } from "luxon";
import { CODE_ALPHABET, formatInGroups, hasAccessEnded, HOUR_MS, secondFactorCodeField } from "../src";

// Santiago and Havana change their clocks at midnight.
const TIME_ZONES = ["UTC", "Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Santiago", "America/Havana"];

test("access has ended exactly when the child's date is after the last day", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        "2027-03-13",
        "2027-03-14",
        "2027-04-03",
        "2027-09-04",
        "2027-09-05",
        "2027-11-06",
        "2027-12-31",
      ),
      fc.constantFrom(...TIME_ZONES),
      fc.integer({ min: 16, max: 80 }),
      (endsOn, zone, halfHourCount) => {
        const now = new Date(Date.parse(endsOn) + (halfHourCount * HOUR_MS) / 2);

        expect(hasAccessEnded({ endsOn }, zone, now)).toBe(
          DateTime.fromJSDate(now, { zone }).toISODate() > endsOn,
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test("a recovery code is read back from its lowercased display form", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 24, maxLength: 24 }),
      (code) => {
        expect(secondFactorCodeField.parse(formatInGroups(code, "-").toLowerCase())).toBe(code);
      },
    ),
    { seed: 1 },
  );
});

test.each([" 123 456 ", "١٢٣٤٥٦"])("the authenticator code %p is read as six digits", (typed) => {
  expect(secondFactorCodeField.parse(typed)).toBe("123456");
});
