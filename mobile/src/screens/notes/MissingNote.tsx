import type { ReactNode } from "react";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import type { useNote } from "../../hooks/useNote";
import { t } from "../../i18n";

export function MissingNote({ query }: { query: ReturnType<typeof useNote> }): ReactNode {
  if (!query.isUnavailable) return <QueryStatus query={query} />;
  return (
    <StatusMessage
      icon="eye-off-outline"
      tone="neutral"
      title={t("notes.unavailable.title")}
      message={t("notes.unavailable.message")}
    />
  );
}
