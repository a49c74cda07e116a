import { buildSecurityNoticeMail, type SecurityEvent } from "../../mail/securityMail";
import type { UserRecord } from "../../models/tables/accounts";
import type { ServiceContext } from "../context";
import { enqueueMail } from "../mailService";

/** Mails `event` to `user`, unless their address is unconfirmed and so may be someone else's. */
export async function sendSecurityNotice(
  context: Pick<ServiceContext, "store" | "clock">,
  user: UserRecord,
  event: SecurityEvent,
): Promise<void> {
  if (user.emailConfirmedAt) await enqueueMail(context, buildSecurityNoticeMail(user, event));
}
