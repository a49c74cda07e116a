import { DAY_MS } from "@inchstones/core";
import { focusManager, onlineManager, QueryObserver } from "@tanstack/react-query";
import { buildEndpointQuery } from "../../../mobile/src/api/queries";
import { getCachedChildren, getCachedGoals } from "../../../mobile/src/offline/cache/cachedQueries";
import { findCachedSession } from "../../../mobile/src/offline/cache/sessionCache";
import { createChild, createFamily, createGoal, logSession } from "../../support/api";
import { waitUntil } from "../../support/wait";
import {
  buildSessionContent,
  createDelayedTransport,
  listReadRoutes,
  loadChildren,
  loseRequest,
  restartAfterCacheWrite,
  saveAndSync,
  sendOverHttp,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

async function setUpCachedFamily() {
  const { owner, child, goal } = await createFamily(server);
  const session = await logSession(owner, child.id);
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  phone.network.requests = [];
  const goalsQuery = buildEndpointQuery(phone.getAccount().client, child.id, "listGoals", {
    params: { id: child.id },
  });
  return {
    owner,
    child,
    goal,
    session,
    phone,
    goalsQuery,
    getQueryClient: () => phone.getStore().queryClient,
  };
}

describe("prefetching", () => {
  test("goals and recent sessions of a child that was never opened are there after an offline restart", async () => {
    const { child, goal, session, phone, getQueryClient } = await setUpCachedFamily();

    onlineManager.setOnline(false);
    await restartAfterCacheWrite(phone);

    expect(getCachedGoals(getQueryClient(), child.id)).toMatchObject([{ id: goal.id }]);
    expect(findCachedSession(getQueryClient(), child.id, session.id)).toEqual(session);
  });

  test("every child's goals are requested before any history", async () => {
    const { owner } = await createFamily(server);
    await Promise.all([createChild(owner), createChild(owner)]);
    const phone = await signInOnNewPhone(owner);

    await loadChildren(phone);

    const resources = listReadRoutes(phone).map((route) => route.split("/").at(-1));
    const childRoutes = listReadRoutes(phone).filter((route) => route.includes(":id"));
    expect(childRoutes.slice(0, 3)).toEqual(Array(3).fill("/children/:id/goals"));
    expect(resources.filter((resource) => resource === "home")).toHaveLength(3);
    expect(resources.filter((resource) => resource === "progress")).toHaveLength(3);
  });

  test("refreshing an unchanged list of children fetches nothing else", async () => {
    const { phone } = await setUpCachedFamily();

    await loadChildren(phone);

    expect(phone.network.requests.map(({ url }) => url)).toEqual(["/children"]);
  });

  test("a session that someone logged since is fetched with the next list of children", async () => {
    const { owner, child, phone, getQueryClient } = await setUpCachedFamily();
    const newSession = await logSession(owner, child.id);

    await loadChildren(phone);

    expect(findCachedSession(getQueryClient(), child.id, newSession.id)).toEqual(newSession);
  });

  test("a relaunch fetches changed goals, and the care areas", async () => {
    const { owner, child, phone, getQueryClient } = await setUpCachedFamily();
    await createGoal(owner, child.id);

    await restartAfterCacheWrite(phone);
    await loadChildren(phone);

    expect(getCachedGoals(getQueryClient(), child.id)).toHaveLength(2);
    expect(listReadRoutes(phone)).toContain("/care-areas");
  });
});

test("of several components that mount in turn, only the first refetches their query", async () => {
  const { phone, goalsQuery, getQueryClient } = await setUpCachedFamily();

  for (let index = 0; index < 3; index++) {
    new QueryObserver(getQueryClient(), goalsQuery).subscribe(() => {});
    await waitUntil(() => getQueryClient().isFetching() === 0);
  }

  expect(phone.network.requests).toHaveLength(1);
});

test("the server counts as unreachable from a lost request until the next response", async () => {
  const { phone, goalsQuery, getQueryClient } = await setUpCachedFamily();
  const { isServerReachable } = phone.getStore();

  phone.network.transport = loseRequest;
  await expect(getQueryClient().query(goalsQuery)).rejects.toThrow();
  expect(isServerReachable.getValue()).toBe(false);

  phone.network.transport = sendOverHttp;
  await getQueryClient().query(goalsQuery);
  expect(isServerReachable.getValue()).toBe(true);
});

test("a list that is closed keeps only its first page", async () => {
  const { getQueryClient } = await setUpCachedFamily();
  const queryKey = ["account", "example", "pages"];
  getQueryClient().setQueryData(queryKey, { pages: ["first", "second"], pageParams: [null, "cursor"] });

  const unsubscribe = new QueryObserver(getQueryClient(), { queryKey, enabled: false }).subscribe(() => {});
  unsubscribe();

  expect(getQueryClient().getQueryData(queryKey)).toEqual({ pages: ["first"], pageParams: [null] });
});

describe("persistence", () => {
  test("data whose refetch failed is still stored", async () => {
    const { child, phone, goalsQuery, getQueryClient } = await setUpCachedFamily();
    phone.network.transport = loseRequest;
    await expect(getQueryClient().query(goalsQuery)).rejects.toThrow();

    await restartAfterCacheWrite(phone);

    expect(getCachedGoals(getQueryClient(), child.id)).toHaveLength(1);
  });

  test.each([
    { ageDays: 13.9, expectedGoalCount: 1 },
    { ageDays: 14.1, expectedGoalCount: 0 },
  ])(
    "$expectedGoalCount goals are restored from a response $ageDays days old",
    async ({ ageDays, expectedGoalCount }) => {
      const { child, goal, phone, goalsQuery, getQueryClient } = await setUpCachedFamily();
      getQueryClient().setQueryData(
        goalsQuery.queryKey,
        { goals: [goal] },
        { updatedAt: Date.now() - ageDays * DAY_MS },
      );

      await restartAfterCacheWrite(phone);

      expect(getCachedGoals(getQueryClient(), child.id)).toHaveLength(expectedGoalCount);
      expect(getCachedChildren(getQueryClient())).toHaveLength(1);
    },
  );

  test("data also expires in an app that was never closed", async () => {
    const { child, goal, goalsQuery, getQueryClient } = await setUpCachedFamily();
    focusManager.setFocused(false);
    getQueryClient().setQueryData(
      goalsQuery.queryKey,
      { goals: [goal] },
      { updatedAt: Date.now() - 15 * DAY_MS },
    );

    focusManager.setFocused(true);

    expect(getCachedGoals(getQueryClient(), child.id)).toEqual([]);
  });
});

describe("after a sync", () => {
  test("the session is in the cache at the moment it leaves the queue", async () => {
    const { child, phone, getQueryClient } = await setUpCachedFamily();
    const content = buildSessionContent(child.id);
    const observations = [];
    phone.getOutbox().records.subscribe(() =>
      observations.push({
        isQueued: phone.getQueuedSessions().length > 0,
        isCached: findCachedSession(getQueryClient(), child.id, content.id) !== undefined,
      }),
    );

    await saveAndSync(phone, content);

    expect(observations).toEqual([
      // Saved, marked as sent, and acknowledged.
      { isQueued: true, isCached: false },
      { isQueued: true, isCached: false },
      { isQueued: false, isCached: true },
    ]);
  });

  test("a list response from before the sync does not remove the session", async () => {
    const { child, phone, getQueryClient } = await setUpCachedFamily();
    const listQuery = buildEndpointQuery(phone.getAccount().client, child.id, "listSessions", {
      params: { id: child.id },
    });
    await getQueryClient().query(listQuery);
    const { transport, waitForHeldResponse, releaseResponses } = createDelayedTransport();
    phone.network.transport = transport;
    const staleFetch = getQueryClient().query(listQuery);
    await waitForHeldResponse();

    phone.network.transport = sendOverHttp;
    await saveAndSync(phone, buildSessionContent(child.id));
    releaseResponses();
    await staleFetch;

    expect(getQueryClient().getQueryData(listQuery.queryKey).sessions).toHaveLength(2);
  });

  test("a deleted session is gone from the cache", async () => {
    const { child, session, phone, getQueryClient } = await setUpCachedFamily();

    await phone.getQueue().deleteSession(session);
    await phone.getOutbox().syncRecords();

    expect(findCachedSession(getQueryClient(), child.id, session.id)).toBeUndefined();
  });

  test("the child's other queries are invalidated", async () => {
    const { child, phone, goalsQuery, getQueryClient } = await setUpCachedFamily();

    await saveAndSync(phone, buildSessionContent(child.id));

    expect(getQueryClient().getQueryState(goalsQuery.queryKey)?.isInvalidated).toBe(true);
  });
});
