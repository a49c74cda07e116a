import fc from "fast-check";
import { formatIsoInstant } from "../src/text/instants";

test("formatIsoInstant equals toISOString for every supported year", () => {
  const dateArbitrary = fc.date({
    min: new Date("1899-12-31"),
    max: new Date("2200-01-02"),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(formatIsoInstant(date.getTime())).toBe(date.toISOString());
    }),
    { seed: 1, numRuns: 2000 },
  );
});
