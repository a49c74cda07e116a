import { ERROR_STATUSES, errorBodySchema, type ErrorBody, type ErrorCode } from "@inchstones/core";
import { hasErrorCode, RequestError } from "../../api/requestError";
import type { SyncFailure } from "./outboxRecord";

/** The errors below status 500 that say nothing about the record that was sent. */
const TRANSIENT_CODES: ErrorCode[] = ["unauthenticated", "https-required", "rate-limited"];

const CONNECTION_FAILURE: SyncFailure = {
  kind: "transient",
  message: "We couldn't reach Inchstones. This is safe on your phone, and we'll keep trying.",
};

export const SERVER_FAILURE: SyncFailure = {
  kind: "transient",
  message: "Inchstones couldn't take this just now. It is safe on your phone, and we'll keep trying.",
};

export function describeTransientFailure(error: unknown): SyncFailure {
  return hasErrorCode(error, "network", "timeout") ? CONNECTION_FAILURE : SERVER_FAILURE;
}

export function describeServerError({ code, message }: ErrorBody): SyncFailure {
  // The hold after a restore from backup ends when the owner confirms the member.
  if (code === "circle-held")
    return { kind: "transient", message: `${message} This is safe on your phone, and we'll keep trying.` };
  if (ERROR_STATUSES[code] >= 500 || TRANSIENT_CODES.includes(code)) return SERVER_FAILURE;
  return { kind: "refused", code, message };
}

/** The failure of a record that had a request to itself. */
export function describeRequestFailure(error: unknown): SyncFailure {
  const body = error instanceof RequestError && errorBodySchema.safeParse(error).data;
  return body ? describeServerError(body) : describeTransientFailure(error);
}
