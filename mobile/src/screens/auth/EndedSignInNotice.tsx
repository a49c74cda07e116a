import { PURGE_DELAY_DAYS } from "@inchstones/core";
import type { ReactNode } from "react";
import type { EndedSignIn } from "../../auth/accountManager";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { t } from "../../i18n";

export function EndedSignInNotice({ reason }: Pick<EndedSignIn, "reason">): ReactNode {
  const title = t(`auth.ended.${reason}.title`);
  const message = t(`auth.ended.${reason}.message`, { days: PURGE_DELAY_DAYS });
  useAnnouncement(`${title}. ${message}`);
  return <Notice tone="accent" icon="lock-closed-outline" title={title} message={message} />;
}
