import { randomUUID } from "node:crypto";
import { DAY_MS, LIMITS, REVIEW_LIMITS } from "@inchstones/core";
import {
  addMember,
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
  syncSession,
} from "../../test/support/api";
import { buildImport, createImport } from "../../test/support/imports";
import { createNote } from "../../test/support/notes";
import { getInstantDaysAgo } from "../../test/support/progress";
import { buildReview, createReview, issueReview, readReview, saveComment } from "../../test/support/reviews";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("a saved review", (server) => {
  let owner, child, goal, therapist, review;

  beforeEach(async () => {
    ({ owner, child, goal } = await createFamily(server));
    therapist = await addMember(server, owner, child.id, { access: "full", areaScope: ["motor"] });
    review = await createReview(owner, child.id);
  });

  function logValue(value: number, daysAgo: number) {
    const entries = [buildEntry(goal.id, value)];
    return logSession(therapist, child.id, { startedAt: getInstantDaysAgo(daysAgo), entries });
  }

  function reviseSession({ id, startedAt }, fields: object) {
    server.clock.advanceTime(1000);
    const updatedAt = server.clock.now().toISOString();
    return syncSession(therapist, buildSession(child.id, { id, startedAt, updatedAt, ...fields }));
  }

  function setTherapistAreas(areaScope: string[]) {
    return owner.patch(`/children/${child.id}/members/${therapist.membershipId}`, { areaScope }).expect(200);
  }

  async function listCommentBodies(reader, { id } = review) {
    return (await readReview(reader, id)).comments.map(({ body }) => body).sort();
  }

  test("covers a scoped member's own areas by default", async () => {
    const { id } = await createReview(therapist, child.id);

    expect((await readReview(owner, id)).areaKeys).toEqual(["motor"]);
  });

  test("cannot end before it starts", async () => {
    await owner.post(`/children/${child.id}/reviews`, buildReview({ to: "2020-01-01" })).expect(400);
  });

  test("signs a comment with its author's name and profession", async () => {
    await therapist.patch("/account", { profession: "Physiotherapist" }).expect(200);
    await saveComment(therapist, review.id, { goalId: goal.id, body: "Steadier" });

    expect((await readReview(owner, review.id)).comments).toMatchObject([
      { body: "Steadier", authorName: therapist.displayName, profession: "Physiotherapist" },
    ]);
  });

  test("drops a comment that is emptied", async () => {
    await saveComment(owner, review.id, { body: "Oops" });
    await saveComment(owner, review.id, { body: " " });

    expect(await listCommentBodies(owner)).toEqual([]);
  });

  test("drops a former member's comment that the owner removes", async () => {
    await saveComment(therapist, review.id, { goalId: goal.id, body: "About another child" });
    const [comment] = (await readReview(owner, review.id)).comments;
    await saveComment(owner, review.id, { body: "Mornings are calmer" });
    await readSuccessBody(owner.delete(`/children/${child.id}/members/${therapist.membershipId}`));

    await owner.delete(`/reviews/${review.id}/comments/${comment.id}`).expect(204);

    expect(await listCommentBodies(owner)).toEqual(["Mornings are calmer"]);
  });

  test("cannot be discarded by a therapist once others have written in it", async () => {
    const { id } = await createReview(therapist, child.id);
    await saveComment(owner, id, { body: "Our words" });

    await therapist.delete(`/reviews/${id}`).expect(409);
  });

  describe("at its limits", () => {
    afterEach(() => jest.restoreAllMocks());

    test("refuses another comment, but not a change to one", async () => {
      jest.replaceProperty(REVIEW_LIMITS, "comments", 1);
      await saveComment(owner, review.id, { body: "First" });

      const { body } = await therapist.patch(`/reviews/${review.id}/comments`, { body: "Second" });
      await saveComment(owner, review.id, { body: "Changed" });

      expect(body.error).toMatchObject({ code: "limit-reached", params: { max: 1 } });
      expect(await listCommentBodies(owner)).toEqual(["Changed"]);
    });

    test.each(["entries", "snapshotBytes"])("stays a draft with too many %s", async (limitName) => {
      jest.replaceProperty(REVIEW_LIMITS, limitName, 1);
      await logValue(40, 3);
      await logValue(50, 2);

      const { body } = await owner.post(`/reviews/${review.id}/issue`);

      expect(body.error).toMatchObject({ code: "limit-reached", key: "reviews.errors.tooLarge" });
      expect((await readReview(owner, review.id)).status).toBe("draft");
    });
  });

  test("leaves a member whose access has ended out of its team", async () => {
    const endsOn = server.clock.now().toISOString().slice(0, 10);
    await owner.patch(`/children/${child.id}/members/${therapist.membershipId}`, { endsOn }).expect(200);

    server.clock.advanceTime(2 * DAY_MS);

    expect((await readReview(owner, review.id)).team).toMatchObject([{ role: "owner" }]);
  });

  test("does not name a former member to a reader who sees only a part of it", async () => {
    const reader = await addMember(server, owner, child.id, { access: "viewer", areaScope: ["sensory"] });
    await logValue(40, 3);
    await issueReview(owner, review.id);

    await readSuccessBody(owner.delete(`/children/${child.id}/members/${therapist.membershipId}`));

    expect((await readReview(owner, review.id)).team).toHaveLength(2);
    expect((await readReview(reader, review.id)).team).toMatchObject([{ role: "owner" }]);
  });

  describe("asks for comments", () => {
    async function listRequestedIds(member) {
      const { items } = await readSuccessBody(member.get("/activity"));
      return items.filter(({ kind }) => kind === "review-request").map(({ id }) => id);
    }

    test("once, and only of those who write in its areas", async () => {
      const viewer = await addMember(server, owner, child.id, { access: "viewer" });
      await createReview(owner, child.id, { areaKeys: ["sensory"] });
      await setTherapistAreas(["motor", "cognitive"]);

      expect(await listRequestedIds(therapist)).toEqual([review.id]);
      expect(await listRequestedIds(viewer)).toEqual([]);
    });

    test.each([
      ["the member has written", () => saveComment(therapist, review.id, { body: "Continue" })],
      ["it is issued", () => issueReview(owner, review.id)],
    ])("until %s", async (_label, closeRequest) => {
      await closeRequest();

      expect(await listRequestedIds(therapist)).toEqual([]);
    });
  });

  describe("once issued", () => {
    test("has the figures of its preview", async () => {
      await logValue(40, 3);
      const draft = await readReview(owner, review.id);

      expect(await issueReview(owner, review.id)).toMatchObject({
        goals: draft.goals,
        sessionTime: draft.sessionTime,
      });
      expect(draft.goals[0].progress.authorAverages).toMatchObject([{ authorName: therapist.displayName }]);
    });

    test("is not altered by new sessions, edits or changed goals", async () => {
      const session = await logValue(40, 3);
      const issued = await issueReview(owner, review.id);

      await reviseSession(await logValue(90, 2), { deleted: true });
      await logValue(95, 1);
      await reviseSession(session, { entries: [buildEntry(goal.id, 10)] });
      await owner.patch(`/goals/${goal.id}`, { target: 99, title: "Renamed" }).expect(200);

      expect(await readReview(owner, review.id)).toEqual(issued);
    });

    test("gives defaults to the goal fields that a snapshot of 1.1.0 lacks", async () => {
      const issued = await issueReview(owner, review.id);
      const model = server.context.store.getModel("reviewSnapshots");
      const snapshot = structuredClone(await model.findRecord(review.id));
      delete snapshot.figures.goals[0].goal.episodeSummary;
      await model.saveRecord(snapshot);

      expect(await readReview(owner, review.id)).toEqual(issued);
    });

    test("keeps its figures when a goal's basis changes", async () => {
      const countGoal = await createGoal(owner, child.id, { measureType: "count", baseline: 2, target: 20 });
      await logSession(owner, child.id, { entries: [buildEntry(countGoal.id, 6)] });
      const issued = await issueReview(owner, review.id);

      await owner
        .patch(`/goals/${countGoal.id}`, { countBasis: "hour", baseline: 4, target: 40 })
        .expect(200);

      expect(await readReview(owner, review.id)).toEqual(issued);
    });

    test("can be withdrawn only by the present owner", async () => {
      const parent = await addMember(server, owner, child.id, { role: "parent", access: "full" });
      await issueReview(owner, review.id);

      await owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId }).expect(204);

      await owner.delete(`/reviews/${review.id}`).expect(403);
      await parent.delete(`/reviews/${review.id}`).expect(204);
    });

    test("refuses the removal of a comment", async () => {
      await saveComment(therapist, review.id, { body: "Weekly sessions" });
      const { comments } = await issueReview(owner, review.id);

      await owner.delete(`/reviews/${review.id}/comments/${comments[0].id}`).expect(409);
    });

    test("refuses a changed comment, but accepts the retry of a saved one", async () => {
      await saveComment(therapist, review.id, { body: "In time" });
      await issueReview(owner, review.id);

      await therapist.patch(`/reviews/${review.id}/comments`, { body: "Late" }).expect(409);
      await therapist.patch(`/reviews/${review.id}/comments`, { body: "In time" }).expect(200);
    });

    const RETRACTIONS = {
      async "a deleted session"() {
        const session = await logValue(40, 3);
        return () => reviseSession(session, { deleted: true });
      },
      async "a session marked as an error"() {
        const { id } = await logValue(40, 30);
        return () =>
          therapist.post(`/sessions/${id}/addenda`, { body: "Wrong", voidSession: true }).expect(201);
      },
      async "an entry marked as an error"() {
        const { id, entries } = await logValue(40, 30);
        const addendum = { body: "Wrong", voidEntryIds: [entries[0].id] };
        return () => therapist.post(`/sessions/${id}/addenda`, addendum).expect(201);
      },
      async "an undone import from before its period, which gave the latest result"() {
        const body = buildImport(goal.id, [[getInstantDaysAgo(120).slice(0, 10), 40]]);
        await createImport(owner, child.id, body);
        return () => readSuccessBody(owner.delete(`/imports/${body.id}`));
      },
      async "an undone import"() {
        const id = randomUUID();
        const entries = [{ date: getInstantDaysAgo(30).slice(0, 10), goalId: goal.id, value: 30 }];
        await readSuccessBody(owner.post(`/children/${child.id}/imports`, { id, entries }));
        return () => readSuccessBody(owner.delete(`/imports/${id}`));
      },
    };

    test.each(Object.keys(RETRACTIONS))("is flagged by %s, and keeps its figures", async (name) => {
      const retractData = await RETRACTIONS[name]();
      const issued = await issueReview(owner, review.id);

      await retractData();

      expect(issued.isFlagged).toBe(false);
      expect(await readReview(owner, review.id)).toEqual({
        ...issued,
        isFlagged: true,
        flaggedGoalIds: [goal.id],
      });
    });

    test("stays flagged after more imports are undone than are kept for retries", async () => {
      const undoImport = await RETRACTIONS["an undone import"]();
      await issueReview(owner, review.id);
      await undoImport();
      const importLimit = jest.replaceProperty(LIMITS, "importsPerChild", 1);

      for (let count = 0; count < 3; count++) {
        server.clock.advanceTime(1000);
        const { id } = await createImport(owner, child.id, buildImport(goal.id));
        await owner.delete(`/imports/${id}`).expect(204);
      }
      importLimit.restore();

      expect((await readReview(owner, review.id)).isFlagged).toBe(true);
    });

    test("stays flagged after the goal of an undone import is deleted", async () => {
      const undoImport = await RETRACTIONS["an undone import"]();
      await issueReview(owner, review.id);
      await undoImport();

      await owner.delete(`/goals/${goal.id}`).expect(204);

      expect((await readReview(owner, review.id)).isFlagged).toBe(true);
    });

    test("is not flagged for a member who cannot see the deleted data", async () => {
      const retractData = await RETRACTIONS["a deleted session"]();
      await issueReview(owner, review.id);
      await retractData();

      await setTherapistAreas(["sensory"]);

      expect(await readReview(therapist, review.id)).toMatchObject({ isFlagged: false, flaggedGoalIds: [] });
    });

    test.each(["win", "change"])("loses a deleted %s", async (kind) => {
      await logValue(40, 3);
      const note = await createNote(owner, child.id, { kind, body: "Private detail" });
      expect(JSON.stringify(await issueReview(owner, review.id))).toContain(note.body);

      await owner.delete(`/notes/${note.id}`).expect(204);

      expect(JSON.stringify(await readReview(owner, review.id))).not.toMatch(
        new RegExp(`${note.body}|${note.id}`),
      );
    });

    test("hides the parts without an area from a member who has lost one of its goals", async () => {
      const motorReview = await createReview(therapist, child.id);
      await saveComment(owner, motorReview.id, { body: "Family" });
      await issueReview(owner, motorReview.id);
      expect(await listCommentBodies(therapist, motorReview)).toEqual(["Family"]);

      await owner.patch(`/goals/${goal.id}`, { areaKey: "behavioural" }).expect(200);

      expect(await listCommentBodies(therapist, motorReview)).toEqual([]);
    });

    test("stays listed without its content after the owner withdraws it", async () => {
      await saveComment(owner, review.id, { body: "Our words" });
      await issueReview(owner, review.id);

      await owner.delete(`/reviews/${review.id}`).expect(204);

      expect(await readReview(owner, review.id)).toMatchObject({ goals: [], comments: [] });
      expect((await owner.get(`/children/${child.id}/reviews`)).body.reviews).toMatchObject([
        { status: "withdrawn" },
      ]);
    });
  });

  describe.each(["draft", "issued"])("keeps each part's audience while %s", (status) => {
    const reachStatus = async ({ id } = review) => status === "issued" && issueReview(owner, id);

    test("a part without an area goes only to its author and those who see every area", async () => {
      await logValue(40, 3);
      await saveComment(owner, review.id, { body: "Family" });
      await saveComment(therapist, review.id, { body: "Therapist" });
      await reachStatus();

      expect(await listCommentBodies(owner)).toEqual(["Family", "Therapist"]);
      expect(await readReview(therapist, review.id)).toMatchObject({
        comments: [{ body: "Therapist" }],
        sessionTime: [],
      });
    });

    test("a moved goal takes its comments along", async () => {
      await saveComment(therapist, review.id, { goalId: goal.id, body: "Goal" });
      await reachStatus();
      expect(await listCommentBodies(therapist)).toEqual(["Goal"]);

      await owner.patch(`/goals/${goal.id}`, { areaKey: "behavioural" }).expect(200);

      expect(await readReview(therapist, review.id)).toMatchObject({ goals: [], comments: [] });
    });

    test("a narrowed member loses the review, also from the list and the export", async () => {
      const motorReview = await createReview(therapist, child.id);
      await reachStatus(motorReview);

      await setTherapistAreas(["sensory"]);

      await therapist.get(`/reviews/${motorReview.id}`).expect(403);
      for (const path of ["reviews", "export.json"])
        expect((await therapist.get(`/children/${child.id}/${path}`)).body.reviews).toMatchObject([
          { id: review.id },
        ]);
    });

    test("a parents-only change leaves no trace for a therapist", async () => {
      for (const daysAgo of [20, 19, 18, 16, 14, 13]) await logValue(daysAgo, daysAgo);
      await createNote(owner, child.id, { kind: "change", occurredAt: getInstantDaysAgo(17) });
      const { goals, changes } = await readReview(therapist, review.id);
      const fields = { kind: "change", audience: "parents", occurredAt: getInstantDaysAgo(15) };
      const { id } = await createNote(owner, child.id, fields);
      await owner.patch(`/reviews/${review.id}`, { parentNoteIds: [id] }).expect(200);
      await reachStatus();

      expect((await readReview(owner, review.id)).changes).toHaveLength(2);
      expect(await readReview(therapist, review.id)).toMatchObject({ goals, changes, parentNoteIds: [] });
    });

    test("it holds the wins that the family picked", async () => {
      const createWin = (fields: object) => createNote(owner, child.id, { kind: "win", ...fields });
      await createWin({ body: "Shared" });
      await createWin({ body: "Unticked", audience: "parents" });
      const omitted = await createWin({ body: "Omitted" });
      await owner.patch(`/reviews/${review.id}`, { omittedWinIds: [omitted.id] }).expect(200);
      await reachStatus();

      expect((await readReview(owner, review.id)).wins).toMatchObject([{ body: "Shared" }]);
    });

    test("only parents get attendance and funded hours", async () => {
      const allowance = buildReview({ name: "Insurance", minutes: 600, therapistIds: [therapist.id] });
      await owner.post(`/children/${child.id}/allowances`, allowance).expect(201);
      const { durationMin } = await logValue(40, 3);
      const motorReview = await createReview(therapist, child.id);
      await reachStatus(motorReview);

      expect((await readReview(owner, motorReview.id)).allowances).toMatchObject([
        { name: "Insurance", usedMinutes: durationMin },
      ]);
      expect(await readReview(therapist, motorReview.id)).toMatchObject({ allowances: [], attendance: null });
    });
  });

  test("names a purged author Former member throughout", async () => {
    await therapist.patch("/account", { displayName: "Leaver", profession: "Physiotherapist" }).expect(200);
    await logValue(40, 3);
    await saveComment(therapist, review.id, { goalId: goal.id, body: "Steadier" });
    await issueReview(owner, review.id);

    await requestDeletion(therapist);
    server.clock.advanceTime(14 * DAY_MS);
    await purgeExpiredData(server.context);

    const purged = await readReview(owner, review.id);
    expect(purged.comments).toMatchObject([{ body: "Steadier", authorName: "Former member" }]);
    expect(JSON.stringify(purged)).not.toMatch(new RegExp(`Leaver|Physiotherapist|${therapist.id}`));
  });
});
