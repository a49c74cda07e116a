import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ErrorNotice } from "../../components/Notice";
import { Section } from "../../components/Section";
import { useDevice } from "../../device/DeviceContext";
import { buildFileName } from "../../format/fileNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

interface PreviewHeadingProps {
  /** Follows the child's name in the shared file's name. */
  fileSuffix: `${string}.txt`;
  /** Undefined disables sharing. */
  renderText: (() => string) | undefined;
}

/** Heads the preview of a document about the current child, and shares it as a text file. */
export function PreviewHeading({ fileSuffix, renderText }: PreviewHeadingProps): ReactNode {
  const { documents } = useDevice();
  const fileName = buildFileName(useCurrentChild().firstName, fileSuffix);
  const sharing = useAsyncAction(() =>
    documents.shareText({ fileName, mimeType: "text/plain" }, renderText!()),
  );
  return (
    <Section
      title={t("review.preview")}
      action={
        <ActionButton
          label={t("review.shareText")}
          variant="plain"
          disabled={!renderText}
          isBusy={sharing.isSubmitting}
          onPress={sharing.submit}
        />
      }
    >
      <ErrorNotice message={sharing.errorMessage} />
    </Section>
  );
}
