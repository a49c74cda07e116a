import { signUpSchema } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormCheckbox, FormInput, FormPassword } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { ADULT_LABEL, DISPLAY_NAME_INPUT, NEW_PASSWORD_INPUT } from "../../features/auth/fieldProps";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";

const DEFAULT_VALUES = { displayName: "", email: "", password: "", isAdult: false };

export function SignUpScreen({ navigation }: ScreenProps<"SignUp">): ReactNode {
  const { client, signIn } = useAccount();
  const [requestId] = useState(useDevice().crypto.generateUuid);
  const { form, submission } = useSchemaForm(signUpSchema, DEFAULT_VALUES, async (values) =>
    signIn(await client.callEndpoint("signUp", { body: { ...values, requestId } })),
  );

  return (
    <Page
      title="Create your account"
      subtitle="For parents, caregivers and therapists. Children don't need one."
    >
      <FormInput control={form.control} name="displayName" {...DISPLAY_NAME_INPUT} />
      <FormInput control={form.control} name="email" label="Email" {...EMAIL_INPUT} />
      <FormPassword control={form.control} name="password" label="Password" {...NEW_PASSWORD_INPUT} />
      <FormCheckbox control={form.control} name="isAdult" label={ADULT_LABEL} />
      <SubmitButton label="Create account" submission={submission} />
      <ActionButton
        label="Use an email link instead"
        variant="plain"
        onPress={() => navigation.navigate("EmailLink", { email: form.getValues("email") })}
      />
    </Page>
  );
}
