import {
  decodeIssue,
  DEFAULT_LANGUAGE,
  getTranslator,
  translateMessage,
  type ErrorBody,
  type ErrorCode,
  type ErrorText,
  type Message,
  type MessageKey,
  type MessageValues,
  type Translate,
} from "@inchstones/core";
import type { z } from "zod";

const MAX_REPORTED_ISSUES = 20;

interface FieldMessage extends Message {
  field: string;
  currentValue?: unknown;
}

function buildErrorText({ key, params = {} }: Message, t: Translate): ErrorText {
  return { message: translateMessage({ key, params }, t), key, params };
}

/** A refusal that is shown to the user, as the catalogue message `key`. */
export class ServiceError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly key: MessageKey,
    readonly params?: MessageValues,
    readonly details?: FieldMessage[],
  ) {
    super(translateMessage({ key, params }, getTranslator(DEFAULT_LANGUAGE)));
  }

  toBody(t: Translate): ErrorBody {
    return {
      code: this.code,
      ...buildErrorText(this, t),
      details: this.details?.map((detail) => ({ ...detail, ...buildErrorText(detail, t) })),
    };
  }
}

/** A refusal that a form shows under `field`. */
export function createFieldError(
  field: string,
  message: MessageKey | Message,
  code: ErrorCode = "invalid-input",
): ServiceError {
  const { key, params }: Message = typeof message === "string" ? { key: message } : message;
  return new ServiceError(code, key, params, [{ field, key, params }]);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const details = result.error.issues.slice(0, MAX_REPORTED_ISSUES).map((issue) => ({
    field: issue.path.join("."),
    ...decodeIssue(issue),
  }));
  throw new ServiceError(
    "invalid-input",
    details[0]?.key ?? "validation.invalid",
    details[0]?.params,
    details,
  );
}

/** A parameter without a value, as in `?goalId=`, is the same as an absent one. */
export function parseQuery(schema: z.ZodType, query: object): unknown {
  return parseInput(schema, Object.fromEntries(Object.entries(query).filter(([, value]) => value !== "")));
}
