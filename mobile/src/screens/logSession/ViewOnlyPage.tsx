import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { KeptDraftNotice } from "../../features/sync/KeptDraftNotice";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

export function ViewOnlyPage(): ReactNode {
  const { id } = useCurrentChild();
  return (
    <Page>
      <KeptDraftNotice childId={id} />
      <StatusMessage
        icon="eye-outline"
        tone="neutral"
        title={t("logSession.viewOnly.title")}
        message={t("logSession.viewOnly.message")}
      />
    </Page>
  );
}
