import { signInSchema } from "@inchstones/core";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { hasErrorCode } from "../../api/requestError";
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
import { Panel } from "../../components/Panel";
import { useDevice } from "../../device/DeviceContext";
import { SecondFactorInput } from "../../features/auth/SecondFactorInput";
import { useEmailLink } from "../../hooks/useEmailLink";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { RADII, SPACE, usePalette } from "../../theme";
import { EndedSignInNotice } from "./EndedSignInNotice";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const palette = usePalette();
  const { client, signIn, endedSignIn } = useAccount();
  const { readAddress, clearAddress } = useEmailLink();
  const [linkAddress, setLinkAddress] = useState<string | null>(null);
  const { codes, clearCode } = usePendingLinks();
  const deviceName = useDevice().modelName;
  const [needsSecondFactor, setNeedsSecondFactor] = useState(false);
  const { form, submission } = useSchemaForm(
    signInSchema,
    { email: endedSignIn?.email ?? "", password: "", secondFactorCode: "" },
    async (fields) => {
      try {
        const credentials = await client.callEndpoint("signIn", { body: { ...fields, deviceName } });
        await clearAddress();
        await signIn(credentials);
      } catch (error) {
        if (needsSecondFactor || !hasErrorCode(error, "second-factor-required")) throw error;
        setNeedsSecondFactor(true);
      }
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
        <View style={[styles.markCircle, { backgroundColor: palette.tones.accent.tint }]}>
          <BrandMark size={56} />
        </View>
        <AppText role="heading" variant="title">
          {t("auth.signIn.appName")}
        </AppText>
        {!endedSignIn && (
          <AppText tone="neutral" style={styles.centered}>
            {t("auth.signIn.tagline")}
          </AppText>
        )}
      </Column>
      {endedSignIn && <EndedSignInNotice reason={endedSignIn.reason} />}
      {codes.invite ? (
        <Notice tone="accent" icon="mail-open-outline" message={t("auth.signIn.invite")} />
      ) : null}
      <Panel style={styles.form}>
        <FormInput
          control={form.control}
          name="email"
          label={t("auth.fields.email")}
          {...EMAIL_INPUT}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <FormPassword
          control={form.control}
          name="password"
          label={t("auth.fields.password")}
          hint={t("auth.signIn.passwordHint")}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        {needsSecondFactor && (
          <SecondFactorInput
            control={form.control}
            name="secondFactorCode"
            autoFocus
            onSubmitEditing={submission.submit}
          />
        )}
        <Column gap="sm">
          <SubmitButton label={t("auth.signIn.submit")} submission={submission} />
          <ActionButton
            label={t("auth.signIn.emailLink")}
            icon="mail-outline"
            variant="tinted"
            onPress={() => navigation.navigate("EmailLink", { email: form.getValues("email") })}
          />
          {linkAddress ? (
            <ActionButton
              label={t("auth.hasCode")}
              variant="plain"
              onPress={() => navigation.navigate("EmailLink", { email: linkAddress, hasCode: true })}
            />
          ) : null}
        </Column>
      </Panel>
      <ActionButton
        label={t("auth.signIn.signUp")}
        variant="plain"
        onPress={() => navigation.navigate("SignUp")}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingTop: SPACE.lg },
  markCircle: { padding: SPACE.md, borderRadius: RADII.pill },
  form: { gap: SPACE.lg },
  centered: { textAlign: "center", maxWidth: 320 },
});
