import { DAY_MS, HOUR_MS, MINUTE_MS } from "@inchstones/core";
import { onlineManager } from "@tanstack/react-query";
import { DateTime } from "luxon";
import { buildEndpointQuery } from "../../../mobile/src/api/queries";
import { getCachedGoals } from "../../../mobile/src/offline/cache/cachedQueries";
import { findCachedSession } from "../../../mobile/src/offline/cache/sessionCache";
import { getRecordKey } from "../../../mobile/src/offline/outbox/kinds";
import { addMember, createFamily, logSession, readSuccessBody } from "../../support/api";
import { buildCheckIn, createPractice, listPractices } from "../../support/practices";
import { createAppointment, updateVisit } from "../../support/schedule";
import {
  buildSessionContent,
  listStoredSessions,
  loadChildren,
  loseRequest,
  reconnectAndSync,
  saveAndSync,
  sendOverHttp,
  setUpPhones,
  waitForCacheWrite,
} from "./support/fixtures";

const YEAR_MS = 365 * DAY_MS;
const { server, signInOnNewPhone } = setUpPhones();

/** The phone that is a year fast edits offline after a restart. A minute later, the other phone corrects the session. */
async function setUpConflict() {
  const { owner, child } = await createFamily(server);
  const content = buildSessionContent(child.id);
  const fastPhone = await signInOnNewPhone(owner, YEAR_MS);
  await saveAndSync(fastPhone, content);
  fastPhone.network.transport = loseRequest;
  await fastPhone.restartApp();
  await saveAndSync(fastPhone, { ...content, whatHappened: "Earlier edit" });

  server.clock.advanceTime(MINUTE_MS);
  await saveAndSync(await signInOnNewPhone(owner), { ...content, whatHappened: "Later correction" });
  server.clock.advanceTime(MINUTE_MS);
  fastPhone.network.transport = sendOverHttp;
  await fastPhone.getOutbox().syncRecords();
  return { fastPhone, content, listSessions: () => listStoredSessions(owner, child.id) };
}

test("a phone a year fast does not block a later correction", async () => {
  const { listSessions } = await setUpConflict();

  expect(await listSessions()).toMatchObject([{ whatHappened: "Later correction" }]);
});

test("the phone that loses a conflict is told, and keeps its text", async () => {
  const { fastPhone } = await setUpConflict();

  expect(fastPhone.getQueuedSessions()).toMatchObject([
    { revision: { whatHappened: "Earlier edit" }, failure: { kind: "superseded" } },
  ]);
});

test("the phone that loses a conflict can overwrite the other version", async () => {
  const { fastPhone, content, listSessions } = await setUpConflict();

  await fastPhone.getQueue().overwriteSession(content.id);
  await fastPhone.getOutbox().syncRecords();

  expect(await listSessions()).toMatchObject([{ whatHappened: "Earlier edit" }]);
});

test("a phone whose clock was set back since its last contact does not lose its own edit", async () => {
  const { owner, child } = await createFamily(server);
  const content = buildSessionContent(child.id);
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  await saveAndSync(phone, content);

  phone.hardware.clockSkewMs = -YEAR_MS;
  await saveAndSync(phone, { ...content, whatHappened: "Edited" });

  expect(await listStoredSessions(owner, child.id)).toMatchObject([{ whatHappened: "Edited" }]);
});

test.each(["2026-11-01T01:06:00.000-05:00", "2026-11-01T01:06:00.000-06:00"])(
  "%s, in the hour that Chicago has twice, saves and reads back",
  async (startedAt) => {
    server.clock.setTime("2026-11-01T12:00:00Z");
    const { owner, child } = await createFamily(server);

    await saveAndSync(await signInOnNewPhone(owner), buildSessionContent(child.id, { startedAt }));

    const [session] = await listStoredSessions(owner, child.id);
    expect(DateTime.fromISO(session.startedAt, { zone: "America/Chicago" }).toISO()).toBe(startedAt);
  },
);

describe("the cache", () => {
  /** Changes `Date.now`, which TanStack Query reads, and leaves the server's clock as it is. */
  function setDeviceSkew(skewMs: number) {
    const serverTime = server.clock.now();
    jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + skewMs);
    server.clock.setTime(serverTime.toISOString());
  }
  afterEach(() => jest.restoreAllMocks());

  async function setUpSkewedPhone(skewMs: number) {
    const { owner, child } = await createFamily(server);
    const session = await logSession(owner, child.id, {
      startedAt: new Date(Date.now() - 8 * DAY_MS).toISOString(),
    });
    setDeviceSkew(skewMs);
    const phone = await signInOnNewPhone(owner);
    await loadChildren(phone);
    const { client, queryClient } = phone.getStore();
    const fetchSession = () =>
      queryClient.query(buildEndpointQuery(client, child.id, "getSession", { params: { id: session.id } }));
    const addAddendum = () =>
      readSuccessBody(owner.post(`/sessions/${session.id}/addenda`, { body: "Added" }));
    return { child, session, phone, fetchSession, addAddendum };
  }

  test("prefers a session fetched after a fast clock was corrected", async () => {
    const { child, session, phone, fetchSession, addAddendum } = await setUpSkewedPhone(6 * HOUR_MS);
    setDeviceSkew(0);
    await addAddendum();

    await fetchSession();

    expect(findCachedSession(phone.getStore().queryClient, child.id, session.id)?.addenda).toHaveLength(1);
  });

  test("is refetched on a phone whose clock is slow", async () => {
    const { fetchSession, addAddendum } = await setUpSkewedPhone(-6 * HOUR_MS);
    await fetchSession();
    await addAddendum();

    expect((await fetchSession()).session.addenda).toHaveLength(1);
  });

  test("does not expire when a clock that was a year slow is corrected offline", async () => {
    const { child, phone } = await setUpSkewedPhone(-YEAR_MS);
    await waitForCacheWrite(phone);
    onlineManager.setOnline(false);

    setDeviceSkew(0);
    await phone.restartApp();

    expect(getCachedGoals(phone.getStore().queryClient, child.id)).toHaveLength(1);
  });
});

describe("after a clock is set forward offline", () => {
  /** Six hours is within the server's allowance, so it would store the wrong time. */
  async function setUpWrongClock(skewMs = 6 * HOUR_MS) {
    const { owner, child, goal } = await createFamily(server);
    const phone = await signInOnNewPhone(owner);
    phone.network.transport = loseRequest;
    phone.hardware.clockSkewMs = skewMs;
    const content = buildSessionContent(child.id, {
      startedAt: phone.getStore().clock.getTime().toISOString(),
    });
    return { owner, child, goal, phone, content, listSessions: () => listStoredSessions(owner, child.id) };
  }

  test("a session waits for its author, also after a restart", async () => {
    const { phone, content, listSessions } = await setUpWrongClock();
    await saveAndSync(phone, content);

    await phone.restartApp();
    await reconnectAndSync(phone);

    expect(await listSessions()).toEqual([]);
    expect(phone.getQueuedSessions()).toMatchObject([
      { failure: { kind: "refused", key: "unsent.failure.clock" } },
    ]);
  });

  test("a session waits although the clock was put right before reconnecting", async () => {
    const { phone, content, listSessions } = await setUpWrongClock();
    await saveAndSync(phone, content);

    phone.hardware.clockSkewMs = 0;
    await reconnectAndSync(phone);

    expect(await listSessions()).toEqual([]);
  });

  test("a note waits for its author", async () => {
    const {
      phone,
      content: { id, childId, startedAt },
    } = await setUpWrongClock();
    const fields = { kind: "win", body: "Waved", occurredAt: startedAt, audience: "circle" };
    const revision = { id, childId, fields, isNew: true, replacedVersions: [] };
    await phone
      .getOutbox()
      .enqueueRecord({ kind: "note", revision, labels: { childName: "Robin", timeZone: "UTC" } });

    await reconnectAndSync(phone);

    expect(phone.getQueuedRecords()).toMatchObject([{ failure: { key: "unsent.failure.clock" } }]);
  });

  async function saveCommentedCheckIn() {
    const { owner, child, goal, phone, content } = await setUpWrongClock();
    const practice = await createPractice(owner, child.id, goal.id);
    const checkIn = buildCheckIn({ occurredAt: content.startedAt });
    const saveCheckIn = (changes, isNew?) =>
      phone.getOutbox().enqueueRecord({
        kind: "checkIn",
        revision: {
          childId: child.id,
          practiceId: practice.id,
          checkIn: { ...checkIn, ...changes },
          isDeleted: false,
          isNew,
        },
        labels: { childName: "Robin", timeZone: "UTC", practiceTitle: practice.title },
      });
    await saveCheckIn({}, true);
    await saveCheckIn({ comment: "Loved it" });
    return {
      phone,
      saveCheckIn,
      listCheckIns: async () => (await listPractices(owner, child.id))[0].checkIns,
    };
  }

  test("a check-in waits for its author, also after a comment is added", async () => {
    const { phone, listCheckIns } = await saveCommentedCheckIn();

    await reconnectAndSync(phone);

    expect(await listCheckIns()).toEqual([]);
    expect(phone.getQueuedRecords()).toMatchObject([{ failure: { key: "unsent.failure.clock" } }]);
  });

  test("the check-in is sent once its time is corrected", async () => {
    const { phone, saveCheckIn, listCheckIns } = await saveCommentedCheckIn();
    await reconnectAndSync(phone);
    const occurredAt = new Date(server.clock.now().getTime() - DAY_MS).toISOString();

    await saveCheckIn({ occurredAt });
    await phone.getOutbox().syncRecords();

    expect(await listCheckIns()).toMatchObject([{ occurredAt }]);
  });

  /** The mark is stamped before the server's latest change to the visit. */
  async function markVisit() {
    const { owner, child, phone } = await setUpWrongClock();
    const therapist = await addMember(server, owner, child.id);
    const { id: appointmentId, date } = await createAppointment(owner, child.id, therapist.id);
    const visit = await updateVisit(owner, appointmentId, date, { status: "cancelled-by-family" });
    const updatedAt = new Date(server.clock.now().getTime() - DAY_MS).toISOString();
    await phone.getOutbox().enqueueRecord({
      kind: "visit",
      revision: { appointmentId, date, childId: child.id, status: "no-show", updatedAt },
      labels: { childName: "Robin", startsAt: visit.startsAt, timeZone: "UTC" },
    });
    await reconnectAndSync(phone);
    return {
      phone,
      listVisits: async () => (await owner.get(`/schedule?from=${date}&to=${date}`)).body.visits,
    };
  }

  test("a visit's outcome waits for its author", async () => {
    const { phone } = await markVisit();

    expect(phone.getQueuedRecords()).toMatchObject([{ failure: { key: "unsent.failure.clock" } }]);
  });

  test("a visit's outcome that its author confirms does not lose by its wrong stamp", async () => {
    const { phone, listVisits } = await markVisit();

    await phone.getOutbox().retryRecord(getRecordKey(phone.getQueuedRecords()[0]));

    expect(await listVisits()).toMatchObject([{ status: "no-show" }]);
  });

  test("the session is sent once its time is corrected", async () => {
    const { phone, content, listSessions } = await setUpWrongClock();
    await saveAndSync(phone, content);
    await reconnectAndSync(phone);
    const startedAt = server.clock.now().toISOString();

    await saveAndSync(phone, { ...content, startedAt });

    expect(await listSessions()).toMatchObject([{ startedAt }]);
  });

  test("a retry sends the session as it is", async () => {
    const { phone, content, listSessions } = await setUpWrongClock();
    await saveAndSync(phone, content);
    await reconnectAndSync(phone);

    await phone.getOutbox().retryRecord(`session/${content.id}`);

    expect(await listSessions()).toMatchObject([{ startedAt: content.startedAt }]);
  });

  test("a session from before the change is sent", async () => {
    const { phone, content, listSessions } = await setUpWrongClock(0);
    await saveAndSync(phone, content);
    phone.hardware.clockSkewMs = 6 * HOUR_MS;
    await saveAndSync(phone, buildSessionContent(content.childId));

    await reconnectAndSync(phone);

    expect(await listSessions()).toMatchObject([{ id: content.id }]);
  });

  test("a session is sent if the phone had only slept", async () => {
    const { phone, content, listSessions } = await setUpWrongClock();
    server.clock.advanceTime(6 * HOUR_MS);
    await saveAndSync(phone, content);

    await reconnectAndSync(phone);

    expect(await listSessions()).toMatchObject([{ id: content.id }]);
  });
});

test("a session that a confirmed clock dated takes one request", async () => {
  const { owner, child } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);

  await saveAndSync(phone, buildSessionContent(child.id));

  expect(phone.network.requests).toHaveLength(1);
});
