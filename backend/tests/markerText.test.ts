import { DAY_MS, endpoints, HOUR_MS, type EndpointName } from "@inchstones/core";
import { memoize } from "es-toolkit";
import type { TestServer } from "../../test/memory/server";
import { buildEntry, buildSession, createGoal, syncSession } from "../../test/support/api";
import { createPost } from "../../test/support/posts";
import { callEndpoint, createAccessScenario, type EndpointCall } from "./support/accessScenario";
import { SIGNED_IN } from "./support/accessTable/accessCase";
import { addFeatureRecords } from "./support/features";
import { listGetCalls } from "./support/getCalls";
import { describeWithEachStore } from "./support/servers";
import { listEmptyTables } from "./support/tableChanges";

const MARKER_PATTERN = /marker:[\w.]+/g;

/** The text that a member who is scoped to communication may read. */
const SHARED_MARKERS = [
  "marker:child.notes",
  "marker:post",
  "marker:inScopeGoal.title",
  "marker:inScopeGoal.description",
  "marker:inScopeSession.whatHappened",
  "marker:inScopeSession.nextSteps",
  "marker:inScopeSession.addendum",
  "marker:inScopeSession.communicationNote",
  "marker:mixedSession.communicationNote",
  "marker:recentMixedSession.communicationNote",
  "marker:ownSession.whatHappened",
  "marker:ownSession.nextSteps",
  "marker:ownSession.communicationNote",
];

function formatPastInstant(ageMs: number) {
  return new Date(Date.now() - ageMs).toISOString();
}

/** An access scenario in which each free-text field holds a unique marker. */
async function createMarkedScenario(server: TestServer) {
  const scenario = await createAccessScenario(server);
  const { owner, contributor, scoped } = scenario.users;
  const childId = scenario.child.id;
  const markers: string[] = [];
  const revisions: ReturnType<typeof buildSession>[] = [];

  function createMarker(name: string) {
    markers.push(`marker:${name}`);
    return `marker:${name}`;
  }

  function createMarkedGoal(name: string, areaKey: string) {
    const text = { title: createMarker(`${name}.title`), description: createMarker(`${name}.description`) };
    return createGoal(owner, childId, { areaKey, ...text });
  }

  async function logMarkedSession(name: string, author, goals, { isLocked }) {
    const revision = buildSession(childId, {
      startedAt: formatPastInstant(isLocked ? 8 * DAY_MS : HOUR_MS),
      whatHappened: createMarker(`${name}.whatHappened`),
      nextSteps: createMarker(`${name}.nextSteps`),
      entries: goals.map((goal) =>
        buildEntry(goal.id, 50, { note: createMarker(`${name}.${goal.areaKey}Note`) }),
      ),
    });
    await syncSession(author, revision);
    revisions.push(revision);
    if (!isLocked) return;
    await author
      .post(`/sessions/${revision.id}/addenda`, { body: createMarker(`${name}.addendum`) })
      .expect(201);
  }

  await owner.patch(`/children/${childId}`, { notes: createMarker("child.notes") }).expect(200);
  await createPost(owner, childId, createMarker("post"));
  const inScopeGoal = await createMarkedGoal("inScopeGoal", "communication");
  const outOfScopeGoal = await createMarkedGoal("outOfScopeGoal", "behavioural");
  const goals = [inScopeGoal, outOfScopeGoal];
  await logMarkedSession("inScopeSession", contributor, [inScopeGoal], { isLocked: true });
  await logMarkedSession("outOfScopeSession", contributor, [outOfScopeGoal], { isLocked: true });
  await logMarkedSession("mixedSession", contributor, goals, { isLocked: true });
  await logMarkedSession("sessionWithoutEntries", contributor, [], { isLocked: true });
  await logMarkedSession("recentMixedSession", contributor, goals, { isLocked: false });

  // The scoped member wrote this session before their areas were narrowed.
  const scopedMemberPath = `/children/${childId}/members/${scoped.membershipId}`;
  await owner.patch(scopedMemberPath, { areaScope: [] }).expect(200);
  await logMarkedSession("ownSession", scoped, goals, { isLocked: false });
  await owner.patch(scopedMemberPath, { areaScope: ["communication"] }).expect(200);

  const { child, goal, org, otherOrg } = scenario;
  const readersByFeatureMarker: Record<string, string[]> = {};
  function markText(label: string, readers: string[]) {
    readersByFeatureMarker[`feature:${label}`] = readers;
    return `feature:${label}`;
  }
  const recordsByResource = await addFeatureRecords(
    { server, owner, therapist: contributor, admin: scenario.users.linkedAdmin, child, goal, org, markText },
    { children: [child], goals, sessions: revisions, orgs: [org, otherOrg] },
  );

  return {
    ...scenario,
    markers,
    readersByFeatureMarker,
    recordsByResource,
    revisions,
    goals,
    outOfScopeGoal,
  };
}

type MarkedScenario = Awaited<ReturnType<typeof createMarkedScenario>>;
type NamedCall = EndpointCall & { name: EndpointName };

function listScenarioGetCalls({ recordsByResource, goals, revisions, users }: MarkedScenario): NamedCall[] {
  const months = new Set(revisions.map(({ startedAt }) => startedAt.slice(0, 7)));
  const queries = [
    ...[...months].map((month) => ({ month })),
    ...goals.map((goal) => ({ goalId: goal.id })),
    { authorId: users.contributor.id, window: "all", status: "active" },
    { from: formatPastInstant(10 * DAY_MS).slice(0, 10), to: formatPastInstant(-10 * DAY_MS).slice(0, 10) },
  ];

  return listGetCalls(recordsByResource, queries);
}

/** The POST requests that return stored text: a review, and the replay and an outdated edit of each session. */
function listPostCalls({ child, revisions }: MarkedScenario): NamedCall[] {
  const period = { from: "2020-01-01", to: "2199-01-01" };
  const outdatedRevisions = revisions.map(({ id }) =>
    buildSession(child.id, { id, updatedAt: formatPastInstant(HOUR_MS) }),
  );
  return [
    { name: "getReview", params: { id: child.id }, body: period },
    { name: "getReview", params: { id: child.id }, body: { ...period, areaKeys: ["behavioural"] } },
    { name: "syncSessions", body: { sessions: revisions } },
    { name: "syncSessions", body: { sessions: outdatedRevisions } },
  ];
}

describeWithEachStore("marker text", (server) => {
  let scenario: MarkedScenario;

  beforeAll(async () => {
    scenario = await createMarkedScenario(server);
  });

  const readResponses = memoize(async (user) => {
    const responses: { endpoint: EndpointName; text: string }[] = [];
    for (const call of [...listScenarioGetCalls(scenario), ...listPostCalls(scenario)]) {
      const { status, text = "" } = await callEndpoint(user, call.name, call);
      expect(status).toBeLessThan(500);
      responses.push({ endpoint: call.name, text });
    }
    return responses;
  });

  /** Maps each match of `pattern` in any response to `user` to an endpoint that returned it. */
  async function searchResponses(user, pattern: RegExp) {
    const endpointsByMatch = {};
    for (const { endpoint, text } of await readResponses(user))
      for (const match of text.match(pattern) ?? []) endpointsByMatch[match] = endpoint;
    return endpointsByMatch;
  }

  async function expectReceivedMarkers(user, markers: string[]) {
    const expected = Object.fromEntries(markers.map((marker) => [marker, expect.any(String)]));
    expect(await searchResponses(user, MARKER_PATTERN)).toEqual(expected);
  }

  test("the fixture fills every table", async () => {
    expect(await listEmptyTables(server)).toEqual([]);
  });

  test("the fixture has a record for every GET", () => {
    const calledNames: string[] = listScenarioGetCalls(scenario).map(({ name }) => name);
    const getNames = Object.keys(endpoints).filter((name) => endpoints[name].method === "GET");

    expect(getNames.filter((name) => !calledNames.includes(name))).toEqual([]);
  });

  test.each(SIGNED_IN)(
    "%s receives exactly the features' text that names them as a reader",
    async (actor) => {
      const { users, readersByFeatureMarker } = scenario;
      const expected = Object.keys(readersByFeatureMarker).filter((marker) =>
        readersByFeatureMarker[marker].includes(actor),
      );

      const received = Object.keys(await searchResponses(users[actor], /feature:[\w.]+/g));

      expect(received.sort()).toEqual(expected.sort());
    },
  );

  test("an unscoped viewer receives every marker", async () => {
    await expectReceivedMarkers(scenario.users.viewer, scenario.markers);
  });

  test("a scoped member receives only the shared markers", async () => {
    await expectReceivedMarkers(scenario.users.scoped, SHARED_MARKERS);
  });

  test("a scoped member never receives the id of an out-of-scope goal", async () => {
    expect(await searchResponses(scenario.users.scoped, new RegExp(scenario.outOfScopeGoal.id))).toEqual({});
  });

  test.each(["linkedAdmin", "otherAdmin", "removed", "nonMember"])("%s receives no marker", async (actor) => {
    await expectReceivedMarkers(scenario.users[actor], []);
  });

  test.each(["otherAdmin", "removed", "nonMember"])("%s never receives the child's id", async (actor) => {
    expect(await searchResponses(scenario.users[actor], new RegExp(scenario.child.id))).toEqual({});
  });
});
