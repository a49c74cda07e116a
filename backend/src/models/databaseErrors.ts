const NETWORK_ERROR_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOENT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
/** pg raises these without a code. */
const CONNECTION_FAILURE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable)/;
/**
 * SQLSTATE classes after which a retry can succeed: 08 (connection exception), 40 (transaction rollback),
 * 53 (insufficient resources) and 57 (operator intervention, which includes a statement timeout).
 */
const OUTAGE_SQL_STATES = /^(08|40|53|57)\w{3}$/;
const READ_ONLY_TRANSACTION = "25006";
const IDLE_TRANSACTION_TIMEOUT = "25P03";
const LOCK_NOT_AVAILABLE = "55P03";
const UNIQUE_VIOLATION = "23505";

/** Drizzle wraps the driver's error as `cause`. */
function matchesErrorOrCause(error: unknown, predicate: (code: string, message: string) => boolean): boolean {
  if (typeof error !== "object" || error === null) return false;
  const { code, message, cause } = error as NodeJS.ErrnoException;
  return predicate(String(code), message) || matchesErrorOrCause(cause, predicate);
}

/** Whether the connection must not be reused. After a failover, a read-only one leads to the former primary. */
export function isConnectionFailure(error: unknown): boolean {
  return matchesErrorOrCause(
    error,
    (code, message) =>
      NETWORK_ERROR_CODES.test(code) ||
      CONNECTION_FAILURE_MESSAGES.test(message) ||
      [READ_ONLY_TRANSACTION, IDLE_TRANSACTION_TIMEOUT].includes(code),
  );
}

export function isLockTimeout(error: unknown): boolean {
  return matchesErrorOrCause(error, (code) => code === LOCK_NOT_AVAILABLE);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    isConnectionFailure(error) ||
    isLockTimeout(error) ||
    matchesErrorOrCause(error, (code) => OUTAGE_SQL_STATES.test(code))
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return matchesErrorOrCause(error, (code) => code === UNIQUE_VIOLATION);
}
