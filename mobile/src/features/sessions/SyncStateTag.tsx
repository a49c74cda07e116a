import type { ReactNode } from "react";
import { StatusTag } from "../../components/StatusTag";
import { t } from "../../i18n";
import type { SyncState } from "../../offline/sessions/localSessions";

/** Renders nothing for a synced session. */
export function SyncStateTag({ syncState }: { syncState: SyncState }): ReactNode {
  if (syncState === "local")
    return <StatusTag label={t("common.sync.pending")} icon="cloud-upload-outline" />;
  if (syncState === "failed")
    return <StatusTag label={t("common.sync.failed")} tone="danger" icon="refresh" />;
  return null;
}
