import { setImmediate } from "node:timers/promises";
import { LIMITS } from "@inchstones/core";
import fc from "fast-check";
import {
  addMember,
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  createGoal,
  logSession,
} from "../../test/support/api";
import { batchConcurrentCalls } from "../src/models/batching";
import { authenticateToken } from "../src/services/accounts/tokenService";
import { syncSessions } from "../src/services/sessions/sessionSyncService";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";
import { buildDeletion, buildEdit, listSessionIds, readSession, syncBatch } from "./support/sessions";

describe("batchConcurrentCalls", () => {
  test("calls in one turn of the event loop share a batch", async () => {
    const runBatch = jest.fn(async (inputs) => inputs.map((input) => input * 2));

    const results = await Promise.all([1, 2, 1].map(batchConcurrentCalls(runBatch)));

    expect(results).toEqual([2, 4, 2]);
    expect(runBatch).toHaveBeenCalledTimes(1);
  });

  test("a call neither joins nor waits for a batch that has started", async () => {
    const runBatch = jest
      .fn()
      .mockReturnValueOnce(new Promise(() => {}))
      .mockResolvedValueOnce(["current"]);
    const loadValue = batchConcurrentCalls(runBatch);
    loadValue("key");
    await setImmediate();

    expect(await loadValue("key")).toBe("current");
  });
});

describeWithEachStore("concurrent lookups of goal areas", (server) => {
  test("each child gets its own goals", async () => {
    const families = [await createFamily(server), await createFamily(server)];

    const goalLists = await Promise.all(
      families.map(({ child }) => server.context.store.goals.listGoalAreas(child.id)),
    );

    expect(goalLists).toMatchObject(families.map(({ goal }) => [{ id: goal.id, areaKey: "motor" }]));
  });
});

describeWithEachStore("concurrent token lookups", (server) => {
  test("each token gets its own caller", async () => {
    const [first, second] = [await createFamily(server), await createFamily(server)];
    const tokens = [first.owner.token, "unknown", second.owner.token, first.owner.token];

    const results = await Promise.allSettled(tokens.map((token) => authenticateToken(server.context, token)));

    expect(results).toMatchObject([
      { value: { userId: first.owner.id, memberships: [{ childId: first.child.id }] } },
      { reason: { code: "unauthenticated" } },
      { value: { userId: second.owner.id, memberships: [{ childId: second.child.id }] } },
      { value: { userId: first.owner.id, memberships: [{ childId: first.child.id }] } },
    ]);
  });

  test("each lookup of one token gets the memberships of the children that it names", async () => {
    const { owner, child } = await createFamily(server);
    const sibling = await createChild(owner);
    const otherFamily = await createFamily(server);

    const callers = await Promise.all(
      [child, sibling, otherFamily.child].map(({ id }) =>
        authenticateToken(server.context, owner.token, [id]),
      ),
    );

    expect(callers).toMatchObject([
      { memberships: [{ childId: child.id }] },
      { memberships: [{ childId: sibling.id }] },
      { memberships: [] },
    ]);
  });
});

describeWithEachStore("a sync batch", (server) => {
  test("keeps the text of each session, whatever the lengths of the others", async () => {
    const { owner, child } = await createFamily(server);
    const texts = fc.sample(fc.string({ unit: "grapheme", size: "large" }), { seed: 1, numRuns: 20 });
    const revisions = texts.map((text) => buildSession(child.id, { whatHappened: text.trim() }));

    await syncBatch(owner, revisions);

    expect(await Promise.all(revisions.map(({ id }) => readSession(owner, id)))).toMatchObject(revisions);
  });

  test("names its author as they are after a change of name", async () => {
    const { owner, child } = await createFamily(server);
    await owner.patch("/account", { displayName: "Renamed Parent" }).expect(200);

    expect(await logSession(owner, child.id)).toMatchObject({ authorName: "Renamed Parent" });
  });

  test("stores sessions of several children", async () => {
    const { owner, child } = await createFamily(server);
    const sibling = await createChild(owner);

    const results = await syncBatch(owner, [buildSession(child.id), buildSession(sibling.id.toUpperCase())]);

    expect(results).toMatchObject([{ status: "synced" }, { status: "synced" }]);
  });

  test("does not insert a session ahead of an earlier deletion of it", async () => {
    const { owner, child } = await createFamily(server);
    const revision = buildSession(child.id);

    const results = await syncBatch(owner, [buildDeletion(revision), revision]);

    expect(results).toMatchObject([{ status: "synced" }, { error: { code: "session-deleted" } }]);
  });
});

describe("new sessions that share a statement", () => {
  const server = setUpPostgresServer();
  let first, second;

  /** The first session puts the child's goals in the cache, so later ones are written without a read. */
  async function createActiveFamily() {
    const family = await createFamily(server);
    const otherGoal = await createGoal(family.owner, family.child.id);
    await logSession(family.owner, family.child.id);
    return { ...family, otherGoal, caller: await authenticateToken(server.context, family.owner.token) };
  }

  beforeEach(async () => {
    first = await createActiveFamily();
    const member = await addMember(server, first.owner, first.child.id);
    second = { ...first, caller: await authenticateToken(server.context, member.token) };
  });

  function buildFamilySession({ child, goal }, overrides = {}) {
    return buildSession(child.id, { entries: [buildEntry(goal.id, 50)], ...overrides });
  }

  /** Calls the service, because HTTP requests need not arrive in one turn of the event loop. */
  async function syncConcurrently(requests) {
    const results = requests.map(([{ caller }, revision]) =>
      syncSessions(server.context, caller, [revision]),
    );
    return (await Promise.all(results)).flat();
  }

  async function countTransactions(revisions) {
    const { rowCount } = await server.pool.query(
      "select distinct xmin::text from sessions where id = any($1)",
      [revisions.map((revision) => revision.id)],
    );
    return rowCount;
  }

  test("a full batch is one transaction", async () => {
    const family = await createFamily(server);
    const revisions = Array.from({ length: LIMITS.sessionsPerBatch }, () => buildFamilySession(family));

    const results = await syncBatch(family.owner, revisions);

    expect(results).toMatchObject(revisions.map(({ id }) => ({ id, status: "synced" })));
    expect(await countTransactions(revisions)).toBe(1);
  });

  test("two families' sessions are one transaction", async () => {
    const otherFamily = await createActiveFamily();
    const revisions = [buildFamilySession(first), buildFamilySession(otherFamily)];

    await syncConcurrently([
      [first, revisions[0]],
      [otherFamily, revisions[1]],
    ]);

    expect(await countTransactions(revisions)).toBe(1);
  });

  test("each member's session keeps its own author, text and entries", async () => {
    const firstRevision = buildFamilySession(first, { whatHappened: "First" });
    const secondRevision = buildFamilySession(second, { whatHappened: "Second" });

    await syncConcurrently([
      [first, firstRevision],
      [second, secondRevision],
    ]);

    expect(await countTransactions([firstRevision, secondRevision])).toBe(1);
    expect(await readSession(first.owner, firstRevision.id)).toMatchObject({
      ...firstRevision,
      authorId: first.owner.id,
    });
    expect(await readSession(second.owner, secondRevision.id)).toMatchObject({
      ...secondRevision,
      authorId: second.caller.userId,
    });
  });

  test("a session whose id is taken is not reported as stored", async () => {
    const deleted = buildFamilySession(first);
    await syncBatch(first.owner, [buildDeletion(deleted)]);

    const results = await syncConcurrently([
      [first, deleted],
      [second, buildFamilySession(second)],
    ]);

    expect(results).toMatchObject([{ status: "superseded" }, { status: "synced" }]);
  });

  test("a changed measure type refuses only the session that it concerns", async () => {
    await first.owner.patch(`/goals/${first.goal.id}`, { measureType: "count" }).expect(200);
    const staleRevision = buildFamilySession(first, {
      entries: [buildEntry(first.goal.id, 50, { measureType: "percent" })],
    });
    const validRevision = buildFamilySession(second, { entries: [buildEntry(second.otherGoal.id, 50)] });

    const results = await syncConcurrently([
      [first, staleRevision],
      [second, validRevision],
    ]);

    expect(results).toMatchObject([{ error: { code: "measure-type-changed" } }, { status: "synced" }]);
    expect(await listSessionIds(second.owner, second.child.id)).toContain(validRevision.id);
  });

  test("an unexpected database error fails only the session that caused it", async () => {
    const rejected = buildFamilySession(first);
    await server.pool.query(`alter table sessions add check (id <> '${rejected.id}')`);

    const results = await syncConcurrently([
      [first, rejected],
      [second, buildFamilySession(second)],
    ]);

    expect(results).toMatchObject([{ error: { code: "internal" } }, { status: "synced" }]);
  });

  test("two revisions of one new session leave the later one whole", async () => {
    const earlier = buildFamilySession(first, { updatedAt: "2020-01-01T00:00:00.000Z" });
    const later = buildEdit(earlier, { entries: [buildEntry(first.otherGoal.id, 70)] });

    await syncConcurrently([
      [first, earlier],
      [first, later],
    ]);

    expect(await readSession(first.owner, earlier.id)).toMatchObject(later);
  });

  test("only one of two families that send the same id gets it", async () => {
    const otherFamily = await createActiveFamily();
    const revision = buildFamilySession(first);

    const results = await syncConcurrently([
      [first, revision],
      [otherFamily, buildFamilySession(otherFamily, { id: revision.id })],
    ]);

    expect(results.map((result) => result.status).sort()).toEqual(["refused", "synced"]);
  });
});
