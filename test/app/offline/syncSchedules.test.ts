import { DAY_MS, HOUR_MS } from "@inchstones/core";
import fc from "fast-check";
import { startTestServer, type TestServer } from "../../memory/server";
import { addMember, createChild, createFamily, logSession } from "../../support/api";
import { runSchedule, stepArbitrary, type Family } from "./support/randomSchedule";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const SCHEDULES_PER_SEED = 100;
/** Enough that none reaches the limit on addenda. */
const LOCKED_SESSIONS_PER_USER = 5;

// Each seed gets a new server, because the in-memory tables slow down as they grow.
let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

const clockSkewArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS);

async function setUpFamily(): Promise<Family> {
  const { owner, child } = await createFamily(server);
  const users = [owner, await addMember(server, owner, child.id)];
  const startedAt = new Date(Date.now() - 8 * DAY_MS).toISOString();
  const lockedSessions = await Promise.all(
    users.flatMap((user) =>
      Array.from({ length: LOCKED_SESSIONS_PER_USER }, () => logSession(user, child.id, { startedAt })),
    ),
  );
  const ownChildren = await Promise.all(users.map((user) => createChild(user)));
  return { users, childId: child.id, ownChildren, lockedSessions };
}

/** A session ends stored once at its latest revision, or unsent. */
function expectLatestRevisions({ changes, unsentRecords, appliedTexts }, { sessions }) {
  const unsentTexts = unsentRecords.map(({ revision }) => revision.whatHappened);

  for (const sessionId of new Set(changes.map((change) => change.sessionId))) {
    const history = changes.filter((change) => change.sessionId === sessionId);
    const latest = history.at(-1)!;
    const storedRows = sessions.filter(({ id }) => id === sessionId);
    const wasDeletedFirst = storedRows.length === 0 && history.some(({ text }) => !text);

    if (!latest.text) expect(storedRows).toEqual([]);
    else if (wasDeletedFirst) expect(unsentTexts).toContain(latest.text);
    else expect(storedRows).toMatchObject([{ whatHappened: latest.text, authorId: latest.userId }]);

    const lastTextsByPhone = new Map(history.map(({ phone, text }) => [phone, text]));
    for (const text of [...lastTextsByPhone.values()].filter(Boolean))
      expect([...appliedTexts, ...unsentTexts]).toContain(text);
  }
}

function expectOnlyCurrentCopies({ copies }, { sessions }) {
  for (const { id, isCurrent } of copies) expect(sessions.some((row) => row.id === id)).toBe(isCurrent);
}

function expectEachAddendumOnce({ addenda }, tables) {
  for (const { id, userId } of addenda)
    expect(tables.addenda.filter((row) => row.id === id)).toMatchObject([{ authorId: userId }]);
}

function expectLatestReminders({ reminderTimesByUserId }, { reminders }) {
  for (const [userId, time] of reminderTimesByUserId)
    expect(reminders.filter((row) => row.userId === userId)).toMatchObject([{ time }]);
}

test.each(SEEDS)(
  "every record ends stored once at its latest revision, or unsent (seed %i)",
  async (seed) => {
    const family = await setUpFamily();
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });

    const property = fc.asyncProperty(
      fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
      fc.array(stepArbitrary, { maxLength: 40, size: "max" }),
      async (clockSkewsMs, steps) => {
        const result = await runSchedule(server, family, clockSkewsMs, steps);
        const tables = await server.readTables();

        // Only a conflict may leave work unsent, and the user is told of it.
        for (const { failure } of result.unsentRecords)
          expect(failure?.message).toContain("on another phone");
        expectLatestRevisions(result, tables);
        expectOnlyCurrentCopies(result, tables);
        expectEachAddendumOnce(result, tables);
        expectLatestReminders(result, tables);
      },
    );
    await fc.assert(property, { seed, numRuns: SCHEDULES_PER_SEED });
  },
);
