import { appendFile, mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import type { PushSender } from "../backend/src/ports/pushSender";

/** Prints each registration and message, and appends it to `filePath` as a line of JSON. */
export function createLoggingPushSender(filePath: string): PushSender {
  async function recordEntry(entry: object): Promise<void> {
    const line = JSON.stringify({ time: new Date(), ...entry });
    await mkdir(dirname(filePath), { recursive: true });
    await appendFile(filePath, `${line}\n`);
    console.log(`Push: ${line}`);
  }

  return {
    register: (deviceId, platform) => recordEntry({ action: "register", deviceId, platform }),
    send: (userId, payload) => recordEntry({ action: "send", userId, payload }),
  };
}
