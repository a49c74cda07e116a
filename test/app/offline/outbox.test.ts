import { DAY_MS } from "@inchstones/core";
import { onlineManager } from "@tanstack/react-query";
import { buildQueryKey } from "../../../mobile/src/api/queries";
import { findCachedSession } from "../../../mobile/src/offline/cache/sessionCache";
import { createFamily, logSession, readSuccessBody } from "../../support/api";
import {
  buildAddendumRevision,
  buildSessionContent,
  createHttpError,
  loadChildren,
  loseRequest,
  loseResponse,
  reconnectAndSync,
  saveAndSync,
  saveReminder,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

async function setUpLockedSession() {
  const { owner, child } = await createFamily(server);
  const session = await logSession(owner, child.id, {
    startedAt: new Date(Date.now() - 8 * DAY_MS).toISOString(),
  });
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  const listAddenda = async () =>
    (await readSuccessBody(owner.get(`/sessions/${session.id}`))).session.addenda;
  return { owner, child, session, phone, listAddenda };
}

const respondWithError = (status: number, code: string) => (request) =>
  Promise.reject(createHttpError(request, status, { error: { code, message: "Not now." } }));

describe("addenda", () => {
  test("those saved offline are sent in order after a restart", async () => {
    const { session, phone, listAddenda } = await setUpLockedSession();
    onlineManager.setOnline(false);
    for (const body of ["First", "Second"])
      await phone.getQueue().saveAddendum(buildAddendumRevision(session, { body }));
    const [firstKey] = [...phone.hardware.storage.keys()].filter((key) => key.includes("/addendum/"));
    phone.hardware.beforeRead = async (key) => (key === firstKey ? new Promise(setImmediate) : undefined);

    await phone.restartApp();
    await reconnectAndSync(phone);

    expect(await listAddenda()).toMatchObject([{ body: "First" }, { body: "Second" }]);
  });

  test("one whose response was lost is added once", async () => {
    const { session, phone, listAddenda } = await setUpLockedSession();
    phone.network.transport = loseResponse;
    await phone.getQueue().saveAddendum(buildAddendumRevision(session));
    await phone.getOutbox().syncRecords();

    await reconnectAndSync(phone);

    expect(await listAddenda()).toHaveLength(1);
    expect(phone.getQueuedRecords()).toEqual([]);
  });

  test("an acknowledged one is on its cached session without a refetch", async () => {
    const { child, session, phone } = await setUpLockedSession();

    await phone
      .getQueue()
      .saveAddendum(buildAddendumRevision(session, { body: "Duplicate", voidSession: true }));
    await phone.getOutbox().syncRecords();

    expect(findCachedSession(phone.getStore().queryClient, child.id, session.id)).toMatchObject({
      voided: true,
      addenda: [{ body: "Duplicate" }],
    });
  });

  test("a refused one keeps its text and reason after a restart, and holds up no other", async () => {
    const { owner, child, session, phone, listAddenda } = await setUpLockedSession();
    const unlockedSession = await logSession(owner, child.id);

    await phone.getQueue().saveAddendum(buildAddendumRevision(unlockedSession, { body: "Too early" }));
    await phone.getQueue().saveAddendum(buildAddendumRevision(session));
    await phone.getOutbox().syncRecords();
    await phone.restartApp();

    expect(await listAddenda()).toHaveLength(1);
    expect(phone.getQueuedRecords()).toMatchObject([
      { revision: { body: "Too early" }, failure: { kind: "refused", code: "conflict" } },
    ]);
  });
});

test("of the reminder settings chosen offline, the last is sent and cached", async () => {
  const { phone } = await setUpLockedSession();
  onlineManager.setOnline(false);
  await saveReminder(phone, "08:00");
  await saveReminder(phone, "09:00");
  phone.network.requests = [];

  await reconnectAndSync(phone);

  const { reminders } = phone.getStore().queryClient.getQueryData(buildQueryKey(null, "listReminders", {}));
  expect(reminders[0]).toMatchObject({ type: "sessionLog", time: "09:00" });
  expect(phone.network.requests).toHaveLength(1);
});

test.each([
  ["a lost request", loseRequest],
  ["a 503", respondWithError(503, "unavailable")],
  ["a 429", respondWithError(429, "rate-limited")],
  ["a held circle", respondWithError(403, "circle-held")],
  ["an empty response", async () => ({ status: 200, headers: {}, data: {} })],
])("after %s, every kind of record is sent by the next sync", async (_name, transport) => {
  const { child, session, phone } = await setUpLockedSession();
  phone.network.transport = transport;
  await phone.getQueue().saveAddendum(buildAddendumRevision(session));
  await saveReminder(phone, "08:00");
  await saveAndSync(phone, buildSessionContent(child.id));
  expect(phone.getQueuedRecords()).toMatchObject(Array(3).fill({ failure: { kind: "transient" } }));

  await reconnectAndSync(phone);

  expect(phone.getQueuedRecords()).toEqual([]);
});

test.each([
  {
    result: { status: "refused", error: { code: "circle-held", message: "Held." } },
    expectedKind: "transient",
  },
  { result: { status: "superseded", sessionOmitted: true }, expectedKind: "superseded" },
])("a session whose result is $result fails as $expectedKind", async ({ result, expectedKind }) => {
  const { child, phone } = await setUpLockedSession();
  const content = buildSessionContent(child.id);
  const data = { results: [{ id: content.id, ...result }] };
  phone.network.transport = async () => ({ status: 200, headers: {}, data });

  await saveAndSync(phone, content);

  expect(phone.getQueuedRecords()).toMatchObject([{ failure: { kind: expectedKind } }]);
});

test("a full device still sends what it has queued", async () => {
  const { session, phone, listAddenda } = await setUpLockedSession();
  onlineManager.setOnline(false);
  await phone.getQueue().saveAddendum(buildAddendumRevision(session));
  phone.hardware.isStorageFull = true;

  await reconnectAndSync(phone);

  expect(await listAddenda()).toHaveLength(1);
});

test("subscribers are told of each failed and successful request", async () => {
  const { phone } = await setUpLockedSession();
  const { client, subscribeToRequests } = phone.getStore();
  const errorCodes = [];
  subscribeToRequests((error) => errorCodes.push(error?.code));

  await client.callEndpoint("getAccount", {});
  phone.network.transport = loseRequest;
  await expect(client.callEndpoint("getAccount", {})).rejects.toThrow();

  expect(errorCodes).toEqual([undefined, "network"]);
});
