import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Row } from "../../components/Layout";
import { ErrorNotice, SuccessNotice } from "../../components/Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";

interface ResendActionsProps {
  onResend(): Promise<unknown>;
  onChangeAddress(): void;
}

export function ResendActions({ onResend, onChangeAddress }: ResendActionsProps): ReactNode {
  const resend = useAsyncAction(onResend);
  return (
    <>
      <ErrorNotice message={resend.errorMessage} />
      {resend.hasSucceeded && <SuccessNotice message="We sent a new code. Only the newest one works." />}
      <Row wrap style={styles.actions}>
        <ActionButton
          label="Send again"
          variant="plain"
          isBusy={resend.isSubmitting}
          onPress={resend.submit}
        />
        <ActionButton label="Change address" variant="plain" onPress={onChangeAddress} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: "center" } });
