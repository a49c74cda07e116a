import { onlineManager } from "@tanstack/react-query";
import { buildDraftId } from "../../../mobile/src/offline/drafts";
import { createFamily } from "../../support/api";
import { buildSessionContent, loseRequest, setUpPhones } from "./support/fixtures";
import { launchPhone } from "./support/phone";

const { server, signInOnNewPhone } = setUpPhones();

// Made-up work in the first stored format. Every later release must open it, so never regenerate these values.
const USER_ID = "11111111-1111-4111-8111-111111111111";
const CHILD_ID = "22222222-2222-4222-8222-222222222222";
const VERSION_1_SECRETS = {
  credentials: `{"token":"example","user":{"id":"${USER_ID}"}}`,
  [`storageKey.${USER_ID}`]: "AQkylm94UWgXV04UV29zJ+M5nxlTVxQ6dSqw8Li6W1I=",
};
const VERSION_1_STORAGE = {
  hasSignedIn: "true",
  [`account/${USER_ID}/session/33333333-3333-4333-8333-333333333333`]:
    "v1:2Emy3r/c5Qr3pCrqCT9DW3ut860LiyAfya6dQjlDH/RZ7MSby2hxZzQh5tfnjhmjSWyelwnrQwMWeq3llB6RTBKybwVlR5i/XLTJNCqoKnyXTL0OI9wMNkfw/e5s01TPh8OW0XJ/2OQNz9Fa4YkF9Mm3Acv1ZwDfx7NH4HYRJu0yYSgU3qiUYwnoR0OxBRicI4QH7hKb+FcFWNqppUxcp7GzcEle8Kgf4pDjCuhmlqzXVRSi7TodI5qBGVlyKRw1NzItI6+VlbyULlcr+5gq6OcYK8yTeC7GbYr3H+7ke/7dk4CI+dN4vE+8p7R8TZ6zAl1yXUKgxenKXEyOQ/xMlatuBMxvvfj/9rv5U/nFaDTwVJ1bOBQs4hM7bUqhHan/11rstQlOu9aSsQvulFgweX81ffiQvYvMhH59P5NM0Dl+Jf7KkAXA2MsV341p86dJcvFy29bs5U6izoLcbYvIMZybVjywNtjcJr/FdrMzsIFJhEn9YeruO+8xMZFAt6Dkc3UnT8fpMbQXKI9m1jvY1W1RcUVsAVzA2KZVZ2Q79fDrjky67xSJ3Mc/Fcfwhhk1Z9ypP9vam6IF2/si4xNn5jHcBg0do2s/vnW9EWGcjEdRysPxF6GkVaLnR71GQBI2G4cDrXwsStJFv2rkS66nZvuMylu4A+z9MrUovvCbTTUamG4KT/pP60Gd9UT/5iZQD1iPVrc6m1zRu1DlM15f4qLEgzRvb8oaL0oZ8egJ/aktX9Rbm8dX85clnrWoqZW1BGC+KUdC9n9fs9xgMl6KLMpWM1PQYdj89+TdLKox+BhEzrutI2wWg95KeKOKDYzyuCBw4KKyKplcpGdBRHf0pORoaVlRTsOQgmzXNfuOHHMTbZFKdH4nfTR6DQm41KjDoy3YfDBJwXxkm2dK3qbIFi8=",
  [`account/${USER_ID}/draft/${CHILD_ID}/new`]:
    "v1:msjvD3jKAHinjMerZzJiW+34CloA4F4r9ZMFxZ0ymNlo9gztYFQnyOZVi0d5u9l8YPsXjEiFlGgMsWVLT9tflnWVqDEW2EgFIV82Lhvq5d4CEqfsCEeEtJIVmGsDwwJGayeQiypnoaPTQ+KW+myUbc9JIZ/hrEZSWiDsTykrzlDygcPwwJPJU1TKNtdgEuxNC43poNsmakZ+nxpOkjz23YGaqMyHe2HUt2oQTqIOyBEIa0is9j/URUzS6SCHf5Boo10=",
};

test("work stored in format version 1 opens", async () => {
  const phone = await launchPhone(server.url, loseRequest);
  phone.hardware.secrets = new Map(Object.entries(VERSION_1_SECRETS));
  phone.hardware.storage = new Map(Object.entries(VERSION_1_STORAGE));

  await phone.restartApp();
  phone.killApp();

  expect(phone.getQueuedSessions()).toMatchObject([
    {
      revision: { whatHappened: "Said “más” twice 🎉", entries: [{ value: 50 }] },
      labels: { childName: "Robin" },
    },
  ]);
  expect(phone.getStore().drafts.getRecord(buildDraftId(CHILD_ID))).toMatchObject({ text: "Half a note" });
});

test.each([
  ["truncated", (value: string) => value.slice(0, 40)],
  ["of an unknown format version", (value: string) => value.replace("v1:", "v9:")],
])("a record that is %s stays in storage and affects no other", async (_name, corruptValue) => {
  const { owner, child } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);
  const [corrupt, intact] = [buildSessionContent(child.id), buildSessionContent(child.id)];
  onlineManager.setOnline(false);
  await phone.getQueue().saveSession(corrupt);
  await phone.getQueue().saveSession(intact);
  const corruptKey = `account/${owner.id}/session/${corrupt.id}`;
  phone.hardware.storage.set(corruptKey, corruptValue(phone.hardware.storage.get(corruptKey)!));

  await phone.restartApp();

  expect(phone.getQueuedSessions()).toMatchObject([{ revision: intact }]);
  expect(phone.getOutbox().unreadableIds.getValue()).toEqual([`session/${corrupt.id}`]);
  expect(phone.hardware.storage.has(corruptKey)).toBe(true);
});

test("a draft that is removed while its write is pending stays removed", async () => {
  const { owner, child } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);
  const { drafts } = phone.getStore();

  await Promise.all([
    drafts.saveRecord("draft", { childId: child.id, text: "Draft", form: {}, savedAt: "" }),
    drafts.removeRecord("draft"),
  ]);
  await phone.restartApp();

  expect(drafts.records.getValue()).toEqual([]);
  expect(phone.getStore().drafts.records.getValue()).toEqual([]);
});
