import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm } from "../components/ConfirmProvider";

/** Asks before leaving a form with unsaved changes. Call the returned function before navigating away after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabled.current ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "What you entered here hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
