import { DAY_MS, LIMITS } from "@inchstones/core";
import { onlineManager } from "@tanstack/react-query";
import { addMember, buildEntry, createFamily, readSuccessBody } from "../../support/api";
import {
  buildSessionContent,
  createDelayedTransport,
  createHttpError,
  listStoredSessions,
  loseRequest,
  loseResponse,
  saveAndSync,
  sendOverHttp,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

async function setUpOwnerPhone() {
  const { owner, child, goal } = await createFamily(server);
  const content = buildSessionContent(child.id, { whatHappened: "First version" });
  const listSessions = () => listStoredSessions(owner, child.id);
  return { owner, child, goal, content, listSessions, phone: await signInOnNewPhone(owner) };
}

describe("saving", () => {
  test("a session saved offline is pending after a restart, and no request was made", async () => {
    const { phone, content } = await setUpOwnerPhone();
    onlineManager.setOnline(false);

    await saveAndSync(phone, content);
    await phone.restartApp();

    expect(phone.getQueuedSessions()).toMatchObject([{ revision: content, failure: null }]);
    expect(phone.network.requests).toEqual([]);
  });

  test("Save tapped three times with the response lost gives one session", async () => {
    const { phone, content, listSessions } = await setUpOwnerPhone();
    phone.network.transport = loseResponse;

    await Promise.all([1, 2, 3].map(() => saveAndSync(phone, content)));
    expect(phone.getQueuedSessions()).toHaveLength(1);
    phone.network.transport = sendOverHttp;
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toMatchObject([{ id: content.id }]);
    expect(phone.getQueuedSessions()).toEqual([]);
  });

  test("an edit saved during a sync is not removed by the acknowledgement of the earlier revision", async () => {
    const { phone, content, listSessions } = await setUpOwnerPhone();
    const { transport, waitForHeldResponse, releaseResponses } = createDelayedTransport();
    phone.network.transport = transport;
    await phone.getQueue().saveSession(content);
    await waitForHeldResponse();

    await phone.getQueue().saveSession({ ...content, whatHappened: "Second version" });
    releaseResponses();
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toMatchObject([{ whatHappened: "Second version" }]);
  });

  test("concurrent syncs send a session once", async () => {
    const { phone, content } = await setUpOwnerPhone();

    await phone.getQueue().saveSession(content);
    await Promise.all([phone.getOutbox().syncRecords(), phone.getOutbox().syncRecords()]);

    expect(phone.network.requests).toHaveLength(1);
  });

  test("on a full device the save rejects, and the earlier revision stays", async () => {
    const { phone, content } = await setUpOwnerPhone();
    onlineManager.setOnline(false);
    await phone.getQueue().saveSession(content);
    phone.hardware.isStorageFull = true;

    const saving = phone.getQueue().saveSession({ ...content, whatHappened: "Second version" });

    await expect(saving).rejects.toThrow("the phone may be full");
    expect(phone.getQueuedSessions()).toMatchObject([{ revision: content }]);
  });

  test("deleting a session whose response was lost removes it from the server", async () => {
    const { phone, content, listSessions } = await setUpOwnerPhone();
    phone.network.transport = loseResponse;
    await saveAndSync(phone, content);

    phone.network.transport = sendOverHttp;
    await phone.getQueue().deleteSession(content);
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toEqual([]);
    expect(phone.getQueuedSessions()).toEqual([]);
  });
});

describe("batches", () => {
  test.each([
    { limit: "session count", sessionCount: 2 * LIMITS.sessionsPerBatch + 1, text: "Short" },
    { limit: "body size", sessionCount: 30, text: "😀".repeat(LIMITS.longText) },
  ])("a backlog over the $limit limit is sent in one sync", async ({ sessionCount, text }) => {
    const { phone, child, listSessions } = await setUpOwnerPhone();
    onlineManager.setOnline(false);
    for (let index = 0; index < sessionCount; index++)
      await phone.getQueue().saveSession(buildSessionContent(child.id, { whatHappened: text }));

    onlineManager.setOnline(true);
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toHaveLength(sessionCount);
  });

  test("a refused session keeps its text and reason after a restart, and holds up no other", async () => {
    const { phone, child, goal, content, listSessions } = await setUpOwnerPhone();
    const entries = [buildEntry(goal.id, 3, { measureType: "rating" })];
    const refusedContent = buildSessionContent(child.id, { entries });
    onlineManager.setOnline(false);
    await phone.getQueue().saveSession(refusedContent);
    await phone.getQueue().saveSession(content);

    onlineManager.setOnline(true);
    await phone.getOutbox().syncRecords();
    await phone.restartApp();

    expect(await listSessions()).toMatchObject([{ id: content.id }]);
    expect(phone.getQueuedSessions()).toMatchObject([
      { revision: refusedContent, failure: { kind: "refused", code: "measure-type-changed" } },
    ]);
  });
});

describe("failures", () => {
  const respondWithError = (status: number, data: unknown) => (request) =>
    Promise.reject(createHttpError(request, status, data));
  const respondWithSuccess = (buildData) => async (request) => ({
    status: 200,
    headers: {},
    data: buildData(JSON.parse(request.data).sessions[0]),
  });

  test.each([
    ["a lost request", loseRequest],
    ["a 503", respondWithError(503, { error: { code: "unavailable", message: "Unavailable" } })],
    ["a 429", respondWithError(429, { error: { code: "rate-limited", message: "Too many" } })],
    ["a 401 from a proxy", respondWithError(401, "Unauthorized")],
    ["a Wi-Fi sign-in page", respondWithSuccess(() => "<html>Welcome</html>")],
    ["a response without results", respondWithSuccess(() => ({}))],
    [
      "a result for another session",
      respondWithSuccess(() => ({ results: [{ id: "other", status: "synced" }] })),
    ],
    [
      "a server fault on the session",
      respondWithSuccess(({ id }) => ({ results: [{ id, status: "refused", error: { code: "internal" } }] })),
    ],
  ])("after %s the session is marked as failed, and the next sync sends it", async (_name, transport) => {
    const { phone, content, listSessions } = await setUpOwnerPhone();
    phone.network.transport = transport;

    await saveAndSync(phone, content);
    expect(phone.getQueuedSessions()).toMatchObject([{ revision: content, failure: { kind: "transient" } }]);
    phone.network.transport = sendOverHttp;
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toHaveLength(1);
  });

  test("a refused session is sent again only when the user retries", async () => {
    const { owner, child, content, listSessions } = await setUpOwnerPhone();
    const member = await addMember(server, owner, child.id, { access: "viewer" });
    const phone = await signInOnNewPhone(member);
    await saveAndSync(phone, content);
    const memberPath = `/children/${child.id}/members/${member.membershipId}`;
    await readSuccessBody(owner.patch(memberPath, { access: "contributor" }));

    await phone.getOutbox().syncRecords();
    expect(await listSessions()).toEqual([]);
    await phone.getOutbox().retryRecord(`session/${content.id}`);

    expect(await listSessions()).toHaveLength(1);
  });

  test("an edit that arrives after the lock stays on the phone", async () => {
    const { phone, content } = await setUpOwnerPhone();
    await saveAndSync(phone, content);
    server.clock.advanceTime(8 * DAY_MS);

    await saveAndSync(phone, { ...content, whatHappened: "Late edit" });

    expect(phone.getQueuedSessions()).toMatchObject([
      { revision: { whatHappened: "Late edit" }, failure: { code: "session-locked" } },
    ]);
  });

  test("an edit of a session that another phone deleted stays on the phone", async () => {
    const { owner, phone, content, listSessions } = await setUpOwnerPhone();
    await saveAndSync(phone, content);
    const otherPhone = await signInOnNewPhone(owner);
    await otherPhone.getQueue().deleteSession(content);
    await otherPhone.getOutbox().syncRecords();

    await saveAndSync(phone, { ...content, whatHappened: "Late edit" });

    expect(await listSessions()).toEqual([]);
    expect(phone.getQueuedSessions()).toMatchObject([
      { revision: { whatHappened: "Late edit" }, failure: { code: "session-deleted" } },
    ]);
  });

  test("a discarded session is not sent, even after a restart", async () => {
    const { phone, content, listSessions } = await setUpOwnerPhone();
    onlineManager.setOnline(false);
    await phone.getQueue().saveSession(content);

    await phone.getOutbox().discardRecord(`session/${content.id}`);
    onlineManager.setOnline(true);
    await phone.restartApp();
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toEqual([]);
  });
});
