import fc from "fast-check";
import { listCoveringOrgIds, listCreditableOrgIds, resolveSessionCredit } from "../src";

// From 3 March, 15:00, to 10 March, 09:00, in Tokyo.
const ENDED_PERIOD = { orgId: "former", from: "2026-03-03T06:00:00Z", to: "2026-03-10T00:00:00Z" };
const CURRENT_PERIOD = { orgId: "current", from: "2026-04-01T00:00:00Z", to: null };
const HISTORY = { assignmentPeriods: [ENDED_PERIOD, CURRENT_PERIOD], timeZone: "Asia/Tokyo" };

test.each([
  ["2026-03-02T23:59:00+09:00", []],
  ["2026-03-03T00:00:00+09:00", ["former"]],
  ["2026-03-10T23:59:00+09:00", ["former"]],
  ["2026-03-11T00:00:00+09:00", []],
  ["2027-01-01T00:00:00+09:00", ["current"]],
])("an assignment covers whole days in the child's zone: %s has %j", (startedAt, expected) => {
  expect(listCoveringOrgIds(HISTORY, startedAt)).toEqual(expected);
});

test.each([
  ["2026-03-05T00:00:00Z", ["former", "current"]],
  ["2026-03-20T00:00:00Z", ["current"]],
])("the choices for %s are %j", (startedAt, expected) => {
  expect(listCreditableOrgIds(HISTORY, startedAt)).toEqual(expected);
});

test("two periods of one organisation on one day need no choice", () => {
  const assignmentPeriods = [ENDED_PERIOD, { orgId: "former", from: ENDED_PERIOD.to, to: null }];

  const credit = resolveSessionCredit(
    { ...HISTORY, assignmentPeriods },
    { startedAt: ENDED_PERIOD.to, orgId: null },
  );

  expect(credit).toEqual({ orgId: "former" });
});

test("a new session is credited to a chosen organisation exactly when that one is offered", () => {
  const orgIdArbitrary = fc.constantFrom("a", "b", "c");
  const instantArbitrary = fc
    .date({ min: new Date("2026-03-01"), max: new Date("2026-03-10"), noInvalidDate: true })
    .map((date) => date.toISOString());
  const periodArbitrary = fc
    .record({ orgId: orgIdArbitrary, from: instantArbitrary, to: fc.option(instantArbitrary) })
    .filter(({ from, to }) => to === null || from <= to);
  const property = fc.property(
    fc.array(periodArbitrary),
    instantArbitrary,
    orgIdArbitrary,
    (assignmentPeriods, startedAt, orgId) => {
      const history = { ...HISTORY, assignmentPeriods };

      expect(resolveSessionCredit(history, { startedAt, orgId }).orgId === orgId).toBe(
        listCreditableOrgIds(history, startedAt).includes(orgId),
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
