import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { Pool } from "pg";
import { systemClock } from "../../../backend/src/ports/clock";
import { createTemporaryDatabase } from "../../../dev/postgres";
import { startSmtpInbox } from "../../support/smtpInbox";
import { waitUntil } from "../../support/wait";
import { buildServer, lowerBcryptCost, spawnScript } from "./builtServer";

export function generateKey() {
  return randomBytes(32).toString("base64");
}

/** A production build, an empty database and an SMTP inbox, on which a test starts server processes. */
async function createDeployment(hasRealBcryptCost: boolean) {
  const build = buildServer();
  if (!hasRealBcryptCost) lowerBcryptCost(build.directory);
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const pool = new Pool({ connectionString: database.url });
  const processes: ReturnType<typeof spawnScript>[] = [];
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: "hello@inchstones.example",
    PUBLIC_URL: "https://inchstones.example",
    HOST: "127.0.0.1",
    PORT: "0",
    DATA_KEYS: `first:${generateKey()}`,
    INDEX_KEY: generateKey(),
  };

  function spawnEntry(fileName: string, args: string[], overrides: object) {
    const child = spawnScript(join(build.directory, fileName), args, { ...settings, ...overrides });
    processes.push(child);
    return child;
  }

  async function countRows(query: string, values: unknown[] = []) {
    return (await pool.query(query, values)).rowCount;
  }

  async function readMail(to: string) {
    await waitUntil(async () => (await countRows("select from outgoing_mail")) === 0);
    return inbox.messages.filter((message) => message.to === to);
  }

  async function startServer(overrides = {}) {
    const child = spawnEntry("index.js", [], overrides);
    const port = Number((await child.waitForOutput(/"port":(\d+),"msg":"listening"/))[1]);
    return { ...child, port, url: `http://127.0.0.1:${port}`, readMail, clock: systemClock };
  }

  async function killProcesses() {
    await Promise.all(processes.splice(0).map((child) => child.kill("SIGKILL")));
  }

  return {
    settings,
    pool,
    inbox,
    buildDirectory: build.directory,
    spawnEntry,
    countRows,
    startServer,
    killProcesses,
    runAdmin: (args: string[], overrides = {}) => spawnEntry("admin.js", args, overrides).waitForExit(),

    /** Queues a scheduled job now, as cron would at its next time. */
    triggerJob: (name: string) => pool.query("select graphile_worker.add_job($1)", [name]),

    /** Runs `statement` in an open transaction, whose locks stop other processes at a known point. */
    async holdLocks(statement: string, values: unknown[] = []) {
      const client = await pool.connect();
      await client.query("begin");
      await client.query(statement, values);
      const { pid } = (await client.query("select pg_backend_pid() as pid")).rows[0];
      return {
        waitUntilBlocking: () =>
          waitUntil(() =>
            countRows("select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))", [pid]),
          ),
        async commit() {
          await client.query("commit");
          client.release();
        },
      };
    },

    async stop() {
      await killProcesses();
      await Promise.all([pool.end(), inbox.stop()]);
      await database.drop();
      build.remove();
    },
  };
}

/** Registers hooks that keep one deployment for the enclosing suite. The result is filled in by `beforeAll`. */
export function setUpDeployment({ hasRealBcryptCost = false } = {}) {
  const deployment = {} as Awaited<ReturnType<typeof createDeployment>>;
  beforeAll(async () => {
    Object.assign(deployment, await createDeployment(hasRealBcryptCost));
  });
  afterAll(() => deployment.stop());
  return deployment;
}
