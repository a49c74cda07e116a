import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";
import { buildApp } from "./app";
import type { Settings } from "./config/settings";
import { createHttpServer, drainHttpServer } from "./httpServer";
import { startJobRunner } from "./jobs/jobRunner";
import type { TransportPolicy } from "./middleware/httpsOnly";
import { createAttemptCounter } from "./models/attemptCounter";
import { openDatabase } from "./models/openDatabase";
import { createPool, JOB_POOL_LIMITS, REQUEST_POOL_LIMITS } from "./models/pool";
import { createPostgresStore, type Store } from "./models/store";
import type { Clock } from "./ports/clock";
import type { Mailer } from "./ports/mailer";
import type { PushSender } from "./ports/pushSender";
import { attachBoardSockets } from "./realtime/boardSockets";
import { createPostgresEventSource } from "./realtime/postgresEventSource";
import { createAttemptLimiter } from "./security/attemptLimiter";
import { createBcryptHasher } from "./security/bcryptHasher";
import { createServiceContext, type ServiceContext } from "./services/context";
import { saveMissingNameSnapshots } from "./services/orgs/orgChildNames";
import { createThreadedSheetReader } from "./sheets/threadedSheetReader";

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  createPushSender(store: Store): PushSender;
  migrationsDirectory: string;
  passwordWorkerPath: string;
  sheetWorkerPath: string;
  browserOrigin?: string;
  /** Accepts plain HTTP beyond loopback. It is not a setting, so that a deployment cannot turn it on. */
  allowPlainHttp?: boolean;
}

export interface RunningServer {
  port: number;
  context: ServiceContext;
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
}

/** Migrates the database, then serves the API and the board sockets and runs the background jobs. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, clock, logger, mailer, browserOrigin } = options;
  const { client: migrationPool, cipher } = await openDatabase(settings, options.migrationsDirectory, logger);
  await migrationPool.end();
  const pool = createPool(settings.DATABASE_URL, logger, REQUEST_POOL_LIMITS);
  const jobPool = createPool(settings.DATABASE_URL, logger, JOB_POOL_LIMITS);

  const store = createPostgresStore(pool, cipher);
  // The reader sets a V8 flag, which must not change while the hasher's thread is starting.
  const sheetReader = createThreadedSheetReader(options.sheetWorkerPath);
  const passwordHasher = createBcryptHasher(options.passwordWorkerPath);
  const context = createServiceContext({
    store,
    clock,
    logger,
    mailer,
    passwordHasher,
    sheetReader,
    pushSender: options.createPushSender(store),
    attemptLimiter: createAttemptLimiter(
      (limits) => createAttemptCounter(pool, limits),
      settings.RATE_LIMIT_SCALE,
    ),
    indexKey: settings.INDEX_KEY,
    publicUrl: settings.PUBLIC_URL,
  });

  const jobContext = { ...context, store: createPostgresStore(jobPool, cipher) };
  await saveMissingNameSnapshots(jobContext);

  const transportPolicy: TransportPolicy = {
    isTrustedProxy: settings.TRUST_PROXY,
    allowPlainHttp: options.allowPlainHttp,
  };
  const httpServer = createHttpServer(
    settings,
    buildApp(context, { rateLimitScale: settings.RATE_LIMIT_SCALE, transportPolicy, browserOrigin }),
  );
  const boardSockets = await attachBoardSockets(httpServer, context, {
    eventSource: createPostgresEventSource(pool, logger),
    rateLimitScale: settings.RATE_LIMIT_SCALE,
    transportPolicy,
  });
  await once(httpServer.listen(settings.PORT, settings.HOST), "listening");
  const jobRunner = startJobRunner(jobPool, jobContext);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      await Promise.all([drainHttpServer(httpServer), boardSockets.close(), jobRunner.stop()]);
      await context.readRecorder.waitForPendingWrites();
      await context.downloadRecorder.waitForPendingWrites();
      await Promise.all([passwordHasher.close(), sheetReader.close(), pool.end(), jobPool.end()]);
    },
  };
}
