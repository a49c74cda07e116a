import { useState, type ReactNode } from "react";
import { useDevice } from "../device/DeviceContext";
import { t } from "../i18n";
import { ActionButton } from "./ActionButton";
import { FieldMessage } from "./form/Field";

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { copyText } = useDevice();
  const [status, setStatus] = useState<"copied" | "failed">();

  function copyToClipboard(): void {
    copyText(text).then(
      () => setStatus("copied"),
      () => setStatus("failed"),
    );
  }

  return (
    <>
      <ActionButton
        label={status === "copied" ? t("common.code.copied") : label}
        icon={status === "copied" ? "checkmark" : "copy-outline"}
        variant="tinted"
        onPress={copyToClipboard}
      />
      {status === "failed" && <FieldMessage error={t("common.code.copyFailed")} />}
    </>
  );
}
