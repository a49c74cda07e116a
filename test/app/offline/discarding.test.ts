import { DAY_MS } from "@inchstones/core";
import { onlineManager } from "@tanstack/react-query";
import { buildRecordView } from "../../../mobile/src/features/sync/recordViews";
import { mayBeDelivered } from "../../../mobile/src/offline/outbox/outboxRecord";
import { addMember, createFamily, logSession } from "../../support/api";
import {
  buildAddendumRevision,
  buildSessionContent,
  createDelayedTransport,
  listStoredSessions,
  loadChildren,
  loseRequest,
  loseResponse,
  reconnectAndSync,
  saveAndSync,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();
const getLockedStart = () => new Date(Date.now() - 8 * DAY_MS).toISOString();

async function setUpOwnerPhone() {
  const { owner, child } = await createFamily(server);
  const content = buildSessionContent(child.id);
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  return {
    owner,
    child,
    content,
    phone,
    discardSession: () => phone.getOutbox().discardRecord(`session/${content.id}`),
    listSessions: () => listStoredSessions(owner, child.id),
    getDiscardMessage() {
      const [record] = phone.getQueuedRecords();
      return buildRecordView(record, { mayBeDelivered: mayBeDelivered(record), now: new Date() })
        .discardMessage;
    },
  };
}

describe("a discarded session", () => {
  test("is withdrawn from the server if its response was lost, also offline and across a restart", async () => {
    const { phone, content, discardSession, listSessions } = await setUpOwnerPhone();
    phone.network.transport = loseResponse;
    await saveAndSync(phone, content);
    onlineManager.setOnline(false);

    await discardSession();
    await phone.restartApp();
    await reconnectAndSync(phone);

    expect(await listSessions()).toEqual([]);
    expect(phone.getQueuedRecords()).toEqual([]);
  });

  test("is withdrawn if the app was killed during its request", async () => {
    const { phone, content, discardSession, listSessions } = await setUpOwnerPhone();
    const { transport, waitForHeldResponse } = createDelayedTransport();
    phone.network.transport = transport;
    await phone.getQueue().saveSession(content);
    await waitForHeldResponse();
    onlineManager.setOnline(false);
    await phone.restartApp();

    await discardSession();
    await reconnectAndSync(phone);

    expect(await listSessions()).toEqual([]);
  });

  test("is withdrawn if its request is still in flight", async () => {
    const { phone, content, discardSession, listSessions } = await setUpOwnerPhone();
    const { transport, waitForHeldResponse, releaseResponses } = createDelayedTransport();
    phone.network.transport = transport;
    await phone.getQueue().saveSession(content);
    await waitForHeldResponse();

    await discardSession();
    releaseResponses();
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toEqual([]);
  });

  test("is withdrawn if it was acknowledged while the user was deciding", async () => {
    const { phone, content, listSessions } = await setUpOwnerPhone();
    onlineManager.setOnline(false);
    await saveAndSync(phone, content);
    const [shownRecord] = phone.getQueuedRecords();
    await reconnectAndSync(phone);

    await phone.getOutbox().discardRecord(`session/${content.id}`, shownRecord);
    await phone.getOutbox().syncRecords();

    expect(await listSessions()).toEqual([]);
  });

  test("leaves nothing to send if the server refused it", async () => {
    const { owner, child, content } = await setUpOwnerPhone();
    const phone = await signInOnNewPhone(await addMember(server, owner, child.id, { access: "viewer" }));
    await saveAndSync(phone, content);

    await phone.getOutbox().discardRecord(`session/${content.id}`);

    expect(phone.getQueuedRecords()).toEqual([]);
  });

  test("is reported if it arrived and locked", async () => {
    const { phone, content, discardSession } = await setUpOwnerPhone();
    phone.network.transport = loseResponse;
    await saveAndSync(phone, { ...content, startedAt: getLockedStart() });

    await discardSession();
    await reconnectAndSync(phone);

    expect(phone.getQueuedRecords()).toMatchObject([{ failure: { code: "session-locked" } }]);
  });
});

test("discarding an edit saved during the session's first request does not delete the session", async () => {
  const { phone, content, discardSession, listSessions } = await setUpOwnerPhone();
  const { transport, waitForHeldResponse, releaseResponses } = createDelayedTransport();
  phone.network.transport = transport;
  await phone.getQueue().saveSession(content);
  await waitForHeldResponse();
  await phone.getQueue().saveSession({ ...content, whatHappened: "Edited" });
  phone.network.transport = loseRequest;
  releaseResponses();
  await phone.getOutbox().syncRecords();

  await discardSession();
  await reconnectAndSync(phone);

  expect(await listSessions()).toMatchObject([{ whatHappened: content.whatHappened }]);
});

describe("the question before discarding", () => {
  test("promises that a session that never left the phone won't be sent", async () => {
    const { phone, content, getDiscardMessage } = await setUpOwnerPhone();
    onlineManager.setOnline(false);

    await saveAndSync(phone, content);

    expect(getDiscardMessage()).toContain("won't be sent");
  });

  test.each([
    { name: "recent session", overrides: {}, expectedText: "will be deleted there too" },
    {
      name: "session that locks at once",
      overrides: { startedAt: getLockedStart() },
      expectedText: "stays there",
    },
  ])("says that a $name whose response was lost $expectedText", async ({ overrides, expectedText }) => {
    const { phone, content, getDiscardMessage } = await setUpOwnerPhone();
    phone.network.transport = loseResponse;

    await saveAndSync(phone, { ...content, ...overrides });

    expect(getDiscardMessage()).toContain(expectedText);
  });

  test("says that an edit whose response was lost may stay", async () => {
    const { phone, content, getDiscardMessage } = await setUpOwnerPhone();
    await saveAndSync(phone, content);
    phone.network.transport = loseResponse;

    await saveAndSync(phone, { ...content, whatHappened: "Edited" });

    expect(getDiscardMessage()).toContain("if so they stay there");
  });

  test("says that an addendum whose response was lost may stay", async () => {
    const { owner, child, phone, getDiscardMessage } = await setUpOwnerPhone();
    const session = await logSession(owner, child.id, { startedAt: getLockedStart() });
    phone.network.transport = loseResponse;

    await phone.getQueue().saveAddendum(buildAddendumRevision(session));
    await phone.getOutbox().syncRecords();

    expect(getDiscardMessage()).toContain("if so it stays there");
  });
});
