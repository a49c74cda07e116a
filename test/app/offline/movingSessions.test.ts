import { randomUUID } from "node:crypto";
import { onlineManager } from "@tanstack/react-query";
import { listEffectiveRecords } from "../../../mobile/src/offline/outbox/recordLists";
import { createChild, createFamily } from "../../support/api";
import {
  buildSessionContent,
  listStoredSessions,
  loadChildren,
  loseResponse,
  reconnectAndSync,
  saveAndSync,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

/** The phone has saved `source`, and is offline. `copy` is the same session for a sibling. */
async function setUpSiblings({ isSourceSent = true } = {}) {
  const { owner, child } = await createFamily(server);
  const sibling = await createChild(owner);
  const source = buildSessionContent(child.id);
  const copy = { ...source, id: randomUUID(), childId: sibling.id };
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  onlineManager.setOnline(isSourceSent);
  await saveAndSync(phone, source);
  onlineManager.setOnline(false);

  async function listStoredIds() {
    const lists = await Promise.all([child, sibling].map(({ id }) => listStoredSessions(owner, id)));
    return lists.flat().map(({ id }) => id);
  }
  const listShownRevisions = () =>
    listEffectiveRecords(phone.getQueuedRecords()).map(({ revision }) => revision);
  return { phone, source, copy, invalidCopy: { ...copy, durationMin: 0 }, listStoredIds, listShownRevisions };
}

test("a move made offline completes after a restart", async () => {
  const { phone, source, copy, listStoredIds } = await setUpSiblings();

  await phone.getQueue().moveSession(copy, source);
  await phone.restartApp();
  await reconnectAndSync(phone);

  expect(await listStoredIds()).toEqual([copy.id]);
  expect(phone.getQueuedRecords()).toEqual([]);
});

test("the source shows as deleted while the copy waits", async () => {
  const { phone, source, copy, listShownRevisions } = await setUpSiblings();

  await phone.getQueue().moveSession(copy, source);

  expect(listShownRevisions()).toMatchObject([{ id: copy.id }, { id: source.id, deleted: true }]);
});

test("the source stays, and shows again, if the copy is refused", async () => {
  const { phone, source, invalidCopy, listStoredIds, listShownRevisions } = await setUpSiblings();

  await phone.getQueue().moveSession(invalidCopy, source);
  await reconnectAndSync(phone);

  expect(await listStoredIds()).toEqual([source.id]);
  expect(listShownRevisions()).toMatchObject([{ id: invalidCopy.id }]);
});

test("correcting a refused copy completes the move", async () => {
  const { phone, source, copy, invalidCopy, listStoredIds } = await setUpSiblings();
  await phone.getQueue().moveSession(invalidCopy, source);
  await reconnectAndSync(phone);

  await saveAndSync(phone, copy);

  expect(await listStoredIds()).toEqual([copy.id]);
});

test("a source that is edited after the copy was refused is not deleted", async () => {
  const { phone, source, copy, invalidCopy, listStoredIds } = await setUpSiblings();
  await phone.getQueue().moveSession(invalidCopy, source);
  await reconnectAndSync(phone);

  await saveAndSync(phone, { ...source, whatHappened: "Written since" });
  await saveAndSync(phone, copy);

  expect(await listStoredIds()).toEqual([source.id, copy.id]);
  expect(phone.getQueuedRecords()).toEqual([]);
});

test.each([true, false])("discarding the copy keeps the source (sent before: %s)", async (isSourceSent) => {
  const { phone, source, copy, listStoredIds } = await setUpSiblings({ isSourceSent });
  await phone.getQueue().moveSession(copy, source);
  phone.network.transport = loseResponse;
  onlineManager.setOnline(true);
  await phone.getOutbox().syncRecords();

  await phone.getOutbox().discardRecord(`session/${copy.id}`);
  await reconnectAndSync(phone);

  expect(await listStoredIds()).toEqual([source.id]);
});

test("a copy that was acknowledged while the user was deciding is not discarded", async () => {
  const { phone, source, copy, listStoredIds } = await setUpSiblings();
  await phone.getQueue().moveSession(copy, source);
  const [shownRecord] = phone.getQueuedRecords();
  await reconnectAndSync(phone);

  const result = await phone.getOutbox().discardRecord(`session/${copy.id}`, shownRecord);
  await phone.getOutbox().syncRecords();

  expect(result).toBe("already-sent");
  expect(await listStoredIds()).toEqual([copy.id]);
});

test("deleting the unsent copy keeps the source", async () => {
  const { phone, source, copy, listStoredIds } = await setUpSiblings();
  await phone.getQueue().moveSession(copy, source);

  await phone.getQueue().deleteSession(copy);
  await reconnectAndSync(phone);

  expect(await listStoredIds()).toEqual([source.id]);
});

test("the content of an unsent source is never sent for the wrong child", async () => {
  const { phone, source, copy } = await setUpSiblings({ isSourceSent: false });

  await phone.getQueue().moveSession(copy, source);
  await reconnectAndSync(phone);

  const syncRequests = phone.network.requests.filter(({ url }) => url === "/sessions/sync");
  expect(syncRequests.map(({ data }) => JSON.parse(data).sessions)).toMatchObject([
    [{ id: copy.id }],
    [{ id: source.id, deleted: true }],
  ]);
});

test("moving an unsent copy again leaves only the last copy", async () => {
  const { phone, source, copy, listStoredIds } = await setUpSiblings();
  const secondCopy = { ...source, id: randomUUID() };

  await phone.getQueue().moveSession(copy, source);
  await phone.getQueue().moveSession(secondCopy, copy);
  await reconnectAndSync(phone);

  expect(await listStoredIds()).toEqual([secondCopy.id]);
  expect(phone.getQueuedRecords()).toEqual([]);
});
