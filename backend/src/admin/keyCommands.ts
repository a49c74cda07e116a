import { randomBytes } from "node:crypto";
import { KEY_BYTES } from "../config/settingFields";
import { rotateDataKey } from "../models/keyRotation";
import type { Command } from "./command";

function generateKey(): string {
  return randomBytes(KEY_BYTES).toString("base64");
}

function generateDataKey(): string {
  return `${randomBytes(3).toString("hex")}:${generateKey()}`;
}

export const keyCommands: Command[] = [
  {
    name: "generate-keys",
    parameters: [],
    summary: "Print DATA_KEYS and INDEX_KEY for a new installation.",
    async run({ printLine }) {
      printLine(`DATA_KEYS=${generateDataKey()}`);
      printLine(`INDEX_KEY=${generateKey()}`);
    },
  },
  {
    name: "generate-data-key",
    parameters: [],
    summary: "Print one more entry for DATA_KEYS.",
    run: async ({ printLine }) => printLine(generateDataKey()),
  },
  {
    name: "rotate-data-key",
    parameters: [],
    summary: "Re-encrypt every record with the first key of DATA_KEYS. Safe to interrupt and run again.",
    async run({ connectDatabase, printLine }) {
      let totalRemainingCount = 0;
      let unreadableCount = 0;
      for await (const { tableName, rotatedCount, unreadableIds, remainingCount } of rotateDataKey(
        await connectDatabase(),
      )) {
        printLine(`${tableName}: ${rotatedCount} re-encrypted`);
        for (const id of unreadableIds) printLine(`${tableName}: row ${id} is unreadable`);
        unreadableCount += unreadableIds.length;
        totalRemainingCount += remainingCount;
      }
      if (totalRemainingCount > 0) {
        throw new Error(
          `Records written with an older key during the rotation: ${totalRemainingCount}. ` +
            "Restart every server with the new key first in DATA_KEYS, then run this again.",
        );
      }
      const subject = unreadableCount > 0 ? "Every readable record" : "Every record";
      printLine(`${subject} is encrypted with the first key of DATA_KEYS.`);
    },
  },
];
