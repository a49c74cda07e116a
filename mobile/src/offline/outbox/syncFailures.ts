import {
  ERROR_STATUSES,
  translateMessage,
  type ErrorBody,
  type ErrorCode,
  type Message,
  type MessageKey,
} from "@inchstones/core";
import { hasErrorCode, isKnownErrorCode, RequestError } from "../../api/requestError";
import { i18n, t } from "../../i18n";
import type { SyncFailure } from "./outboxRecord";

/** The errors below status 500 that say nothing about the record that was sent. */
const TRANSIENT_CODES: ErrorCode[] = ["unauthenticated", "https-required", "rate-limited"];
/** These end when the owner confirms the member after a restore, or the member adds a second factor. */
const HOLD_CODES: string[] = ["circle-held", "second-factor-required"] satisfies ErrorCode[];

export function createFailure(kind: SyncFailure["kind"], key: MessageKey): SyncFailure {
  return { kind, key, message: t(key) };
}

/** Without `error`, the server gave no usable answer. */
export function describeTransientFailure(error?: unknown): SyncFailure {
  if (hasErrorCode(error, "network", "timeout"))
    return createFailure("transient", "unsent.failure.connection");
  if (hasErrorCode(error, "unknown-code")) return createFailure("transient", "unsent.failure.updateApp");
  return createFailure("transient", "unsent.failure.server");
}

/** In a sync result, `code` may be unknown to this version of the app, which makes it a refusal. */
export function describeServerError({ code, message, key, params }: ErrorBody): SyncFailure {
  if (HOLD_CODES.includes(code)) return { kind: "transient", code, message, key, params };
  if (ERROR_STATUSES[code] >= 500 || TRANSIENT_CODES.includes(code)) return describeTransientFailure();
  return { kind: "refused", code, message, key, params };
}

/** The failure of a record that had a request to itself. */
export function describeRequestFailure(error: unknown): SyncFailure {
  const body = error instanceof RequestError && error.body;
  return body ? describeServerError(body) : describeTransientFailure(error);
}

/** In the current language, unless the failure has no `key` that the catalogue knows. */
export function getFailureMessage({ code, message, key, params }: SyncFailure): string {
  if (code && !isKnownErrorCode(code)) return t("unsent.failure.updateApp");
  const reason = key && i18n.exists(key, params) ? translateMessage({ key, params } as Message, t) : message;
  return code && HOLD_CODES.includes(code) ? t("unsent.failure.held", { reason }) : reason;
}
