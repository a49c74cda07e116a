import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { buildScopeKey } from "../src/api/queries";
import { useUnsentSessions } from "../src/hooks/useSessionQueue";
import { useSessionRows } from "../src/hooks/useSessions";
import { RECENT_SESSIONS_QUERY_NAME } from "../src/offline/cache/cachedQueries";
import { createQueryClient } from "../src/offline/cache/queryClient";
import { createObservable } from "../src/utils/observable";

const CHILD_ID = "child";
const CACHED_SESSION = { id: "cached", entries: [{ goalId: "goal" }] };

const records = createObservable([]);
const clock = { getTime: () => new Date() };
const queryClient = createQueryClient(clock);
const mockAccount = { offlineStore: { outbox: { records }, queryClient, clock }, user: { id: "user" } };
jest.mock("../src/auth/AccountProvider", () => ({
  useAccount: () => mockAccount,
  useCredentials: () => mockAccount,
}));

function readHook(useHook) {
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  return renderHook(useHook, { wrapper }).result.current;
}

function cacheRecentSessions(nextCursor: string | null) {
  const queryKey = [...buildScopeKey(CHILD_ID), RECENT_SESSIONS_QUERY_NAME];
  queryClient.setQueryData(queryKey, { sessions: [CACHED_SESSION], nextCursor });
}

function buildRecord(id: string, { isNew = true, failure = null, ...revision } = {}) {
  return { kind: "session", revision: { id, childId: CHILD_ID, ...revision }, isNew, failure };
}

beforeEach(() => {
  onlineManager.setOnline(false);
  records.setValue([]);
  queryClient.clear();
});

test.each([
  { cachedPart: "only the recent sessions", nextCursor: "cursor", expected: true },
  { cachedPart: "every session", nextCursor: null, expected: false },
])("offline with $cachedPart cached, needsConnectionForOlder is $expected", ({ nextCursor, expected }) => {
  cacheRecentSessions(nextCursor);

  const list = readHook(() => useSessionRows(CHILD_ID, { goalId: "goal" }));

  expect(list).toMatchObject({ data: [CACHED_SESSION], needsConnectionForOlder: expected });
});

test("the unsent sessions are the new ones on their way that the cache lacks", () => {
  cacheRecentSessions(null);
  records.setValue([
    buildRecord("waiting"),
    buildRecord("retrying", { failure: { kind: "transient" } }),
    buildRecord("refused", { failure: { kind: "refused" } }),
    buildRecord("edit", { isNew: false }),
    buildRecord("deletion", { deleted: true }),
    buildRecord("of a sibling", { childId: "sibling" }),
    buildRecord(CACHED_SESSION.id),
  ]);

  expect(readHook(() => useUnsentSessions(CHILD_ID))).toMatchObject([{ id: "waiting" }, { id: "retrying" }]);
});
