export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves to "rejected" if the recipient is refused permanently. Throws if a retry may succeed. */
  sendMail(message: MailMessage): Promise<"sent" | "rejected">;
}
