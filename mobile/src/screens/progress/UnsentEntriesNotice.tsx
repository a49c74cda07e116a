import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { t } from "../../i18n";

export function UnsentEntriesNotice(): ReactNode {
  return <Notice icon="cloud-upload-outline" message={t("progress.unsentWork")} />;
}
