import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";
import { buildApp } from "./app";
import type { Settings } from "./config/settings";
import { startJobRunner } from "./jobs/jobRunner";
import { createAttemptCounter } from "./models/attemptCounter";
import { migrateDatabase } from "./models/migrate";
import { createPool } from "./models/pool";
import { createRecordCipher } from "./models/recordCipher";
import { createPostgresStore, type Store } from "./models/store";
import type { Clock } from "./ports/clock";
import type { Mailer } from "./ports/mailer";
import type { PushSender } from "./ports/pushSender";
import { attachBoardSockets } from "./realtime/boardSockets";
import { createPostgresEventSource } from "./realtime/postgresEventSource";
import { createAttemptLimiter } from "./security/attemptLimiter";
import { createBcryptHasher } from "./security/bcryptHasher";
import { createServiceContext, type ServiceContext } from "./services/context";

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  createPushSender(store: Store): PushSender;
  migrationsDirectory: string;
  passwordWorkerPath: string;
  browserOrigin?: string;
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
  const pool = createPool(settings.DATABASE_URL, logger);
  await migrateDatabase(pool, options.migrationsDirectory);

  const store = createPostgresStore(pool, createRecordCipher(settings.DATA_KEYS));
  const passwordHasher = createBcryptHasher(options.passwordWorkerPath);
  const context = createServiceContext({
    store,
    clock,
    logger,
    mailer,
    passwordHasher,
    pushSender: options.createPushSender(store),
    attemptLimiter: createAttemptLimiter(
      (limits) => createAttemptCounter(pool, limits),
      settings.RATE_LIMIT_SCALE,
    ),
    indexKey: settings.INDEX_KEY,
    publicUrl: settings.PUBLIC_URL,
  });

  const httpServer = createServer(
    buildApp(context, { rateLimitScale: settings.RATE_LIMIT_SCALE, browserOrigin }),
  );
  const boardSockets = await attachBoardSockets(httpServer, context, {
    eventSource: createPostgresEventSource(pool, logger),
    isTransportAllowed: () => true,
  });
  const jobRunner = await startJobRunner(pool, context);
  await once(httpServer.listen(settings.PORT, settings.HOST), "listening");

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      await Promise.all([once(httpServer.close(), "close"), boardSockets.close(), jobRunner.stop()]);
      await context.readRecorder.waitForPendingWrites();
      await Promise.all([passwordHasher.close(), pool.end()]);
    },
  };
}
