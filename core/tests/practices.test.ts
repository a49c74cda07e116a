import fc from "fast-check";
import { DAY_MS, getPracticeCalendar, isPracticeDue, practiceFieldsSchema } from "../src";

const linkField = practiceFieldsSchema.shape.link;

test.each([
  [" HTTPS://example.com/Video?t=1 ", "https://example.com/Video?t=1"],
  ["http://example.com", "http://example.com"],
  ["www.example.com/a", "https://www.example.com/a"],
  ["  ", ""],
])("the link %j is stored as %j", (typed, expected) => {
  expect(linkField.parse(typed)).toBe(expected);
});

test.each([
  "javascript:alert(1)",
  "java\nscript:alert(1)",
  "tel:123",
  "file:///notes.txt",
  "inchstones://invite",
  "see the handout",
  "handout",
])("the link %j is refused", (typed) => {
  expect(linkField.safeParse(typed).success).toBe(false);
});

test("every accepted link is an http or https address", () => {
  const typedLink = fc.tuple(
    fc.constantFrom("", "Http://", "https:", "ftp://", "data:", "//"),
    fc.domain(),
    fc.string(),
  );
  fc.assert(
    fc.property(typedLink, (parts) => {
      const { data } = linkField.safeParse(parts.join(""));
      fc.pre(data !== undefined);
      expect(new URL(data).protocol).toMatch(/^https?:$/);
    }),
    { seed: 1 },
  );
});

test("the recent period always holds the whole week and the last 6 days", () => {
  const child = fc.record({
    timeZone: fc.constantFrom("Europe/London", "America/Santiago", "Pacific/Kiritimati"),
    weekStartDay: fc.integer({ min: 1, max: 7 }),
  });
  const instant = fc.date({ min: new Date("2024-01-01"), max: new Date("2027-01-01"), noInvalidDate: true });
  fc.assert(
    fc.property(child, instant, (profile, now) => {
      const { recentStart, weekStart } = getPracticeCalendar(profile, now);
      expect(recentStart.getTime()).toBeLessThan(Math.min(weekStart.getTime(), now.getTime() - 6 * DAY_MS));
    }),
    { seed: 1 },
  );
});

describe("on Wednesday 9 January, a practice", () => {
  const calendar = getPracticeCalendar({ timeZone: "UTC", weekStartDay: 1 }, new Date("2030-01-09T18:00Z"));

  test.each([
    ["is due after last week's were all done", 1, [["06", "done"]], true],
    [
      "is not due once the week's are done",
      2,
      [
        ["07", "done"],
        ["08", "done"],
      ],
      false,
    ],
    ["is due again after being too hard yesterday", 1, [["08", "too-hard"]], true],
    ["rests for the day after being too hard", 5, [["09", "too-hard"]], false],
    ["does not make up for missed days", 7, [["09", "done"]], false],
    ["that is done twice a day is due after the first time", 14, [["09", "done"]], true],
  ])("%s", (_label, timesPerWeek, days, expected) => {
    const checkIns = days.map(([day, outcome]) => ({ occurredAt: `2030-01-${day}T09:00:00Z`, outcome }));

    expect(isPracticeDue({ timesPerWeek, checkIns, endedAt: null }, calendar)).toBe(expected);
  });
});
