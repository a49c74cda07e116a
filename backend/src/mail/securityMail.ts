import { EMAIL_CODE_LIFETIME_MINUTES, formatCode } from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";
import { buildMailLink, composeMail, type Recipient } from "./formatting";

export interface SecurityEvent {
  type:
    | "signIn"
    | "passwordChanged"
    | "addressChanged"
    | "secondFactorOn"
    | "secondFactorOff"
    | "recoveryCodeUsed"
    | "recoveryCodesReplaced";
  deviceName?: string;
  /** The new address. */
  email?: string;
}

export function buildSecurityNoticeMail(
  to: Recipient,
  { type, deviceName, email = "" }: SecurityEvent,
): MailMessage {
  return composeMail(to, `mail.security.${type}.subject`, (t) => [
    t(`mail.security.${type}.notice`, { email }),
    ...(deviceName ? [t("mail.security.device", { deviceName })] : []),
    type === "addressChanged" ? t("mail.security.lockedOutAdvice") : t("mail.security.advice"),
  ]);
}

export function buildExistingAccountMail(to: Recipient, code: string, publicUrl: string): MailMessage {
  return composeMail(to, "mail.existingAccount.subject", (t) => [
    t("mail.existingAccount.notice"),
    formatCode(code),
    t("mail.openLink", { link: buildMailLink(publicUrl, "sign-in", code) }),
    t("mail.existingAccount.expiry", { minutes: EMAIL_CODE_LIFETIME_MINUTES }),
  ]);
}

export function buildNewAddressMail(to: Recipient, code: string): MailMessage {
  return composeMail(to, "mail.newAddress.subject", (t) => [
    t("mail.newAddress.instruction"),
    formatCode(code),
    t("mail.newAddress.expiry", { minutes: EMAIL_CODE_LIFETIME_MINUTES }),
  ]);
}

export function buildAddressInUseMail(to: Recipient): MailMessage {
  return composeMail(to, "mail.existingAccount.subject", (t) => [
    t("mail.addressInUse.notice"),
    t("mail.addressInUse.advice"),
  ]);
}
