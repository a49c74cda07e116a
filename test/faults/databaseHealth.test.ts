import { buildSession, createClient, createFamily } from "../support/api";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";
import { startDatabaseProxy } from "./support/tcpProxy";

const deployment = setUpDeployment();
let proxy;
let server;
let family;

beforeAll(async () => {
  proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
  server = await deployment.startServer({ DATABASE_URL: proxy.url });
  family = await createFamily(server);
});
afterAll(() => proxy.stop());

/** The statuses of the health check, a single statement and a transaction. */
async function readStatuses() {
  const responses = await Promise.all([
    createClient(server).get("/health"),
    family.owner.post("/sessions/sync", { sessions: [buildSession(family.child.id)] }),
    family.owner.patch("/account", { displayName: "Sam" }),
  ]);
  return responses.map(({ status }) => status);
}

async function waitForRecovery() {
  await waitUntil(async () => (await readStatuses()).every((status) => status === 200));
}

/** Applies to the connections that are opened afterwards. */
async function setReadOnly(isReadOnly: boolean) {
  const { name } = (await deployment.pool.query("select current_database() as name")).rows[0];
  await deployment.pool.query(
    `begin read write; alter database "${name}" set default_transaction_read_only = ${isReadOnly}; commit`,
  );
}

test("a read-only database gives 503 to writes and the health check until it is writable", async () => {
  await setReadOnly(true);
  await proxy.stop();
  await proxy.restart();
  await waitUntil(async () => (await family.owner.get("/children")).ok);

  const statuses = await readStatuses();
  await setReadOnly(false);

  expect(statuses).toEqual([503, 503, 503]);
  await waitForRecovery();
});

test("a stalled database gives 503 until it answers again", async () => {
  const resume = proxy.stall();

  const statuses = await readStatuses();
  resume();

  expect(statuses).toEqual([503, 503, 503]);
  await waitForRecovery();
});
