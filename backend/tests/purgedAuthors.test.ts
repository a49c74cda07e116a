import { DAY_MS } from "@inchstones/core";
import { addMember, buildEntry, createFamily, logSession, readSuccessBody } from "../../test/support/api";
import { FORMER_MEMBER_NAME } from "../src/models/sessionRows";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("the sessions of two purged therapists", (server) => {
  let owner, child, goal, review;
  const therapistIds = [];
  beforeAll(async () => {
    ({ owner, child, goal } = await createFamily(server));
    for (const day of [1, 2]) {
      const therapist = await addMember(server, owner, child.id);
      for (const date of [`2025-03-0${day}`, `2025-03-1${day}`]) {
        const entries = [buildEntry(goal.id, 50)];
        await logSession(therapist, child.id, { startedAt: `${date}T10:00:00Z`, nextSteps: date, entries });
      }
      await requestDeletion(therapist);
      therapistIds.push(therapist.id);
    }
    server.clock.advanceTime(14 * DAY_MS);
    await purgeExpiredData(server.context);
    review = await readSuccessBody(
      owner.post(`/children/${child.id}/review`, { from: "2025-03-01", to: "2025-03-31" }),
    );
  });

  test("are separate anonymous rows in a pack", () => {
    const row = { authorId: null, authorName: FORMER_MEMBER_NAME, sessionCount: 2 };

    expect(review.sessionTime).toMatchObject([row, row]);
  });

  test("keep each one's latest next steps in a pack", () => {
    expect(review.nextSteps).toMatchObject([
      { authorName: FORMER_MEMBER_NAME, nextSteps: "2025-03-12" },
      { authorName: FORMER_MEMBER_NAME, nextSteps: "2025-03-11" },
    ]);
  });

  test("name their authors in the request's language", async () => {
    const { body } = await owner.get(`/children/${child.id}/sessions`).set("Accept-Language", "es");

    expect(new Set(body.sessions.map(({ authorName }) => authorName))).toEqual(new Set(["Antiguo miembro"]));
  });

  test("have their authors' keys on their entries", async () => {
    const entries = (await server.readTables()).goalEntries.filter(({ goalId }) => goalId === goal.id);

    expect(new Set(entries.map(({ authorId }) => authorId))).toEqual(
      new Set(review.sessionTime.map(({ authorKey }) => authorKey)),
    );
  });

  test("hold neither user id", async () => {
    expect(JSON.stringify(await server.readTables())).not.toMatch(new RegExp(therapistIds.join("|")));
  });
});
