import { join } from "node:path";
import { createEmailPushSender } from "./emailPushSender";
import { configureAllocator } from "./src/config/allocator";
import { createLogger } from "./src/config/logger";
import { parseSettings } from "./src/config/settings";
import { createSmtpMailer } from "./src/mail/smtpMailer";
import { systemClock } from "./src/ports/clock";
import { startServer } from "./src/server";

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function main(): Promise<void> {
  configureAllocator();
  const settings = parseSettings(process.env);
  const logger = createLogger();
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    createPushSender: (store) => createEmailPushSender(store, systemClock),
    migrationsDirectory: join(__dirname, "migrations"),
    passwordWorkerPath: join(__dirname, "passwordWorker.js"),
    sheetWorkerPath: join(__dirname, "sheetWorker.js"),
  });

  // The listeners stay, because npm forwards a terminal's SIGINT and so delivers it twice.
  const shutdownSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  logger.info({ port: server.port }, "listening");
  logger.info({ signal: await shutdownSignal }, "shutting down");

  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
}

main().catch((error: Error) => {
  console.error(`Inchstones cannot run:\n${error.message}`);
  process.exit(1);
});
