import { listSettledVisits } from "../../mobile/src/features/schedule/visitGroups";
import { hasProvider, PRIVATE_CREDIT } from "../../mobile/src/screens/schedule/appointmentForm";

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
