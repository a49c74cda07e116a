import { randomUUID } from "node:crypto";
import {
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  logSession,
  syncSession,
} from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";
import { buildDeletion, buildEdit, createCircle, listSessionIds, readSession } from "./support/sessions";

const FORBIDDEN = { status: "refused", error: { code: "forbidden" } };

describeWithEachStore("session write access", (server) => {
  describe("client-made ids", () => {
    test.each([
      ["edit", (revision) => buildEdit(revision, { rating: 1 })],
      ["delete", buildDeletion],
      ["replay", (revision) => revision],
    ])("the owner cannot %s another member's session", async (_action, buildRevision) => {
      const { owner, child, therapist } = await createCircle(server);
      const revision = buildSession(child.id);
      const { session } = await syncSession(therapist, revision);

      expect(await syncSession(owner, buildRevision(revision))).toMatchObject(FORBIDDEN);
      expect(await readSession(therapist, revision.id)).toEqual(session);
    });

    test("another family's session id gets the same answer as an unknown child", async () => {
      const [family, otherFamily] = [await createFamily(server), await createFamily(server)];
      const { id } = await logSession(otherFamily.owner, otherFamily.child.id);

      const result = await syncSession(family.owner, buildSession(family.child.id, { id }));

      expect(result).toMatchObject(FORBIDDEN);
      expect(result).toEqual(await syncSession(family.owner, buildSession(randomUUID(), { id })));
    });

    test("another family's tombstone is not revealed", async () => {
      const [family, otherFamily] = [await createFamily(server), await createFamily(server)];
      const { id } = await syncSession(otherFamily.owner, buildDeletion(buildSession(otherFamily.child.id)));

      expect(await syncSession(family.owner, buildSession(family.child.id, { id }))).toMatchObject(FORBIDDEN);
    });

    test("a session cannot move to a sibling", async () => {
      const { owner, child } = await createFamily(server);
      const sibling = await createChild(owner);
      const revision = buildSession(child.id);
      await syncSession(owner, revision);

      expect(await syncSession(owner, buildEdit(revision, { childId: sibling.id }))).toMatchObject(FORBIDDEN);
      expect(await listSessionIds(owner, child.id)).toEqual([revision.id]);
    });

    test("a sibling's goal is refused", async () => {
      const { owner, goal } = await createFamily(server);
      const sibling = await createChild(owner);

      const result = await syncSession(
        owner,
        buildSession(sibling.id, { entries: [buildEntry(goal.id, 50)] }),
      );

      expect(result).toMatchObject(FORBIDDEN);
    });

    test("reusing an entry id leaves the other session's entry unchanged", async () => {
      const { owner, child, motorGoal, therapist } = await createCircle(server);
      const entry = buildEntry(motorGoal.id, 50);
      const session = await logSession(owner, child.id, { entries: [entry] });

      await logSession(therapist, child.id, { entries: [{ ...entry, value: 1 }] });

      expect(await readSession(owner, session.id)).toEqual(session);
    });
  });

  describe("access levels", () => {
    test("a viewer cannot log a session", async () => {
      const { child, therapist, updateTherapist } = await createCircle(server);
      await updateTherapist({ access: "viewer" });

      expect(await syncSession(therapist, buildSession(child.id))).toMatchObject(FORBIDDEN);
    });

    test("an author who became a viewer is still told that their revision was stored", async () => {
      const { child, therapist, updateTherapist } = await createCircle(server);
      const revision = buildSession(child.id);
      await syncSession(therapist, revision);
      await updateTherapist({ access: "viewer" });

      expect((await syncSession(therapist, revision)).status).toBe("synced");
    });

    test("a removed author's replay is refused", async () => {
      const { child, therapist, removeTherapist } = await createCircle(server);
      const revision = buildSession(child.id);
      await syncSession(therapist, revision);
      await removeTherapist();

      expect(await syncSession(therapist, revision)).toMatchObject(FORBIDDEN);
    });

    test("a goal out of scope gets the same answer as an unknown goal", async () => {
      const { child, motorGoal, therapist } = await createCircle(server, ["communication"]);
      const revision = buildSession(child.id);

      const result = await syncSession(therapist, { ...revision, entries: [buildEntry(motorGoal.id, 500)] });

      expect(result).toMatchObject(FORBIDDEN);
      expect(result).toEqual(
        await syncSession(therapist, { ...revision, entries: [buildEntry(randomUUID(), 500)] }),
      );
    });
  });

  describe("a goal that changed after the child's previous sync", () => {
    let owner, child, therapist, speechGoal, motorGoal;
    beforeEach(async () => {
      ({ owner, child, therapist, speechGoal, motorGoal } = await createCircle(server, ["communication"]));
      await logSession(therapist, child.id);
    });

    const syncEntry = (goal) =>
      syncSession(therapist, buildSession(child.id, { entries: [buildEntry(goal.id, 50)] }));

    test("is refused once it has moved out of scope", async () => {
      await owner.patch(`/goals/${speechGoal.id}`, { areaKey: "motor" }).expect(200);

      expect(await syncEntry(speechGoal)).toMatchObject(FORBIDDEN);
    });

    test("is accepted once it has moved into scope", async () => {
      await owner.patch(`/goals/${motorGoal.id}`, { areaKey: "communication" }).expect(200);

      expect((await syncEntry(motorGoal)).status).toBe("synced");
    });

    test("is validated on its new scale", async () => {
      await owner
        .patch(`/goals/${speechGoal.id}`, { measureType: "rating", baseline: 1, target: 5 })
        .expect(200);

      expect((await syncEntry(speechGoal)).error.message).toContain("from 1 to 5");
    });
  });

  describe("an author whose scope has narrowed", () => {
    let owner, therapist, revision, visibleEntry, hiddenEntry;
    beforeEach(async () => {
      const circle = await createCircle(server);
      ({ owner, therapist } = circle);
      visibleEntry = buildEntry(circle.speechGoal.id, 30);
      hiddenEntry = buildEntry(circle.motorGoal.id, 66.7, {
        note: "Hidden note",
        trials: { independent: 2, prompted: 1, missed: 0 },
      });
      revision = buildSession(circle.child.id, { entries: [visibleEntry, hiddenEntry] });
      await syncSession(therapist, revision);
      await circle.updateTherapist({ areaScope: ["communication"] });
    });

    test("keeps the hidden entries that an edit omits", async () => {
      await syncSession(therapist, buildEdit(revision, { entries: [] }));

      expect((await readSession(owner, revision.id)).entries).toMatchObject([
        { ...hiddenEntry, value: 200 / 3 },
      ]);
    });

    test("can repeat a hidden entry unchanged, and is not shown it", async () => {
      const result = await syncSession(therapist, buildEdit(revision, { rating: 1 }));

      expect(result).toMatchObject({ status: "synced", session: { rating: 1, entries: [visibleEntry] } });
    });

    test("cannot change a hidden entry", async () => {
      const edit = buildEdit(revision, { entries: [{ ...hiddenEntry, note: "" }] });

      expect(await syncSession(therapist, edit)).toMatchObject(FORBIDDEN);
    });

    test("cannot give another entry the id of a hidden one", async () => {
      const edit = buildEdit(revision, { entries: [{ ...visibleEntry, id: hiddenEntry.id }] });

      expect((await syncSession(therapist, edit)).status).toBe("refused");
    });

    test("is told that the session has hidden entries", async () => {
      expect((await readSession(therapist, revision.id)).hasHiddenEntries).toBe(true);
      expect(await readSession(owner, revision.id)).not.toHaveProperty("hasHiddenEntries");
    });

    test("cannot delete the session", async () => {
      expect(await syncSession(therapist, buildDeletion(revision))).toMatchObject(FORBIDDEN);
    });
  });
});
