import { randomUUID } from "node:crypto";
import { DEFAULT_REMINDERS } from "@inchstones/core";
import { SIGNED_IN, type AccessCase } from "./accessCase";

export const REMINDER_CASES: AccessCase[] = [
  { endpoint: "listReminders", allowed: SIGNED_IN },
  {
    endpoint: "saveReminders",
    allowed: SIGNED_IN,
    changes: "reminders",
    buildCall: () => ({ body: { reminders: DEFAULT_REMINDERS } }),
  },
  {
    endpoint: "registerDevice",
    allowed: SIGNED_IN,
    changes: "pushDevices",
    buildCall: () => ({ body: { deviceId: randomUUID(), platform: "ios" } }),
  },
];
