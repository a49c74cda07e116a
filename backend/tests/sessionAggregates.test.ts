import { DAY_MS, LIMITS } from "@inchstones/core";
import { buildEntry, buildSession, logSession } from "../../test/support/api";
import {
  findLastOwnSession,
  listLatestNextSteps,
  NEXT_STEPS_SEARCH_LIMIT,
  sumSessionTime,
} from "../src/services/sessions/sessionAggregates";
import { describeWithEachStore } from "./support/servers";
import { buildInstant, createCircle, syncBatch } from "./support/sessions";

describeWithEachStore("session aggregates", (server) => {
  let owner,
    child,
    therapist,
    speechGoal,
    motorGoal,
    ownerMembership,
    therapistMembership,
    speechSession,
    mixedSession;

  const readMembership = async (user, childId) =>
    (await user.get(`/children/${childId}`)).body.child.membership;

  beforeAll(async () => {
    ({ owner, child, therapist, speechGoal, motorGoal } = await createCircle(server, ["communication"]));
    ownerMembership = await readMembership(owner, child.id);
    therapistMembership = await readMembership(therapist, child.id);
    const logOnDay = (author, day, goals, overrides) =>
      logSession(author, child.id, {
        startedAt: buildInstant(day * DAY_MS),
        entries: goals.map((goal) => buildEntry(goal.id, 50)),
        ...overrides,
      });
    await logOnDay(therapist, -15, [], { durationMin: 1, nextSteps: "Own", locationType: "clinic" });
    speechSession = await logOnDay(owner, -14, [speechGoal], { durationMin: 2, nextSteps: "Speech" });
    mixedSession = await logOnDay(owner, -13, [speechGoal, motorGoal], {
      durationMin: 4,
      nextSteps: "Mixed",
    });
    await logOnDay(owner, -12, [motorGoal], { durationMin: 8, locationType: "school" });
    const voidedSession = await logOnDay(owner, -11, [speechGoal], { durationMin: 16, nextSteps: "Voided" });
    await owner
      .post(`/sessions/${voidedSession.id}/addenda`, { body: "Duplicate", voidSession: true })
      .expect(201);
  });

  describe("sumSessionTime", () => {
    const listMinutes = async (membership, filter) =>
      (await sumSessionTime(server.context, membership, filter)).map((total) => total.minutes);

    test("groups the sessions that are not voided by author and location", async () => {
      expect(await sumSessionTime(server.context, ownerMembership, {})).toMatchObject([
        { authorName: owner.displayName, locationType: "home", sessionCount: 2, minutes: 6 },
        { authorName: owner.displayName, locationType: "school", sessionCount: 1, minutes: 8 },
        { authorName: therapist.displayName, locationType: "clinic", sessionCount: 1, minutes: 1 },
      ]);
    });

    test("counts only what a scoped member sees", async () => {
      expect(await listMinutes(therapistMembership, {})).toEqual([6, 1]);
    });

    test("includes the start of the period and excludes its end", async () => {
      const period = { from: new Date(speechSession.startedAt), to: new Date(mixedSession.startedAt) };

      expect(await listMinutes(ownerMembership, period)).toEqual([2]);
    });

    test("counts the sessions with an entry in areaKeys", async () => {
      expect(await listMinutes(ownerMembership, { areaKeys: ["motor"] })).toEqual([4, 8]);
    });

    test("areaKeys does not widen a scope", async () => {
      expect(await listMinutes(therapistMembership, { areaKeys: ["motor"] })).toEqual([]);
    });
  });

  describe("listLatestNextSteps", () => {
    const listTexts = async (membership, filter) =>
      (await listLatestNextSteps(server.context, membership, filter)).map((item) => item.nextSteps);

    test("skips each author's empty and voided next steps", async () => {
      expect(await listTexts(ownerMembership, {})).toEqual(["Mixed", "Own"]);
    });

    test("gives a scoped member the latest that they may read", async () => {
      expect(await listTexts(therapistMembership, {})).toEqual(["Speech", "Own"]);
    });

    test("with areaKeys, skips even the member's own mixed sessions", async () => {
      expect(await listTexts(ownerMembership, { areaKeys: ["communication"] })).toEqual(["Speech"]);
    });

    test("searches only the period", async () => {
      const period = { from: new Date(speechSession.startedAt), to: new Date(mixedSession.startedAt) };

      expect(await listTexts(ownerMembership, period)).toEqual(["Speech"]);
    });

    test("returns the session and goals for each of authorIds", async () => {
      expect(
        await listLatestNextSteps(server.context, ownerMembership, { authorIds: [owner.id] }),
      ).toMatchObject([
        { sessionId: mixedSession.id, authorName: owner.displayName, goalIds: [speechGoal.id, motorGoal.id] },
      ]);
    });

    test("applies the search limit only when there is no start date", async () => {
      const circle = await createCircle(server);
      const membership = await readMembership(circle.owner, circle.child.id);
      await logSession(circle.owner, circle.child.id, { startedAt: buildInstant(-DAY_MS), nextSteps: "Old" });
      for (let count = 0; count < NEXT_STEPS_SEARCH_LIMIT; count += LIMITS.sessionsPerBatch) {
        await syncBatch(
          circle.owner,
          Array.from({ length: LIMITS.sessionsPerBatch }, () => buildSession(circle.child.id)),
        );
      }

      expect(await listTexts(membership, {})).toEqual([]);
      expect(await listTexts(membership, { from: new Date(0) })).toEqual(["Old"]);
    });
  });

  describe("findLastOwnSession", () => {
    test("returns the choices of the latest session that is not voided", async () => {
      expect(await findLastOwnSession(server.context, ownerMembership)).toEqual({
        goalIds: [motorGoal.id],
        locationType: "school",
        durationMin: 8,
      });
    });

    test("omits goals that have left the member's scope", async () => {
      const narrowedMembership = { ...ownerMembership, role: "parent", areaScope: ["communication"] };

      expect(await findLastOwnSession(server.context, narrowedMembership)).toMatchObject({ goalIds: [] });
    });

    test("is null for a member who has logged nothing", async () => {
      const circle = await createCircle(server);
      await logSession(circle.therapist, circle.child.id);

      expect(
        await findLastOwnSession(server.context, await readMembership(circle.owner, circle.child.id)),
      ).toBeNull();
    });
  });
});
