import { createSecretKey, randomBytes } from "node:crypto";
import { once } from "node:events";
import { Agent, createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { buildApp } from "../../backend/src/app";
import { createLogger } from "../../backend/src/config/logger";
import type { Store } from "../../backend/src/models/store";
import type { ClusterEventSource } from "../../backend/src/ports/clusterEvents";
import type { MailMessage } from "../../backend/src/ports/mailer";
import { attachBoardSockets } from "../../backend/src/realtime/boardSockets";
import { createAttemptLimiter } from "../../backend/src/security/attemptLimiter";
import { createServiceContext, type ServiceContext } from "../../backend/src/services/context";
import { sendQueuedMail } from "../../backend/src/services/mailService";
import { copyTables, createMemoryTables, type MemoryDatabase, type MemoryTables } from "./database";
import {
  createAdjustableClock,
  createRecordingMailer,
  createRecordingPushSender,
  fastPasswordHasher,
  type AdjustableClock,
  type RecordingPushSender,
} from "./fakes";
import { createMemoryStore } from "./store";

/** The storage behind a test server: in memory, or PostgreSQL. */
export interface TestStorage {
  store: Store;
  eventSource: ClusterEventSource;
  /** A snapshot of every table, decrypted. */
  readTables(): Promise<MemoryTables>;
  /** Every sign-up reads its mail, so this must not cost as much as `readTables`. */
  listQueuedMail(): Promise<MemoryTables["outgoingMail"]>;
  close(): Promise<void>;
}

export interface TestServer {
  url: string;
  httpAgent: Agent;
  context: ServiceContext;
  clock: AdjustableClock;
  pushSender: RecordingPushSender;
  logLines: string[];
  readTables(): Promise<MemoryTables>;
  /** Sends the queued mail, and returns every message sent to `to` so far, oldest first. */
  readMail(to: string): Promise<MailMessage[]>;
  stop(): Promise<void>;
}

export interface TestServerOptions {
  /** Defaults to a scale that no test reaches by accident. */
  rateLimitScale?: number;
}

export function createMemoryStorage(): TestStorage {
  const database: MemoryDatabase = { tables: createMemoryTables(), eventListeners: new Set() };
  return {
    store: createMemoryStore(database),
    eventSource: {
      async subscribe(listener) {
        database.eventListeners.add(listener);
        listener.onConnectionChange(true);
        return async () => {
          database.eventListeners.delete(listener);
        };
      },
    },
    readTables: async () => ({ ...database.tables, ...copyTables(database.tables) }),
    listQueuedMail: async () => [...database.tables.outgoingMail],
    close: async () => {},
  };
}

/** Serves the real routes and services on a loopback port, over in-memory models unless `storage` is given. */
export async function startTestServer(
  storage: TestStorage = createMemoryStorage(),
  { rateLimitScale = 1000 }: TestServerOptions = {},
): Promise<TestServer> {
  const clock = createAdjustableClock();
  const mailer = createRecordingMailer();
  const pushSender = createRecordingPushSender();
  const logLines: string[] = [];
  const context = createServiceContext({
    store: storage.store,
    clock,
    mailer,
    pushSender,
    logger: createLogger({ write: (line) => logLines.push(line) }),
    passwordHasher: fastPasswordHasher,
    // Loaded on first use, because ExcelJS would slow the start of every test file.
    sheetReader: {
      readSheet: async (request) => (await import("../../backend/src/sheets/readSheet")).readSheet(request),
    },
    attemptLimiter: createAttemptLimiter((limits) => new RateLimiterMemory(limits), rateLimitScale),
    indexKey: createSecretKey(randomBytes(32)),
    publicUrl: "https://inchstones.example",
  });

  // Idle connections stay open, so that no request is sent on one that is closing.
  const httpServer = createServer({ keepAliveTimeout: 0 }, buildApp(context, { rateLimitScale }));
  const boardSockets = await attachBoardSockets(httpServer, context, {
    eventSource: storage.eventSource,
    rateLimitScale,
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  const httpAgent = new Agent({ keepAlive: true });

  async function readTables(): Promise<MemoryTables> {
    await context.readRecorder.waitForPendingWrites();
    return storage.readTables();
  }

  let mailDelivery = Promise.resolve();
  async function deliverQueuedMail(): Promise<void> {
    const queued = (await storage.listQueuedMail()).sort(
      (a, b) => a.createdAt.getTime() - b.createdAt.getTime(),
    );
    for (const { id } of queued) await sendQueuedMail(context, id);
  }

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    httpAgent,
    context,
    clock,
    pushSender,
    logLines,
    readTables,
    async readMail(to) {
      // Chained so that concurrent calls do not send a message twice.
      mailDelivery = mailDelivery.then(deliverQueuedMail);
      await mailDelivery;
      return mailer.messages.filter((message) => message.to === to);
    },
    async stop() {
      await boardSockets.close();
      httpAgent.destroy();
      httpServer.closeAllConnections();
      await once(httpServer.close(), "close");
      await context.readRecorder.waitForPendingWrites();
      await storage.close();
    },
  };
}
