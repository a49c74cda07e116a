import { DAY_MS, HOUR_MS, WEEKDAYS } from "@inchstones/core";
import fc from "fast-check";
import { DateTime } from "luxon";
import { computeNextDigestTime } from "../src/services/activity/digestSchedule";

afterEach(() => jest.useRealTimers());

// luxon resolves an ambiguous time by the zone's current offset, so each case runs in winter and in summer.
describe.each(["2030-01-15", "2030-07-15"])("computed on %s for New York", (today) => {
  test.each([
    [
      "keeps its wall-clock time when the clocks go forward",
      "18:00",
      "2030-03-09T23:00Z",
      "2030-03-10T22:00Z",
    ],
    ["keeps its wall-clock time when the clocks go back", "18:00", "2030-11-02T22:00Z", "2030-11-03T23:00Z"],
    ["a skipped time falls an hour later", "02:30", "2030-03-10T05:00Z", "2030-03-10T07:30Z"],
    ["a repeated time falls on its first occurrence", "01:30", "2030-11-03T04:00Z", "2030-11-03T05:30Z"],
    ["a repeated time does not occur twice", "01:30", "2030-11-03T06:00Z", "2030-11-04T06:30Z"],
  ])("%s", (_name, time, after, expected) => {
    jest.useFakeTimers({ now: new Date(today) });
    const schedule = { weekdays: [], time, timeZone: "America/New_York" };
    expect(computeNextDigestTime(schedule, new Date(after))).toEqual(new Date(expected));
  });
});

test("the next time is within a week, on a chosen local weekday and at the chosen time", () => {
  const schedules = fc.record({
    weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
    time: fc.constantFrom("05:00", "12:45", "22:30"),
    timeZone: fc.constantFrom(
      "UTC",
      "America/Santiago",
      "Australia/Lord_Howe",
      "Pacific/Kiritimati",
      "Pacific/Niue",
    ),
  });
  const instants = fc.date({ min: new Date("2030-01-01"), max: new Date("2032-01-01"), noInvalidDate: true });

  fc.assert(
    fc.property(schedules, instants, (schedule, after) => {
      const next = DateTime.fromJSDate(computeNextDigestTime(schedule, after), { zone: schedule.timeZone });
      expect(next.toMillis()).toBeGreaterThan(after.getTime());
      expect(next.toMillis() - after.getTime()).toBeLessThanOrEqual(7 * DAY_MS + HOUR_MS);
      expect(schedule.weekdays).toContain(next.weekday);
      expect(next.toFormat("HH:mm")).toBe(schedule.time);
    }),
    { seed: 1 },
  );
});
