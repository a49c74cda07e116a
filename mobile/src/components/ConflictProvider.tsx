import { createContext, useCallback, useState, type ReactNode } from "react";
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
      <AppText selectable>{text || "Left empty"}</AppText>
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
        <ModalSheet title={`${request.label}: which should stay?`} onClose={() => closeSheet(undefined)}>
          <AppText>This was changed somewhere else while you were editing it.</AppText>
          <VersionPanel heading="Saved now" text={request.currentText} />
          <VersionPanel heading="Yours" text={request.ownText} />
          {request.canKeepBoth && <ActionButton label="Keep both" onPress={() => closeSheet("both")} />}
          <ActionButton label="Keep the saved one" variant="tinted" onPress={() => closeSheet("current")} />
          <ActionButton label="Use mine" variant="tinted" onPress={() => closeSheet("own")} />
        </ModalSheet>
      )}
    </ConflictContext>
  );
}
