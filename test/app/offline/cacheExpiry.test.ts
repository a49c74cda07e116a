import { DAY_MS } from "@inchstones/core";
import { focusManager } from "@tanstack/react-query";
import {
  findCachedChild,
  getCachedGoals,
  hasData,
  parseQueryKey,
} from "../../../mobile/src/offline/cache/cachedQueries";
import { findCachedSession } from "../../../mobile/src/offline/cache/sessionCache";
import { createChild, createGoal, logSession, signUp } from "../../support/api";
import { loadChildren, restartAfterCacheWrite, setUpPhones, waitForCacheWrite } from "./support/fixtures";

const CHILD_NOTES = "Takes melatonin";

const { server, signInOnNewPhone, relaunchAfterDays } = setUpPhones();

async function setUpCachedChild() {
  const owner = await signUp(server);
  const child = await createChild(owner, { notes: CHILD_NOTES });
  const goal = await createGoal(owner, child.id);
  const session = await logSession(owner, child.id);
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  const getQueryClient = () => phone.getStore().queryClient;
  const hasSession = () => findCachedSession(getQueryClient(), child.id, session.id) !== undefined;
  return { child, goal, phone, getQueryClient, hasSession };
}

test.each([
  { dayCount: 13.9, isKept: true },
  { dayCount: 14.1, isKept: false },
])("$dayCount days after its fetch, a session is kept: $isKept", async ({ dayCount, isKept }) => {
  const { phone, hasSession } = await setUpCachedChild();

  await relaunchAfterDays(phone, dayCount);

  expect(hasSession()).toBe(isKept);
});

test.each([
  { dayCount: 13, isKept: true },
  { dayCount: 15, isKept: false },
])(
  "$dayCount days after its revision was confirmed, a session is kept: $isKept",
  async ({ dayCount, isKept }) => {
    const { phone, hasSession } = await setUpCachedChild();
    await relaunchAfterDays(phone, 10);
    await loadChildren(phone);

    await relaunchAfterDays(phone, dayCount);

    expect(hasSession()).toBe(isKept);
  },
);

test("data also expires in an app that was never closed", async () => {
  const { phone, hasSession } = await setUpCachedChild();
  focusManager.setFocused(false);
  phone.hardware.clockSkewMs += 15 * DAY_MS;

  focusManager.setFocused(true);

  expect(hasSession()).toBe(false);
});

describe("after 15 days offline", () => {
  let child, goal, phone, getQueryClient, hasSession;

  beforeEach(async () => {
    ({ child, goal, phone, getQueryClient, hasSession } = await setUpCachedChild());
    await relaunchAfterDays(phone, 15);
  });

  test("the child and the goals remain, so that logging works", async () => {
    await restartAfterCacheWrite(phone);

    expect(findCachedChild(getQueryClient(), child.id)).toMatchObject({ firstName: child.firstName });
    expect(getCachedGoals(getQueryClient(), child.id)).toMatchObject([{ id: goal.id }]);
  });

  test("nothing else about a child remains", () => {
    const queries = getQueryClient().getQueryCache().getAll().filter(hasData);

    expect(queries.map(({ queryKey }) => parseQueryKey(queryKey).name).sort()).toEqual([
      "careAreas",
      "listChildren",
      "listGoals",
      "marker",
    ]);
  });

  test("the child's notes leave the device", async () => {
    await waitForCacheWrite(phone);

    expect(await phone.readAccountCacheRow()).not.toContain(CHILD_NOTES);
  });

  test("the next contact restores an unchanged child", async () => {
    await loadChildren(phone);

    expect(findCachedChild(getQueryClient(), child.id).notes).toBe(CHILD_NOTES);
    expect(hasSession()).toBe(true);
  });
});
