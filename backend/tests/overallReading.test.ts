import { DAY_MS, LIMITS, MAX_SAMPLE_ENTRIES } from "@inchstones/core";
import { chunk, range } from "es-toolkit";
import {
  addMember,
  buildEntry,
  buildSession,
  createFamily,
  createGoal,
  readSuccessBody,
} from "../../test/support/api";
import { buildImport, createImport } from "../../test/support/imports";
import { getInstantDaysAgo } from "../../test/support/progress";
import { buildRamp, repeatValue } from "../../test/support/simulation";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

/** Logs one session for each of `values`, the last of them `lastAgeDays` ago. */
async function logSeries(user, goal, values, { lastAgeDays = 1, intervalDays = 7 } = {}) {
  const sessions = values.map((value, index) =>
    buildSession(goal.childId, {
      startedAt: getInstantDaysAgo(lastAgeDays + intervalDays * (values.length - 1 - index)),
      entries: [buildEntry(goal.id, value)],
    }),
  );
  for (const batch of chunk(sessions, LIMITS.sessionsPerBatch))
    await user.post("/sessions/sync", { sessions: batch }).expect(200);
  return sessions;
}

async function getGoalProgress(user, goal, query = "window=all") {
  const { goals } = await readSuccessBody(user.get(`/children/${goal.childId}/progress?${query}`));
  return goals.find(({ goalId }) => goalId === goal.id);
}

describeWithEachStore("the overall reading", (server) => {
  describe("of a running total", () => {
    async function createTotal() {
      const { owner, child } = await createFamily(server);
      const fields = { measureType: "count", countBasis: "total", baseline: 0, target: 9 };
      const goal = await createGoal(owner, child.id, fields);
      await logSeries(owner, goal, [3, 0, 1, 1]);
      return { owner, goal };
    }

    test("goes from the baseline to its amount", async () => {
      const { owner, goal } = await createTotal();

      expect((await getGoalProgress(owner, goal)).overall).toMatchObject({ startValue: 0, currentValue: 5 });
    });

    test("starts, in a pack, at its amount before the period", async () => {
      const { owner, goal } = await createTotal();
      const [from, to] = [10, 0].map((days) => getInstantDaysAgo(days).slice(0, 10));

      const { goals } = await readSuccessBody(owner.post(`/children/${goal.childId}/review`, { from, to }));

      const { overall } = goals.find((tracked) => tracked.goal.id === goal.id).progress;
      expect(overall).toMatchObject({ startValue: 3, currentValue: 5 });
    });
  });

  test("reads only the latest 200 entries when some are imported and some logged", async () => {
    const { owner, child } = await createFamily(server);
    const goal = await createGoal(owner, child.id, { measureType: "count", countBasis: "day" });
    const imported = range(MAX_SAMPLE_ENTRIES).map((index): [string, number] => [
      getInstantDaysAgo(100 - Math.floor(index / 10)).slice(0, 10),
      1,
    ]);
    await createImport(owner, child.id, buildImport(goal.id, imported));
    await logSeries(owner, goal, [10, 10, 10]);

    const { overall } = await getGoalProgress(owner, goal, "window=4w");

    expect(overall).toEqual((await getGoalProgress(owner, goal, "window=all")).overall);
  });

  describe("of a rise over 25 weeks, after an entry that is over a year old", () => {
    let owner, goal, sessions, expectedOverall;
    beforeAll(async () => {
      ({ owner, goal } = await createFamily(server));
      await logSeries(owner, goal, [100], { lastAgeDays: 370 });
      sessions = await logSeries(owner, goal, buildRamp(20, 68, 25));
      expectedOverall = {
        trend: "improving",
        verdict: "better",
        recentDrop: false,
        startValue: 23,
        currentValue: 65,
        since: sessions[0].startedAt,
      };
    });

    test("is on Child Home, beside the four-week trend", async () => {
      const { trends } = await readSuccessBody(owner.get(`/children/${goal.childId}/home`));

      expect(trends).toMatchObject([
        { overall: expectedOverall, entryCount: 4, certainty: "unclear", suggestedWindow: "all" },
      ]);
      expect(trends[0].sparkline).toHaveLength(12);
    });

    test.each(["window=4w", "window=3m", "window=all", "from=2025-03-01&to=2025-03-31"])(
      "is the same in progress with %s",
      async (query) => {
        expect((await getGoalProgress(owner, goal, query)).overall).toEqual(expectedOverall);
      },
    );

    test("covers only its own period in a progress summary", async () => {
      const period = { from: getInstantDaysAgo(137).slice(0, 10), to: getInstantDaysAgo(67).slice(0, 10) };

      const { goals } = await readSuccessBody(owner.post(`/children/${goal.childId}/review`, period));

      expect(goals[0].progress.overall).toEqual({
        ...expectedOverall,
        startValue: 33,
        currentValue: 45,
        since: sessions[5].startedAt,
      });
    });
  });

  test.each(["window=4w", "window=all"])("reads only the latest 200 entries with %s", async (query) => {
    const { owner, goal } = await createFamily(server);
    const sessions = await logSeries(owner, goal, repeatValue(50, 201), { intervalDays: 1 });

    expect((await getGoalProgress(owner, goal, query)).overall.since).toBe(sessions[1].startedAt);
  });
});

describeWithEachStore("the authors of a goal's entries", (server) => {
  async function createHandover() {
    const { owner, child, goal } = await createFamily(server);
    const first = await addMember(server, owner, child.id);
    const second = await addMember(server, owner, child.id);
    await logSeries(first, goal, repeatValue(30, 5), { lastAgeDays: 36 });
    await logSeries(second, goal, repeatValue(70, 5));
    return { owner, goal, first, second };
  }

  test("each have a name, an average and their own points", async () => {
    const { owner, goal, first, second } = await createHandover();
    await second.patch("/account", { displayName: "Second Therapist" }).expect(200);

    const { authorAverages, points } = await getGoalProgress(owner, goal);

    expect(authorAverages).toMatchObject([
      { authorKey: first.id, entryCount: 5, averageValue: 30 },
      { authorKey: second.id, authorName: "Second Therapist", entryCount: 5, averageValue: 70 },
    ]);
    expect(points.slice(4, 6)).toMatchObject([{ authorKey: first.id }, { authorKey: second.id }]);
  });

  test("are hidden from a member whose areas do not include the goal", async () => {
    const { owner, goal, first } = await createHandover();
    await createGoal(owner, goal.childId, { areaKey: "sensory" });
    const member = await addMember(server, owner, goal.childId, { areaScope: ["sensory"] });

    const { text } = await member.get(`/children/${goal.childId}/progress?window=all`).expect(200);

    expect(text).not.toContain(first.id);
  });

  test("stay separate and anonymous after both accounts are purged", async () => {
    const { owner, goal, first, second } = await createHandover();
    await requestDeletion(first);
    await requestDeletion(second);
    server.clock.advanceTime(14 * DAY_MS);
    await purgeExpiredData(server.context);

    const progress = await getGoalProgress(owner, goal);

    expect(progress).toMatchObject({
      overall: { verdict: "no-clear-change" },
      authorAverages: [
        { authorName: "Former member", averageValue: 30 },
        { authorName: "Former member", averageValue: 70 },
      ],
    });
    expect(JSON.stringify(progress)).not.toContain(first.id.slice(0, 8));
  });
});
