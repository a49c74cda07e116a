import { randomUUID } from "node:crypto";
import { request as httpRequest } from "node:http";
import { once } from "node:events";
import { LIMITS } from "@inchstones/core";
import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
  signUp,
} from "../../test/support/api";
import { buildImport, createImport, previewSheet } from "../../test/support/imports";
import { getInstantDaysAgo } from "../../test/support/progress";
import { describeWithEachStore } from "./support/servers";

const DATE = "2025-03-04";

describeWithEachStore("imports", (server) => {
  let owner, child, goal;
  beforeEach(async () => {
    ({ owner, child, goal } = await createFamily(server));
  });

  const readChildPath = (path: string, user = owner) =>
    readSuccessBody(user.get(`/children/${child.id}/${path}`));
  const postImport = (body: object) => owner.post(`/children/${child.id}/imports`, body);
  const listPoints = async () => (await readChildPath("progress?window=all")).goals[0].points;
  const listValues = async () => (await listPoints()).map(({ value }) => value);
  const logValue = (value: number, startedAt = `${DATE}T10:00:00Z`) =>
    logSession(owner, child.id, { startedAt, entries: [buildEntry(goal.id, value)] });

  test("entries count in progress, in the order given within a day", async () => {
    await postImport(
      buildImport(goal.id, [
        [DATE, 50],
        [DATE, 30],
        [DATE, 40],
        ["2025-03-01", 10],
      ]),
    ).expect(201);

    expect(await listValues()).toEqual([10, 50, 30, 40]);
  });

  test("entries are neither sessions nor hours", async () => {
    await postImport(buildImport(goal.id)).expect(201);

    const review = await readSuccessBody(
      owner.post(`/children/${child.id}/review`, { from: DATE, to: DATE }),
    );
    expect(review.sessionTime).toEqual([]);
    expect((await readChildPath("sessions")).sessions).toEqual([]);
  });

  test("each stored entry makes one equal entry a duplicate", async () => {
    await logValue(40);
    await postImport(buildImport(goal.id, [[DATE, 70]])).expect(201);

    const result = await createImport(
      owner,
      child.id,
      buildImport(goal.id, [
        [DATE, 40],
        [DATE, 40],
        [DATE, 70],
      ]),
    );

    expect(result).toMatchObject({
      entryCount: 1,
      skipped: [{ value: 40 }, { date: DATE, goalId: goal.id, value: 70 }],
    });
  });

  test("dates are those of the child's time zone", async () => {
    child = await createChild(owner, { timeZone: "Asia/Tokyo" });
    goal = await createGoal(owner, child.id);
    await logValue(40, "2025-03-03T23:00:00Z");

    await postImport(
      buildImport(goal.id, [
        [DATE, 40],
        [DATE, 50],
      ]),
    ).expect(201);

    expect(await listPoints()).toMatchObject([
      { value: 40 },
      { value: 50, startedAt: `${DATE}T03:00:00.000Z` },
    ]);
  });

  test.each([
    ["a value outside the scale", DATE, 101, "entries.1.value"],
    ["a future date", "2199-01-01", 50, "entries.1.date"],
  ])("%s refuses the whole import", async (_, date, value, field) => {
    const { body } = await postImport(
      buildImport(goal.id, [
        [DATE, 40],
        [date, value],
      ]),
    ).expect(400);

    expect(body.error.details).toMatchObject([{ field }]);
    expect(await listValues()).toEqual([]);
  });

  describe("with a new goal", () => {
    function buildRequest(value = 3) {
      const newGoal = {
        id: randomUUID(),
        areaKey: "behavioural",
        title: "Meltdowns",
        measureType: "count",
        baseline: 0,
        target: 0,
      };
      return { ...buildImport(newGoal.id, [[DATE, value]]), newGoals: [newGoal] };
    }
    const listNewGoals = async () => (await readChildPath("goals")).goals.filter(({ id }) => id !== goal.id);

    test("adds the goal with its entries", async () => {
      await postImport(buildRequest()).expect(201);

      expect(await listNewGoals()).toMatchObject([{ title: "Meltdowns", latestEntry: { value: 3 } }]);
    });

    test("a refused entry leaves no goal", async () => {
      await postImport(buildRequest(-1)).expect(400);

      expect(await listNewGoals()).toEqual([]);
    });

    test("a retry gives the first answer, also after the goal was edited", async () => {
      const request = buildRequest();
      const result = await createImport(owner, child.id, request);
      await owner.patch(`/goals/${request.newGoals[0].id}`, { title: "Hard moments" }).expect(200);

      expect(await createImport(owner, child.id, request)).toEqual(result);
    });

    test("a retry with another area is refused", async () => {
      const request = buildRequest();
      await postImport(request).expect(201);

      await postImport({ ...request, newGoals: [{ ...request.newGoals[0], areaKey: "sensory" }] }).expect(
        409,
      );
    });

    test("the id of a stored goal is refused", async () => {
      const newGoals = [{ ...buildRequest().newGoals[0], id: goal.id }];

      await postImport({ ...buildImport(goal.id), newGoals }).expect(403);
    });

    test.each([
      { access: "contributor", areaScope: [] },
      { access: "full", areaScope: ["motor"] },
    ])("a member with %j is refused", async (terms) => {
      const member = await addMember(server, owner, child.id, terms);

      await member
        .post(`/children/${child.id}/imports`, { ...buildImport(goal.id), newGoals: buildRequest().newGoals })
        .expect(403);
    });

    test("undo leaves the goal without entries", async () => {
      const { id } = await createImport(owner, child.id, buildRequest());

      await owner.delete(`/imports/${id}`).expect(204);

      expect(await listNewGoals()).toMatchObject([{ hasEntries: false }]);
    });
  });

  test("a retry gives the first answer and adds nothing", async () => {
    const input = buildImport(goal.id);
    const { body } = await postImport(input).expect(201);

    await postImport(input).expect(201, body);
    expect(await listValues()).toEqual([40]);
  });

  test("a retry with other values is refused, so that it is not taken for saved", async () => {
    const body = buildImport(goal.id, [[DATE, 40]]);
    await postImport(body).expect(201);

    await postImport({ ...buildImport(goal.id, [[DATE, 50]]), id: body.id }).expect(409);
  });

  test("an undo restores the goal's reading and success rule, and the news", async () => {
    const reader = await addMember(server, owner, child.id);
    await owner.patch(`/goals/${goal.id}`, { successRule: { sessions: 3 } }).expect(200);
    await logValue(30, getInstantDaysAgo(100));
    const readState = async () => ({
      trends: (await readChildPath("home", reader)).trends,
      goals: (await readChildPath("goals", reader)).goals,
      progress: (await readChildPath("progress?window=all", reader)).goals,
      news: (await readSuccessBody(reader.get("/activity"))).items,
      unreadCount: (await readSuccessBody(reader.get("/children"))).children[0].unreadCount,
    });
    const before = await readState();
    const values = [20, 25, 30, 40, 45, 55, 60, 70, 75, 85, 90, 95];
    const { id } = await createImport(
      owner,
      child.id,
      buildImport(
        goal.id,
        values.map((value, week) => [getInstantDaysAgo(84 - 7 * week).slice(0, 10), value]),
      ),
    );
    expect(await readState()).toMatchObject({
      trends: [{ overall: { verdict: "better" }, success: { met: true } }],
      unreadCount: before.unreadCount + 1,
    });

    await owner.delete(`/imports/${id}`).expect(204);

    expect(await readState()).toEqual(before);
  });

  test("undoing another member's import passes to the new owner", async () => {
    const parent = await addMember(server, owner, child.id, { role: "parent", access: "full" });
    const { id } = await createImport(
      await addMember(server, owner, child.id),
      child.id,
      buildImport(goal.id),
    );

    await readSuccessBody(owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId }));

    await owner.delete(`/imports/${id}`).expect(403);
    await parent.delete(`/imports/${id}`).expect(204);
  });

  test("an import follows its goal to another area", async () => {
    const therapist = await addMember(server, owner, child.id, { areaScope: [goal.areaKey] });
    const { id } = await createImport(therapist, child.id, buildImport(goal.id));

    await owner.patch(`/goals/${goal.id}`, { areaKey: "behavioural" }).expect(200);

    expect((await readChildPath("imports", therapist)).imports).toEqual([]);
    await therapist.delete(`/imports/${id}`).expect(403);
  });

  test("an undo removes only that import, and can be repeated", async () => {
    await postImport(buildImport(goal.id, [[DATE, 10]])).expect(201);
    const { id } = await createImport(owner, child.id, buildImport(goal.id));

    await owner.delete(`/imports/${id}`).expect(204);
    await owner.delete(`/imports/${id}`).expect(204);

    expect(await listValues()).toEqual([10]);
  });

  test("a replayed request does not bring an undone import back", async () => {
    const input = buildImport(goal.id);
    await postImport(input).expect(201);
    await owner.delete(`/imports/${input.id}`).expect(204);

    await postImport(input).expect(409);
  });

  test("a scoped member sees only the part of an import in their areas", async () => {
    const speechGoal = await createGoal(owner, child.id, { areaKey: "communication" });
    const member = await addMember(server, owner, child.id, { areaScope: ["communication"] });
    const input = buildImport(goal.id);
    await postImport({ ...input, entries: [...input.entries, ...buildImport(speechGoal.id).entries] }).expect(
      201,
    );
    await postImport(buildImport(goal.id, [[DATE, 10]])).expect(201);

    expect((await readChildPath("imports", member)).imports).toMatchObject([
      { authorName: owner.displayName, entryCount: 1, goals: [{ goalId: speechGoal.id }], canUndo: false },
    ]);
  });

  test("takes as many entries as the limit, and names the limit beyond that", async () => {
    const buildEntries = (count: number) => buildImport(goal.id, Array(count).fill([DATE, 40]));

    const { body } = await postImport(buildEntries(LIMITS.entriesPerImport + 1)).expect(400);
    expect(body.error.message).toContain("20,000");
    await postImport(buildEntries(LIMITS.entriesPerImport)).expect(201);
  });

  test.each(["en", "es"])(
    "the CSV export in %s reads back, with logged and imported entries",
    async (language) => {
      await logValue(12.345, "2025-03-05T10:00:00Z");
      await logSession(owner, child.id);
      await postImport(buildImport(goal.id)).expect(201);
      const { text } = await owner
        .get(`/children/${child.id}/export.csv`)
        .set("Accept-Language", language)
        .expect(200);

      expect(await readSuccessBody(previewSheet(owner, child.id, text))).toMatchObject({
        entries: [
          { date: DATE, column: goal.title, value: 40 },
          { date: "2025-03-05", column: goal.title, value: 12.345 },
        ],
        problems: [],
        questions: [],
      });
    },
  );

  /** Sends only the headers, so a response shows that the server did not wait for the body. */
  async function readEarlyStatus(token: string, byteCount: number) {
    const headers = {
      Authorization: `Bearer ${token}`,
      "Content-Type": "text/csv",
      "Content-Length": byteCount,
    };
    const request = httpRequest(`${server.url}/children/${child.id}/imports/preview`, {
      method: "POST",
      headers,
    });
    request.flushHeaders();
    const [response] = await once(request, "response");
    request.destroy();
    return response.statusCode;
  }

  test("a stranger's upload is refused before its body is read", async () => {
    expect(await readEarlyStatus((await signUp(server)).token, 100)).toBe(403);
  });

  test("an oversized upload is refused before its body is read", async () => {
    expect(await readEarlyStatus(owner.token, LIMITS.importBytes + 1)).toBe(413);
  });

  test("the refusal of an oversized upload names the limit", async () => {
    const { body } = await previewSheet(owner, child.id, Buffer.alloc(LIMITS.importBytes + 1)).expect(413);

    expect(body.error.message).toContain("5 MB");
  });
});
