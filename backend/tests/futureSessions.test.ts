import { HOUR_MS } from "@inchstones/core";
import { buildEntry, logSession, readSuccessBody } from "../../test/support/api";
import { createAssignedFamily } from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";
import { buildInstant } from "./support/sessions";

describeWithEachStore("a session that a wrong clock put in the future", (server) => {
  let owner, child, goal, admin, org, therapist, startedAt;
  beforeAll(async () => {
    ({ owner, child, goal, admin, org, therapist } = await createAssignedFamily(server));
    startedAt = buildInstant(HOUR_MS);
    await logSession(therapist, child.id, {
      startedAt,
      nextSteps: "Practise",
      entries: [buildEntry(goal.id, 50)],
    });
  });

  const readBody = (path: string) => readSuccessBody(owner.get(path));

  test.each([
    ["the child's last session", async () => (await readBody(`/children/${child.id}`)).child.lastSessionAt],
    ["the goal's latest entry", async () => (await readBody(`/goals/${goal.id}`)).goal.latestEntry],
    [
      "the latest progress",
      async () => (await readBody(`/children/${child.id}/progress`)).goals[0].latestPercent,
    ],
    ["the latest next steps", async () => (await readBody(`/children/${child.id}/home`)).nextSteps[0]],
    [
      "delivered",
      async () => {
        const path = `/orgs/${org.id}/sessions?month=${startedAt.slice(0, 7)}`;
        return (await readSuccessBody(admin.get(path))).totals.byTherapist[0];
      },
    ],
  ])("is not %s until it has started", async (_title, readValue) => {
    expect(await readValue()).toBeFalsy();

    server.clock.advanceTime(HOUR_MS);

    expect(await readValue()).toBeTruthy();
  });
});
