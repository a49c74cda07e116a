import type { SendOutcome } from "@inchstones/core";
import { useMemo } from "react";
import { useAccount } from "../auth/AccountProvider";
import { useDevice } from "../device/DeviceContext";

/** A link holds only the code, and the app may have been closed since the address was typed. */
const LINK_EMAIL_KEY = "emailLinkAddress";

interface EmailLink {
  /** Stores `email` and mails it a link. */
  sendLink(email: string): Promise<SendOutcome>;
  /** Null if none is stored or the keychain is locked. */
  readAddress(): Promise<string | null>;
  clearAddress(): Promise<void>;
}

export function useEmailLink(): EmailLink {
  const { secrets } = useDevice();
  const { client } = useAccount();
  return useMemo(
    () => ({
      async sendLink(email) {
        // Stored first, because the mail arrives even if the reply does not.
        await secrets.setItem(LINK_EMAIL_KEY, email);
        return (await client.callEndpoint("sendEmailLink", { body: { email } })).outcome;
      },
      readAddress: () => secrets.getItem(LINK_EMAIL_KEY).catch(() => null),
      clearAddress: () => secrets.removeItem(LINK_EMAIL_KEY),
    }),
    [secrets, client],
  );
}
