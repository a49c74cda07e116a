import { randomUUID } from "node:crypto";
import { addMember, buildEntry, buildSession, createClient, createFamily, logSession } from "../support/api";
import { buildPdf, sendFile } from "../support/files";
import { buildImport } from "../support/imports";
import { createOrg } from "../support/orgs";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";

/** More than a server has database connections. */
const WAITER_COUNT = 30;

const deployment = setUpDeployment();
let server;
let family;
let otherFamily;
let org;

beforeAll(async () => {
  server = await deployment.startServer({ RATE_LIMIT_SCALE: "100" });
  family = await createFamily(server);
  otherFamily = await createFamily(server);
  org = await createOrg(family.owner);
});

function sendPost(client, childId: string) {
  return client.post(`/children/${childId}/posts`, { id: randomUUID(), body: "Hello" });
}

function sendSession({ owner, child, goal }) {
  const session = buildSession(child.id, { entries: [buildEntry(goal.id, 50)] });
  return owner.post("/sessions/sync", { sessions: [session] });
}

/** Resolves to whether each request succeeded. */
function startRequests(sendRequest, count = WAITER_COUNT): Promise<boolean[]> {
  return Promise.all(Array.from({ length: count }, async () => (await sendRequest()).ok));
}

async function expectOthersServed() {
  for (let round = 0; round < 5; round++) {
    await createClient(server).get("/health").expect(200);
    await sendPost(otherFamily.owner, otherFamily.child.id).expect(201);
  }
}

test.each([
  ["children", () => family.child.id, () => sendPost(family.owner, family.child.id)],
  ["orgs", () => org.id, () => family.owner.patch(`/orgs/${org.id}`, { name: "Renamed" })],
  ["users", () => family.owner.id, () => family.owner.patch("/account", { displayName: "Sam" })],
  ["goals", () => family.goal.id, () => sendSession(family)],
])("requests that wait for one row of %s stop nobody else", async (table, getRowId, sendRequest) => {
  const lock = await deployment.holdLocks(`select from ${table} where id = $1 for update`, [getRowId()]);
  const outcomes = startRequests(sendRequest);
  await lock.waitUntilBlocking();

  await expectOthersServed().finally(lock.commit);

  expect(await outcomes).not.toContain(false);
});

describe("uploads that wait for one circle", () => {
  let members;

  beforeAll(async () => {
    members = await Promise.all(
      Array.from({ length: 4 }, () => addMember(server, family.owner, family.child.id)),
    );
  });

  test.each([
    ["file", (user, { child }) => sendFile(user, child.id, buildPdf())],
    ["import", (user, { child, goal }) => user.post(`/children/${child.id}/imports`, buildImport(goal.id))],
  ])("stop no other family's %s", async (_kind, sendUpload) => {
    const lock = await deployment.holdLocks("select from children where id = $1 for update", [
      family.child.id,
    ]);
    const outcomes = Promise.all(members.map(async (member) => (await sendUpload(member, family)).ok));
    await lock.waitUntilBlocking();

    await expectOthersServed()
      .then(() => sendUpload(otherFamily.owner, otherFamily).expect(201))
      .finally(lock.commit);

    expect(await outcomes).not.toContain(false);
  });
});

test("a session is saved although it shares its insert with one that waits for a lock", async () => {
  for (const { owner, child } of [family, otherFamily]) await logSession(owner, child.id);
  const lock = await deployment.holdLocks("select from goals where id = $1 for update", [family.goal.id]);

  const pairs = Array.from({ length: WAITER_COUNT }, () =>
    [family, otherFamily].map(async (sender) => (await sendSession(sender)).body.results?.[0].status),
  );
  const otherStatuses = await Promise.all(pairs.map(([, status]) => status)).finally(lock.commit);

  expect(new Set([...otherStatuses, ...(await Promise.all(pairs.flat()))])).toEqual(new Set(["synced"]));
});

test("a server paused in the middle of a post delays only that board, and loses its lock", async () => {
  const pausedServer = await deployment.startServer();
  // The trigger keeps the post's transaction open until the server has been paused.
  await deployment.pool.query(`
    create table test_delay as select;
    create function wait_for_test() returns trigger language plpgsql as $$
      begin while exists(select from test_delay) loop perform pg_sleep(0.02); end loop; return new; end $$;
    create trigger wait_for_test before insert on posts for each row execute function wait_for_test()`);
  const pausedPost = sendPost(createClient(pausedServer, family.owner.token), family.child.id).then(
    ({ status }) => status,
  );
  await waitUntil(() =>
    deployment.countRows(
      "select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'",
    ),
  );
  pausedServer.sendSignal("SIGSTOP");
  await deployment.pool.query("delete from test_delay");

  const outcomes = startRequests(() => sendPost(family.owner, family.child.id));
  await expectOthersServed();

  expect(await outcomes).not.toContain(false);
  pausedServer.sendSignal("SIGCONT");
  expect(await pausedPost).toBe(503);
  await createClient(pausedServer).get("/health").expect(200);
});

test("a request whose lock is never released gets a 503", async () => {
  const lock = await deployment.holdLocks("select from children where id = $1 for update", [family.child.id]);

  const { status } = await sendPost(family.owner, family.child.id);
  await lock.commit();

  expect(status).toBe(503);
});
