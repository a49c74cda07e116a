import type { ReactNode } from "react";
import { QueryStatus, type QueryState } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { SessionUnavailableError } from "../../hooks/useSessions";
import { t } from "../../i18n";

/** The state of a session that has no data. One that is gone has no Retry, which could not work. */
export function SessionStatus({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!(query.error instanceof SessionUnavailableError)) return <QueryStatus query={query} />;
  return (
    <StatusMessage
      icon="eye-off-outline"
      tone="neutral"
      title={t("sessions.unavailable.title")}
      message={query.error.message}
    />
  );
}
