import { buildAppLink, formatCode, INVITE_LIFETIME_DAYS, type Invite } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { StatusMessage } from "../../components/StatusMessage";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useDevice } from "../../device/DeviceContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { RADII, SPACE } from "../../theme";

const QR_CODE_SIZE = 240;

function InviteCodePanel({ code }: { code: string }): ReactNode {
  const { copyText } = useDevice();
  const copy = useAsyncAction(() => copyText(formatCode(code)));
  return (
    <Panel style={styles.panel}>
      {/* Black on white in both themes, because many scanners cannot read an inverted code. */}
      <View accessible role="img" aria-label="Invite QR code" style={styles.qrCode}>
        <QRCode value={buildAppLink("invite", code)} size={QR_CODE_SIZE} quietZone={SPACE.xxl} />
      </View>
      <AppText selectable variant="heading" style={styles.code}>
        {formatCode(code)}
      </AppText>
      <SubmitButton
        label={copy.hasSucceeded ? "Copied" : "Copy code"}
        icon={copy.hasSucceeded ? "checkmark" : "copy-outline"}
        variant="tinted"
        submission={copy}
      />
    </Panel>
  );
}

export function IssuedInvitePage({ invite, onDone }: { invite: Invite; onDone(): void }): ReactNode {
  useAnnouncement(invite.code ? "QR code ready" : "Invite sent");
  const doneButton = <ActionButton label="Done" onPress={onDone} />;

  if (!invite.code) {
    return (
      <Page>
        <StatusMessage
          icon="paper-plane-outline"
          tone="success"
          title="Invite sent"
          message={`We emailed a code to ${invite.email}. It works only with that address, for ${INVITE_LIFETIME_DAYS} days. We'll email you when they join.`}
        >
          {doneButton}
        </StatusMessage>
      </Page>
    );
  }
  return (
    <Page
      title="Show them this code"
      subtitle="In Inchstones on their own phone, they choose Accept invite and scan or type it."
      footer={doneButton}
    >
      <InviteCodePanel code={invite.code} />
      <Notice
        icon="lock-closed-outline"
        message={`The first person to use this code joins the circle, so share it with no one else. It lasts ${INVITE_LIFETIME_DAYS} days and is shown only now.`}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center" },
  qrCode: { borderRadius: RADII.control, overflow: "hidden" },
  code: { letterSpacing: 2 },
});
