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
import { DECLARED_TABLES } from "../src/models/declaredTables";
import { authenticateToken } from "../src/services/accounts/tokenService";
import { EXPORT_PAGE_SIZE } from "../src/services/exports/exportLists";
import { exportCsv, exportJson } from "../src/services/exports/exportService";
import { createFullRecord } from "./support/fullRecord";
import { describeWithEachStore } from "./support/servers";
import { buildLockedStart, createCircle, readSession, syncBatch } from "./support/sessions";
import { listEmptyTables } from "./support/tableChanges";

/** Reads each row as a JSON array, which works for text without quotes, backslashes or line breaks. */
function parseCsv(text: string) {
  const [header, ...rows] = text
    .trim()
    .split("\r\n")
    .map((line) => JSON.parse(`[${line.replace(/,(?=,|$)/g, ",null")}]`));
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
    expect((await readCsvRows(owner, child.id)).filter((row) => row.Goal)).toMatchObject([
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

  test("the CSV does not call the tally of a percent that should fall independent or missed", async () => {
    const family = await createFamily(server);
    const goal = await createGoal(family.owner, family.child.id, { baseline: 60, target: 10 });
    const trials = { independent: 1, prompted: 0, missed: 3 };
    await logSession(family.owner, family.child.id, { entries: [buildEntry(goal.id, 25, { trials })] });

    expect(await readCsvRows(family.owner, family.child.id)).toMatchObject([
      {
        "Times it happened": 1,
        "Times it didn't happen": 3,
        "Independent trials": null,
        "Missed trials": null,
      },
    ]);
  });

  test("the CSV starts with its released columns", async () => {
    const [row] = await readCsvRows(owner, child.id);

    expect(Object.keys(row).slice(0, 20).join()).toBe(
      "Date,Time,Time zone,Care area,Goal,Measure,Value,Unit,Baseline,Target,Percent of target,Independent trials," +
        "Prompted trials,Missed trials,Note,Entered in error,Logged by,Location,Session minutes,Session id",
    );
  });

  test("every row of the CSV names the child", async () => {
    const rows = await readCsvRows(owner, child.id);

    expect(new Set(rows.map((row) => row.Child))).toEqual(new Set([child.firstName]));
  });

  test("the CSV has a row for an addendum", async () => {
    expect((await readCsvRows(owner, child.id)).at(-1)).toMatchObject({
      "Session id": mixedSession.id,
      "Added note": "Private addendum",
      "Added by": owner.displayName,
    });
  });

  test("the CSV has the text and rating of a session without entries", async () => {
    const { id: childId } = await createChild(owner);
    await logSession(owner, childId, { whatHappened: "Played", nextSteps: "Play again", rating: 2 });

    expect(await readCsvRows(owner, childId)).toMatchObject([
      { Goal: null, "What happened": "Played", "Next steps": "Play again", "Overall rating": 2 },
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

  test.each([
    ["JSON", exportJson],
    ["CSV", exportCsv],
  ])("a paused %s export aborts when a goal leaves the member's areas", async (_format, startExport) => {
    const circle = await createCircle(server, ["communication"]);
    await logSession(circle.owner, circle.child.id, { entries: [buildEntry(circle.speechGoal.id, 50)] });
    const caller = await authenticateToken(server.context, circle.therapist.token);
    const chunks = (await startExport(server.context, caller, circle.child.id))[Symbol.asyncIterator]();
    await chunks.next();

    await circle.owner.patch(`/goals/${circle.speechGoal.id}`, { areaKey: "motor" }).expect(200);

    await expect(chunks.next()).rejects.toMatchObject({ code: "forbidden" });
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

describeWithEachStore("the export of a full record", (server) => {
  let record;
  beforeAll(async () => (record = await createFullRecord(server)));

  test("the fixture fills every table", async () => {
    expect(await listEmptyTables(server)).toEqual([]);
  });

  test("holds a row of every table that declares a part in it", async () => {
    const { body } = await record.owner.get(`/children/${record.child.id}/export.json`).expect(200);
    const tables = await server.readTables();

    const missingTables = DECLARED_TABLES.filter(({ name, export: part }) => {
      if (part === "omitted") return false;
      const json = JSON.stringify(body["within" in part ? part.within : name]);
      return !tables[name].some((row) => json.includes(row.id ?? row.key));
    });

    expect(missingTables.map(({ name }) => name)).toEqual([]);
  });
});
