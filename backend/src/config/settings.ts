import { createSecretKey } from "node:crypto";
import { z } from "zod";

const KEY_BYTES = 32;

const requiredText = z.string("is missing").trim().min(1, "is missing");

const keyField = requiredText
  .transform((text) => Buffer.from(text, "base64"))
  .refine((bytes) => bytes.length === KEY_BYTES, `needs the base64 of ${KEY_BYTES} bytes`)
  .transform((bytes) => createSecretKey(bytes));

const dataKeySchema = z.object({
  id: z.string().regex(/^[\w.-]{1,32}$/, "needs entries of the form id:base64"),
  key: keyField,
});

const dataKeysField = requiredText
  .transform((text): unknown =>
    text.split(",").map((entry) => {
      const [id, key] = entry.trim().split(":");
      return { id, key };
    }),
  )
  .pipe(z.tuple([dataKeySchema], dataKeySchema));

const settingsSchema = z.object({
  DATABASE_URL: requiredText,
  SMTP_URL: requiredText,
  MAIL_FROM: requiredText,
  PUBLIC_URL: requiredText.transform((url) => url.replace(/\/+$/, "")),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATA_KEYS: dataKeysField,
  INDEX_KEY: keyField,
  TRUST_PROXY: z.string().optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
});

export type Settings = z.output<typeof settingsSchema>;

export class SettingsError extends Error {}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join("\n"),
  );
}
