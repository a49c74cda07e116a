import { createContext, useCallback, useState, type ReactNode } from "react";
import { t } from "../i18n";
import { useRequiredContext } from "../utils/useRequiredContext";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { ModalSheet } from "./ModalSheet";
import { Panel } from "./Panel";

/** One field that was edited here and somewhere else. */
interface Conflict {
  label: string;
  ownText: string;
  currentText: string;
  canKeepBoth: boolean;
}

/** Undefined if the sheet was closed without a choice. */
type ConflictChoice = "own" | "current" | "both" | undefined;

type RequestChoice = (conflict: Conflict) => Promise<ConflictChoice>;

const ConflictContext = createContext<RequestChoice | null>(null);

/** Returns a function that shows both values in a sheet and resolves to the user's choice. */
export function useConflictChoice(): RequestChoice {
  return useRequiredContext(ConflictContext, "ConflictProvider");
}

function VersionPanel({ heading, text }: { heading: string; text: string }): ReactNode {
  return (
    <Panel>
      <AppText variant="smallLabel" tone="neutral">
        {heading}
      </AppText>
      <AppText selectable>{text || t("common.conflict.empty")}</AppText>
    </Panel>
  );
}

export function ConflictProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<Conflict & { resolve(choice: ConflictChoice): void }>();
  const requestChoice = useCallback<RequestChoice>(
    (conflict) => new Promise((resolve) => setRequest({ ...conflict, resolve })),
    [],
  );

  function closeSheet(choice: ConflictChoice): void {
    request?.resolve(choice);
    setRequest(undefined);
  }

  return (
    <ConflictContext value={requestChoice}>
      {children}
      {request && (
        <ModalSheet
          title={t("common.conflict.title", { label: request.label })}
          onClose={() => closeSheet(undefined)}
        >
          <AppText>{t("common.conflict.message")}</AppText>
          <VersionPanel heading={t("common.conflict.current")} text={request.currentText} />
          <VersionPanel heading={t("common.conflict.own")} text={request.ownText} />
          {request.canKeepBoth && (
            <ActionButton label={t("common.conflict.keepBoth")} onPress={() => closeSheet("both")} />
          )}
          <ActionButton
            label={t("common.conflict.keepCurrent")}
            variant="tinted"
            onPress={() => closeSheet("current")}
          />
          <ActionButton
            label={t("common.conflict.keepOwn")}
            variant="tinted"
            onPress={() => closeSheet("own")}
          />
        </ModalSheet>
      )}
    </ConflictContext>
  );
}
