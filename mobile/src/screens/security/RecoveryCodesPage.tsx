import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { CopyButton } from "../../components/CopyButton";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { useDevice } from "../../device/DeviceContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

export function RecoveryCodesPage({ codes }: { codes: string[] }): ReactNode {
  const navigation = useAppNavigation();
  const { documents } = useDevice();
  const text = codes.join("\n");
  const saving = useAsyncAction(() =>
    documents.shareText({ fileName: t("security.recovery.fileName"), mimeType: "text/plain" }, text),
  );

  return (
    <Page
      title={t("security.recovery.title")}
      subtitle={t("security.recovery.message")}
      footer={<ActionButton label={t("security.recovery.done")} onPress={navigation.goBack} />}
    >
      <Panel>
        <AppText selectable variant="small" style={styles.codes}>
          {text}
        </AppText>
        <CopyButton label={t("security.recovery.copy")} text={text} />
        <SubmitButton
          label={t("security.recovery.save")}
          icon="share-outline"
          variant="tinted"
          submission={saving}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ codes: { textAlign: "center", lineHeight: 28 } });
