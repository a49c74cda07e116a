import { z } from "zod";
import { isLoopbackHost } from "../security/addresses";
import { dataKeysField, fileContentField, keyField, requiredText, trustProxyField } from "./settingFields";

type Environment = Record<string, string | undefined>;

const PORT_MESSAGE = "needs a whole number from 0 to 65535";
const SCALE_MESSAGE = "needs a number above 0";

const databaseUrlField = requiredText.regex(/^postgres(ql)?:\/\//, "needs a postgres:// URL");

const databaseSettingsSchema = z.object({
  DATABASE_URL: databaseUrlField,
  /** The database that a restore replaces. Only the restore commands read it. */
  PREVIOUS_DATABASE_URL: databaseUrlField.optional(),
  DATA_KEYS: dataKeysField,
  INDEX_KEY: keyField,
});

const settingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: requiredText.pipe(
    z.url({ protocol: /^smtps?$/, hostname: /./, error: "needs an smtp:// or smtps:// URL" }),
  ),
  MAIL_FROM: requiredText.regex(/\S@\S/, "needs an email address"),
  PUBLIC_URL: requiredText
    .pipe(z.url({ protocol: /^https?$/, error: "needs an https:// URL" }))
    .transform((url) => url.replace(/\/+$/, "")),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number(PORT_MESSAGE).int().min(0).max(65_535).default(4000),
  TRUST_PROXY: trustProxyField.optional(),
  TLS_CERT_FILE: fileContentField.optional(),
  TLS_KEY_FILE: fileContentField.optional(),
  RATE_LIMIT_SCALE: z.coerce.number(SCALE_MESSAGE).positive().default(1),
});

export type DatabaseSettings = z.output<typeof databaseSettingsSchema>;
export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Compose files and shells often pass an unset variable as the empty string. */
function omitBlankValues(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}

function listTransportProblems(environment: Environment): string[] {
  const { PUBLIC_URL = "", HOST, TRUST_PROXY, TLS_CERT_FILE, TLS_KEY_FILE } = environment;
  const publicUrl = URL.canParse(PUBLIC_URL) ? new URL(PUBLIC_URL) : undefined;
  const problems: string[] = [];
  if (publicUrl?.protocol === "http:" && !isLoopbackHost(publicUrl.hostname))
    problems.push("PUBLIC_URL needs https:// unless its host is loopback");
  if (TLS_CERT_FILE && !TLS_KEY_FILE) problems.push("TLS_KEY_FILE is missing, and TLS_CERT_FILE needs it");
  if (TLS_KEY_FILE && !TLS_CERT_FILE) problems.push("TLS_CERT_FILE is missing, and TLS_KEY_FILE needs it");
  if (HOST && !isLoopbackHost(HOST) && !TLS_CERT_FILE && !TRUST_PROXY)
    problems.push("HOST is not loopback, so HTTPS needs TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY");
  return problems;
}

/** Throws one SettingsError with a line for each problem, `otherProblems` included. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
  otherProblems: string[] = [],
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success && otherProblems.length === 0) return result.data;
  const fieldProblems = result.error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new SettingsError([...new Set(fieldProblems), ...otherProblems].join("\n"));
}

export function parseSettings(environment: Environment): Settings {
  const values = omitBlankValues(environment);
  return parseEnvironment(settingsSchema, values, listTransportProblems(values));
}

export function parseDatabaseSettings(environment: Environment): DatabaseSettings {
  return parseEnvironment(databaseSettingsSchema, omitBlankValues(environment));
}
