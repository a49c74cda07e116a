import type { EmailLinkSignIn } from "@inchstones/core";
import { useEffect, useState, type ReactNode } from "react";
import { useEmailLink } from "../../hooks/useEmailLink";
import type { ScreenProps } from "../../navigation/routes";
import { EmailLinkAddressStep } from "./EmailLinkAddressStep";
import { EmailLinkCodeStep } from "./EmailLinkCodeStep";
import { EmailLinkPasswordStep } from "./EmailLinkPasswordStep";

export function EmailLinkScreen({ route, navigation }: ScreenProps<"EmailLink">): ReactNode {
  const { sendLink, readAddress, clearAddress } = useEmailLink();
  const { email: initialEmail = "", code: linkCode, hasCode } = route.params ?? {};
  const [email, setEmail] = useState(hasCode ? initialEmail : null);
  const [isSendLimited, setIsSendLimited] = useState(false);
  const [linkSignIn, setLinkSignIn] = useState<EmailLinkSignIn>();

  useEffect(() => {
    if (linkCode) void readAddress().then(setEmail);
  }, [linkCode, readAddress]);

  async function requestLink(address: string): Promise<void> {
    setIsSendLimited((await sendLink(address)) === "limited");
    navigation.setParams({ code: undefined });
    setEmail(address);
    setLinkSignIn(undefined);
  }

  function resetAddress(): void {
    navigation.setParams({ email: email ?? "", code: undefined });
    setIsSendLimited(false);
    setEmail(null);
  }

  async function acceptSignIn(verified: EmailLinkSignIn): Promise<void> {
    await clearAddress();
    setLinkSignIn(verified);
  }

  if (linkSignIn) {
    return (
      <EmailLinkPasswordStep
        linkSignIn={linkSignIn}
        onRequestLink={() => requestLink(linkSignIn.user.email)}
      />
    );
  }
  if (email) {
    return (
      <EmailLinkCodeStep
        key={linkCode}
        email={email}
        linkCode={linkCode}
        isSendLimited={isSendLimited}
        onVerified={acceptSignIn}
        onResend={() => sendLink(email)}
        onChangeAddress={resetAddress}
      />
    );
  }
  // Requesting a new link would invalidate `linkCode`.
  return (
    <EmailLinkAddressStep
      initialEmail={initialEmail}
      onRequestLink={linkCode ? undefined : requestLink}
      onUseCode={setEmail}
    />
  );
}
