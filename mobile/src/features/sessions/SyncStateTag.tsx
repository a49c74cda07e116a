import type { ReactNode } from "react";
import { StatusTag } from "../../components/StatusTag";
import type { SyncState } from "../../offline/sessions/localSessions";

/** Renders nothing for a synced session. */
export function SyncStateTag({ syncState }: { syncState: SyncState }): ReactNode {
  if (syncState === "local") return <StatusTag label="Pending" tone="warning" icon="cloud-upload-outline" />;
  if (syncState === "failed") return <StatusTag label="Not sent · Retry" tone="danger" icon="refresh" />;
  return null;
}
