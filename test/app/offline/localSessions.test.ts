import { mergeRecentSessions } from "../../../mobile/src/offline/cache/recentSessions";
import { overlaySession, overlaySessionList } from "../../../mobile/src/offline/sessions/localSessions";

const AUTHOR = { id: "author", displayName: "Test Therapist" };

function buildStoredSession(day: number, overrides = {}) {
  const startedAt = `2026-03-0${day}T10:00:00.000Z`;
  const lockedAt = "2026-03-08T10:00:00.000Z";
  return {
    id: `day-${day}`,
    authorId: AUTHOR.id,
    startedAt,
    lockedAt,
    whatHappened: "Stored",
    entries: [],
    ...overrides,
  };
}

function buildRecord(day: number, { failure = null, ...overrides } = {}) {
  const { id, startedAt } = buildStoredSession(day);
  return {
    failure,
    revision: { id, startedAt, updatedAt: startedAt, whatHappened: "Unsent", entries: [], ...overrides },
  };
}

describe("overlaying unsent work", () => {
  test("a pending session is listed in date order", () => {
    const sessions = overlaySessionList(
      [buildStoredSession(3), buildStoredSession(1)],
      [buildRecord(2)],
      AUTHOR,
      {},
    );

    expect(sessions.map(({ id, syncState }) => `${id} ${syncState}`)).toEqual([
      "day-3 synced",
      "day-2 local",
      "day-1 synced",
    ]);
  });

  test("an edit that drops a goal leaves that goal's list", () => {
    const stored = buildStoredSession(1, { entries: [{ goalId: "goal" }] });

    expect(overlaySessionList([stored], [buildRecord(1)], AUTHOR, { goalId: "goal" })).toEqual([]);
  });

  test("a pending session is not listed under another author", () => {
    expect(overlaySessionList([], [buildRecord(1)], AUTHOR, { authorId: "other" })).toEqual([]);
  });

  test("a pending deletion hides the session", () => {
    expect(overlaySession(buildStoredSession(1), buildRecord(1, { deleted: true }), AUTHOR)).toBeUndefined();
  });

  test("a refused deletion shows the session again, with the reason", () => {
    const record = buildRecord(1, { deleted: true, failure: { kind: "refused", message: "Locked" } });

    expect(overlaySession(buildStoredSession(1), record, AUTHOR)).toMatchObject({
      whatHappened: "Stored",
      syncError: "Locked",
    });
  });

  test.each([
    { kind: "refused", expectedText: "Unsent" },
    { kind: "superseded", expectedText: "Stored" },
  ])("a $kind edit shows the $expectedText text as failed", ({ kind, expectedText }) => {
    const record = buildRecord(1, { failure: { kind, message: "" } });

    expect(overlaySession(buildStoredSession(1), record, AUTHOR)).toMatchObject({
      whatHappened: expectedText,
      syncState: "failed",
    });
  });

  test.each([
    { failure: { kind: "superseded" }, expected: true },
    { failure: { kind: "refused", code: "session-locked" }, expected: true },
    { failure: { kind: "refused", code: "org-required" }, expected: false },
    { failure: { kind: "transient" }, expected: false },
  ])("after $failure, needsResolution is $expected", ({ failure, expected }) => {
    expect(overlaySession(undefined, buildRecord(1, { failure }), AUTHOR)?.needsResolution).toBe(expected);
  });

  test("an edit that was refused for the lock does not hide the locked text", () => {
    const record = buildRecord(1, { failure: { kind: "refused", code: "session-locked" } });

    expect(overlaySession(buildStoredSession(1), record, AUTHOR)?.whatHappened).toBe("Stored");
  });

  test.each([
    { choice: { orgId: null }, expectedOrgId: "clinic" },
    { choice: { orgId: null, isPrivate: true }, expectedOrgId: null },
  ])(
    "an assigned author's unsent session with $choice is credited to $expectedOrgId",
    ({ choice, expectedOrgId }) => {
      const assignmentPeriods = [{ orgId: "clinic", from: "2026-01-01T00:00:00.000Z", to: null }];
      const author = { ...AUTHOR, assignments: { assignmentPeriods, timeZone: "UTC" } };

      expect(overlaySession(undefined, buildRecord(1, choice), author)?.orgId).toBe(expectedOrgId);
    },
  );

  test("an unsent edit still reports the session's hidden entries", () => {
    const stored = buildStoredSession(1, { hasHiddenEntries: true });

    expect(overlaySession(stored, buildRecord(1), AUTHOR)?.hasHiddenEntries).toBe(true);
  });

  test("an unsent edit does not move the lock later", () => {
    const stored = buildStoredSession(1);

    expect(overlaySession(stored, buildRecord(5), AUTHOR)?.lockedAt).toBe(stored.lockedAt);
  });
});

describe("merging a list with the recent sessions", () => {
  const buildSnapshot = (days: number[], fetchedAtMs: number) => ({
    sessions: days.map((day) => buildStoredSession(day)),
    isComplete: false,
    fetchedAtMs,
  });
  const mergeIds = (listed, recent) => mergeRecentSessions(listed, recent)?.map(({ id }) => id);

  test("a list that was never fetched falls back to them", () => {
    expect(mergeIds(undefined, buildSnapshot([2, 1], 1))).toEqual(["day-2", "day-1"]);
  });

  test("an older list gains new sessions, loses deleted ones and keeps earlier ones", () => {
    expect(mergeIds(buildSnapshot([4, 3, 1], 1), buildSnapshot([5, 3], 2))).toEqual([
      "day-5",
      "day-3",
      "day-1",
    ]);
  });

  test("a newer list is unchanged", () => {
    expect(mergeIds(buildSnapshot([4], 2), buildSnapshot([5, 3], 1))).toEqual(["day-4"]);
  });
});
