import {
  groupVisits,
  listEarlierVisits,
  listSettledVisits,
} from "../../mobile/src/features/schedule/visitGroups";
import {
  buildMakeUpValues,
  findDuplicateAppointment,
  hasProvider,
  PRIVATE_CREDIT,
} from "../../mobile/src/screens/schedule/appointmentForm";

describe("the visits that Today folds away at 14:30", () => {
  const NOW = new Date("2026-11-02T14:30:00Z");

  /** `statuses` are those of hourly visits from 10:00. */
  function listFoldedHours(statuses) {
    const visits = statuses.map((status, index) => ({ status, startsAt: `2026-11-02T${10 + index}:00:00Z` }));
    return listSettledVisits(visits, NOW).map(({ startsAt }) => new Date(startsAt).getUTCHours());
  }

  test("leave out the latest settled one, any that needs a note, and any that is ahead", () => {
    const statuses = ["delivered", "planned", "no-show", "delivered", "delivered", "cancelled-by-family"];
    expect(listFoldedHours(statuses)).toEqual([10, 12, 13]);
  });

  test("are none on a short day", () => {
    expect(listFoldedHours(["delivered", "delivered", "delivered"])).toEqual([]);
  });
});

test.each([
  [{ therapistId: "ana", credit: "clinic" }, true],
  [{ therapistId: "ana", credit: "" }, true],
  [{ therapistId: "ana", credit: PRIVATE_CREDIT }, false],
  [{ therapistId: "ben", credit: "clinic" }, false],
])("a retry with %j matches Ana's stored appointment for the clinic: %p", (values, expected) => {
  expect(hasProvider({ therapistId: "ana", orgId: "clinic" }, values)).toBe(expected);
});

test.each([
  ["2026-11-03", 0],
  ["2026-11-06", 8],
  ["2026-11-09", 0],
])("on %s, a week of two visits each weekday folds away %i", (today, expectedCount) => {
  const visits = [2, 2, 3, 3, 4, 4, 5, 5, 6, 6].map((day) => ({ localDate: `2026-11-0${day}` }));
  expect(listEarlierVisits(visits, today)).toHaveLength(expectedCount);
});

describe("a make-up visit", () => {
  const providers = [
    { userId: "ana", orgs: [{ id: "clinic" }] },
    { userId: "ben", orgs: [] },
  ];
  const missedVisit = { therapistId: "ana", orgId: "clinic", durationMin: 30, locationType: "school" };

  test("happens once, with the missed visit's therapist, length and place", () => {
    expect(buildMakeUpValues(missedVisit, providers, "2026-11-02")).toMatchObject({
      repeatWeeks: "",
      therapistId: "ana",
      durationMin: "30",
      locationType: "school",
    });
  });

  test.each([
    [{ orgId: "clinic" }, "clinic"],
    [{ orgId: null }, PRIVATE_CREDIT],
    [{ therapistId: "ben", orgId: "former clinic" }, ""],
  ])("for a visit with %j has the credit %p", (overrides, expected) => {
    expect(buildMakeUpValues({ ...missedVisit, ...overrides }, providers, "2026-11-02").credit).toBe(
      expected,
    );
  });
});

test("two purged therapists' visits at one time are no group", () => {
  const visits = ["a", "b"].map((formerTherapistKey) => ({
    startsAt: "2026-11-02T10:00:00Z",
    therapistId: null,
    formerTherapistKey,
  }));

  expect(groupVisits(visits)).toHaveLength(2);
});

describe("beside Ana's visit at 10:00 on every second Monday", () => {
  const stored = {
    therapistId: "ana",
    date: "2026-11-02",
    time: "10:00",
    repeatWeeks: 2,
    lastDate: null,
    nextDate: "2026-11-16",
  };

  test.each([
    [{}, true],
    [{ date: "2026-11-09", repeatWeeks: 3 }, true],
    [{ date: "2027-11-01", repeatWeeks: null }, true],
    [{ date: "2026-11-09" }, false],
    [{ date: "2026-11-03", repeatWeeks: 1 }, false],
    [{ time: "14:00" }, false],
    [{ therapistId: "ben" }, false],
  ])("an appointment that differs by %j is a duplicate: %p", (changes, expected) => {
    expect(findDuplicateAppointment([stored], { ...stored, ...changes }) === stored).toBe(expected);
  });

  test("nothing is a duplicate once that appointment has ended", () => {
    expect(findDuplicateAppointment([{ ...stored, nextDate: null }], stored)).toBeUndefined();
  });
});
