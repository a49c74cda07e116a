import { randomUUID } from "node:crypto";
import { postEmailLink } from "../../backend/tests/support/accounts";
import { openBoard } from "../../backend/tests/support/boardClient";
import { buildSession, createClient, createFamily, generateEmail } from "../support/api";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";
import { startDatabaseProxy, startTcpProxy } from "./support/tcpProxy";

const deployment = setUpDeployment();
let databaseProxy;
let smtpProxy;
let servers;
let family;

function startProxiedServer() {
  return deployment.startServer({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}`,
  });
}

beforeAll(async () => {
  databaseProxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
  smtpProxy = await startTcpProxy({ host: "127.0.0.1", port: deployment.inbox.port });
  servers = await Promise.all([startProxiedServer(), startProxiedServer()]);
  family = await createFamily(servers[0]);
});
beforeEach(async () => {
  servers = await Promise.all(servers.map((server) => (server.isRunning() ? server : startProxiedServer())));
  Object.assign(family.owner, createClient(servers[0], family.owner.token));
});
afterAll(() => Promise.all([databaseProxy.stop(), smtpProxy.stop()]));

async function restartDatabase() {
  await databaseProxy.stop();
  for (const server of servers) await createClient(server).get("/health").expect(503);
  await databaseProxy.restart();
}

/** Queues a mail to a new address while SMTP is down, and returns once its first attempt has failed. */
async function queueMailDuringSmtpOutage() {
  const email = generateEmail();
  await smtpProxy.stop();
  await postEmailLink(servers[0], { email }).expect(202);
  await waitUntil(() =>
    deployment.countRows(
      "select from graphile_worker.jobs where task_identifier = 'sendMail' and last_error is not null",
    ),
  );
  return email;
}

/** Runs `causeFault` while a server is in the middle of a mail job, and returns the mail's recipient. */
async function interruptMailJob(causeFault: () => Promise<unknown>) {
  const email = await queueMailDuringSmtpOutage();
  const lock = await deployment.holdLocks("lock table outgoing_mail");
  await smtpProxy.restart();
  await lock.waitUntilBlocking();
  await causeFault();
  await lock.commit();
  return email;
}

async function expireJobLocks() {
  await deployment.pool.query(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '3 minutes'",
  );
  await deployment.triggerJob("maintainJobQueue");
}

describe("a database restart", () => {
  test("gives 503s while it lasts", async () => {
    const { owner, child } = family;
    await databaseProxy.stop();

    const responses = await Promise.all([
      owner.get("/children"),
      owner.post("/sessions/sync", { sessions: [buildSession(child.id)] }),
      createClient(servers[1]).post("/auth/signin", { email: owner.email, password: owner.password }),
    ]);
    await databaseProxy.restart();

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
  });

  test("gives a 503 to a transaction that it interrupts", async () => {
    const lock = await deployment.holdLocks("select from users for update");
    const status = family.owner.patch("/account", { displayName: "Sam" }).then((response) => response.status);
    await lock.waitUntilBlocking();

    await restartDatabase();
    await lock.commit();

    expect(await status).toBe(503);
  });

  test("signs nobody out, and the first request afterwards succeeds", async () => {
    await restartDatabase();

    for (const server of servers) await createClient(server, family.owner.token).get("/account").expect(200);
  });

  test("does not stop live posts between servers", async () => {
    const { owner, child } = family;
    await restartDatabase();
    const board = await waitUntil(() => openBoard(servers[1], owner, child.id).catch(() => null));

    await owner.post(`/children/${child.id}/posts`, { id: randomUUID(), body: "Back again" });

    expect(await board.waitForEvents(1)).toMatchObject([
      { type: "post.created", post: { body: "Back again" } },
    ]);
  });

  test("in the middle of a job ends neither the server nor its job runner", async () => {
    const email = await interruptMailJob(async () => {
      await databaseProxy.stop();
      await waitUntil(() => servers.some((server) => server.readOutput().includes("job runner failed")));
      await databaseProxy.restart();
    });
    const affected = servers.find((server) => server.readOutput().includes("job runner failed"));
    await servers.find((server) => server !== affected).kill("SIGKILL");

    await expireJobLocks();

    expect(await affected.readMail(email)).toHaveLength(1);
  });
});

test("mail queued while SMTP is down arrives later, once", async () => {
  const email = await queueMailDuringSmtpOutage();

  await smtpProxy.restart();

  expect(await servers[0].readMail(email)).toHaveLength(1);
});

test("a job locked by a killed server is retried after three minutes", async () => {
  const email = await interruptMailJob(deployment.killProcesses);
  const replacement = await deployment.startServer();

  await expireJobLocks();

  expect(await replacement.readMail(email)).toHaveLength(1);
});
