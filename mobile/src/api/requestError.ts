import {
  ERROR_STATUSES,
  errorBodySchema,
  type ErrorBody,
  type ErrorCode,
  type FieldError,
  type RevocationReason,
} from "@inchstones/core";
import { AxiosError, isAxiosError } from "axios";
import { z } from "zod";
import { StalledTransferError } from "../device/stallTimeout";
import { t } from "../i18n";

/** Also accepts the codes and reasons of a newer server. */
const receivedErrorSchema = errorBodySchema.extend({
  code: z.string().regex(/^[a-z][a-z\d-]*$/),
  reason: errorBodySchema.shape.reason.catch(undefined),
});

export function isKnownErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

/** An error whose `message` is fit to show to the user. */
export class DisplayableError extends Error {}

export class RequestError extends DisplayableError {
  constructor(
    readonly code: ErrorCode | "network" | "timeout" | "unknown-code",
    message: string,
    readonly details: FieldError[] = [],
    readonly reason?: RevocationReason,
    /** The server's whole error, if this is one. */
    readonly body?: ErrorBody,
  ) {
    super(message);
  }
}

export function createNetworkError(): RequestError {
  return new RequestError("network", t("unsent.request.network"));
}

export function convertToRequestError(error: unknown): RequestError {
  if (error instanceof StalledTransferError || (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT))
    return new RequestError("timeout", t("unsent.request.timeout"));
  if (!isAxiosError<{ error?: unknown }>(error)) return createNetworkError();
  return convertErrorBody(error.response?.data?.error);
}

export function convertErrorBody(errorBody: unknown): RequestError {
  // A response without our error body comes from a proxy or a Wi-Fi sign-in page, whatever its status.
  const body = receivedErrorSchema.safeParse(errorBody).data;
  if (!body) return createNetworkError();
  const { code, message, details, reason } = body;
  if (!isKnownErrorCode(code)) return new RequestError("unknown-code", t("common.updateApp"));
  return new RequestError(code, message, details, reason, { ...body, code });
}

export function hasErrorCode(error: unknown, ...codes: RequestError["code"][]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof DisplayableError ? error.message : t("unsent.request.unexpected");
}

export function isOutage(error: unknown): boolean {
  return hasErrorCode(error, "network", "timeout", "unavailable");
}
