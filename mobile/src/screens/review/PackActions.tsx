import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import { buildChildFileName } from "../../format/fileNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { renderPackHtml } from "./packHtml";
import { renderPackText } from "./packText";
import type { ReviewPack } from "./reviewPack";

/** The buttons are disabled while there is no `pack`. */
export function PackActions({ pack }: { pack: ReviewPack | undefined }): ReactNode {
  const { documents } = useDevice();
  const textFile = {
    fileName: buildChildFileName(useCurrentChild().firstName, "review.txt"),
    mimeType: "text/plain",
  } as const;
  const printing = useAsyncAction(async () => pack && documents.printHtml(renderPackHtml(pack)));
  const sharing = useAsyncAction(async () => pack && documents.shareText(textFile, renderPackText(pack)));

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
