import { randomUUID } from "node:crypto";
import { HOUR_MS, sessionSummarySchema } from "@inchstones/core";
import { addMember, buildEntry, createFamily, createGoal, logSession } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";
import { buildInstant, createCircle, listSessionIds, readSession } from "./support/sessions";

describeWithEachStore("session lists", (server) => {
  let owner, child, motorGoal, speechGoal, therapist, caregiver, sessions;
  beforeAll(async () => {
    ({ owner, child, motorGoal, speechGoal, therapist } = await createCircle(server, ["communication"]));
    caregiver = await addMember(server, owner, child.id, {
      role: "caregiver",
      displayName: "Test Caregiver",
    });
    const logAtHour = (author, hour, goals) =>
      logSession(author, child.id, {
        startedAt: buildInstant(hour * HOUR_MS),
        nextSteps: "Keep going",
        entries: goals.map((goal) => buildEntry(goal.id, 50, { note: `${goal.areaKey} note` })),
      });
    sessions = {
      speech: await logAtHour(owner, -4, [speechGoal]),
      motor: await logAtHour(caregiver, -1, [motorGoal]),
      therapistSpeech: await logAtHour(therapist, -6, [speechGoal]),
      empty: await logAtHour(owner, -2, []),
      therapistEmpty: await logAtHour(therapist, -5, []),
      mixed: await logAtHour(owner, -3, [motorGoal, speechGoal]),
    };
  });

  const getIds = (...names) => names.map((name) => sessions[name].id);

  describe("the compact view", () => {
    async function listRows(user, childId, query = "") {
      return (await user.get(`/children/${childId}/sessions?view=compact${query}`).expect(200)).body.sessions;
    }

    test("gives a scoped member nothing that the full list withholds", async () => {
      const { body } = await therapist.get(`/children/${child.id}/sessions`);

      const rows = await listRows(therapist, child.id);

      expect(
        body.sessions.map((session) => ({ ...session, entryCount: session.entries.length })),
      ).toMatchObject(rows);
    });

    test("pages as the full list does, the same when it is read again", async () => {
      const path = `/children/${child.id}/sessions?limit=4`;
      const { body } = await owner.get(`${path}&view=compact`);

      expect(body.nextCursor).toBe((await owner.get(path)).body.nextCursor);
      await owner.get(`${path}&view=compact`).expect(200, body);
      expect((await owner.get(`${path}&view=compact&cursor=${body.nextCursor}`)).body.nextCursor).toBeNull();
    });

    test("shows the new name of an author that it has listed", async () => {
      const family = await createFamily(server);
      await logSession(family.owner, family.child.id);
      await listRows(family.owner, family.child.id);

      await family.owner.patch("/account", { displayName: "Renamed" }).expect(200);

      expect(await listRows(family.owner, family.child.id)).toMatchObject([{ authorName: "Renamed" }]);
    });

    test("shows an edit of a text that it has listed", async () => {
      const family = await createFamily(server);
      const { id } = await logSession(family.owner, family.child.id, { whatHappened: "Before" });
      await listRows(family.owner, family.child.id);

      await logSession(family.owner, family.child.id, {
        id,
        whatHappened: "After",
        updatedAt: new Date(Date.now() + HOUR_MS).toISOString(),
      });

      expect(await listRows(family.owner, family.child.id)).toMatchObject([{ whatHappened: "After" }]);
    });

    test.each([
      ["an entry", ({ entries }) => ({ voidEntryIds: [entries[0].id] }), { entries: [{ voided: true }] }],
      ["a session", () => ({ voidSession: true }), { voided: true }],
    ])("shows that %s that it has listed was voided", async (_name, buildVoidFields, expectedRow) => {
      const family = await createFamily(server);
      const session = await logSession(family.owner, family.child.id, {
        startedAt: buildInstant(-200 * HOUR_MS),
        entries: [buildEntry(family.goal.id, 50)],
      });
      await listRows(family.owner, family.child.id);

      await family.owner
        .post(`/sessions/${session.id}/addenda`, { body: "A correction", ...buildVoidFields(session) })
        .expect(201);

      expect(await listRows(family.owner, family.child.id)).toMatchObject([expectedRow]);
    });

    test("cuts the text between characters", async () => {
      const family = await createFamily(server);
      await logSession(family.owner, family.child.id, { whatHappened: `a${"🙂".repeat(200)}` });

      expect(await listRows(family.owner, family.child.id)).toMatchObject([
        { whatHappened: `a${"🙂".repeat(79)}...` },
      ]);
    });

    test("has the first three entries, or that of the filtered goal", async () => {
      const family = await createFamily(server);
      const goals = await Promise.all([1, 2, 3, 4].map(() => createGoal(family.owner, family.child.id)));
      await logSession(family.owner, family.child.id, {
        entries: goals.map(({ id }, index) => buildEntry(id, index)),
      });

      expect(await listRows(family.owner, family.child.id)).toMatchObject([
        { entryCount: 4, entries: [{ value: 0 }, { value: 1 }, { value: 2 }] },
      ]);
      expect(await listRows(family.owner, family.child.id, `&goalId=${goals[3].id}`)).toMatchObject([
        { entryCount: 4, entries: [{ value: 3 }] },
      ]);
    });
  });

  describe("without a scope", () => {
    test("every session is listed, newest start first", async () => {
      expect(await listSessionIds(owner, child.id)).toEqual(
        getIds("motor", "empty", "mixed", "speech", "therapistEmpty", "therapistSpeech"),
      );
    });

    test("a summary is the session without entry notes and addenda", async () => {
      const { body } = await owner.get(`/children/${child.id}/sessions?limit=1`);

      expect(body.sessions).toEqual([sessionSummarySchema.parse(sessions.motor)]);
    });

    test("the detail list has whole sessions", async () => {
      const { body } = await owner.get(`/children/${child.id}/session-details?goalId=${motorGoal.id}`);

      expect(body).toEqual({ sessions: [sessions.motor, sessions.mixed], nextCursor: null });
    });

    test("filtered by goal", async () => {
      expect(await listSessionIds(owner, child.id, { goalId: motorGoal.id })).toEqual(
        getIds("motor", "mixed"),
      );
    });

    test("filtered by author", async () => {
      expect(await listSessionIds(owner, child.id, { authorId: caregiver.id })).toEqual(getIds("motor"));
    });

    test("filtered by goal and author", async () => {
      const query = { goalId: speechGoal.id, authorId: owner.id };

      expect(await listSessionIds(owner, child.id, query)).toEqual(getIds("mixed", "speech"));
    });

    test("authors are sorted by name", async () => {
      const { body } = await owner.get(`/children/${child.id}/session-authors`);

      expect(body.authors).toEqual(
        [caregiver, owner, therapist].map(({ id, displayName }) => ({ id, displayName })),
      );
    });
  });

  describe("a scoped member", () => {
    test("lists their own sessions and those with an entry in scope", async () => {
      expect(await listSessionIds(therapist, child.id)).toEqual(
        getIds("mixed", "speech", "therapistEmpty", "therapistSpeech"),
      );
    });

    test("reads a session whose entries are all in scope", async () => {
      expect(await readSession(therapist, sessions.speech.id)).toEqual(sessions.speech);
    });

    test.each(["sessions", "session-details"])(
      "sees no text or other entry of a mixed session in %s",
      async (path) => {
        const { body } = await therapist.get(`/children/${child.id}/${path}?limit=1`);

        expect(body.sessions).toMatchObject([
          {
            textShared: false,
            whatHappened: null,
            nextSteps: null,
            rating: null,
            entries: [{ goalId: speechGoal.id }],
          },
        ]);
      },
    );

    test("reads only the entry in scope of a mixed session", async () => {
      expect(await readSession(therapist, sessions.mixed.id)).toMatchObject({
        whatHappened: null,
        entries: [{ note: "communication note" }],
      });
    });

    test.each(["motor", "empty"])(
      "gets the same 403 for the %s session as for an unknown id",
      async (name) => {
        const { body } = await therapist.get(`/sessions/${randomUUID()}`);

        await therapist.get(`/sessions/${sessions[name].id}`).expect(403, body);
      },
    );

    test("finds nothing with a goal filter out of scope", async () => {
      expect(await listSessionIds(therapist, child.id, { goalId: motorGoal.id })).toEqual([]);
    });

    test("finds only visible sessions with an author filter", async () => {
      expect(await listSessionIds(therapist, child.id, { authorId: owner.id })).toEqual(
        getIds("mixed", "speech"),
      );
    });

    test("is not told of an author whose sessions are all hidden", async () => {
      const { body } = await therapist.get(`/children/${child.id}/session-authors`);

      expect(body.authors.map((author) => author.id)).toEqual([owner.id, therapist.id]);
    });

    test("sees the last session date of their own view", async () => {
      const { body } = await therapist.get(`/children/${child.id}`);

      expect(body.child.lastSessionAt).toBe(sessions.mixed.startedAt);
    });

    test("whose areas have no goals sees no one else's sessions", async () => {
      const member = await addMember(server, owner, child.id, { areaScope: ["sensory"] });

      expect(await listSessionIds(member, child.id)).toEqual([]);
    });
  });

  describe("another family", () => {
    test.each(["sessions", "session-details", "session-authors"])("gets a 403 for %s", async (path) => {
      await (await createFamily(server)).owner.get(`/children/${child.id}/${path}`).expect(403);
    });

    test("gets a 403 for a session", async () => {
      await (await createFamily(server)).owner.get(`/sessions/${sessions.speech.id}`).expect(403);
    });

    test("finds nothing by filtering its own list with this child's goal", async () => {
      const family = await createFamily(server);

      expect(await listSessionIds(family.owner, family.child.id, { goalId: motorGoal.id })).toEqual([]);
    });
  });

  describe("paging", () => {
    test.each(["owner", "therapist"])(
      "the %s gets each session once when starts are equal",
      async (reader) => {
        const circle = await createCircle(server, ["communication", "motor"]);
        const startedAt = buildInstant(0);
        const entries = [buildEntry(circle.speechGoal.id, 50), buildEntry(circle.motorGoal.id, 50)];
        const ids = Array.from({ length: 4 }, () => randomUUID())
          .sort()
          .reverse();
        for (const id of ids) await logSession(circle.therapist, circle.child.id, { id, startedAt, entries });
        const path = `/children/${circle.child.id}/sessions?limit=2`;

        const { body: firstPage } = await circle[reader].get(path);
        const { body: lastPage } = await circle[reader].get(`${path}&cursor=${firstPage.nextCursor}`);

        expect([...firstPage.sessions, ...lastPage.sessions].map((session) => session.id)).toEqual(ids);
        expect(lastPage.nextCursor).toBeNull();
      },
    );

    test.each(["cursor=x", `cursor=0000-01-01T00:00:00Z_${randomUUID()}`, "limit=201", "goalId=1"])(
      "an invalid query is a 400 (%#)",
      async (query) => {
        await owner.get(`/children/${child.id}/sessions?${query}`).expect(400);
      },
    );
  });
});
