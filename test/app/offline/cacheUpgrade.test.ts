import { DAY_MS, HOUR_MS } from "@inchstones/core";
import { CACHE_VERSION, upgradeCacheRow } from "../../../mobile/src/offline/cache/cacheUpgrade";
import releasedResponses from "../../upgrade/fixtures/format1/responses.json";

function findReleasedResponse(userName: string, pathEnding: string) {
  return releasedResponses.find(({ user, path }) => user === userName && path.endsWith(pathEnding))!.body;
}

/** Returns the state of the query after the upgrade, or undefined if it was dropped. */
function upgradeQuery(name: string, data: object, { offsetMs = 0, dataUpdatedAt = Date.now() } = {}) {
  const queries = [{ queryKey: ["account", name], state: { data, dataUpdatedAt } }];
  const clock = { getTime: () => new Date(Date.now() + offsetMs) };
  const row = upgradeCacheRow({ buster: "1", clientState: { queries } }, clock);
  expect(row.buster).toBe(CACHE_VERSION);
  return row.clientState.queries[0]?.state;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an assigned therapist's organisation is still offered", () => {
  const stored = findReleasedResponse("therapist", "/children");
  const [{ id, name }] = stored.children[0].assignedOrgs;

  const { children } = upgradeQuery("listChildren", stored).data;

  expect(children[0].assignmentPeriods).toMatchObject([{ orgId: id, orgName: name, to: null }]);
});

test("a paged list gains its defaults", () => {
  const page = findReleasedResponse("owner", "/posts");

  const { pages } = upgradeQuery("listPosts", { pages: [page], pageParams: [null] }).data;

  expect(pages[0].posts[0]).toEqual({ ...page.posts[0], editedAt: null, deletedAt: null });
});

test("a response that is still valid is kept, and marked for a refetch", () => {
  const data = findReleasedResponse("owner", "/session-details");

  expect(upgradeQuery("recentSessions", data)).toMatchObject({ data, isInvalidated: true });
});

test("a response that lacks a field without a default is dropped", () => {
  expect(upgradeQuery("listInvites", findReleasedResponse("owner", "/invites"))).toBeUndefined();
});

test("a fetch time on a slow device's clock is corrected, so that the data does not expire", () => {
  const offsetMs = 365 * DAY_MS;

  expect(upgradeQuery("listGoals", { goals: [] }, { offsetMs }).dataUpdatedAt).toBe(Date.now() + offsetMs);
});

test("a fetch time in the future cannot outrank later responses", () => {
  const dataUpdatedAt = Date.now() + 6 * HOUR_MS;

  expect(upgradeQuery("listGoals", { goals: [] }, { dataUpdatedAt }).dataUpdatedAt).toBe(Date.now());
});
