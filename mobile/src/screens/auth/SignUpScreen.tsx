import { signUpSchema } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormCheckbox, FormInput, FormPassword } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { getDisplayNameProps, getNewPasswordProps } from "../../features/auth/fieldProps";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";

const DEFAULT_VALUES = { displayName: "", email: "", password: "", isAdult: false };

export function SignUpScreen({ navigation }: ScreenProps<"SignUp">): ReactNode {
  const { client, signIn } = useAccount();
  const { crypto, modelName: deviceName } = useDevice();
  const [requestId] = useState(crypto.generateUuid);
  const { form, submission } = useSchemaForm(signUpSchema, DEFAULT_VALUES, async (values) =>
    signIn(await client.callEndpoint("signUp", { body: { ...values, requestId, deviceName } })),
  );

  return (
    <Page title={t("auth.signUp.title")} subtitle={t("auth.signUp.subtitle")}>
      <FormInput control={form.control} name="displayName" {...getDisplayNameProps()} />
      <FormInput control={form.control} name="email" label={t("auth.fields.email")} {...EMAIL_INPUT} />
      <FormPassword
        control={form.control}
        name="password"
        label={t("auth.fields.password")}
        {...getNewPasswordProps()}
      />
      <FormCheckbox control={form.control} name="isAdult" label={t("auth.fields.adult")} />
      <SubmitButton label={t("auth.createAccount")} submission={submission} />
      <ActionButton
        label={t("auth.signUp.emailLink")}
        variant="plain"
        onPress={() => navigation.navigate("EmailLink", { email: form.getValues("email") })}
      />
    </Page>
  );
}
