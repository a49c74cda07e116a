import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, LIMITS } from "@inchstones/core";
import {
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  logSession,
  syncSession,
} from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";
import { buildEdit, buildInstant, readSession, syncBatch } from "./support/sessions";

describeWithEachStore("session input", (server) => {
  let owner, child, goals;
  beforeAll(async () => {
    const family = await createFamily(server);
    ({ owner, child } = family);
    goals = {
      percent: family.goal,
      rating: await createGoal(owner, child.id, { measureType: "rating", baseline: 1, target: 5 }),
      count: await createGoal(owner, child.id, { measureType: "count" }),
    };
  });
  afterEach(() => jest.restoreAllMocks());

  const syncEntry = (goal, value, overrides = {}) =>
    syncSession(owner, buildSession(child.id, { entries: [buildEntry(goal.id, value, overrides)] }));

  describe("a batch", () => {
    test("answers each item in order, and an invalid one stops no other", async () => {
      const [first, invalid, last] = [
        buildSession(child.id),
        buildSession(child.id, { rating: 6 }),
        buildSession(child.id),
      ];

      expect(await syncBatch(owner, [first, invalid, null, "text", last])).toMatchObject([
        { id: first.id, status: "synced" },
        { id: invalid.id, status: "refused" },
        { id: null, status: "refused" },
        { id: null, status: "refused" },
        { id: last.id, status: "synced" },
      ]);
    });

    test("over the limit is a 400 that names the limit", async () => {
      const sessions = Array.from({ length: LIMITS.sessionsPerBatch + 1 }, () => buildSession(child.id));

      const { body } = await owner.post("/sessions/sync", { sessions }).expect(400);

      expect(body.error.message).toContain("up to 50");
    });

    test("is a 503, not a refusal, during a database outage", async () => {
      const outage = Object.assign(new Error("terminating connection"), { code: "57P01" });
      jest.spyOn(server.context.store.sessionSync, "insertSession").mockRejectedValue(outage);

      await owner.post("/sessions/sync", { sessions: [buildSession(child.id)] }).expect(503);
    });

    test("continues after an unexpected failure of one item", async () => {
      jest
        .spyOn(server.context.store.sessionSync, "insertSession")
        .mockRejectedValueOnce(new Error("unexpected"));

      const results = await syncBatch(owner, [buildSession(child.id), buildSession(child.id)]);

      expect(results).toMatchObject([
        { status: "refused", error: { code: "internal" } },
        { status: "synced" },
      ]);
    });
  });

  describe("session fields", () => {
    test.each([
      ["durationMin", "1 to 1,440", 1441],
      ["rating", "1 to 5", 2.5],
      ["whatHappened", "10,000", "x".repeat(10_001)],
      ["startedAt", "1 day ahead", buildInstant(DAY_MS + HOUR_MS)],
      ["startedAt", "1900", "0000-01-01T00:00:00Z"],
    ])("%s is refused with the limit %s", async (field, limit, value) => {
      const { error } = await syncSession(owner, buildSession(child.id, { [field]: value }));

      expect(error.details).toEqual([
        {
          field,
          message: expect.stringContaining(limit),
          key: expect.any(String),
          params: expect.any(Object),
        },
      ]);
    });

    test("text with a NUL, a lone surrogate, quotes and emoji reads back unchanged", async () => {
      const text = 'a\u0000b \ud800 \'); -- "مرحبا" 👩🏽‍⚕️';

      const { id } = await logSession(owner, child.id, {
        whatHappened: text,
        entries: [buildEntry(goals.percent.id, 1, { note: text })],
      });

      expect(await readSession(owner, id)).toMatchObject({ whatHappened: text, entries: [{ note: text }] });
    });

    test("upper-case ids are the same as lower-case ones", async () => {
      const id = randomUUID();

      await logSession(owner, child.id.toUpperCase(), {
        id: id.toUpperCase(),
        entries: [buildEntry(goals.percent.id.toUpperCase(), 1, { note: "Kept" })],
      });

      expect(await readSession(owner, id)).toMatchObject({ id, entries: [{ note: "Kept" }] });
    });

    test("fields that the server sets are ignored", async () => {
      const { id } = await logSession(owner, child.id, {
        authorId: randomUUID(),
        orgId: randomUUID(),
        voided: true,
      });

      expect(await readSession(owner, id)).toMatchObject({ authorId: owner.id, orgId: null, voided: false });
    });
  });

  describe("entries", () => {
    test.each([
      ["percent", 0, "synced"],
      ["percent", Number.MIN_VALUE, "synced"],
      ["percent", 100.1, "refused"],
      ["rating", 5, "synced"],
      ["rating", 0, "refused"],
      ["rating", 2.5, "refused"],
      ["count", 100_000, "synced"],
      ["count", 14 / 6, "synced"],
      ["count", 100_001, "refused"],
      ["count", -1, "refused"],
    ])("a %s value of %d is %s", async (measureType, value, expectedStatus) => {
      expect((await syncEntry(goals[measureType], value)).status).toBe(expectedStatus);
    });

    test("a rating queued before the goal became a percent is refused", async () => {
      const { error } = await syncEntry(goals.percent, 4, { measureType: "rating" });

      expect(error.code).toBe("measure-type-changed");
    });

    test.each([
      ["omitted", undefined, "Used both hands"],
      ["empty", "", ""],
    ])("an edit of a listed session with the note %s", async (_title, note, expectedNote) => {
      const { session } = await syncEntry(goals.percent, 50, { note: "Used both hands" });
      const { body } = await owner.get(`/children/${session.childId}/sessions`);
      const summary = body.sessions.find(({ id }) => id === session.id);

      await syncSession(owner, buildEdit(summary, { entries: [{ ...summary.entries[0], value: 60, note }] }));

      expect((await readSession(owner, session.id)).entries).toMatchObject([
        { value: 60, note: expectedNote },
      ]);
    });

    test("two entries for one goal are refused", async () => {
      const entries = [buildEntry(goals.count.id, 1), buildEntry(goals.count.id, 2)];

      const { error } = await syncSession(owner, buildSession(child.id, { entries }));

      expect(error.message).toBe("A session takes one entry per goal.");
    });

    test.each(["achieved", "archived"])("an %s goal accepts an entry", async (status) => {
      const goal = await createGoal(owner, child.id);
      await owner.patch(`/goals/${goal.id}`, { status }).expect(200);

      expect((await syncEntry(goal, 50)).status).toBe("synced");
    });
  });

  describe("trials", () => {
    test("a rounded value is stored as the exact share", async () => {
      const trials = { independent: 2, prompted: 1, missed: 0 };

      const { id } = await syncEntry(goals.percent, 66.7, { trials });

      expect((await readSession(owner, id)).entries).toMatchObject([{ value: 200 / 3, trials }]);
    });

    test.each([
      ["The value does not match the tally.", "percent", 80, { independent: 7, prompted: 2, missed: 1 }],
      ["A tally needs at least one try.", "percent", 0, { independent: 0, prompted: 0, missed: 0 }],
      ["Only a percent goal can have a tally.", "count", 70, { independent: 7, prompted: 2, missed: 1 }],
    ])("refusal: %s", async (expectedMessage, measureType, value, trials) => {
      expect((await syncEntry(goals[measureType], value, { trials })).error.message).toBe(expectedMessage);
    });
  });
});
