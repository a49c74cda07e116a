import { convertToMegabytes, LIMITS, SHEET_MEDIA_TYPES } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Column } from "../../components/Layout";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { useDevice } from "../../device/DeviceContext";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Sheet } from "../../hooks/useSheetPreview";
import { t } from "../../i18n";
import { EarlierImports } from "./EarlierImports";

interface SourceStepProps {
  /** Undefined until the user chooses to paste. */
  pastedText: string | undefined;
  onChangePastedText(text: string): void;
  onChooseSheet(sheet: Sheet): void;
}

const PASTE_FIELD_STYLE = { maxHeight: 220 };

export function SourceStep({ pastedText, onChangePastedText, onChooseSheet }: SourceStepProps): ReactNode {
  const { firstName } = useCurrentChild();
  const { pickFile } = useDevice();
  const canImport = usePermission("logSession");
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function chooseFile(): Promise<void> {
    setErrorMessage(undefined);
    try {
      const file = await pickFile({ mediaTypes: SHEET_MEDIA_TYPES, maxBytes: LIMITS.importBytes });
      if (file.status === "picked") onChooseSheet({ name: file.fileName, bytes: file.bytes });
      if (file.status === "too-large")
        setErrorMessage(t("imports.upload.tooLarge", { max: convertToMegabytes(LIMITS.importBytes) }));
    } catch {
      setErrorMessage(t("imports.source.unreadable"));
    }
  }

  const isPasting = pastedText !== undefined;
  const footer = (
    <Column gap="sm">
      <ErrorNotice message={errorMessage} />
      {isPasting && (
        <ActionButton
          label={t("imports.source.readPasted")}
          disabled={!pastedText.trim()}
          onPress={() =>
            onChooseSheet({
              name: t("imports.source.pasteLabel"),
              bytes: new TextEncoder().encode(pastedText),
            })
          }
        />
      )}
      <ActionButton
        label={t("imports.source.choose")}
        icon="document-attach-outline"
        variant={isPasting ? "plain" : "solid"}
        onPress={chooseFile}
      />
      {!isPasting && (
        <ActionButton
          label={t("imports.source.paste")}
          icon="clipboard-outline"
          variant="plain"
          onPress={() => onChangePastedText("")}
        />
      )}
    </Column>
  );

  return (
    <Page title={t("imports.title")} footer={canImport ? footer : undefined}>
      {isPasting ? (
        <LabeledInput
          label={t("imports.source.pasteLabel")}
          hint={t("imports.source.pasteHint")}
          value={pastedText}
          onChangeText={onChangePastedText}
          style={PASTE_FIELD_STYLE}
          autoCorrect={false}
          autoCapitalize="none"
          autoFocus
          multiline
        />
      ) : (
        <StatusMessage
          icon="grid-outline"
          title={t("imports.source.heading", { name: firstName })}
          message={t(canImport ? "imports.source.description" : "imports.source.readOnly")}
        />
      )}
      {canImport && !isOnline && (
        <Notice icon="cloud-offline-outline" message={t("imports.source.offline")} />
      )}
      <EarlierImports />
    </Page>
  );
}
