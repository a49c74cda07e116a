import { CODE_LIMIT_MESSAGE, type SendOutcome } from "@inchstones/core";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "../../api/requestError";
import { ActionButton } from "../../components/ActionButton";
import { Row } from "../../components/Layout";
import { ErrorNotice, Notice, SuccessNotice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";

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
  useAnnouncement(outcome === "limited" ? CODE_LIMIT_MESSAGE : undefined);

  return (
    <>
      <ErrorNotice message={errorMessage} />
      {outcome === "sent" && <SuccessNotice message="We sent a new code. Only the newest one works." />}
      {outcome === "limited" && <Notice tone="warning" icon="time-outline" message={CODE_LIMIT_MESSAGE} />}
      <Row wrap style={styles.actions}>
        <ActionButton label="Send again" variant="plain" isBusy={isSending} onPress={resendCode} />
        {onChangeAddress && <ActionButton label="Change address" variant="plain" onPress={onChangeAddress} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: "center" } });
