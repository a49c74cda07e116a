import { formatInGroups, secondFactorConfirmationSchema, type SecondFactorSetup } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { DisplayableError } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { CodePanel } from "../../components/CodePanel";
import { FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { useDevice } from "../../device/DeviceContext";
import { ProofForm } from "../../features/auth/ProofForm";
import { AUTHENTICATOR_INPUT } from "../../features/auth/SecondFactorInput";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

interface AuthenticatorSetupProps {
  onRecoveryCodes(codes: string[]): void;
}

function SecretStep({
  setup,
  onRecoveryCodes,
}: AuthenticatorSetupProps & { setup: SecondFactorSetup }): ReactNode {
  const { client } = useAccount();
  const { openUrl } = useDevice();
  const { form, submission } = useSchemaForm(secondFactorConfirmationSchema, { code: "" }, async (body) =>
    onRecoveryCodes((await client.callEndpoint("confirmSecondFactor", { body })).recoveryCodes),
  );
  const opening = useAsyncAction(() =>
    openUrl(setup.uri).catch(() => {
      throw new DisplayableError(t("security.setup.noApp"));
    }),
  );

  return (
    <Page title={t("security.factor.title")}>
      <Section title={t("security.setup.addTitle")} description={t("security.setup.addMessage")}>
        <SubmitButton
          label={t("security.setup.open")}
          icon="open-outline"
          variant="tinted"
          submission={opening}
        />
        <CodePanel
          code={setup.secret}
          formatText={(secret) => formatInGroups(secret, " ")}
          qrValue={setup.uri}
          qrLabel={t("security.setup.qrLabel")}
        />
      </Section>
      <Section title={t("security.setup.codeTitle")}>
        <FormInput
          control={form.control}
          name="code"
          label={t("security.code.authenticator.label")}
          hint={t("security.setup.codeHint")}
          {...AUTHENTICATOR_INPUT}
        />
      </Section>
      <SubmitButton label={t("security.setup.confirm")} submission={submission} />
    </Page>
  );
}

export function AuthenticatorSetup(props: AuthenticatorSetupProps): ReactNode {
  const { client } = useAccount();
  const [setup, setSetup] = useState<SecondFactorSetup>();

  if (setup) return <SecretStep {...props} setup={setup} />;
  return (
    <Page title={t("security.factor.title")} subtitle={t("security.setup.intro")}>
      <ProofForm
        submitLabel={t("common.continue")}
        onSubmit={async (body) => setSetup(await client.callEndpoint("startSecondFactor", { body }))}
      />
    </Page>
  );
}
