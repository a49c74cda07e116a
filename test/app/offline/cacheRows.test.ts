import { randomUUID } from "node:crypto";
import { DAY_MS } from "@inchstones/core";
import { buildQueryKey, buildScopeKey } from "../../../mobile/src/api/queries";
import { getCachedChildren, getCachedGoals } from "../../../mobile/src/offline/cache/cachedQueries";
import { findCachedSession } from "../../../mobile/src/offline/cache/sessionCache";
import {
  addMember,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
} from "../../support/api";
import { waitUntil } from "../../support/wait";
import {
  createDelayedTransport,
  loadChildren,
  restartAfterCacheWrite,
  setUpPhones,
  waitForCacheWrite,
} from "./support/fixtures";
import type { Phone } from "./support/phone";

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const CASELOAD_SIZE = 35;
const { server, signInOnNewPhone } = setUpPhones();

/** The first of the `childCount` children has a goal. */
async function setUpCaseload(childCount: number) {
  const { owner, child } = await createFamily(server);
  const children = [child];
  while (children.length < childCount) children.push(await createChild(owner));
  const phone = await signInOnNewPhone(owner);
  const buildRowKey = (childId: string) => `account/${owner.id}/cache/${childId}`;
  return { owner, child, children, phone, buildRowKey, getQueryClient: () => phone.getStore().queryClient };
}

/** Adds `queryCount` queries of 60 KB each. */
function addLargeQueries(phone: Phone, childId: string, queryCount: number) {
  const { queryClient } = phone.getStore();
  for (let index = 0; index < queryCount; index++)
    queryClient.setQueryData([...buildScopeKey(childId), "listPosts", index], { body: "語".repeat(20_000) });
}

/** Logs 20 sessions of 5 entries over 8 goals. */
async function logFourWeeks(owner, childId: string) {
  const goals = [];
  while (goals.length < 8) goals.push(await createGoal(owner, childId));
  for (let dayIndex = 0; dayIndex < 20; dayIndex++) {
    await logSession(owner, childId, {
      startedAt: new Date(Date.now() - dayIndex * DAY_MS).toISOString(),
      whatHappened: "a".repeat(600),
      nextSteps: "a".repeat(200),
      entries: Array.from({ length: 5 }, (_, entryIndex) => ({
        id: randomUUID(),
        goalId: goals[(dayIndex + entryIndex) % goals.length].id,
        value: 50,
        note: "a".repeat(100),
      })),
    });
  }
}

describe("size", () => {
  test("a child's share of the cache holds four weeks of progress in a caseload of 35", async () => {
    const { owner, child, phone, getQueryClient } = await setUpCaseload(CASELOAD_SIZE);
    await logFourWeeks(owner, child.id);
    await loadChildren(phone);

    await restartAfterCacheWrite(phone);

    const input = { params: { id: child.id }, query: { window: "4w" as const } };
    expect(getQueryClient().getQueryData(buildQueryKey(child.id, "getProgress", input))).toBeDefined();
  });

  test("a child's oversized cache fits one Android row and keeps the goals", async () => {
    const { child, phone, buildRowKey, getQueryClient } = await setUpCaseload(1);
    await loadChildren(phone);
    addLargeQueries(phone, child.id, 100);

    await restartAfterCacheWrite(phone);

    expect(phone.hardware.storage.get(buildRowKey(child.id))!.length).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
    expect(getCachedGoals(getQueryClient(), child.id)).toHaveLength(1);
  });

  test("full rows shrink when a child is added, so that together they stay within 4 MB", async () => {
    const { owner, children, phone, buildRowKey } = await setUpCaseload(3);
    await loadChildren(phone);
    for (const { id } of children) addLargeQueries(phone, id, 20);
    await restartAfterCacheWrite(phone);
    const addedChild = await createChild(owner);
    children.push(addedChild);

    await loadChildren(phone);
    addLargeQueries(phone, addedChild.id, 20);
    await restartAfterCacheWrite(phone);

    const rows = children.map(({ id }) => phone.hardware.storage.get(buildRowKey(id)));
    expect(rows.join("").length).toBeLessThan(4_000_000);
  });
});

test("a change to one child does not rewrite another child's row", async () => {
  const { children, phone, buildRowKey } = await setUpCaseload(2);
  await loadChildren(phone);
  await restartAfterCacheWrite(phone);
  const expectedCiphertext = phone.hardware.storage.get(buildRowKey(children[0].id));

  addLargeQueries(phone, children[1].id, 1);
  await restartAfterCacheWrite(phone);

  expect(expectedCiphertext).toBeDefined();
  expect(phone.hardware.storage.get(buildRowKey(children[0].id))).toBe(expectedCiphertext);
});

test("a refetch that returns the same data does not rewrite the row", async () => {
  const { children, phone, buildRowKey } = await setUpCaseload(1);
  await loadChildren(phone);
  await waitForCacheWrite(phone);
  const expectedCiphertext = phone.hardware.storage.get(buildRowKey(children[0].id));

  await phone.getStore().queryClient.refetchQueries({ queryKey: buildScopeKey(children[0].id) });
  await waitForCacheWrite(phone);

  expect(expectedCiphertext).toBeDefined();
  expect(phone.hardware.storage.get(buildRowKey(children[0].id))).toBe(expectedCiphertext);
});

test("an unreadable row does not affect another child", async () => {
  const { children, phone, buildRowKey, getQueryClient } = await setUpCaseload(2);
  await loadChildren(phone);
  await restartAfterCacheWrite(phone);
  phone.hardware.storage.set(buildRowKey(children[1].id), "v1:corrupt");
  // TanStack Query logs the failure in development builds.
  for (const method of ["error", "warn"] as const)
    jest.spyOn(console, method).mockImplementationOnce(() => {});

  await phone.restartApp();

  expect(getCachedGoals(getQueryClient(), children[0].id)).toHaveLength(1);
});

describe("while a child's row is still being read", () => {
  async function relaunchWithPendingRead() {
    const { owner, child } = await createFamily(server);
    const session = await logSession(owner, child.id);
    const member = await addMember(server, owner, child.id);
    const phone = await signInOnNewPhone(member);
    await loadChildren(phone);
    await restartAfterCacheWrite(phone);

    let finishRead!: () => void;
    const pendingRead = new Promise<void>((resolve) => (finishRead = resolve));
    phone.hardware.beforeRead = async (key) => (key.endsWith(child.id) ? pendingRead : undefined);
    phone.killApp();
    await phone.launchApp();
    return { owner, child, session, phone, finishRead, queryClient: phone.getStore().queryClient };
  }

  test("the app opens with the list of children", async () => {
    const { queryClient } = await relaunchWithPendingRead();

    expect(getCachedChildren(queryClient)).toHaveLength(1);
  });

  test("a response that narrows the user's areas still drops that row's data", async () => {
    const { owner, child, session, phone, finishRead, queryClient } = await relaunchWithPendingRead();
    const { membership } = getCachedChildren(queryClient)[0];
    await readSuccessBody(
      owner.patch(`/children/${child.id}/members/${membership.id}`, { areaScope: ["motor"] }),
    );
    const { transport, waitForHeldResponse, releaseResponses } = createDelayedTransport();
    phone.network.transport = transport;
    releaseResponses();

    const childrenLoaded = loadChildren(phone);
    await waitForHeldResponse();
    finishRead();
    await childrenLoaded;
    await phone.getStore().cacheRestored;

    expect(findCachedSession(queryClient, child.id, session.id)).toBeUndefined();
  });
});

test("the row of a child who leaves the list is deleted", async () => {
  const { owner, child, phone, buildRowKey } = await setUpCaseload(1);
  await loadChildren(phone);
  await waitUntil(() => phone.hardware.storage.has(buildRowKey(child.id)));
  await readSuccessBody(owner.delete(`/children/${child.id}`));

  await loadChildren(phone);

  await waitUntil(() => !phone.hardware.storage.has(buildRowKey(child.id)));
});
