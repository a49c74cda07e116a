import { randomUUID } from "node:crypto";
import { DAY_MS } from "@inchstones/core";
import { addMember, createChild, createFamily, readSuccessBody, signUp } from "../../test/support/api";
import { buildNote, createNote } from "../../test/support/notes";
import { getInstantDaysAgo, logGoalValue } from "../../test/support/progress";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("notes", (server) => {
  async function createCircle() {
    const family = await createFamily(server);
    const childPath = `/children/${family.child.id}`;
    const listBodies = async (user = family.owner) =>
      (await readSuccessBody(user.get(`${childPath}/notes`))).notes.map(({ body }) => body);
    return { ...family, childPath, listBodies };
  }

  test.each([
    [{ role: "parent", access: "full" }, ["Private"]],
    [{ role: "parent", access: "contributor" }, []],
    [{ role: "parent", access: "full", areaScope: ["motor"] }, []],
    [{ role: "therapist", access: "full" }, []],
  ])("of a parents-only note, the member %j lists %j", async (grant, expected) => {
    const { owner, child, listBodies } = await createCircle();
    const member = await addMember(server, owner, child.id, grant);
    await createNote(owner, child.id, { audience: "parents", body: "Private" });
    expect(await listBodies(member)).toEqual(expected);
  });

  test.each([
    ["body", { body: " " }],
    ["body", { kind: "incident", body: "", incident: {} }],
    ["areaKey", { audience: "area" }],
    ["areaKey", { audience: "area", areaKey: "unknown" }],
    ["occurredAt", { occurredAt: new Date(Date.now() + 2 * DAY_MS).toISOString() }],
  ])("an invalid %s is refused: %j", async (field, fields) => {
    const { owner, childPath } = await createCircle();
    const { body } = await owner.post(`${childPath}/notes`, buildNote(fields));
    expect(body.error).toMatchObject({ code: "invalid-input", details: [{ field }] });
  });

  test("pages of notes with equal times hold each note once", async () => {
    const { owner, child, childPath } = await createCircle();
    const occurredAt = getInstantDaysAgo(1);
    for (const body of ["a", "b", "c"]) await createNote(owner, child.id, { body, occurredAt });
    const first = await readSuccessBody(owner.get(`${childPath}/notes`).query({ limit: 2 }));
    const second = await readSuccessBody(owner.get(`${childPath}/notes`).query({ cursor: first.nextCursor }));
    expect([...first.notes, ...second.notes].map(({ body }) => body).sort()).toEqual(["a", "b", "c"]);
  });

  test("a replayed creation does not undo an edit", async () => {
    const { owner, child, listBodies } = await createCircle();
    const note = buildNote();
    await createNote(owner, child.id, note);
    await owner.patch(`/notes/${note.id}`, { body: "Edited" }).expect(200);
    await createNote(owner, child.id, note);
    expect(await listBodies()).toEqual(["Edited"]);
  });

  test("a delayed creation does not undo a correction that a repeated creation saved", async () => {
    const { owner, child } = await createCircle();
    const note = buildNote();
    const correction = { audience: "parents", body: "Corrected" };
    await createNote(owner, child.id, { ...note, ...correction });
    await owner.patch(`/notes/${note.id}`, correction).expect(200);
    expect(await createNote(owner, child.id, note)).toMatchObject(correction);
  });

  test("a replayed creation does not undo a deletion", async () => {
    const { owner, child, listBodies } = await createCircle();
    const { id } = await createNote(owner, child.id);
    await owner.delete(`/notes/${id}`).expect(204);
    await createNote(owner, child.id, { id });
    expect(await listBodies()).toEqual([]);
  });

  test("a note that is withdrawn before it arrives is never listed", async () => {
    const { owner, child, listBodies } = await createCircle();
    const id = randomUUID();
    await owner.delete(`/notes/${id}?childId=${child.id}`).expect(204);
    await createNote(owner, child.id, { id });
    expect(await listBodies()).toEqual([]);
  });

  test("an author whose areas have narrowed can still correct their note", async () => {
    const { owner, child, childPath, listBodies } = await createCircle();
    const author = await addMember(server, owner, child.id);
    const { id } = await createNote(author, child.id, { audience: "area", areaKey: "motor" });
    await owner.patch(`${childPath}/members/${author.membershipId}`, { areaScope: ["sensory"] }).expect(200);
    await author.patch(`/notes/${id}`, { body: "Corrected" }).expect(200);
    expect(await listBodies(author)).toEqual(["Corrected"]);
  });

  test("the summary counts the reader's hard moments of the window, in the child's zone", async () => {
    const owner = await signUp(server);
    const child = await createChild(owner, { timeZone: "Asia/Tokyo" });
    const therapist = await addMember(server, owner, child.id);
    const incident = { antecedents: ["tired", "waiting"], place: "home" };
    for (const [audience, daysAgo] of [
      ["circle", 2],
      ["parents", 2],
      ["circle", 40],
    ] as const) {
      const occurredAt = `${getInstantDaysAgo(daysAgo).slice(0, 10)}T09:00:00Z`;
      await createNote(owner, child.id, { kind: "incident", audience, occurredAt, incident });
    }
    expect(await readSuccessBody(therapist.get(`/children/${child.id}/incident-summary`))).toMatchObject({
      total: 1,
      byTimeOfDay: [{ key: "evening", count: 1 }],
      byPlace: [{ key: "home", count: 1 }],
      byAntecedent: [
        { key: "waiting", count: 1 },
        { key: "tired", count: 1 },
      ],
    });
  });

  describe("changes", () => {
    /** Three entries at 20, a change for the circle, three at 40, a parents-only change, and three at 80. */
    async function createHistory() {
      const circle = await createCircle();
      const { owner, child, goal, childPath } = circle;
      for (const [value, days] of [
        [20, [33, 32, 31]],
        [40, [20, 19, 18]],
        [80, [5, 4, 3]],
      ] as const)
        for (const daysAgo of days) await logGoalValue(owner, goal, value, getInstantDaysAgo(daysAgo));
      const addChange = (body, daysAgo, fields = {}) =>
        createNote(owner, child.id, {
          kind: "change",
          body,
          occurredAt: getInstantDaysAgo(daysAgo),
          ...fields,
        });
      await addChange("School", 25);
      const medicine = await addChange("Medicine", 10, { audience: "parents" });
      const period = { from: getInstantDaysAgo(60).slice(0, 10), to: getInstantDaysAgo(0).slice(0, 10) };
      const getReview = (user, options = {}) =>
        readSuccessBody(user.post(`${childPath}/review`, { ...period, ...options }));
      return { ...circle, medicine, addChange, getReview };
    }

    test("each is compared between its neighbours, with entries from before the window too", async () => {
      const { owner, childPath } = await createHistory();
      const { changes, goals } = await readSuccessBody(owner.get(`${childPath}/progress?window=4w`));
      expect(changes).toMatchObject([{ body: "School" }, { body: "Medicine" }]);
      expect(goals[0].changeMarks).toMatchObject([
        { label: "School", comparison: { before: { value: 20 }, after: { value: 40 } } },
        { label: "Medicine", comparison: { before: { value: 40 }, after: { value: 80 } } },
      ]);
    });

    test("one outside the reader's audience neither shows nor bounds a comparison", async () => {
      const { owner, child, childPath } = await createHistory();
      const therapist = await addMember(server, owner, child.id);
      const { goals } = await readSuccessBody(therapist.get(`${childPath}/progress`));
      expect(goals[0].changeMarks).toMatchObject([{ comparison: { after: { value: 60, entryCount: 6 } } }]);
    });

    test("a pack includes a parents-only one only when it is ticked", async () => {
      const { owner, medicine, getReview } = await createHistory();
      expect(JSON.stringify(await getReview(owner))).not.toContain("Medicine");
      expect((await getReview(owner, { parentNoteIds: [medicine.id] })).changes).toHaveLength(2);
    });

    test("ticking a note or an area gains a member nothing that they may not read", async () => {
      const { owner, child, medicine, addChange, getReview } = await createHistory();
      await addChange("Ear defenders", 7, { audience: "area", areaKey: "sensory" });
      const scoped = await addMember(server, owner, child.id, { areaScope: ["motor"] });
      const { changes } = await getReview(scoped, { parentNoteIds: [medicine.id], areaKeys: ["sensory"] });
      expect(changes).toMatchObject([{ body: "School" }]);
    });

    test("a pack of some areas leaves out the notes of the others", async () => {
      const { owner, addChange, getReview } = await createHistory();
      await addChange("Ear defenders", 7, { audience: "area", areaKey: "sensory" });
      expect((await getReview(owner, { areaKeys: ["motor"] })).changes).toMatchObject([{ body: "School" }]);
    });
  });
});
