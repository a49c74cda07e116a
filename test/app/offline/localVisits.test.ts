import type { Visit } from "@inchstones/core";
import { visitKind } from "../../../mobile/src/offline/outbox/kinds/visit";
import { applySessionRevisions, applyVisitRevisions } from "../../../mobile/src/offline/visits/localVisits";

const KEY = { appointmentId: "appointment", childId: "child", date: "2026-03-09" };
const VISIT = {
  ...KEY,
  therapistId: "therapist",
  orgId: null,
  localDate: "2026-03-09",
  startsAt: "2026-03-10T00:00:00.000Z",
  timeZone: "America/Los_Angeles",
  status: "planned",
  sessionId: null,
} as Visit;
const DELIVERED_VISIT: Visit = { ...VISIT, status: "delivered", sessionId: "session" };

function applySession(visit: Visit, fields: object) {
  const revision = { id: "session", childId: "child", orgId: null, ...fields };
  return applySessionRevisions([visit], [revision as never], "therapist")[0].status;
}

test("an unsent session delivers the visit of its day in the child's zone", () => {
  expect(applySession(VISIT, { startedAt: "2026-03-10T00:05:00.000Z" })).toBe("delivered");
});

test.each([
  ["deletion", { deleted: true }],
  ["edit to another day", { startedAt: "2026-03-08T20:00:00.000Z" }],
])("an unsent %s frees the visit", (_name, fields) => {
  expect(applySession(DELIVERED_VISIT, fields)).toBe("planned");
});

test("an unsent move gives the visit its new day and start", () => {
  const revision = { ...KEY, moveTo: { date: "2026-03-11", time: "09:00" }, updatedAt: "" };

  expect(applyVisitRevisions([VISIT], [revision])).toMatchObject([
    { date: "2026-03-09", localDate: "2026-03-11", startsAt: "2026-03-11T16:00:00.000Z" },
  ]);
});

test("an unsent mark leaves a delivered visit delivered", () => {
  const revision = { ...KEY, status: "no-show" as const, updatedAt: "" };

  expect(applyVisitRevisions([DELIVERED_VISIT], [revision])[0].status).toBe("delivered");
});

test.each([
  { failureKind: "transient", keepsMove: true },
  { failureKind: "refused", keepsMove: false },
])("a mark after a $failureKind failure carries the move: $keepsMove", ({ failureKind, keepsMove }) => {
  const moveTo = { date: "2026-03-11", time: "09:00" };
  const queued = { revision: { ...KEY, moveTo }, failure: { kind: failureKind } };
  const mark = { ...KEY, status: "no-show" };

  const { revision } = visitKind.mergeChanges!(queued as never, { revision: mark } as never);

  expect(revision).toEqual(keepsMove ? { ...mark, moveTo } : mark);
});
