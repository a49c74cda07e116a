import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { createLogger } from "../backend/src/config/logger";
import { parseSettings, SettingsError, type Settings } from "../backend/src/config/settings";
import { createSmtpMailer } from "../backend/src/mail/smtpMailer";
import { systemClock } from "../backend/src/ports/clock";
import { startServer, type ServerOptions } from "../backend/src/server";
import { BROWSER_TARGET, EXPO_CLI_PATH, PHONE_TARGET, type ExpoTarget } from "./expo";
import { loadDevKeys } from "./keys";
import { startMailbox } from "./mailbox";
import { startPdfRenderer } from "./pdfRenderer";
import { loadDevPorts } from "./ports";
import { createDatabaseIfMissing, getDevDatabaseUrl } from "./postgres";
import { createLoggingPushSender } from "./pushSender";
import { createSampleDataIfMissing, describeSampleLogins } from "./sample";
import { runSeeding } from "./seeding";
import { SOURCE_PATHS } from "./sourcePaths";

const STATE_DIRECTORY = join(__dirname, "../.dev");

function buildSettings(apiPort: number, smtpUrl: string, networkAddress: string | undefined): Settings {
  return parseSettings({
    ...loadDevKeys(join(STATE_DIRECTORY, "keys.json")),
    DATABASE_URL: getDevDatabaseUrl(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Inchstones <hello@inchstones.example>",
    PUBLIC_URL: `http://${networkAddress ?? "localhost"}:${apiPort}`,
    HOST: networkAddress ?? "127.0.0.1",
    PORT: String(apiPort),
    RATE_LIMIT_SCALE: process.env.RATE_LIMIT_SCALE,
  });
}

/** Runs the Expo dev server until it exits or this process is told to stop. Resolves to its exit code. */
async function runExpo(
  { startArguments, environment }: ExpoTarget,
  port: number,
  apiUrl: string,
): Promise<number> {
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, "start", ...startArguments, "--port", String(port)], {
    env: { ...process.env, ...environment, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ["ignore", "pipe", "inherit"],
  });
  // Piped so that Expo does not take over the terminal, where mailed codes are printed.
  expo.stdout.pipe(process.stdout);
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());
  await once(expo, "exit");
  return expo.exitCode ?? 0;
}

async function main(): Promise<void> {
  // `--phone <address>` names this computer's address on the local network.
  const { phone: networkAddress } = parseArgs({ options: { phone: { type: "string" } } }).values;

  const ports = await loadDevPorts(process.env);
  const browserAppUrl = `http://localhost:${ports.APP_PORT}`;

  await createDatabaseIfMissing(getDevDatabaseUrl());
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  const mailbox = await startMailbox(join(STATE_DIRECTORY, "mail"), ports);
  const settings = buildSettings(ports.API_PORT, mailbox.smtpUrl, networkAddress);
  const options: ServerOptions = {
    ...SOURCE_PATHS,
    settings,
    allowPlainHttp: networkAddress !== undefined,
    clock: systemClock,
    logger: createLogger().child({}, { level: "warn" }),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    createPushSender: () => createLoggingPushSender(join(STATE_DIRECTORY, "push.jsonl")),
  };

  await runSeeding(settings.DATABASE_URL, () => createSampleDataIfMissing(options));
  const server = await startServer({
    ...options,
    browserOrigin: networkAddress ? undefined : browserAppUrl,
  });
  console.log(`
App      ${networkAddress ? `exp://${networkAddress}:${ports.APP_PORT} (open it in Expo Go; an iPhone needs "npx expo login" first)` : browserAppUrl}
API      ${settings.PUBLIC_URL}
Mailbox  ${mailbox.webUrl} (codes are also printed here)

${describeSampleLogins()}

Press Ctrl-C to stop.
`);

  if (!networkAddress) process.env.EXPO_PUBLIC_PDF_RENDERER_URL = await startPdfRenderer(browserAppUrl);
  const exitCode = await runExpo(
    networkAddress ? PHONE_TARGET : BROWSER_TARGET,
    ports.APP_PORT,
    settings.PUBLIC_URL,
  );
  await server.stop();
  await mailbox.stop();
  process.exit(exitCode);
}

main().catch((error: Error) => {
  console.error(error.message);
  if (error instanceof SettingsError && /DATA_KEYS|INDEX_KEY/.test(error.message))
    console.error(
      "Copy .dev/keys.json from the checkout that made this database, drop the database, or set DATABASE_URL to a new one.",
    );
  process.exit(1);
});
