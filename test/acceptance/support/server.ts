import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { Pool } from "pg";
import { createEmailPushSender } from "../../../backend/emailPushSender";
import { createLogger } from "../../../backend/src/config/logger";
import { parseSettings } from "../../../backend/src/config/settings";
import { createSmtpMailer } from "../../../backend/src/mail/smtpMailer";
import { startServer } from "../../../backend/src/server";
import { createTemporaryDatabase } from "../../../dev/postgres";
import { SOURCE_PATHS } from "../../../dev/sourcePaths";
import { createAdjustableClock } from "../../memory/fakes";
import { startSmtpInbox } from "../../support/smtpInbox";
import { waitUntil } from "../../support/wait";

export const PUBLIC_URL = "http://localhost";

/** The real server, on its own PostgreSQL database, sending mail over SMTP. */
export async function startAcceptanceServer(
  browserOrigin?: string,
  { dumpSql = "", clock = createAdjustableClock(), keySettings = {} } = {},
) {
  const database = await createTemporaryDatabase();
  const pool = new Pool({ connectionString: database.url, max: 1 });
  // A dump changes its connection's settings.
  await pool.query(`${dumpSql} reset all`);
  const inbox = await startSmtpInbox();
  const settings = parseSettings({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: "hello@inchstones.example",
    PUBLIC_URL,
    HOST: "127.0.0.1",
    PORT: "0",
    DATA_KEYS: `test:${randomBytes(32).toString("base64")}`,
    INDEX_KEY: randomBytes(32).toString("base64"),
    RATE_LIMIT_SCALE: "1000",
    ...keySettings,
  });
  const server = await startServer({
    settings,
    clock,
    browserOrigin,
    logger: createLogger({ write: (line) => JSON.parse(line).error && console.error(line) }),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    createPushSender: (store) => createEmailPushSender(store, clock),
    ...SOURCE_PATHS,
    passwordWorkerPath: join(__dirname, "passwordWorker.cjs"),
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    context: server.context,
    clock,
    pool,
    async readMail(to: string) {
      await waitUntil(async () => (await pool.query("select from outgoing_mail")).rowCount === 0);
      return inbox.messages.filter((message) => message.to === to);
    },
    async stop() {
      await server.stop();
      await Promise.all([pool.end(), inbox.stop()]);
      await database.drop();
    },
  };
}

export type AcceptanceServer = Awaited<ReturnType<typeof startAcceptanceServer>>;
