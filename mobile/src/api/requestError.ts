import { errorBodySchema, type ErrorCode, type FieldError, type RevocationReason } from "@inchstones/core";
import { AxiosError, isAxiosError } from "axios";

/** An error whose `message` is fit to show to the user. */
export class DisplayableError extends Error {}

export class RequestError extends DisplayableError {
  constructor(
    readonly code: ErrorCode | "network" | "timeout",
    message: string,
    readonly details: FieldError[] = [],
    readonly reason?: RevocationReason,
  ) {
    super(message);
  }
}

export function createNetworkError(): RequestError {
  return new RequestError("network", "We can't reach Inchstones. Check your connection and try again.");
}

export function convertToRequestError(error: unknown): RequestError {
  if (!isAxiosError<{ error?: unknown }>(error)) return createNetworkError();
  if (error.code === AxiosError.ETIMEDOUT)
    return new RequestError("timeout", "That took too long. Please try again.");

  // A response without our error body comes from a proxy or a Wi-Fi sign-in page, whatever its status.
  const body = errorBodySchema.safeParse(error.response?.data?.error).data;
  return body ? new RequestError(body.code, body.message, body.details, body.reason) : createNetworkError();
}

export function hasErrorCode(error: unknown, ...codes: RequestError["code"][]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof DisplayableError ? error.message : "Something went wrong. Please try again.";
}

export function isOutage(error: unknown): boolean {
  return hasErrorCode(error, "network", "timeout", "unavailable");
}
