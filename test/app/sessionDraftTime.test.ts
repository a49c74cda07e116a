import { MINUTE_MS } from "@inchstones/core";
import fc from "fast-check";
import { removeGoal, setValue, updateGoalEntry } from "../../mobile/src/features/sessionDraft/entries";
import {
  getWallClock,
  isOnEarlierDay,
  listStartOccurrences,
  refreshDefaultStart,
  setStartDate,
  setStartTime,
} from "../../mobile/src/features/sessionDraft/startTime";
import {
  getElapsedMs,
  pauseTimer,
  resetTimer,
  setDuration,
  startTimer,
  stopTimer,
  stopTiming,
} from "../../mobile/src/features/sessionDraft/timer";
import { buildDraft, buildGoal, NOW, runValidation } from "./support/sessionDrafts";

const SEED = { seed: 20261101, numRuns: 300 };

const getTimeMs = (minute) => NOW.getTime() + minute * MINUTE_MS;
const getInstant = (minute) => new Date(getTimeMs(minute)).toISOString();
const startTimerAt = (minute, draft = buildDraft()) => startTimer(draft, getTimeMs(minute));

describe("timer", () => {
  test("ten minutes with the phone locked count as ten", () => {
    const storedDraft = JSON.parse(JSON.stringify(startTimerAt(0)));
    expect(stopTimer(storedDraft, getTimeMs(10)).durationMin).toBe("10");
  });

  test("saving while it runs uses the elapsed time", () => {
    expect(
      runValidation(startTimerAt(0), [], { serverTime: new Date(getTimeMs(12.4)) }).content.durationMin,
    ).toBe(12);
  });

  test("a few seconds count as one minute", () => {
    expect(pauseTimer(startTimerAt(0), getTimeMs(0.1)).durationMin).toBe("1");
  });

  test("stopping keeps a duration that was typed during a pause", () => {
    const draft = { ...pauseTimer(startTimerAt(0), getTimeMs(10)), durationMin: "25" };
    expect(stopTimer(draft, getTimeMs(11)).durationMin).toBe("25");
  });

  test("a clock that is set back gives no negative time", () => {
    expect(getElapsedMs(startTimerAt(0).timer, getTimeMs(-60))).toBe(0);
  });

  test.each([241, 18 * 60, 1441])(
    "a timer left running for %d minutes is an error on the duration",
    (minute) => {
      expect(runValidation(startTimerAt(0), [], { serverTime: new Date(getTimeMs(minute)) }).errors).toEqual([
        { field: "durationMin", message: expect.stringContaining("The timer has run for") },
      ]);
    },
  );

  test.each([stopTimer, pauseTimer])("nine hours are questioned after %p too", (haltTimer) => {
    expect(runValidation(haltTimer(startTimerAt(0), getTimeMs(540))).errors).toEqual([
      { field: "durationMin", message: expect.stringContaining("The timer has run for 9") },
    ]);
  });

  test("a long duration typed after stopping is accepted", () => {
    const draft = setDuration(stopTimer(startTimerAt(0), getTimeMs(540)), "540", getTimeMs(541));
    expect(runValidation(draft).content.durationMin).toBe(540);
  });

  test("resetting restores the duration from before the first start", () => {
    const pausedDraft = pauseTimer(startTimerAt(0, setDuration(buildDraft(), "50", 0)), getTimeMs(2));
    const draft = resetTimer(stopTimer(startTimerAt(3, pausedDraft), getTimeMs(4)));
    expect(runValidation(draft).content.durationMin).toBe(50);
  });

  test("resetting keeps a duration that was typed after stopping", () => {
    const draft = setDuration(stopTimer(startTimerAt(0), getTimeMs(1)), "20", getTimeMs(2));
    expect(resetTimer(draft).durationMin).toBe("20");
  });

  test("a duration typed while it runs replaces the elapsed time", () => {
    const draft = setDuration(startTimerAt(0), "300", getTimeMs(1000));
    expect(runValidation(draft, [], { serverTime: new Date(getTimeMs(1001)) }).content.durationMin).toBe(300);
  });

  test("only the first start sets the session's start", () => {
    const pausedDraft = pauseTimer(startTimerAt(5), getTimeMs(10));
    expect(startTimerAt(20, pausedDraft).startedAt).toBe(getInstant(5));
  });

  test("starting keeps a start that the author chose", () => {
    const draft = setStartTime(buildDraft(), "UTC", "14:30");
    expect(startTimerAt(5, draft).startedAt).toBe("2026-11-02T14:30:00.000Z");
  });

  test("the duration is the sum of the running periods, whatever the pauses", () => {
    const periodArbitrary = fc.record({
      runningMin: fc.integer({ min: 1, max: 60 }),
      pausedMin: fc.nat(600),
    });
    fc.assert(
      fc.property(fc.array(periodArbitrary, { minLength: 1 }), (periods) => {
        let draft = buildDraft();
        let minute = 0;
        for (const { runningMin, pausedMin } of periods) {
          draft = pauseTimer(startTimerAt(minute, draft), getTimeMs(minute + runningMin));
          minute += runningMin + pausedMin;
        }
        const expectedMin = periods.reduce((sum, period) => sum + period.runningMin, 0);
        expect(stopTimer(draft, getTimeMs(minute)).durationMin).toBe(String(expectedMin));
      }),
      SEED,
    );
  });
});

test.each([
  ["five minutes", 300, [expect.stringContaining("left running")]],
  ["a night's sleep", 36_000, []],
])("a stopwatch that ran for nine hours, on a goal of %s", (_name, target, expectedMessages) => {
  const goal = buildGoal({ measureType: "duration", baseline: 60, target });
  const draft = updateGoalEntry(buildDraft([goal]), goal, (entry) => ({
    ...entry,
    episodeStartMs: getTimeMs(0),
  }));
  const { errors } = runValidation(stopTiming(draft, getTimeMs(540)), [goal]);
  expect(errors.map(({ message }) => message)).toEqual(expectedMessages);
});

describe("the default start of a draft that is opened again six hours later", () => {
  const goal = buildGoal();
  const draft = buildDraft([goal], { rating: null });
  const laterBlankDraft = { ...draft, startedAt: getInstant(360) };

  test.each([
    ["a blank card was removed", removeGoal(draft, goal.id)],
    ["the place was chosen", { ...draft, locationType: "school" }],
    ["the timer was reset", resetTimer(stopTimer(startTimerAt(0, draft), getTimeMs(1)))],
  ])("moves on if only %s", (_case, changedDraft) => {
    expect(refreshDefaultStart(changedDraft, laterBlankDraft).startedAt).toBe(getInstant(360));
  });

  test.each([
    ["a value was entered", updateGoalEntry(draft, goal, (entry) => setValue(entry, "50"))],
    ["text was typed", { ...draft, whatHappened: "Built a tower" }],
    ["the session was rated", { ...draft, rating: 4 }],
    ["the timer was started", startTimerAt(0, draft)],
    ["the start was confirmed", setStartTime(draft, "UTC", "15:00")],
  ])("stays if %s", (_case, changedDraft) => {
    expect(refreshDefaultStart(changedDraft, laterBlankDraft).startedAt).toBe(getInstant(0));
  });
});

describe("start", () => {
  const CHICAGO = "America/Chicago";
  const REPEATED_TIME_INSTANTS = ["2026-11-01T06:06:00.000Z", "2026-11-01T07:06:00.000Z"];

  test("the pickers use the child's time zone", () => {
    expect(getWallClock("2026-11-02T15:00:00.000Z", "Pacific/Auckland")).toEqual({
      date: "2026-11-03",
      time: "04:00",
    });
  });

  test("01:06 on 1 November 2026 in Chicago saves and reads back", () => {
    const draft = setStartTime(setStartDate(buildDraft(), CHICAGO, "2026-11-01"), CHICAGO, "01:06");
    expect(getWallClock(runValidation(draft).content.startedAt, CHICAGO)).toEqual({
      date: "2026-11-01",
      time: "01:06",
    });
  });

  test.each(REPEATED_TIME_INSTANTS)(
    "confirming the pickers keeps %s, whose hour happens twice",
    (startedAt) => {
      const draft = setStartDate(
        setStartTime(buildDraft([], { startedAt }), CHICAGO, "01:06"),
        CHICAGO,
        "2026-11-01",
      );
      expect(draft.startedAt).toBe(startedAt);
    },
  );

  test.each(REPEATED_TIME_INSTANTS)("%s offers both occurrences of its time", (startedAt) => {
    expect(listStartOccurrences(startedAt, CHICAGO)).toEqual(REPEATED_TIME_INSTANTS);
  });

  test.each([
    ["2026-11-02T05:59:00.000Z", true],
    ["2026-11-02T06:00:00.000Z", false],
  ])("%s is on an earlier day in the child's time zone: %s", (startedAt, expected) => {
    expect(isOnEarlierDay(startedAt, NOW, CHICAGO)).toBe(expected);
  });

  test("a time that the clocks skipped moves forward", () => {
    const draft = setStartTime(setStartDate(buildDraft(), CHICAGO, "2026-03-08"), CHICAGO, "02:30");
    expect(getWallClock(draft.startedAt, CHICAGO)).toEqual({ date: "2026-03-08", time: "03:30" });
  });

  test("confirming the pickers without a change never moves the start", () => {
    const instantArbitrary = fc.date({
      min: new Date("2026-01-01"),
      max: new Date("2027-01-01"),
      noInvalidDate: true,
    });
    const zoneArbitrary = fc.constantFrom(
      CHICAGO,
      "Europe/London",
      "Australia/Lord_Howe",
      "Asia/Kathmandu",
      "UTC",
    );
    fc.assert(
      fc.property(instantArbitrary, zoneArbitrary, (instant, zone) => {
        const startedAt = instant.toISOString();
        const { date, time } = getWallClock(startedAt, zone);
        expect(
          setStartTime(setStartDate(buildDraft([], { startedAt }), zone, date), zone, time).startedAt,
        ).toBe(startedAt);
      }),
      SEED,
    );
  });
});
