import { createSecretKey, randomBytes } from "node:crypto";
import { chunk } from "es-toolkit";
import { createTemporaryDatabase } from "../../../dev/postgres";
import {
  createMemoryStorage,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from "../../../test/memory/server";
import { createLogger } from "../../src/config/logger";
import { createPool } from "../../src/models/pool";
import { createRecordCipher } from "../../src/models/recordCipher";
import { createPostgresStore } from "../../src/models/store";
import { createPostgresEventSource } from "../../src/realtime/postgresEventSource";
import { createTableReader } from "./tableReader";

const CASES_PER_SERVER = 25;

async function createPostgresStorage() {
  const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const logger = createLogger({ write: () => {} });
  const pool = createPool(database.url, logger);
  const cipher = createRecordCipher([{ id: "test", key: createSecretKey(randomBytes(32)) }]);

  return {
    pool,
    databaseUrl: database.url,
    store: createPostgresStore(pool, cipher),
    eventSource: createPostgresEventSource(pool, logger),
    ...createTableReader(pool, cipher),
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
