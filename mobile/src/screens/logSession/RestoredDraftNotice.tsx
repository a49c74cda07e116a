import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { SPACE } from "../../theme";

export function RestoredDraftNotice({ discardDraft }: { discardDraft(): Promise<void> }): ReactNode {
  const requestConfirmation = useConfirm();
  const discarding = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Discard this draft?",
      message: "What you entered and haven't saved will be removed from this phone.",
      confirmLabel: "Discard",
      cancelLabel: "Keep draft",
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft();
  });

  return (
    <Notice
      tone="accent"
      icon="document-text-outline"
      title="Draft restored"
      message="Carry on where you left off."
    >
      <SubmitButton label="Discard draft" variant="plain" submission={discarding} style={styles.button} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginLeft: SPACE.md, marginVertical: -SPACE.md },
});
