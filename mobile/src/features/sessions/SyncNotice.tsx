import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { StatusTag } from "../../components/StatusTag";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { buildRecordKey, useOutbox } from "../../hooks/useOutbox";
import type { LocalSession } from "../../hooks/useSessions";
import { useAppNavigation } from "../../navigation/routes";
import { SyncStateTag } from "./SyncStateTag";

/** Tells the author whether the session has reached the server. */
export function SyncNotice({ session }: { session: LocalSession }): ReactNode {
  const navigation = useAppNavigation();
  const { retryRecord } = useOutbox();
  const retrying = useAsyncAction(() => retryRecord(buildRecordKey("session", session.id)));
  useAnnouncement(session.syncError);

  switch (session.syncState) {
    case "synced":
      return <StatusTag label="Saved to the circle" tone="success" icon="checkmark-circle-outline" />;
    case "local":
      return (
        <Column gap="xs">
          <SyncStateTag syncState="local" />
          <AppText variant="small" tone="neutral">
            Safe on this phone. It will be sent automatically.
          </AppText>
        </Column>
      );
    case "failed":
      return (
        <Notice tone="danger" icon="alert-circle-outline" title="Not sent" message={session.syncError ?? ""}>
          <Column gap="xs">
            {!session.needsResolution && (
              <SubmitButton label="Retry" icon="refresh" tone="danger" submission={retrying} />
            )}
            <ActionButton
              label="Open Unsent work"
              variant={session.needsResolution ? "solid" : "plain"}
              tone="danger"
              onPress={() => navigation.navigate("Unsent")}
            />
          </Column>
        </Notice>
      );
  }
}
