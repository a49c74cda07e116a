import type { ReactNode } from "react";
import type { SyncState } from "../offline/sessions/localSessions";
import { StatusTag } from "./StatusTag";

/** Renders nothing for a synced session. */
export function SyncStateTag({ syncState }: { syncState: SyncState }): ReactNode {
  if (syncState === "local") return <StatusTag label="Pending" tone="warning" icon="cloud-upload-outline" />;
  if (syncState === "failed") return <StatusTag label="Not sent · Retry" tone="danger" icon="refresh" />;
  return null;
}
