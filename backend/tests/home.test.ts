import { randomUUID } from "node:crypto";
import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  signUp,
} from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("child home", (server) => {
  test("the week starts on Monday in the child's time zone", async () => {
    server.clock.setTime("2026-03-04T12:00:00Z");
    const owner = await signUp(server);
    const child = await createChild(owner, { timeZone: "America/New_York" });
    await logSession(owner, child.id, { startedAt: "2026-03-01T23:59:00-05:00" });
    await logSession(owner, child.id, { startedAt: "2026-03-02T00:00:00-05:00" });

    const { body } = await owner.get(`/children/${child.id}/home`);

    expect(body.sessionsThisWeek).toBe(1);
  });

  test("a scoped member's counts and trends cover only their areas", async () => {
    const { owner, child, goal } = await createFamily(server);
    const visibleGoal = await createGoal(owner, child.id, { areaKey: "sensory" });
    const member = await addMember(server, owner, child.id, { areaScope: ["sensory"] });
    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 30)] });

    const { body } = await member.get(`/children/${child.id}/home`);

    expect(body).toMatchObject({ activeGoals: 1, sessionsThisWeek: 0, trends: [{ goalId: visibleGoal.id }] });
  });

  test("next steps come from therapists only", async () => {
    const { owner, child, goal } = await createFamily(server);
    const therapist = await addMember(server, owner, child.id);
    await logSession(therapist, child.id, { nextSteps: "Stack cups", entries: [buildEntry(goal.id, 30)] });
    await logSession(owner, child.id, { nextSteps: "Buy cups" });

    const { body } = await owner.get(`/children/${child.id}/home`);

    expect(body.nextSteps).toMatchObject([{ nextSteps: "Stack cups", goalIds: [goal.id] }]);
  });

  test("the latest post is included", async () => {
    const { owner, child } = await createFamily(server);
    for (const text of ["First", "Second"])
      await owner.post(`/children/${child.id}/posts`, { id: randomUUID(), body: text });

    const { body } = await owner.get(`/children/${child.id}/home`);

    expect(body.latestPost.body).toBe("Second");
  });

  test("a week that starts on Sunday counts Sunday's session with Monday's", async () => {
    server.clock.setTime("2026-03-04T12:00:00Z");
    const owner = await signUp(server);
    const child = await createChild(owner, { timeZone: "America/New_York", weekStartDay: 7 });
    for (const startedAt of [
      "2026-02-28T23:59:00-05:00",
      "2026-03-01T00:00:00-05:00",
      "2026-03-02T10:00:00-05:00",
    ])
      await logSession(owner, child.id, { startedAt });

    const { body } = await owner.get(`/children/${child.id}/home`);

    expect(body).toMatchObject({ sessionsThisWeek: 2, weekEndsAt: "2026-03-08T05:00:00.000Z" });
  });
});
