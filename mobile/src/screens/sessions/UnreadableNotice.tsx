import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { t } from "../../i18n";

export function UnreadableNotice({ title }: { title: string }): ReactNode {
  return (
    <Notice tone="warning" icon="warning-outline" title={title} message={t("sessions.unreadable.message")} />
  );
}
