import { randomUUID } from "node:crypto";
import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@inchstones/core";
import fc from "fast-check";
import { startTestServer, type TestServer } from "../../memory/server";
import { addMember, createFamily, type TestUser } from "../../support/api";
import { buildSessionContent } from "./support/fixtures";
import { launchPhone, type Phone } from "./support/phone";
import { createSimulatedNetwork, DELIVERY_OUTCOMES } from "./support/simulatedNetwork";

const SESSIONS_PER_USER = 3;
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const SCHEDULES_PER_SEED = 100;

// Each seed gets a new server, because the in-memory tables slow down as they grow.
let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

const createIndexArbitrary = (length: number) => fc.nat(length - 1);
const createWeightedType = (type: string, weight: number) => ({ arbitrary: fc.constant(type), weight });

const stepArbitrary = fc.record({
  type: fc.oneof(
    createWeightedType("save", 8),
    createWeightedType("delete", 1),
    createWeightedType("restart", 2),
    createWeightedType("switch account", 2),
    createWeightedType("release request", 10),
    createWeightedType("release late delivery", 2),
  ),
  phoneIndex: createIndexArbitrary(2),
  itemIndex: createIndexArbitrary(SESSIONS_PER_USER),
  outcome: fc.constantFrom(...DELIVERY_OUTCOMES),
  /** If set, the app is killed after this many microtasks of the background work that the step started. */
  microtasksUntilCrash: fc.oneof(fc.constant(null), fc.constant(null), fc.constant(null), fc.nat(60)),
});
const clockSkewArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS);

interface Change {
  sessionId: string;
  userId: string;
  phone: Phone;
  /** Absent for a deletion. */
  text?: string;
}

/** Runs `steps`, and then lets each account sync on each phone over a working network. */
async function runSchedule(users: TestUser[], childId: string, clockSkewsMs: number[], steps) {
  const network = createSimulatedNetwork(server.context);
  const phones = await Promise.all(
    clockSkewsMs.map((skewMs) => launchPhone(server.url, network.httpAdapter, skewMs)),
  );
  const sessionIdsByUserId = new Map(
    users.map(({ id }) => [id, Array.from({ length: SESSIONS_PER_USER }, () => randomUUID())]),
  );
  const changes: Change[] = [];

  async function runStep(phone: Phone, { type, itemIndex, outcome }) {
    if (!phone.getAccount().credentials) await phone.signIn(users[0]);
    const userId = phone.getAccount().credentials!.user.id;
    const sessionId = sessionIdsByUserId.get(userId)![itemIndex];
    const text = `Revision ${changes.length}`;
    switch (type) {
      case "save":
        changes.push({ sessionId, userId, phone, text });
        return phone
          .getQueue()
          .saveSession(buildSessionContent(childId, { id: sessionId, whatHappened: text }));
      case "delete":
        changes.push({ sessionId, userId, phone });
        return phone.getQueue().deleteSession({ id: sessionId, childId });
      case "restart":
        return phone.restartApp();
      case "switch account":
        await phone.getAccount().signOut();
        return phone.signIn(users.find(({ id }) => id !== userId)!);
      case "release request":
        return network.releaseRequest(outcome, itemIndex);
      case "release late delivery":
        return network.releaseLateDelivery();
    }
  }

  for (const step of steps) {
    const phone = phones[step.phoneIndex];
    jest.advanceTimersByTime(SECOND_MS);
    await runStep(phone, step);
    if (step.microtasksUntilCrash !== null) {
      for (let count = 0; count < step.microtasksUntilCrash; count++) await Promise.resolve();
      await phone.restartApp();
    }
    await flushMicrotasks();
  }

  const unsentRecords = [];
  for (const phone of phones) {
    for (const user of users) {
      await phone.signIn(user);
      do {
        network.releaseLateDelivery();
        network.releaseRequest("delivered");
        await flushMicrotasks();
      } while (!network.isIdle());
      unsentRecords.push(...phone.getQueuedSessions());
    }
    phone.killApp();
  }
  return { changes, unsentRecords, appliedTexts: network.appliedTexts };
}

test.each(SEEDS)("a session ends stored once at its latest revision, or unsent (seed %i)", async (seed) => {
  const { owner, child } = await createFamily(server);
  const users = [owner, await addMember(server, owner, child.id)];
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });

  const property = fc.asyncProperty(
    fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
    fc.array(stepArbitrary, { maxLength: 30, size: "max" }),
    async (clockSkewsMs, steps) => {
      const { changes, unsentRecords, appliedTexts } = await runSchedule(
        users,
        child.id,
        clockSkewsMs,
        steps,
      );
      const { sessions } = await server.readTables();
      const unsentTexts = unsentRecords.map(({ revision }) => revision.whatHappened);

      // Only a conflict may leave work unsent, and the user is told of it.
      for (const { failure } of unsentRecords) expect(failure?.message).toContain("on another phone");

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
    },
  );
  await fc.assert(property, { seed, numRuns: SCHEDULES_PER_SEED });
});
