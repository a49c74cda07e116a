import { useState, type ReactNode } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { FieldMessage } from "../../components/form/Field";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { SwitchCard } from "../../components/SwitchCard";
import { ConfirmEmailSheet } from "../../features/auth/ConfirmEmailSheet";
import { useAppLock } from "../../features/security/AppLockProvider";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { useObservable } from "../../utils/useObservable";

const PRIVACY_TOPICS = ["circle", "phone", "server"] as const;

function AppLockOption(): ReactNode {
  const appLock = useAppLock();
  const { isEnabled = false } = useObservable(appLock.state);
  const change = useAsyncAction(() => appLock.setEnabled(!isEnabled));
  return (
    <SwitchCard
      icon="lock-closed-outline"
      tone="pink"
      title={t("security.lock.label")}
      description={t("security.lock.hint")}
      isOn={isEnabled}
      onToggle={() => change.submit()}
    >
      <FieldMessage error={change.errorMessage} />
    </SwitchCard>
  );
}

export function SecurityScreen({ navigation }: ScreenProps<"Security">): ReactNode {
  const { user } = useCredentials();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  return (
    <Page title={t("security.title")}>
      <RowGroup>
        <ItemRow
          icon="key-outline"
          tone="violet"
          title={user.hasPassword ? t("account.changePassword") : t("account.setPassword")}
          onPress={() => navigation.navigate("Password")}
        />
        <ItemRow
          icon="mail-outline"
          tone="blue"
          title={user.emailConfirmed ? t("security.email.title") : t("auth.confirmEmail.title")}
          subtitle={user.email}
          onPress={() =>
            user.emailConfirmed ? navigation.navigate("ChangeEmail") : setIsConfirmingEmail(true)
          }
        />
        <ItemRow
          icon="shield-checkmark-outline"
          tone="teal"
          title={t("security.factor.title")}
          subtitle={user.hasSecondFactor ? t("security.factor.on") : t("security.factor.off")}
          onPress={() => navigation.navigate("SecondFactor")}
        />
        <ItemRow
          icon="phone-portrait-outline"
          tone="orange"
          title={t("security.signIns.title")}
          onPress={() => navigation.navigate("SignIns")}
        />
      </RowGroup>
      <AppLockOption />
      <Section title={t("security.privacy.title")}>
        <RowGroup>
          {PRIVACY_TOPICS.map((topic) => (
            <ItemRow
              key={topic}
              title={t(`security.privacy.${topic}.title`)}
              subtitle={t(`security.privacy.${topic}.message`)}
            />
          ))}
        </RowGroup>
      </Section>
      {isConfirmingEmail && <ConfirmEmailSheet onClose={() => setIsConfirmingEmail(false)} />}
    </Page>
  );
}
