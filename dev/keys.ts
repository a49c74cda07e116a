import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

interface DevKeys {
  DATA_KEYS: string;
  INDEX_KEY: string;
}

/** Reads the development keys from `filePath`, generating them on the first run. */
export function loadDevKeys(filePath: string): DevKeys {
  if (!existsSync(filePath)) {
    const keys: DevKeys = {
      DATA_KEYS: `dev:${randomBytes(32).toString("base64")}`,
      INDEX_KEY: randomBytes(32).toString("base64"),
    };
    writeFileSync(filePath, JSON.stringify(keys, null, 2), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(filePath, "utf8")) as DevKeys;
}
