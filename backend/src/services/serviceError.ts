import { describeValidationError, type ErrorBody, type ErrorCode, type FieldError } from "@inchstones/core";
import type { z } from "zod";

/** A refusal whose `message` is shown to the user. */
export class ServiceError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: FieldError[],
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** A refusal that a form shows under `field`. */
export function createFieldError(
  field: string,
  message: string,
  code: ErrorCode = "invalid-input",
): ServiceError {
  return new ServiceError(code, message, [{ field, message }]);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { code, message, details } = describeValidationError(result.error);
  throw new ServiceError(code, message, details);
}
