import { PASSWORD_RESET_MINUTES, passwordChangeSchema, type EmailLinkSignIn } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { hasErrorCode } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormPassword } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { useAnnouncement } from "../../components/useAnnouncement";
import { NEW_PASSWORD_INPUT } from "../../features/auth/fieldProps";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { usePasswordReset } from "../../hooks/usePasswordReset";
import { useSchemaForm } from "../../hooks/useSchemaForm";

const STALE_LINK_MESSAGE = `It's over ${PASSWORD_RESET_MINUTES} minutes since you used your link. To keep your account safe, a new password needs a fresh one.`;

interface EmailLinkPasswordStepProps {
  linkSignIn: EmailLinkSignIn;
  onRequestLink(): Promise<void>;
}

function FreshLinkOffer({ onRequestLink }: Pick<EmailLinkPasswordStepProps, "onRequestLink">): ReactNode {
  const submission = useAsyncAction(onRequestLink);
  useAnnouncement(STALE_LINK_MESSAGE);
  return (
    <>
      <Notice tone="warning" icon="time-outline" message={STALE_LINK_MESSAGE} />
      <SubmitButton label="Send a fresh link" icon="mail-outline" submission={submission} />
    </>
  );
}

export function EmailLinkPasswordStep({ linkSignIn, onRequestLink }: EmailLinkPasswordStepProps): ReactNode {
  const { passwordRemoved, ...credentials } = linkSignIn;
  const { signIn } = useAccount();
  const resetPassword = usePasswordReset(credentials);
  const [isLinkStale, setIsLinkStale] = useState(false);
  const { form, submission } = useSchemaForm(passwordChangeSchema, { newPassword: "" }, async (body) => {
    try {
      await resetPassword(body);
    } catch (error) {
      if (!hasErrorCode(error, "wrong-password")) throw error;
      setIsLinkStale(true);
    }
  });
  const hasTypedPassword = useWatch({ control: form.control, name: "newPassword" }) !== "";

  return (
    <Page title={`Hello, ${credentials.user.displayName}`} subtitle="Your email is confirmed.">
      {passwordRemoved && (
        <Notice
          tone="warning"
          icon="key-outline"
          title="Your old password no longer works"
          message="It was chosen before this address was confirmed, so we can't be sure it was yours. You can set one below, and it can be the same one."
        />
      )}
      <ActionButton
        label={hasTypedPassword ? "Skip the new password" : "Continue"}
        variant={hasTypedPassword ? "tinted" : "solid"}
        onPress={() => signIn(credentials)}
      />
      <Section
        title={credentials.user.hasPassword ? "Forgotten your password?" : "Would you like a password?"}
        description="This is optional. An email link always works."
      >
        {isLinkStale ? (
          <FreshLinkOffer onRequestLink={onRequestLink} />
        ) : (
          <>
            <FormPassword
              control={form.control}
              name="newPassword"
              label="New password"
              {...NEW_PASSWORD_INPUT}
            />
            <SubmitButton
              label="Set password"
              variant={hasTypedPassword ? "solid" : "tinted"}
              submission={submission}
            />
          </>
        )}
      </Section>
    </Page>
  );
}
