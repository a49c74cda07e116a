import { randomUUID } from "node:crypto";
import { DAY_MS, LIMITS } from "@inchstones/core";
import { addMember, createChild, createFamily, createGoal } from "../../test/support/api";
import {
  buildCheckIn,
  buildPractice,
  createCheckIn,
  createPractice,
  listPractices,
} from "../../test/support/practices";
import { raceRequests } from "./support/races";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";
import { listChangedTables } from "./support/tableChanges";

describeWithEachStore("home practice", (server) => {
  async function createProgramme() {
    const { owner, child, goal } = await createFamily(server);
    const practice = await createPractice(owner, child.id, goal.id);
    const readPractice = async () => (await listPractices(owner, child.id))[0];
    return { owner, child, goal, practice, path: `/practices/${practice.id}`, readPractice };
  }

  test.each([
    [1, 1],
    [7, 2],
  ])("a week that starts on day %i in the child's zone has %i done", async (weekStartDay, expectedCount) => {
    server.clock.setTime("2030-01-07T20:00+09:00");
    const { owner, child, practice, readPractice } = await createProgramme();
    await owner.patch(`/children/${child.id}`, { weekStartDay, timeZone: "Asia/Tokyo" }).expect(200);
    for (const [time, outcome] of [
      ["05T23:30", "done"],
      ["06T00:30", "done"],
      ["07T00:30", "done"],
      ["07T09:00", "too-hard"],
    ])
      await createCheckIn(owner, practice.id, { occurredAt: `2030-01-${time}:00+09:00`, outcome });

    expect((await readPractice()).doneThisWeek).toBe(expectedCount);
  });

  test("a check-in is no session or goal entry", async () => {
    const { owner, practice } = await createProgramme();

    expect(await listChangedTables(server, () => createCheckIn(owner, practice.id))).toEqual(["checkIns"]);
  });

  test("a caregiver checks in, but cannot change the programme", async () => {
    const { owner, child, goal, path } = await createProgramme();
    const caregiver = await addMember(server, owner, child.id, { role: "caregiver" });

    const responses = [
      await caregiver.post(`${path}/check-ins`, buildCheckIn()),
      await caregiver.post(`/children/${child.id}/practices`, buildPractice(goal.id)),
      await caregiver.patch(path, { isEnded: true }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([201, 403, 403]);
  });

  test("a delayed creation does not undo a PATCH that changed no value", async () => {
    const { owner, child, goal, practice, path, readPractice } = await createProgramme();
    await owner.patch(path, { title: practice.title }).expect(200);

    await createPractice(owner, child.id, goal.id, { id: practice.id, title: "Outdated" });

    expect((await readPractice()).title).toBe(practice.title);
  });

  test("a replayed check-in keeps the comment that was added since", async () => {
    const { owner, practice, readPractice } = await createProgramme();
    const checkIn = await createCheckIn(owner, practice.id);
    await createCheckIn(owner, practice.id, { ...checkIn, comment: "Loved it" });
    await createCheckIn(owner, practice.id, checkIn);

    expect((await readPractice()).checkIns).toMatchObject([{ comment: "Loved it" }]);
  });

  test.each([true, false])(
    "an undone check-in cannot arrive later (delivered before: %s)",
    async (isDelivered) => {
      const { owner, practice, path, readPractice } = await createProgramme();
      const checkIn = isDelivered ? await createCheckIn(owner, practice.id) : buildCheckIn();
      await owner.delete(`${path}/check-ins/${checkIn.id}`).expect(204);
      await createCheckIn(owner, practice.id, checkIn);

      expect((await readPractice()).checkIns).toEqual([]);
    },
  );

  test("a check-in more than a day ahead is refused", async () => {
    const { owner, path } = await createProgramme();
    const occurredAt = new Date(Date.now() + 2 * DAY_MS).toISOString();

    expect((await owner.post(`${path}/check-ins`, buildCheckIn({ occurredAt }))).status).toBe(400);
  });

  test("a check-in from before the child's birth is refused", async () => {
    const { owner, practice, path } = await createProgramme();
    await owner.patch(`/children/${practice.childId}`, { dob: "2022-03-01" }).expect(200);

    const { body } = await owner.post(
      `${path}/check-ins`,
      buildCheckIn({ occurredAt: "2017-01-01T00:00:00Z" }),
    );

    expect(body.error).toMatchObject({ code: "invalid-input", details: [{ field: "occurredAt" }] });
  });

  test("Today's practices are bounded across children", async () => {
    const { owner, practice } = await createProgramme();
    const model = server.context.store.getModel("practices");
    const record = await model.findRecord(practice.id);
    for (let index = 1; index < LIMITS.practicesPerChild; index++)
      await model.insertRecord({ ...record, id: randomUUID() });
    const sibling = await createChild(owner);
    await createPractice(owner, sibling.id, (await createGoal(owner, sibling.id)).id);

    expect((await owner.get("/activity")).body.practices).toHaveLength(LIMITS.practicesPerChild);
  });

  test("an ended practice still takes a check-in that was queued", async () => {
    const { owner, practice, path, readPractice } = await createProgramme();
    await owner.patch(path, { isEnded: true }).expect(200);
    await createCheckIn(owner, practice.id);

    expect(await readPractice()).toMatchObject({
      endedAt: expect.any(String),
      checkIns: [{ outcome: "done" }],
    });
  });

  test("a repeated creation corrects the fields that nobody has edited since", async () => {
    const { owner, child, goal, practice, path } = await createProgramme();
    await owner.patch(path, { title: "Edited" }).expect(200);

    expect(
      await createPractice(owner, child.id, goal.id, { id: practice.id, timesPerWeek: 2 }),
    ).toMatchObject({ title: "Edited", timesPerWeek: 2 });
  });

  test("a repeated creation does not bring back a deleted practice", async () => {
    const { owner, child, goal, practice, path } = await createProgramme();
    await owner.delete(path).expect(204);
    await owner
      .post(`/children/${child.id}/practices`, buildPractice(goal.id, { id: practice.id }))
      .expect(409);

    expect(await listPractices(owner, child.id)).toEqual([]);
  });

  test.each([
    [{ role: "caregiver" }, 1],
    [{ role: "caregiver", areaScope: ["sensory"] }, 0],
    [{ role: "therapist" }, 0],
  ])("Today gives the member %j %i running practices", async (grant, expectedCount) => {
    const { owner, child, goal, path } = await createProgramme();
    await owner.patch(path, { isEnded: true }).expect(200);
    await createPractice(owner, child.id, goal.id);
    const member = await addMember(server, owner, child.id, grant);

    expect((await member.get("/activity")).body.practices).toHaveLength(expectedCount);
  });
});

describe("while another member's first check-in is being saved", () => {
  const server = setUpPostgresServer();

  test.each([
    ["move", (user, path) => user.patch(path, { areaKey: "sensory" })],
    ["delete", (user, path) => user.delete(path)],
  ])("a therapist cannot %s its goal", async (_action, changeGoal) => {
    const { owner, child, goal } = await createFamily(server);
    const therapist = await addMember(server, owner, child.id, { access: "full" });
    const practice = await createPractice(therapist, child.id, goal.id);

    const statuses = await raceRequests(server.pool, "check_ins", [
      owner.post(`/practices/${practice.id}/check-ins`, buildCheckIn()),
      changeGoal(therapist, `/goals/${goal.id}`),
    ]);

    expect(statuses).toEqual([201, 403]);
  });
});
