import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm } from "../components/ConfirmProvider";
import { t } from "../i18n";

/** Asks before leaving a form with unsaved changes. Call the returned function before navigating away after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabled.current) return navigation.dispatch(data.action);
    const isConfirmed = await requestConfirmation({
      title: t("account.discard.title"),
      message: t("account.discard.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("account.discard.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
