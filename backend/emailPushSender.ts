import { getTranslator } from "@inchstones/core";
import { getUserLanguage, joinParagraphs } from "./src/mail/formatting";
import type { Store } from "./src/models/store";
import type { Clock } from "./src/ports/clock";
import type { PushSender } from "./src/ports/pushSender";
import { enqueueMail } from "./src/services/mailService";

/** Delivers push messages by email, since no push vendor is used. */
export function createEmailPushSender(store: Store, clock: Clock): PushSender {
  return {
    // Email is addressed to the account, so a device needs no registration.
    register: async () => {},

    async send(userId, { title, body }) {
      const user = await store.users.findUser(userId);
      if (!user) return;
      const t = getTranslator(getUserLanguage(user));
      const text = joinParagraphs(body, t("mail.digest.advice"));
      await enqueueMail({ store, clock }, { to: user.email, subject: title, text }, { priority: "digest" });
    },
  };
}
