import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import type { SharedFile } from "../../device/types/documents";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { renderPackHtml } from "./packHtml";
import { renderPackText } from "./packText";
import type { ReviewPack } from "./reviewPack";

const TEXT_FILE: SharedFile = { fileName: "inchstones-review.txt", mimeType: "text/plain" };

/** The buttons are disabled while there is no `pack`. */
export function PackActions({ pack }: { pack: ReviewPack | undefined }): ReactNode {
  const { documents } = useDevice();
  const printing = useAsyncAction(async () => pack && documents.printHtml(renderPackHtml(pack)));
  const sharing = useAsyncAction(async () => pack && documents.shareText(TEXT_FILE, renderPackText(pack)));

  return (
    <>
      <ErrorNotice message={printing.errorMessage ?? sharing.errorMessage} />
      <Row wrap>
        <ActionButton
          label="Share as text"
          icon="share-outline"
          variant="tinted"
          disabled={!pack}
          isBusy={sharing.isSubmitting}
          onPress={sharing.submit}
          style={styles.button}
        />
        <ActionButton
          label="Print"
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
