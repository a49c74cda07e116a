import fc from "fast-check";
import { DateTime } from "luxon";
import {
  addAllowanceUsage,
  applySessions,
  changeSeries,
  computeSharedMinutes,
  countDaysApart,
  isInSpan,
  listOccurrences,
  resolveSlotStart,
  shiftDate,
  sumDurations,
  type Series,
  type Visit,
} from "../src";

const PARAMETERS = { seed: 23, numRuns: 150 };
const YEAR = { from: "2026-01-01", to: "2026-12-31" };

const date = fc.integer({ min: 0, max: 364 }).map((dayCount) => shiftDate(YEAR.from, dayCount));
const pattern = fc.record({
  date,
  time: fc.constantFrom("08:00", "12:30", "16:45"),
  durationMin: fc.integer({ min: 1, max: 120 }),
  locationType: fc.constant("clinic" as const),
  repeatWeeks: fc.option(fc.integer({ min: 1, max: 4 })),
  lastDate: fc.option(date, { freq: 2 }),
});
const series = pattern.map((fields): Series => ({ ...fields, pastPatterns: [] }));

describe("repeats", () => {
  test("keep their wall-clock time in every zone", () => {
    const zone = fc.constantFrom(
      "Europe/London",
      "America/New_York",
      "America/Santiago",
      "Australia/Lord_Howe",
    );
    fc.assert(
      fc.property(series, zone, (stored, timeZone) => {
        for (const { slot } of listOccurrences(stored, [], YEAR)) {
          const start = DateTime.fromJSDate(resolveSlotStart(slot, timeZone), { zone: timeZone });
          expect(start.toISO()!.slice(0, 16)).toBe(`${slot.date}T${stored.time}`);
        }
      }),
      PARAMETERS,
    );
  });

  test("fall on exactly the days that are whole intervals from the first", () => {
    fc.assert(
      fc.property(series, date, (stored, from) => {
        const span = { from, to: shiftDate(from, 59) };
        const expectedDates = Array.from({ length: 60 }, (_, index) => shiftDate(from, index)).filter(
          (day) => {
            const elapsedDays = countDaysApart(stored.date, day);
            const isOnInterval = stored.repeatWeeks
              ? elapsedDays % (7 * stored.repeatWeeks) === 0
              : elapsedDays === 0;
            return elapsedDays >= 0 && isOnInterval && day <= (stored.lastDate ?? day);
          },
        );
        expect(listOccurrences(stored, [], span).map((occurrence) => occurrence.date)).toEqual(expectedDates);
      }),
      PARAMETERS,
    );
  });

  test.each([
    ["skipped", "2026-03-08", "02:30", "2026-03-08T07:30:00.000Z"],
    ["repeated", "2026-11-01", "01:30", "2026-11-01T05:30:00.000Z"],
  ])("give a %s time one start", (_kind, day, time, expected) => {
    expect(resolveSlotStart({ date: day, time }, "America/New_York").toISOString()).toBe(expected);
  });

  test("keep their past through any sequence of changes", () => {
    fc.assert(
      fc.property(series, fc.array(fc.tuple(pattern, fc.nat(60)), { maxLength: 5 }), (initial, changes) => {
        let stored = initial;
        let throughDate = YEAR.from;
        for (const [changed, dayCount] of changes) {
          throughDate = shiftDate(throughDate, dayCount);
          const listPast = () =>
            listOccurrences(stored, [], { ...YEAR, to: throughDate }).map((occurrence) => [
              occurrence.slot,
              occurrence.pattern.durationMin,
            ]);
          const expected = listPast();
          stored = changeSeries(stored, changed, throughDate);
          expect(listPast()).toEqual(expected);
        }
      }),
      PARAMETERS,
    );
  });
});

describe("applySessions", () => {
  const shared = {
    childId: "child",
    therapistId: "therapist",
    orgId: null,
    localDate: "2026-03-02",
    durationMin: 30,
  };
  const buildVisit = (time: string, status = "planned") =>
    ({
      ...shared,
      appointmentId: time,
      startsAt: `2026-03-02T${time}:00Z`,
      status,
      sessionId: null,
    }) as Visit;
  const buildSession = (time: string) => ({
    ...shared,
    id: time,
    startedAt: new Date(`2026-03-02T${time}:00Z`),
  });

  test("gives one session to the nearest visit only", () => {
    expect(applySessions([buildVisit("09:00"), buildVisit("15:00")], [buildSession("14:00")])).toMatchObject([
      { status: "planned" },
      { status: "delivered" },
    ]);
  });

  test("prefers a planned visit to a nearer one that was missed", () => {
    expect(
      applySessions([buildVisit("09:00", "no-show"), buildVisit("15:00")], [buildSession("10:00")]),
    ).toMatchObject([{ status: "no-show" }, { status: "delivered" }]);
  });
});

describe("allowances", () => {
  const therapistId = fc.constantFrom("first", "second");
  const orgId = fc.constantFrom(null, "clinic");
  const session = fc.record({
    therapistId,
    orgId,
    localDate: date,
    durationMin: fc.integer({ min: 1, max: 120 }),
  });
  const allowances = fc.uniqueArray(
    fc
      .record({
        id: fc.uuid(),
        from: date,
        to: date,
        orgId,
        isOrgOwned: fc.boolean(),
        minutes: fc.integer({ min: 1, max: 1000 }),
        therapistIds: fc.uniqueArray(therapistId, { maxLength: 2 }),
      })
      .filter(({ from, to }) => from <= to),
    { maxLength: 6, selector: ({ to }) => to },
  );

  test("each keeper counts a session once, in the matching allowance that ends first", () => {
    fc.assert(
      fc.property(allowances, session, fc.boolean(), (terms, logged, isOrgOwned) => {
        const [firstEnd] = terms
          .filter((allowance) => allowance.isOrgOwned === isOrgOwned && isInSpan(logged.localDate, allowance))
          .filter((allowance) => [null, logged.orgId].includes(allowance.orgId))
          .filter(
            ({ therapistIds }) => therapistIds.length === 0 || therapistIds.includes(logged.therapistId),
          )
          .map(({ to }) => to)
          .sort();
        const charged = addAllowanceUsage(terms, { sessions: [logged], visits: [], today: YEAR.to }).filter(
          (allowance) => allowance.isOrgOwned === isOrgOwned && allowance.usedMinutes > 0,
        );
        expect(charged).toMatchObject(firstEnd ? [{ to: firstEnd, usedMinutes: logged.durationMin }] : []);
      }),
      PARAMETERS,
    );
  });

  test("one either runs out within its dates or lapses with hours unused", () => {
    fc.assert(
      fc.property(allowances, fc.array(session, { maxLength: 30 }), date, (terms, sessions, today) => {
        for (const allowance of addAllowanceUsage(terms, { sessions, visits: [], today })) {
          const runsOut = allowance.runsOutOn !== null && isInSpan(allowance.runsOutOn, allowance);
          expect(runsOut).toBe(allowance.unusedMinutes === 0);
        }
      }),
      PARAMETERS,
    );
  });

  test("without a timetable, the pace is the weekly average so far", () => {
    const terms = { id: "plan", ...YEAR, minutes: 600, therapistIds: [], orgId: null, isOrgOwned: false };
    const sessions = ["2026-01-01", "2026-01-08"].map((localDate) => ({
      localDate,
      durationMin: 60,
      therapistId: null,
      orgId: null,
    }));

    expect(addAllowanceUsage([terms], { sessions, visits: [], today: "2026-01-08" })[0].runsOutOn).toBe(
      shiftDate(YEAR.from, 10 * 7 - 1),
    );
  });
});

test("a group's worked time is the union of its sessions", () => {
  const interval = fc.record({ startMinute: fc.nat(120), durationMin: fc.integer({ min: 1, max: 90 }) });
  fc.assert(
    fc.property(fc.array(interval, { maxLength: 6 }), (intervals) => {
      const deliveries = intervals.map(({ startMinute, durationMin }, index) => ({
        id: String(index),
        therapistKey: "therapist",
        groupId: "group",
        voided: false,
        startedAt: new Date(startMinute * 60_000),
        durationMin,
      }));
      const workedMinutes = new Set(
        intervals.flatMap(({ startMinute, durationMin }) =>
          Array.from({ length: durationMin }, (_, index) => startMinute + index),
        ),
      );
      const sharedMinutes = computeSharedMinutes(deliveries).reduce(
        (total, delivery) => total + delivery.sharedMinutes,
        0,
      );
      expect(sumDurations(intervals) - sharedMinutes).toBe(workedMinutes.size);
    }),
    PARAMETERS,
  );
});
