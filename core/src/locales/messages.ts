import type { MessageKey, Translate } from ".";

/** A value that is itself a message, such as a field's name, is translated first. */
export type MessageValues = Record<string, string | number | Message>;

/** Text that is translated only where it is shown. */
export interface Message {
  key: MessageKey;
  params?: MessageValues;
}

export function translateMessage({ key, params = {} }: Message, t: Translate): string {
  const values = Object.entries(params).map(([name, value]) => [
    name,
    typeof value === "object" ? translateMessage(value, t) : value,
  ]);
  return t(key, Object.fromEntries(values));
}

/** Serializes a message for a zod schema, whose errors can only be strings. */
export function encodeMessage(key: MessageKey, params?: MessageValues): string {
  return JSON.stringify({ key, params });
}

/** The message of a zod issue. Zod's own wording, which is English for programmers, is replaced. */
export function decodeIssue({ message }: { message: string }): Message {
  return message.startsWith('{"key":') ? JSON.parse(message) : { key: "validation.invalid" };
}

export function translateIssue(issue: { message: string }, t: Translate): string {
  return translateMessage(decodeIssue(issue), t);
}
