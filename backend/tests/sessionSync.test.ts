import { DAY_MS, EDIT_WINDOW_MS, HOUR_MS, MINUTE_MS, sessionSchema } from "@inchstones/core";
import {
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  logSession,
  syncSession,
} from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";
import {
  buildDeletion,
  buildEdit,
  buildInstant,
  buildLockedStart,
  listSessionIds,
  readSession,
  syncBatch,
} from "./support/sessions";

const YEAR_MS = 365 * DAY_MS;

describeWithEachStore("session sync", (server) => {
  let owner, child, goal;
  beforeEach(async () => {
    ({ owner, child, goal } = await createFamily(server));
  });
  afterEach(() => jest.restoreAllMocks());

  async function syncNewSession(overrides = {}) {
    const revision = buildSession(child.id, { entries: [buildEntry(goal.id, 50)], ...overrides });
    expect(await syncSession(owner, revision)).toMatchObject({ status: "synced" });
    return revision;
  }

  describe("creating and editing", () => {
    test("a new session is stored as sent, with the caller as its author", async () => {
      const revision = await syncNewSession({ entries: [buildEntry(goal.id, 62.5, { note: "Left hand" })] });

      expect(await readSession(owner, revision.id)).toMatchObject({ ...revision, authorId: owner.id });
    });

    test("the result holds the session as it is read later", async () => {
      const session = await logSession(owner, child.id, {
        entries: [buildEntry(goal.id, 50, { note: "Calm" })],
      });

      expect(session).toEqual(sessionSchema.parse(await readSession(owner, session.id)));
    });

    test("an edit adds, changes, removes and reorders entries", async () => {
      const [removedGoal, addedGoal] = [await createGoal(owner, child.id), await createGoal(owner, child.id)];
      const revision = await syncNewSession({
        entries: [buildEntry(goal.id, 10, { note: "First" }), buildEntry(removedGoal.id, 20)],
      });
      const entries = [buildEntry(addedGoal.id, 30, { note: "Added" }), buildEntry(goal.id, 40)];

      await syncSession(owner, buildEdit(revision, { entries }));

      expect((await readSession(owner, revision.id)).entries).toMatchObject(entries);
    });

    test("an edit of the start moves the session's entries too", async () => {
      const revision = await syncNewSession();
      const startedAt = buildInstant(-DAY_MS);

      await syncSession(owner, buildEdit(revision, { startedAt }));

      expect((await owner.get(`/goals/${goal.id}`)).body.goal.latestEntry.startedAt).toBe(startedAt);
    });

    test.each([
      ["2026-11-01T01:06:00-05:00", "2026-11-01T06:06:00.000Z"],
      ["2026-11-01T01:06:00-06:00", "2026-11-01T07:06:00.000Z"],
    ])("%s, in Chicago's repeated hour, reads back as %s", async (startedAt, expected) => {
      server.clock.setTime("2026-11-01T12:00:00Z");

      const { id } = await syncNewSession({ startedAt });

      expect((await readSession(owner, id)).startedAt).toBe(expected);
    });
  });

  describe("conflicts", () => {
    test.each([
      ["a later stamp wins", 1, "synced", "Second"],
      ["an equal stamp keeps the stored session", 0, "superseded", "First"],
      ["an earlier stamp keeps the stored session", -1, "superseded", "First"],
    ])("%s", async (_title, offsetMs, status, whatHappened) => {
      const revision = await syncNewSession({ whatHappened: "First", updatedAt: buildInstant(-HOUR_MS) });
      const updatedAt = new Date(Date.parse(revision.updatedAt) + offsetMs).toISOString();

      const result = await syncSession(owner, { ...revision, whatHappened: "Second", updatedAt });

      expect(result).toMatchObject({ status, session: { whatHappened } });
      expect(await readSession(owner, revision.id)).toMatchObject({ whatHappened });
    });

    test("a stamp a year ahead does not block a later correction", async () => {
      const revision = await syncNewSession({ updatedAt: buildInstant(YEAR_MS) });
      server.clock.advanceTime(2 * MINUTE_MS);

      const result = await syncSession(owner, { ...revision, rating: 1, updatedAt: buildInstant(MINUTE_MS) });

      expect(result).toMatchObject({ status: "synced", session: { rating: 1 } });
    });

    test("two capped revisions in the same millisecond apply in order", async () => {
      const now = new Date();
      jest.spyOn(server.clock, "now").mockReturnValue(now);
      const revision = buildSession(child.id, { updatedAt: buildInstant(YEAR_MS) });

      const [, result] = await syncBatch(owner, [revision, buildEdit(revision, { rating: 1 })]);

      expect(result).toMatchObject({
        status: "synced",
        session: { rating: 1, updatedAt: now.toISOString() },
      });
    });
  });

  describe("replays", () => {
    test("the latest revision is synced and writes nothing", async () => {
      const revision = await syncNewSession({ updatedAt: buildInstant(YEAR_MS) });
      const { sessions } = await server.readTables();
      server.clock.advanceTime(MINUTE_MS);

      expect((await syncSession(owner, revision)).status).toBe("synced");
      expect((await server.readTables()).sessions).toEqual(sessions);
    });

    test("an earlier revision with a future stamp does not undo a newer one", async () => {
      const revision = await syncNewSession({ updatedAt: buildInstant(YEAR_MS) });
      server.clock.advanceTime(2 * MINUTE_MS);
      await syncSession(owner, { ...revision, rating: 1, updatedAt: buildInstant(MINUTE_MS) });

      expect((await syncSession(owner, revision)).status).toBe("superseded");
      expect((await readSession(owner, revision.id)).rating).toBe(1);
    });

    test("key order and explicit defaults do not make a new revision", async () => {
      const revision = await syncNewSession({ updatedAt: buildInstant(-HOUR_MS) });
      const reordered = Object.fromEntries(Object.entries(revision).reverse());

      expect((await syncSession(owner, { ...reordered, deleted: false, orgId: null })).status).toBe("synced");
    });

    test("the latest revision is synced after the lock", async () => {
      const revision = await syncNewSession({ startedAt: buildLockedStart() });

      expect((await syncSession(owner, revision)).status).toBe("synced");
    });
  });

  describe("the lock", () => {
    test.each([
      ["an edit", (revision) => buildEdit(revision, { rating: 1 })],
      ["a deletion", buildDeletion],
    ])("%s that was made in time but arrives after it is refused", async (_title, buildRevision) => {
      const revision = await syncNewSession();
      server.clock.advanceTime(EDIT_WINDOW_MS + MINUTE_MS);

      const result = await syncSession(owner, buildRevision(revision));

      expect(result).toMatchObject({ status: "refused", error: { code: "session-locked" } });
      expect((await readSession(owner, revision.id)).rating).toBe(revision.rating);
    });

    test("moving the start later does not move it", async () => {
      const revision = await syncNewSession({ startedAt: buildInstant(-6 * DAY_MS) });

      await syncSession(owner, buildEdit(revision, { startedAt: buildInstant(0) }));

      const { lockedAt } = await readSession(owner, revision.id);
      expect(Date.parse(lockedAt)).toBe(Date.parse(revision.startedAt) + EDIT_WINDOW_MS);
    });

    test("it counts from the arrival when the start is in the future", async () => {
      const { lockedAt, createdAt } = await logSession(owner, child.id, { startedAt: buildInstant(HOUR_MS) });

      expect(Date.parse(lockedAt)).toBe(Date.parse(createdAt) + EDIT_WINDOW_MS);
    });
  });

  describe("deleting", () => {
    test("only a tombstone is left", async () => {
      const revision = await syncNewSession();

      expect(await syncSession(owner, buildDeletion(revision))).toEqual({
        id: revision.id,
        status: "synced",
      });

      const tableNames = Object.entries(await server.readTables())
        .filter(([, rows]) => JSON.stringify(rows).includes(revision.id))
        .map(([name]) => name);
      expect(tableNames).toEqual(["sessionTombstones"]);
    });

    test("a later edit does not bring the session back", async () => {
      const revision = await syncNewSession();
      await syncSession(owner, buildDeletion(revision));

      const result = await syncSession(owner, { ...revision, updatedAt: buildInstant(HOUR_MS) });

      expect(result).toMatchObject({ status: "superseded", error: { code: "session-deleted" } });
      expect(await listSessionIds(owner, child.id)).toEqual([]);
    });

    test("a deletion that arrives before its session stops it", async () => {
      const revision = buildSession(child.id);

      const results = await syncBatch(owner, [buildDeletion(revision), revision]);

      expect(results).toMatchObject([{ status: "synced" }, { status: "superseded" }]);
      expect(await listSessionIds(owner, child.id)).toEqual([]);
    });

    test("a replayed deletion is synced", async () => {
      const deletion = buildDeletion(await syncNewSession());

      expect(await syncBatch(owner, [deletion, deletion])).toMatchObject([
        { status: "synced" },
        { status: "synced" },
      ]);
    });

    test("a deletion older than the stored revision is superseded", async () => {
      const revision = await syncNewSession();

      const result = await syncSession(owner, buildDeletion(revision, { updatedAt: buildInstant(-HOUR_MS) }));

      expect(result).toMatchObject({ status: "superseded", session: { id: revision.id } });
    });
  });
});
