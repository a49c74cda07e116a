import { useState, type ReactNode } from "react";
import { useAccount, useCredentials } from "../../auth/AccountProvider";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { Column, Row } from "../../components/Layout";
import { Page } from "../../components/Page";
import { Panel, RowGroup } from "../../components/Panel";
import { ConfirmEmailSheet } from "../../features/auth/ConfirmEmailSheet";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useUnsentCount } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { AccountOrgsSection } from "./AccountOrgsSection";

export function AccountScreen({ navigation }: ScreenProps<"Account">): ReactNode {
  const unsentCount = useUnsentCount();
  const { user } = useCredentials();
  const { signOut } = useAccount();
  const requestConfirmation = useConfirm();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);

  const signOutAction = useAsyncAction(async () => {
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: t("account.signOut.title", { count: unsentCount }),
        message: t("account.signOut.message"),
        confirmLabel: t("account.signOut.confirm"),
        cancelLabel: t("account.signOut.cancel"),
      }));
    if (isConfirmed) await signOut();
  });

  return (
    <Page title={t("account.title")}>
      <Panel>
        <Row gap="md">
          <InitialsAvatar id={user.id} name={user.displayName} size={56} />
          <Column fill gap="none">
            <AppText variant="subheading">{user.displayName}</AppText>
            <AppText tone="neutral">{user.email}</AppText>
          </Column>
        </Row>
      </Panel>
      <RowGroup>
        {!user.emailConfirmed && (
          <ItemRow
            icon="mail-unread-outline"
            tone="warning"
            title={t("auth.confirmEmail.title")}
            onPress={() => setIsConfirmingEmail(true)}
          />
        )}
        {unsentCount > 0 && (
          <ItemRow
            icon="cloud-upload-outline"
            tone="warning"
            title={t("account.unsentWork")}
            subtitle={t("account.unsentCount", { count: unsentCount })}
            onPress={() =>
              navigation.navigate("ChildrenTab", { screen: "Unsent", initial: false, pop: true })
            }
          />
        )}
        <ItemRow
          icon="person-outline"
          tone="blue"
          title={t("account.editProfile")}
          onPress={() => navigation.navigate("Profile")}
        />
        <ItemRow
          icon="settings-outline"
          tone="violet"
          title={t("account.settings.title")}
          subtitle={t("account.settings.hint")}
          onPress={() => navigation.navigate("Settings")}
        />
      </RowGroup>
      <AccountOrgsSection />
      <SubmitButton
        label={t("account.signOut.action")}
        icon="log-out-outline"
        variant="tinted"
        tone="neutral"
        submission={signOutAction}
      />
      <RowGroup>
        <ItemRow
          icon="trash-outline"
          tone="danger"
          title={t("account.deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
      {isConfirmingEmail && <ConfirmEmailSheet onClose={() => setIsConfirmingEmail(false)} />}
    </Page>
  );
}
