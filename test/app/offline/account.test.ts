import { MINUTE_MS } from "@inchstones/core";
import { getCachedChildren } from "../../../mobile/src/offline/cache/cachedQueries";
import { addMember, createClient, createFamily, readSuccessBody } from "../../support/api";
import { waitUntil } from "../../support/wait";
import {
  buildSessionContent,
  createDelayedTransport,
  createHttpError,
  listStoredSessions,
  loadChildren,
  loseRequest,
  saveAndSync,
  sendOverHttp,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

/** A phone that has lost its connection, with a stored cache, a reminder, an unsent session and a draft. */
async function setUpPhoneWithWork() {
  const { owner, child } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);
  const hasStoredCache = () => [...phone.hardware.storage.keys()].some((key) => key.includes("/cache/"));
  await loadChildren(phone);
  await waitUntil(hasStoredCache);
  phone.hardware.notifications = [{ weekday: 1 }];
  phone.network.transport = loseRequest;
  const content = buildSessionContent(child.id);
  await saveAndSync(phone, content);
  await phone
    .getStore()
    .drafts.saveRecord("draft", { childId: child.id, text: "Draft", form: {}, savedAt: "" });

  const tokenClient = createClient(server, phone.getAccount().credentials!.token);
  return { owner, child, content, phone, hasStoredCache, tokenClient };
}

async function signOutByUser({ phone }) {
  await phone.getAccount().signOut();
}

async function signOutBy401({ phone, tokenClient }) {
  await tokenClient.post("/auth/signout");
  phone.network.transport = sendOverHttp;
  await phone.getOutbox().syncRecords();
  await waitUntil(() => phone.getAccount().credentials === null);
}

describe.each([
  ["signing out", signOutByUser],
  ["a 401", signOutBy401],
])("%s", (_name, signOut) => {
  test("clears the credentials, the cache and the reminders", async () => {
    const fixture = await setUpPhoneWithWork();

    await signOut(fixture);
    await fixture.phone.restartApp();

    expect(fixture.phone.getAccount().credentials).toBeNull();
    expect(fixture.hasStoredCache()).toBe(false);
    expect(fixture.phone.hardware.notifications).toEqual([]);
  });

  test("keeps unsent work and drafts for the account's next sign-in", async () => {
    const fixture = await setUpPhoneWithWork();
    const { owner, child, phone } = fixture;

    await signOut(fixture);
    phone.network.transport = sendOverHttp;
    await phone.signIn(owner);
    await phone.getOutbox().syncRecords();

    expect(await listStoredSessions(owner, child.id)).toHaveLength(1);
    expect(phone.getStore().drafts.records.getValue()).toMatchObject([{ text: "Draft" }]);
  });
});

test.each([
  ["no connection", loseRequest],
  [
    "a 503",
    (request) =>
      Promise.reject(createHttpError(request, 503, { error: { code: "unavailable", message: "" } })),
  ],
])("launching with %s keeps the user signed in", async (_name, transport) => {
  const { owner, phone } = await setUpPhoneWithWork();
  phone.network.transport = transport;

  await phone.restartApp();
  await expect(phone.getAccount().refreshUser()).rejects.toThrow();

  expect(phone.getAccount().credentials?.user.id).toBe(owner.id);
});

test.each([
  ["nothing after Sign out", signOutByUser, undefined],
  ["an expiry after a plain 401", signOutBy401, "expired"],
])("the sign-in screen is told of %s", async (_name, signOut, expectedReason) => {
  const fixture = await setUpPhoneWithWork();

  await signOut(fixture);

  expect(fixture.phone.getAccount().endedSignIn?.reason).toBe(expectedReason);
});

test("a late 401 for an earlier token is ignored", async () => {
  const { owner, phone, tokenClient } = await setUpPhoneWithWork();
  const earlierClient = phone.getAccount().client;
  await phone.getAccount().signOut();
  await tokenClient.post("/auth/signout");
  phone.network.transport = sendOverHttp;
  await phone.signIn(owner);

  await expect(earlierClient.callEndpoint("getAccount", {})).rejects.toMatchObject({
    code: "unauthenticated",
  });
  await phone.getAccount().refreshUser();

  expect(phone.getAccount().credentials?.user.id).toBe(owner.id);
});

test("a response to an earlier sign-in does not remove a revision saved since", async () => {
  const { owner, content, phone } = await setUpPhoneWithWork();
  const { transport, waitForHeldResponse, releaseResponses } = createDelayedTransport();
  phone.network.transport = transport;
  const earlierSync = phone.getOutbox().syncRecords();
  await waitForHeldResponse();
  phone.network.transport = (request) =>
    (request.url === "/auth/signin" ? sendOverHttp : loseRequest)(request);
  await phone.getAccount().signOut();
  await phone.signIn(owner);
  await phone.getQueue().saveSession({ ...content, whatHappened: "Edited" });

  releaseResponses();
  await earlierSync;
  await phone.restartApp();

  expect(phone.getQueuedSessions()).toMatchObject([{ revision: { whatHappened: "Edited" } }]);
});

test("signing out ends the token on the server", async () => {
  const { phone, tokenClient } = await setUpPhoneWithWork();
  phone.network.transport = sendOverHttp;

  await phone.getAccount().signOut();

  expect(await waitUntil(async () => (await tokenClient.get("/account")).unauthorized)).toBe(true);
});

test("signing out offline ends the token at the next contact", async () => {
  const { phone, tokenClient } = await setUpPhoneWithWork();
  await phone.getAccount().signOut();
  await phone.restartApp();
  expect((await tokenClient.get("/account")).status).toBe(200);

  phone.network.transport = sendOverHttp;
  await phone.revokePendingTokens();

  expect((await tokenClient.get("/account")).status).toBe(401);
});

test("a cache write that was scheduled before signing out does not happen", async () => {
  const { phone, hasStoredCache } = await setUpPhoneWithWork();
  await phone.restartApp();
  jest.useFakeTimers();
  // The first write runs at once, and the persister throttles the second.
  for (const version of [1, 2]) {
    phone.getStore().queryClient.setQueryData(["account", "example"], { version });
    await jest.advanceTimersByTimeAsync(1);
  }

  await phone.getAccount().signOut();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(hasStoredCache()).toBe(false);
});

test("another account on the phone neither sees nor sends the first one's work", async () => {
  const { owner, child, phone } = await setUpPhoneWithWork();
  const member = await addMember(server, owner, child.id);
  await phone.getAccount().signOut();

  phone.network.transport = sendOverHttp;
  await phone.signIn(member);
  await phone.getOutbox().syncRecords();

  expect(await listStoredSessions(owner, child.id)).toEqual([]);
  expect(phone.getQueuedSessions()).toEqual([]);
  expect(phone.getStore().drafts.records.getValue()).toEqual([]);
  expect(getCachedChildren(phone.getStore().queryClient)).toEqual([]);
});

describe("wiping the account", () => {
  const listAccountKeys = ({ phone, owner }) =>
    [...phone.hardware.storage.keys(), ...phone.hardware.secrets.keys()].filter((key) =>
      key.includes(owner.id),
    );

  test("erases its unsent work and its key, and a later draft write stores nothing", async () => {
    const fixture = await setUpPhoneWithWork();
    const { drafts } = fixture.phone.getStore();

    await fixture.phone.getAccount().wipeAccount();
    await drafts.saveRecord("late", drafts.getRecord("draft")!);

    expect(fixture.phone.getAccount().credentials).toBeNull();
    expect(listAccountKeys(fixture)).toEqual([]);
  });

  async function contactServer({ phone }) {
    phone.network.transport = sendOverHttp;
    await expect(phone.getAccount().refreshUser()).rejects.toThrow();
    await waitUntil(() => phone.getAccount().credentials === null);
  }

  test("happens at the next contact if the reply to this phone's deletion request was lost", async () => {
    const fixture = await setUpPhoneWithWork();
    await fixture.tokenClient.delete("/account", { confirmation: "DELETE" }).expect(200);
    await fixture.phone.restartApp();

    await contactServer(fixture);

    expect(listAccountKeys(fixture)).toEqual([]);
  });

  test("does not happen for a deletion that another device requested", async () => {
    const fixture = await setUpPhoneWithWork();
    await fixture.owner.delete("/account", { confirmation: "DELETE" }).expect(200);

    await contactServer(fixture);

    expect(listAccountKeys(fixture)).toContain(`storageKey.${fixture.owner.id}`);
  });

  test("works after the 401 that follows a deletion request", async () => {
    const fixture = await setUpPhoneWithWork();
    await signOutBy401(fixture);

    await fixture.phone.getAccount().wipeAccount();

    expect(listAccountKeys(fixture)).toEqual([]);
  });
});

test("credentials that the keychain kept through a reinstall are discarded", async () => {
  const { phone } = await setUpPhoneWithWork();
  phone.hardware.storage.clear();

  await phone.restartApp();

  expect(phone.getAccount().credentials).toBeNull();
  expect(phone.hardware.secrets.has("credentials")).toBe(false);
});

test("a profile change made elsewhere replaces the stored user", async () => {
  const { owner } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);
  await readSuccessBody(owner.patch("/account", { displayName: "New Name" }));

  await phone.getAccount().refreshUser();
  await phone.restartApp();

  expect(phone.getAccount().credentials?.user.displayName).toBe("New Name");
});
