import { signInSchema } from "@inchstones/core";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAccount } from "../../auth/AccountProvider";
import { usePendingLinks } from "../../auth/PendingLinkProvider";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { BrandMark } from "../../components/BrandMark";
import { FormInput, FormPassword } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { useEmailLink } from "../../hooks/useEmailLink";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";
import { SPACE } from "../../theme";
import { EndedSignInNotice } from "./EndedSignInNotice";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { client, signIn, endedSignIn } = useAccount();
  const { readAddress, clearAddress } = useEmailLink();
  const [linkAddress, setLinkAddress] = useState<string | null>(null);
  const { codes, clearCode } = usePendingLinks();
  const { form, submission } = useSchemaForm(
    signInSchema,
    { email: endedSignIn?.email ?? "", password: "" },
    async (body) => {
      const credentials = await client.callEndpoint("signIn", { body });
      await clearAddress();
      await signIn(credentials);
    },
  );

  useEffect(() => void readAddress().then(setLinkAddress), [readAddress]);

  const linkCode = codes["sign-in"];
  useEffect(() => {
    if (!linkCode) return;
    navigation.navigate("EmailLink", { code: linkCode });
    clearCode("sign-in");
  }, [linkCode, navigation, clearCode]);

  return (
    <Page>
      <Column gap="sm" style={styles.brand}>
        <BrandMark size={72} />
        <AppText role="heading" variant="title">
          Inchstones
        </AppText>
        {!endedSignIn && (
          <AppText tone="neutral" style={styles.centered}>
            The small steps between milestones, shared with everyone who supports your child.
          </AppText>
        )}
      </Column>
      {endedSignIn && <EndedSignInNotice reason={endedSignIn.reason} />}
      {codes.invite ? (
        <Notice
          tone="accent"
          icon="mail-open-outline"
          message="You have an invite. Sign in or create an account with the address it was sent to."
        />
      ) : null}
      <FormInput
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormPassword
        control={form.control}
        name="password"
        label="Password"
        hint="Forgotten it? Sign in with an email link."
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Column gap="sm">
        <SubmitButton label="Sign in" submission={submission} />
        <ActionButton
          label="Email me a sign-in link"
          icon="mail-outline"
          variant="tinted"
          onPress={() => navigation.navigate("EmailLink", { email: form.getValues("email") })}
        />
        {linkAddress ? (
          <ActionButton
            label="I already have a code"
            variant="plain"
            onPress={() => navigation.navigate("EmailLink", { email: linkAddress, hasCode: true })}
          />
        ) : null}
        <ActionButton
          label="New here? Create an account"
          variant="plain"
          onPress={() => navigation.navigate("SignUp")}
        />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingTop: SPACE.xxl, paddingBottom: SPACE.sm },
  centered: { textAlign: "center", maxWidth: 320 },
});
