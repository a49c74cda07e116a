import { DAY_MS } from "@inchstones/core";
import { onlineManager, QueryObserver } from "@tanstack/react-query";
import { buildEndpointQuery, buildPagedQuery, buildQueryKey } from "../../../mobile/src/api/queries";
import { getCachedGoals } from "../../../mobile/src/offline/cache/cachedQueries";
import { findCachedSession } from "../../../mobile/src/offline/cache/sessionCache";
import { addMember, buildEntry, createChild, createFamily, createGoal, logSession } from "../../support/api";
import { createNote } from "../../support/notes";
import { createPost } from "../../support/posts";
import { getInstantDaysAgo, logGoalValue } from "../../support/progress";
import { createReview, issueReview, saveComment } from "../../support/reviews";
import { waitUntil } from "../../support/wait";
import {
  createDelayedTransport,
  listBatchedReads,
  loadChildren,
  loseRequest,
  reconnectAndSync,
  restartAfterCacheWrite,
  sendOverHttp,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

async function setUpCachedSiblings() {
  const { owner, child, goal } = await createFamily(server);
  await createChild(owner);
  await logSession(owner, child.id, { entries: [buildEntry(goal.id, 50)] });
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  await restartAfterCacheWrite(phone);
  phone.network.requests = [];
  return { owner, child, phone };
}

function listFetchedChildIds(phone) {
  return [...new Set(listBatchedReads(phone).flatMap(({ params }) => params?.id ?? []))];
}

function getCachedResponse(phone, childId, name, query?) {
  return phone
    .getStore()
    .queryClient.getQueryData(buildQueryKey(childId, name, { params: { id: childId }, query }));
}

async function relaunchAfterDays(phone, dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  phone.hardware.clockSkewMs += dayCount * DAY_MS;
  await restartAfterCacheWrite(phone);
}

test("a launch a day later fetches no unchanged child", async () => {
  const { phone } = await setUpCachedSiblings();
  await relaunchAfterDays(phone, 1);

  await loadChildren(phone);

  expect(listFetchedChildIds(phone)).toEqual([]);
});

test("only the child with a new session is fetched", async () => {
  const { owner, child, phone } = await setUpCachedSiblings();
  await logSession(owner, child.id);

  await loadChildren(phone);

  expect(listFetchedChildIds(phone)).toEqual([child.id]);
});

test("a screen that opens gets its data ahead of the batch in flight", async () => {
  const { owner, child, goal } = await createFamily(server);
  const phone = await signInOnNewPhone(owner);
  const { client, queryClient } = phone.getStore();
  const { transport, waitForHeldResponse } = createDelayedTransport();
  phone.network.transport = (request) => (request.url === "/batch" ? transport : sendOverHttp)(request);
  void loadChildren(phone);
  await waitForHeldResponse();

  const observer = new QueryObserver(
    queryClient,
    buildEndpointQuery(client, child.id, "listGoals", { params: { id: child.id } }),
  );
  const statuses = [];
  observer.subscribe(({ status }) => statuses.push(status));

  await waitUntil(() => statuses.includes("success"));
  expect(getCachedGoals(queryClient, child.id)).toMatchObject([{ id: goal.id }]);
  expect(statuses).not.toContain("error");
});

test("a change whose fetch failed is fetched after a restart", async () => {
  const { owner, child, phone } = await setUpCachedSiblings();
  const session = await logSession(owner, child.id);
  phone.network.transport = (request) => (request.url === "/batch" ? loseRequest : sendOverHttp)(request);
  await loadChildren(phone);
  phone.network.transport = sendOverHttp;

  await restartAfterCacheWrite(phone);
  await loadChildren(phone);

  expect(findCachedSession(phone.getStore().queryClient, child.id, session.id)).toEqual(session);
});

test.each([
  { dayCount: 13, expectedGoalCount: 1 },
  { dayCount: 15, expectedGoalCount: 0 },
])(
  "$expectedGoalCount goals are kept $dayCount days after their revision was confirmed",
  async ({ dayCount, expectedGoalCount }) => {
    const { child, phone } = await setUpCachedSiblings();
    await relaunchAfterDays(phone, 10);
    await loadChildren(phone);

    await relaunchAfterDays(phone, dayCount);

    expect(getCachedGoals(phone.getStore().queryClient, child.id)).toHaveLength(expectedGoalCount);
  },
);

test("the week and the progress window of an unchanged child move on as the server's do", async () => {
  const { owner, child, phone } = await setUpCachedSiblings();
  for (const dayCount of [10, 10, 9]) {
    await relaunchAfterDays(phone, dayCount);
    await loadChildren(phone);
  }

  const { sessionsThisWeek, weekEndsAt } = (await owner.get(`/children/${child.id}/home`)).body;
  expect(getCachedResponse(phone, child.id, "getHome")).toMatchObject({ sessionsThisWeek, weekEndsAt });
  expect(getCachedResponse(phone, child.id, "getProgress", { window: "4w" })).toEqual(
    (await owner.get(`/children/${child.id}/progress`)).body,
  );
  expect(listFetchedChildIds(phone)).toEqual([]);
});

test.each([
  { countBasis: "day", dayCount: 1 },
  { countBasis: "week", dayCount: 7 },
])(
  "an unchanged child is fetched once the sum of a $countBasis is final",
  async ({ countBasis, dayCount }) => {
    const { owner, child, phone } = await setUpCachedSiblings();
    const goal = await createGoal(owner, child.id, {
      measureType: "count",
      countBasis,
      baseline: 1,
      target: 5,
    });
    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 3)] });
    await loadChildren(phone);
    await relaunchAfterDays(phone, dayCount);
    phone.network.requests = [];

    await loadChildren(phone);

    expect(listFetchedChildIds(phone)).toEqual([child.id]);
  },
);

test("a window that loses an entry has the trend of those that remain", async () => {
  const { owner, child, goal } = await createFamily(server);
  for (const [dayCount, value] of [
    [26, 20],
    [6, 70],
    [4, 65],
    [2, 60],
  ])
    await logGoalValue(owner, goal, value, getInstantDaysAgo(dayCount));
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  const getCachedProgress = () =>
    getCachedResponse(phone, child.id, "getProgress", { window: "4w" }).goals[0];
  expect(getCachedProgress().trend).toBe("improving");

  await relaunchAfterDays(phone, 5);
  await loadChildren(phone);

  const [{ slopePerWeek }] = (await owner.get(`/children/${child.id}/progress`)).body.goals;
  expect(getCachedProgress()).toMatchObject({ trend: "declining", slopePerWeek });
});

test("the overall reading of an unchanged child loses an entry that has become a year old", async () => {
  const { owner, child, goal } = await createFamily(server);
  for (const dayCount of [363, 40, 35, 30])
    await logGoalValue(
      owner,
      goal,
      50,
      new Date(server.clock.now().getTime() - dayCount * DAY_MS).toISOString(),
    );
  const phone = await signInOnNewPhone(owner);
  await loadChildren(phone);
  await relaunchAfterDays(phone, 5);

  await loadChildren(phone);

  const [{ overall }] = (await owner.get(`/children/${child.id}/progress`)).body.goals;
  expect(getCachedResponse(phone, child.id, "getHome").trends).toMatchObject([{ overall }]);
  expect(getCachedResponse(phone, child.id, "getProgress", { window: "4w" }).goals).toMatchObject([
    { overall },
  ]);
});

test("a change leaves the progress window of an unchanged child", async () => {
  const { owner, child, phone } = await setUpCachedSiblings();
  const occurredAt = new Date(server.clock.now().getTime() - 26 * DAY_MS).toISOString();
  await createNote(owner, child.id, { kind: "change", occurredAt });
  await loadChildren(phone);
  await relaunchAfterDays(phone, 5);

  await loadChildren(phone);

  expect(getCachedResponse(phone, child.id, "getProgress", { window: "4w" })).toMatchObject({
    changes: [],
    goals: [{ changeMarks: [] }],
  });
});

describe.each([
  { name: "listNotes", query: {} },
  { name: "listPosts", query: {} },
  { name: "getProgress", query: { window: "all" } },
])("a stored response of $name", ({ name, query }) => {
  const WITHDRAWN_TEXT = "Started melatonin";

  async function setUpStoredResponse() {
    const { owner, child } = await createFamily(server);
    const note = await createNote(owner, child.id, { kind: "change", body: WITHDRAWN_TEXT });
    const post = await createPost(owner, child.id, WITHDRAWN_TEXT);
    const phone = await signInOnNewPhone(await addMember(server, owner, child.id));
    await loadChildren(phone);
    const { client, queryClient } = phone.getStore();
    const input = { params: { id: child.id }, query };
    if (name === "getProgress") await queryClient.query(buildEndpointQuery(client, child.id, name, input));
    else await queryClient.infiniteQuery(buildPagedQuery(client, child.id, name, input));
    await restartAfterCacheWrite(phone);
    return { owner, note, post, phone };
  }

  test("loses a withdrawn record without its screen being opened", async () => {
    const { owner, note, post, phone } = await setUpStoredResponse();
    const readCache = () =>
      JSON.stringify(phone.getStore().queryClient.getQueriesData({ queryKey: ["child"] }));
    await owner.patch(`/notes/${note.id}`, { audience: "parents" }).expect(200);
    await owner.delete(`/posts/${post.id}`).expect(204);

    await loadChildren(phone);

    expect(readCache()).toContain(name);
    expect(readCache()).not.toContain(WITHDRAWN_TEXT);
  });

  test("is not fetched while its child is unchanged", async () => {
    const { phone } = await setUpStoredResponse();
    phone.network.requests = [];

    await loadChildren(phone);

    expect(listFetchedChildIds(phone)).toEqual([]);
  });
});

test("a stored review loses its content once it is withdrawn, without its screen being opened", async () => {
  const { owner, child } = await createFamily(server);
  const { id } = await createReview(owner, child.id);
  await saveComment(owner, id, { body: "Mornings are calmer" });
  await issueReview(owner, id);
  const phone = await signInOnNewPhone(await addMember(server, owner, child.id));
  await loadChildren(phone);
  const query = buildEndpointQuery(phone.getStore().client, child.id, "getSavedReview", { params: { id } });
  await phone.getStore().queryClient.query(query);
  await restartAfterCacheWrite(phone);
  await owner.delete(`/reviews/${id}`).expect(204);

  await loadChildren(phone);

  expect(phone.getStore().queryClient.getQueryData(query.queryKey)).toMatchObject({
    review: { status: "withdrawn", comments: [] },
  });
});

test("a child opened offline is in the access history under that day, and prefetching is no visit", async () => {
  const { owner, child } = await createFamily(server);
  const member = await addMember(server, owner, child.id);
  const phone = await signInOnNewPhone(member);
  // Joining reads the child, so only the later days are compared.
  await relaunchAfterDays(phone, 1);
  const prefetchedAt = server.clock.now();
  await loadChildren(phone);
  await relaunchAfterDays(phone, 2);
  onlineManager.setOnline(false);
  await phone.getStore().recordOpening(child);
  const [{ revision }] = phone.getQueuedRecords();
  await relaunchAfterDays(phone, 2);

  await reconnectAndSync(phone);

  const { events } = (await owner.get(`/children/${child.id}/access-log`)).body;
  const visits = events.filter(
    ({ type, actorId, occurredAt }) =>
      type === "opened" && actorId === member.id && new Date(occurredAt) >= prefetchedAt,
  );
  expect(visits).toMatchObject([{ date: revision.date }]);
});
