import {
  canDeleteLocalSession,
  canEditLocalSession,
  findEarlierLockTime,
} from "../../mobile/src/features/sessions/sessionAccess";

const membership = {
  userId: "me",
  role: "therapist",
  access: "contributor",
  status: "active",
  areaScope: [],
};
const session = { authorId: "me", lockedAt: "2026-11-08T12:00:00.000Z" };
const BEFORE_LOCK = new Date("2026-11-08T11:59:00.000Z");
const AFTER_LOCK = new Date("2026-11-08T12:01:00.000Z");

test("the author can edit a stored session until it locks", () => {
  expect(canEditLocalSession(membership, session, BEFORE_LOCK)).toBe(true);
  expect(canEditLocalSession(membership, session, AFTER_LOCK)).toBe(false);
});

test("an old session that never reached the server stays editable", () => {
  expect(canEditLocalSession(membership, { ...session, isNew: true }, AFTER_LOCK)).toBe(true);
});

test("a session cannot be edited while a change that lost a conflict is unresolved", () => {
  expect(canEditLocalSession(membership, { ...session, needsResolution: true }, BEFORE_LOCK)).toBe(false);
});

test("a session with entries outside the author's areas cannot be deleted", () => {
  expect(canDeleteLocalSession(membership, session, BEFORE_LOCK)).toBe(true);
  expect(canDeleteLocalSession(membership, { ...session, hasHiddenEntries: true }, BEFORE_LOCK)).toBe(false);
});

describe("an edit of the start", () => {
  const now = new Date("2026-11-01T13:00:00.000Z");
  const earlierStart = "2026-10-26T12:00:00.000Z";

  test("brings the lock forward if the start is earlier", () => {
    expect(findEarlierLockTime(session, earlierStart, now)).toEqual(new Date("2026-11-02T12:00:00.000Z"));
  });

  test.each(["2026-11-01T12:00:00.000Z", "2026-11-01T12:30:00.000Z"])(
    "to %s leaves the lock alone",
    (startedAt) => {
      expect(findEarlierLockTime(session, startedAt, now)).toBeNull();
    },
  );

  test("brings no lock forward before the server has the session", () => {
    expect(findEarlierLockTime({ ...session, isNew: true }, earlierStart, now)).toBeNull();
  });
});
