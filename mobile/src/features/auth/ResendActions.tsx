import { ATTEMPT_WINDOW_MINUTES, type SendOutcome } from "@inchstones/core";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "../../api/requestError";
import { ActionButton } from "../../components/ActionButton";
import { Row } from "../../components/Layout";
import { ErrorNotice, Notice, SuccessNotice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { t } from "../../i18n";

interface SendState {
  outcome?: SendOutcome;
  errorMessage?: string;
  isSending?: boolean;
}

interface ResendActionsProps {
  /** The request that led here sent no mail. */
  isLimited?: boolean;
  /** Runs on mount, to replace a code that has expired. */
  onRenew?(): Promise<SendOutcome>;
  onResend(): Promise<SendOutcome>;
  onChangeAddress?(): void;
}

export function ResendActions({
  isLimited,
  onRenew,
  onResend,
  onChangeAddress,
}: ResendActionsProps): ReactNode {
  const [{ outcome, errorMessage, isSending }, setState] = useState<SendState>(
    isLimited ? { outcome: "limited" } : {},
  );

  function showResult(request: Promise<SendOutcome> | undefined): void {
    request?.then(
      (result) => setState({ outcome: result }),
      (error: unknown) => setState({ errorMessage: getErrorMessage(error) }),
    );
  }

  function resendCode(): void {
    setState({ isSending: true });
    showResult(onResend());
  }

  const renewCode = useEffectEvent(() => showResult(onRenew?.()));
  useEffect(() => renewCode(), []);
  const limitMessage = t("errors.codeLimit", { minutes: ATTEMPT_WINDOW_MINUTES });
  useAnnouncement(outcome === "limited" ? limitMessage : undefined);

  return (
    <>
      <ErrorNotice message={errorMessage} />
      {outcome === "sent" && <SuccessNotice message={t("auth.code.resent")} />}
      {outcome === "limited" && <Notice tone="warning" icon="time-outline" message={limitMessage} />}
      <Row wrap style={styles.actions}>
        <ActionButton label={t("auth.code.resend")} variant="plain" isBusy={isSending} onPress={resendCode} />
        {onChangeAddress && (
          <ActionButton label={t("auth.code.changeAddress")} variant="plain" onPress={onChangeAddress} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: "center" } });
