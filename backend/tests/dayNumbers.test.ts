import { getZonedDate } from "@inchstones/core";
import fc from "fast-check";
import { lookUpZonedDate } from "../src/services/dayNumbers";

const TIME_ZONES = ["UTC", "America/Santiago", "Asia/Kathmandu", "Australia/Lord_Howe", "Pacific/Apia"];

test("lookUpZonedDate agrees with getZonedDate", () => {
  const instants = fc.date({ min: new Date("1990-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });

  fc.assert(
    fc.property(instants, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
      expect(lookUpZonedDate(instant, timeZone)).toBe(getZonedDate(instant, timeZone));
    }),
    { seed: 1, numRuns: 500 },
  );
});
