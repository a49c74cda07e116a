import { HOUR_MS } from "@inchstones/core";
import { buildEntry, buildSession, createFamily, createGoal, syncSession } from "../../test/support/api";
import { waitUntil } from "../../test/support/wait";
import { setUpPostgresServer } from "./support/servers";
import { buildDeletion, buildEdit, buildInstant, listSessionIds, readSession } from "./support/sessions";

const server = setUpPostgresServer();
let owner, child, goal;
beforeEach(async () => {
  ({ owner, child, goal } = await createFamily(server));
});

async function listBlockedPids() {
  const { rows } = await server.pool.query(
    "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.map((row) => row.pid);
}

/**
 * Starts each of `requests` while a transaction holds the goal's row lock, which blocks a write in its foreign
 * key check, after its rows are written. Runs `beforeCommit` once all are blocked, and returns their results.
 */
async function runWhileGoalIsLocked(requests, beforeCommit = async (_client) => {}) {
  const client = await server.pool.connect();
  const results = [];
  try {
    await client.query("begin");
    await client.query("select from goals where id = $1 for update", [goal.id]);
    for (const sendRequest of requests) {
      results.push(sendRequest());
      await waitUntil(async () => (await listBlockedPids()).length === results.length);
    }
    await beforeCommit(client);
  } finally {
    await client.query("commit");
    client.release();
  }
  return Promise.all(results);
}

const syncConcurrently = (revisions) =>
  runWhileGoalIsLocked(revisions.map((revision) => () => syncSession(owner, revision)));

test("concurrent syncs of one new session store it once", async () => {
  const revision = buildSession(child.id, { entries: [buildEntry(goal.id, 50)] });

  const results = await syncConcurrently([revision, revision, revision]);

  expect(results.map((result) => result.status)).toEqual(["synced", "synced", "synced"]);
  expect(await readSession(owner, revision.id)).toMatchObject(revision);
});

test("concurrent edits leave the latest revision whole", async () => {
  const otherGoal = await createGoal(owner, child.id);
  const original = buildSession(child.id, { updatedAt: buildInstant(-HOUR_MS) });
  await syncSession(owner, original);
  const first = buildEdit(original, { whatHappened: "First", entries: [buildEntry(goal.id, 1)] });
  const second = buildEdit(first, { whatHappened: "Second", entries: [buildEntry(goal.id, 2)] });
  const latest = buildEdit(second, { whatHappened: "Latest", entries: [buildEntry(otherGoal.id, 3)] });

  await syncConcurrently([first, latest, second]);

  expect(await readSession(owner, original.id)).toMatchObject(latest);
});

test("a deletion during the first write of its session deletes it", async () => {
  const revision = buildSession(child.id, { entries: [buildEntry(goal.id, 50)] });

  const results = await syncConcurrently([revision, buildDeletion(revision), revision]);

  expect(results[1].status).toBe("synced");
  expect(await listSessionIds(owner, child.id)).toEqual([]);
});

test("a deletion during a later edit is superseded", async () => {
  const original = buildSession(child.id, { updatedAt: buildInstant(-HOUR_MS) });
  await syncSession(owner, original);
  const edit = { ...original, updatedAt: buildInstant(0), entries: [buildEntry(goal.id, 50)] };

  const results = await syncConcurrently([edit, buildDeletion(original)]);

  expect(results.map((result) => result.status)).toEqual(["synced", "superseded"]);
});

test("a change of measure type during the first entry's write refuses the entry", async () => {
  const revision = buildSession(child.id, { entries: [buildEntry(goal.id, 50, { measureType: "percent" })] });

  const [result] = await runWhileGoalIsLocked([() => syncSession(owner, revision)], (client) =>
    client.query("update goals set measure_type = 'count' where id = $1", [goal.id]),
  );

  expect(result.error.code).toBe("measure-type-changed");
  expect(await listSessionIds(owner, child.id)).toEqual([]);
});

test("a connection lost during the write gives a 503 and leaves no part of the session", async () => {
  const sessions = [buildSession(child.id, { entries: [buildEntry(goal.id, 50)] })];

  const [response] = await runWhileGoalIsLocked(
    [async () => owner.post("/sessions/sync", { sessions })],
    async (client) => {
      await client.query("select pg_terminate_backend($1)", await listBlockedPids());
      await waitUntil(async () => (await listBlockedPids()).length === 0);
    },
  );

  expect(response.status).toBe(503);
  expect(JSON.stringify(await server.readTables())).not.toContain(sessions[0].id);
});
