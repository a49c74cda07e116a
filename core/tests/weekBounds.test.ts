import { getWeekBounds } from "@inchstones/core";
import fc from "fast-check";
import { DateTime } from "luxon";

// Santiago's daylight saving starts at midnight on a Sunday.
const child = fc.record({
  timeZone: fc.constantFrom("Europe/London", "America/Santiago", "Pacific/Kiritimati"),
  weekStartDay: fc.integer({ min: 1, max: 7 }),
});
const instant = fc.date({ min: new Date("2024-01-01"), max: new Date("2027-01-01"), noInvalidDate: true });

test("a week contains its instant, starts on the child's day and ends where the next begins", () => {
  fc.assert(
    fc.property(child, instant, (settings, now) => {
      const { from, to } = getWeekBounds(settings, now);

      expect(from <= now && now < to).toBe(true);
      expect(DateTime.fromJSDate(from, { zone: settings.timeZone }).weekday).toBe(settings.weekStartDay);
      expect(getWeekBounds(settings, to).from).toEqual(to);
    }),
    {
      seed: 7,
      examples: [[{ timeZone: "America/Santiago", weekStartDay: 7 }, new Date("2025-09-09T12:00:00Z")]],
    },
  );
});
