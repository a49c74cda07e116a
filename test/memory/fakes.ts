import { createHash } from "node:crypto";
import type { Clock } from "../../backend/src/ports/clock";
import type { Mailer, MailMessage } from "../../backend/src/ports/mailer";
import type { PasswordHasher } from "../../backend/src/ports/passwordHasher";
import type { PushPayload, PushSender } from "../../backend/src/ports/pushSender";

export interface AdjustableClock extends Clock {
  advanceTime(durationMs: number): void;
  setTime(time: Date | string): void;
  /** Returns to the system time exactly. `setTime(new Date())` reads it twice and can end up 1 ms behind. */
  resetTime(): void;
}

/** Runs at real speed from an adjustable offset. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}

export interface RecordingMailer extends Mailer {
  messages: MailMessage[];
}

export function createRecordingMailer(): RecordingMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      return "sent";
    },
  };
}

export interface RecordingPushSender extends PushSender {
  devices: { deviceId: string; platform: string }[];
  messages: { userId: string; payload: PushPayload }[];
}

export function createRecordingPushSender(): RecordingPushSender {
  const sender: RecordingPushSender = {
    devices: [],
    messages: [],
    async register(deviceId, platform) {
      sender.devices.push({ deviceId, platform });
    },
    async send(userId, payload) {
      sender.messages.push({ userId, payload });
    },
  };
  return sender;
}

function computeDigest(password: string): string {
  return createHash("sha256").update(password).digest("hex");
}

/** Replaces bcrypt, which is slow by design. */
export const fastPasswordHasher: PasswordHasher = {
  hashPassword: async (password) => computeDigest(password),
  verifyPassword: async (password, passwordHash) => computeDigest(password) === passwordHash,
};
