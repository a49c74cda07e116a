import { randomUUID } from "node:crypto";
import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { SECOND_MS } from "@inchstones/core";
import fc from "fast-check";
import type { TestServer } from "../../../memory/server";
import type { TestUser } from "../../../support/api";
import { buildAddendumRevision, buildSessionContent, saveReminder } from "./fixtures";
import { launchPhone, type Phone } from "./phone";
import { createSimulatedNetwork, DELIVERY_OUTCOMES } from "./simulatedNetwork";

const SESSIONS_PER_USER = 3;

const createIndexArbitrary = (length: number) => fc.nat(length - 1);
const createWeightedType = (type: string, weight: number) => ({ arbitrary: fc.constant(type), weight });

export const stepArbitrary = fc.record({
  type: fc.oneof(
    createWeightedType("save", 8),
    createWeightedType("delete", 1),
    createWeightedType("add addendum", 2),
    createWeightedType("set reminder", 3),
    createWeightedType("log or move", 6),
    createWeightedType("discard", 3),
    createWeightedType("restart", 2),
    createWeightedType("switch account", 2),
    createWeightedType("release request", 18),
    createWeightedType("release late delivery", 3),
  ),
  phoneIndex: createIndexArbitrary(2),
  itemIndex: createIndexArbitrary(SESSIONS_PER_USER),
  outcome: fc.constantFrom(...DELIVERY_OUTCOMES),
  /** If set, the app is killed after this many microtasks of the background work that the step started. */
  microtasksUntilCrash: fc.oneof(fc.constant(null), fc.constant(null), fc.constant(null), fc.nat(200)),
});

export interface Family {
  users: TestUser[];
  /** The child whose circle has both users. */
  childId: string;
  /** Each user has one more child, to move sessions to. */
  ownChildren: { id: string; ownerId: string }[];
  /** The sessions that take addenda. */
  lockedSessions: { id: string; childId: string; authorId: string }[];
}

/** Runs `steps`, and then lets each account sync on each phone over a working network. */
export async function runSchedule(server: TestServer, family: Family, clockSkewsMs: number[], steps) {
  const { users, childId, ownChildren, lockedSessions } = family;
  const network = createSimulatedNetwork(server.context);
  const phones = await Promise.all(
    clockSkewsMs.map((skewMs) => launchPhone(server.url, network.httpAdapter, skewMs)),
  );
  const sessionIdsByUserId = new Map(
    users.map(({ id }) => [id, Array.from({ length: SESSIONS_PER_USER }, () => randomUUID())]),
  );
  /** Changes to the sessions that both phones edit. `text` is absent for a deletion. */
  const changes: { sessionId: string; userId: string; phone: Phone; text?: string }[] = [];
  const addenda: { id: string; userId: string }[] = [];
  const reminderTimesByUserId = new Map<string, string>();
  /** The copies of the one session that each user logs and moves on each phone, oldest first. */
  const copies: { id: string; childId: string; userId: string; phone: Phone; isDiscarded?: boolean }[] = [];

  function findCurrentCopy(phone: Phone, userId: string) {
    return copies.findLast((copy) => copy.phone === phone && copy.userId === userId && !copy.isDiscarded);
  }

  function logOrMoveSession(phone: Phone, userId: string) {
    const source = findCurrentCopy(phone, userId);
    const ownChild = ownChildren.find(({ ownerId }) => ownerId === userId)!;
    const content = buildSessionContent(source?.childId === childId ? ownChild.id : childId);
    copies.push({ id: content.id, childId: content.childId, userId, phone });
    return source ? phone.getQueue().moveSession(content, source) : phone.getQueue().saveSession(content);
  }

  async function discardUnsentCopy(phone: Phone, userId: string) {
    const copy = findCurrentCopy(phone, userId);
    if (!phone.getQueuedSessions().some(({ revision, isNew }) => revision.id === copy?.id && isNew)) return;
    copy.isDiscarded = true;
    await phone.getOutbox().discardRecord(`session/${copy.id}`);
  }

  function addAddendum(phone: Phone, userId: string, stepIndex: number) {
    const ownSessions = lockedSessions.filter(({ authorId }) => authorId === userId);
    const revision = buildAddendumRevision(ownSessions[stepIndex % ownSessions.length]);
    addenda.push({ id: revision.id, userId });
    return phone.getQueue().saveAddendum(revision);
  }

  async function runStep(phone: Phone, { type, itemIndex, outcome }, stepIndex: number) {
    if (!phone.getAccount().credentials) await phone.signIn(users[0]);
    const userId = phone.getAccount().credentials!.user.id;
    const sessionId = sessionIdsByUserId.get(userId)![itemIndex];
    const text = `Revision ${stepIndex}`;
    const time = `12:${String(stepIndex).padStart(2, "0")}`;
    switch (type) {
      case "save":
        changes.push({ sessionId, userId, phone, text });
        return phone
          .getQueue()
          .saveSession(buildSessionContent(childId, { id: sessionId, whatHappened: text }));
      case "delete":
        changes.push({ sessionId, userId, phone });
        return phone.getQueue().deleteSession({ id: sessionId, childId });
      case "add addendum":
        return addAddendum(phone, userId, stepIndex);
      case "set reminder":
        reminderTimesByUserId.set(userId, time);
        return saveReminder(phone, time);
      case "log or move":
        return logOrMoveSession(phone, userId);
      case "discard":
        return discardUnsentCopy(phone, userId);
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

  for (const [stepIndex, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    jest.advanceTimersByTime(SECOND_MS);
    await runStep(phone, step, stepIndex);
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
      unsentRecords.push(...phone.getQueuedRecords());
    }
    phone.killApp();
  }

  return {
    changes,
    addenda,
    reminderTimesByUserId,
    copies: copies.map((copy) => ({
      id: copy.id,
      isCurrent: copy === findCurrentCopy(copy.phone, copy.userId),
    })),
    unsentRecords,
    appliedTexts: network.appliedTexts,
  };
}
