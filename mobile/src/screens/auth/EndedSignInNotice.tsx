import { PURGE_DELAY_DAYS } from "@inchstones/core";
import type { ReactNode } from "react";
import type { EndedSignIn } from "../../auth/accountManager";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";

const WORK_IS_SAFE = "Any sessions or posts you haven't sent are safe on this phone, drafts included.";

const NOTICES: Record<EndedSignIn["reason"], { title: string; message: string }> = {
  expired: { title: "Your sign-in has expired", message: `Sign in again to carry on. ${WORK_IS_SAFE}` },
  "password-changed": {
    title: "Your password was changed on another device",
    message: `Sign in with the new one, or with an email link if it wasn't you. ${WORK_IS_SAFE}`,
  },
  "password-removed": {
    title: "An email link was used on another device",
    message: `Your address wasn't confirmed yet, so that ended your old password. Sign in with an email link. ${WORK_IS_SAFE}`,
  },
  "deleted-elsewhere": {
    title: "Your account was closed on another device",
    message: `To keep it, sign in with an email link within ${PURGE_DELAY_DAYS} days of that. Unsent sessions and drafts on this phone can be sent only if you do.`,
  },
  "deleted-here": {
    title: "Your account is closed",
    message: `It will be erased ${PURGE_DELAY_DAYS} days after you asked. Until then, you can keep it by signing in with an email link.`,
  },
};

export function EndedSignInNotice({ reason }: Pick<EndedSignIn, "reason">): ReactNode {
  const { title, message } = NOTICES[reason];
  useAnnouncement(`${title}. ${message}`);
  return <Notice tone="accent" icon="lock-closed-outline" title={title} message={message} />;
}
