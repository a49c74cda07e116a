import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import { buildFileName } from "../../format/fileNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

interface PrintActionsProps {
  /** Follows the child's name in the PDF's file name. */
  fileSuffix: `${string}.pdf`;
  renderHtml(): string;
  /** True if the screen has another main action. */
  isSecondary?: boolean;
}

/** Prints a document about the current child, or shares it as a PDF. */
export function PrintActions({ fileSuffix, renderHtml, isSecondary }: PrintActionsProps): ReactNode {
  const { documents } = useDevice();
  const fileName = buildFileName(useCurrentChild().firstName, fileSuffix);
  const printing = useAsyncAction(() => documents.printHtml(renderHtml()));
  const sharing = useAsyncAction(() => documents.sharePdf(fileName, renderHtml()));
  return (
    <>
      <ErrorNotice message={printing.errorMessage ?? sharing.errorMessage} />
      <Row wrap>
        <ActionButton
          label={t("review.print")}
          variant="tinted"
          isBusy={printing.isSubmitting}
          onPress={printing.submit}
          style={styles.button}
        />
        <ActionButton
          label={t("review.sharePdf")}
          variant={isSecondary ? "tinted" : "solid"}
          isBusy={sharing.isSubmitting}
          onPress={sharing.submit}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
