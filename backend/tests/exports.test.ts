import { randomUUID } from "node:crypto";
import {
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  createGoal,
  logSession,
  signUp,
} from "../../test/support/api";
import { EXPORT_PAGE_SIZE } from "../src/services/exportService";
import { describeWithEachStore } from "./support/servers";
import { buildLockedStart, createCircle, readSession, syncBatch } from "./support/sessions";

/** Reads each row as a JSON array, which works for text without quotes, backslashes or line breaks. */
function parseCsv(text: string) {
  const [header, ...rows] = text
    .trim()
    .split("\r\n")
    .map((line) => JSON.parse(`[${line.replace(/,(?=,)/g, ",null")}]`));
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

describeWithEachStore("exports", (server) => {
  let owner, child, therapist, motorGoal, mixedSession, motorSession;
  beforeAll(async () => {
    const circle = await createCircle(server, ["communication"]);
    ({ owner, child, therapist, motorGoal } = circle);
    await owner.patch(`/goals/${motorGoal.id}`, { title: "Private title", target: 90 }).expect(200);
    const motorEntry = buildEntry(motorGoal.id, 55, { note: "Private note" });
    const speechEntry = buildEntry(circle.speechGoal.id, 70, {
      note: "=1+1",
      trials: { independent: 7, prompted: 2, missed: 1 },
    });
    mixedSession = await logSession(owner, child.id, {
      startedAt: buildLockedStart(),
      whatHappened: "Private text",
      entries: [speechEntry, motorEntry],
    });
    motorSession = await logSession(owner, child.id, { entries: [buildEntry(motorGoal.id, 55)] });
    await owner
      .post(`/sessions/${mixedSession.id}/addenda`, {
        body: "Private addendum",
        voidEntryIds: [motorEntry.id],
      })
      .expect(201);
    await owner.post(`/children/${child.id}/posts`, { id: randomUUID(), body: "Hello team" });
  });
  afterEach(() => jest.restoreAllMocks());

  const readCsvRows = async (user, childId) =>
    parseCsv((await user.get(`/children/${childId}/export.csv`).expect(200)).text);

  test("the JSON holds the whole record", async () => {
    const { body } = await owner.get(`/children/${child.id}/export.json`).expect(200);

    expect(body).toMatchObject({
      child: { firstName: child.firstName },
      members: [{ displayName: owner.displayName }, { displayName: therapist.displayName }],
      goals: [{ history: [{ previousTarget: 80, target: 90 }] }, { history: [] }],
      sessions: [motorSession, await readSession(owner, mixedSession.id)],
      posts: [{ body: "Hello team" }],
    });
  });

  test("the JSON of an empty record is valid", async () => {
    const { body } = await owner.get(`/children/${(await createChild(owner)).id}/export.json`).expect(200);

    expect(body).toMatchObject({ goals: [], sessions: [], posts: [] });
  });

  test("the JSON has every session once across pages", async () => {
    const family = await createFamily(server);
    const revisions = Array.from({ length: EXPORT_PAGE_SIZE + 1 }, () => buildSession(family.child.id));
    for (let index = 0; index < revisions.length; index += 50)
      await syncBatch(family.owner, revisions.slice(index, index + 50));

    const { body } = await family.owner.get(`/children/${family.child.id}/export.json`).expect(200);

    expect(body.sessions.map(({ id }) => id).sort()).toEqual(revisions.map(({ id }) => id).sort());
  });

  test("the CSV has a row for each entry, with its trials and whether it was voided", async () => {
    expect(await readCsvRows(owner, child.id)).toMatchObject([
      {
        Goal: "Private title",
        Value: 55,
        "Percent of target": 50,
        "Independent trials": null,
        "Entered in error": "No",
      },
      { Goal: "Ask for help", Value: 70, "Independent trials": 7, "Prompted trials": 2, "Missed trials": 1 },
      { Note: "Private note", "Entered in error": "Yes" },
    ]);
  });

  test("a note in the CSV does not read as a formula", async () => {
    expect(await readCsvRows(therapist, child.id)).toMatchObject([{ Note: "'=1+1" }]);
  });

  test("the CSV has dates in the child's time zone", async () => {
    const { id: childId } = await createChild(owner, { timeZone: "America/Chicago" });
    const entries = [buildEntry((await createGoal(owner, childId)).id, 50)];
    await logSession(owner, childId, { startedAt: "2025-07-01T02:30:00Z", entries });

    expect(await readCsvRows(owner, childId)).toMatchObject([{ Date: "2025-06-30", Time: "21:30" }]);
  });

  describe.each(["export.json", "export.csv"])("%s", (fileName) => {
    test("holds nothing outside a member's scope", async () => {
      const { text } = await therapist.get(`/children/${child.id}/${fileName}`).expect(200);

      expect(text).toContain(mixedSession.id);
      expect(text).not.toMatch(new RegExp(`Private|${motorGoal.id}|${motorSession.id}`));
    });

    test("is a 403 for a user outside the circle", async () => {
      await (await signUp(server)).get(`/children/${child.id}/${fileName}`).expect(403);
    });

    test("is recorded in the access history", async () => {
      const { id: childId } = await createChild(owner);

      await owner.get(`/children/${childId}/${fileName}`).expect(200);

      const { accessEvents } = await server.readTables();
      expect(accessEvents).toContainEqual(
        expect.objectContaining({ type: "exported", childId, actorId: owner.id }),
      );
    });

    test("aborts the response if reading fails after the first byte", async () => {
      jest.spyOn(server.context.store.sessions, "listSessions").mockRejectedValue(new Error("unexpected"));

      await expect(owner.get(`/children/${child.id}/${fileName}`)).rejects.toMatchObject({
        code: "ECONNRESET",
      });
    });
  });
});
