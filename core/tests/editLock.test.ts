import fc from "fast-check";
import { calculateLockTime, canDeleteSession, canEditSession, HOUR_MS, isSessionLocked } from "../src";

const OPTIONS = { seed: 20_260_102 };
const instantArbitrary = fc.date({
  min: new Date("2026-03-01"),
  max: new Date("2026-04-01"),
  noInvalidDate: true,
});

test("a new session locks 168 hours after the earlier of its start and its arrival", () => {
  fc.assert(
    fc.property(instantArbitrary, instantArbitrary, (startedAt, arrivedAt) => {
      const earlier = startedAt < arrivedAt ? startedAt : arrivedAt;

      expect(calculateLockTime(startedAt, arrivedAt).getTime() - earlier.getTime()).toBe(168 * HOUR_MS);
    }),
    OPTIONS,
  );
});

test("no edit moves the lock later", () => {
  fc.assert(
    fc.property(instantArbitrary, instantArbitrary, instantArbitrary, (startedAt, now, lockedAt) => {
      expect(calculateLockTime(startedAt, now, lockedAt).getTime()).toBeLessThanOrEqual(lockedAt.getTime());
    }),
    OPTIONS,
  );
});

test("an edit that keeps the start keeps the lock", () => {
  fc.assert(
    fc.property(instantArbitrary, instantArbitrary, instantArbitrary, (startedAt, arrivedAt, editedAt) => {
      const lockedAt = calculateLockTime(startedAt, arrivedAt);

      expect(calculateLockTime(startedAt, editedAt, lockedAt)).toEqual(lockedAt);
    }),
    OPTIONS,
  );
});

test.each([
  ["2026-03-08T09:59:59.999Z", false],
  ["2026-03-08T10:00:00.000Z", true],
])("at %s, a lock time of 10:00 gives %s", (now, expected) => {
  expect(isSessionLocked({ lockedAt: "2026-03-08T10:00:00.000Z" }, new Date(now))).toBe(expected);
});

test.each([
  ["a contributor who wrote it", { userId: "author", role: "therapist", access: "contributor" }, true],
  ["a viewer who wrote it", { userId: "author", role: "therapist", access: "viewer" }, false],
  ["an owner who did not write it", { userId: "owner", role: "owner", access: "full" }, false],
])("whether an unlocked session can be edited by %s", (_title, membership, expected) => {
  const session = { authorId: "author", lockedAt: new Date(1) };

  expect(canEditSession({ ...membership, status: "active", areaScope: [] }, session, new Date(0))).toBe(
    expected,
  );
});

test.each([
  [{}, true, true],
  [{ hasHiddenEntries: true }, true, false],
  [{ unreadable: true }, false, true],
])("a session with %j can be edited: %s, and deleted: %s", (flags, canEdit, canDelete) => {
  const membership = { userId: "author", role: "therapist", access: "contributor", status: "active" };
  const session = { authorId: "author", lockedAt: new Date(1), ...flags };

  expect(canEditSession(membership, session, new Date(0))).toBe(canEdit);
  expect(canDeleteSession(membership, session, new Date(0))).toBe(canDelete);
});
