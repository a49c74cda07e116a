import { randomUUID } from "node:crypto";
import { DAY_MS, LIMITS } from "@inchstones/core";
import { buildSession, createChild, createFamily, logSession, readSuccessBody } from "../../support/api";
import { drawImage, uploadFile } from "../../support/files";
import { waitUntil } from "../../support/wait";
import { loseRequest, loseResponse, reconnectAndSync, sendOverHttp, setUpPhones } from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

/** A phone without a connection, which holds a session and its photo. */
async function queueSessionWithPhoto({ base64 = undefined, ...sessionFields } = {}) {
  const { owner, child } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);
  const session = buildSession(child.id, sessionFields);
  const revision = {
    id: randomUUID(),
    holder: { type: "session", id: session.id, childId: child.id },
    base64: base64 ?? (await drawImage().jpeg().toBuffer()).toString("base64"),
  };
  phone.network.transport = loseRequest;
  await phone.getQueue().saveSession(session);
  await phone.getOutbox().enqueueRecord({ kind: "photo", revision, labels: { childName: "Robin" } });
  await phone.getOutbox().syncRecords();
  return {
    owner,
    phone,
    session,
    photoId: revision.id,
    buildSiblingSession: async () => buildSession((await createChild(owner)).id),
    readSession: async ({ id } = session) => (await readSuccessBody(owner.get(`/sessions/${id}`))).session,
  };
}

function applyToUploads(transport) {
  return (request) => (request.url.endsWith("/files") ? transport : sendOverHttp)(request);
}

test("a queued photo outlives a restart and follows its session", async () => {
  const { phone, photoId, readSession } = await queueSessionWithPhoto();

  await phone.restartApp();
  await reconnectAndSync(phone);

  expect((await readSession()).fileIds).toEqual([photoId]);
});

test("a photo whose response was lost arrives once", async () => {
  const { phone, photoId, readSession } = await queueSessionWithPhoto();
  phone.network.transport = applyToUploads(loseResponse);
  await phone.getOutbox().syncRecords();

  await reconnectAndSync(phone);

  expect((await readSession()).fileIds).toEqual([photoId]);
});

test("a later session is sent while a photo's upload hangs", async () => {
  const { phone, session } = await queueSessionWithPhoto();
  const hangForever = jest.fn(() => new Promise(() => {}));
  phone.network.transport = applyToUploads(hangForever);
  void phone.getOutbox().syncRecords();
  await waitUntil(() => hangForever.mock.calls.length > 0);

  await phone.getQueue().saveSession(buildSession(session.childId));
  await waitUntil(() => phone.getQueuedSessions().length === 0);

  expect(phone.getQueuedRecords()).toMatchObject([{ kind: "photo" }]);
});

test("a refused photo stays on the phone, and its text is saved", async () => {
  const { phone, session, readSession } = await queueSessionWithPhoto({ base64: "AAAA" });

  await reconnectAndSync(phone);

  expect(phone.getQueuedRecords()).toMatchObject([{ kind: "photo", failure: { kind: "refused" } }]);
  expect((await readSession()).whatHappened).toBe(session.whatHappened);
});

test("a photo over the quota waits until room has been made", async () => {
  const { owner, phone, session, photoId, readSession } = await queueSessionWithPhoto();
  const model = server.context.store.getModel("files");
  const file = await model.findRecord(await uploadFile(owner, session.childId));
  await model.saveRecord({ ...file, byteCount: LIMITS.fileBytesPerChild });
  await reconnectAndSync(phone);
  expect(phone.getQueuedRecords()).toMatchObject([{ failure: { key: "files.errors.quota" } }]);

  await owner.delete(`/files/${file.id}`).expect(204);
  await phone.getOutbox().retryRecord(`photo/${photoId}`);

  expect((await readSession()).fileIds).toEqual([photoId]);
});

test("a photo arrives although the edit that it came with was refused by the lock", async () => {
  const startedAt = new Date(Date.now() - 10 * DAY_MS).toISOString();
  const { owner, phone, session, photoId, readSession } = await queueSessionWithPhoto({ startedAt });
  await logSession(owner, session.childId, { id: session.id, startedAt, updatedAt: startedAt });

  await reconnectAndSync(phone);

  expect(phone.getQueuedRecords()).toMatchObject([{ failure: { code: "session-locked" } }]);
  expect((await readSession()).fileIds).toEqual([photoId]);
});

test("discarding a session discards the photo that waits for it", async () => {
  const { phone, session } = await queueSessionWithPhoto();

  await phone.getOutbox().discardRecord(`session/${session.id}`);

  expect(phone.getQueuedRecords().map(({ kind }) => kind)).not.toContain("photo");
});

describe("when its session is moved to another child", () => {
  test.each([
    ["is waiting", loseRequest],
    ["was sent without a response", applyToUploads(loseResponse)],
    ["is on the server", sendOverHttp],
  ])("a photo that %s follows it", async (_, transport) => {
    const { phone, session, photoId, buildSiblingSession, readSession } = await queueSessionWithPhoto();
    phone.network.transport = transport;
    await phone.getOutbox().syncRecords();
    phone.network.transport = loseRequest;
    const copy = await buildSiblingSession();

    await phone.getQueue().moveSession(copy, session);
    await phone.restartApp();
    await reconnectAndSync(phone);

    expect((await readSession(copy)).fileIds).toEqual([photoId]);
    expect(phone.getQueuedRecords()).toEqual([]);
  });

  test("twice, a waiting photo reaches the last child", async () => {
    const { phone, session, photoId, buildSiblingSession, readSession } = await queueSessionWithPhoto();
    const [copy, secondCopy] = [await buildSiblingSession(), await buildSiblingSession()];

    await phone.getQueue().moveSession(copy, session);
    await phone.getQueue().moveSession(secondCopy, copy);
    await reconnectAndSync(phone);

    expect((await readSession(secondCopy)).fileIds).toEqual([photoId]);
  });

  test("and the move is discarded, a waiting photo stays with the first child", async () => {
    const { phone, session, photoId, buildSiblingSession, readSession } = await queueSessionWithPhoto();
    const copy = await buildSiblingSession();
    await phone.getQueue().moveSession(copy, session);

    await phone.getOutbox().discardRecord(`session/${copy.id}`);
    await reconnectAndSync(phone);

    expect((await readSession()).fileIds).toEqual([photoId]);
  });
});

describe("a draft's photos", () => {
  const photos = ["b", "c", "a"].map((id) => ({ id, base64: "AAAA" }));
  let phone;
  beforeEach(async () => {
    phone = await signInOnNewPhone((await createFamily(server)).owner);
    for (const photo of photos) await phone.getStore().drafts.photos.addPhoto("first", photo);
  });
  const listPhotos = () => phone.getStore().drafts.photos.listPhotos("first");

  test("outlive a restart, in their order", async () => {
    await phone.restartApp();

    expect(listPhotos()).toMatchObject(photos);
  });

  test("are removed with their draft", async () => {
    await phone.getStore().drafts.removeRecord("first");
    await phone.restartApp();

    expect(listPhotos()).toEqual([]);
  });

  test("stay when another draft is removed", async () => {
    await phone.getStore().drafts.removeRecord("second");

    expect(listPhotos()).toMatchObject(photos);
  });
});

describe("a photo that the camera took after the app was killed", () => {
  const device = { takeInterruptedPhoto: async () => "AAAA", crypto: { generateUuid: randomUUID } };

  test("joins the draft that opened the camera", async () => {
    const phone = await signInOnNewPhone((await createFamily(server)).owner);
    const hangForever = jest.fn(() => new Promise(() => {}));
    void phone.getStore().drafts.photos.runWithCamera("first", hangForever);
    await waitUntil(() => hangForever.mock.calls.length > 0);
    await phone.restartApp();

    await phone.getStore().drafts.photos.recoverInterruptedPhoto(device);

    expect(phone.getStore().drafts.photos.listPhotos("first")).toMatchObject([{ base64: "AAAA" }]);
  });
});

describe("a document that was photographed offline", () => {
  let phone, documentId, photoId, listDocuments;
  beforeEach(async () => {
    const { owner, child } = await createFamily(server);
    [phone, documentId, photoId] = [await signInOnNewPhone(owner), randomUUID(), randomUUID()];
    listDocuments = async () =>
      (await readSuccessBody(owner.get(`/children/${child.id}/documents`))).documents;
    const key = { id: documentId, childId: child.id };
    const labels = { childName: "Robin" };
    const base64 = (await drawImage().jpeg().toBuffer()).toString("base64");
    phone.network.transport = loseRequest;
    await phone
      .getOutbox()
      .enqueueRecord({ kind: "document", revision: { ...key, title: "Plan", fileIds: [] }, labels });
    await phone.getOutbox().enqueueRecord({
      kind: "photo",
      revision: { id: photoId, holder: { type: "document", ...key }, base64 },
      labels,
    });
    await phone.getOutbox().syncRecords();
  });

  test("outlives a restart and arrives with its photo", async () => {
    await phone.restartApp();
    await reconnectAndSync(phone);

    expect(await listDocuments()).toMatchObject([{ title: "Plan", fileIds: [photoId] }]);
  });

  test.each([
    ["request", loseRequest],
    ["response", loseResponse],
  ])("leaves nothing behind if it is discarded after a lost %s", async (_, transport) => {
    phone.network.transport = transport;
    await phone.getOutbox().syncRecords();

    await phone.getOutbox().discardRecord(`document/${documentId}`);
    await reconnectAndSync(phone);

    expect(await listDocuments()).toEqual([]);
    expect(phone.getQueuedRecords()).toEqual([]);
  });
});
