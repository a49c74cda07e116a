import { ERROR_STATUSES, type SessionRevision, type SyncResult } from "@inchstones/core";
import { hasErrorCode } from "../../api/requestError";
import type { SyncFailure } from "./queuedSession";

const CONNECTION_FAILURE: SyncFailure = {
  kind: "transient",
  message: "We couldn't reach Inchstones. This is safe on your phone, and we'll keep trying.",
};

const SERVER_FAILURE: SyncFailure = {
  kind: "transient",
  message: "Inchstones couldn't take this just now. It is safe on your phone, and we'll keep trying.",
};

const SUPERSEDED_FAILURE: SyncFailure = {
  kind: "superseded",
  message: "This session was changed later on another phone, and that version was kept.",
};

const DELETED_FAILURE: SyncFailure = {
  kind: "refused",
  code: "session-deleted",
  message: "This session was deleted on another phone.",
};

/** The failure of every revision in a request that got no results. */
export function describeRequestFailure(error: unknown): SyncFailure {
  return hasErrorCode(error, "network", "timeout") ? CONNECTION_FAILURE : SERVER_FAILURE;
}

/** Returns null only if `result` acknowledges `revision`. */
export function findSyncFailure(
  revision: SessionRevision,
  result: SyncResult | undefined,
): SyncFailure | null {
  if (result?.id !== revision.id) return SERVER_FAILURE;
  if (result.status === "synced") return null;

  const { status, session, error } = result;
  const isDeletedOnServer = status === "superseded" ? !session : error?.code === "session-deleted";
  if (isDeletedOnServer) return revision.deleted ? null : DELETED_FAILURE;
  if (status === "superseded") return SUPERSEDED_FAILURE;
  if (!error || ERROR_STATUSES[error.code] >= 500) return SERVER_FAILURE;
  return { kind: "refused", code: error.code, message: error.message };
}
