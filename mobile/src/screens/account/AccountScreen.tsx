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
import { AppearanceRow, LanguageRow } from "../../components/preferences/PreferenceRows";
import { ConfirmEmailSheet } from "../../features/auth/ConfirmEmailSheet";
import { formatCount } from "../../format/numbers";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useUnsentCount } from "../../hooks/useSessionQueue";
import type { ScreenProps } from "../../navigation/routes";
import { AccountOrgsSection } from "./AccountOrgsSection";

export function AccountScreen({ navigation }: ScreenProps<"Account">): ReactNode {
  const unsentCount = useUnsentCount();
  const { user } = useCredentials();
  const { signOut } = useAccount();
  const requestConfirmation = useConfirm();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const unsentText = formatCount(unsentCount, "unsent item");

  const signOutAction = useAsyncAction(async () => {
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: `You have ${unsentText}`,
        message:
          "Unsent work stays encrypted on this phone. Nobody else can see it until you sign in here again and it is sent.",
        confirmLabel: "Sign out anyway",
        cancelLabel: "Stay signed in",
      }));
    if (isConfirmed) await signOut();
  });

  return (
    <Page title="Account">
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
            title="Confirm your email"
            onPress={() => setIsConfirmingEmail(true)}
          />
        )}
        {unsentCount > 0 && (
          <ItemRow
            icon="cloud-upload-outline"
            tone="warning"
            title="Unsent work"
            subtitle={unsentText}
            onPress={() =>
              navigation.navigate("ChildrenTab", { screen: "Unsent", initial: false, pop: true })
            }
          />
        )}
        <ItemRow icon="person-outline" title="Edit profile" onPress={() => navigation.navigate("Profile")} />
        <ItemRow
          icon="key-outline"
          title={user.hasPassword ? "Change password" : "Set a password"}
          onPress={() => navigation.navigate("Password")}
        />
      </RowGroup>
      <RowGroup>
        <LanguageRow />
        <AppearanceRow />
      </RowGroup>
      <AccountOrgsSection />
      <SubmitButton
        label="Sign out"
        icon="log-out-outline"
        variant="tinted"
        tone="neutral"
        submission={signOutAction}
      />
      <RowGroup>
        <ItemRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
      {isConfirmingEmail && <ConfirmEmailSheet onClose={() => setIsConfirmingEmail(false)} />}
    </Page>
  );
}
