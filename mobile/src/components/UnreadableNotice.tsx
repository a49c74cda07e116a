import type { ReactNode } from "react";
import { t } from "../i18n";
import { Notice } from "./Notice";

/** For a record whose stored text is damaged. `message` says what is missing and what to do. */
export function UnreadableNotice({
  title = t("common.unreadableTitle"),
  message,
}: {
  title?: string;
  message: string;
}): ReactNode {
  return <Notice tone="warning" icon="alert-circle-outline" title={title} message={message} />;
}
