import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { type ConfirmOptions } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { SPACE, type ToneName } from "../../theme";

interface InactiveMemberRowProps {
  name: string;
  subtitle?: string;
  button: { label: string; accessibilityLabel: string; tone?: ToneName };
  confirmation: ConfirmOptions;
  onConfirmed(): Promise<unknown>;
}

/** Someone who has no access now, with the one action that is open. */
export function InactiveMemberRow({
  name,
  subtitle,
  button,
  confirmation,
  onConfirmed,
}: InactiveMemberRowProps): ReactNode {
  const submission = useConfirmedAction(confirmation, onConfirmed);

  return (
    <ItemRow leading={<InitialsAvatar name={name} id={null} />} title={name} subtitle={subtitle}>
      <ActionButton
        {...button}
        style={styles.button}
        variant="tinted"
        isBusy={submission.isSubmitting}
        onPress={submission.submit}
      />
      <FieldMessage error={submission.errorMessage} />
    </ItemRow>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", marginTop: SPACE.xs } });
