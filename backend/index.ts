import { join } from "node:path";
import { createEmailPushSender } from "./emailPushSender";
import { createLogger } from "./src/config/logger";
import { parseSettings } from "./src/config/settings";
import { createSmtpMailer } from "./src/mail/smtpMailer";
import { systemClock } from "./src/ports/clock";
import { startServer } from "./src/server";

async function main(): Promise<void> {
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
  });
  logger.info({ port: server.port }, "listening");
  for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => void server.stop());
}

main().catch((error: Error) => {
  console.error(`Inchstones could not start:\n${error.message}`);
  process.exit(1);
});
