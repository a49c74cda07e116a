import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import { renderPackHtml } from "../../features/pack/packHtml";
import { renderPackText } from "../../features/pack/packText";
import type { ReviewPack } from "../../features/pack/reviewPack";
import { useTextSharing } from "../../features/pack/useTextSharing";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";

/** The buttons are disabled while there is no `pack`. */
export function PackActions({ pack }: { pack: ReviewPack | undefined }): ReactNode {
  const { documents } = useDevice();
  const printing = useAsyncAction(async () => pack && documents.printHtml(renderPackHtml(pack)));
  const sharing = useTextSharing(() => renderPackText(pack!));

  return (
    <>
      <ErrorNotice message={printing.errorMessage ?? sharing.errorMessage} />
      <Row wrap>
        <ActionButton
          label={t("review.share")}
          icon="share-outline"
          variant="tinted"
          disabled={!pack}
          isBusy={sharing.isSubmitting}
          onPress={sharing.submit}
          style={styles.button}
        />
        <ActionButton
          label={t("review.print")}
          icon="print-outline"
          disabled={!pack}
          isBusy={printing.isSubmitting}
          onPress={printing.submit}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
