const NETWORK_ERROR_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOENT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
/**
 * SQLSTATE classes after which a retry can succeed: 08 (connection exception), 40 (transaction rollback),
 * 53 (insufficient resources) and 57 (operator intervention).
 */
const OUTAGE_SQL_STATES = /^(08|40|53|57)\w{3}$/;
/** pg raises these without a code. */
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;
const UNIQUE_VIOLATION = "23505";

/** Drizzle wraps the driver's error as `cause`. */
function matchesErrorOrCause(error: unknown, predicate: (code: string, message: string) => boolean): boolean {
  if (typeof error !== "object" || error === null) return false;
  const { code, message, cause } = error as NodeJS.ErrnoException;
  return predicate(String(code), message) || matchesErrorOrCause(cause, predicate);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return matchesErrorOrCause(
    error,
    (code, message) =>
      NETWORK_ERROR_CODES.test(code) || OUTAGE_SQL_STATES.test(code) || OUTAGE_MESSAGES.test(message),
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return matchesErrorOrCause(error, (code) => code === UNIQUE_VIOLATION);
}
