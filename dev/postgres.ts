import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

const DEV_DATABASE_NAME = "inchstones_dev";
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";

/** `DATABASE_URL`, or the local server with the role that `psql` would use. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/${DEV_DATABASE_NAME}`;
  // Linux packages accept a local role without a password only on the Unix socket.
  return existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `${url}?host=${LINUX_SOCKET_DIRECTORY}`
    : url;
}

/** The address of the database `name` on the development server. */
function buildDatabaseUrl(name: string): string {
  return getDevDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runOnServer(work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: buildDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as role "${client.user}" (${message || code}).\n` +
        `Start the server and create the role (sudo -u postgres createuser --createdb ${client.user}), or set DATABASE_URL.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string, templateName = "template0"): Promise<void> {
  const name = new Client(databaseUrl).database ?? DEV_DATABASE_NAME;
  return runOnServer(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount === 0)
      await client.query(
        `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
  });
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a database with a unique name, for one test file or benchmark run. It is empty, or a copy of `templateName`. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `inchstones_test_${crypto.randomUUID().replaceAll("-", "")}`;
  const url = buildDatabaseUrl(name);
  await createDatabaseIfMissing(url, templateName);
  return { name, url, drop: () => runOnServer((client) => client.query(`drop database ${name}`)) };
}
