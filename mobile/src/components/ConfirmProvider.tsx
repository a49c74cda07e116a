import { createContext, useCallback, useState, type ReactNode } from "react";
import { t } from "../i18n";
import { useRequiredContext } from "../utils/useRequiredContext";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { ModalSheet } from "./ModalSheet";

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens the confirm sheet and resolves to the user's answer. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, "ConfirmProvider");
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmOptions & { resolve(isConfirmed: boolean): void }>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function closeSheet(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <ModalSheet title={request.title} onClose={() => closeSheet(false)}>
          <AppText>{request.message}</AppText>
          <ActionButton
            label={request.confirmLabel}
            tone={request.isDestructive ? "danger" : "accent"}
            onPress={() => closeSheet(true)}
          />
          <ActionButton
            label={request.cancelLabel ?? t("common.cancel")}
            variant="tinted"
            tone="neutral"
            onPress={() => closeSheet(false)}
          />
        </ModalSheet>
      )}
    </ConfirmContext>
  );
}
