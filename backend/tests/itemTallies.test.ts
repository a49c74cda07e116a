import { DAY_MS } from "@inchstones/core";
import { buildEntry, createFamily, createGoal, logSession, readSuccessBody } from "../../test/support/api";
import { buildImport, createImport } from "../../test/support/imports";
import { getInstantDaysAgo } from "../../test/support/progress";
import { setUpPostgresServer } from "./support/servers";

const DISTINCT_TOTAL = {
  measureType: "count",
  countBasis: "total",
  countsDistinct: true,
  baseline: 0,
  target: 10,
};

const server = setUpPostgresServer();
let owner, child, goal, firstSession;

const logItems = (items: string[], daysAgo: number) =>
  logSession(owner, child.id, {
    startedAt: getInstantDaysAgo(daysAgo),
    entries: [buildEntry(goal.id, items.length, { note: items.join(", ") })],
  });

async function readTally() {
  const { latestEntry, countedItems } = (await readSuccessBody(owner.get(`/goals/${goal.id}`))).goal;
  return { total: latestEntry.value, countedItems };
}

beforeAll(async () => ({ owner, child } = await createFamily(server)));
beforeEach(async () => {
  goal = await createGoal(owner, child.id, DISTINCT_TOTAL);
  firstSession = await logItems(["ball", "juice"], 30);
  await logItems(["juice", "car"], 20);
  await logItems(["ball", "dog"], 2);
  await readTally();
});
afterEach(() => jest.restoreAllMocks());

describe.each([0, 10])("%i days after a running total of different items was read", (dayCount) => {
  beforeEach(() => server.clock.advanceTime(dayCount * DAY_MS));

  test("the notes that were locked then are not read again", async () => {
    const listEntries = jest.spyOn(server.context.store.progress, "listEntriesWithNotes");

    expect(await readTally()).toEqual({ total: 4, countedItems: ["ball", "juice", "car", "dog"] });
    const entries = (await Promise.all(listEntries.mock.results.map(({ value }) => value))).flat();
    expect(entries).toMatchObject([{ note: "ball, dog" }]);
  });

  test("an old session that is logged late counts", async () => {
    await logItems(["car", "egg"], 40);

    expect(await readTally()).toEqual({ total: 5, countedItems: ["car", "egg", "ball", "juice", "dog"] });
  });

  test.each([
    ["session", () => ({ voidSession: true })],
    ["entry", () => ({ voidEntryIds: [firstSession.entries[0].id] })],
  ])("an old %s that is voided stops counting", async (_title, buildFields) => {
    await readSuccessBody(
      owner.post(`/sessions/${firstSession.id}/addenda`, { body: "Error", ...buildFields() }),
    );

    expect(await readTally()).toEqual({ total: 4, countedItems: ["juice", "car", "ball", "dog"] });
  });

  test("an imported count is added whole", async () => {
    await createImport(owner, child.id, buildImport(goal.id, [["2025-03-04", 3]]));

    expect((await readTally()).total).toBe(7);
  });

  test("a past period ends with its own total", async () => {
    const [from, to] = [35, 25].map((daysAgo) => getInstantDaysAgo(daysAgo).slice(0, 10));

    const { goals } = await readSuccessBody(owner.post(`/children/${child.id}/review`, { from, to }));

    expect(goals.find((tracked) => tracked.goal.id === goal.id).goal.latestEntry.value).toBe(2);
  });
});
