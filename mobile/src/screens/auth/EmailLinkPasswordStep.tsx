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
import { getNewPasswordProps } from "../../features/auth/fieldProps";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { usePasswordReset } from "../../hooks/usePasswordReset";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

interface EmailLinkPasswordStepProps {
  linkSignIn: EmailLinkSignIn;
  onRequestLink(): Promise<void>;
}

function FreshLinkOffer({ onRequestLink }: Pick<EmailLinkPasswordStepProps, "onRequestLink">): ReactNode {
  const submission = useAsyncAction(onRequestLink);
  const message = t("auth.newPassword.staleLink", { minutes: PASSWORD_RESET_MINUTES });
  useAnnouncement(message);
  return (
    <>
      <Notice tone="warning" icon="time-outline" message={message} />
      <SubmitButton label={t("auth.newPassword.freshLink")} icon="mail-outline" submission={submission} />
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
    <Page
      title={t("auth.newPassword.title", { name: credentials.user.displayName })}
      subtitle={t("auth.newPassword.subtitle")}
    >
      {passwordRemoved && (
        <Notice
          tone="warning"
          icon="key-outline"
          title={t("auth.newPassword.removedTitle")}
          message={t("auth.newPassword.removedMessage")}
        />
      )}
      <ActionButton
        label={hasTypedPassword ? t("auth.newPassword.skip") : t("common.continue")}
        variant={hasTypedPassword ? "tinted" : "solid"}
        onPress={() => signIn(credentials)}
      />
      <Section
        title={credentials.user.hasPassword ? t("auth.newPassword.forgotten") : t("auth.newPassword.offer")}
        description={t("auth.newPassword.optional")}
      >
        {isLinkStale ? (
          <FreshLinkOffer onRequestLink={onRequestLink} />
        ) : (
          <>
            <FormPassword
              control={form.control}
              name="newPassword"
              label={t("auth.fields.newPassword")}
              {...getNewPasswordProps()}
            />
            <SubmitButton
              label={t("auth.setPassword")}
              variant={hasTypedPassword ? "solid" : "tinted"}
              submission={submission}
            />
          </>
        )}
      </Section>
    </Page>
  );
}
