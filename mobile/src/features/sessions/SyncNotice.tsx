import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { buildRecordKey, useOutbox } from "../../hooks/useOutbox";
import type { LocalSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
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
      return (
        <Row gap="xs">
          <Icon name="checkmark-circle-outline" tone="success" size={18} />
          <AppText variant="small" tone="neutral">
            {t("sessions.sync.saved")}
          </AppText>
        </Row>
      );
    case "local":
      return (
        <Column gap="xs">
          <SyncStateTag syncState="local" />
          <AppText variant="small" tone="neutral">
            {t("sessions.sync.pending")}
          </AppText>
        </Column>
      );
    case "failed":
      return (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t("unsent.notSent")}
          message={session.syncError ?? ""}
        >
          <Column gap="xs">
            {!session.needsResolution && (
              <SubmitButton label={t("common.retry")} icon="refresh" tone="danger" submission={retrying} />
            )}
            <ActionButton
              label={t("unsent.open")}
              variant={session.needsResolution ? "solid" : "plain"}
              tone="danger"
              onPress={() => navigation.navigate("Unsent")}
            />
          </Column>
        </Notice>
      );
  }
}
