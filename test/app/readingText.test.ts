import { Settings } from "luxon";
import {
  describeReading,
  findConcern,
  listReadingTags,
} from "../../mobile/src/features/progress/reading/readingText";
import { buildGoal } from "./support/sessionDrafts";

const SINCE = "2026-08-10T10:00:00Z";
const NO_VALUES = { verdict: "too-early", startValue: null, currentValue: null };

function buildReading(overrides = {}) {
  return {
    trend: "improving",
    verdict: "better",
    recentDrop: false,
    startValue: 2.5,
    currentValue: 12,
    since: SINCE,
    ...overrides,
  };
}

function buildCountGoal(overrides = {}) {
  return buildGoal({
    measureType: "count",
    unit: "phrases",
    latestEntry: { value: 4, startedAt: SINCE },
    ...overrides,
  });
}

beforeEach(() => {
  Settings.defaultLocale = "en-GB";
  Settings.now = () => Date.parse("2027-01-09T12:00:00Z");
});

test.each([
  [{}, "From about 3 to 12 phrases since August"],
  [{ startValue: 0.25, currentValue: 0.75 }, "From about 0.25 to 0.75 phrases since August"],
  [{ since: "2026-01-20T10:00:00Z" }, "From about 3 to 12 phrases since January 2026"],
  [{ since: "2027-01-02T10:00:00Z" }, "From about 3 to 12 phrases since 2 January"],
  [
    { verdict: "no-clear-change", since: "2027-01-02T10:00:00Z" },
    "About 12 phrases, with no clear change since 2 January",
  ],
  [{ startValue: 12 }, "About 12 phrases in the last few sessions"],
  [{ verdict: "no-clear-change" }, "About 12 phrases, with no clear change since August"],
  [{ verdict: "no-clear-change", recentDrop: true }, "About 12 phrases in the last few sessions"],
  [{ verdict: "too-early" }, "About 12 phrases so far; too early to be sure"],
  [NO_VALUES, "Latest: 4 phrases; too early to tell"],
  [{ ...NO_VALUES, since: null }, "No entries in the last 12 months"],
])("a reading with %j is worded as %j", (overrides, expected) => {
  expect(describeReading(buildCountGoal(), buildReading(overrides), "UTC")).toBe(expected);
});

test("a goal that was never logged says so", () => {
  const reading = buildReading({ ...NO_VALUES, since: null });

  expect(describeReading(buildCountGoal({ latestEntry: null }), reading, "UTC")).toBe("No entries yet");
});

test.each([
  [{}, "Improving", "success"],
  [{ recentDrop: true }, "Improving overall", "neutral"],
  [{ verdict: "too-early" }, "Improving", "neutral"],
  [{ trend: "declining", verdict: "no-clear-change" }, "Declining", "neutral"],
  [{ trend: "declining", verdict: "worse" }, "Declining", "warning"],
  [{ trend: "steady" }, "Steady · better overall", "success"],
  [{ trend: "steady", verdict: "worse" }, "Steady · worse overall", "warning"],
])("a reading with %j has the chip %j in the %s tone", (overrides, label, tone) => {
  const tags = listReadingTags({ overall: buildReading(overrides), worseThanBaseline: false });

  expect(tags).toMatchObject([{ label, tone }]);
});

test("worse than baseline comes before the trend", () => {
  const tags = listReadingTags({ overall: buildReading(), worseThanBaseline: true });

  expect(tags.map(({ label }) => label)).toEqual(["Worse than baseline", "Improving"]);
});

test.each([
  ["active", true, "recentDrop"],
  ["active", false, "planReview"],
  ["archived", true, null],
])("an %s goal due a plan review, with recentDrop %s, raises %s", (status, recentDrop, expected) => {
  expect(findConcern({ status, overall: buildReading({ recentDrop }), suggestPlanReview: true })).toBe(
    expected,
  );
});

test.each([
  [2472, 672, "From about 41 min to 11 min a day since August"],
  [20, 672, "From about 20 s to 11 min a day since August"],
])("a duration from %i to %i seconds reads %j", (startValue, currentValue, expected) => {
  const goal = buildGoal({ measureType: "duration", countBasis: "day" });
  const text = describeReading(goal, buildReading({ startValue, currentValue }), "UTC");
  expect(text.replaceAll("\u00a0", " ")).toBe(expected);
});
