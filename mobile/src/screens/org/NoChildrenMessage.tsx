import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { StatusMessage } from "../../components/StatusMessage";
import { t } from "../../i18n";

export function NoChildrenMessage({ onShowCode }: { onShowCode(): void }): ReactNode {
  return (
    <StatusMessage
      icon="link-outline"
      title={t("org.assignments.emptyTitle")}
      message={t("org.assignments.emptyMessage")}
    >
      <ActionButton label={t("org.linkCode.show")} icon="qr-code-outline" onPress={onShowCode} />
    </StatusMessage>
  );
}
