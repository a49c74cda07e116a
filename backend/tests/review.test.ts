import { reviewSchema } from "@inchstones/core";
import { addMember, buildEntry, createFamily, createGoal, logSession, signUp } from "../../test/support/api";
import { logGoalValue } from "../../test/support/progress";
import { describeWithEachStore } from "./support/servers";

const MARCH = { from: "2025-03-01", to: "2025-03-31" };

async function getReview(user, childId: string, overrides = {}) {
  const { body } = await user.post(`/children/${childId}/review`, { ...MARCH, ...overrides }).expect(200);
  return reviewSchema.parse(body);
}

describeWithEachStore("review", (server) => {
  async function createTwoAreaFamily() {
    const { owner, child, goal: motorGoal } = await createFamily(server);
    const speechGoal = await createGoal(owner, child.id, { areaKey: "communication", title: "Ask for help" });
    await logGoalValue(owner, speechGoal, 30, "2025-03-03T10:00:00Z", { nextSteps: "Wait before helping." });
    await logGoalValue(owner, motorGoal, 40, "2025-03-10T10:00:00Z", { nextSteps: "Use larger blocks." });
    await logSession(owner, child.id, {
      startedAt: "2025-03-17T10:00:00Z",
      nextSteps: "Ask for the blocks.",
      entries: [buildEntry(speechGoal.id, 50), buildEntry(motorGoal.id, 60)],
    });
    return { owner, child };
  }

  const SPEECH_ONLY_REVIEW = {
    goals: [{ goal: { title: "Ask for help" } }],
    sessionTime: [{ sessionCount: 2, minutes: 60 }],
    nextSteps: [{ nextSteps: "Wait before helping." }],
  };

  test("a later session is not part of a past period's result", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 50, "2025-03-31T23:30:00Z", { nextSteps: "In March." });
    await logGoalValue(owner, goal, 80, "2025-04-01T00:00:00Z", { nextSteps: "In April." });

    expect(await getReview(owner, child.id)).toMatchObject({
      goals: [{ goal: { latestEntry: { value: 50 } }, progress: { latestPercent: 50, entryCount: 1 } }],
      sessionTime: [{ authorName: owner.displayName, locationType: "home", sessionCount: 1, minutes: 30 }],
      nextSteps: [{ nextSteps: "In March." }],
    });
  });

  test.each(["achieved", "archived"])(
    "a goal that was %s later is active in a past period",
    async (status) => {
      const { owner, child, goal } = await createFamily(server);
      await logGoalValue(owner, goal, 50, "2025-03-10T10:00:00Z");
      await owner.patch(`/goals/${goal.id}`, { status }).expect(200);

      expect((await getReview(owner, child.id)).goals).toMatchObject([{ goal: { status: "active" } }]);
    },
  );

  test.each(["achieved", "archived"])(
    "a goal that was %s within the period keeps that status",
    async (status) => {
      const { owner, child, goal } = await createFamily(server);
      await owner.patch(`/goals/${goal.id}`, { status }).expect(200);

      expect((await getReview(owner, child.id, { to: "2199-01-01" })).goals).toMatchObject([
        { goal: { status } },
      ]);
    },
  );

  test("a goal that began after the period is left out", async () => {
    const { owner, child } = await createFamily(server);

    expect((await getReview(owner, child.id)).goals).toEqual([]);
  });

  test("a scoped member's review holds only their areas", async () => {
    const { owner, child } = await createTwoAreaFamily();
    const viewer = await addMember(server, owner, child.id, {
      access: "viewer",
      areaScope: ["communication"],
    });

    expect(await getReview(viewer, child.id)).toMatchObject(SPEECH_ONLY_REVIEW);
  });

  test("a scoped member who asks for another area gets an empty review", async () => {
    const { owner, child } = await createTwoAreaFamily();
    const therapist = await addMember(server, owner, child.id, { areaScope: ["communication"] });

    const review = await getReview(therapist, child.id, { areaKeys: ["motor"] });

    expect(review).toEqual({
      period: MARCH,
      goals: [],
      sessionTime: [],
      nextSteps: [],
      wins: [],
      changes: [],
    });
  });

  test("a review of chosen areas omits even the caller's own text about other areas", async () => {
    const { owner, child } = await createTwoAreaFamily();

    expect(await getReview(owner, child.id, { areaKeys: ["communication"] })).toMatchObject(
      SPEECH_ONLY_REVIEW,
    );
  });

  test("a user outside the circle is refused", async () => {
    const { child } = await createFamily(server);
    const outsider = await signUp(server);

    await outsider.post(`/children/${child.id}/review`, MARCH).expect(403);
  });

  test("an end date before the start date is refused", async () => {
    const { owner, child } = await createFamily(server);

    await owner.post(`/children/${child.id}/review`, { from: MARCH.to, to: MARCH.from }).expect(400);
  });

  test.each([
    ["reopening an achieved goal", { status: "achieved" }, { status: "active" }],
    ["reopening an archived goal", { status: "archived" }, { status: "active" }],
    ["editing an archived goal", { status: "archived" }, { description: "Corrected" }],
    ["a new baseline and target", { target: 60 }, { baseline: 40, target: 90 }],
  ])("%s leaves an earlier period as it was", async (_name, changesInPeriod, laterChanges) => {
    server.clock.setTime("2025-03-20T10:00:00Z");
    const { owner, child, goal } = await createFamily(server);
    await logGoalValue(owner, goal, 50, "2025-03-10T10:00:00Z");
    await owner.patch(`/goals/${goal.id}`, changesInPeriod).expect(200);
    const [before] = (await getReview(owner, child.id)).goals;

    server.clock.setTime("2025-04-05T10:00:00Z");
    await owner.patch(`/goals/${goal.id}`, laterChanges).expect(200);

    const [after] = (await getReview(owner, child.id)).goals;
    expect(after.goal).toMatchObject({ ...changesInPeriod, achievedAt: before.goal.achievedAt });
    expect(after.progress).toEqual(before.progress);
  });
});
