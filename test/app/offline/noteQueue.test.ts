import { randomUUID } from "node:crypto";
import { isRetryable } from "../../../mobile/src/offline/outbox/outboxRecord";
import { createFamily, readSuccessBody } from "../../support/api";
import { createNote } from "../../support/notes";
import { loseRequest, loseResponse, reconnectAndSync, setUpPhones } from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

const FIRST = {
  kind: "win",
  body: "First",
  occurredAt: new Date().toISOString(),
  audience: "circle",
  areaKey: null,
  incident: null,
};
const SECOND = { ...FIRST, body: "Second" };
const THIRD = { ...FIRST, body: "Third" };

async function setUpNote() {
  const { owner, child } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);
  const id = randomUUID();
  return {
    phone,
    id,
    createOnServer: () => createNote(owner, child.id, { id, ...FIRST }),
    editElsewhere: (changes) => owner.patch(`/notes/${id}`, changes).expect(200),
    deleteElsewhere: () => readSuccessBody(owner.delete(`/notes/${id}`)),
    listNotes: async () => (await readSuccessBody(owner.get(`/children/${child.id}/notes`))).notes,
    async saveOnPhone(fields, original?) {
      const revision = {
        id,
        childId: child.id,
        fields,
        isNew: !original,
        replacedVersions: original ? [original] : [],
      };
      await phone
        .getOutbox()
        .enqueueRecord({ kind: "note", revision, labels: { childName: "Robin", timeZone: "UTC" } });
      await phone.getOutbox().syncRecords();
    },
  };
}

describe.each([
  ["request", loseRequest],
  ["response", loseResponse],
])("after a lost %s", (_name, transport) => {
  test("a new note that is then edited arrives once, as edited", async () => {
    const { phone, saveOnPhone, listNotes } = await setUpNote();
    phone.network.transport = transport;
    await saveOnPhone(FIRST);
    await saveOnPhone(SECOND, FIRST);
    await phone.restartApp();
    await reconnectAndSync(phone);
    expect(await listNotes()).toMatchObject([SECOND]);
    expect(phone.getQueuedRecords()).toEqual([]);
  });

  test.each([THIRD, FIRST])("a second edit, to $body, does not conflict with the first", async (final) => {
    const { phone, createOnServer, saveOnPhone, listNotes } = await setUpNote();
    await createOnServer();
    phone.network.transport = transport;
    await saveOnPhone(SECOND, FIRST);
    await saveOnPhone(final, SECOND);
    await reconnectAndSync(phone);
    expect(await listNotes()).toMatchObject([final]);
    expect(phone.getQueuedRecords()).toEqual([]);
  });

  test("a discarded new note is withdrawn", async () => {
    const { phone, id, saveOnPhone, listNotes } = await setUpNote();
    phone.network.transport = transport;
    await saveOnPhone(FIRST);
    await phone.getOutbox().discardRecord(`note/${id}`);
    await reconnectAndSync(phone);
    expect(await listNotes()).toEqual([]);
    expect(phone.getQueuedRecords()).toEqual([]);
  });
});

test("a stale edit of the text keeps the audience that another device has narrowed", async () => {
  const { createOnServer, editElsewhere, saveOnPhone, listNotes } = await setUpNote();
  await createOnServer();
  await editElsewhere({ audience: "parents" });
  await saveOnPhone(SECOND, FIRST);
  expect(await listNotes()).toMatchObject([{ body: "Second", audience: "parents" }]);
});

test("a stale edit of the same field is refused, and both texts survive", async () => {
  const { phone, createOnServer, editElsewhere, saveOnPhone, listNotes } = await setUpNote();
  await createOnServer();
  await editElsewhere({ body: "Third" });
  await saveOnPhone(SECOND, FIRST);
  expect(await listNotes()).toMatchObject([THIRD]);
  expect(phone.getQueuedRecords()).toMatchObject([
    { revision: { fields: SECOND }, failure: { code: "edit-conflict" } },
  ]);
});

test("an edit of a deleted note keeps its text, and cannot be retried", async () => {
  const { phone, createOnServer, deleteElsewhere, saveOnPhone } = await setUpNote();
  await createOnServer();
  await deleteElsewhere();
  await saveOnPhone(SECOND, FIRST);
  expect(phone.getQueuedRecords()).toMatchObject([{ revision: { fields: SECOND } }]);
  expect(isRetryable(phone.getQueuedRecords()[0])).toBe(false);
});
