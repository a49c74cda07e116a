import { createSecretKey, randomBytes } from "node:crypto";
import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { chunk } from "es-toolkit";
import { createTemporaryDatabase } from "../../../dev/postgres";
import { createMemoryTables, type MemoryTables } from "../../../test/memory/database";
import {
  createMemoryStorage,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from "../../../test/memory/server";
import { createLogger } from "../../src/config/logger";
import { createEncryptedTable } from "../../src/models/encryptedTable";
import { migrateDatabase } from "../../src/models/migrate";
import { createPool } from "../../src/models/pool";
import { createRecordCipher } from "../../src/models/recordCipher";
import * as schema from "../../src/models/schema";
import { createPostgresStore } from "../../src/models/store";
import { createPostgresEventSource } from "../../src/realtime/postgresEventSource";

const MIGRATIONS_DIRECTORY = join(__dirname, "../../migrations");
const CASES_PER_SERVER = 25;

async function createPostgresStorage() {
  const database = await createTemporaryDatabase();
  const logger = createLogger({ write: () => {} });
  const pool = createPool(database.url, logger);
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  const cipher = createRecordCipher([{ id: "test", key: createSecretKey(randomBytes(32)) }]);
  const orm = drizzle(pool, { casing: "snake_case" });

  function readTable(table) {
    return table.ciphertext
      ? createEncryptedTable({ orm, client: pool, cipher }, table).listRecords(undefined)
      : orm.select().from(table);
  }

  return {
    pool,
    databaseUrl: database.url,
    store: createPostgresStore(pool, cipher),
    eventSource: createPostgresEventSource(pool, logger),
    async readTables() {
      const tables = {};
      for (const name of Object.keys(createMemoryTables())) tables[name] = await readTable(schema[name]);
      return tables as MemoryTables;
    },
    listQueuedMail: () => readTable(schema.outgoingMail),
    async close() {
      await pool.end();
      await database.drop();
    },
  };
}

/** Registers hooks that run one server for the enclosing suite. The result is filled in by `beforeAll`. */
function setUpServer(createStorage, options?: TestServerOptions) {
  const server = {} as TestServer &
    Pick<Awaited<ReturnType<typeof createPostgresStorage>>, "pool" | "databaseUrl">;
  beforeAll(async () => {
    const storage = await createStorage();
    Object.assign(
      server,
      { pool: storage.pool, databaseUrl: storage.databaseUrl },
      await startTestServer(storage, options),
    );
  });
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.stop());
  return server;
}

/** For races and SQL-level checks. */
export function setUpPostgresServer(options?: TestServerOptions) {
  return setUpServer(createPostgresStorage, options);
}

/** Runs a suite against the in-memory models and against PostgreSQL, so that the two cannot drift. */
export function describeWithEachStore(
  name: string,
  defineTests: (server: TestServer) => void,
  options?: TestServerOptions,
) {
  describe(`${name} (memory)`, () => defineTests(setUpServer(createMemoryStorage, options)));
  describe(`${name} (PostgreSQL)`, () => defineTests(setUpPostgresServer(options)));
}

/** For many cases that compare whole tables, which gets slower as the rows of earlier cases add up. */
export function describeCasesWithEachStore<Case>(
  name: string,
  cases: Case[],
  defineTests: (server: TestServer, cases: Case[]) => void,
) {
  for (const serverCases of chunk(cases, CASES_PER_SERVER))
    describeWithEachStore(name, (server) => defineTests(server, serverCases));
}
