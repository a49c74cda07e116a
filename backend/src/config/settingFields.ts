import { createSecretKey } from "node:crypto";
import { readFileSync } from "node:fs";
import proxyAddr from "proxy-addr";
import { z } from "zod";
import type { ProxyMatcher } from "../middleware/httpsOnly";

// Each message here follows the name of its setting. None quotes the value, which may be a secret.

export const KEY_BYTES = 32;

export const requiredText = z.string("is missing");

const KEY_MESSAGE = `needs the base64 of ${KEY_BYTES} bytes`;

export const keyField = requiredText
  .transform((text) => Buffer.from(text, "base64"))
  .refine((bytes) => bytes.length === KEY_BYTES, KEY_MESSAGE)
  .transform((bytes) => createSecretKey(bytes));

const dataKeyField = z
  .string()
  .regex(/^[\w.-]{1,32}:[^:]+$/, "needs comma-separated entries of the form id:base64")
  .transform((entry): unknown => {
    const [id, key] = entry.split(":");
    return { id, key };
  })
  .pipe(z.object({ id: z.string(), key: keyField }));

function splitList(text: string): string[] {
  return text.split(",").map((entry) => entry.trim());
}

function hasDistinctKeyIds(text: string): boolean {
  const ids = splitList(text).map((entry) => entry.split(":")[0]);
  return new Set(ids).size === ids.length;
}

export const dataKeysField = requiredText
  .refine(hasDistinctKeyIds, "has two keys with the same id")
  .transform((text): unknown => splitList(text))
  .pipe(z.tuple([dataKeyField], dataKeyField));

const PROXY_MESSAGE = 'needs IP addresses, CIDR blocks or "loopback", or the number of proxies';

const addressRangeSchema = z.union([z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** proxy-addr refuses a prefix length of 0. */
const UNIVERSAL_RANGES = new Map([
  ["0.0.0.0/0", ["0.0.0.0/1", "128.0.0.0/1"]],
  ["::/0", ["::/1", "8000::/1"]],
]);

export const trustProxyField = z.string().transform((text, context): ProxyMatcher => {
  if (/^[1-9]$/.test(text)) return (_address, hopIndex) => hopIndex < Number(text);

  const ranges = splitList(text).flatMap((entry) => UNIVERSAL_RANGES.get(entry) ?? entry);
  if (ranges.every((range) => addressRangeSchema.safeParse(range).success)) return proxyAddr.compile(ranges);
  context.addIssue(PROXY_MESSAGE);
  return z.NEVER;
});

/** A file path, parsed to the file's content. */
export const fileContentField = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue(`cannot be read (${(error as NodeJS.ErrnoException).code})`);
    return z.NEVER;
  }
});
