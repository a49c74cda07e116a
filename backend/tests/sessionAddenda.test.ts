import { randomUUID } from "node:crypto";
import { addMember, buildEntry, logSession } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";
import { buildLockedStart, createCircle, readSession } from "./support/sessions";

describeWithEachStore("addenda", (server) => {
  let circle, owner, child, therapist, session, speechEntry, motorEntry;
  beforeEach(async () => {
    circle = await createCircle(server);
    ({ owner, child, therapist } = circle);
    speechEntry = buildEntry(circle.speechGoal.id, 30, { note: "Speech note" });
    motorEntry = buildEntry(circle.motorGoal.id, 60, { note: "Motor note" });
    session = await logSession(therapist, child.id, {
      startedAt: buildLockedStart(),
      entries: [speechEntry, motorEntry],
    });
  });

  const postAddendum = (user, overrides = {}, sessionId = session.id) =>
    user.post(`/sessions/${sessionId}/addenda`, { body: "A correction", ...overrides });
  const readLatestEntry = async (goalId) => (await owner.get(`/goals/${goalId}`)).body.goal.latestEntry;

  test("the author's note is appended and the original is unchanged", async () => {
    const { body } = await postAddendum(therapist).expect(201);

    expect(body.addendum).toMatchObject({ body: "A correction", authorName: therapist.displayName });
    expect(await readSession(owner, session.id)).toEqual({ ...session, addenda: [body.addendum] });
  });

  test("a session that is not locked takes none", async () => {
    const { id } = await logSession(therapist, child.id);

    await postAddendum(therapist, {}, id).expect(409);
  });

  test("a scoped member does not see the addenda of a mixed session", async () => {
    const member = await addMember(server, owner, child.id, { areaScope: ["motor"] });
    await postAddendum(therapist).expect(201);

    expect((await readSession(member, session.id)).addenda).toEqual([]);
  });

  describe("who may write one", () => {
    test("not the owner, while the author is in the circle", async () => {
      await postAddendum(owner).expect(403);
    });

    test("the owner, once the author has left", async () => {
      await circle.removeTherapist();

      await postAddendum(owner).expect(201);
    });

    test("not another full member, once the author has left", async () => {
      const parent = await addMember(server, owner, child.id, { role: "parent", access: "full" });
      await circle.removeTherapist();

      await postAddendum(parent).expect(403);
    });

    test("not an author who became a viewer", async () => {
      await circle.updateTherapist({ access: "viewer" });

      await postAddendum(therapist).expect(403);
    });
  });

  describe("a client-made id", () => {
    test("makes concurrent retries add one addendum", async () => {
      const id = randomUUID();

      await Promise.all([1, 2, 3].map(() => postAddendum(therapist, { id }).expect(201)));

      expect((await readSession(owner, session.id)).addenda).toMatchObject([{ id }]);
    });

    test("makes a retry succeed after its writer has become a viewer", async () => {
      const id = randomUUID();
      const { body } = await postAddendum(therapist, { id, voidSession: true }).expect(201);
      await circle.updateTherapist({ access: "viewer" });

      await postAddendum(therapist, { id, voidSession: true }).expect(201, body);
    });

    test("with different content is a conflict that voids nothing", async () => {
      const id = randomUUID();
      await postAddendum(therapist, { id }).expect(201);

      await postAddendum(therapist, { id, voidSession: true }).expect(409);

      expect((await readSession(owner, session.id)).voided).toBe(false);
    });

    test("of another session's addendum is a 403", async () => {
      const { id } = (await postAddendum(therapist)).body.addendum;
      const ownSession = await logSession(owner, child.id, { startedAt: buildLockedStart() });

      await postAddendum(owner, { id }, ownSession.id).expect(403);
    });
  });

  describe("voiding an entry", () => {
    test("keeps it in the session, marked", async () => {
      await postAddendum(therapist, { voidEntryIds: [motorEntry.id] }).expect(201);

      expect((await readSession(owner, session.id)).entries).toMatchObject([
        { ...speechEntry, voided: false },
        { ...motorEntry, voided: true },
      ]);
    });

    test("removes it from the goal's values", async () => {
      await postAddendum(therapist, { voidEntryIds: [motorEntry.id] }).expect(201);

      expect(await readLatestEntry(motorEntry.goalId)).toBeNull();
    });

    test("leaves another session's entry with the same id unmarked", async () => {
      const otherSession = await logSession(owner, child.id, { entries: [motorEntry] });

      await postAddendum(therapist, { voidEntryIds: [motorEntry.id] }).expect(201);

      expect(await readSession(owner, otherSession.id)).toEqual(otherSession);
    });

    test("that is out of scope gets the same answer as an unknown one", async () => {
      await circle.updateTherapist({ areaScope: ["communication"] });
      const { body } = await postAddendum(therapist, { voidEntryIds: [randomUUID()] });

      await postAddendum(therapist, { voidEntryIds: [motorEntry.id] }).expect(400, body);
    });
  });

  describe("voiding a session", () => {
    test("keeps it in the list, without any text for other members", async () => {
      await postAddendum(therapist, { voidSession: true }).expect(201);

      const { body } = await owner.get(`/children/${child.id}/session-details`);

      expect(body.sessions).toMatchObject([
        { voided: true, whatHappened: null, addenda: [], entries: [{ note: "" }, { note: "" }] },
      ]);
    });

    test("leaves its text readable by its author", async () => {
      const { body } = await postAddendum(therapist, { voidSession: true }).expect(201);

      expect(await readSession(therapist, session.id)).toEqual({
        ...session,
        voided: true,
        addenda: [body.addendum],
      });
    });

    test("by the owner leaves them their own note, and none of the author's text", async () => {
      await postAddendum(therapist).expect(201);
      await circle.removeTherapist();

      const { body } = await postAddendum(owner, { voidSession: true }).expect(201);

      expect(await readSession(owner, session.id)).toMatchObject({
        whatHappened: null,
        addenda: [body.addendum],
      });
    });

    test("removes its entries from the goals' values", async () => {
      await postAddendum(therapist, { voidSession: true }).expect(201);

      expect(await readLatestEntry(speechEntry.goalId)).toBeNull();
    });

    test("removes it from the last session date", async () => {
      await postAddendum(therapist, { voidSession: true }).expect(201);

      expect((await owner.get(`/children/${child.id}`)).body.child.lastSessionAt).toBeNull();
    });

    test("is refused when it has entries hidden from the author", async () => {
      await circle.updateTherapist({ areaScope: ["communication"] });

      await postAddendum(therapist, { voidSession: true }).expect(403);
    });
  });
});
