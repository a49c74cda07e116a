import type { Credentials } from "@inchstones/core";
import { useEffect, useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { useDevice } from "../../device/DeviceContext";
import type { ScreenProps } from "../../navigation/routes";
import { EmailLinkAddressStep } from "./EmailLinkAddressStep";
import { EmailLinkCodeStep } from "./EmailLinkCodeStep";
import { EmailLinkPasswordStep } from "./EmailLinkPasswordStep";

/** A link holds only the code, and the app may have been closed since the address was typed. */
const LINK_EMAIL_KEY = "emailLinkAddress";

export function EmailLinkScreen({ route, navigation }: ScreenProps<"EmailLink">): ReactNode {
  const { secrets } = useDevice();
  const { client } = useAccount();
  const linkCode = route.params?.code;
  const [email, setEmail] = useState<string | null>(null);
  const [credentials, setCredentials] = useState<Credentials>();

  useEffect(() => {
    if (linkCode) void secrets.getItem(LINK_EMAIL_KEY).then(setEmail);
  }, [linkCode, secrets]);

  async function requestLink(address: string): Promise<void> {
    await client.callEndpoint("signInWithEmailLink", { body: { email: address } });
    await secrets.setItem(LINK_EMAIL_KEY, address);
    setEmail(address);
  }

  function resetAddress(): void {
    navigation.setParams({ email: email ?? "", code: undefined });
    setEmail(null);
  }

  async function acceptCredentials(verified: Credentials): Promise<void> {
    await secrets.removeItem(LINK_EMAIL_KEY);
    setCredentials(verified);
  }

  if (credentials) return <EmailLinkPasswordStep credentials={credentials} />;
  if (email) {
    return (
      <EmailLinkCodeStep
        key={linkCode}
        email={email}
        linkCode={linkCode}
        onVerified={acceptCredentials}
        onResend={() => requestLink(email)}
        onChangeAddress={resetAddress}
      />
    );
  }
  // Requesting a new link would invalidate `linkCode`.
  return (
    <EmailLinkAddressStep
      initialEmail={route.params?.email ?? ""}
      hasCode={Boolean(linkCode)}
      onSubmit={linkCode ? async (address) => setEmail(address) : requestLink}
    />
  );
}
