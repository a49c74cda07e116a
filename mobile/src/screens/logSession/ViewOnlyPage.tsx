import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { t } from "../../i18n";

export function ViewOnlyPage(): ReactNode {
  return (
    <Page>
      <StatusMessage
        icon="eye-outline"
        tone="neutral"
        title={t("logSession.viewOnly.title")}
        message={t("logSession.viewOnly.message")}
      />
    </Page>
  );
}
