import type { ReactNode } from "react";
import { QueryStatus, type QueryState } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { SESSION_UNAVAILABLE_ERROR } from "../../hooks/useSessions";

/** The state of a session that has no data. One that is gone has no Retry, which could not work. */
export function SessionStatus({ query }: { query: QueryState<unknown> }): ReactNode {
  if (query.error !== SESSION_UNAVAILABLE_ERROR) return <QueryStatus query={query} />;
  return (
    <StatusMessage
      icon="eye-off-outline"
      tone="neutral"
      title="No longer here"
      message={SESSION_UNAVAILABLE_ERROR.message}
    />
  );
}
